import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends PressProps {
  label: string;
  /** With it the chip is one choice of several; without it, a small button. */
  selected?: boolean;
  icon?: IconName;
  dot?: string;
  maxFontSizeMultiplier?: number;
}

export function Chip({ label, selected, icon, dot, maxFontSizeMultiplier, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Press
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
        <Text variant="label" tone={tone} centred maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.label}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

/** Chips that wrap onto more lines when they need to. */
export function Chips({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={useStyles().chips}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  target: { minHeight: SIZE.target, minWidth: SIZE.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { backgroundColor: colours.accentSoft, borderColor: colours.accent },
  label: { flexShrink: 1, minWidth: 0 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
}));
