import type { Repeat } from '@/types/records';
import type { Day } from '@/types/time';

import { daysBetween, MONDAY, monthDayOf, monthLengthOf, shiftDay, weekdayOf, weekStartOf } from './calendar';

export const REPEAT_KINDS = ['daily', 'weekly', 'weekdays', 'monthlyDay', 'everyNDays', 'custom'] as const;

export const needsPlus = (kind: Repeat['kind']): boolean => kind !== 'daily' && kind !== 'weekly';

/** The rule of a kind that runs on `day`. */
export function repeatFrom(kind: Repeat['kind'], day: Day): Repeat {
  switch (kind) {
    case 'weekly':
      return { kind, weekday: weekdayOf(day) };
    case 'monthlyDay':
      return { kind, monthDay: monthDayOf(day) };
    case 'everyNDays':
      return { kind, interval: 2 };
    case 'custom':
      return { kind, weekdays: [weekdayOf(day)], interval: 1, anchor: day };
    default:
      return { kind };
  }
}

function runsOn(repeat: Repeat, day: Day, due: Day): boolean {
  switch (repeat.kind) {
    case 'daily':
      return true;
    case 'weekly':
      return weekdayOf(day) === repeat.weekday;
    case 'weekdays':
      return weekdayOf(day) % 6 !== 0;
    case 'everyNDays':
      return daysBetween(due, day) % repeat.interval === 0;
    case 'monthlyDay':
      return monthDayOf(day) === Math.min(repeat.monthDay, monthLengthOf(day));
    case 'custom':
      // Weeks count from Monday in every locale, so that all devices agree on the dates.
      return (
        repeat.weekdays.includes(weekdayOf(day)) &&
        daysBetween(weekStartOf(repeat.anchor, MONDAY), weekStartOf(day, MONDAY)) % (7 * repeat.interval) === 0
      );
  }
}

/** The rule's first date after `due` that is not before `today`. */
export function nextDate(repeat: Repeat, due: Day, today: Day): Day {
  let day = due < today ? today : shiftDay(due, 1);
  while (!runsOn(repeat, day, due)) day = shiftDay(day, 1);
  return day;
}
