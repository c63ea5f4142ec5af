import { DAYS_UNTIL_ERASED } from '@/domain/records/erasure';
import { wordsOf } from '@/domain/records/words';
import { daysBetween } from '@/domain/time/calendar';
import type { AnyRecord } from '@/types/records';
import type { Day } from '@/types/time';

import { encode, readTexts, removeKeys, tryDecode, type KeyValues } from './encoding';
import { PREFIX } from './layout';
import { Transaction } from './transaction';

/** Drops the entries, at any depth, whose keys name one of these records, such as the draft of a task's notes. */
const withoutEntriesFor = (value: unknown, ids: string[]): unknown =>
  JSON.parse(JSON.stringify(value, (key, inner: unknown) => (ids.some((id) => key.includes(id)) ? undefined : inner)));

/** Removes the traces of erased records outside the pages. A quarantined value cannot be edited, so it goes whole. */
export async function scrubValues(storage: KeyValues, erased: AnyRecord[]): Promise<void> {
  if (erased.length === 0) return;
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(PREFIX.value) || key.startsWith(PREFIX.quarantine),
  );
  const words = erased.flatMap(wordsOf).map((text) => JSON.stringify(text).slice(1, -1));
  for (const [key, text] of Object.entries(await readTexts(storage, keys))) {
    if (text === null) continue;
    const ids = erased.map(({ id }) => id).filter((id) => text.includes(id));
    const value = key.startsWith(PREFIX.value) ? tryDecode(text) : undefined;
    if (value !== undefined) {
      if (ids.length > 0) await storage.setMany({ [key]: encode(withoutEntriesFor(value, ids)) });
    } else if (ids.length > 0 || words.some((word) => text.includes(word))) await storage.removeMany([key]);
  }
}

/** A quarantined page can hold deleted tasks that nothing else knows of, so it is kept no longer than they would be. */
export async function expireQuarantine(storage: KeyValues, today: Day): Promise<void> {
  const transaction = await Transaction.begin(storage);
  const { quarantinedOn } = transaction.head;
  if (!quarantinedOn || Math.abs(daysBetween(quarantinedOn, today)) < DAYS_UNTIL_ERASED) return;
  await removeKeys(
    storage,
    (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX.quarantine)),
  );
  transaction.changeHead({ quarantinedOn: undefined });
  await transaction.write();
}
