import { generateNKeysBetween } from 'fractional-indexing';

import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import { splitId } from '@/domain/routines/ids';
import type { Step, Task } from '@/types/records';

import { storedParts, taskView } from './taskView';

/** An occurrence shows its routine's steps under dated ids. */
const findStep = (steps: Step[], stepId: string): Step | undefined =>
  steps.find(({ id }) => id === stepId || id === splitId(stepId)[0]);

const newStep = (fields: Omit<Step, 'type' | 'deleted'>): Step => ({ type: 'step', deleted: false, ...fields });

export const firstSteps = ({ id: taskId, updatedAt }: Task, titles: string[]): Step[] =>
  generateNKeysBetween(null, null, titles.length).map((order, line) =>
    newStep({ id: `${taskId}-${line}`, updatedAt, taskId, title: titles[line], order }),
  );

/** Keys for `count` steps at `index`. Two devices can make the same key, so steps tied with the one above move down. */
function makeRoom({ now }: Context, steps: Step[], index: number, count: number): { keys: string[]; moved: Step[] } {
  const above = index > 0 ? steps[index - 1].order : null;
  const tied = steps.slice(index).filter(({ order }) => order === above);
  const keys = generateNKeysBetween(above, steps.at(index + tied.length)?.order ?? null, count + tied.length);
  return { keys, moved: tied.map((step, place) => edited<Step>(step, { order: keys[count + place] }, now.at)) };
}

function insertSteps(context: Context, taskId: string, titles: string[], index?: number): Step[] {
  const { task, steps } = storedParts(context.data.groups, taskId);
  if (!task) return [];
  const { keys, moved } = makeRoom(context, steps, index ?? steps.length, titles.length);
  const updatedAt = userStamp(context.now.at);
  const added = titles.map((title, line) =>
    newStep({ id: newId(), updatedAt, taskId: task.id, title, order: keys[line] }),
  );
  return [...added, ...moved];
}

export const addSteps = (context: Context, taskId: string, titles: string[]): Step[] =>
  insertSteps(context, taskId, titles);

/** Adds steps before the first one that is not ticked. */
export function addNextSteps(context: Context, taskId: string, titles: string[]): Step[] {
  const index = taskView(context.data.groups, taskId)?.steps.findIndex(({ done }) => !done) ?? -1;
  return insertSteps(context, taskId, titles, index < 0 ? undefined : index);
}

export function changeStep(
  context: Context,
  taskId: string,
  stepId: string,
  changes: Partial<Pick<Step, 'title' | 'deleted'>>,
): Step[] {
  const step = findStep(storedParts(context.data.groups, taskId).steps, stepId);
  return step ? [edited<Step>(step, changes, context.now.at)] : [];
}

export function moveStep(context: Context, taskId: string, stepId: string, toIndex: number): Step[] {
  const { steps } = storedParts(context.data.groups, taskId);
  const step = findStep(steps, stepId);
  if (!step || !steps[toIndex] || steps[toIndex] === step) return [];
  const others = steps.filter((other) => other !== step);
  const { keys, moved } = makeRoom(context, others, toIndex, 1);
  return [edited<Step>(step, { order: keys[0] }, context.now.at), ...moved];
}
