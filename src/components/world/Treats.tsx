import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Press } from '@/components/ui/Press';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { coinsShort } from '@/domain/world/shop';
import { useT } from '@/hooks/useT';
import { useProfile, useRecords } from '@/store/records/recordStore';
import { enjoyTreat } from '@/store/world/world';
import type { Treat } from '@/types/records';

import { Price } from './Price';
import { TreatDialog } from './TreatDialog';

function TreatLine({ treat, onEdit }: { treat: Treat; onEdit(): void }): ReactElement {
  const t = useT();
  const affordable = useRecords(({ data }) => coinsShort(data, treat) === 0);
  const { name, price } = treat;
  return (
    <View testID="treat" style={styles.line}>
      <Press testID="treat-edit" accessibilityHint={t('world.treats.edit')} onPress={onEdit} style={styles.words}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Price price={price} />
      </Press>
      <Button
        testID="treat-claim"
        kind={affordable ? 'primary' : 'soft'}
        label={t('world.treats.claim')}
        aria-label={t('world.treats.claimLabel', { name })}
        onPress={() => enjoyTreat(treat)}
      />
    </View>
  );
}

/** The user's own rewards, which can be claimed again and again. */
export function Treats(): ReactElement {
  const t = useT();
  const treats = useProfile((profile) => profile.treats);
  const [editing, setEditing] = useState<Treat | 'new' | null>(null);
  return (
    <Card style={styles.card}>
      {treats.map((treat) => (
        <TreatLine key={treat.id} treat={treat} onEdit={() => setEditing(treat)} />
      ))}
      <Row
        testID="treat-new"
        icon="gift-outline"
        tint="honey"
        title={t('world.treats.new')}
        subtitle={treats.length > 0 ? undefined : t('world.treats.about')}
        onPress={() => setEditing('new')}
      />
      {editing && <TreatDialog treat={editing === 'new' ? null : editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.m },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  words: { flex: 1, alignItems: 'flex-start', minHeight: SIZE.target },
  name: { maxWidth: '100%' },
});
