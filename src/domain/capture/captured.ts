import type { NewTask } from '@/domain/tasks/tasks';
import type { List } from '@/domain/text/list';
import type { Day } from '@/types/time';

import type { ParsedTitle } from './parseTitle';

export interface Destination {
  /** The day chip. Null is Someday. */
  day: Day | null;
  categoryId: string | null;
}

/** The tasks of a typed or pasted list. What a line says about when outranks the day chip, and a time turns the reminder on. */
export const tasksOfList = (
  { items }: List,
  { day, categoryId }: Destination,
  read: (title: string) => ParsedTitle | null,
): NewTask[] =>
  items.map(({ title, steps }) => {
    const task = { title, dueDate: day, categoryId, steps: steps.map((step) => step.title) };
    const parsed = read(title);
    if (!parsed) return task;
    const { dueDate, dueTime, repeat, locked } = parsed;
    return {
      ...task,
      title: parsed.title,
      dueDate,
      dueTime,
      repeat: locked ? null : repeat,
      reminderOffsetMin: dueTime ? 0 : null,
    };
  });
