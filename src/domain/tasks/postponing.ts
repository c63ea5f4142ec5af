import type { Context } from '@/domain/records/data';
import { makeSuccessor } from '@/domain/routines/successors';
import { HOUR, instantOf, MONDAY, shiftDay, weekStartOf } from '@/domain/time/calendar';
import { SNOOZE_KINDS, type AnyRecord, type SnoozeKind, type Task } from '@/types/records';
import type { Day, Instant, Moment, Time } from '@/types/time';

import { changeTask, discardTask } from './tasks';
import { taskView } from './taskView';

const EVENING: Time = '18:00';
const EVENING_OFFERED_UNTIL: Time = '17:00';
const MORNING: Time = '09:00';

export interface SnoozeChoice {
  kind: SnoozeKind;
  until: Instant;
}

export function snoozeEnd(kind: SnoozeKind, now: Moment): Instant {
  if (kind === 'hour') return now.at + HOUR;
  return kind === 'evening'
    ? instantOf(now.day, EVENING, now.zone)
    : instantOf(shiftDay(now.day, 1), MORNING, now.zone);
}

/** The snoozes on offer, the preferred one first. */
export const snoozeChoices = (now: Moment, preferred: SnoozeKind): SnoozeChoice[] =>
  [preferred, ...SNOOZE_KINDS.filter((kind) => kind !== preferred)]
    .filter((kind) => kind !== 'evening' || now.time < EVENING_OFFERED_UNTIL)
    .map((kind) => ({ kind, until: snoozeEnd(kind, now) }));

export const snooze = (context: Context, id: string, until: Instant): Task[] =>
  changeTask(context, id, { snoozedUntil: until });

/** A task from an earlier day ends its snooze now instead of losing it, which keeps it among today's tasks. */
export const wake = (context: Context, id: string): Task[] =>
  changeTask(context, id, ({ dueDate }) => ({
    snoozedUntil: dueDate && dueDate < context.now.day ? context.now.at : null,
  }));

export const nextMonday = (today: Day): Day => shiftDay(weekStartOf(today, MONDAY), 7);

export const reschedule = (context: Context, ids: string[], dueDate: Day | null): Task[] =>
  ids.flatMap((id) => changeTask(context, id, { dueDate, snoozedUntil: null }));

/** This occurrence goes, with whatever its steps earned, and the next one takes its place. */
export function skipOccurrence(context: Context, id: string): AnyRecord[] {
  const view = taskView(context.data.groups, id);
  if (!view?.task.repeat || !view.task.dueDate || view.finish) return [];
  const [skipped] = discardTask(context, id);
  return [skipped, ...makeSuccessor(context.data.groups, view, skipped, context.now.day)];
}
