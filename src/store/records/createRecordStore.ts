import { createStore, type StoreApi } from 'zustand/vanilla';

import { crossTab } from '@/db/crossTab';
import { createDatabase, type Database } from '@/db/database';
import { NewerFormat, type KeyValues } from '@/db/encoding';
import { Outbox } from '@/db/outbox';
import { NO_DATA, withRecords, withStoredGroups, type Data } from '@/domain/records/data';
import { closingDay, groupIdOf, mergeGroup } from '@/domain/records/groups';
import { NEW_DEVICE, type DeviceState } from '@/types/device';
import type { AnyRecord } from '@/types/records';
import type { Day } from '@/types/time';
import { createQueue } from '@/utils/queue';

export interface RecordState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  data: Data;
  device: DeviceState;
  /** Everything finished on or after this day is in memory. */
  historyFrom: Day;
  hasOlder: boolean;
  /** Changes are waiting in memory because the storage refuses them. */
  saveFailing: boolean;
  /** Some stored data could not be read, and was set aside. It stays on across starts until it is set to false. */
  quarantined: boolean;
}

export interface RecordStore extends Pick<Database, 'changes' | 'readValue' | 'writeValue'> {
  store: StoreApi<RecordState>;
  /** Loads the data once, however often it is called. After a failure the next call tries again. */
  open(): Promise<boolean>;
  /** Every local change goes through this: into memory at once, then into one atomic write. */
  commit(records: AnyRecord[], device?: Partial<DeviceState>): void;
  /** Resolves once all that was committed is stored, or to false when the storage refused it. */
  flush(): Promise<boolean>;
  /** Merges records from a backup or from sync in one atomic write, and returns how many were newer. */
  merge(records: AnyRecord[], options?: { fromCloud?: boolean }): Promise<number>;
  /** Every record, deleted ones included, with whatever is still waiting to be saved. */
  everything(): Promise<AnyRecord[]>;
  /** Reads history back to a day, or by about a number of tasks. */
  loadHistory(reach: Day | number): Promise<void>;
  /** Brings these tasks into memory if they are stored. */
  loadTasks(ids: string[]): Promise<void>;
  /** Moves earlier days' finished tasks to the past. */
  archive(): Promise<void>;
}

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;
const STALLED_MS = 10_000;

/** `beforeClose` is the last chance to commit, when a browser tab closes. */
export function createRecordStore(storage: KeyValues, today: () => Day, beforeClose?: () => void): RecordStore {
  const store = createStore<RecordState>(() => ({
    status: 'loading',
    data: NO_DATA,
    device: NEW_DEVICE,
    historyFrom: '',
    hasOlder: false,
    saveFailing: false,
    quarantined: false,
  }));
  const { getState, setState } = store;
  const db = createDatabase(storage, healFromMemory);
  const outbox = new Outbox();
  const enqueue = createQueue();

  let opening: Promise<boolean> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  /** The storage may hold something that memory does not. */
  let stale = false;

  async function reload(): Promise<void> {
    const before = getState();
    const ids = [...before.data.groups.keys(), ...outbox.contents().records.map(groupIdOf)];
    stale = false;
    const snapshot = await db.snapshot(before.historyFrom || today(), ids);
    const stored = withStoredGroups({ ...NO_DATA, totals: snapshot.totals }, snapshot.groups);
    const unsaved = outbox.contents();
    setState({
      status: 'ready',
      data: withRecords(stored, unsaved.records),
      device: { ...snapshot.device, ...unsaved.device },
      historyFrom: snapshot.from,
      hasOlder: snapshot.hasOlder,
      quarantined: getState().quarantined || (before.status !== 'ready' && snapshot.quarantined),
    });
  }

  async function writeUnsaved(): Promise<void> {
    if (outbox.isEmpty()) return;
    const unsaved = outbox.contents();
    const stalled = setTimeout(() => setState({ saveFailing: true }), STALLED_MS);
    const saved = await db.save(unsaved.records, { device: unsaved.device }).finally(() => clearTimeout(stalled));
    outbox.remove(unsaved);
    if (outbox.isEmpty()) crossTab.dropLeftovers();
    stale ||= saved.knewMore;
  }

  /** Writes the outbox, reloads if the storage may be ahead of memory, and retries with backoff on failure. */
  const flush = (): Promise<boolean> =>
    enqueue(async () => {
      clearTimeout(retry);
      let saveFailing = false;
      try {
        await writeUnsaved();
        if (stale && getState().status !== 'unreadable') await reload();
        retryMs = FIRST_RETRY_MS;
      } catch (error) {
        // A write that is reported as failed may still have landed.
        stale = true;
        saveFailing = !outbox.isEmpty();
        if (error instanceof NewerFormat) setState({ status: 'newerFormat' });
        else retry = setTimeout(flush, retryMs);
        retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
      }
      if (saveFailing !== getState().saveFailing) setState({ saveFailing });
      return !saveFailing;
    });

  function reloadSoon(): void {
    stale = true;
    void flush();
  }

  /** What was set aside may still be whole in memory, and saving it again changes nothing that was not lost. */
  function healFromMemory(): void {
    const { status, data, device } = getState();
    setState({ quarantined: true });
    if (status !== 'ready') return;
    outbox.add({ records: [...data.groups.values()].flat(), device });
    reloadSoon();
  }

  crossTab.onOtherWrite(() => opening && reloadSoon());
  crossTab.leaveOnClose(() => {
    beforeClose?.();
    return outbox.contents();
  });
  store.subscribe(({ quarantined }, before) => {
    // Should this write fail, the message only shows once more.
    if (before.quarantined && !quarantined) enqueue(db.dismissQuarantine).catch(() => {});
  });

  return {
    store,
    flush,

    open: () =>
      (opening ??= enqueue(async () => {
        try {
          for (const leftover of crossTab.collectLeftovers()) outbox.add(leftover);
          await reload();
          if (!outbox.isEmpty()) void flush();
          // A failure is harmless: the next start tries again.
          enqueue(db.removeRetiredKeys).catch(() => {});
          return true;
        } catch (error) {
          opening = undefined;
          setState({ status: error instanceof NewerFormat ? 'newerFormat' : 'unreadable' });
          return false;
        }
      })),

    commit(records, device) {
      const state = getState();
      if (state.status !== 'ready' || (records.length === 0 && !device)) return;
      outbox.add({ records, device });
      setState({
        data: records.length > 0 ? withRecords(state.data, records) : state.data,
        device: device ? { ...state.device, ...device } : state.device,
      });
      void flush();
    },

    merge: (records, options) =>
      enqueue(async () => {
        const { accepted } = await db.save(records, { ...options, archiveBefore: today() }).catch((error: unknown) => {
          stale = true;
          throw error;
        });
        stale ||= accepted > 0;
        return accepted;
      }).finally(flush),

    loadHistory: (reach) =>
      enqueue(async () => {
        const { historyFrom } = getState();
        if (typeof reach === 'string' && reach >= historyFrom) return;
        const { groups, from, hasOlder } = await db.history(historyFrom, reach);
        setState({ data: withStoredGroups(getState().data, groups), historyFrom: from, hasOlder });
      }),

    loadTasks: (ids) =>
      enqueue(async () => {
        const missing = ids.filter((id) => !getState().data.groups.has(id));
        if (missing.length === 0) return;
        const groups = await db.groups(missing);
        setState({ data: withStoredGroups(getState().data, groups) });
      }),

    archive: () =>
      enqueue(async () => {
        const day = today();
        if ([...getState().data.groups.values()].some((group) => (closingDay(group) ?? day) < day))
          await db.archive(day);
      }),

    everything: () =>
      enqueue(async () => [...mergeGroup((await db.changes(0, false)).records, outbox.contents().records)]),

    changes: (since, ownOnly) => enqueue(() => db.changes(since, ownOnly)),
    readValue: <T>(name: string) => enqueue(() => db.readValue<T>(name)),
    writeValue: (name, value) => enqueue(() => db.writeValue(name, value)),
  };
}
