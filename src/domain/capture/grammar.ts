import type { Parser } from 'chrono-node';

export type Period = 'dawn' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

export interface Clock {
  hour: number;
  minute: number;
  /** False when it may be either half of the day, as in "at 3". */
  exact: boolean;
}

/** What a few words say about when. Neighbouring words add up: "every" + "Friday" + "evening" + "at 7". */
export interface Meaning {
  after?: { count: number; unit: 'minute' | 'day' | 'month' };
  date?: { day: number; month?: number; year?: number };
  /** From 0, Sunday. */
  weekdays?: number[];
  weekend?: true;
  /** The calendar week or month, where 0 is this one. */
  week?: number;
  month?: number;
  period?: Period;
  clock?: Clock;
  every?: { count: number; unit: 'day' | 'week' | 'month' };
  /** As often an ordinary word ("sun", "morning"), so it counts only beside another term. */
  weak?: boolean;
  /** Says more than a task can hold ("3-4pm"), so its words stay in the title. */
  keep?: boolean;
  /** About time, but no date that a task can have ("yesterday", "every year"). Its neighbours are not read either. */
  unreadable?: true;
}

/** The source of a regular expression over folded text, and what a match means. Null turns the match down. */
export type Phrase = [pattern: string, meaning: Meaning | ((groups: string[]) => Meaning | null)];

export interface Grammar {
  /** chrono's own parsers for the language, and the texts that they are trusted with. */
  stockParsers(dayFirst: boolean): Parser[];
  trusted: RegExp;
  phrases: Phrase[];
  /** A character class. A phrase may not start or end in the middle of a run of these. */
  wordCharacter: string;
  /** A preposition or particle that belongs to the term after it, whose start is marked ‹like this. */
  lead?: RegExp;
  /** One that belongs to the term before it. */
  trail?: RegExp;
  /** What may stand between two terms. */
  gap: RegExp;
  /** Settings in which the words are part of the title. It is tried on the text with the reading ‹marked like this›. */
  veto: RegExp;
  /** Words that tell which half of the day a bare hour is in. */
  morningWords: RegExp;
  eveningWords: RegExp;
}

export const UNREADABLE: Meaning = { unreadable: true };
export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 0];

export const anyOf = (...patterns: RegExp[]): RegExp => new RegExp(patterns.map(({ source }) => source).join('|'));

export const inDays = (count: number): Meaning => ({ after: { count, unit: 'day' } });
export const inMinutes = (count: number): Meaning => ({ after: { count, unit: 'minute' } });
export const inMonths = (count: number): Meaning => ({ after: { count, unit: 'month' } });
export const every = (unit: 'day' | 'week' | 'month', count = 1): Meaning => ({ every: { count, unit } });

/** "07:00" and "15:00" leave no doubt. Where people write 24 hours, neither does "9:30", though "3:00" still does. */
export function clockAt(hour: number, minute: number, written = '', writes24Hours = false): Meaning {
  if (hour > 24 || minute > 59) return UNREADABLE;
  const exact = hour === 0 || hour > 12 || written.startsWith('0') || (writes24Hours && hour > 6);
  return { clock: { hour, minute, exact } };
}

export const DIGITAL_CLOCK: Phrase = [
  '(\\d{1,2}):(\\d\\d)(?::00)?(?![:\\d])',
  ([hour, minute]) => ({ ...clockAt(+hour, +minute, hour, true), weak: +minute % 5 !== 0 }),
];

/** The weekdays that `text` names, given a pattern for each from Sunday on. */
export const weekdaysIn = (text: string, names: string[]): Meaning => ({
  weekdays: names.flatMap((name, weekday) => (new RegExp(name).test(text) ? [weekday] : [])),
});

export const HAN_NUMBER = '\\d{1,3}|[〇零一二两三四五六七八九十]{1,3}';

/** Digits, or Chinese and Japanese numerals up to 99. */
export function hanNumber(text = '0'): number {
  if (/\d/.test(text)) return Number(text);
  const digit = (sign: string): number =>
    sign.endsWith('两') ? 2 : '一二三四五六七八九'.indexOf(sign.slice(-1) || '零') + 1;
  const [tens, ones] = text.split('十');
  return ones === undefined ? digit(tens) : 10 * (tens ? digit(tens) : 1) + digit(ones);
}
