import type { Groups } from '@/domain/records/data';
import { openTasks, viewOfGroup, type TaskView } from '@/domain/tasks/taskView';
import { instantOf, nextMidnight, shiftDay } from '@/domain/time/calendar';
import { PRIORITIES, type Task } from '@/types/records';
import type { Day, Instant, Moment } from '@/types/time';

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
const UNTIMED = '24:00';

const withinDay = (a: Task, b: Task): number =>
  (a.priority === b.priority ? 0 : PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority)) ||
  compare(a.dueTime ?? UNTIMED, b.dueTime ?? UNTIMED) ||
  b.createdAt - a.createdAt ||
  compare(a.id, b.id);

const byDate = (a: Task, b: Task): number => compare(a.dueDate ?? '', b.dueDate ?? '') || withinDay(a, b);

function segmentOf({ dueDate }: Task, today: Day, tomorrow: Day): OpenSegment {
  if (dueDate === null) return 'someday';
  return dueDate <= today ? 'today' : dueDate === tomorrow ? 'tomorrow' : 'upcoming';
}

export function openList(
  groups: Groups,
  segment: OpenSegment,
  now: Moment,
  categoryId: string | null = null,
): OpenList {
  const tomorrow = shiftDay(now.day, 1);
  const dayStart = instantOf(now.day, '00:00', now.zone);
  const list: OpenList = { due: [], stillAround: [], snoozed: [] };
  for (const { task } of openTasks(groups, now)) {
    if (segmentOf(task, now.day, tomorrow) !== segment || (categoryId && task.categoryId !== categoryId)) continue;
    const fromEarlier = task.dueDate !== null && task.dueDate < now.day && (task.snoozedUntil ?? 0) < dayStart;
    (isSnoozed(task, now) ? list.snoozed : fromEarlier ? list.stillAround : list.due).push(task);
  }
  list.due.sort(segment === 'upcoming' ? byDate : withinDay);
  list.stillAround.sort(withinDay);
  list.snoozed.sort((a, b) => (a.snoozedUntil ?? 0) - (b.snoozedUntil ?? 0) || withinDay(a, b));
  return list;
}

export type FinishedTask = TaskView & { finish: NonNullable<TaskView['finish']> };

/** The tasks in memory that were finished on or after `since`, the latest first. */
export function finishedList(groups: Groups, since: Day, categoryId: string | null = null): FinishedTask[] {
  const finished: FinishedTask[] = [];
  for (const group of groups.values()) {
    const view = viewOfGroup(group);
    if (view?.finish && view.finish.day >= since && (!categoryId || view.task.categoryId === categoryId)) {
      finished.push(view as FinishedTask);
    }
  }
  return finished.sort((a, b) => compare(b.finish.day, a.finish.day) || b.finish.at - a.finish.at);
}

/** When the lists next change by themselves. */
export function nextRollover(groups: Groups, now: Moment): Instant {
  let next = nextMidnight(now);
  for (const { task } of openTasks(groups, now)) {
    if (isSnoozed(task, now)) next = Math.min(next, task.snoozedUntil ?? next);
  }
  return next;
}
