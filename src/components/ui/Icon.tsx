import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Colours } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** Always decorative: whatever holds it carries the label. The library's own component is slow to have in every row. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color: useColours()[tone] }]}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', userSelect: 'none' } });
