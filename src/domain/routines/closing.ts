import type { Context } from '@/domain/records/data';
import { put } from '@/domain/records/writing';
import { dateInList } from '@/domain/tasks/dates';
import { NO_DETAILS, partsOf } from '@/domain/tasks/parts';
import { laterDay } from '@/domain/time/calendar';
import { edited } from '@/domain/records/versions';
import type { AnyRecord, Occurrence, Task } from '@/types/records';

import { dateAfter, isRunning, lastDateOf } from './dates';
import { occurrenceOf, type OccurrenceRef } from './occurrences';
import { openDate } from './schedule';
import { changeBoth, changeOccurrence } from './writing';

/** Notes what Done has to show. The routine itself is only written when it was paused, which this ends. */
export function finishOccurrence(context: Context, ref: OccurrenceRef, shown: Task): AnyRecord[] {
  const { routine, date } = ref;
  const { title, dueTime, categoryId, dueDate } = shown;
  const finished = { title, dueTime, categoryId, closedAs: dueDate, deleted: false };
  const resumes = routine.repeat !== null && routine.dueDate === null && date >= lastDateOf(routine);
  if (!resumes) return [changeOccurrence(context, ref, finished)];
  const today = dateInList(context.now.day, dueTime, context.now);
  return changeBoth(context, ref, { dueDate: dateAfter(routine, laterDay(date, today)), lastDate: date }, finished);
}

export const skip = (context: Context, ref: OccurrenceRef, { dueDate }: Task): AnyRecord =>
  changeOccurrence(context, ref, { skippedAt: context.now.at, closedAs: dueDate });

/**
 * Goes with taking the reward back. The latest occurrence is then open again and an earlier one is simply missed. If its
 * routine has ended, it becomes a plain task under the same id, and the routine stays ended.
 */
export function reopenOccurrence(context: Context, shown: Task): AnyRecord[] {
  const { data, now } = context;
  const { task, occurrence } = partsOf(data.groups.get(shown.id));
  if (task || !occurrence) return [];
  const reopened = edited<Occurrence>(occurrence, { title: '', closedAs: null, skippedAt: null }, now.at);

  const ref = occurrenceOf(data.groups, shown.id);
  if (!ref || (openDate(data.groups, ref.routine, now) === null && ref.date !== lastDateOf(ref.routine))) {
    const { title, notes, dueDate, dueTime, priority, categoryId } = shown;
    const plain = { ...NO_DETAILS, title, notes, dueDate, dueTime, priority, categoryId, createdAt: now.at };
    return [reopened, put(context, { type: 'task', id: shown.id, ...plain })];
  }

  const { routine, date } = ref;
  const startsAfterIt = isRunning(routine) && routine.dueDate > (occurrence.movedTo ?? date);
  if (!startsAfterIt || now.day >= occurrence.keepUntil) return [reopened];
  const wasPaused = occurrence.closedAs === null && date === routine.lastDate;
  return [reopened, edited<Task>(routine, { dueDate: wasPaused ? null : date }, now.at)];
}
