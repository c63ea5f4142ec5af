import type { Group, Task } from '@/types/records';
import type { Day, Moment } from '@/types/time';

import { momentAt, nextMidnight } from '@/domain/time/calendar';
import { NO_DATA, withStoredGroups, type Data } from '@/domain/records/data';
import { PROFILE } from '@/domain/records/groups';
import { finishedList, openList } from '@/domain/lists/lists';
import type { Totals } from '@/domain/rewards/totals';

/** Enough of the data to draw the top of Today, however many tasks there are. */
export interface Glimpse {
  /** It holds the right tasks from this day on, until an upcoming one that it has no room for falls due. */
  from: Day;
  before: Day | null;
  groups: Group[];
  totals: Totals;
  bloom: Data['bloom'];
}

/** More rows than a phone shows at once. */
const ROWS = 10;

export function glimpseOf({ groups, totals, bloom }: Data, now: Moment): Glimpse {
  const today = openList(groups, 'today', now);
  // On any later day, the top of Today is made of the tops of these.
  const tomorrow = openList(groups, 'today', momentAt(nextMidnight(now), now.zone));
  const upcoming = openList(groups, 'upcoming', now).due;
  const finished = finishedList(groups, now.day).map(({ task }) => task);
  const lists = [today.due.concat(today.stillAround), today.snoozed, ...Object.values(tomorrow), upcoming, finished];
  const ids = new Set([PROFILE, ...lists.flatMap((tasks: Task[]) => tasks.slice(0, ROWS).map(({ id }) => id))]);
  return {
    from: now.day,
    before: upcoming.at(ROWS)?.dueDate ?? null,
    groups: [...ids].map((id) => groups.get(id)).filter((group) => group !== undefined),
    totals,
    bloom: Object.fromEntries(Object.entries(bloom).filter(([day]) => day >= now.day)),
  };
}

export const servesOn = ({ from, before }: Glimpse, day: Day): boolean =>
  day >= from && (before === null || day < before);

export const dataOfGlimpse = ({ groups, totals, bloom }: Glimpse): Data => ({
  ...withStoredGroups(NO_DATA, groups),
  totals,
  bloom,
});
