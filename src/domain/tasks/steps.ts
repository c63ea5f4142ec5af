import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import type { Step } from '@/types/records';

import { taskView } from './taskView';

const stepsOf = ({ data }: Context, taskId: string): Step[] =>
  taskView(data.groups, taskId)?.steps.map(({ step }) => step) ?? [];

export function addSteps(context: Context, taskId: string, titles: string[]): Step[] {
  if (!taskView(context.data.groups, taskId)) return [];
  const last = stepsOf(context, taskId).at(-1)?.order ?? -1;
  return titles.map((title, line) => ({
    type: 'step',
    id: newId(),
    updatedAt: userStamp(context.now.at),
    deleted: false,
    taskId,
    title,
    order: last + 1 + line,
  }));
}

export const changeStep = (
  context: Context,
  taskId: string,
  stepId: string,
  changes: Partial<Pick<Step, 'title' | 'deleted'>>,
): Step[] =>
  stepsOf(context, taskId)
    .filter(({ id }) => id === stepId)
    .map((step) => edited<Step>(step, changes, context.now.at));

export function moveStep(context: Context, taskId: string, stepId: string, toIndex: number): Step[] {
  const steps = stepsOf(context, taskId);
  const from = steps.findIndex(({ id }) => id === stepId);
  if (from < 0 || toIndex < 0 || toIndex >= steps.length) return [];
  steps.splice(toIndex, 0, ...steps.splice(from, 1));
  return steps.flatMap((step, order) => (step.order === order ? [] : [edited(step, { order }, context.now.at)]));
}
