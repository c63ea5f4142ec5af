import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPOT_ART, type SpotId } from '@/constants/art';
import { SPACE } from '@/constants/theme';

interface Props {
  testID: string;
  art: SpotId;
  title: string;
  body: string;
  /** Buttons, styled with `OFFER_BUTTON`. */
  children: ReactNode;
}

/** A few kind words in the list, with two ways to answer them. */
export function Offer({ testID, art, title, body, children }: Props): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.line}>
        <Art source={SPOT_ART[art]} size={56} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail" tone="muted">
            {body}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.l, marginBottom: SPACE.s, padding: SPACE.m },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.m },
});

export const OFFER_BUTTON = styles.button;
