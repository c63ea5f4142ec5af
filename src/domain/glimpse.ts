import type { Group } from '@/types/records';
import type { Day, Moment } from '@/types/time';

import { momentAt, nextMidnight } from './calendar';
import { NO_DATA, withStoredGroups, type Data } from './data';
import { PROFILE } from './groups';
import { finishedList, openList } from './lists';
import type { Totals } from './totals';

/** Enough of the data to draw the top of Today, however many tasks there are. */
export interface Glimpse {
  /** The dates for which it holds the right tasks. The next one is there for tomorrow morning's first start. */
  days: Day[];
  groups: Group[];
  totals: Totals;
  bloom: Data['bloom'];
}

/** More rows than a phone shows at once. */
const ROWS = 10;

export function glimpseOf({ groups, totals, bloom }: Data, now: Moment): Glimpse {
  const moments = [now, momentAt(nextMidnight(now), now.zone)];
  const lists = moments.flatMap((moment) => {
    const { due, stillAround, snoozed } = openList(groups, 'today', moment);
    return [due.concat(stillAround), snoozed];
  });
  lists.push(finishedList(groups, now.day).map(({ task }) => task));
  const ids = new Set([PROFILE, ...lists.flatMap((tasks) => tasks.slice(0, ROWS).map(({ id }) => id))]);
  const days = moments.map(({ day }) => day);
  return {
    days,
    groups: [...ids].map((id) => groups.get(id)).filter((group) => group !== undefined),
    totals,
    bloom: Object.fromEntries(days.map((day) => [day, bloom[day] ?? 0])),
  };
}

export const dataOfGlimpse = ({ groups, totals, bloom }: Glimpse): Data => ({
  ...withStoredGroups(NO_DATA, groups),
  totals,
  bloom,
});
