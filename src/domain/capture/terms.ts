import type { ParsedResult, Parser } from 'chrono-node';
import { Chrono } from 'chrono-node/en';

import type { Language } from '@/locales/languages';
import type { Day } from '@/types/time';

import { clockAt, inDays, inMinutes, type Grammar, type Meaning, type Phrase } from './grammar';
import { en } from './grammars/en';
import { ja } from './grammars/ja';
import { ko } from './grammars/ko';
import { tr } from './grammars/tr';
import { zh } from './grammars/zh';

/** Words about when, by their place in the text. */
export interface Term {
  start: number;
  end: number;
  meaning: Meaning;
}

/** Modules load when first used, so only the grammar that is asked for is ever built. */
const GRAMMARS: Record<Language, () => Grammar> = {
  en: () => en,
  tr: () => tr,
  ja: () => ja,
  ko: () => ko,
  zh: () => zh,
};

export const grammarOf = (language: Language): Grammar => GRAMMARS[language]();

const FULL_WIDTH_SHIFT = 0xfee0;

/** Lower case, with full-width letters and digits made plain. Every character keeps its place. */
export const folded = (text: string): string =>
  text
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT))
    .replace(/\s/g, ' ')
    .replace(/[‹›]/g, '"')
    .replace(/İ/g, 'i')
    .toLowerCase();

function parserOf([source, meaning]: Phrase, wordCharacter: string): Parser {
  const pattern = new RegExp(`(?:${source})(?!(?<=${wordCharacter})${wordCharacter})`);
  const midWord = new RegExp(`^${wordCharacter}{2}`);
  return {
    pattern: () => pattern,
    extract(context, match) {
      const [text, ...groups] = match;
      const { index = 0 } = match;
      // chrono matches on what is left of the text, so a pattern cannot look behind its own start.
      if (index > 0 && midWord.test(context.text.slice(index - 1))) return null;
      const read = typeof meaning === 'function' ? meaning(groups) : meaning;
      return read && Object.assign(context.createParsingResult(index, text), { meaning: read });
    },
  };
}

const readers = new Map<string, Chrono>();

/** It has no refiners: they merge neighbours into one date, and whether neighbours belong together is judged later. */
function readerOf(language: Language, dayFirst: boolean): Chrono {
  const key = `${language} ${dayFirst}`;
  let reader = readers.get(key);
  if (!reader) {
    const { stockParsers, phrases, wordCharacter } = grammarOf(language);
    const parsers = [...stockParsers(dayFirst), ...phrases.map((phrase) => parserOf(phrase, wordCharacter))];
    readers.set(key, (reader = new Chrono({ parsers, refiners: [] })));
  }
  return reader;
}

function stockMeaning({ start, end, text, refDate }: ParsedResult): Meaning | null {
  const [year, month, day, hour, minute] = (['year', 'month', 'day', 'hour', 'minute'] as const).map((part) =>
    start.isCertain(part) ? (start.get(part) ?? undefined) : undefined,
  );
  const keep = Boolean(end);
  const minutesAhead = Math.round((start.date().getTime() - refDate.getTime()) / 60_000);
  if (start.tags().has('result/relativeDateAndTime')) return inMinutes(minutesAhead);
  if (start.tags().has('result/relativeDate') || (year && !/\d/.test(text))) {
    return inDays(Math.round(minutesAhead / (24 * 60)));
  }
  if (day) return { date: { year, month, day }, keep };
  if (hour === undefined) return null;
  const written = start.isCertain('meridiem') ? '0' : text.replace(/^\D+/, '');
  return { ...clockAt(hour, minute ?? 0, written), keep };
}

/** Every term in folded text, in order. Where two overlap the longer one stands. */
export function findTerms(text: string, language: Language, dayFirst: boolean, today: Day): Term[] {
  const { trusted, lead, trail } = grammarOf(language);
  const results: (ParsedResult & { meaning?: Meaning })[] = readerOf(language, dayFirst).parse(
    text,
    new Date(`${today}T12:00:00`),
  );
  const terms: Term[] = [];
  for (const result of results.sort((a, b) => b.text.trim().length - a.text.trim().length)) {
    const words = result.text.trim();
    const start = result.index + result.text.indexOf(words);
    const end = start + words.length;
    if (terms.some((other) => other.start < end && start < other.end)) continue;
    const meaning = result.meaning ?? (trusted.test(words) ? stockMeaning(result) : null);
    if (meaning) terms.push({ start, end, meaning });
  }
  terms.sort((a, b) => a.start - b.start);
  terms.forEach((term, index) => {
    const before = text.slice(terms[index - 1]?.end ?? 0, term.start);
    term.start -= (lead?.exec(`${before}‹${text.slice(term.start)}`)?.[0].length ?? 1) - 1;
    term.end += trail?.exec(text.slice(term.end, terms[index + 1]?.start))?.[0].length ?? 0;
  });
  return terms;
}
