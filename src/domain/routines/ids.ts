import type { Task } from '@/types/records';
import type { Day } from '@/types/time';

const DATED = /^(.+)_(\d{4}-\d\d-\d\d)$/;

/** The id of a routine, or of one of its steps, on one date. It is the same on every device. */
export const datedId = (id: string, date: Day): string => `${id}_${date}`;

/** The record and the date that an id names. The date is null for a record's own id. */
export function splitId(id: string): [recordId: string, date: Day | null] {
  const match = DATED.exec(id);
  return match ? [match[1], match[2]] : [id, null];
}

/** A stopped routine is still one: it keeps its last occurrence, so that a tick from another device finds it. */
export const isRoutine = (task: Task): boolean => task.repeat !== null || Boolean(task.lastDate);
