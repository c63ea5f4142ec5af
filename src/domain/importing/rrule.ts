import type { Meaning } from '@/domain/capture/grammar';
import { repeatOf } from '@/domain/capture/schedule';
import type { Repeat } from '@/types/records';
import type { Day } from '@/types/time';

const UNITS: Record<string, 'day' | 'week' | 'month' | undefined> = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month' };
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const HELD = ['FREQ', 'INTERVAL', 'BYDAY', 'BYMONTHDAY', 'WKST'];
const LAST_DAY = 31;

/** The repeat that an iCalendar rule comes to. It is not `whole` when the rule also says more, such as when it ends. */
export function readRrule(rule: string, first: Day): { repeat: Repeat | null; whole: boolean } {
  const pairs = rule
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';')
    .filter(Boolean);
  const parts: Record<string, string | undefined> = Object.fromEntries(pairs.map((pair) => pair.trim().split('=')));
  const unit = UNITS[parts.FREQ ?? ''];
  const count = Number(parts.INTERVAL ?? 1);
  const weekdays = parts.BYDAY?.split(',').map((day) => WEEKDAYS.indexOf(day));
  const day = parts.BYMONTHDAY === '-1' ? LAST_DAY : Number(parts.BYMONTHDAY ?? first.slice(8));
  const fits =
    Number.isInteger(count) && Number.isInteger(day) && day >= 1 && day <= LAST_DAY && !weekdays?.includes(-1);
  if (!unit || !fits) return { repeat: null, whole: false };

  // Daily on some weekdays is weekly on those days.
  const meaning: Meaning = {
    every: { count, unit: weekdays && unit === 'day' ? 'week' : unit },
    weekdays,
    date: { day },
  };
  const repeat = repeatOf(meaning, first);
  return { repeat, whole: repeat !== null && Object.keys(parts).every((part) => HELD.includes(part)) };
}
