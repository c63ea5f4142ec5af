import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { wrappedCount } from '@/domain/finds/finds';
import { useErrand } from '@/store/finds/errand';
import { recordStore } from '@/store/records/recordStore';

/** It waits for the reward that is flying to it. */
const LEAVES_AFTER_MS = 850;
const WALK = { duration: 380, easing: Easing.linear };
const AWAY_MS = 240;
const ERRAND_MS = LEAVES_AFTER_MS + 2 * WALK.duration + AWAY_MS;
const DISTANCE = 130;
const HOPS = 3;

/** Hops the companion inside it off the edge and back when a find is brought. */
export function Errand({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const still = useReducedMotion();
  const gone = useSharedValue(0);

  useEffect(() => {
    if (still) return;
    return recordStore.store.subscribe(({ data }, before) => {
      if (wrappedCount(data.totals) <= wrappedCount(before.data.totals) || !navigation.isFocused()) return;
      useErrand.setState({ away: true });
      setTimeout(() => useErrand.setState({ away: false }), ERRAND_MS);
      gone.set(withSequence(withDelay(LEAVES_AFTER_MS, withTiming(1, WALK)), withDelay(AWAY_MS, withTiming(0, WALK))));
    });
  }, [gone, navigation, still]);

  const hopping = useAnimatedStyle(() => ({
    opacity: Math.min(1, 3 * (1 - gone.get())),
    transform: [
      { translateX: -DISTANCE * gone.get() },
      { translateY: -12 * Math.abs(Math.sin(HOPS * Math.PI * gone.get())) },
    ],
  }));
  return <Animated.View style={hopping}>{children}</Animated.View>;
}
