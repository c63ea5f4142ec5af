import { shiftDay, utcDayOf } from '@/domain/time/calendar';
import type { Repeat, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { firstDateFrom, longestGap } from './repeats';

/*
 * A routine's `dueDate` is where it starts, and ticks never move it. Its dates are that one, whether or not the rule
 * runs on it, and the rule's dates after it.
 */

export type RunningRoutine = Task & { repeat: Repeat; dueDate: Day };

/** False for a routine that is stopped, or paused in Someday. */
export const isRunning = (routine: Task): routine is RunningRoutine =>
  routine.repeat !== null && routine.dueDate !== null;

/** The occurrence that holds whatever was ticked before the task became a routine. */
export const firstDateOf = ({ firstDate, dueDate, createdAt }: Task): Day =>
  firstDate ?? dueDate ?? utcDayOf(createdAt);

/** The occurrence on which a routine was stopped or paused. */
export const lastDateOf = (routine: Task): Day => routine.lastDate ?? firstDateOf(routine);

export function dateAfter({ repeat, dueDate }: Task, day: Day): Day {
  if (dueDate !== null && day < dueDate) return dueDate;
  return repeat ? firstDateFrom(repeat, shiftDay(day, 1), dueDate ?? day) : shiftDay(day, 1);
}

/** The routine's latest date up to `day`, or its first if that is still to come. */
export function latestDate(routine: RunningRoutine, day: Day): Day {
  const { repeat, dueDate } = routine;
  if (day <= dueDate) return dueDate;
  if (firstDateFrom(repeat, day, dueDate) === day) return day;
  let latest = dateAfter(routine, shiftDay(day, -longestGap(repeat)));
  for (let next; (next = dateAfter(routine, latest)) < day;) latest = next;
  return latest;
}
