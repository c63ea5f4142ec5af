import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { FindSheet } from '@/components/finds/FindSheet';
import { FIND_COUNT, type FindSet } from '@/constants/finds/sets';
import { SIZE, SPACE } from '@/constants/theme';
import type { ProudMoment } from '@/domain/album/moments';
import { setsInAlbum } from '@/domain/finds/order';
import { useT } from '@/hooks/useT';
import { readMoment } from '@/store/album/readMoment';
import { unwrapFind } from '@/store/finds/unwrap';
import { recordStore, useRecords } from '@/store/records/recordStore';
import { showToast } from '@/store/ui/toast';

import { Meadow } from './Meadow';
import { MomentSheet } from './MomentSheet';
import { ProudTree } from './ProudTree';
import { SetCard } from './SetCard';

type Section = FindSet | { id: 'meadow' } | { id: 'tree' };

/** What is still growing comes first: the current set or the meadow, then the tree, then the whole sets. */
function sectionsFor(brought: number): Section[] {
  const sets = setsInAlbum(brought);
  const [current, ...earlier]: Section[] = brought < FIND_COUNT ? sets : [{ id: 'meadow' }, ...sets];
  return [current, { id: 'tree' }, ...earlier];
}

export function Album(): ReactElement {
  const t = useT();
  const brought = useRecords(({ data }) => data.totals.findsBrought);
  const [find, setFind] = useState<{ index: number; fresh: boolean } | null>(null);
  const [moment, setMoment] = useState<ProudMoment | null>(null);

  function unwrap(): void {
    const index = unwrapFind();
    if (index !== null) setFind({ index, fresh: true });
  }

  function showMoment(index: number): void {
    readMoment(recordStore, index).then(setMoment, () => showToast({ text: t('album.tree.unread') }));
  }

  function renderSection({ item }: { item: Section }): ReactElement {
    if (item.id === 'meadow') return <Meadow />;
    if (item.id === 'tree') return <ProudTree onShow={showMoment} />;
    return <SetCard set={item} onShow={(index) => setFind({ index, fresh: false })} onUnwrap={unwrap} />;
  }

  return (
    <>
      <FlatList
        testID="album-list"
        // A new user's album holds no button, and a keyboard must still be able to scroll it.
        tabIndex={0}
        data={sectionsFor(brought)}
        renderItem={renderSection}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        contentContainerStyle={styles.list}
      />
      {find && <FindSheet {...find} onClose={() => setFind(null)} />}
      {moment && !find && <MomentSheet moment={moment} onClose={() => setMoment(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SIZE.toast, gap: SPACE.m },
});
