import type { TaskView } from '@/domain/tasks/parts';
import { linesOf, trimmed } from '@/domain/text/text';

/** Letters that Unicode does not split into a plain one and an accent. */
const PLAIN: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const KATAKANA_SHIFT = 0x60;
/** How much of a long line is shown before the match. */
const LEAD_IN = 24;

const withoutAccents = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\uFE0F]/g, '')
    .toLowerCase()
    .replace(UNSPLIT, (letter) => PLAIN[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_SHIFT))
    .normalize('NFC');

/** Text with no case, accents or width. Hermes calls out to the system to normalise, so ASCII is spared that. */
export const searchable = (text: string): string => (/[^\0-~]/.test(text) ? withoutAccents(text) : text.toLowerCase());

/** A Korean keyboard shows the first letter of a syllable alone, and results would blink out at each one. */
export const wordsOf = (query: string): string[] =>
  searchable(query.replace(/([가-힣] ?)[ㄱ-ㅎ]$/, '$1'))
    .split(/\s+/)
    .filter(Boolean);

/** A view is replaced whenever its task changes, so its text never goes stale. */
const texts = new WeakMap<TaskView, string>();

function textOf(view: TaskView): string {
  let text = texts.get(view);
  if (text === undefined) {
    const { task, steps } = view;
    text = searchable([task.title, task.notes, ...steps.map(({ step }) => step.title)].join('\n'));
    texts.set(view, text);
  }
  return text;
}

/** Whether every word of the query is somewhere in a task's title, steps or notes. A blank query matches all. */
export function taskMatcher(query: string): (view: TaskView) => boolean {
  const words = wordsOf(query);
  return (view) => words.every((word) => textOf(view).includes(word));
}

/** The step, or the line of the notes, that holds a word which the title lacks. It starts near that word. */
export function matchedLine({ task, steps }: TaskView, query: string): { text: string; in: 'step' | 'notes' } | null {
  const title = searchable(task.title);
  const word = wordsOf(query).find((candidate) => !title.includes(candidate));
  if (!word) return null;
  const lines = [...steps.map(({ step }) => step.title), ...linesOf(task.notes)];
  const index = lines.findIndex((line) => searchable(line).includes(word));
  if (index < 0) return null;

  const line = trimmed(lines[index]);
  const plain = searchable(line);
  const from = [...plain.slice(0, plain.indexOf(word))].length - LEAD_IN;
  const text =
    from > LEAD_IN
      ? `…${[...line]
          .slice(from)
          .join('')
          .replace(/^\S{0,12}\s/, '')}`
      : line;
  return { text, in: index < steps.length ? 'step' : 'notes' };
}
