import { useEffect, useState } from 'react';

import { lastDoneAt } from '@/domain/routines/occurrences';
import { momentOf } from '@/domain/time/calendar';
import { t } from '@/locales';
import { recordStore, useRecords } from '@/store/records/recordStore';
import { loadLastDone } from '@/store/routines/lastDone';
import { useClock } from '@/store/time/clock';
import { showToast } from '@/store/ui/toast';
import type { Moment } from '@/types/time';

/** When a routine was last finished. History is read only if memory cannot vouch for that, and it is null meanwhile. */
export function useLastDone(routineId: string): Moment | null {
  const now = useClock();
  const at = useRecords(({ data }) => lastDoneAt(data.groups, routineId));
  const done = at === null ? null : momentOf(at, now);
  const certain = useRecords(({ hasOlder, historyFrom }) => !hasOlder || (done !== null && done.day >= historyFrom));
  const [read, setRead] = useState<string>();
  useEffect(() => {
    if (certain) return;
    loadLastDone(recordStore, routineId).then(
      () => setRead(routineId),
      () => showToast({ text: t('tasks.historyFailed') }),
    );
  }, [routineId, certain, at]);
  return certain || read === routineId ? done : null;
}
