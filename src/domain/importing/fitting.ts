import { TEXT_LIMITS } from '@/constants/limits';
import { needsPlus } from '@/domain/routines/repeats';
import type { NewTask } from '@/domain/tasks/tasks';
import { exceeds, oneLine, trimmed } from '@/domain/text/text';

import type { Overflow, SourceTask } from './source';

export interface ImportedTask extends Required<Pick<NewTask, Held>> {
  /** Its category's name, or nothing. */
  category: string;
  /** What the file said, whenever and wherever it is read. The task's id follows from this. */
  fingerprint: string;
  overflow: Overflow[];
}

type Held = 'title' | 'notes' | 'steps' | 'priority' | 'dueDate' | 'dueTime' | 'reminderOffsetMin' | 'repeat';

/** As much as fits, ending at a space where there is one in its second half, and the rest. */
function split(text: string, limit: number): [fits: string, rest: string] {
  if (!exceeds(text, limit)) return [text, ''];
  const head = [...text.slice(0, 2 * limit)].slice(0, limit).join('');
  const space = Math.max(head.lastIndexOf(' '), head.lastIndexOf('\n'));
  const end = space > head.length / 2 ? space : head.length;
  return [trimmed(text.slice(0, end)), trimmed(text.slice(end))];
}

/** Brings a task within the app's limits and loses none of its text. Notes too long for one task go on in further ones. */
export function fitted(source: SourceTask, plus: boolean): ImportedTask[] {
  const { schedule, written, priority } = source;
  const [title, restOfTitle] = split(oneLine(source.title), TEXT_LIMITS.title);
  const overflow = [...source.overflow];
  function shortened(text: string, limit: number): string {
    const [fits, rest] = split(oneLine(text), limit);
    if (rest) overflow.push(['longText', trimmed(text)]);
    return fits;
  }
  const steps = source.steps.map((step) => shortened(step, TEXT_LIMITS.step)).filter(Boolean);
  const category = shortened(source.category, TEXT_LIMITS.category);
  const locked = Boolean(schedule?.repeat && !plus && needsPlus(schedule.repeat.kind));
  if (locked) overflow.push(['plusRepeat', written]);

  const paragraphs = [restOfTitle && `…${restOfTitle}`, ...source.notes, ...overflow.map(([, text]) => text)];
  let [notes, restOfNotes] = split(paragraphs.filter(Boolean).join('\n\n'), TEXT_LIMITS.notes);
  const kinds = new Set(overflow.map(([kind]) => kind));
  if (restOfTitle) kinds.add('longText');
  if (restOfNotes) kinds.add('longNotes');

  const fingerprint = JSON.stringify([source.title, source.category, written, source.notes, source.steps]);
  const undated = { dueDate: null, dueTime: null, reminderOffsetMin: null, repeat: null };
  const tasks: ImportedTask[] = [
    {
      ...{ title, notes, steps, priority, category, fingerprint, overflow: [...kinds] },
      ...undated,
      ...schedule,
      ...(locked && { repeat: null }),
      ...(schedule?.dueTime && { reminderOffsetMin: source.reminder === undefined ? 0 : source.reminder }),
    },
  ];
  while (restOfNotes) {
    [notes, restOfNotes] = split(restOfNotes, TEXT_LIMITS.notes);
    const part = ` (${tasks.length + 1})`;
    const [start] = split(title, TEXT_LIMITS.title - part.length);
    tasks.push({
      ...tasks[0],
      ...undated,
      title: start + part,
      notes,
      steps: [],
      fingerprint: start + part + notes,
      overflow: [],
    });
  }
  return tasks;
}
