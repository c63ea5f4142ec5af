import { MAX_PASTED_LINES, TEXT_LIMITS } from '@/constants/limits';

import { exceeds, linesOf, trimmed, type TextProblem } from './text';

export interface ListLine {
  title: string;
  /** Counts from 1. */
  line: number;
}

export interface ListItem extends ListLine {
  steps: ListLine[];
}

export interface List {
  items: ListItem[];
  /** How many lines were left out because they were ticked. */
  ticked: number;
}

const BULLET =
  /^(?:[-*+–—](?:\s|$)|-(?![\d.,>-])|[•◦▪▫‣⁃·・●○■]\uFE0F?|\(?\d{1,3}[.)](?![\d.])|[\d０-９]{1,3}[、．）](?![\d０-９])|[①-⑳])/;
const EMPTY_BOX = /^(?:\[\s?\]|[☐□⬜◻]\uFE0F?)/;
const TICKED = /^(?:\[[xX✓✔]\](?!\()|[☑☒✓✔✅]|~~.+~~$)/;
const HEADING = /^(?:#(?:\s|$)|##)/;
const RULE = /^(?:[-*_=~–—─][-*_=~–—─ ]{2,}|```\w*)$/;
const UNDERLINE = /^={3,}\s*$/;

/** A single stray space is no indent. */
const STEP_INDENT = 2;

const indentOf = (line: string): number =>
  (/^[ \t\u00A0\u2003\u3000]*/.exec(line)?.[0] ?? '').replace(/\t/g, '    ').replace(/[\u2003\u3000]/g, '  ').length;

/** Takes a list a line at a time, so that a long file can be read between taps. */
export function listReader(lines: string[]): { list: List; readLine(text: string, index: number): void } {
  const list: List = { items: [], ticked: 0 };
  let above: { item: ListItem; indent: number } | null = null;

  function readLine(text: string, index: number): void {
    const bare = trimmed(text);
    if (HEADING.test(bare) || RULE.test(bare) || (UNDERLINE.test(lines[index + 1] ?? '') && !BULLET.test(bare))) {
      above = null;
      return;
    }
    const unbulleted = trimmed(bare.replace(BULLET, ''));
    const title = trimmed(unbulleted.replace(EMPTY_BOX, ''));
    if (!title) return;
    const indent = indentOf(text);
    if (above && indent < above.indent + STEP_INDENT) above = null;
    if (TICKED.test(unbulleted)) list.ticked++;
    else if (above) above.item.steps.push({ title, line: index + 1 });
    else {
      above = { item: { title, line: index + 1, steps: [] }, indent };
      list.items.push(above.item);
    }
  }
  return { list, readLine };
}

const allLines = ({ items }: List): ListLine[] => items.flatMap((item) => [item, ...item.steps]);

export const titlesOf = (list: List): string[] => allLines(list).map(({ title }) => title);

/** A typed title, or a pasted list of them. One typed line is taken as it is, even when it starts like a list item. */
export function readList(text: string, limit: number): List | TextProblem {
  const lines = linesOf(text);
  const { list, readLine } = listReader(lines);
  if (lines.length > 1) lines.forEach(readLine);
  else if (trimmed(text)) list.items.push({ title: trimmed(text), line: 1, steps: [] });

  const count = allLines(list).length;
  if (count === 0) return { problem: list.ticked > 0 ? 'allTicked' : 'blank' };
  if (count > MAX_PASTED_LINES) return { problem: 'tooManyLines', limit: MAX_PASTED_LINES };
  for (const { title, line, steps } of list.items) {
    if (exceeds(title, limit))
      return count > 1 ? { problem: 'lineTooLong', limit, line } : { problem: 'tooLong', limit };
    const long = steps.find((step) => exceeds(step.title, TEXT_LIMITS.step));
    if (long) return { problem: 'lineTooLong', limit: TEXT_LIMITS.step, line: long.line };
  }
  return list;
}
