import { bringFind } from '@/domain/finds/finds';
import type { Context, Groups } from '@/domain/records/data';
import { grantReward, type ItemRef, revokeReward, STEP_REWARD, TASK_REWARD } from '@/domain/rewards/rewards';
import { finishOccurrence, reopenOccurrence } from '@/domain/routines/closing';
import { splitId } from '@/domain/routines/ids';
import { isFinished, marksOf, occurrenceOf } from '@/domain/routines/occurrences';
import type { AnyRecord } from '@/types/records';

import type { StepView, TaskView } from './parts';
import { taskView } from './taskView';

export const wholeTask = (taskId: string): ItemRef => ({ itemId: taskId, ownerId: taskId });

const isTask = ({ itemId, ownerId }: ItemRef): boolean => itemId === ownerId;

const stepOf = ({ steps }: TaskView, { itemId }: ItemRef): StepView | undefined =>
  steps.find(({ step }) => step.id === itemId || splitId(step.id)[0] === itemId);

export function isDone(groups: Groups, item: ItemRef): boolean {
  const view = taskView(groups, item.ownerId);
  return Boolean(view && (isTask(item) ? view.finish : stepOf(view, item)?.done));
}

function finishTask(context: Context, { task, finish: earlier }: TaskView): AnyRecord[] {
  const { groups } = context.data;
  const ref = occurrenceOf(groups, task.id);
  // An occurrence that was moved onto this date and finished there has paid for it.
  if (earlier || (ref && isFinished(marksOf(groups, ref.routine.id), ref.date))) return [];
  const rewards = grantReward(context, 'task', wholeTask(task.id), TASK_REWARD);
  return ref ? [...rewards, ...finishOccurrence(context, ref, task)] : rewards;
}

const finishStep = (context: Context, { step, done }: StepView): AnyRecord[] =>
  done ? [] : grantReward(context, 'step', { itemId: step.id, ownerId: step.taskId }, STEP_REWARD);

/** Finishes a task or a step. The reward comes first; nothing is returned when it is gone or finished already. */
export function finish(context: Context, item: ItemRef): AnyRecord[] {
  const view = taskView(context.data.groups, item.ownerId);
  if (!view) return [];
  const step = stepOf(view, item);
  const records = isTask(item) ? finishTask(context, view) : step ? finishStep(context, step) : [];
  return records[0]?.type === 'reward' ? [...records, ...bringFind(context, records[0])] : records;
}

export function reopen(context: Context, item: ItemRef): AnyRecord[] {
  const view = taskView(context.data.groups, item.ownerId);
  const step = view && stepOf(view, item);
  if (!view || !isDone(context.data.groups, item)) return [];
  const [itemId, ownerId] = [step?.step.id ?? view.task.id, view.task.id];
  // What was ticked before the task became a routine is stored with no date.
  const [reward = revokeReward(context, { itemId: splitId(itemId)[0], ownerId: splitId(ownerId)[0] })[0]] =
    revokeReward(context, { itemId, ownerId });
  return reward ? [reward, ...(step ? [] : reopenOccurrence(context, view.task))] : [];
}
