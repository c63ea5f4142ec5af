import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const FLIGHT_MS = 720;

export interface Point {
  x: number;
  y: number;
}

interface Props {
  from: Point;
  /** It springs out to here, and hangs for long enough to be read, before it flies on. */
  via: Point;
  to: Point;
  duration?: number;
  spin?: number;
  children: ReactNode;
}

const BOX = 80;
const OUT_BY = 0.3;
const OFF_AT = 0.5;

/** One piece of a reward, on its way. */
export function Flight({ from, via, to, duration = FLIGHT_MS, spin = 0, children }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration, easing: Easing.linear })), [duration, progress]);

  const flying = useAnimatedStyle(() => {
    const time = progress.get();
    const out = 1 - (1 - Math.min(1, time / OUT_BY)) ** 3;
    const on = (Math.max(0, time - OFF_AT) / (1 - OFF_AT)) ** 2;
    const along = (axis: 'x' | 'y'): number =>
      from[axis] + (via[axis] - from[axis]) * out + (to[axis] - via[axis]) * on - BOX / 2;
    return {
      opacity: interpolate(time, [0, 0.08, 0.92, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: along('x') },
        { translateY: along('y') },
        { scale: 0.4 + 0.6 * out - 0.35 * on },
        { rotate: `${spin * time}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.box, flying]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', width: BOX, height: BOX, alignItems: 'center', justifyContent: 'center' },
});
