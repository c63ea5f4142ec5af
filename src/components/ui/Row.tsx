import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE, type Tint } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends Omit<PressProps, 'children'> {
  icon: IconName;
  tint?: Tint;
  title: string;
  subtitle?: string;
  /** At the far end. A row that can be pressed has a chevron there unless this is given, even as null. */
  end?: ReactNode;
}

/** A line of a card or a sheet: a tinted icon tile, a title and a subtitle. */
export function Row({ icon, tint = 'accent', title, subtitle, end, style, ...props }: Props): ReactElement {
  const colours = useColours();
  const content = (
    <>
      <View style={[styles.tile, { backgroundColor: colours[`${tint}Soft`] }]}>
        <Icon name={icon} size={22} tone={tint} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {end === undefined && props.onPress ? <Icon name="chevron-forward" size={18} /> : end}
    </>
  );
  return props.onPress ? (
    <Press {...props} style={[styles.row, style]}>
      {content}
    </Press>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.xs },
  tile: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
