import { openList, SEGMENTS } from '@/domain/lists/lists';
import type { Groups } from '@/domain/records/data';
import { taskView, type TaskView } from '@/domain/tasks/taskView';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

export function linkedTask(groups: Groups, id: string | null, _now: Moment): TaskView | null {
  const view = id === null ? null : taskView(groups, id);
  return view && !view.finish ? view : null;
}

/** Every open task, in the order of the lists: today's first. */
export const linkableTasks = (groups: Groups, now: Moment): Task[] =>
  SEGMENTS.flatMap((segment) => {
    if (segment === 'done') return [];
    const { due, stillAround, snoozed } = openList(groups, segment, now);
    return [...due, ...stillAround, ...snoozed];
  });

/** Case and accents are ignored, and so is the dot that Turkish gives to some of its i's. */
const folded = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i');

export function matching(tasks: Task[], query: string): Task[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return tasks;
  return tasks.filter((task) => {
    const title = folded(task.title);
    return words.every((word) => title.includes(word));
  });
}
