import { MAX_PASTED_LINES } from '@/constants/limits';

export type TextProblem =
  | { problem: 'blank' }
  | { problem: 'tooLong'; limit: number }
  | { problem: 'lineTooLong'; limit: number; line: number }
  | { problem: 'tooManyLines'; limit: number };

/** White space, with the characters that draw nothing: zero-width ones, direction marks and fillers. */
const INVISIBLE = /[\s\u0085\u00AD\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\u115F\u1160\u2800\u3164\uFFA0]/;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BULLET = /^(?:[-*+–—](?:\s|$)|[•◦▪▫‣⁃·・●○■]|\(?\d{1,3}[.)](?:\s|$)|[\d０-９]{1,3}[、．）](?![\d０-９]))/;
const BOX = /^(?:\[[ xX]?\]|[☐☑☒□✓✔]\uFE0F?)/;

export function trimmed(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && INVISIBLE.test(text[start])) start++;
  while (start < end && INVISIBLE.test(text[end - 1])) end--;
  return text.slice(start, end);
}

/** A code point is one or two UTF-16 units, so only text between those bounds needs counting. */
export const exceeds = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > 2 * limit || [...text].length > limit);

export const linesOf = (text: string): string[] => text.split(LINE_BREAK);

export const oneLine = (text: string): string => linesOf(text).map(trimmed).filter(Boolean).join(' ');

/** One title or name. Line breaks inside it become spaces. */
export function readName(text: string, limit: number): string | TextProblem {
  const name = oneLine(text);
  if (!name) return { problem: 'blank' };
  return exceeds(name, limit) ? { problem: 'tooLong', limit } : name;
}

const withoutMarkers = (line: string): string => trimmed(trimmed(trimmed(line).replace(BULLET, '')).replace(BOX, ''));

/** A typed title, or a pasted list of them. One typed line is taken as it is, even when it starts like a list item. */
export function readLines(text: string, limit: number): string[] | TextProblem {
  const lines = text.split(LINE_BREAK);
  const cleaned = lines.map(lines.length > 1 ? withoutMarkers : trimmed);
  const titles = cleaned.filter(Boolean);
  if (titles.length === 0) return { problem: 'blank' };
  if (titles.length > MAX_PASTED_LINES) return { problem: 'tooManyLines', limit: MAX_PASTED_LINES };
  const long = cleaned.findIndex((title) => exceeds(title, limit));
  if (long < 0) return titles;
  return titles.length > 1 ? { problem: 'lineTooLong', limit, line: long + 1 } : { problem: 'tooLong', limit };
}

export const isProblem = (result: string | string[] | TextProblem): result is TextProblem =>
  typeof result === 'object' && 'problem' in result;
