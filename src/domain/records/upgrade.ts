import { firstReleaseOrder } from '@/domain/lists/order';
import { upgradeRoutines } from '@/domain/routines/upgrade';
import type { AnyRecord, Step } from '@/types/records';

import { canonical, withFields } from './fields';
import { checkRecord, type Checked } from './schema';
import { DEFAULT_STAMP } from './versions';

type V1Step = Omit<Step, 'order'> & { order: number };

/** Format 1 had one stamp for a whole record, numbered steps, and routines as chains of copied tasks. */
export type V1Record = Exclude<AnyRecord, Step> | V1Step;

/** In a fractional index, `f` starts a whole number of six digits. */
const upgradeStep = (step: V1Step): Step => ({ ...step, order: `f${step.order.toString(36).padStart(6, '0')}` });

export function checkV1Record(input: unknown): Checked<V1Record> {
  const step = input as V1Step | null;
  if (step?.type !== 'step') return checkRecord(input) as Checked<V1Record>;
  if (!Number.isInteger(step.order) || step.order < 0) return { field: 'order' };
  const checked = checkRecord(upgradeStep(step));
  return 'field' in checked ? checked : { record: step };
}

/** Format 1's merge rule. */
function isNewer(record: V1Record, than: V1Record): boolean {
  if (record.updatedAt !== than.updatedAt) return record.updatedAt > than.updatedAt;
  return record.deleted === than.deleted ? canonical(record) > canonical(than) : than.deleted;
}

function upgradeRecord(record: V1Record): AnyRecord {
  if (record.type === 'step') return upgradeStep(record);
  if (record.type === 'task') return { ...record, order: firstReleaseOrder(record) };
  // Choosing an outfit before the name had arrived stored an empty name, which must not replace the real one.
  if (record.type === 'companion' && !record.nickname) return withFields(record, [['nickname', '', DEFAULT_STAMP]]);
  return record;
}

/**
 * The one upgrade from format 1, for the database, backups and sync files. It reads no clock, so the same records give
 * the same result on every device. `known` lets the end of a routine's chain find the routine that it already became.
 */
export function upgradeRecords(records: readonly V1Record[], known: AnyRecord[] = []): AnyRecord[] {
  const newest = new Map<string, V1Record>();
  for (const record of records) {
    const other = newest.get(record.id);
    if (!other || isNewer(record, other)) newest.set(record.id, record);
  }
  return upgradeRoutines([...newest.values()].map(upgradeRecord), known);
}
