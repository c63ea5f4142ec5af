import type { AnyRecord, Group, Task, Versioned } from '@/types/records';

import { currentVersion, type Context } from './data';
import { successorId } from './ids';
import { nextDate } from './repeats';
import type { TaskView } from './taskView';
import { appStamp, isUserMade } from './versions';

const isTouched = (group: Group): boolean =>
  group.some((record) => (record.type === 'reward' ? !record.deleted : isUserMade(record)));

/** The next copy of a repeating task, with its steps undone. A copy that the user has touched is left alone. */
export function makeSuccessor({ data, now }: Context, { task, steps }: TaskView, cause: Versioned): AnyRecord[] {
  if (!task.repeat || !task.dueDate) return [];
  const id = successorId(task.id);
  const earlier = data.groups.get(id) ?? [];
  if (isTouched(earlier)) return [];

  const copies: AnyRecord[] = [
    { ...task, id, dueDate: nextDate(task.repeat, task.dueDate, now.day), snoozedUntil: null },
    ...steps.map(({ step }) => ({ ...step, id: successorId(step.id), taskId: id })),
  ];
  const dropped = earlier
    .filter((record) => record.type === 'step' && !record.deleted && !copies.some((copy) => copy.id === record.id))
    .map((step) => ({ ...step, deleted: true }));
  return [...copies, ...dropped].map((record) => ({
    ...record,
    updatedAt: appStamp(cause, currentVersion(data, record)),
  }));
}

export function withdrawSuccessor({ data }: Context, taskId: string, cause: Versioned): Task[] {
  const group = data.groups.get(successorId(taskId)) ?? [];
  const successor = group.find((record) => record.type === 'task');
  if (!successor || successor.deleted || isTouched(group)) return [];
  return [{ ...successor, deleted: true, updatedAt: appStamp(cause, successor) }];
}
