import type { CoinEntry, Patch } from '@/types/records';

import { canonical, fieldNames, isSameValue, stampOf, valueOf, withFields, type Field } from './fields';
import { hasNotes, mergeNotes } from './notes';

/** A tie goes to the longer value, so words beat a blank and `deleted: false` beats `true`, and then by content. */
function beats([field, value, stamp]: Field, record: Patch): boolean {
  const present = valueOf(record, field);
  if (present === undefined) return true;
  if (stamp !== stampOf(record, field)) return stamp > stampOf(record, field);
  if (isSameValue(value, present)) return false;
  const [text, presentText] = [canonical(value), canonical(present)];
  return text.length === presentText.length ? text > presentText : text.length > presentText.length;
}

/** Earning counts in the earliest period that any device gave it and spending in the latest, so no merge mints coins. */
function mergePeriods<T extends Patch>(record: T, other: Patch): T {
  const { period: present = 0, ...rest } = record as Partial<CoinEntry>;
  const period = (record.type === 'reward' ? Math.min : Math.max)(present, (other as Partial<CoinEntry>).period ?? 0);
  return period === present ? record : ({ ...rest, ...(period > 0 && { period }) } as T);
}

/**
 * The one merge rule: for each field, the highest stamp. It is commutative, associative and idempotent, and returns
 * `record` itself when `other` adds nothing.
 */
export function mergeRecord<T extends Patch>(record: T, other: Patch): T {
  // Only a damaged file gives one id to two kinds, and their fields must not mix.
  if (record.type !== other.type) return record;
  const mergesNotes = hasNotes(record) && hasNotes(other);
  const winners = fieldNames(other)
    .map((field): Field => [field, valueOf(other, field), stampOf(other, field)])
    .filter((field) => field[1] !== undefined && !(mergesNotes && field[0] === 'notes') && beats(field, record));
  let merged = mergePeriods(withFields(record, winners), other);
  if (hasNotes(merged) && hasNotes(other)) {
    if (mergesNotes) merged = mergeNotes(merged, other);
    else if (other.noteVersions) merged = { ...merged, noteVersions: other.noteVersions };
  }
  if (!('partial' in merged) || 'partial' in other) return merged;
  const { partial: _, ...whole } = merged;
  return whole as unknown as T;
}
