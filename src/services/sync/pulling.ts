import { HOUR } from '@/domain/time/calendar';
import type { Instant } from '@/types/time';

import type { ChunkReader } from './chunkReader';
import { chunksNamed, rangeOf, type Chunk, type Contents } from './chunks';
import { highestSeqOf, isRetired, liveIds, mergeManifests, type Manifest } from './manifest';
import type { Cursor, Pull } from './types';

/** Long enough for a listing to catch up, or for a download. */
export const ARRIVAL_MS = HOUR / 6;

const contentsAmong = (results: Map<string, Contents | string>): Map<string, Contents> =>
  new Map([...results].filter((entry): entry is [string, Contents] => typeof entry[1] !== 'string'));

/** Every chunk that the cursor knows may have been compacted away, but the chunks that replaced them name its writers. */
async function isSameStore(read: ChunkReader, listed: Chunk[], { writer, manifest, known }: Cursor): Promise<boolean> {
  const hasHistory = Object.keys(known).length > 0 || Object.keys(manifest).some((other) => other !== writer);
  if (!hasHistory || listed.some((chunk) => chunk.writer in manifest)) return true;
  const newestOfEach = new Map([...listed].sort((a, b) => a.seq - b.seq).map((chunk) => [chunk.writer, chunk]));
  return [...contentsAmong(await read([...newestOfEach.values()])).values()].some(
    (contents) => contents.format === 2 && Object.keys(contents.manifest).some((other) => other in manifest),
  );
}

/** Format 1 has no manifest. Its numbers leave no gaps, so the listing shows what should be there. */
function formatOneManifest(listed: Chunk[], writer: string): Manifest {
  const chunks = listed.filter((chunk) => chunk.writer === writer);
  const wasJoined = (seq: number): boolean => chunks.some((chunk) => chunk.firstSeq <= seq && seq < chunk.seq);
  const live = chunks.flatMap(({ firstSeq, seq }) => [firstSeq - 1, seq]).filter((seq) => seq > 0 && !wasJoined(seq));
  return { [writer]: { highestSeq: Math.max(0, ...live), live } };
}

/** An own chunk that is neither known nor intact was cut short. Its records count as unsent, so it is retired. */
function withoutFailedWrites(manifest: Manifest, writer: string, kept: Chunk[]): Manifest {
  const live = kept.filter((chunk) => chunk.writer === writer).map(({ seq }) => seq);
  const highestSeq = Math.max(highestSeqOf(manifest, writer), ...live);
  return mergeManifests(manifest, { [writer]: { highestSeq, live } });
}

/** Reads the chunks that are new to the cursor or were missing, and works out which are missing now. */
export async function pull(read: ChunkReader, names: string[], since: Cursor, at: Instant): Promise<Pull | null> {
  const listed = chunksNamed(names);
  if (!(await isSameStore(read, listed, since))) return null;

  let results = await read(listed.filter(({ name, id }) => !(name in since.known) || id in since.missing));
  if ([...contentsAmong(results).values()].some(({ format }) => format === 1)) {
    // A routine of format 1 is a chain of tasks through many chunks, so those are only upgraded all together.
    const others = listed.filter(({ name }) => since.known[name] === null && !results.has(name));
    results = new Map([...results, ...(await read(others))]);
  }
  const chunks = contentsAmong(results);
  const failed = listed.filter(({ name }) => results.has(name) && !chunks.has(name));
  const corrupt = failed.filter(({ name }) => results.get(name) === 'corrupt');
  const available = listed.filter((chunk) => !failed.includes(chunk));
  const knownBefore = chunksNamed(Object.keys(since.known));

  let { manifest } = since;
  for (const { name, writer } of listed) {
    const contents = chunks.get(name);
    if (!contents) continue;
    manifest = mergeManifests(manifest, contents.format === 2 ? contents.manifest : formatOneManifest(listed, writer));
  }
  const intact = listed.filter((chunk) => !corrupt.includes(chunk));
  manifest = withoutFailedWrites(manifest, since.writer, [...knownBefore, ...intact]);

  const needed = failed.filter((chunk) => !isRetired(manifest, chunk));
  const missing: Cursor['missing'] = {};
  for (const id of [...liveIds(manifest), ...needed.map((chunk) => chunk.id)]) {
    if (!available.some((chunk) => chunk.id === id)) missing[id] = id in since.missing ? since.missing[id] : at;
  }
  const unusable = failed.filter(({ name }) => results.get(name) !== 'unavailable').map(({ id }) => id);
  const isArriving = Object.entries(missing).some(
    ([id, from]) => from !== null && Math.abs(at - from) < ARRIVAL_MS && !unusable.includes(id),
  );

  const known: Cursor['known'] = {};
  for (const chunk of knownBefore) {
    // A live chunk stays known while it is gone, because this device has its records and can replace it.
    if (!isRetired(manifest, chunk) || available.some(({ name }) => name === chunk.name)) {
      known[chunk.name] = since.known[chunk.name];
    }
  }
  for (const [name, contents] of chunks) {
    if (contents.format === 2) known[name] = rangeOf(contents.records);
    else if (isArriving) chunks.delete(name);
    else known[name] = null;
  }

  const reasons = needed.map(({ name }) => results.get(name));
  return {
    cursor: { writer: since.writer, manifest, known, missing },
    chunks,
    junk: corrupt.filter(({ id }) => typeof missing[id] !== 'number').map(({ name }) => name),
    isArriving,
    unread: (['newer', 'unavailable'] as const).find((reason) => reasons.includes(reason)) ?? null,
  };
}
