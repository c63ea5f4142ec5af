import type { AnyRecord, PartialRecord, Patch } from '@/types/records';

import { fieldNames, isSameValue, stampOf, valueOf, withFields } from './fields';
import { mergeRecord } from './merge';
import { haveSameNoteVersions } from './notes';

const GROUP_FIELDS = ['ownerId', 'taskId'];

export const isWhole = (patch: Patch): patch is AnyRecord => !('partial' in patch);

/** The fields in which a later version of a record differs from an earlier one. */
export const changedFields = (before: Patch, after: Patch): string[] =>
  fieldNames(after).filter(
    (field) =>
      !Object.hasOwn(before, field) ||
      stampOf(before, field) !== stampOf(after, field) ||
      !isSameValue(valueOf(before, field), valueOf(after, field)) ||
      (field === 'notes' && !haveSameNoteVersions(before, after)),
  );

/** Just these fields of a record. An erased one stays whole, so that its erasure never arrives without its deletion. */
export function patchOf(record: Patch, fields: string[]): Patch {
  const kept = fieldNames(record).filter((field) => fields.includes(field) || GROUP_FIELDS.includes(field));
  if (record.erased || kept.length === fieldNames(record).length) return record;
  const patch: PartialRecord = { type: record.type, id: record.id, updatedAt: record.updatedAt, partial: true };
  if ('period' in record) patch.period = record.period;
  if ('noteVersions' in record && kept.includes('notes')) patch.noteVersions = record.noteVersions;
  return withFields(
    patch,
    kept.map((field) => [field, valueOf(record, field), stampOf(record, field)]),
  );
}

/** What `patch` has that `known` lacks, or null for nothing. */
export function diff(patch: Patch, known: Patch | undefined): Patch | null {
  if (!known || (isWhole(patch) && !isWhole(known))) return patch;
  const merged = mergeRecord(known, patch);
  return merged === known ? null : patchOf(patch, changedFields(known, merged));
}
