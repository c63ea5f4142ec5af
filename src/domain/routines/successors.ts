import type { Groups } from '@/domain/records/data';
import { successorId } from '@/domain/records/ids';
import { appStamp, isUserMade } from '@/domain/records/versions';
import type { TaskView } from '@/domain/tasks/taskView';
import type { AnyRecord, Group, Task, Versioned } from '@/types/records';
import type { Day } from '@/types/time';

import { nextDate } from './repeats';

const isTouched = (group: Group): boolean =>
  group.some((record) => (record.type === 'reward' ? !record.deleted : isUserMade(record)));

/** The next copy of a repeating task, with its steps undone. A copy that the user has touched is left alone. */
export function makeSuccessor(groups: Groups, { task, steps }: TaskView, cause: Versioned, today: Day): AnyRecord[] {
  if (!task.repeat || !task.dueDate) return [];
  const id = successorId(task.id);
  const earlier = groups.get(id) ?? [];
  if (isTouched(earlier)) return [];

  const copies: AnyRecord[] = [
    { ...task, id, dueDate: nextDate(task.repeat, task.dueDate, today), snoozedUntil: null },
    ...steps.map(({ step }) => ({ ...step, id: successorId(step.id), taskId: id })),
  ];
  const dropped = earlier
    .filter((record) => record.type === 'step' && !record.deleted && !copies.some((copy) => copy.id === record.id))
    .map((step) => ({ ...step, deleted: true }));
  return [...copies, ...dropped].map((record) => ({
    ...record,
    updatedAt: appStamp(
      cause,
      earlier.find((version) => version.id === record.id),
    ),
  }));
}

export function withdrawSuccessor(groups: Groups, taskId: string, cause: Versioned): Task[] {
  const group = groups.get(successorId(taskId)) ?? [];
  const successor = group.find((record) => record.type === 'task');
  if (!successor || successor.deleted || isTouched(group)) return [];
  return [{ ...successor, deleted: true, updatedAt: appStamp(cause, successor) }];
}
