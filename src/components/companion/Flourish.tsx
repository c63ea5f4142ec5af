import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { Art } from '@/components/ui/Art';
import { SPOT_ART, type SpotId } from '@/constants/art';

export type Reaction = 'petted' | 'played' | 'dressed';

export const REACTION_MS = 1600;

const FLOAT: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: 24 }, { scale: 0.4 }] },
  '25%': { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] },
  to: { opacity: 0, transform: [{ translateY: -36 }, { scale: 1 }] },
};

const bounce = (
  x: number,
  y: number,
  turn: number,
  opacity = 1,
): { opacity: number; transform: ({ translateX: number } | { translateY: number } | { rotate: string })[] } => ({
  opacity,
  transform: [{ translateX: x }, { translateY: y }, { rotate: `${turn}deg` }],
});

const BOUNCE: CSSAnimationKeyframes = {
  from: bounce(-170, -60, 0, 0),
  '20%': bounce(-130, 0, 120),
  '42%': bounce(-80, -70, 260),
  '62%': bounce(-30, 0, 400),
  '80%': bounce(0, -30, 520),
  to: bounce(24, 0, 640, 0),
};

/** Places and sizes are fractions of the companion's square. */
const PIECES: Record<Reaction, { art: SpotId; x: number; y: number; side: number; moves: CSSAnimationKeyframes }[]> = {
  petted: [
    { art: 'heart', x: 0.04, y: 0.3, side: 0.15, moves: FLOAT },
    { art: 'heart', x: 0.78, y: 0.18, side: 0.19, moves: FLOAT },
    { art: 'heart', x: 0.2, y: 0.08, side: 0.11, moves: FLOAT },
  ],
  dressed: [
    { art: 'xp', x: 0.04, y: 0.26, side: 0.15, moves: FLOAT },
    { art: 'xp', x: 0.8, y: 0.14, side: 0.18, moves: FLOAT },
    { art: 'petal', x: 0.82, y: 0.56, side: 0.12, moves: FLOAT },
  ],
  played: [
    { art: 'ball', x: 0.76, y: 0.74, side: 0.22, moves: BOUNCE },
    { art: 'xp', x: 0.06, y: 0.2, side: 0.14, moves: FLOAT },
    { art: 'petal', x: 0.8, y: 0.16, side: 0.14, moves: FLOAT },
  ],
};

/** The hearts or the ball around a happy companion. With reduce-motion they stand still. */
export function Flourish({ reaction, size }: { reaction: Reaction; size: number }): ReactElement {
  const still = useReducedMotion();
  return (
    <View testID={`reaction-${reaction}`} style={styles.layer}>
      {PIECES[reaction].map(({ art, x, y, side, moves }, index) => (
        <Animated.View
          key={index}
          style={[
            { position: 'absolute', left: x * size, top: y * size },
            !still && {
              animationName: moves,
              animationDuration: REACTION_MS - 300,
              animationDelay: index * 120,
              animationFillMode: 'both',
            },
          ]}
        >
          <Art source={SPOT_ART[art]} size={side * size} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
