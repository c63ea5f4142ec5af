import type { Context } from '@/domain/records/data';
import { reliedOn } from '@/domain/records/versions';
import { grantReward, revokeReward, STEP_REWARD, TASK_REWARD, type ItemRef } from '@/domain/rewards/rewards';
import { makeSuccessor, withdrawSuccessor } from '@/domain/routines/successors';
import type { AnyRecord } from '@/types/records';

import { taskView } from './taskView';

export const wholeTask = (taskId: string): ItemRef => ({ itemId: taskId, ownerId: taskId });

const isTask = ({ itemId, ownerId }: ItemRef): boolean => itemId === ownerId;

/** Finishes a task or a step. The reward comes first; nothing is returned when it is gone or finished already. */
export function finish(context: Context, item: ItemRef): AnyRecord[] {
  const { groups } = context.data;
  const view = taskView(groups, item.ownerId);
  if (!view || !(isTask(item) || view.steps.some(({ step }) => step.id === item.itemId))) return [];
  const records = isTask(item)
    ? grantReward(context, 'task', item, TASK_REWARD)
    : grantReward(context, 'step', item, STEP_REWARD);
  const [reward] = records;
  if (!reward) return [];
  return [...records, ...reliedOn(view.task), ...(isTask(item) ? makeSuccessor(groups, view, reward, reward.day) : [])];
}

export function reopen(context: Context, item: ItemRef): AnyRecord[] {
  const [reward] = revokeReward(context, item);
  if (!reward) return [];
  return [reward, ...(isTask(item) ? withdrawSuccessor(context.data.groups, item.itemId, reward) : [])];
}
