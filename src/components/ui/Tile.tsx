import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZE, SPACE, type Tint } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends PressProps {
  tint: Tint;
  icon?: IconName;
  title: string;
  subtitle: string;
  /** The width at which tiles wrap. */
  basis: number;
}

/** A large, one-tap choice in a sheet, with what it leads to. */
export function Tile({ tint, icon, title, subtitle, basis, ...props }: Props): ReactElement {
  const backgroundColor = useColours()[`${tint}Soft`];
  const { fontScale } = useWindowDimensions();
  return (
    <Press {...props} style={[styles.tile, { backgroundColor, flexBasis: basis * fontScale }]}>
      {icon && <Icon name={icon} size={22} tone={tint} />}
      <Text variant="label" centred>
        {title}
      </Text>
      <Text variant="detail" tone={tint} centred>
        {subtitle}
      </Text>
    </Press>
  );
}

export function TileRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.tiles}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: {
    flexGrow: 1,
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.l,
  },
});
