import { mergeGroup } from '@/domain/records/groups';
import { holdsWords } from '@/domain/records/words';
import { HOUR } from '@/domain/time/calendar';
import { bytesOf, CHUNK_BYTES, keyOf, type Chunk } from '@/services/sync/chunks';
import type { Patch } from '@/types/records';
import { forEachYielding } from '@/utils/yielding';

import { readChunks, readTombstones, usableChunks, writeChunks, type Round } from './round';

/** Chunks are joined with others of about their size, so that each record is rewritten only a few times. */
const SIZE_CLASSES = [
  { from: 0, to: CHUNK_BYTES / 32 },
  { from: CHUNK_BYTES / 32, to: CHUNK_BYTES / 2 },
];
const CHUNKS_PER_JOIN = 16;

/** The folder may grow to this many times its records' size, plus the slack. Escaping can double that size again. */
const MAX_GROWTH = 1.4;
const SLACK_BYTES = 512 * 1024;
/** Measuring reads all of history. It has to be repeated because records can shrink. */
const MEASURE_EVERY_MS = 7 * 24 * HOUR;

const totalBytes = (chunks: Chunk[]): number => chunks.reduce((total, { bytes }) => total + bytes, 0);

/**
 * Any device may replace any chunk, a retired phone's included. The new chunks hold all that the old ones did and are
 * written first, so two devices that do this at once leave records twice and lose none.
 */
async function replace(round: Round, chunks: Chunk[], records: Patch[]): Promise<void> {
  await writeChunks(round, mergeGroup<Patch>([], records), chunks);
  round.progress.obsolete.push(...chunks.map(({ name }) => name));
}

async function rewrite(round: Round, chunks: Chunk[]): Promise<boolean> {
  const records = await readChunks(round, chunks);
  if (records) await replace(round, chunks, records);
  return records !== null;
}

/** Rewrites the chunks that may hold an erased group, if one of them still has its words. */
export async function dropErasedWords(round: Round, among: Chunk[]): Promise<void> {
  const { progress } = round;
  if (progress.erasedGroups.length === 0) return;
  const keys = progress.erasedGroups.map(keyOf);
  const chunks = among.filter(({ name }) => {
    const range = progress.cursor.known[name];
    return !range || keys.some((key) => range[0] <= key && key <= range[1]);
  });
  const records = await readChunks(round, chunks);
  if (!records) return;
  const tombstones = await readTombstones(round, progress.erasedGroups);
  if (records.some((record) => tombstones.has(record.id) && holdsWords(record))) {
    const cleaned = records.map((record) => tombstones.get(record.id) ?? record);
    await replace(round, chunks, cleaned);
  }
  progress.erasedGroups = [];
}

export async function joinSmallChunks(round: Round): Promise<void> {
  for (const { from, to } of SIZE_CLASSES) {
    const chunks = usableChunks(round).filter(
      // Chunks of format 1 are only ever rewritten all together.
      ({ name, bytes }) => round.progress.cursor.known[name] && from <= bytes && bytes < to,
    );
    if (chunks.length >= CHUNKS_PER_JOIN) await rewrite(round, chunks);
  }
}

/** Rewrites the whole folder once too much of it is old versions. */
export async function dropOldVersions(round: Round): Promise<void> {
  const { recordStore, progress, at } = round;
  const chunks = usableChunks(round);
  const isMeasured = Math.abs(at - progress.sizeLimit.at) < MEASURE_EVERY_MS;
  if (totalBytes(chunks) <= (isMeasured ? progress.sizeLimit.bytes : SLACK_BYTES)) return;

  let liveBytes = 0;
  await forEachYielding((await recordStore.changes(0, false)).records, (record) => (liveBytes += bytesOf(record)));
  if (totalBytes(chunks) > MAX_GROWTH * liveBytes + SLACK_BYTES) {
    if (!(await rewrite(round, chunks))) return;
    liveBytes = totalBytes(usableChunks(round));
  }
  progress.sizeLimit = { bytes: MAX_GROWTH * liveBytes + SLACK_BYTES, at };
}

/** A removal that fails is tried again in the next round, and holds up nothing. */
export async function removeObsolete({ store, progress, pulled, saveProgress }: Round): Promise<void> {
  const { known } = progress.cursor;
  progress.obsolete = progress.obsolete.filter((name) => name in known);
  // The replacements must be remembered as written before anything depends on them alone.
  if (progress.obsolete.length > 0) await saveProgress();
  for (const name of [...progress.obsolete, ...pulled.junk]) {
    await store.remove(name).then(
      () => delete known[name],
      () => {},
    );
  }
}
