import { newId } from '@/domain/records/ids';
import type { Manifest } from '@/services/sync/manifest';
import type { Cursor } from '@/services/sync/types';
import type { Patch } from '@/types/records';
import type { Instant } from '@/types/time';

/** How far this device has come with one store. It is kept in the database between rounds. */
export interface Progress {
  cursor: Cursor;
  /** The database's last write that was sent, or null until the store has had all that this device has. */
  sentSeq: number | null;
  /** Changes to records that have not arrived themselves. */
  orphans: readonly Patch[];
  /** Groups whose erased words may still be in a chunk. */
  erasedGroups: string[];
  /** Files that were replaced and have yet to be removed. */
  obsolete: string[];
  /** The size past which the folder is rewritten, and when that was worked out. */
  sizeLimit: { bytes: number; at: Instant };
  inSyncAt: Instant | null;
}

export interface FormatOneProgress {
  cursor: { heard: Record<string, number> };
  levelAt: Instant | null;
}

/** A new writer that has read nothing. With a manifest it can still tell its own account from another. */
export const newProgress = (manifest: Manifest = {}, inSyncAt: Instant | null = null): Progress => ({
  cursor: { writer: newId().slice(-12), manifest, known: {}, missing: {} },
  sentSeq: null,
  orphans: [],
  erasedGroups: [],
  obsolete: [],
  sizeLimit: { bytes: 0, at: 0 },
  inSyncAt,
});

export function progressFrom(stored: Progress | FormatOneProgress | null): Progress {
  if (!stored) return newProgress();
  if ('sentSeq' in stored) return stored;
  const writers = Object.keys(stored.cursor.heard);
  return newProgress(Object.fromEntries(writers.map((name) => [name, { highestSeq: 0, live: [] }])), stored.levelAt);
}
