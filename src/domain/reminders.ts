import type { Task } from '@/types/records';
import type { Instant, Moment } from '@/types/time';

import { HOUR, instantOf, MINUTE, momentAt } from './calendar';
import type { Context, Groups } from './data';
import { snooze, snoozeChoices } from './postponing';
import { profileOf } from './profile';
import { nextDate } from './repeats';
import { openTasks, taskView } from './taskView';

/** Android holds 50 pending notifications and iOS 64, and the end of a focus session needs one. */
export const MAX_REMINDERS = 48;

const STANDS_FOR_MS = 24 * HOUR;

export interface Ring {
  task: Task;
  fireAt: Instant;
}

/** A task's reminders after `now`, in order. A routine's go on for ever, so that one left unfinished still reminds. */
function* ringsOf(task: Task, now: Moment): Generator<Ring, undefined> {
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

export const nextRing = (task: Task, now: Moment): Instant | null => ringsOf(task, now).next().value?.fireAt ?? null;

/** The soonest reminders. Routines are unrolled only as far as they get a turn. */
export function planReminders(groups: Groups, now: Moment, limit: number = MAX_REMINDERS): Ring[] {
  const queue: { ring: Ring; later: Generator<Ring, undefined> }[] = [];
  function enqueue(later: Generator<Ring, undefined>): void {
    const ring = later.next().value;
    if (ring) queue.push({ ring, later });
  }
  for (const { task } of openTasks(groups)) if (task.reminderOffsetMin !== null) enqueue(ringsOf(task, now));

  const plan: Ring[] = [];
  while (plan.length < limit && queue.length > 0) {
    queue.sort((a, b) => a.ring.fireAt - b.ring.fireAt || (a.ring.task.id < b.ring.task.id ? -1 : 1));
    const [{ ring, later }] = queue.splice(0, 1);
    plan.push(ring);
    enqueue(later);
  }
  return plan;
}

/** Whether a reminder whose time has come is still true. Android may deliver one late, so it must not be taken back. */
export function stillStands(groups: Groups, taskId: string, fireAt: Instant, now: Moment): boolean {
  if (fireAt > now.at || now.at - fireAt >= STANDS_FOR_MS) return false;
  const view = taskView(groups, taskId);
  return view !== null && !view.finish && nextRing(view.task, momentAt(fireAt - 1, now.zone)) === fireAt;
}

/** A reminder's Snooze button has no sheet, so it takes the first choice that the sheet would offer. */
export function snoozeByDefault(context: Context, taskId: string): Task[] {
  if (taskView(context.data.groups, taskId)?.finish) return [];
  const [{ until }] = snoozeChoices(context.now, profileOf(context.data).settings.defaultSnooze);
  return snooze(context, taskId, until);
}
