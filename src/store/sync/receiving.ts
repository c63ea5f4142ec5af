import { groupIdOf } from '@/domain/records/groups';
import { holdsWords } from '@/domain/records/words';
import type { RecordStore } from '@/store/records/types';

import { markErased, readTombstones, recordsIn, type Round, totalSpent } from './round';

export function withholdCoins(recordStore: RecordStore, coinsWithheld: number): void {
  if (recordStore.store.getState().device.coinsWithheld !== coinsWithheld) recordStore.commit([], { coinsWithheld });
}

/** Merges what was pulled into the database, in one write. */
export async function receive(round: Round): Promise<void> {
  const { recordStore, progress, pulled, isCloud } = round;
  const chunks = [...pulled.chunks.values()];
  const records = recordsIn(round, chunks);
  if (records.length === 0) return;

  // Erased words are still in the folder if either they or their erasure arrive only now. After the merge neither
  // would stand out, so this is stored first.
  const tombstones = await readTombstones(round, [...new Set(records.map(groupIdOf))]);
  const erased = records.filter((record) => (tombstones.has(record.id) ? holdsWords(record) : record.erased));
  markErased(round, erased.map(groupIdOf));
  if (erased.length > 0) await round.saveProgress();

  // Spending that a chunk reports and no record here shows is in a late chunk, and those coins stay out of the wallet.
  const spent = Math.max(
    totalSpent(recordStore) + recordStore.store.getState().device.coinsWithheld,
    ...chunks.map((chunk) => (chunk.format === 2 ? chunk.spent : 0)),
  );
  const isLate = isCloud && Object.values(pulled.cursor.missing).some((since) => since !== null);
  if (isLate) withholdCoins(recordStore, spent - totalSpent(recordStore));
  const { orphans } = await recordStore.merge([...progress.orphans, ...records], { fromCloud: isCloud });
  if (isLate) withholdCoins(recordStore, Math.max(0, spent - totalSpent(recordStore)));
  progress.orphans = orphans;
}
