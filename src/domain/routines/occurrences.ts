import type { Groups } from '@/domain/records/data';
import { perGroup } from '@/domain/records/groups';
import { rewardId } from '@/domain/records/ids';
import { partsOf } from '@/domain/tasks/parts';
import { laterDay } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Day, Instant } from '@/types/time';

import { firstDateOf } from './dates';
import { isRoutine, splitId } from './ids';

/** An occurrence that nobody has acted on. It needs no record. */
export const UNTOUCHED = {
  movedTo: null,
  snoozedUntil: null,
  skippedAt: null,
  heldOn: null,
  closedAs: null,
  title: '',
  dueTime: null,
  categoryId: null,
} as const;

/** A routine on one date. */
export interface OccurrenceRef {
  routine: Task;
  date: Day;
}

/** Null unless the id belongs to a routine that is not deleted. The routine's own id names its first occurrence. */
export function occurrenceOf(groups: Groups, id: string): OccurrenceRef | null {
  const own = partsOf(groups.get(id)).task;
  if (own) return isRoutine(own) ? { routine: own, date: firstDateOf(own) } : null;
  const [routineId, date] = splitId(id);
  const routine = partsOf(groups.get(routineId)).task;
  return routine && date ? { routine, date } : null;
}

/** What the user did on one date, as far as it decides which occurrence is open. */
export interface Mark {
  routineId: string;
  date: Day;
  /** The date that it stands on, or stood on when it was closed. */
  standsOn: Day;
  /** It also stands in for the routine's dates up to this one, because it was moved past them. */
  through: Day;
  /** When it was finished or skipped. */
  closedAt: Instant | null;
  finished: boolean;
  heldOn: Day | null;
}

const markOf = perGroup((group): Mark | null => {
  const { task, occurrence, rewards } = partsOf(group);
  if (task && isRoutine(task)) {
    // One device finished the task while another gave it a repeat.
    const closedAt = rewards.get(rewardId(task.id))?.at;
    if (closedAt === undefined) return null;
    const date = firstDateOf(task);
    return { routineId: task.id, date, standsOn: date, through: date, closedAt, finished: true, heldOn: null };
  }
  if (!occurrence) return null;
  const [routineId, date] = splitId(occurrence.ownerId);
  if (!date) return null;
  const reward = rewards.get(rewardId(occurrence.ownerId));
  const closedAt = reward?.at ?? occurrence.skippedAt;
  const standsOn = (closedAt === null ? occurrence.movedTo : occurrence.closedAs) ?? date;
  const through = laterDay(date, standsOn);
  return { routineId, date, standsOn, through, closedAt, finished: reward !== undefined, heldOn: occurrence.heldOn };
});

const marksByRoutine = new WeakMap<Groups, Map<string, Mark[]>>();

/** A routine's marks in memory. An occurrence is not archived until the next is due, so none that counts is missing. */
export function marksOf(groups: Groups, routineId: string): Mark[] {
  let index = marksByRoutine.get(groups);
  if (!index) {
    marksByRoutine.set(groups, (index = new Map<string, Mark[]>()));
    for (const group of groups.values()) {
      const mark = markOf(group);
      if (!mark) continue;
      const marks = index.get(mark.routineId);
      if (marks) marks.push(mark);
      else index.set(mark.routineId, [mark]);
    }
  }
  return index.get(routineId) ?? [];
}

export const covers = (mark: Mark, date: Day): boolean => mark.date <= date && date <= mark.through;

export const isClosed = (marks: Mark[], date: Day): boolean =>
  marks.some((mark) => mark.closedAt !== null && covers(mark, date));

export const isFinished = (marks: Mark[], date: Day): boolean =>
  marks.some((mark) => mark.finished && covers(mark, date));

/** The routine's latest finish among those in memory. */
export const lastDoneAt = (groups: Groups, routineId: string): Instant | null =>
  marksOf(groups, routineId).reduce<Instant | null>(
    (latest, { finished, closedAt }) => (finished ? Math.max(latest ?? 0, closedAt ?? 0) : latest),
    null,
  );
