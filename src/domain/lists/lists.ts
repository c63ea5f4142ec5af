import { profileOf } from '@/domain/profile/profile';
import type { Groups } from '@/domain/records/data';
import { waitsForMorning } from '@/domain/routines/schedule';
import { shownDayOf } from '@/domain/tasks/dates';
import type { TaskView } from '@/domain/tasks/parts';
import { openTasks, viewOfGroup } from '@/domain/tasks/taskView';
import { instantOf, nextDayStart, shiftDay, SMALL_HOURS_END } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Day, Instant, Moment } from '@/types/time';

import { byListOrder } from './order';

export const SEGMENTS = ['today', 'tomorrow', 'upcoming', 'someday', 'done'] as const;
export type Segment = (typeof SEGMENTS)[number];
export type OpenSegment = Exclude<Segment, 'done'>;

export interface OpenList {
  due: Task[];
  stillAround: Task[];
  snoozed: Task[];
}

export const isSnoozed = (task: Task, now: Moment): boolean => task.snoozedUntil !== null && task.snoozedUntil > now.at;

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const byDate = (a: Task, b: Task): number => compare(a.dueDate ?? '', b.dueDate ?? '') || byListOrder(a, b);

const isIn = (groups: Groups, task: Task, categoryId: string | null): boolean =>
  categoryId === null || profileOf({ groups }).categoryById.get(task.categoryId)?.id === categoryId;

export function openList(
  groups: Groups,
  segment: OpenSegment,
  now: Moment,
  categoryId: string | null = null,
): OpenList {
  const tomorrow = shiftDay(now.day, 1);
  function segmentOf(task: Task, day: Day | null): OpenSegment {
    if (day === null) return 'someday';
    if (day === tomorrow || waitsForMorning(groups, task, now)) return 'tomorrow';
    return day <= now.day ? 'today' : 'upcoming';
  }

  const list: OpenList = { due: [], stillAround: [], snoozed: [] };
  for (const { task } of openTasks(groups, now)) {
    const snoozed = isSnoozed(task, now);
    const day = shownDayOf(task, now);
    if (segmentOf(task, day) !== segment || !isIn(groups, task, categoryId)) continue;
    (snoozed ? list.snoozed : day !== null && day < now.day ? list.stillAround : list.due).push(task);
  }
  list.due.sort(segment === 'upcoming' ? byDate : byListOrder);
  list.stillAround.sort(byListOrder);
  list.snoozed.sort((a, b) => (a.snoozedUntil ?? 0) - (b.snoozedUntil ?? 0) || byListOrder(a, b));
  return list;
}

export type FinishedTask = TaskView & { finish: NonNullable<TaskView['finish']> };

/** The tasks in memory that were finished on or after `since`, the latest first. */
export function finishedList(groups: Groups, since: Day, categoryId: string | null = null): FinishedTask[] {
  const finished: FinishedTask[] = [];
  for (const group of groups.values()) {
    const view = viewOfGroup(group);
    if (view?.finish && view.finish.day >= since && isIn(groups, view.task, categoryId)) {
      finished.push(view as FinishedTask);
    }
  }
  return finished.sort((a, b) => compare(b.finish.day, a.finish.day) || b.finish.at - a.finish.at);
}

/** When the lists next change by themselves. */
export function nextRollover(groups: Groups, now: Moment): Instant {
  let next = nextDayStart(now);
  const morning = now.time < SMALL_HOURS_END ? instantOf(now.date, SMALL_HOURS_END, now.zone) : next;
  for (const { task } of openTasks(groups, now)) {
    if (isSnoozed(task, now)) next = Math.min(next, task.snoozedUntil ?? next);
    if (task.repeat) next = Math.min(next, morning);
  }
  return next;
}
