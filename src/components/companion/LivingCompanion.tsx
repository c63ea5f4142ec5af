import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Mood } from '@/constants/art';
import { dayPartOf } from '@/domain/time/surroundings';
import type { CompanionLook } from '@/hooks/useCompanion';
import { usePresentMinute } from '@/hooks/usePresentMinute';

import { CompanionArt } from './CompanionArt';
import { Flourish } from './Flourish';
import { type Move, MOVES, STIR } from './moves';
import type { Happy } from './useReaction';

const BLINK_MS = 140;
/** Uneven, as real blinks are. After the last it stirs. */
const PAUSES_MS = [3800, 5200, 2600, 6100];

interface Props {
  look: CompanionLook;
  size: number;
  happy?: Happy | null;
  glad?: boolean;
  /** It is scrolled out of sight. */
  unseen?: boolean;
}

/** A companion that blinks, stirs and dozes at night. Between those nothing runs, and out of sight nothing at all. */
export function LivingCompanion({ look, size, happy, glad, unseen }: Props): ReactElement {
  const dozing = dayPartOf(usePresentMinute()) === 'night';
  const inView = useIsFocused() && !unseen;
  const still = useReducedMotion();
  const [beat, setBeat] = useState(0);
  const move = useSharedValue(STIR);
  const progress = useSharedValue(1);
  const lively = inView && !still && !dozing;
  const blinking = lively && beat % 2 === 1;

  const play = useEffectEvent((next: Move) => {
    move.set(next);
    progress.set(0);
    progress.set(withTiming(1, { duration: next.ms, easing: Easing.linear }));
  });
  useEffect(() => {
    if (!lively || happy) return;
    const pause = Math.floor(beat / 2) % PAUSES_MS.length;
    if (beat > 0 && pause === 0 && !blinking) play(STIR);
    const timer = setTimeout(() => setBeat(beat + 1), blinking ? BLINK_MS : PAUSES_MS[pause]);
    return () => clearTimeout(timer);
  }, [lively, happy, beat, blinking]);
  useEffect(() => {
    if (happy && !still) play(MOVES[happy.reaction][happy.turn % MOVES[happy.reaction].length]);
  }, [happy, still]);

  const moving = useAnimatedStyle(() => {
    const { swings, tilt = 0, hop = 0, sway = 0, squash = 0, twirl = 0 } = move.get();
    const swing = Math.sin(Math.PI * swings * progress.get());
    return {
      transform: [
        { translateX: size * sway * swing },
        { translateY: -size * hop * Math.abs(swing) },
        { rotate: `${tilt * swing}deg` },
        { scaleX: (1 + squash * swing) * Math.cos(2 * Math.PI * twirl * progress.get()) },
        { scaleY: 1 - squash * swing },
      ],
    };
  });

  return (
    <View style={styles.untouched}>
      <Animated.View style={[styles.body, moving]}>
        <CompanionArt
          look={look}
          moods={ALL_MOODS}
          mood={happy || glad ? 'glad' : dozing || blinking ? 'resting' : 'calm'}
          size={size}
        />
      </Animated.View>
      {happy && <Flourish key={happy.turn} reaction={happy.reaction} size={size} />}
    </View>
  );
}

const ALL_MOODS: Mood[] = ['calm', 'glad', 'resting'];

const styles = StyleSheet.create({
  // A long press on a picture would open the browser's menu.
  untouched: { pointerEvents: 'none' },
  body: { transformOrigin: '50% 90%' },
});
