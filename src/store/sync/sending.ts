import { groupIdOf, mergeGroup } from '@/domain/records/groups';
import { diff } from '@/domain/records/patches';
import { HOUR } from '@/domain/time/calendar';
import { chunksNamed } from '@/services/sync/chunks';
import { isRetired } from '@/services/sync/manifest';
import { ARRIVAL_MS } from '@/services/sync/pulling';
import type { Patch } from '@/types/records';
import { forEachYielding } from '@/utils/yielding';

import { markErased, readChunks, usableChunks, writeChunks, type Round } from './round';

/** After this a chunk may never come, as when its phone was lost, and nothing waits for it any more. */
const GIVE_UP_MS = 24 * HOUR;

async function readChanges(round: Round, since: number, ownOnly: boolean): Promise<{ records: Patch[]; seq: number }> {
  const changes = await round.recordStore.changes(since, ownOnly);
  markErased(round, changes.records.filter(({ erased }) => erased).map(groupIdOf));
  return changes;
}

/** The ids of the missing chunks that were waited for long enough. One that this device can replace needs less time. */
function overdueIds({ progress: { cursor }, at }: Round): string[] {
  const knownIds = chunksNamed(Object.keys(cursor.known)).map(({ id }) => id);
  return Object.entries(cursor.missing)
    .filter(
      ([id, since]) => since !== null && Math.abs(at - since) >= (knownIds.includes(id) ? ARRIVAL_MS : GIVE_UP_MS),
    )
    .map(([id]) => id);
}

/**
 * Compares the whole database with the whole folder, and sends what the folder lacks. It needs no memory of earlier
 * attempts, so it also resumes a first sync and replaces lost chunks.
 */
async function reconcile(round: Round, lostIds: string[]): Promise<void> {
  const { progress } = round;
  const { cursor } = progress;
  const live = usableChunks(round).filter((chunk) => !isRetired(cursor.manifest, chunk));
  const inChunks = await readChunks(round, live);
  if (!inChunks) return;
  const inFolder = new Map(mergeGroup<Patch>([], inChunks).map((record) => [record.id, record]));

  const { records, seq } = await readChanges(round, 0, false);
  const lacking: Patch[] = [];
  await forEachYielding([...records, ...progress.orphans], (record) => {
    const patch = diff(record, inFolder.get(record.id));
    if (patch) lacking.push(patch);
  });

  // A chunk that was never read here stays in the manifest, so that a device which did read it will replace it.
  const replaced = chunksNamed(Object.keys(cursor.known)).filter(({ id }) => lostIds.includes(id));
  if (lacking.length > 0 || replaced.length > 0) await writeChunks(round, lacking, replaced);
  for (const id of lostIds) cursor.missing[id] = null;
  progress.sentSeq = seq;
}

export async function send(round: Round): Promise<void> {
  const { progress, pulled, isCloud } = round;
  if (progress.sentSeq !== null) {
    const { records, seq } = await readChanges(round, progress.sentSeq, isCloud);
    if (records.length > 0) await writeChunks(round, records, []);
    progress.sentSeq = seq;
  }
  const lostIds = overdueIds(round);
  // What is still arriving may be the very history that would be uploaded.
  if ((progress.sentSeq === null || lostIds.length > 0) && !pulled.isArriving) await reconcile(round, lostIds);
}
