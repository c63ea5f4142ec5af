import type { Context } from '@/domain/records/data';
import { edited } from '@/domain/records/versions';
import { skip } from '@/domain/routines/closing';
import { isRunning } from '@/domain/routines/dates';
import { moveOccurrence } from '@/domain/routines/moving';
import { occurrenceOf } from '@/domain/routines/occurrences';
import { HOUR, instantOf, MONDAY, shiftDay, SMALL_HOURS_END, startOfDay, weekStartOf } from '@/domain/time/calendar';
import { SNOOZE_KINDS, type AnyRecord, type SnoozeKind, type Task } from '@/types/records';
import type { Day, Instant, Moment, Time } from '@/types/time';

import { dateInList, listDayOf, shownDayOf } from './dates';
import { changeTask, type Bucket } from './tasks';
import { isPlain, laterOccurrences, taskView } from './taskView';

const EVENING: Time = '18:00';
const EVENING_OFFERED_UNTIL: Time = '17:00';
const MORNING: Time = '09:00';

export interface SnoozeChoice {
  /** In the small hours, "This morning" stands in for "Tomorrow". */
  kind: SnoozeKind | 'morning';
  until: Instant;
}

export function snoozeEnd(kind: SnoozeChoice['kind'], now: Moment): Instant {
  if (kind === 'hour') return now.at + HOUR;
  if (kind === 'evening') return instantOf(now.date, EVENING, now.zone);
  return instantOf(kind === 'morning' ? now.date : shiftDay(now.day, 1), MORNING, now.zone);
}

/** The snoozes on offer, the preferred one first. */
export const snoozeChoices = (now: Moment, preferred: SnoozeKind): SnoozeChoice[] =>
  [preferred, ...SNOOZE_KINDS.filter((kind) => kind !== preferred)]
    .filter((kind) => kind !== 'evening' || (now.time < EVENING_OFFERED_UNTIL && now.day === now.date))
    .map((kind) => (kind === 'tomorrow' && now.time < SMALL_HOURS_END ? ('morning' as const) : kind))
    .map((kind) => ({ kind, until: snoozeEnd(kind, now) }));

export const snooze = (context: Context, id: string, until: Instant): AnyRecord[] =>
  changeTask(context, id, { snoozedUntil: until });

/** A task from an earlier day gets a snooze that ended today, which keeps it among today's tasks. */
export const wake = (context: Context, id: string): AnyRecord[] =>
  changeTask(context, id, (task) => {
    const { now } = context;
    return { snoozedUntil: (listDayOf(task, now) ?? now.day) < now.day ? startOfDay(now.day, now) : null };
  });

export const nextMonday = (today: Day): Day => shiftDay(weekStartOf(today, MONDAY), 7);

export interface MoveChoice {
  kind: Bucket | 'nextWeek';
  day: Day | null;
}

/** The days on offer for a move. None is the task's own, and on a Sunday "Next week" gives way to "Tomorrow". */
export function moveChoices(task: Task, now: Moment): MoveChoice[] {
  const choices: MoveChoice[] = [
    { kind: 'today', day: now.day },
    { kind: 'tomorrow', day: shiftDay(now.day, 1) },
    { kind: 'nextWeek', day: nextMonday(now.day) },
    { kind: 'someday', day: null },
  ];
  const own = shownDayOf(task, now);
  return choices.filter(({ day }, index) => day !== own && day !== choices[index - 1]?.day);
}

/** Gives a task a calendar date, or none. It keeps its time and loses its snooze. A routine with no date is paused. */
export function setDueDate(context: Context, id: string, dueDate: Day | null): AnyRecord[] {
  const { data, now } = context;
  const view = taskView(data.groups, id);
  if (!view) return [];
  if (isPlain(data.groups, view)) return [edited<Task>(view.task, { dueDate, snoozedUntil: null }, now.at)];
  const ref = occurrenceOf(data.groups, id);
  return ref && !view.finish && !view.skipped ? moveOccurrence(context, ref, dueDate) : [];
}

/** Puts tasks in the list of a day, or in Someday. */
export const reschedule = (context: Context, ids: string[], day: Day | null): AnyRecord[] =>
  ids.flatMap((id) => {
    const time = taskView(context.data.groups, id)?.task.dueTime ?? null;
    return setDueDate(context, id, day && dateInList(day, time, context.now));
  });

/** This occurrence goes with no reward, and the next one takes its place. */
export function skipOccurrence(context: Context, id: string): AnyRecord[] {
  const ref = occurrenceOf(context.data.groups, id);
  const view = taskView(context.data.groups, id);
  return ref && isRunning(ref.routine) && view && !view.finish && !view.skipped ? [skip(context, ref, view.task)] : [];
}

/** For a sweep in which the user does not look at each task, so it must never cost a routine more than this occurrence. */
export const moveMany = (context: Context, ids: string[], day: Day | null): AnyRecord[] =>
  ids.flatMap((id) => {
    const { data, now } = context;
    const next = laterOccurrences(data.groups, id).next().value;
    if (next && day === null) return skipOccurrence(context, id);
    // In the small hours, last night's occurrence joins today's tasks without taking the place of tonight's.
    if (next && day === now.day && listDayOf(next, now) === day) return wake(context, id);
    return reschedule(context, [id], day);
  });
