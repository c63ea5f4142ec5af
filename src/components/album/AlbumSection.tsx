import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

interface Props {
  testID: string;
  title: string;
  /** How many it holds, in words. */
  tally: string | null;
  children: ReactNode;
}

export function AlbumSection({ testID, title, tally, children }: Props): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {title}
        </Text>
        {tally && (
          <Text variant="label" tone="muted">
            {tally}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.m },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
