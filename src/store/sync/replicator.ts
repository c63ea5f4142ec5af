import { mergeGroup } from '@/domain/records/groups';
import { isNewer } from '@/domain/records/versions';
import { movesCoinsOut } from '@/domain/rewards/spending';
import { HOUR } from '@/domain/time/calendar';
import { newCursor } from '@/services/sync/folderStore';
import type { Cursor, SyncStore } from '@/services/sync/types';
import type { RecordStore } from '@/store/records/createRecordStore';
import { routineMends } from '@/store/routines/mergeRepair';
import type { AnyRecord } from '@/types/records';
import type { Instant } from '@/types/time';
import { createQueue } from '@/utils/queue';

/** `waiting` and `newer` are rounds that left a piece for later. `otherAccount` neither read nor wrote anything. */
export type Outcome = 'level' | 'waiting' | 'newer' | 'otherAccount';

/** Keeps one store level with the recordStore. Its calls run one at a time, and reject when the store or storage fails. */
export interface Replicator {
  run(): Promise<Outcome>;
  /** The next round reads everything again, and sends whatever the store lacks. */
  readAgain(): Promise<void>;
  /** The same, as a new writer that remembers nothing of the store. */
  forget(): Promise<void>;
  levelAt(): Promise<Instant | null>;
}

interface Progress {
  cursor: Cursor;
  /** The last write that was sent, or null until the store has had all that this device has. */
  sent: number | null;
  /** Spending that waits for the pieces before it. */
  held: readonly AnyRecord[];
  /** When this device first missed each piece, by its own clock. */
  missedAt: Record<string, Instant>;
  levelAt: Instant | null;
}

interface Options {
  name: string;
  /** A cloud hears from each device itself. The copy on the device has to be told everything. */
  isCloud: boolean;
  now(): Instant;
}

/** Long enough for a listing to catch up, or for a download. */
const SHORT_WAIT_MS = HOUR / 6;
/** After this a piece may never come, as when its phone was lost, and nothing waits for it any more. */
const LONG_WAIT_MS = 24 * HOUR;

const fresh = (): Progress => ({ cursor: newCursor(), sent: null, held: [], missedAt: {}, levelAt: null });

export function createReplicator(
  recordStore: RecordStore,
  store: SyncStore,
  { name, isCloud, now }: Options,
): Replicator {
  const key = `sync/${name}`;
  const load = async (): Promise<Progress> => (await recordStore.readValue<Progress>(key)) ?? fresh();
  const save = (progress: Progress): Promise<void> => recordStore.writeValue(key, progress);

  /** What was pulled since the last push. It spares a restored phone, or an upload that broke off, sending it again. */
  const inStore = new Map<string, AnyRecord>();
  const isNews = (record: AnyRecord): boolean => {
    const stored = inStore.get(record.id);
    return !stored || isNewer(record, stored);
  };

  function startOver(progress: Progress): Promise<void> {
    inStore.clear();
    return save({ ...progress, sent: null, cursor: { ...progress.cursor, read: [], astray: [] } });
  }

  async function run(): Promise<Outcome> {
    const before = await load();
    const pulled = await store.pull(before.cursor);
    if (!pulled) return 'otherAccount';

    const missing = [...pulled.unread, ...pulled.absent];
    const missedAt = Object.fromEntries(missing.map((piece) => [piece, before.missedAt[piece] ?? now()]));
    const waited = (piece: string): number => Math.abs(now() - missedAt[piece]);
    const isWaiting = (limit: number): boolean => missing.some((piece) => waited(piece) < limit);
    const holding = isWaiting(LONG_WAIT_MS);

    const arrived = mergeGroup(before.held, pulled.records);
    // Committed rather than merged, so that they count as this device's own and are sent on.
    if (pulled.records.length > 0) recordStore.commit(await routineMends(recordStore, arrived));
    const ready = holding ? arrived.filter((record) => !movesCoinsOut(record)) : [...arrived];
    if (ready.length > 0) await recordStore.merge(ready, { fromCloud: isCloud });
    for (const record of pulled.records) if (isNews(record)) inStore.set(record.id, record);
    const progress = { ...before, cursor: pulled.cursor, missedAt, held: holding ? arrived.filter(movesCoinsOut) : [] };

    const whole = progress.sent === null;
    // A whole push leaves out what was pulled, so it cannot go ahead once some of that is gone again.
    if (whole ? pulled.cursor.astray.length > 0 : pulled.lost.some((piece) => waited(piece) >= SHORT_WAIT_MS)) {
      await startOver(progress);
      return 'waiting';
    }
    await save(progress);

    // What is still on its way may be the very history that a first push would upload.
    if (!(whole && isWaiting(SHORT_WAIT_MS))) {
      const { records, seq } = await recordStore.changes(progress.sent ?? 0, isCloud && !whole);
      progress.cursor = await store.push(records.filter(isNews), progress.cursor, whole);
      progress.sent = seq;
      inStore.clear();
    }
    const level = !holding && pulled.unread.length === 0;
    await save({ ...progress, levelAt: level ? now() : progress.levelAt });
    return level ? 'level' : pulled.newer ? 'newer' : 'waiting';
  }

  const inTurn = createQueue();
  return {
    run: () => inTurn(run),
    readAgain: () => inTurn(async () => startOver(await load())),
    forget: () => inTurn(() => startOver(fresh())),
    levelAt: async () => (await load()).levelAt,
  };
}
