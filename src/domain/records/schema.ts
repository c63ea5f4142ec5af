import * as v from 'valibot';

import { TEXT_LIMITS } from '@/constants/limits';
import { exceeds } from '@/domain/text/text';
import type { AnyRecord, Patch } from '@/types/records';

import { rewardId } from './ids';
import { COMMON_FIELDS, IDENTITY, isItemId, KIND_FIELDS, SETTING_VALUES } from './kinds';
import { isWhole } from './patches';
import { isNameless, wordFieldsOf } from './words';

/** A record, or the first field at fault. */
export type Checked<T> = { record: T } | { field: string };

function schemasOf(fields: v.ObjectEntries): Record<'whole' | 'partial', v.GenericSchema> {
  const own = v.object({ ...COMMON_FIELDS, ...fields });
  return {
    whole: v.looseObject({ ...IDENTITY, ...own.entries }),
    partial: v.looseObject({ ...IDENTITY, partial: v.literal(true), ...v.partial(own).entries }),
  };
}

const UNKNOWN_KIND = schemasOf({});
const BY_KIND = new Map(Object.entries(KIND_FIELDS).map(([type, fields]) => [type, schemasOf(fields)]));
const BY_SETTING_ID = new Map(
  Object.entries(SETTING_VALUES).map(([name, value]) => [
    `setting:${name}`,
    schemasOf({ ...KIND_FIELDS.setting, value }),
  ]),
);

/** A record under another id than its own would be counted beside the true one. */
function hasOwnId(record: AnyRecord): boolean {
  const { id } = record;
  switch (record.type) {
    case 'reward':
      return id.startsWith(rewardId('')) && (record.source === 'step') !== (id === rewardId(record.ownerId));
    case 'occurrence':
      return id === `occurrence:${record.ownerId}`;
    case 'proudMark':
      return id === `proud:${record.reason}:${record.ownerId}`;
    case 'find':
      return id === `find:${record.day}`;
    case 'setting':
      return id === `setting:${record.name}`;
    case 'companion':
      return id === `companion:${record.companionId}`;
    case 'purchase':
    case 'placement':
      return id === `${record.type}:${record.decorationId}`;
    case 'treat':
      return id.startsWith('treat:');
    case 'writeOff':
      return id === 'writeOff';
    case 'step':
      return isItemId(id) && id !== record.taskId;
    case 'task':
    case 'focus':
    case 'claim':
    case 'category':
      return isItemId(id);
    default:
      return true;
  }
}

function faultAcrossFields(record: AnyRecord): string | null {
  if (isNameless(record) && record.erased === undefined) return wordFieldsOf(record)[0];
  // Notes that clashed are shown together, which can take them past the limit.
  if (record.type === 'task' && !record.noteVersions && exceeds(record.notes, TEXT_LIMITS.notes)) return 'notes';
  if (record.type === 'reward' && record.keptCoins > record.coins) return 'keptCoins';
  return hasOwnId(record) ? null : 'id';
}

/** Checks a record or a part of one from another device. Unknown kinds, fields and settings pass unchanged. */
export function checkPatch(input: unknown): Checked<Patch> {
  const { type = '', id = '', partial } = (input ?? {}) as { type?: string; id?: string; partial?: unknown };
  const schemas = (type === 'setting' && BY_SETTING_ID.get(id)) || BY_KIND.get(type) || UNKNOWN_KIND;
  const result = v.safeParse(partial === undefined ? schemas.whole : schemas.partial, input, { abortEarly: true });
  if (!result.success) return { field: v.getDotPath(result.issues[0]) ?? 'type' };
  const record = result.output as Patch;
  const field = isWhole(record) && faultAcrossFields(record);
  return field ? { field } : { record };
}

/** The same for a record that has to be whole, as in a backup. */
export function checkRecord(input: unknown): Checked<AnyRecord> {
  const checked = checkPatch(input);
  if ('field' in checked) return checked;
  return isWhole(checked.record) ? { record: checked.record } : { field: 'partial' };
}
