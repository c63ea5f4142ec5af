import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

import type { Day, Instant, Moment, Time } from '@/types/time';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const MONDAY = 1;

/** Noon keeps day arithmetic clear of daylight-saving changes, whichever zone the JavaScript engine believes it is in. */
const atNoon = (day: Day): Date => new Date(`${day}T12:00:00`);

export const shiftDay = (day: Day, days: number): Day => lightFormat(addDays(atNoon(day), days), 'yyyy-MM-dd');
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(atNoon(to), atNoon(from));
export const weekdayOf = (day: Day): number => atNoon(day).getDay();
export const monthDayOf = (day: Day): number => Number(day.slice(8));
export const monthLengthOf = (day: Day): number => getDaysInMonth(atNoon(day));
export const weekStartOf = (day: Day, firstWeekday: number): Day =>
  shiftDay(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

/** A wall-clock reading as if it were UTC, for formatting it with no zone in the way. */
export const wallAsUtc = (day: Day, time: Time = '12:00'): Instant => Date.parse(`${day}T${time}:00Z`);

export const utcDayOf = (at: Instant): Day => new Date(at).toISOString().slice(0, 10);

const zoneClocks = new Map<string, Intl.DateTimeFormat>();

/** Hermes keeps the time zone it started in, so `Date`'s local getters are wrong after travel. `Intl` takes any zone. */
function offsetAt(at: Instant, zone: string): number {
  let clock = zoneClocks.get(zone);
  if (!clock) {
    const digits = 'numeric';
    const fields = { year: digits, month: digits, day: digits, hour: digits, minute: digits } as const;
    clock = new Intl.DateTimeFormat('en-US', { ...fields, hour12: false, timeZone: zone });
    zoneClocks.set(zone, clock);
  }
  const [month, day, year, hour, minute] = clock.format(at).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(at / MINUTE) * MINUTE;
}

export function momentAt(at: Instant, zone: string): Moment {
  const wall = new Date(at + offsetAt(at, zone)).toISOString();
  return { at, zone, day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/** A time that the clocks skip falls just after the gap, and one that they repeat is its first showing. */
export function instantOf(day: Day, time: Time, zone: string): Instant {
  const wall = wallAsUtc(day, time);
  const [early, late] = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(near, zone));
  const reads = (at: Instant): boolean => at + offsetAt(at, zone) === wall;
  return reads(early) || !reads(late) ? early : late;
}

export const nextMidnight = (now: Moment): Instant => instantOf(shiftDay(now.day, 1), '00:00', now.zone);
