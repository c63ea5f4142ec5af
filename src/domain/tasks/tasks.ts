import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import { shiftDay } from '@/domain/time/calendar';
import type { AnyRecord, ReminderOffset, Repeat, Task } from '@/types/records';
import type { Day, Time } from '@/types/time';

import { taskView } from './taskView';

export const BUCKETS = ['today', 'tomorrow', 'someday'] as const;
export type Bucket = (typeof BUCKETS)[number];

export const DEFAULT_TIME: Time = '09:00';

export const dayOfBucket = (bucket: Bucket, today: Day): Day | null =>
  bucket === 'someday' ? null : bucket === 'today' ? today : shiftDay(today, 1);

/** Lists show the newest first, so each pasted line is made a millisecond older than the one above it. */
export function addTasks(
  { now }: Context,
  titles: string[],
  dueDate: Day | null,
  categoryId: string | null = null,
): Task[] {
  return titles.map((title, line) => ({
    type: 'task',
    id: newId(),
    updatedAt: userStamp(now.at),
    deleted: false,
    title,
    notes: '',
    dueDate,
    dueTime: null,
    priority: 'none',
    categoryId,
    reminderOffsetMin: null,
    repeat: null,
    snoozedUntil: null,
    createdAt: now.at - line,
  }));
}

type Changes = Partial<Omit<Task, 'type' | 'id' | 'updatedAt'>>;

export function changeTask(context: Context, id: string, changes: Changes | ((task: Task) => Changes)): Task[] {
  const task = taskView(context.data.groups, id)?.task;
  return task ? [edited<Task>(task, typeof changes === 'function' ? changes(task) : changes, context.now.at)] : [];
}

/** A reminder needs a time, so taking the time away turns it off. */
export const setDueTime = (context: Context, id: string, dueTime: Time | null): AnyRecord[] =>
  changeTask(context, id, dueTime ? { dueTime } : { dueTime, reminderOffsetMin: null });

export const setReminder = (context: Context, id: string, offset: ReminderOffset | null): AnyRecord[] =>
  changeTask(context, id, ({ dueTime }) => ({
    reminderOffsetMin: offset,
    dueTime: offset === null ? dueTime : (dueTime ?? DEFAULT_TIME),
  }));

export const setRepeat = (context: Context, id: string, repeat: Repeat | null): AnyRecord[] =>
  changeTask(context, id, ({ dueDate }) => ({ repeat, dueDate: repeat ? (dueDate ?? context.now.day) : dueDate }));

export const discardTask = (context: Context, id: string): Task[] => changeTask(context, id, { deleted: true });
