import type { Groups } from '@/domain/records/data';
import { perGroup } from '@/domain/records/groups';
import { rewardId } from '@/domain/records/ids';
import { dateAfter, isRunning } from '@/domain/routines/dates';
import { isRoutine, splitId } from '@/domain/routines/ids';
import { marksOf, occurrenceOf } from '@/domain/routines/occurrences';
import { historyView, occurrenceView } from '@/domain/routines/occurrenceView';
import { openDate, unclosedFrom } from '@/domain/routines/schedule';
import { laterDay } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

import { type Parts, partsOf, type TaskView } from './parts';

/**
 * What one group shows by itself: a plain task, or a finished occurrence. Null for anything deleted, and for a routine,
 * whose open occurrence depends on the time.
 */
export const viewOfGroup = perGroup((group): TaskView | null => {
  const parts = partsOf(group);
  const { task, steps, rewards } = parts;
  if (!task) return historyView(parts);
  const finish = rewards.get(rewardId(task.id)) ?? null;
  if (isRoutine(task) && !finish) return null;
  return { task, finish, skipped: false, steps: steps.map((step) => ({ step, done: rewards.has(rewardId(step.id)) })) };
});

/** A task, or any occurrence of a routine, past or future. */
export function taskView(groups: Groups, id: string): TaskView | null {
  const ref = occurrenceOf(groups, id);
  if (ref) return occurrenceView(groups, ref);
  const group = groups.get(id);
  return group ? viewOfGroup(group) : null;
}

/** The stored task and steps behind an id. For an occurrence they are its routine's. */
export const storedParts = (groups: Groups, id: string): Parts =>
  partsOf(groups.get(occurrenceOf(groups, id)?.routine.id ?? id));

/** Whether a view shows a stored task as it is, and not an occurrence. */
export const isPlain = (groups: Groups, { task }: TaskView): boolean => partsOf(groups.get(task.id)).task === task;

function openView(groups: Groups, task: Task, now: Moment): TaskView | null {
  const date = openDate(groups, task, now);
  return date ? occurrenceView(groups, { routine: task, date }) : null;
}

/** Every open task, with each routine as its one open occurrence. */
export function openTasks(groups: Groups, now: Moment): TaskView[] {
  const open: TaskView[] = [];
  for (const group of groups.values()) {
    const { task } = partsOf(group);
    const view = task && (isRoutine(task) ? openView(groups, task, now) : viewOfGroup(group));
    if (view && !view.finish) open.push(view);
  }
  return open;
}

/** The id that is open now for the task or routine that `id` belongs to. It may be one that format 1 gave to a copy. */
export function openIdOf(groups: Groups, id: string, now: Moment): string | null {
  const routine = occurrenceOf(groups, id)?.routine;
  const view = routine
    ? openView(groups, routine, now)
    : (taskView(groups, id) ?? openTasks(groups, now).find(({ task }) => task.formerId === id));
  return view && !view.finish ? view.task.id : null;
}

/**
 * What a reminder or a widget meant by `id` when it showed it. Usually that is `id` itself, but one from before the task
 * became a routine has no date, and then it is the occurrence that was due. Null if that is closed already.
 */
export function idAsShown(groups: Groups, id: string, shown: Moment): string | null {
  const openId = splitId(id)[1] ? id : openIdOf(groups, id, shown);
  return openId === id || (openId && (splitId(openId)[1] ?? '') <= shown.date) ? openId : null;
}

/** The occurrences after this one that are neither finished nor skipped, without end. None unless its routine runs. */
export function* laterOccurrences(groups: Groups, id: string): Generator<Task, undefined> {
  const ref = occurrenceOf(groups, id);
  if (!ref || !isRunning(ref.routine)) return;
  const { routine } = ref;
  const marks = marksOf(groups, routine.id);
  let { date } = ref;
  for (let task = occurrenceView(groups, ref)?.task; ;) {
    date = unclosedFrom(routine, marks, dateAfter(routine, laterDay(date, task?.dueDate ?? date)));
    task = occurrenceView(groups, { routine, date })?.task;
    if (task) yield task;
  }
}
