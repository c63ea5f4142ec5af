import { groupIdOf } from '@/domain/records/groups';
import { rewardId } from '@/domain/records/ids';
import type { Totals } from '@/domain/rewards/totals';
import type { StepView } from '@/domain/tasks/parts';
import { taskView } from '@/domain/tasks/taskView';
import type { Group, Reward } from '@/types/records';
import type { Day, Instant } from '@/types/time';

import { proudMonth } from './proudMonth';

/** Read from the task each time, so it keeps no words of its own. */
export interface ProudMoment {
  taskId: string;
  title: string;
  day: Day;
  at: Instant;
  firstStep: string | null;
}

/** The month that holds a moment, and its index there. Both count from the oldest. */
export function locateMoment({ proud }: Totals, index: number): { month: string; index: number } | null {
  let rest = index;
  for (const month of Object.keys(proud).sort()) {
    if (rest < proud[month]) return { month, index: rest };
    rest -= proud[month];
  }
  return null;
}

/** The step that was ticked first, or the top one if none was. */
function firstStepOf(group: Group, steps: StepView[]): string | null {
  const tickedAt = ({ step }: StepView): Instant =>
    group.find((record): record is Reward => record.id === rewardId(step.id))?.at ?? 0;
  const ticked = steps.filter(({ done }) => done).sort((a, b) => tickedAt(a) - tickedAt(b));
  return (ticked.at(0) ?? steps.at(0))?.step.title ?? null;
}

/** A month's moments, oldest first. Of a group that is given twice, the later version counts. */
export function momentsOf(month: string, given: Group[]): ProudMoment[] {
  const groups = new Map(given.map((group) => [groupIdOf(group[0]), group]));
  const moments = [...groups].flatMap(([taskId, group]) => {
    const view = proudMonth(group) === month ? taskView(groups, taskId) : null;
    if (!view?.finish) return [];
    const { day, at } = view.finish;
    return { taskId, title: view.task.title, day, at, firstStep: firstStepOf(group, view.steps) };
  });
  return moments.sort((a, b) => a.at - b.at || (a.taskId < b.taskId ? -1 : 1));
}
