import { profileOf } from '@/domain/profile/profile';
import type { Context, Groups } from '@/domain/records/data';
import { splitId } from '@/domain/routines/ids';
import { snooze, snoozeChoices } from '@/domain/tasks/postponing';
import { laterOccurrences, openIdOf, openTasks, taskView } from '@/domain/tasks/taskView';
import { HOUR, instantOf, MINUTE, momentOf } from '@/domain/time/calendar';
import type { AnyRecord, Task } from '@/types/records';
import type { Instant, Moment } from '@/types/time';

/** Android holds 50 pending notifications and iOS 64, and the end of a focus session needs one. */
export const MAX_REMINDERS = 48;

const STANDS_FOR_MS = 24 * HOUR;

const NUDGE_MINUTES = [0, 10, 20];
const WEEK_MS = 7 * 24 * HOUR;

export interface ScheduledReminder {
  task: Task;
  fireAt: Instant;
  /** One of the extra rings of "Nudge me again". */
  isNudge: boolean;
}

/** The rings of one task or occurrence, in order, past ones included. */
function ringsOf(groups: Groups, task: Task, now: Moment): ScheduledReminder[] {
  const { dueDate, dueTime, reminderOffsetMin } = task;
  if (dueDate === null || dueTime === null || reminderOffsetMin === null) return [];
  const due = instantOf(dueDate, dueTime, now.zone);
  const snoozedUntil = task.snoozedUntil ?? 0;
  const fireAt = Math.max(due - reminderOffsetMin * MINUTE, snoozedUntil);
  if (snoozedUntil > due) {
    // By the end of a long snooze the routine's next occurrence may have taken this one's place.
    const isStillOpen = openIdOf(groups, task.id, momentOf(fireAt, now)) === task.id;
    return isStillOpen ? [{ task, fireAt, isNudge: false }] : [];
  }
  const nudges = task.nudge ? NUDGE_MINUTES.map((minutes) => due + minutes * MINUTE).filter((at) => at > fireAt) : [];
  return [fireAt, ...nudges].map((at) => ({ task, fireAt: at, isNudge: at > fireAt }));
}

/** A task's rings after `now`. A routine's go on for ever, so that one left unfinished still reminds. */
function* remindersOf(groups: Groups, task: Task, now: Moment): Generator<ScheduledReminder, undefined> {
  if (task.dueTime === null || task.reminderOffsetMin === null) return;
  const later = laterOccurrences(groups, task.id);
  for (let next: Task | undefined = task; next; next = later.next().value) {
    yield* ringsOf(groups, next, now).filter(({ fireAt }) => fireAt > now.at);
  }
}

export const nextReminderAt = (groups: Groups, task: Task, now: Moment): Instant | null =>
  remindersOf(groups, task, now).next().value?.fireAt ?? null;

export const countWithReminders = (groups: Groups, now: Moment): number =>
  openTasks(groups, now).filter(({ task }) => nextReminderAt(groups, task, now) !== null).length;

const bySoonest = (a: ScheduledReminder, b: ScheduledReminder): number =>
  a.fireAt - b.fireAt || (a.task.id < b.task.id ? -1 : 1);

/** Within a week, a nudge may only take the place of its own routine's later days, and only today's nudges may. */
function givesWay(reminder: ScheduledReminder, nudge: ScheduledReminder, now: Moment): boolean {
  if (reminder.isNudge || reminder.fireAt <= nudge.fireAt) return false;
  const isSameRoutine = splitId(reminder.task.id)[0] === splitId(nudge.task.id)[0];
  return reminder.fireAt > now.at + WEEK_MS || (isSameRoutine && nudge.fireAt < now.at + 24 * HOUR);
}

/** The soonest reminders, and as many nudges as there is room for. Routines are unrolled only as far as they get a turn. */
export function planReminders(groups: Groups, now: Moment, limit: number = MAX_REMINDERS): ScheduledReminder[] {
  const queue: { reminder: ScheduledReminder; later: Generator<ScheduledReminder, undefined> }[] = [];
  function enqueue(later: Generator<ScheduledReminder, undefined>): void {
    const reminder = later.next().value;
    if (reminder) queue.push({ reminder, later });
  }
  for (const { task } of openTasks(groups, now)) enqueue(remindersOf(groups, task, now));

  const plan: ScheduledReminder[] = [];
  const nudges: ScheduledReminder[] = [];
  while (plan.length < limit && queue.length > 0) {
    queue.sort((a, b) => bySoonest(a.reminder, b.reminder));
    const [{ reminder, later }] = queue.splice(0, 1);
    (reminder.isNudge ? nudges : plan).push(reminder);
    enqueue(later);
  }
  for (const nudge of nudges) {
    const place = plan.length < limit ? plan.length : plan.findLastIndex((other) => givesWay(other, nudge, now));
    if (place >= 0) plan[place] = nudge;
  }
  return plan.sort(bySoonest);
}

/** Whether a reminder whose time has come is still true. Android may deliver one late, so it must not be taken back. */
export function stillStands(groups: Groups, taskId: string, fireAt: Instant, now: Moment): boolean {
  if (fireAt > now.at || now.at - fireAt >= STANDS_FOR_MS) return false;
  const view = taskView(groups, taskId);
  if (!view || view.finish || view.skipped) return false;
  return ringsOf(groups, view.task, now).some((ring) => ring.fireAt === fireAt);
}

/** A reminder's Snooze button has no sheet, so it takes the first choice that the sheet would offer. */
export function snoozeByDefault(context: Context, taskId: string): AnyRecord[] {
  if (taskView(context.data.groups, taskId)?.finish) return [];
  const [{ until }] = snoozeChoices(context.now, profileOf(context.data).settings.defaultSnooze);
  return snooze(context, taskId, until);
}
