export type TextProblem =
  | { problem: 'blank' | 'allTicked' }
  | { problem: 'tooLong'; limit: number }
  | { problem: 'lineTooLong'; limit: number; line: number }
  | { problem: 'tooManyLines'; limit: number };

/** White space, with the characters that draw nothing: zero-width ones, direction marks and fillers. */
const INVISIBLE = /[\s\u0085\u00AD\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\u115F\u1160\u2800\u3164\uFFA0]/;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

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

export const isProblem = (result: string | object): result is TextProblem =>
  typeof result === 'object' && 'problem' in result;
