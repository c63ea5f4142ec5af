import {
  daysBetween,
  MONDAY,
  monthDayOf,
  monthLengthOf,
  shiftDay,
  weekdayOf,
  weekStartOf,
} from '@/domain/time/calendar';
import type { Repeat } from '@/types/records';
import type { Day } from '@/types/time';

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

/** Days from a position to the next multiple of `period`, on either side of 0. */
const untilMultiple = (position: number, period: number): number => (period - (position % period)) % period;

/** 0 when the rule runs on `day`, and otherwise a number of days that can be passed over. */
function daysToPass(repeat: Repeat, day: Day, start: Day): number {
  switch (repeat.kind) {
    case 'daily':
      return 0;
    case 'weekly':
      return untilMultiple(weekdayOf(day) - repeat.weekday, 7);
    case 'weekdays':
      return weekdayOf(day) % 6 === 0 ? 1 : 0;
    case 'everyNDays':
      return untilMultiple(daysBetween(start, day), repeat.interval);
    case 'monthlyDay': {
      const length = monthLengthOf(day);
      const ahead = Math.min(repeat.monthDay, length) - monthDayOf(day);
      return ahead >= 0 ? ahead : length - monthDayOf(day) + 1;
    }
    case 'custom': {
      // Weeks count from Monday in every locale, so that all devices agree on the dates.
      const position = daysBetween(weekStartOf(repeat.anchor, MONDAY), day);
      const inItsWeek = Math.floor(position / 7) % repeat.interval === 0;
      if (!inItsWeek) return untilMultiple(position, 7 * repeat.interval);
      return repeat.weekdays.includes(weekdayOf(day)) ? 0 : 1;
    }
  }
}

/** The rule's first date on or after `from`. Every few days counts from `start`. Reminders ask for 48, so it leaps. */
export function firstDateFrom(repeat: Repeat, from: Day, start: Day = from): Day {
  let day = from;
  for (let days; (days = daysToPass(repeat, day, start)) > 0;) day = shiftDay(day, days);
  return day;
}

/** The most days that can lie between two of the rule's dates. */
export function longestGap(repeat: Repeat): number {
  if (repeat.kind === 'everyNDays') return repeat.interval;
  if (repeat.kind === 'custom') return 7 * repeat.interval;
  return repeat.kind === 'monthlyDay' ? 31 : 7;
}
