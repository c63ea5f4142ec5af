import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { eraseNow, recentlyDeleted } from '@/domain/records/erasure';
import { groupIdOf } from '@/domain/records/groups';
import { useT } from '@/hooks/useT';
import { dispatch, useRecords } from '@/store/records/recordStore';
import { showToast } from '@/store/ui/toast';
import type { Occurrence, Task } from '@/types/records';

import { DeletedRow } from './DeletedRow';

export function DeletedList(): ReactElement {
  const t = useT();
  const deleted = recentlyDeleted(useRecords(({ data }) => data.groups));
  const [erasing, setErasing] = useState<(Task | Occurrence)[] | null>(null);
  if (deleted.length === 0)
    return <EmptyState art="basket" title={t('deleted.emptyTitle')} body={t('deleted.about')} />;

  function erase(items: (Task | Occurrence)[]): void {
    setErasing(null);
    dispatch((context) => eraseNow(context, items.map(groupIdOf)));
    showToast({ text: t('deleted.erased') });
  }

  return (
    <>
      <FlatList
        data={deleted}
        renderItem={({ item }) => <DeletedRow item={item} onErase={() => setErasing([item])} />}
        ListHeaderComponent={<Text tone="muted">{t('deleted.about')}</Text>}
        ListFooterComponent={
          deleted.length > 1 ? (
            <Button
              testID="deleted-erase-all"
              kind="quiet"
              label={t('deleted.eraseAll')}
              onPress={() => setErasing(deleted)}
            />
          ) : null
        }
        contentContainerStyle={styles.list}
      />
      {erasing && (
        <Dialog
          title={erasing.length > 1 ? t('deleted.askAll') : t('deleted.ask', { title: erasing[0].title })}
          body={t('deleted.askBody')}
          onClose={() => setErasing(null)}
        >
          <Button testID="confirm" label={t('deleted.erase')} onPress={() => erase(erasing)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SIZE.toast, gap: SPACE.s },
});
