import type { Pull, SyncStore } from '@/services/sync/types';
import type { RecordStore } from '@/store/records/types';
import type { Instant } from '@/types/time';
import { createQueue } from '@/utils/queue';

import { dropErasedWords, dropOldVersions, joinSmallChunks, removeObsolete } from './compaction';
import { type FormatOneProgress, newProgress, type Progress, progressFrom } from './progress';
import { receive, withholdCoins } from './receiving';
import { type Round, usableChunks } from './round';
import { send } from './sending';

export interface Outcome {
  /** Every change was sent, and no chunk is being waited for. */
  inSync: boolean;
  /** With `otherAccount`, nothing was merged or sent. */
  problem: 'otherAccount' | Pull['unread'];
}

/** Keeps one store in sync with the database. Its calls run one at a time, and reject when either of the two fails. */
export interface Replicator {
  run(): Promise<Outcome>;
  /** The next round reads everything again, and sends whatever the store lacks. */
  readAgain(): Promise<void>;
  /** The same, and the next round accepts the store whichever account it belongs to. */
  forget(): Promise<void>;
  inSyncAt(): Promise<Instant | null>;
}

interface Options extends Pick<Round, 'isCloud'> {
  name: string;
  now(): Instant;
}

export function createReplicator(
  recordStore: RecordStore,
  store: SyncStore,
  { name, isCloud, now }: Options,
): Replicator {
  const key = `sync/${name}`;
  const load = async (): Promise<Progress> =>
    progressFrom(await recordStore.readValue<Progress | FormatOneProgress>(key));
  const save = (progress: Progress): Promise<void> => recordStore.writeValue(key, progress);

  async function run(): Promise<Outcome> {
    const at = now();
    const progress = await load();
    const pulled = await store.pull(progress.cursor, at);
    if (!pulled) return { inSync: false, problem: 'otherAccount' };

    const round: Round = { recordStore, store, isCloud, at, pulled, progress, saveProgress: () => save(progress) };
    await receive(round);
    progress.cursor = pulled.cursor;
    try {
      const { manifest } = progress.cursor;
      const earlierChunks = usableChunks(round);
      await send(round);
      await dropErasedWords(round, earlierChunks);
      // Only a device that has just written tidies up, so that all of them do not start at once.
      if (progress.cursor.manifest !== manifest) {
        await dropOldVersions(round);
        await joinSmallChunks(round);
      }
      await removeObsolete(round);

      const inSync = Object.values(progress.cursor.missing).every((since) => since === null);
      if (inSync) progress.inSyncAt = at;
      if (inSync && isCloud) withholdCoins(recordStore, 0);
      return { inSync, problem: pulled.unread };
    } finally {
      await save(progress);
    }
  }

  const enqueue = createQueue();
  return {
    run: () => enqueue(run),
    readAgain: () =>
      enqueue(async () => {
        const { cursor, inSyncAt } = await load();
        await save(newProgress(cursor.manifest, inSyncAt));
      }),
    forget: () => enqueue(() => save(newProgress())),
    inSyncAt: async () => (await load()).inSyncAt,
  };
}
