import { openList, SEGMENTS } from '@/domain/lists/lists';
import type { Groups } from '@/domain/records/data';
import { listDayOf } from '@/domain/tasks/dates';
import type { TaskView } from '@/domain/tasks/parts';
import { openIdOf, taskView } from '@/domain/tasks/taskView';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

/** A link follows a routine past missed days, but never past a finish or a skip: that would offer tomorrow's today. */
export function linkedTask(groups: Groups, id: string | null, now: Moment): TaskView | null {
  const linked = id === null ? null : taskView(groups, id);
  const openId = id === null || linked?.finish || linked?.skipped ? null : openIdOf(groups, id, now);
  const open = openId === null ? null : taskView(groups, openId);
  return openId === id || (open && (listDayOf(open.task, now) ?? now.day) <= now.day) ? open : null;
}

/** Every open task, in the order of the lists: today's first. */
export const linkableTasks = (groups: Groups, now: Moment): Task[] =>
  SEGMENTS.flatMap((segment) => {
    if (segment === 'done') return [];
    const { due, stillAround, snoozed } = openList(groups, segment, now);
    return [...due, ...stillAround, ...snoozed];
  });
