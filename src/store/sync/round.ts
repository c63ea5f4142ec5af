import { upgradeRecords } from '@/domain/records/upgrade';
import { type Chunk, chunksNamed, type Contents } from '@/services/sync/chunks';
import type { Pull, SyncStore } from '@/services/sync/types';
import type { RecordStore } from '@/store/records/types';
import type { Patch } from '@/types/records';
import type { Instant } from '@/types/time';

import type { Progress } from './progress';

/** What the steps of one round share. They change `progress` in place. */
export interface Round {
  recordStore: RecordStore;
  store: SyncStore;
  /** Each device sends a cloud its own changes. The local copy is sent everyone's. */
  isCloud: boolean;
  at: Instant;
  pulled: Pull;
  progress: Progress;
  saveProgress(): Promise<void>;
}

export const totalSpent = ({ store }: RecordStore): number => store.getState().data.totals.spent;

/** The chunks that this device has merged and can read again. */
export const usableChunks = ({ progress: { cursor, obsolete } }: Round): Chunk[] =>
  chunksNamed(Object.keys(cursor.known)).filter(({ id, name }) => !(id in cursor.missing) && !obsolete.includes(name));

export function recordsIn({ recordStore }: Round, chunks: Contents[]): Patch[] {
  const current = chunks.flatMap((chunk) => (chunk.format === 2 ? chunk.records : []));
  const old = chunks.flatMap((chunk) => (chunk.format === 1 ? chunk.records : []));
  if (old.length === 0) return current;
  return [...upgradeRecords(old, [...recordStore.store.getState().data.groups.values()].flat()), ...current];
}

/** Null if one of the chunks cannot be read. That one is then missing, and the next round goes on without it. */
export async function readChunks(round: Round, chunks: Chunk[]): Promise<Patch[] | null> {
  const all: Contents[] = [];
  for (const { id, name } of chunks) {
    const contents = round.pulled.chunks.get(name) ?? (await round.store.reread(name));
    if (!contents) {
      round.progress.cursor.missing[id] = round.at;
      return null;
    }
    all.push(contents);
  }
  return recordsIn(round, all);
}

export const writeChunks = (round: Round, records: readonly Patch[], replaces: Chunk[]): Promise<void> =>
  round.store.push(records, round.progress.cursor, {
    spent: totalSpent(round.recordStore),
    replaces: replaces.map(({ id }) => id),
  });

export function markErased({ progress }: Round, groupIds: string[]): void {
  progress.erasedGroups = [...new Set([...progress.erasedGroups, ...groupIds])];
}

/** The erased records of these groups, by id. */
export async function readTombstones({ recordStore }: Round, groupIds: string[]): Promise<Map<string, Patch>> {
  const stored = (await recordStore.readGroups(groupIds)).flat();
  return new Map(stored.filter(({ erased }) => erased).map((record) => [record.id, record]));
}
