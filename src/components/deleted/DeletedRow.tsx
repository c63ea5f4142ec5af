import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { erasureDueAt, undelete } from '@/domain/records/erasure';
import { groupIdOf } from '@/domain/records/groups';
import { momentOf } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { undoably } from '@/store/ui/undoably';
import type { Occurrence, Task } from '@/types/records';

export function DeletedRow({ item, onErase }: { item: Task | Occurrence; onErase(): void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const { title } = item;
  const restore = (): void =>
    void undoably({ text: t('deleted.back'), subject: title }, (context) => undelete(context, groupIdOf(item)));
  return (
    <Card testID="deleted-row" style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="muted">
          {t('deleted.until', { day: format.date(momentOf(erasureDueAt(item), now).date, now.day) })}
        </Text>
      </View>
      <IconButton
        testID="deleted-restore"
        icon="arrow-undo"
        tone="leaf"
        label={t('deleted.restoreFor', { title })}
        onPress={restore}
      />
      <IconButton
        testID="deleted-erase"
        icon="trash-outline"
        label={t('deleted.eraseFor', { title })}
        onPress={onErase}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: SPACE.s, paddingRight: SPACE.xs },
  words: { flex: 1 },
});
