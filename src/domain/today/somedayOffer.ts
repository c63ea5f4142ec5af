import { openList } from '@/domain/lists/lists';
import type { Groups } from '@/domain/records/data';
import { daysBetween } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

/** One task from Someday, a different one each day. A routine there was paused on purpose, and is left alone. */
export function somedayOffer(groups: Groups, now: Moment): Task | null {
  const resting = openList(groups, 'someday', now).due.filter(({ repeat }) => !repeat);
  return resting[daysBetween('1970-01-01', now.day) % resting.length] ?? null;
}
