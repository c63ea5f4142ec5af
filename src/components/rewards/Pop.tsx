import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { isSmall, useCelebration } from '@/store/rewards/celebration';

import { FLIGHT_MS } from './Flight';

interface Props {
  /** How much larger it gets for a task. A step gets half of that. */
  swell: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Swells and springs back as each reward lands. Under reduce-motion Reanimated leaves it still.
 * Its children read the totals themselves, because redrawing an animated view is slow.
 */
export function Pop({ swell, style, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  useEffect(
    () =>
      useCelebration.subscribe(({ celebration }) => {
        if (!celebration) return;
        const peak = withTiming(1 + (isSmall(celebration.kind) ? swell / 2 : swell), { duration: 110 });
        scale.set(withDelay(FLIGHT_MS, withSequence(peak, withSpring(1, { duration: 380, dampingRatio: 0.45 }))));
      }),
    [scale, swell],
  );
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, swelling]}>{children}</Animated.View>;
}
