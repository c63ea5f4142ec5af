import type { Context } from '@/domain/records/data';
import { edited } from '@/domain/records/versions';
import { upsert } from '@/domain/records/writing';
import { partsOf } from '@/domain/tasks/parts';
import { laterDay } from '@/domain/time/calendar';
import type { Occurrence, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { dateAfter, isRunning, lastDateOf } from './dates';
import { datedId } from './ids';
import { UNTOUCHED, type OccurrenceRef } from './occurrences';

export type OccurrenceChanges = Partial<Omit<Occurrence, 'type' | 'id' | 'ownerId' | 'updatedAt' | 'keepUntil'>>;

const END_OF_TIME: Day = '9999-12-31';

/** What names an occurrence's record, and how long it stays out of the archive: until the next one is due. */
export function occurrenceKey(
  { routine, date }: OccurrenceRef,
  standsOn: Day | null,
): Pick<Occurrence, 'type' | 'id' | 'ownerId' | 'keepUntil'> {
  const ownerId = datedId(routine.id, date);
  const isLast = !isRunning(routine) && date >= lastDateOf(routine);
  const keepUntil = isLast ? END_OF_TIME : dateAfter(routine, laterDay(date, standsOn ?? date));
  return { type: 'occurrence', id: `occurrence:${ownerId}`, ownerId, keepUntil };
}

export function changeOccurrence(context: Context, ref: OccurrenceRef, changes: OccurrenceChanges): Occurrence {
  const stored = partsOf(context.data.groups.get(datedId(ref.routine.id, ref.date))).occurrence;
  const { closedAs, movedTo } = { ...UNTOUCHED, ...stored, ...changes };
  const key = occurrenceKey(ref, closedAs ?? movedTo);
  return upsert<Occurrence>(context, { ...UNTOUCHED, ...key }, { ...changes, keepUntil: key.keepUntil });
}

/** Changes a routine together with one of its occurrences. */
export function changeBoth(
  context: Context,
  ref: OccurrenceRef,
  ofRoutine: Partial<Task>,
  ofOccurrence: OccurrenceChanges,
): [Task, Occurrence] {
  const routine = edited(ref.routine, ofRoutine, context.now.at);
  return [routine, changeOccurrence(context, { routine, date: ref.date }, ofOccurrence)];
}
