import { listDayOf } from '@/domain/tasks/dates';
import { daysBetween, momentOf, shiftDay, wallAsUtc } from '@/domain/time/calendar';
import { t } from '@/locales';
import type { Repeat } from '@/types/records';
import type { Day, Instant, Moment, Time } from '@/types/time';

import { firstWeekday } from './firstWeekday';
import type { Locale } from './system';

export interface Format extends Locale {
  time(time: Time): string;
  /** "Today", "Tomorrow", "Yesterday", or a short date. */
  day(day: Day, today: Day): string;
  /** A short date with its weekday, and its year when that is not this one. */
  date(day: Day, today: Day): string;
  longDate(day: Day): string;
  /** The time alone when it is today, and otherwise with its day. */
  instant(at: Instant, now: Moment): string;
  /** A calendar date and a time. It is called Today or Tomorrow after the list that it stands in. */
  dateAndTime(date: Day, time: Time, now: Moment): string;
  /** "Every Friday". */
  repeat(repeat: Repeat): string;
  /** Whether 3/4 is the third of April here. */
  dayFirst(): boolean;
  weekday(weekday: number, width: 'short' | 'long'): string;
  /** The seven weekdays in the locale's order, where 0 is Sunday. */
  week(): number[];
}

const A_SUNDAY: Day = '2023-01-01';

/** A phone's own 12 or 24 hours are spelled out, because with `timeStyle` Hermes on iOS ignores `hourCycle`. */
function clockOptions({ hour12 }: Locale): Intl.DateTimeFormatOptions {
  if (hour12 === undefined) return { timeStyle: 'short' };
  return { hour: hour12 ? 'numeric' : '2-digit', minute: '2-digit', hourCycle: hour12 ? 'h12' : 'h23' };
}

function describeRepeat(repeat: Repeat, format: Format): string {
  switch (repeat.kind) {
    case 'weekly':
      return t('detail.repeat.onDays', { days: format.weekday(repeat.weekday, 'long') });
    case 'monthlyDay':
      return t('detail.repeat.onMonthDay', { day: repeat.monthDay });
    case 'everyNDays':
      return t('detail.repeat.everyDays', { count: repeat.interval });
    case 'custom': {
      const chosen = format.week().filter((weekday) => repeat.weekdays.includes(weekday));
      const days = chosen.map((weekday) => format.weekday(weekday, 'short')).join(t('common.listSeparator'));
      return t('detail.repeat.everyWeeks', { count: repeat.interval, days });
    }
    default:
      return t(`detail.repeat.kinds.${repeat.kind}`);
  }
}

export function createFormat(locale: Locale): Format {
  const formats = new Map<string, Intl.DateTimeFormat>();
  function show(options: Intl.DateTimeFormatOptions, day: Day, time?: Time): string {
    const key = JSON.stringify(options);
    const known = formats.get(key) ?? new Intl.DateTimeFormat(locale.tag, { ...options, timeZone: 'UTC' });
    formats.set(key, known);
    return known.format(wallAsUtc(day, time));
  }

  const format: Format = {
    ...locale,
    time: (time) => show(clockOptions(locale), A_SUNDAY, time),
    longDate: (day) => show({ weekday: 'long', month: 'long', day: 'numeric' }, day),
    weekday: (weekday, width) => show({ weekday: width }, shiftDay(A_SUNDAY, weekday)),
    dayFirst: () => /^\D*25/.test(show({ day: 'numeric', month: 'numeric' }, '2023-03-25')),
    week() {
      const first = firstWeekday(locale.tag);
      return Array.from({ length: 7 }, (_, index) => (first + index) % 7);
    },
    date(day, today) {
      const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
      return show({ weekday: 'short', month: 'short', day: 'numeric', year }, day);
    },
    day(day, today) {
      if (day === today) return t('common.today');
      if (day === shiftDay(today, 1)) return t('common.tomorrow');
      return day === shiftDay(today, -1) ? t('common.yesterday') : format.date(day, today);
    },
    instant(at, now) {
      const { day, date, time } = momentOf(at, now);
      return day === now.day ? format.time(time) : format.dateAndTime(date, time, now);
    },
    dateAndTime(date, time, now) {
      const day = listDayOf({ dueDate: date, dueTime: time }, now) ?? date;
      const name = Math.abs(daysBetween(now.day, day)) > 1 ? format.date(date, now.day) : format.day(day, now.day);
      return t('common.dayAndTime', { day: name, time: format.time(time) });
    },
    repeat: (repeat) => describeRepeat(repeat, format),
  };
  return format;
}
