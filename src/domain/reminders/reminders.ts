import { profileOf } from '@/domain/profile/profile';
import type { Context, Groups } from '@/domain/records/data';
import { nextDate } from '@/domain/routines/repeats';
import { snooze, snoozeChoices } from '@/domain/tasks/postponing';
import { openTasks, taskView } from '@/domain/tasks/taskView';
import { HOUR, instantOf, MINUTE, momentAt } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Instant, Moment } from '@/types/time';

/** Android holds 50 pending notifications and iOS 64, and the end of a focus session needs one. */
export const MAX_REMINDERS = 48;

const STANDS_FOR_MS = 24 * HOUR;

export interface ScheduledReminder {
  task: Task;
  fireAt: Instant;
}

/** A task's reminders after `now`, in order. A routine's go on for ever, so that one left unfinished still reminds. */
function* remindersOf(task: Task, now: Moment): Generator<ScheduledReminder, undefined> {
  const { dueTime, reminderOffsetMin, repeat } = task;
  if (dueTime === null || reminderOffsetMin === null) return;
  let last = now.at;
  for (let day = task.dueDate; day !== null; day = repeat && nextDate(repeat, day, now.day)) {
    const fireAt = Math.max(instantOf(day, dueTime, now.zone) - reminderOffsetMin * MINUTE, task.snoozedUntil ?? 0);
    if (fireAt <= last) continue;
    last = fireAt;
    yield { task, fireAt };
  }
}

export const nextReminderAt = (task: Task, now: Moment): Instant | null =>
  remindersOf(task, now).next().value?.fireAt ?? null;

/** The soonest reminders. Routines are unrolled only as far as they get a turn. */
export function planReminders(groups: Groups, now: Moment, limit: number = MAX_REMINDERS): ScheduledReminder[] {
  const queue: { reminder: ScheduledReminder; later: Generator<ScheduledReminder, undefined> }[] = [];
  function enqueue(later: Generator<ScheduledReminder, undefined>): void {
    const reminder = later.next().value;
    if (reminder) queue.push({ reminder, later });
  }
  for (const { task } of openTasks(groups, now)) if (task.reminderOffsetMin !== null) enqueue(remindersOf(task, now));

  const plan: ScheduledReminder[] = [];
  while (plan.length < limit && queue.length > 0) {
    queue.sort((a, b) => a.reminder.fireAt - b.reminder.fireAt || (a.reminder.task.id < b.reminder.task.id ? -1 : 1));
    const [{ reminder, later }] = queue.splice(0, 1);
    plan.push(reminder);
    enqueue(later);
  }
  return plan;
}

/** Whether a reminder whose time has come is still true. Android may deliver one late, so it must not be taken back. */
export function stillStands(groups: Groups, taskId: string, fireAt: Instant, now: Moment): boolean {
  if (fireAt > now.at || now.at - fireAt >= STANDS_FOR_MS) return false;
  const view = taskView(groups, taskId);
  return view !== null && !view.finish && nextReminderAt(view.task, momentAt(fireAt - 1, now.zone)) === fireAt;
}

/** A reminder's Snooze button has no sheet, so it takes the first choice that the sheet would offer. */
export function snoozeByDefault(context: Context, taskId: string): Task[] {
  if (taskView(context.data.groups, taskId)?.finish) return [];
  const [{ until }] = snoozeChoices(context.now, profileOf(context.data).settings.defaultSnooze);
  return snooze(context, taskId, until);
}
