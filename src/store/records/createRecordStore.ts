import { createStore } from 'zustand/vanilla';

import { crossTab } from '@/db/crossTab';
import { createDatabase } from '@/db/database';
import { type KeyValues, NewerFormat } from '@/db/encoding';
import { Outbox } from '@/db/outbox';
import { type Data, NO_DATA, withRecords, withStoredGroups } from '@/domain/records/data';
import { eraseExpired } from '@/domain/records/erasure';
import { closingDay, groupIdOf, mergeGroup } from '@/domain/records/groups';
import { signNotes } from '@/domain/records/notes';
import { isWhole } from '@/domain/records/patches';
import { unreadOccurrences } from '@/domain/routines/schedule';
import { type DeviceState, NEW_DEVICE } from '@/types/device';
import type { AnyRecord } from '@/types/records';
import type { Day } from '@/types/time';
import { createQueue } from '@/utils/queue';

import type { RecordState, RecordStore } from './types';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;
const STALLED_MS = 10_000;

const withCoinsWithheld = (data: Data, { coinsWithheld }: DeviceState): Data =>
  coinsWithheld === (data.totals.withheld ?? 0)
    ? data
    : { ...data, totals: { ...data.totals, withheld: coinsWithheld || undefined } };

/** `beforeClose` is the last chance to commit, when a browser tab closes. */
export function createRecordStore(storage: KeyValues, today: () => Day, beforeClose?: () => void): RecordStore {
  const store = createStore<RecordState>(() => ({
    status: 'loading',
    upgrading: null,
    data: NO_DATA,
    device: NEW_DEVICE,
    historyFrom: '',
    hasOlder: false,
    saveFailing: false,
    quarantined: false,
  }));
  const { getState, setState } = store;
  const db = createDatabase(storage, today, { onQuarantine: healFromMemory, onUpgrade: showUpgrade });
  const outbox = new Outbox();
  const enqueue = createQueue();

  let opening: Promise<boolean> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  /** The storage may hold something that memory does not. */
  let stale = false;
  let writer = '';

  function showUpgrade(fraction: number | null): void {
    const upgrading = fraction === null ? null : Math.round(100 * fraction);
    if (upgrading !== getState().upgrading) setState({ upgrading });
  }

  async function withDueOccurrences(data: Data): Promise<Data> {
    const ids = unreadOccurrences(data.groups, today());
    const found = ids.length > 0 ? await db.readGroups(ids) : [];
    return found.length > 0 ? withDueOccurrences(withStoredGroups(data, found)) : data;
  }

  async function reload(): Promise<void> {
    const before = getState();
    const ids = [...before.data.groups.keys(), ...outbox.contents().records.map(groupIdOf)];
    stale = false;
    const snapshot = await db.snapshot(before.historyFrom || today(), ids);
    const stored = await withDueOccurrences(withStoredGroups({ ...NO_DATA, totals: snapshot.totals }, snapshot.groups));
    const unsaved = outbox.contents();
    const device = { ...snapshot.device, ...unsaved.device };
    writer = crossTab.tabName || snapshot.writer;
    setState({
      status: 'ready',
      data: withCoinsWithheld(withRecords(stored, unsaved.records), device),
      device,
      historyFrom: snapshot.from,
      hasOlder: snapshot.hasOlder,
      quarantined: getState().quarantined || (before.status !== 'ready' && snapshot.quarantined),
    });
  }

  async function writeUnsaved(): Promise<void> {
    if (outbox.isEmpty()) return;
    const unsaved = outbox.contents();
    const stalled = setTimeout(() => setState({ saveFailing: true }), STALLED_MS);
    const saved = await db
      .save(unsaved.records, { source: 'memory', device: unsaved.device })
      .finally(() => clearTimeout(stalled));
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

  function commit(changed: AnyRecord[], deviceChanges?: Partial<DeviceState>): void {
    const state = getState();
    if (state.status !== 'ready' || (changed.length === 0 && !deviceChanges)) return;
    const records = changed.map((record) => signNotes(record, writer));
    outbox.add({ records, device: deviceChanges });
    const device = deviceChanges ? { ...state.device, ...deviceChanges } : state.device;
    setState({
      data: withCoinsWithheld(records.length > 0 ? withRecords(state.data, records) : state.data, device),
      device,
    });
    void flush();
  }

  function reloadSoon(): void {
    stale = true;
    void flush();
  }

  /** What was quarantined may still be whole in memory, and saving it again changes nothing that was not lost. */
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
    commit,
    flush,

    open: () =>
      (opening ??= enqueue(async () => {
        try {
          for (const leftover of crossTab.collectLeftovers()) outbox.add(leftover);
          await reload();
          if (!outbox.isEmpty()) void flush();
          return true;
        } catch (error) {
          opening = undefined;
          setState({ status: error instanceof NewerFormat ? 'newerFormat' : 'unreadable' });
          return false;
        }
      })),

    merge: (patches, { fromCloud } = {}) =>
      enqueue(async () => {
        const options = { source: fromCloud ? 'cloud' : 'file', archiveBefore: today() } as const;
        const { accepted, orphans } = await db.save(patches, options).catch((error: unknown) => {
          stale = true;
          throw error;
        });
        stale ||= accepted > 0;
        return { accepted, orphans };
      }).finally(flush),

    loadHistory: (reach) =>
      enqueue(async () => {
        const { historyFrom } = getState();
        if (typeof reach === 'string' && reach >= historyFrom) return;
        const { groups, from, hasOlder } = await db.readHistory(historyFrom, reach);
        setState({ data: withStoredGroups(getState().data, groups), historyFrom: from, hasOlder });
      }),

    loadWhere: (before, reach, isWanted) =>
      enqueue(async () => {
        const { groups, ...reached } = await db.readHistory(before, reach);
        const wanted = groups.filter(isWanted);
        if (wanted.length > 0) setState({ data: withStoredGroups(getState().data, wanted) });
        return reached;
      }),

    loadTasks: (ids) =>
      enqueue(async () => {
        const missing = ids.filter((id) => !getState().data.groups.has(id));
        if (missing.length === 0) return;
        const groups = await db.readGroups(missing);
        setState({ data: withStoredGroups(getState().data, groups) });
      }),

    archive: () =>
      enqueue(async () => {
        const day = today();
        if ([...getState().data.groups.values()].some((group) => (closingDay(group) ?? day) < day)) await db.archive();
      }),

    everything: () =>
      enqueue(async () => [
        ...mergeGroup((await db.changes(0, false)).records.filter(isWhole), outbox.contents().records),
      ]),

    async eraseExpired(at) {
      commit(eraseExpired(getState().data.groups, at));
      await enqueue(db.expireQuarantine);
    },

    readGroups: (ids) =>
      enqueue(async () => {
        const { groups } = getState().data;
        const inMemory = ids.map((id) => groups.get(id)).filter((group) => group !== undefined);
        return inMemory.concat(await db.readGroups(ids.filter((id) => !groups.has(id))));
      }),

    groupIds: (prefix) =>
      enqueue(async () => {
        const inMemory = [...getState().data.groups.keys()].filter((id) => id.startsWith(prefix));
        return [...new Set(inMemory.concat(await db.groupIds(prefix)))];
      }),

    readHistory: (before, reach) => enqueue(() => db.readHistory(before, reach)),
    changes: (since, ownOnly) => enqueue(() => db.changes(since, ownOnly)),
    readValue: <T>(name: string) => enqueue(() => db.readValue<T>(name)),
    writeValue: (name, value) => enqueue(() => db.writeValue(name, value)),
  };
}
