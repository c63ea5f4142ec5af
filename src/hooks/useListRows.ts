import { useDeferredValue, useEffect, useState } from 'react';

import type { Groups } from '@/domain/records/data';
import { finishedRows, openRows, type ListRow } from '@/domain/lists/rows';
import { finishedList, openList, type OpenSegment } from '@/domain/lists/lists';
import { t } from '@/locales';
import { useJustAdded, type JustAdded } from '@/store/capture/quickAdd';
import { recordStore, useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useListView } from '@/store/lists/listView';
import { showToast } from '@/store/ui/toast';
import { useListSnapshot } from '@/store/lists/listSnapshot';

const PAGE = 40;

/** One more task in a run of adds fills the row that waits for it and moves no other, so sorting them all can follow. */
function useListSource(): JustAdded & { groups: Groups } {
  const groups = useListSnapshot((shown) => shown.groups);
  const { ids, next } = useJustAdded();
  const source = { groups, ids, next };
  const earlier = useDeferredValue(source);
  return ids.length > 1 && ids[0] === earlier.next && ids[1] === earlier.ids[0] ? earlier : source;
}

export function useOpenRows(segment: OpenSegment, categoryId: string | null): ListRow[] {
  const { groups, ids, next } = useListSource();
  const now = useClock();
  const openSections = useListView((view) => view.openSections);
  const finished = segment === 'today' ? finishedList(groups, now.day, categoryId) : [];
  return openRows(openList(groups, segment, now, categoryId), {
    segment,
    filtered: categoryId !== null,
    finishedToday: finished.filter(({ finish }) => finish.day === now.day),
    justAdded: ids,
    next,
    openSections,
  });
}

/** Finished tasks, read from storage a page at a time as the list is scrolled. */
export function useFinishedRows(categoryId: string | null): { items: ListRow[]; loading: boolean; more(): void } {
  const groups = useListSnapshot((shown) => shown.groups);
  const historyFrom = useRecords((state) => state.historyFrom);
  const hasOlder = useRecords((state) => state.hasOlder);
  const [wanted, setWanted] = useState(PAGE / 2);
  const finished = finishedList(groups, hasOlder ? historyFrom : '', categoryId);
  const loading = hasOlder && finished.length < wanted;

  useEffect(() => {
    if (!loading) return;
    // A category may be rare, so it is looked for in longer strides.
    recordStore.loadHistory(categoryId ? 5 * PAGE : PAGE).catch(() => showToast({ text: t('tasks.historyFailed') }));
  }, [loading, historyFrom, categoryId]);

  const empty: ListRow[] = loading ? [] : [{ kind: 'empty', value: categoryId ? 'filtered' : 'done' }];
  return {
    items: finished.length > 0 ? finishedRows(finished) : empty,
    loading,
    more: () => setWanted(finished.length + PAGE),
  };
}
