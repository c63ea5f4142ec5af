import type { Groups } from '@/domain/records/data';
import { mergeGroup } from '@/domain/records/groups';
import { rewardId, successorId } from '@/domain/records/ids';
import { isNewer, isUserMade } from '@/domain/records/versions';
import { taskView, viewOfGroup } from '@/domain/tasks/taskView';
import type { AnyRecord, Group, Task } from '@/types/records';

import { makeSuccessor, withdrawSuccessor } from './successors';

/*
 * An occurrence, its reward and its next copy are separate records, so a merge can take them from devices that
 * disagree. These rules look at what is `here` and what has `arrived` before it is merged. They read no clock, so any
 * device that sees the same records makes the same mend.
 */

const merged = (here: Groups, arrived: Groups, id: string): Group =>
  mergeGroup(here.get(id) ?? [], arrived.get(id) ?? []);

/** Next copies of repeats that are in use here, and that another device took back by reopening or undoing a skip. */
export const withdrawnCopies = (here: Groups, records: Group): Task[] =>
  records.filter((record): record is Task => {
    const view = record.type === 'task' && record.deleted && !isUserMade(record) && taskView(here, record.id);
    return view ? isNewer(record, view.task) : false;
  });

/** The id of the occurrence before `copy`, if it is among these groups. */
export const earlierIdAmong = (groups: Groups, copy: Task): string | undefined =>
  [...groups.keys()].find((id) => successorId(id) === copy.id);

/**
 * Keeps a copy that was taken back without knowing that this device had worked on it, or had finished or skipped the
 * occurrence before. Record by record, the withdrawal would win and the routine would silently end.
 */
export function keptCopy(here: Groups, arrived: Groups, copy: Task, earlierId = ''): Task[] {
  const workedOn = merged(here, arrived, copy.id).some((record) => !record.deleted && isUserMade(record));
  const before = merged(here, arrived, earlierId);
  const earlier = before.find((record) => record.type === 'task');
  const finished = before.some(({ id, deleted }) => id === rewardId(earlierId) && !deleted);
  const skippedHere = earlier?.deleted && here.get(earlierId)?.includes(earlier);
  const needed = workedOn || (earlier?.repeat && earlier.dueDate && (finished || skippedHere));
  return needed ? [{ ...copy, deleted: false, updatedAt: copy.updatedAt + 1 }] : [];
}

/** Whether `settledCopy` has to look at this task. History that comes with its next copies is left unread. */
export function isUnsettled(here: Groups, arrived: Groups, id: string): boolean {
  const view = viewOfGroup(merged(here, arrived, id));
  if (!view?.finish) return view !== null;
  return view.task.repeat !== null && (here.has(id) || !arrived.has(successorId(id)));
}

/**
 * A finished routine has a next copy, and an open task has none that is unused. The first fails when the task was
 * finished where its repeat was off, and the second when an edit brings back a task that was skipped.
 */
export function settledCopy(here: Groups, arrived: Groups, id: string): AnyRecord[] {
  const copyId = successorId(id);
  const groups = new Map([id, copyId].map((each) => [each, merged(here, arrived, each)]));
  const view = taskView(groups, id);
  const copy = taskView(groups, copyId)?.task;
  if (!view) return [];
  if (!view.finish) return copy && copy.updatedAt < 0 ? withdrawSuccessor(groups, id, view.task) : [];
  // A task that is new here may be history whose next copy is still on its way.
  const changed = here.has(id) && groups.get(id) !== here.get(id);
  return changed && !copy ? makeSuccessor(groups, view, view.finish, view.finish.day) : [];
}
