import type { AnyRecord } from '@/types/records';

import { currentVersion, type Context } from './data';
import { DEFAULT_STAMP, edited, userStamp } from './versions';

export type Unstamped<T> = T extends AnyRecord ? Omit<T, 'updatedAt' | 'deleted'> : never;

/** Writes all these fields of a record with a fixed id, whether or not it was stored before. */
export function put({ data, now }: Context, fields: Unstamped<AnyRecord>, stamp = userStamp): AnyRecord {
  const record = { ...fields, updatedAt: 0, deleted: false };
  return { ...record, updatedAt: stamp(now.at, currentVersion(data, record)) };
}

/** Edits a record with a fixed id. If it has to be made first, its `defaults` lose to any other device's values. */
export function upsert<T extends AnyRecord>({ data, now }: Context, defaults: Unstamped<T>, changes: Partial<T>): T {
  const blank = { ...defaults, updatedAt: DEFAULT_STAMP, deleted: false } as unknown as T;
  return edited(currentVersion(data, blank) ?? blank, changes, now.at);
}
