import { nextCreatedAt } from '@/domain/lists/order';
import type { Context } from '@/domain/records/data';
import { isSameValue } from '@/domain/records/fields';
import { newId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import { firstDateOf } from '@/domain/routines/dates';
import { editOccurrence } from '@/domain/routines/editing';
import { changeRule, stopRoutine } from '@/domain/routines/moving';
import { occurrenceOf } from '@/domain/routines/occurrences';
import { shiftDay } from '@/domain/time/calendar';
import type { AnyRecord, ReminderOffset, Repeat, Step, Task } from '@/types/records';
import type { Day, Time } from '@/types/time';

import { dateInList } from './dates';
import { NO_DETAILS } from './parts';
import { firstSteps } from './steps';
import { isPlain, openTasks, taskView } from './taskView';

export const BUCKETS = ['today', 'tomorrow', 'someday'] as const;
export type Bucket = (typeof BUCKETS)[number];

export const DEFAULT_TIME: Time = '09:00';

export const dayOfBucket = (bucket: Bucket, today: Day): Day | null =>
  bucket === 'someday' ? null : bucket === 'today' ? today : shiftDay(today, 1);

export interface NewTask extends Pick<Task, 'title' | 'dueDate'> {
  /** Its steps' ids follow from it, so two devices that add the same task add the same steps. */
  id?: string;
  dueTime?: Time | null;
  reminderOffsetMin?: ReminderOffset | null;
  repeat?: Repeat | null;
  notes?: string;
  priority?: Task['priority'];
  categoryId?: string | null;
  steps?: string[];
}

/** Each task and then its steps. They stand in the given order after the open tasks, or after those in `after`. */
export function createTasks({ data, now }: Context, tasks: NewTask[], after: AnyRecord[] = []): (Task | Step)[] {
  const last = after.findLast((record) => record.type === 'task');
  const first = last ? last.createdAt + 1 : nextCreatedAt(openTasks(data.groups, now), now);
  return tasks.flatMap(({ id = newId(), title, dueDate, steps = [], ...details }, line) => {
    const task: Task = {
      type: 'task',
      id,
      updatedAt: userStamp(now.at),
      deleted: false,
      title,
      dueDate,
      ...NO_DETAILS,
      ...Object.fromEntries(Object.entries(details).filter(([field, to]) => field in NO_DETAILS && to !== undefined)),
      createdAt: first + line,
    };
    return [task, ...firstSteps(task, steps)];
  });
}

/** Tasks with nothing but a title, all for one date. */
export const addTasks = (context: Context, titles: string[], dueDate: Day | null, categoryId?: string | null): Task[] =>
  createTasks(
    context,
    titles.map((title) => ({ title, dueDate, categoryId })),
  ).filter((record) => record.type === 'task');

/** A date is changed by `reschedule`, and a rule by `setRepeat`. */
type Changes = Partial<Omit<Task, 'type' | 'id' | 'updatedAt' | 'dueDate' | 'repeat'>>;

export function changeTask(context: Context, id: string, changes: Changes | ((task: Task) => Changes)): AnyRecord[] {
  const { groups } = context.data;
  const view = taskView(groups, id);
  if (!view) return [];
  const values = typeof changes === 'function' ? changes(view.task) : changes;
  return isPlain(groups, view)
    ? [edited<Task>(view.task, values, context.now.at)]
    : editOccurrence(context, view, values);
}

/** A reminder needs a time, so taking the time away turns it off. */
export function setDueTime(context: Context, id: string, dueTime: Time | null): AnyRecord[] {
  const { data, now } = context;
  const view = taskView(data.groups, id);
  // When days start at 04:00, 01:00 for one of today's tasks means tonight, and not the night that is over.
  if (dueTime && view?.task.dueDate === now.day && isPlain(data.groups, view)) {
    return [edited<Task>(view.task, { dueTime, dueDate: dateInList(now.day, dueTime, now) }, now.at)];
  }
  return changeTask(context, id, dueTime ? { dueTime } : { dueTime, reminderOffsetMin: null });
}

export const setReminder = (context: Context, id: string, offset: ReminderOffset | null): AnyRecord[] =>
  changeTask(context, id, ({ dueTime }) => ({
    reminderOffsetMin: offset,
    dueTime: offset === null ? dueTime : (dueTime ?? DEFAULT_TIME),
  }));

export function setRepeat(context: Context, id: string, repeat: Repeat | null): AnyRecord[] {
  const { groups } = context.data;
  const view = taskView(groups, id);
  if (!view || view.finish || isSameValue(view.task.repeat, repeat)) return [];
  const ref = occurrenceOf(groups, id) ?? { routine: view.task, date: firstDateOf(view.task) };
  return repeat ? changeRule(context, ref, view.task, repeat) : stopRoutine(context, ref, view.task);
}

/** For an open occurrence this deletes its routine, and for a finished one only that day. */
export const discardTask = (context: Context, id: string): AnyRecord[] => changeTask(context, id, { deleted: true });
