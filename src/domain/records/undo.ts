import { NEW_COMPANION } from '@/domain/profile/profile';
import { UNTOUCHED } from '@/domain/routines/occurrences';
import type { AnyRecord } from '@/types/records';

import { currentVersion, type Context, type Data } from './data';
import { discarded } from './erasure';
import { fieldNames, isSameValue, valueOf } from './fields';
import { edited, isUserMade } from './versions';

/** A record as an action left it, and its values before, or null if the action made it. */
export interface Reversal {
  record: AnyRecord;
  before: AnyRecord | null;
}

/** Records that stand for something which exists anyway. Another device may use one too, so Undo never deletes it. */
function untouched(record: AnyRecord): AnyRecord | null {
  if (record.type === 'occurrence') return { ...record, deleted: false, ...UNTOUCHED };
  return record.type === 'companion' ? { ...record, ...NEW_COMPANION } : null;
}

/** Worked out before `records` are committed. What the app made along the way is never taken back. */
export const reversalsOf = (data: Data, records: AnyRecord[]): Reversal[] =>
  records.filter(isUserMade).map((record) => ({ record, before: currentVersion(data, record) ?? untouched(record) }));

/** Touches only the fields that the action changed and that nothing has changed since. */
export function revert({ data, now }: Context, reversals: Reversal[]): AnyRecord[] {
  return reversals.map(({ record, before }) => {
    const current = currentVersion(data, record) ?? record;
    if (!before) return discarded(current, now.at);
    const earlier = fieldNames(record)
      .filter((field) => isSameValue(valueOf(record, field), valueOf(current, field)))
      .map((field) => [field, valueOf(before, field) ?? null]);
    return edited(current, Object.fromEntries(earlier), now.at);
  });
}
