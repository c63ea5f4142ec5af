import { hasClashingNotes } from '@/domain/records/notes';
import { changedFields, patchOf } from '@/domain/records/patches';
import type { Group, Patch } from '@/types/records';

import type { StoredGroup, Writes } from './layout';

const expanded = (writes: Writes): Exclude<Writes, number> => (typeof writes === 'number' ? [writes, {}] : writes);

export const emptyGroup = (id: string): StoredGroup => ({ id, seq: 0, records: [], writes: [] });

/** A stored group after a write, whose number is negative if it came from the cloud. New records come last. */
export function afterWrite(group: StoredGroup, records: Group, write: number): StoredGroup {
  if (records === group.records) return group;
  const seq = Math.abs(write);
  const writes = records.map((record, index): Writes => {
    const before = group.records[index];
    const earlier = group.writes[index];
    if (!before) return write;
    if (before === record) return earlier;
    const [first, fields] = expanded(earlier);
    // Notes that clash can include this device's own, which may not have been sent yet.
    const changed = changedFields(before, record).map((field) => [
      field,
      field === 'notes' && hasClashingNotes(record) ? seq : write,
    ]);
    return [first, { ...fields, ...Object.fromEntries(changed) }];
  });
  return { id: group.id, seq, records, writes };
}

export function patchesSince({ records, writes }: StoredGroup, since: number, ownOnly: boolean): Patch[] {
  const isWanted = (write: number): boolean => (ownOnly ? write : Math.abs(write)) > since;
  return records.flatMap((record, index) => {
    const [first, fields] = expanded(writes[index]);
    if (isWanted(first)) return record;
    const changed = Object.keys(fields).filter((field) => isWanted(fields[field]));
    return changed.length > 0 ? patchOf(record, changed) : [];
  });
}
