import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './Text';

const LARGE_TEXT = 1.3;

/** A heading over equal columns, one fewer when text is large. */
export function Grid({
  label,
  columns,
  children,
}: {
  label: string;
  columns: number;
  children: ReactElement[];
}): ReactElement {
  const across = useWindowDimensions().fontScale > LARGE_TEXT ? columns - 1 : columns;
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="accent">
        {label}
      </Text>
      <View role="group" aria-label={label} style={styles.grid}>
        {children.map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${Math.floor(10_000 / across) / 100}%` }]}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s, marginTop: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
