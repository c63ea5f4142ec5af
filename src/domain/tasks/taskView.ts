import type { Groups } from '@/domain/records/data';
import { perGroup } from '@/domain/records/groups';
import { rewardId } from '@/domain/records/ids';
import type { Reward, Step, Task } from '@/types/records';
import type { Moment } from '@/types/time';

export interface StepView {
  step: Step;
  done: boolean;
}

export interface TaskView {
  task: Task;
  /** The task's reward while it is finished. */
  finish: Reward | null;
  steps: StepView[];
}

export const byOrder = (a: { order: number; id: string }, b: { order: number; id: string }): number =>
  a.order - b.order || (a.id < b.id ? -1 : 1);

/** Null for a deleted task and for a group that is not a task. */
export const viewOfGroup = perGroup((group): TaskView | null => {
  const task = group.find((record) => record.type === 'task');
  if (!task || task.deleted) return null;
  const rewards = new Map<string, Reward>();
  const steps: Step[] = [];
  for (const record of group) {
    if (record.deleted) continue;
    if (record.type === 'reward') rewards.set(record.id, record);
    if (record.type === 'step') steps.push(record);
  }
  return {
    task,
    finish: rewards.get(rewardId(task.id)) ?? null,
    steps: steps.sort(byOrder).map((step) => ({ step, done: rewards.has(rewardId(step.id)) })),
  };
});

export function taskView(groups: Groups, id: string): TaskView | null {
  const group = groups.get(id);
  return group ? viewOfGroup(group) : null;
}

export function openTasks(groups: Groups, _now: Moment): TaskView[] {
  const open: TaskView[] = [];
  for (const group of groups.values()) {
    const view = viewOfGroup(group);
    if (view && !view.finish) open.push(view);
  }
  return open;
}
