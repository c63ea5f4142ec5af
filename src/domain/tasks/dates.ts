import { isBeforeDayStart, shiftDay, startOfDay } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Day, Moment, Time } from '@/types/time';

/* A task's date is the calendar's. When days start at 04:00, one for 01:00 on the 11th stands in the list of the 10th. */

/** The day in whose list a task stands. Null is Someday. */
export const listDayOf = ({ dueDate, dueTime }: Pick<Task, 'dueDate' | 'dueTime'>, now: Moment): Day | null =>
  dueDate && dueTime && isBeforeDayStart(dueTime, now.dayStart) ? shiftDay(dueDate, -1) : dueDate;

/** The date that puts a task with this time in the list of `day`. */
export const dateInList = (day: Day, time: Time | null, now: Moment): Day =>
  time && isBeforeDayStart(time, now.dayStart) ? shiftDay(day, 1) : day;

/** Like `listDayOf`, but on the day when its snooze ends a task stands among that day's, whichever list it came from. */
export function shownDayOf(task: Task, now: Moment): Day | null {
  const { snoozedUntil: until } = task;
  return until !== null && until <= now.at && until >= startOfDay(now.day, now) ? now.day : listDayOf(task, now);
}
