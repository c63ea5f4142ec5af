import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { AnyRecord, Group } from '@/types/records';
import type { Day } from '@/types/time';

import { crossTab } from './crossTab';
import { DamagedValue, type KeyValues } from './encoding';
import { KEY, PREFIX, RETIRED_KEYS } from './layout';
import { readChanges, readGroups, readHistory, readSnapshot } from './reading';
import type { Changes, History, Snapshot } from './reading';
import { repair } from './repair';
import { archive, save, type Saved, type SaveOptions } from './saving';
import { Transaction } from './transaction';

export interface Database {
  /** Removes values that earlier releases stored and that nothing reads now. */
  removeRetiredKeys(): Promise<void>;
  snapshot(from: Day, alsoIds: Iterable<string>): Promise<Snapshot>;
  history(before: Day, reach: Day | number): Promise<History>;
  groups(ids: string[]): Promise<Group[]>;
  changes(since: number, ownOnly: boolean): Promise<Changes>;
  save(records: AnyRecord[], options: SaveOptions): Promise<Saved>;
  archive(today: Day): Promise<void>;
  dismissQuarantine(): Promise<void>;
  /** A service's own notes on this device, such as how far sync has come. Null when unset or unreadable. */
  readValue<T>(name: string): Promise<T | null>;
  writeValue(name: string, value: unknown): Promise<void>;
}

export const deviceStorage = (): KeyValues => createAsyncStorage('gentle-do-list');

/** The caller runs one call at a time. `onQuarantine` hears when some of the user's data could not be read. */
export function createDatabase(storage: KeyValues, onQuarantine: () => void): Database {
  const run = <T>(work: () => Promise<T>): Promise<T> =>
    crossTab.exclusively(() =>
      work().catch(async (error: unknown) => {
        if (!(error instanceof DamagedValue)) throw error;
        if (await repair(storage)) onQuarantine();
        return work();
      }),
    );

  return {
    removeRetiredKeys: () => storage.removeMany(RETIRED_KEYS),
    snapshot: (from, alsoIds) => run(() => readSnapshot(storage, from, alsoIds)),
    history: (before, reach) => run(() => readHistory(storage, before, reach)),
    groups: (ids) => run(() => readGroups(storage, ids)),
    changes: (since, ownOnly) => run(() => readChanges(storage, since, ownOnly)),
    archive: (today) => run(() => archive(storage, today)),
    async save(records, options) {
      const saved = await run(() => save(storage, records, options));
      if (saved.accepted > 0 || options.device) crossTab.announceWrite();
      return saved;
    },
    dismissQuarantine: () =>
      run(async () => {
        const transaction = await Transaction.begin(storage);
        transaction.set(KEY.head, { ...transaction.head, setAside: false });
        await transaction.write();
      }),
    readValue: <T>(name: string) =>
      run(async () => (await Transaction.begin(storage, [PREFIX.value + name])).value<T>(PREFIX.value + name) ?? null),
    writeValue: (name, value) =>
      run(async () => {
        const transaction = await Transaction.begin(storage);
        transaction.set(PREFIX.value + name, value);
        await transaction.write();
      }),
  };
}
