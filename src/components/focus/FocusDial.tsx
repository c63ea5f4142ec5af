import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Breathing } from '@/components/companion/Breathing';
import { CompanionArt } from '@/components/companion/CompanionArt';
import type { Mood } from '@/constants/art';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useColours } from '@/hooks/useTheme';

interface Props {
  look: CompanionLook;
  mood: Mood;
  progress: number;
  size: number;
}

/** The companion in a ring that fills from 0 to 1. */
export function FocusDial({ look, mood, progress, size }: Props): ReactElement {
  const colours = useColours();
  const strokeWidth = Math.min(10, size / 15);
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const length = 2 * Math.PI * ring.r;
  return (
    <View accessible role="img" aria-label={look.label} style={[styles.dial, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} fill={colours.lilacSoft} stroke={colours.line} />
          {progress > 0 && (
            <Circle
              {...ring}
              fill="none"
              stroke={colours.lilac}
              strokeLinecap="round"
              strokeDasharray={[length * progress, length]}
            />
          )}
        </Svg>
      </View>
      <View style={{ marginTop: -size * 0.08 }}>
        <Breathing>
          <CompanionArt look={look} mood={mood} size={size * 0.7} />
        </Breathing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
