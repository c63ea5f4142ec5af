import { useDeferredValue, useEffect, useState } from 'react';

import type { Groups } from '@/domain/data';
import { finishedItems, openItems, type ListItem } from '@/domain/listItems';
import { finishedList, openList, type OpenSegment } from '@/domain/lists';
import { t } from '@/locales';
import { useJustAdded, type JustAdded } from '@/store/adding';
import { engine, useEngine } from '@/store/app';
import { useClock } from '@/store/clock';
import { useListView } from '@/store/listView';
import { showNotice } from '@/store/notice';
import { useShown } from '@/store/shown';

const PAGE = 40;

/** One more task in a run of adds fills the row that waits for it and moves no other, so sorting them all can follow. */
function useListSource(): JustAdded & { groups: Groups } {
  const groups = useShown((shown) => shown.groups);
  const { ids, next } = useJustAdded();
  const source = { groups, ids, next };
  const earlier = useDeferredValue(source);
  return ids.length > 1 && ids[0] === earlier.next && ids[1] === earlier.ids[0] ? earlier : source;
}

export function useOpenItems(segment: OpenSegment, categoryId: string | null): ListItem[] {
  const { groups, ids, next } = useListSource();
  const now = useClock();
  const unfolded = useListView((view) => view.unfolded);
  const finished = segment === 'today' ? finishedList(groups, now.day, categoryId) : [];
  return openItems(openList(groups, segment, now, categoryId), {
    segment,
    filtered: categoryId !== null,
    finishedToday: finished.filter(({ finish }) => finish.day === now.day),
    justAdded: ids,
    next,
    unfolded,
  });
}

/** Finished tasks, read from storage a page at a time as the list is scrolled. */
export function useFinishedItems(categoryId: string | null): { items: ListItem[]; loading: boolean; more(): void } {
  const groups = useShown((shown) => shown.groups);
  const historyFrom = useEngine((state) => state.historyFrom);
  const hasOlder = useEngine((state) => state.hasOlder);
  const [wanted, setWanted] = useState(PAGE / 2);
  const finished = finishedList(groups, hasOlder ? historyFrom : '', categoryId);
  const loading = hasOlder && finished.length < wanted;

  useEffect(() => {
    if (!loading) return;
    // A category may be rare, so it is looked for in longer strides.
    engine.loadHistory(categoryId ? 5 * PAGE : PAGE).catch(() => showNotice({ text: t('tasks.historyFailed') }));
  }, [loading, historyFrom, categoryId]);

  const empty: ListItem[] = loading ? [] : [{ kind: 'empty', value: categoryId ? 'filtered' : 'done' }];
  return {
    items: finished.length > 0 ? finishedItems(finished) : empty,
    loading,
    more: () => setWanted(finished.length + PAGE),
  };
}
