import type { Patch } from '@/types/records';

import { encodeChunk, inBatches, rangeOf } from './chunks';
import { chunkId, highestSeqOf, withNextChunk, withRetired } from './manifest';
import type { Cursor, Folder, PushOptions } from './types';

export async function push(
  folder: Folder,
  records: readonly Patch[],
  cursor: Cursor,
  { spent, replaces }: PushOptions,
): Promise<void> {
  const { writer } = cursor;
  for (const { batch, isLast } of inBatches(records)) {
    const written = withRetired(withNextChunk(cursor.manifest, writer), isLast ? replaces : []);
    const seq = highestSeqOf(written, writer);
    // Each chunk but the last announces the next, so that a reader can tell an upload that broke off.
    const manifest = isLast ? written : withNextChunk(written, writer);
    const [name, text] = encodeChunk(writer, seq, { manifest, spent }, batch);

    // A write that fails may have landed all the same, so its number is not used again.
    cursor.manifest = withRetired(withNextChunk(cursor.manifest, writer), [chunkId(writer, seq)]);
    await folder.write(name, text);
    cursor.manifest = written;
    cursor.known[name] = rangeOf(batch);
  }
}
