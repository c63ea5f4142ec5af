import { TEXT_LIMITS } from '@/constants/limits';
import { needsPlus } from '@/domain/routines/repeats';
import { trimmed } from '@/domain/text/text';
import { shiftDay } from '@/domain/time/calendar';
import type { Language } from '@/locales/languages';
import type { Day, Moment } from '@/types/time';

import type { Grammar, Meaning } from './grammar';
import { scheduleOf, type Schedule } from './schedule';
import { findTerms, folded, grammarOf, type Term } from './terms';

export interface ParseOptions {
  now: Moment;
  language: Language;
  /** Whether 3/4 is the third of April. */
  dayFirst: boolean;
  plus: boolean;
  /** The day that a task with no date would go to. A time with no day of its own goes there too. */
  defaultDay?: Day | null;
}

export interface ParsedTitle extends Schedule {
  title: string;
  /** The repeat needs Plus. Its words are still in the title, and the task is to be added without it. */
  locked: boolean;
}

/** Neighbouring terms, read as one. */
type Run = Term[];

/** An export writes a date that is a little overdue without its year. */
const OVERDUE_DAYS = 90;

/** No title is longer, and the cost of a parse stays bounded. */
const LONGEST_READ = 2 * TEXT_LIMITS.title;

const FRACTION = /^\d\/\d$/;
const SEPARATORS = '\\s,:;、，：；–—-';
const LEADING_SEPARATORS = new RegExp(`^[.。]?[${SEPARATORS}]*(?=\\s)|^[,:;、，：；。]`);
const TRAILING_SEPARATORS = new RegExp(`[${SEPARATORS}]+$`);
/** Full stops, other closing marks and emoji may follow a date that ends a title. */
const CLOSING = /^[\s.。!?\u2600-\u27BF\uD83C-\uD83E\uDC00-\uDFFF\uFE0F\u200D]*$/;

const startOf = (run: Run): number => run[0].start;
const endOf = (run: Run): number => run[run.length - 1].end;

function runsOf(terms: Term[], text: string, { gap }: Grammar): Run[] {
  const runs: Run[] = [];
  terms.forEach((term, index) => {
    const previous = terms[index - 1];
    if (!previous || !gap.test(text.slice(previous.end, term.start))) return void runs.push([term]);
    const run = runs[runs.length - 1];
    const last = run[run.length - 1];
    // "15:00-16:00" starts at the first time, and stays in the title because a task has no end.
    if (last.meaning.clock && term.meaning.clock && !term.meaning.weak) {
      run[run.length - 1] = { ...last, end: term.end, meaning: { ...last.meaning, keep: true } };
    } else run.push(term);
  });
  for (const run of runs) {
    if (text[startOf(run) - 1] !== '(' || text[endOf(run)] !== ')') continue;
    run[0].start--;
    run[run.length - 1].end++;
  }
  return runs;
}

/** What the terms say together. It is unreadable when two of them answer the same question differently. */
function meaningOf(terms: Term[]): Meaning {
  const sum: Record<string, unknown> = {};
  for (const { meaning } of terms) {
    for (const [field, value] of Object.entries(meaning)) {
      if (field === 'weak' || field === 'keep') continue;
      if (field in sum && JSON.stringify(sum[field]) !== JSON.stringify(value)) sum.unreadable = true;
      sum[field] = value;
    }
  }
  return sum;
}

const namesDay = (terms: Term[]): boolean =>
  Object.keys(meaningOf(terms)).some((field) => field !== 'clock' && field !== 'period');

const isWeak = (run: Run): boolean => run.length < 2 && run.every(({ meaning }) => meaning.weak);

function isMeant(run: Run, text: string, { veto }: Grammar): boolean {
  if (isWeak(run)) return false;
  const [start, end] = [startOf(run), endOf(run)];
  return !veto.test(`${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`);
}

/** The title without the two runs, but for the terms that stay. */
function titleWithout(typed: string, first: Run, last: Run, stays: (term: Term) => boolean): string {
  const from = first.length > 0 ? endOf(first) : 0;
  const to = last.length > 0 ? startOf(last) : typed.length;
  let middle = typed.slice(from, to);
  if (first.length > 0) middle = middle.replace(LEADING_SEPARATORS, '');
  if (last.length > 0) middle = middle.replace(TRAILING_SEPARATORS, '');
  if (!trimmed(middle)) return '';

  const spaceAt = (index: number): string => (/\s/.test(typed[index]) ? ' ' : '');
  const before = first.filter(stays).map(({ start, end }) => typed.slice(start, end) + (spaceAt(end) || spaceAt(from)));
  const after = last
    .filter(stays)
    .map(({ start, end }) => (spaceAt(start - 1) || spaceAt(to - 1)) + typed.slice(start, end));
  const closing = last.length > 0 ? typed.slice(endOf(last)).replace(/^[.。]+/, '') : '';
  return trimmed([...before, trimmed(middle), ...after, closing].join(''));
}

/** Reads a date, a time and a repeat from the start and the end of a title. When in doubt it reads nothing. */
export function parseTitle(title: string, options: ParseOptions): ParsedTitle | null {
  const { now, language, dayFirst, plus, defaultDay } = options;
  const grammar = grammarOf(language);
  const typed = trimmed(title);
  if (typed.length > LONGEST_READ) return null;
  const text = folded(typed);
  const runs = runsOf(findTerms(text, language, dayFirst, now.day), text, grammar);
  if (runs.length === 0) return null;

  const hint = grammar.morningWords.test(text) ? 'morning' : grammar.eveningWords.test(text) ? 'evening' : undefined;
  const read = (terms: Term[]): Schedule | null =>
    scheduleOf(meaningOf(terms), { now, earliest: now.day, defaultDay, hint });
  /** A weak term on the title's side is given back when the run reads better without it: "sit in the sun tomorrow". */
  const settled = (run: Run, inner: Term): Run => {
    if (isMeant(run, text, grammar) && (!inner.meaning.weak || read(run))) return run;
    const shorter = run.filter((term) => term !== inner);
    return inner.meaning.weak && isMeant(shorter, text, grammar) ? shorter : [];
  };

  const [opening, closing] = [runs[0], runs[runs.length - 1]];
  const [opens, closes] = [startOf(opening) === 0, CLOSING.test(text.slice(endOf(closing)))];
  if (opens && closes && opening === closing) return null;
  const first = opens ? settled(opening, opening[opening.length - 1]) : [];
  const last = closes ? settled(closing, closing[0]) : [];
  const terms = [...first, ...last];
  if (terms.length === 0) return null;

  // In "dentist tomorrow with Sam at 3" the time alone would land on the wrong day.
  const within = runs
    .slice(opens ? 1 : 0, closes ? -1 : undefined)
    .filter((run) => !isWeak(run) && !FRACTION.test(text.slice(startOf(run), endOf(run))));
  if (!namesDay(terms) && within.some(namesDay)) return null;

  const schedule = read(terms);
  if (!schedule) return null;
  const locked = !plus && schedule.repeat !== null && needsPlus(schedule.repeat.kind);
  const stays = ({ meaning }: Term): boolean =>
    Boolean(meaning.keep || (locked && (meaning.every || meaning.weekdays || meaning.date)));
  const rest = titleWithout(typed, first, last, stays);
  return rest ? { ...schedule, title: rest, locked } : null;
}

/** Reads text that is nothing but a date, a time or a repeat, as an export's date column is. It may be in the past. */
export function parseSchedule(written: string, { now, language, dayFirst }: ParseOptions): Schedule | null {
  const text = folded(trimmed(written));
  if (text.length > LONGEST_READ) return null;
  const [run, ...others] = runsOf(findTerms(text, language, dayFirst, now.day), text, grammarOf(language));
  if (!run || others.length > 0 || startOf(run) > 0 || !CLOSING.test(text.slice(endOf(run)))) return null;
  if (run.some(({ meaning }) => meaning.keep) || /^\d+$/.test(text)) return null;
  return scheduleOf(meaningOf(run), { now, earliest: shiftDay(now.day, -OVERDUE_DAYS) });
}
