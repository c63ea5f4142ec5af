import { useEffect, useState } from 'react';

import { finishedRows, type ListRow } from '@/domain/lists/rows';
import { taskMatcher } from '@/domain/search/matcher';
import { searchResults } from '@/domain/search/results';
import { viewOfGroup } from '@/domain/tasks/taskView';
import { t } from '@/locales';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { recordStore, useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { showToast } from '@/store/ui/toast';
import type { Day } from '@/types/time';

const PAGE = 30;
/** Small enough that a keystroke never waits long behind one. */
const GROUPS_PER_READ = 250;
const TYPING_PAUSE_MS = 150;

interface Scan {
  query: string;
  /** History has been searched back to this day. */
  from: Day;
  hasOlder: boolean;
  wanted: number;
}

/** Open tasks at once, and then history, which is read back only as far as it takes to fill the list. */
export function useSearch(query: string): { rows: ListRow[]; searching: boolean; more(): void } {
  const groups = useListSnapshot((snapshot) => snapshot.groups);
  const now = useClock();
  const historyFrom = useRecords((state) => state.historyFrom);
  const hasOlder = useRecords((state) => state.hasOlder);
  const [latest, setScan] = useState<Scan>();
  const isNew = latest?.query !== query;
  const scan = isNew ? { query, from: historyFrom, hasOlder, wanted: PAGE } : latest;
  const { open, finished } = searchResults(groups, query, now, scan.hasOlder ? scan.from : '');
  const searching = scan.hasOlder && open.length + finished.length < scan.wanted;

  const { from, wanted } = scan;
  useEffect(() => {
    if (!searching) return;
    let current = true;
    const matches = taskMatcher(query);
    function read(): void {
      recordStore
        .loadWhere(from, GROUPS_PER_READ, (group) => {
          const view = current ? viewOfGroup(group) : null;
          return view !== null && matches(view);
        })
        .catch(() => {
          showToast({ text: t('tasks.historyFailed') });
          return { from, hasOlder: false };
        })
        .then((reached) => current && setScan({ query, wanted, ...reached }));
    }
    const timer = setTimeout(read, isNew ? TYPING_PAUSE_MS : 0);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [searching, query, from, wanted, isNew]);

  return {
    rows: [...open, ...finishedRows(finished)],
    searching,
    more: () => void (searching || setScan({ ...scan, wanted: open.length + finished.length + PAGE })),
  };
}
