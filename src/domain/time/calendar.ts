import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

import type { Day, DayStart, Instant, Moment, Time } from '@/types/time';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const MONDAY = 1;

/** Until then, whoever is up has most likely not been to bed yet. */
export const SMALL_HOURS_END: Time = '04:00';

/** Noon keeps day arithmetic clear of daylight-saving changes, whichever zone the JavaScript engine believes it is in. */
const atNoon = (day: Day): Date => new Date(`${day}T12:00:00`);

export const shiftDay = (day: Day, days: number): Day => lightFormat(addDays(atNoon(day), days), 'yyyy-MM-dd');
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(atNoon(to), atNoon(from));
export const laterDay = (one: Day, other: Day): Day => (one > other ? one : other);
export const weekdayOf = (day: Day): number => atNoon(day).getDay();
export const monthDayOf = (day: Day): number => Number(day.slice(8));
export const monthLengthOf = (day: Day): number => getDaysInMonth(atNoon(day));
export const weekStartOf = (day: Day, firstWeekday: number): Day =>
  shiftDay(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

/** A wall-clock reading as if it were UTC, for formatting it with no zone in the way. */
export const wallAsUtc = (day: Day, time: Time = '12:00'): Instant => Date.parse(`${day}T${time}:00Z`);

export const utcDayOf = (at: Instant): Day => new Date(at).toISOString().slice(0, 10);

type OffsetReader = (at: Instant) => number;

/** What a phone reports when its network gives it only an offset. Hermes's `Intl` throws for such a zone. */
const FIXED_ZONE = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

/** Hermes keeps the time zone it started in, so `Date`'s local getters are wrong after travel. `Intl` takes any zone. */
function offsetReaderOf(zone: string): OffsetReader {
  const [, sign, hours, minutes = 0] = FIXED_ZONE.exec(zone) ?? [];
  if (sign) return () => Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  try {
    const digits = 'numeric';
    const fields = { year: digits, month: digits, day: digits, hour: digits, minute: digits } as const;
    const clock = new Intl.DateTimeFormat('en-US', { ...fields, hour12: false, timeZone: zone });
    return (at) => {
      const [month, day, year, hour, minute] = clock.format(at).split(/\D+/).map(Number);
      return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(at / MINUTE) * MINUTE;
    };
  } catch {
    // For a name that `Intl` does not know, the zone that the app started in is better than not starting.
    return (at) => -new Date(at).getTimezoneOffset() * MINUTE;
  }
}

const offsetReaders = new Map<string, OffsetReader>();

function offsetAt(at: Instant, zone: string): number {
  let reader = offsetReaders.get(zone);
  if (!reader) offsetReaders.set(zone, (reader = offsetReaderOf(zone)));
  return reader(at);
}

export const timeOfDayStart = (dayStart: DayStart): Time => `0${dayStart}:00`;

export const isBeforeDayStart = (time: Time, dayStart: DayStart): boolean => time < timeOfDayStart(dayStart);

export function momentAt(at: Instant, zone: string, dayStart: DayStart = 0): Moment {
  const wall = new Date(at + offsetAt(at, zone)).toISOString();
  const [date, time] = [wall.slice(0, 10), wall.slice(11, 16)];
  return { at, zone, dayStart, date, day: isBeforeDayStart(time, dayStart) ? shiftDay(date, -1) : date, time };
}

/** Another instant, in the same zone and with the same start of day. */
export const momentOf = (at: Instant, { zone, dayStart }: Moment): Moment => momentAt(at, zone, dayStart);

/** A time that the clocks skip falls just after the gap, and one that they repeat is its first showing. */
export function instantOf(day: Day, time: Time, zone: string): Instant {
  const wall = wallAsUtc(day, time);
  const [early, late] = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(near, zone));
  const reads = (at: Instant): boolean => at + offsetAt(at, zone) === wall;
  return reads(early) || !reads(late) ? early : late;
}

export const startOfDay = (day: Day, { zone, dayStart }: Moment): Instant =>
  instantOf(day, timeOfDayStart(dayStart), zone);

export const nextDayStart = (now: Moment): Instant => startOfDay(shiftDay(now.day, 1), now);
