import type { Context } from '@/domain/records/data';
import { stampOf } from '@/domain/records/fields';
import { timeOf } from '@/domain/records/versions';
import { dateInList } from '@/domain/tasks/dates';
import { laterDay, momentOf, MONDAY, weekStartOf } from '@/domain/time/calendar';
import type { AnyRecord, Repeat, Task } from '@/types/records';
import type { Day, Instant } from '@/types/time';

import { firstDateOf, isRunning } from './dates';
import { isClosed, marksOf, type OccurrenceRef } from './occurrences';
import { firstDateFrom } from './repeats';
import { unclosedFrom } from './schedule';
import { changeBoth, changeOccurrence } from './writing';

const UNMOVED = { movedTo: null, snoozedUntil: null, heldOn: null } as const;

const todayOf = ({ now }: Context, routine: Task): Day => dateInList(now.day, routine.dueTime, now);

/** The first date of `repeat` from `day` on that the routine has neither finished nor skipped. */
function firstFreeDate({ data }: Context, routine: Task, repeat: Repeat, day: Day): Day {
  const dueDate = firstDateFrom(repeat, day);
  return unclosedFrom({ ...routine, repeat, dueDate }, marksOf(data.groups, routine.id), dueDate);
}

const isHeld = ({ data, now }: Context, { routine, date }: OccurrenceRef): boolean =>
  marksOf(data.groups, routine.id).some((mark) => mark.date === date && mark.heldOn === now.day);

interface Restart {
  start: Day;
  /** The user chose the date, so even a past one stays open for the rest of today. */
  picked: boolean;
  repeat?: Repeat;
  snoozedUntil?: Instant | null;
}

/** Starts the routine afresh, in place of the occurrence that was open. */
function restart(context: Context, ref: OccurrenceRef, { start, picked, repeat, snoozedUntil }: Restart): AnyRecord[] {
  const firstDate = ref.date === firstDateOf(ref.routine) ? start : firstDateOf(ref.routine);
  const heldOn = picked && start < todayOf(context, ref.routine) ? context.now.day : null;
  const [routine, opened] = changeBoth(
    context,
    { routine: ref.routine, date: start },
    { dueDate: start, firstDate, repeat: repeat ?? ref.routine.repeat },
    { movedTo: null, heldOn, snoozedUntil: snoozedUntil ?? null },
  );
  const wasMarked = marksOf(context.data.groups, routine.id).some(({ date }) => date === ref.date);
  if (start === ref.date || !wasMarked) return [routine, opened];
  return [routine, opened, changeOccurrence(context, { routine, date: ref.date }, UNMOVED)];
}

/** Moves one occurrence to a date. With no date, the routine is paused on it. */
export function moveOccurrence(context: Context, ref: OccurrenceRef, to: Day | null): AnyRecord[] {
  const { routine, date } = ref;
  if (!routine.repeat || to === null) return changeBoth(context, ref, { dueDate: to, lastDate: date }, UNMOVED);
  if (!isRunning(routine)) return restart(context, ref, { start: to, picked: true });

  // Bringing tomorrow's dose to a today that has had none adds today's. It must not use up tomorrow's.
  const isFree = !isClosed(marksOf(context.data.groups, routine.id), to);
  const addsDates = isFree && firstFreeDate(context, routine, routine.repeat, to) < date;
  if (addsDates || (isFree && isHeld(context, ref))) return restart(context, ref, { start: to, picked: true });

  const moved = { ...UNMOVED, movedTo: to === date ? null : to };
  // Every few days counts from the due date, so a move shifts its rhythm.
  if (routine.repeat.kind === 'everyNDays') return changeBoth(context, ref, { dueDate: laterDay(date, to) }, moved);
  return [changeOccurrence(context, ref, moved)];
}

/** `shown` is the open occurrence. It stays if the new rule runs on its date, and else goes to the rule's first. */
export function changeRule(context: Context, ref: OccurrenceRef, shown: Task, repeat: Repeat): AnyRecord[] {
  const { routine } = ref;
  const today = todayOf(context, routine);
  const due = shown.dueDate ?? today;
  const wasPutOff = due > (routine.repeat ? firstFreeDate(context, routine, routine.repeat, today) : today);
  const earliest = wasPutOff ? laterDay(today, weekStartOf(due, MONDAY)) : today;
  const start = firstFreeDate(context, routine, repeat, firstDateFrom(repeat, due) === due ? due : earliest);
  const datedToday = momentOf(timeOf(stampOf(routine, 'dueDate')), context.now).day === context.now.day;
  const picked = routine.repeat ? isHeld(context, ref) : datedToday;
  return restart(context, ref, { start, picked, repeat, snoozedUntil: start === due ? shown.snoozedUntil : null });
}

/** The open occurrence stays where it is, as the last one. */
export const stopRoutine = (context: Context, ref: OccurrenceRef, { dueDate }: Task): AnyRecord[] =>
  changeBoth(context, ref, { repeat: null, dueDate, lastDate: ref.date }, {});
