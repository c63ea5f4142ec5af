import { MAX_REPEAT_INTERVAL } from '@/constants/limits';
import {
  MINUTE,
  momentOf,
  MONDAY,
  monthDayOf,
  monthLengthOf,
  shiftDay,
  utcDayOf,
  weekdayOf,
  weekStartOf,
} from '@/domain/time/calendar';
import type { Repeat } from '@/types/records';
import type { Day, Moment, Time } from '@/types/time';

import { type Clock, type Meaning, type Period, WORKDAYS } from './grammar';

export interface Schedule {
  dueDate: Day;
  dueTime: Time | null;
  repeat: Repeat | null;
}

export interface Setting {
  now: Moment;
  /** The earliest day that a date may fall on. */
  earliest: Day;
  /** Where a time or a repeat with no day of its own starts, if that is later than today. */
  defaultDay?: Day | null;
  /** The half of the day that the rest of the title points to. */
  hint?: 'morning' | 'evening';
}

const USUAL_HOUR: Record<Period, number> = { dawn: 6, morning: 9, noon: 12, afternoon: 15, evening: 18, night: 20 };
/** A bare hour before this is in the afternoon: nobody means 03:00 by "at 3". */
const FIRST_WAKING_HOUR = 7;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function dayFrom(year: number, month: number, day: number): Day | null {
  const written = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return utcDayOf(Date.UTC(year, month - 1, day)) === written ? written : null;
}

/** A day that the month lacks falls on its last. */
function inMonth(from: Day, monthsAhead: number, monthDay: number): Day {
  const first = utcDayOf(Date.UTC(Number(from.slice(0, 4)), Number(from.slice(5, 7)) - 1 + monthsAhead, 1));
  return shiftDay(first, Math.min(monthDay, monthLengthOf(first)) - 1);
}

const nextMonthDay = (from: Day, monthDay: number): Day =>
  inMonth(from, inMonth(from, 0, monthDay) < from ? 1 : 0, monthDay);

const nextWeekday = (from: Day, weekdays: number[]): Day =>
  shiftDay(from, Math.min(...weekdays.map((weekday) => (weekday - weekdayOf(from) + 7) % 7)));

/** The hours that a clock may mean, the likeliest first. From 24 on they are in the night after the day. */
function hoursOf({ hour, exact }: Clock, period: Period | undefined, hint: Setting['hint']): number[] {
  const [am, pm] = [hour % 12, (hour % 12) + 12];
  if (hour > 12) return [hour];
  if (period === 'night' || period === 'evening') return [am < 4 ? am + 24 : pm];
  if (period === 'noon') return [am < 10 ? pm : am];
  if (period) return [period === 'afternoon' ? pm : am];
  if (exact) return [hour];
  if (hint && hour !== 12) return [hint === 'morning' ? am : pm];
  return am < FIRST_WAKING_HOUR ? [pm] : [am, pm];
}

/** The day that is named, on or after `from` where the words leave a choice. Undefined when none is, null when none fits. */
function namedDay(meaning: Meaning, from: Day, { now, earliest }: Setting): Day | null | undefined {
  const { after, date, weekdays, weekend, week, month } = meaning;
  const today = now.day;
  if (after) {
    if (date || week !== undefined || month !== undefined || weekend) return null;
    return after.unit === 'day' ? shiftDay(today, after.count) : inMonth(today, after.count, monthDayOf(today));
  }
  if (date?.month !== undefined) {
    const first = Number(earliest.slice(0, 4));
    const days = (date.year ? [date.year] : [first, first + 1]).map((year) => dayFrom(year, date.month ?? 0, date.day));
    return days.find((day) => day && day >= earliest) ?? (earliest < today ? days[0] : null);
  }
  if (date && (date.day < 1 || date.day > 31)) return null;
  if (month !== undefined) return inMonth(today, month, date?.day ?? 1);
  if (date) return nextMonthDay(from, date.day);
  const start = week ? shiftDay(weekStartOf(today, MONDAY), 7 * week) : from;
  if (weekdays || weekend) return nextWeekday(start, weekdays ?? [6, 0]);
  return week ? start : undefined;
}

export function repeatOf({ every, weekdays, weekend, date }: Meaning, first: Day): Repeat | null {
  if (!every || every.count < 1 || every.count > MAX_REPEAT_INTERVAL) return null;
  const { unit, count } = every;
  if (unit === 'month') {
    return count === 1 && !weekdays ? { kind: 'monthlyDay', monthDay: date?.day ?? monthDayOf(first) } : null;
  }
  const days = [...(weekdays ?? [weekdayOf(first)])].sort();
  if (unit === 'day') {
    if (days.length > 1 || weekend) return null;
    return count === 1 ? { kind: 'daily' } : { kind: 'everyNDays', interval: count };
  }
  if (count === 1 && days.length === 1) return { kind: 'weekly', weekday: days[0] };
  if (count === 1 && days.join() === WORKDAYS.join()) return { kind: 'weekdays' };
  return { kind: 'custom', weekdays: days, interval: count, anchor: first };
}

function scheduleAt(meaning: Meaning, hour: number | null, setting: Setting): Schedule | null {
  const { now, defaultDay } = setting;
  const dueTime = hour === null ? null : `${twoDigits(hour % 24)}:${twoDigits(meaning.clock?.minute ?? 0)}`;
  const overnight = hour !== null && hour >= 24 ? 1 : 0;
  const soonest = dueTime ? shiftDay(now.date, (dueTime > now.time ? 0 : 1) - overnight) : now.day;

  const named = namedDay(meaning, soonest, setting);
  if (named === null || (named && meaning.weekdays && !meaning.weekdays.includes(weekdayOf(named)))) return null;
  const unnamed = defaultDay && defaultDay > now.day && defaultDay > soonest ? defaultDay : soonest;
  // "Tonight at 1", said at half past midnight, is in half an hour.
  const day = overnight && named === now.day && soonest < named ? soonest : (named ?? unnamed);
  const dueDate = shiftDay(day, overnight);

  const weekdays = meaning.weekdays?.map((weekday) => (weekday + overnight) % 7);
  const repeat = repeatOf({ ...meaning, weekdays }, dueDate);
  if (!repeat && (meaning.every || (weekdays?.length ?? 0) > 1)) return null;
  // Under a late start of the day, "today at 3" in the small hours has the calendar's date.
  return { dueDate: meaning.clock && dueDate === now.day ? now.date : dueDate, dueTime, repeat };
}

/** What the words come to at this moment, or null when they fit no date or no rule. */
export function scheduleOf(meaning: Meaning, setting: Setting): Schedule | null {
  const { after, clock, period } = meaning;
  const { now, hint } = setting;
  if (meaning.unreadable) return null;
  if (after?.unit === 'minute') {
    if (after.count < 1 || clock || period || meaning.every || meaning.date || meaning.weekdays) return null;
    const { date, time } = momentOf(now.at + after.count * MINUTE, now);
    return { dueDate: date, dueTime: time, repeat: null };
  }
  const hours = clock ? hoursOf(clock, period, hint) : [period ? USUAL_HOUR[period] : null];
  const [likeliest, other] = hours.map((hour) => scheduleAt(meaning, hour, setting));
  if (!likeliest) return null;

  const present = `${now.date} ${now.time}`;
  const isPast = ({ dueDate, dueTime }: Schedule): boolean => `${dueDate} ${dueTime}` <= present;
  // "At 9", said at ten, is this evening. A routine or a named weekday keeps the morning.
  if (other && other.dueDate === now.day && !other.repeat && !meaning.weekdays && !isPast(other)) {
    if (likeliest.dueDate > now.day || isPast(likeliest)) return other;
  }
  // "Tonight", said at eleven, is still today, but its usual hour has gone.
  return !clock && period && isPast(likeliest) ? { ...likeliest, dueTime: null } : likeliest;
}
