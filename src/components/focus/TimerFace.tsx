import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Mood } from '@/constants/art';
import { SPACE } from '@/constants/theme';
import type { CompanionLook } from '@/hooks/useCompanion';

import { FocusDial } from './FocusDial';

/** What the bars, the count-down and the task need of the window's height. The dial gets the rest. */
const TAKEN_HEIGHT = 640;
const DIAL = { largest: 250, smallestAbove: 150, beside: 104 };

interface Props {
  look: CompanionLook;
  mood: Mood;
  progress: number;
  children: ReactNode;
}

/** The dial above its words or, on a small screen, beside them, so that the task stays in sight. */
export function TimerFace({ children, ...dial }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const room = Math.min(DIAL.largest, height / fontScale - TAKEN_HEIGHT);
  const beside = room < DIAL.smallestAbove;
  return (
    <View style={beside ? styles.beside : styles.above}>
      <FocusDial {...dial} size={beside ? DIAL.beside : room} />
      <View style={beside && styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { gap: SPACE.s },
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
  words: { flex: 1, maxWidth: 260 },
});
