import { utcDayOf } from '@/domain/time/calendar';
import type { AnyRecord, Group } from '@/types/records';
import type { Day } from '@/types/time';

import { isNewer, isUserMade } from './versions';

/** The group of everything that is neither a task nor a focus session. */
export const PROFILE = 'profile';

export function groupIdOf(record: AnyRecord): string {
  switch (record.type) {
    case 'task':
    case 'focus':
      return record.id;
    case 'step':
      return record.taskId;
    case 'reward':
      return record.ownerId;
    default:
      return PROFILE;
  }
}

export function byGroup(records: Iterable<AnyRecord>): Map<string, AnyRecord[]> {
  const groups = new Map<string, AnyRecord[]>();
  for (const record of records) {
    const id = groupIdOf(record);
    const group = groups.get(id);
    if (group) group.push(record);
    else groups.set(id, [record]);
  }
  return groups;
}

/** Returns the very same group when nothing in `incoming` is newer. */
export function mergeGroup(group: Group, incoming: Group): Group {
  if (incoming.length === 0) return group;
  const merged = new Map(group.map((record) => [record.id, record]));
  let changed = false;
  for (const record of incoming) {
    const current = merged.get(record.id);
    if (current && !isNewer(record, current)) continue;
    merged.set(record.id, record);
    changed = true;
  }
  return changed ? [...merged.values()] : group;
}

/** The last day on which a finished or deleted group earned anything, or null while it is still in use. */
export function closingDay(group: Group): Day | null {
  let closed = false;
  let lastDay = '';
  for (const record of group) {
    if (record.type !== 'reward' || record.deleted) continue;
    closed ||= record.source !== 'step';
    if (record.day > lastDay) lastDay = record.day;
  }
  const owner = group.find((record) => record.type === 'task' || record.type === 'focus');
  if (!owner || !(closed || owner.deleted || owner.type === 'focus')) return null;
  // A withdrawn next copy stays at hand, so that making it again is stamped past it whatever the clock says.
  if (owner.deleted && !isUserMade(owner) && !closed) return null;
  return lastDay || utcDayOf(owner.type === 'task' ? owner.createdAt : owner.endedAt);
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
