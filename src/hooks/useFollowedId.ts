import { useState } from 'react';

import { openIdOf, taskView } from '@/domain/tasks/taskView';
import { useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';

/**
 * The id that a task's detail shows. It follows a routine to whichever occurrence is open, as after a new rule or
 * overnight. It stays on one that was finished, even once that is reopened, so that a second tap ticks the same day.
 */
export function useFollowedId(firstId: string): string {
  const [shown, setShown] = useState({ firstId, id: firstId, stays: false });
  const { id, stays } = shown.firstId === firstId ? shown : { id: firstId, stays: false };
  const now = useClock();
  const openId = useRecords(({ data }) => openIdOf(data.groups, id, now));
  const finished = useRecords(({ data }) => Boolean(taskView(data.groups, id)?.finish));
  const next = finished || (stays && openId !== id) ? { id, stays: true } : { id: openId ?? id, stays: false };
  if (next.id !== id || next.stays !== stays) setShown({ firstId, ...next });
  return next.id;
}
