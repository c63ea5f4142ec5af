import type { Context } from '@/domain/records/data';
import { edited } from '@/domain/records/versions';
import { partsOf, type TaskView } from '@/domain/tasks/parts';
import type { AnyRecord, Occurrence, Task } from '@/types/records';

import { lastDateOf } from './dates';
import { occurrenceOf } from './occurrences';
import { changeOccurrence } from './writing';

/** What a finished occurrence remembers of its routine. */
const REMEMBERED = ['title', 'dueTime', 'categoryId', 'notes'] as const;

/**
 * An edit of a finished occurrence carries forward too, except in a field that the routine has changed since: fixing a
 * typo in last month's "Pills 10mg" must not rename today's "Pills 20mg".
 */
function editFinished(context: Context, shown: Task, occurrence: Occurrence, changes: Partial<Task>): AnyRecord[] {
  const ref = occurrenceOf(context.data.groups, shown.id);
  const { deleted = false, snoozedUntil: _, ...carried } = changes;
  const own: Partial<Occurrence> = { deleted };
  for (const field of REMEMBERED) {
    if (!(field in changes) || (ref && field === 'notes' && typeof occurrence.notes !== 'string')) continue;
    Object.assign(own, { [field]: changes[field] });
    if (shown[field] !== ref?.routine[field]) delete carried[field];
  }
  const records: AnyRecord[] = [edited(occurrence, own, context.now.at)];
  // Once a stopped routine's last occurrence is finished, no other row is left from which to delete it.
  if (deleted && ref && !ref.routine.repeat && ref.date === lastDateOf(ref.routine))
    Object.assign(carried, { deleted });
  return ref && Object.keys(carried).length > 0 ? [edited(ref.routine, carried, context.now.at), ...records] : records;
}

/** Sends a snooze to the occurrence, and every other change to its routine. */
export function editOccurrence(context: Context, { task, finish }: TaskView, changes: Partial<Task>): AnyRecord[] {
  const { groups } = context.data;
  const { occurrence } = partsOf(groups.get(task.id));
  if (finish && occurrence) return editFinished(context, task, occurrence, changes);
  const ref = occurrenceOf(groups, task.id);
  if (!ref) return [];
  const { snoozedUntil, ...carried } = changes;
  return [
    ...(Object.keys(carried).length > 0 ? [edited(ref.routine, carried, context.now.at)] : []),
    ...(snoozedUntil === undefined ? [] : [changeOccurrence(context, ref, { snoozedUntil })]),
  ];
}
