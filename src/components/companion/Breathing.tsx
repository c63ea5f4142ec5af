import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

// A CSS animation costs no JavaScript per frame, which matters for one that runs for an hour.
const styles = css.create({
  breath: {
    transformOrigin: '50% 90%',
    animationName: {
      from: { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
      to: { transform: [{ scaleX: 1.02 }, { scaleY: 1.045 }] },
    },
    animationDuration: 2400,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

export function Breathing({ children }: { children: ReactNode }): ReactElement {
  const inView = useIsFocused();
  const still = useReducedMotion();
  return <Animated.View style={inView && !still ? styles.breath : undefined}>{children}</Animated.View>;
}
