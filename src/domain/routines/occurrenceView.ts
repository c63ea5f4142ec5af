import type { Groups } from '@/domain/records/data';
import { rewardId } from '@/domain/records/ids';
import { NO_DETAILS, partsOf, type Parts, type TaskView } from '@/domain/tasks/parts';
import type { Occurrence, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { firstDateOf, isRunning, lastDateOf } from './dates';
import { datedId } from './ids';
import type { OccurrenceRef } from './occurrences';

const asFinished = ({ title, closedAs, dueTime, categoryId }: Occurrence) => ({
  title,
  dueDate: closedAs,
  dueTime,
  categoryId,
});

/** A finished occurrence from its own group alone, which is all that is left once its routine is deleted. */
export function historyView({ occurrence, rewards }: Parts): TaskView | null {
  const finish = occurrence && rewards.get(rewardId(occurrence.ownerId));
  if (!finish || occurrence.deleted || !occurrence.title) return null;
  const version = { id: occurrence.ownerId, updatedAt: occurrence.updatedAt, deleted: false, createdAt: finish.at };
  const task: Task = {
    type: 'task',
    ...NO_DETAILS,
    ...version,
    ...asFinished(occurrence),
    notes: occurrence.notes ?? '',
  };
  return { task, finish, skipped: false, steps: [] };
}

function buildView({ routine, date }: OccurrenceRef, whole: Parts, own: Parts): TaskView | null {
  const id = datedId(routine.id, date);
  const rewardFor = (itemId: string) =>
    own.rewards.get(rewardId(datedId(itemId, date))) ??
    (date === firstDateOf(routine) ? whole.rewards.get(rewardId(itemId)) : undefined);
  const { occurrence } = own;
  const finish = rewardFor(routine.id) ?? null;
  if (finish ? occurrence?.deleted : !routine.repeat && date !== lastDateOf(routine)) return null;
  return {
    task: {
      ...routine,
      id,
      dueDate: isRunning(routine) ? (occurrence?.movedTo ?? date) : routine.dueDate,
      snoozedUntil: occurrence?.snoozedUntil ?? null,
      notes: occurrence?.notes ?? routine.notes,
      ...(finish && occurrence?.title ? asFinished(occurrence) : null),
    },
    finish,
    skipped: !finish && Boolean(occurrence?.skippedAt),
    steps: whole.steps.map((step) => ({
      step: { ...step, id: datedId(step.id, date), taskId: id },
      done: rewardFor(step.id) !== undefined,
    })),
  };
}

const views = new WeakMap<Parts, Map<Day, WeakMap<Parts, TaskView | null>>>();

/** An occurrence as a task of its own. It stays the same object until one of its two groups changes, as selectors need. */
export function occurrenceView(groups: Groups, ref: OccurrenceRef): TaskView | null {
  const whole = partsOf(groups.get(ref.routine.id));
  const own = partsOf(groups.get(datedId(ref.routine.id, ref.date)));
  let byDate = views.get(whole);
  if (!byDate) views.set(whole, (byDate = new Map()));
  let known = byDate.get(ref.date);
  if (!known) byDate.set(ref.date, (known = new WeakMap()));
  let view = known.get(own);
  if (view === undefined) known.set(own, (view = buildView(ref, whole, own)));
  return view;
}
