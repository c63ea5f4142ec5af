import { isRoutine } from '@/domain/routines/ids';
import { utcDayOf } from '@/domain/time/calendar';
import type { Group, Occurrence, Patch, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { valueOf } from './fields';
import { mergeRecord } from './merge';
import { awaitsErasure } from './words';

/** The group of settings, categories, companions and possessions. */
export const PROFILE = 'profile';

/** A kind that is added later must name its group in `ownerId`, so that older releases store it in the same one. */
export function groupIdOf(record: Patch): string {
  switch (record.type) {
    case 'task':
    case 'focus':
    case 'claim':
    case 'find':
      return record.id;
    default:
      return (valueOf(record, record.type === 'step' ? 'taskId' : 'ownerId') as string | undefined) ?? PROFILE;
  }
}

export function byGroup<T extends Patch>(records: Iterable<T>): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const id = groupIdOf(record);
    const group = groups.get(id);
    if (group) group.push(record);
    else groups.set(id, [record]);
  }
  return groups;
}

/** Keeps each record at its index, and returns the very same group when `incoming` adds nothing. */
export function mergeGroup<T extends Patch>(group: readonly T[], incoming: readonly T[]): readonly T[] {
  if (incoming.length === 0) return group;
  const merged = new Map(group.map((record) => [record.id, record]));
  let changed = false;
  for (const record of incoming) {
    const current = merged.get(record.id);
    const next = current ? mergeRecord(current, record) : record;
    merged.set(record.id, next);
    changed ||= next !== current;
  }
  return changed ? [...merged.values()] : group;
}

/** The record that the user sees the group as. Deleting it deletes the rest. */
export const ownerOf = (group: Group): Task | Occurrence | undefined =>
  group.find((record) => record.type === 'task') ?? group.find((record) => record.type === 'occurrence');

const latest = (days: (Day | null)[]): Day => days.reduce<Day>((last, day) => (day && day > last ? day : last), '');

/**
 * The last day on which a group is needed without asking for history, or null while it is in use. Deleted words count
 * as in use until they are erased, so that listing and erasing them reads no history.
 */
export function closingDay(group: Group): Day | null {
  if (group.some(awaitsErasure)) return null;
  const rewards = group.filter((record) => record.type === 'reward').filter(({ deleted }) => !deleted);
  const lastPaid = latest(rewards.map(({ day }) => day));
  const task = group.find((record) => record.type === 'task');
  if (task && !task.deleted) {
    return !isRoutine(task) && rewards.some(({ source }) => source === 'task') ? lastPaid : null;
  }
  for (const record of group) {
    if (record.type === 'occurrence') return latest([record.keepUntil, record.movedTo, record.closedAs, lastPaid]);
    if (record.type === 'focus') return lastPaid || utcDayOf(record.endedAt);
    if (record.type === 'claim' || (record.type === 'find' && record.opened)) return record.day;
  }
  return task ? lastPaid || utcDayOf(task.createdAt) : null;
}

/** Groups never change in place, so whatever is worked out from one can be kept for as long as it lives. */
export function perGroup<T>(derive: (group: Group) => T): (group: Group) => T {
  const known = new WeakMap<Group, T>();
  return (group) => {
    let value = known.get(group);
    if (value === undefined) known.set(group, (value = derive(group)));
    return value;
  };
}
