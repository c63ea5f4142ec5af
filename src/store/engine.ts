import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase, type Database } from '@/db/database';
import { tabs, type Unsaved } from '@/db/tabs';
import { NewerFormat, type KeyValues } from '@/db/values';
import { NO_DATA, withRecords, withStoredGroups, type Data } from '@/domain/data';
import { closingDay, mergeGroup } from '@/domain/groups';
import { NEW_DEVICE, type DeviceState } from '@/types/device';
import type { AnyRecord } from '@/types/records';
import type { Day } from '@/types/time';

export interface EngineState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  data: Data;
  device: DeviceState;
  /** Everything finished on or after this day is in memory. */
  historyFrom: Day;
  hasOlder: boolean;
  /** Changes are waiting in memory because the storage refuses them. */
  saveFailing: boolean;
  /** Some stored data could not be read, and was set aside. */
  setAside: boolean;
}

export interface Engine extends Pick<Database, 'changes' | 'readValue' | 'writeValue'> {
  store: StoreApi<EngineState>;
  /** Loads the data once, however often it is called. After a failure the next call tries again. */
  open(): Promise<boolean>;
  /** The one door for changes made here: memory at once, then one atomic write. */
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

export function createEngine(storage: KeyValues, today: () => Day): Engine {
  const store = createStore<EngineState>(() => ({
    status: 'loading',
    data: NO_DATA,
    device: NEW_DEVICE,
    historyFrom: '',
    hasOlder: false,
    saveFailing: false,
    setAside: false,
  }));
  const { getState, setState } = store;
  const db = createDatabase(storage, () => {
    setState({ setAside: true });
    if (getState().status === 'ready') reloadSoon();
  });

  let queue: Promise<unknown> = Promise.resolve();
  let opening: Promise<boolean> | undefined;
  let unsavedDevice: Partial<DeviceState> | undefined;
  const unsavedRecords = new Map<string, AnyRecord>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stale = false;

  const unsaved = (): Unsaved => ({ records: [...unsavedRecords.values()], device: unsavedDevice });

  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  async function reload(): Promise<void> {
    const before = getState();
    const snapshot = await db.snapshot(before.historyFrom || today(), [...before.data.groups.keys()]);
    const stored = withStoredGroups({ ...NO_DATA, totals: snapshot.totals }, snapshot.groups);
    stale = false;
    setState({
      status: 'ready',
      data: withRecords(stored, unsavedRecords.values()),
      device: { ...snapshot.device, ...unsavedDevice },
      historyFrom: snapshot.from,
      hasOlder: snapshot.hasOlder,
    });
  }

  async function writeUnsaved(): Promise<void> {
    const { records, device } = unsaved();
    if (records.length === 0 && !device) return;
    const { knewMore } = await db.save(records, { device });
    for (const record of records) if (unsavedRecords.get(record.id) === record) unsavedRecords.delete(record.id);
    if (unsavedDevice === device) unsavedDevice = undefined;
    stale ||= knewMore;
  }

  /** Brings the storage and memory level, and keeps trying until they are. */
  const flush = (): Promise<boolean> =>
    enqueue(async () => {
      clearTimeout(retry);
      try {
        await writeUnsaved();
        if (stale) await reload();
        retryMs = FIRST_RETRY_MS;
      } catch (error) {
        if (error instanceof NewerFormat) setState({ status: 'newerFormat' });
        else retry = setTimeout(flush, retryMs);
        retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
      }
      const saveFailing = retryMs > FIRST_RETRY_MS && (unsavedRecords.size > 0 || unsavedDevice !== undefined);
      if (saveFailing !== getState().saveFailing) setState({ saveFailing });
      return !saveFailing;
    });

  function reloadSoon(): void {
    stale = true;
    void flush();
  }

  tabs.onOtherWrite(() => getState().status === 'ready' && reloadSoon());
  tabs.leaveOnClose(unsaved);

  return {
    store,
    flush,

    open: () =>
      (opening ??= enqueue(async () => {
        try {
          // A leftover that cannot be saved yet stays where it is for the next start.
          await tabs.collectLeftovers(({ records, device }) => db.save(records, { device })).catch(() => {});
          await reload();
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
      for (const record of records) unsavedRecords.set(record.id, record);
      if (device) unsavedDevice = { ...unsavedDevice, ...device };
      setState({
        data: records.length > 0 ? withRecords(state.data, records) : state.data,
        device: device ? { ...state.device, ...device } : state.device,
      });
      void flush();
    },

    async merge(records, options) {
      const accepted = await enqueue(async () => {
        const saved = await db.save(records, { ...options, archiveBefore: today() });
        stale ||= saved.accepted > 0;
        return saved.accepted;
      });
      await flush();
      return accepted;
    },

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
      enqueue(async () => [...mergeGroup((await db.changes(0, false)).records, [...unsavedRecords.values()])]),

    changes: (since, ownOnly) => enqueue(() => db.changes(since, ownOnly)),
    readValue: <T>(name: string) => enqueue(() => db.readValue<T>(name)),
    writeValue: (name, value) => enqueue(() => db.writeValue(name, value)),
  };
}
