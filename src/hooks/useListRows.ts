import { useEffect, useState } from 'react';

import { finishedList, openList, type OpenSegment } from '@/domain/lists/lists';
import { finishedRows, type ListRow, openRows } from '@/domain/lists/rows';
import { type TodayList, todayList } from '@/domain/today/todayList';
import { t } from '@/locales';
import { useJustAdded } from '@/store/lists/justAdded';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { useListView } from '@/store/lists/listView';
import { recordStore, useRecords } from '@/store/records/recordStore';
import { showToast } from '@/store/ui/toast';

import { usePresentMinute } from './usePresentMinute';

const PAGE = 40;

export function useOpenRows(segment: OpenSegment, categoryId: string | null): { list: TodayList; rows: ListRow[] } {
  const groups = useListSnapshot((snapshot) => snapshot.groups);
  const justAdded = useJustAdded(({ ids }) => ids);
  const now = usePresentMinute();
  const openSections = useListView((view) => view.openSections);
  const isToday = segment === 'today';
  const list = isToday
    ? todayList(groups, now, categoryId)
    : { ...openList(groups, segment, now, categoryId), comingUp: [] };
  const finishedToday = (isToday ? finishedList(groups, now.day, categoryId) : []).filter(
    ({ finish }) => finish.day === now.day,
  );
  return {
    list,
    rows: openRows(list, { segment, filtered: categoryId !== null, finishedToday, justAdded, openSections }),
  };
}

/** Finished tasks, read from storage a page at a time as the list is scrolled. */
export function useFinishedRows(categoryId: string | null): { rows: ListRow[]; loading: boolean; more(): void } {
  const groups = useListSnapshot((snapshot) => snapshot.groups);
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
    rows: finished.length > 0 ? finishedRows(finished) : empty,
    loading,
    more: () => setWanted(finished.length + PAGE),
  };
}
