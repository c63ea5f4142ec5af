import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useCheer } from '@/store/cheer';

interface Props {
  /** When the reward lands on it. */
  delay: number;
  /** How much larger it gets for a task. A step gets half of that. */
  swell: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Swells and springs back at each finish. Under reduce-motion Reanimated leaves it still. */
export function Pop({ delay, swell, style, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  useEffect(
    () =>
      useCheer.subscribe(({ cheer }) => {
        if (!cheer) return;
        const peak = withTiming(1 + (cheer.kind === 'step' ? swell / 2 : swell), { duration: 110 });
        scale.set(withDelay(delay, withSequence(peak, withSpring(1, { duration: 380, dampingRatio: 0.45 }))));
      }),
    [delay, scale, swell],
  );
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, swelling]}>{children}</Animated.View>;
}
