import { isRoutine } from '@/domain/routines/ids';
import { HOUR } from '@/domain/time/calendar';
import type { AnyRecord, Group, Occurrence, Patch, Task } from '@/types/records';
import type { Instant } from '@/types/time';

import type { Context, Groups } from './data';
import { stampOf, valueOf, withFields } from './fields';
import { ownerOf } from './groups';
import { mergeRecord } from './merge';
import { hasErasedNotes, hasNotes, withNotesOf, withoutNotes } from './notes';
import { edited, timeOf } from './versions';
import { awaitsErasure, holdsWords, isNameless, wordFieldsOf } from './words';

export const DAYS_UNTIL_ERASED = 30;

/** Stamped just above the values that it replaces: the same on every device, and below any edit by the user. */
const amended = <T extends AnyRecord>(record: T, changes: [field: string, value: unknown][]): T =>
  withFields(
    record,
    changes.map(([field, value]) => [field, value, stampOf(record, field) + 1]),
  );

/** A task's notes are left out, since they have versions of their own. */
const filledFields = (record: Patch): string[] =>
  wordFieldsOf(record).filter((field) => valueOf(record, field) && !(field === 'notes' && hasNotes(record)));

export function erased<T extends AnyRecord>(record: T): T {
  if (!holdsWords(record)) return record;
  const blank = amended(record, [['erased', true], ...filledFields(record).map((field): [string, ''] => [field, ''])]);
  return hasNotes(blank) && blank.notes ? withoutNotes(blank) : blank;
}

/** Deleted and erased at once, for something that should seem never to have been made. */
export const discarded = <T extends AnyRecord>(record: T, at: Instant): T =>
  erased(edited(record, { deleted: true } as Partial<T>, at));

/** An erased record, with the words that `copy` still has. */
function unerased<T extends AnyRecord>(record: T, copy: Patch): T {
  const missing = filledFields(copy).filter((field) => !valueOf(record, field));
  const words = missing.map((field): [string, unknown] => [field, valueOf(copy, field)]);
  const filled = amended(record, [['erased', false], ...words]);
  return hasNotes(filled) && hasNotes(copy) ? withNotesOf(filled, copy) : filled;
}

export const isErased = (record: AnyRecord | undefined): boolean => Boolean(record?.deleted && record.erased);

const mapGroup = (group: Group, change: (record: AnyRecord) => AnyRecord): Group => {
  const changed = group.map(change);
  return changed.every((record, index) => record === group[index]) ? group : changed;
};

/**
 * Mends a group in which an erasure met other devices' edits. Words that arrive for something erased are erased too,
 * and something that was brought back meanwhile takes its words from `versions`, the records that went into the merge.
 */
export function settleErasure(group: Group, versions: readonly Patch[]): Group {
  if (group.every((record) => record.erased === undefined)) return group;
  const ownerErased = isErased(ownerOf(group));
  return mapGroup(group, (record) => {
    if (ownerErased || isErased(record)) return erased(record);
    const copies = versions.filter((version) => version.id === record.id && holdsWords(version));
    const lostNotes = hasErasedNotes(record) && copies.some((copy) => valueOf(copy, 'notes'));
    if (copies.length === 0 || !(record.erased || isNameless(record) || lostNotes)) return record;
    const filled = unerased(record, copies.reduce(mergeRecord));
    return isNameless(filled) ? record : filled;
  });
}

/**
 * Whether this is an erased routine, whose finished dates go with it. Format 1 deleted only the open copy and left the
 * others in Done, so a deletion from then, which has no stamp of its own, spares them.
 */
export function erasesOccurrences(group: Group): boolean {
  const task = ownerOf(group);
  if (task?.type !== 'task' || !isErased(task) || !(isRoutine(task) || task.firstDate)) return false;
  return stampOf(task, 'deleted') > task.updatedAt;
}

/** One date of a routine that has been erased. A date that was reopened as a task of its own is left alone. */
export function erasedOccurrence(group: Group): Group {
  const owner = ownerOf(group);
  if (owner?.type !== 'occurrence' || !group.some(holdsWords)) return group;
  return mapGroup(group, (record) => erased(record === owner ? amended(owner, [['deleted', true]]) : record));
}

export const deletedAt = (record: AnyRecord): Instant => timeOf(stampOf(record, 'deleted'));

export const erasureDueAt = (record: AnyRecord): Instant => deletedAt(record) + DAYS_UNTIL_ERASED * 24 * HOUR;

/** Tasks, routines and finished occurrences that can still be brought back, the latest first. */
export const recentlyDeleted = (groups: Groups): (Task | Occurrence)[] =>
  [...groups.values()]
    .flatMap((group) => ownerOf(group) ?? [])
    .filter(awaitsErasure)
    .sort((a, b) => deletedAt(b) - deletedAt(a) || (a.id < b.id ? -1 : 1));

export function undelete({ data, now }: Context, groupId: string): AnyRecord[] {
  const owner = ownerOf(data.groups.get(groupId) ?? []);
  return owner && awaitsErasure(owner) ? [edited<AnyRecord>(owner, { deleted: false }, now.at)] : [];
}

/** Erases the deleted records that are due, and with a group's owner the whole group. */
function eraseIn(group: Group, isDue: (record: AnyRecord) => boolean): AnyRecord[] {
  const due = group.filter((record) => awaitsErasure(record) && isDue(record));
  return (due.some((record) => record === ownerOf(group)) ? group.filter(holdsWords) : due).map(erased);
}

export const eraseNow = ({ data }: Context, groupIds: string[]): AnyRecord[] =>
  groupIds.flatMap((id) => eraseIn(data.groups.get(id) ?? [], () => true));

export const eraseExpired = (groups: Groups, at: Instant): AnyRecord[] =>
  [...groups.values()].flatMap((group) => eraseIn(group, (record) => erasureDueAt(record) <= at));
