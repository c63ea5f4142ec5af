/**
 * Which chunks a folder should hold. Each writer numbers its chunks from 1. A number up to `highestSeq` that is not in
 * `live` is retired: other chunks have its records, so nobody misses it.
 */
export type Manifest = Record<string, WriterEntry>;

interface WriterEntry {
  highestSeq: number;
  live: number[];
}

const NO_CHUNKS: WriterEntry = { highestSeq: 0, live: [] };

export const chunkId = (writer: string, seq: number): string => `${writer}.${seq}`;

export const highestSeqOf = (manifest: Manifest, writer: string): number => manifest[writer]?.highestSeq ?? 0;

export const liveIds = (manifest: Manifest): string[] =>
  Object.entries(manifest).flatMap(([writer, { live }]) => live.map((seq) => chunkId(writer, seq)));

export const isRetired = (manifest: Manifest, { writer, seq }: { writer: string; seq: number }): boolean =>
  seq <= highestSeqOf(manifest, writer) && !manifest[writer].live.includes(seq);

/** A chunk that either side has retired stays retired. */
export function mergeManifests(a: Manifest, b: Manifest): Manifest {
  const merged = { ...a };
  for (const [writer, theirs] of Object.entries(b)) {
    const ours = a[writer] ?? NO_CHUNKS;
    const isLive = (seq: number): boolean => !isRetired(a, { writer, seq }) && !isRetired(b, { writer, seq });
    merged[writer] = {
      highestSeq: Math.max(ours.highestSeq, theirs.highestSeq),
      live: [...new Set([...ours.live, ...theirs.live])].filter(isLive),
    };
  }
  return merged;
}

export function withNextChunk(manifest: Manifest, writer: string): Manifest {
  const { highestSeq, live } = manifest[writer] ?? NO_CHUNKS;
  return { ...manifest, [writer]: { highestSeq: highestSeq + 1, live: [...live, highestSeq + 1] } };
}

export const withRetired = (manifest: Manifest, ids: string[]): Manifest =>
  Object.fromEntries(
    Object.entries(manifest).map(([writer, { highestSeq, live }]) => [
      writer,
      { highestSeq, live: live.filter((seq) => !ids.includes(chunkId(writer, seq))) },
    ]),
  );
