import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Glimpse } from '@/domain/glimpse';
import type { AnyRecord, Group } from '@/types/records';
import type { Day } from '@/types/time';

import { readGlimpse, writeGlimpse, type Glimpsed } from './glimpse';
import { KEY, PREFIX } from './layout';
import { readChanges, readGroups, readHistory, readSnapshot } from './reading';
import type { Changes, History, Snapshot } from './reading';
import { repair } from './repair';
import { archive, save, type Saved, type SaveOptions } from './saving';
import { Session } from './session';
import { tabs } from './tabs';
import { DamagedValue, type KeyValues } from './values';

export interface Database {
  glimpse(): Promise<Glimpsed | null>;
  keepGlimpse(glimpse: Glimpse): Promise<void>;
  snapshot(from: Day, alsoIds: Iterable<string>): Promise<Snapshot>;
  history(before: Day, reach: Day | number): Promise<History>;
  groups(ids: string[]): Promise<Group[]>;
  changes(since: number, ownOnly: boolean): Promise<Changes>;
  save(records: AnyRecord[], options: SaveOptions): Promise<Saved>;
  archive(today: Day): Promise<void>;
  dismissSetAside(): Promise<void>;
  /** A service's own notes on this device, such as how far sync has come. Null when unset or unreadable. */
  readValue<T>(name: string): Promise<T | null>;
  writeValue(name: string, value: unknown): Promise<void>;
}

export const deviceStorage = (): KeyValues => createAsyncStorage('gentle-do-list');

/** The caller runs one call at a time. `onSetAside` hears when some of the user's data could not be read. */
export function createDatabase(storage: KeyValues, onSetAside: () => void): Database {
  const run = <T>(work: () => Promise<T>): Promise<T> =>
    tabs.exclusively(() =>
      work().catch(async (error: unknown) => {
        if (!(error instanceof DamagedValue)) throw error;
        if (await repair(storage)) onSetAside();
        return work();
      }),
    );

  return {
    glimpse: () => run(() => readGlimpse(storage)),
    keepGlimpse: (glimpse) => run(() => writeGlimpse(storage, glimpse)),
    snapshot: (from, alsoIds) => run(() => readSnapshot(storage, from, alsoIds)),
    history: (before, reach) => run(() => readHistory(storage, before, reach)),
    groups: (ids) => run(() => readGroups(storage, ids)),
    changes: (since, ownOnly) => run(() => readChanges(storage, since, ownOnly)),
    archive: (today) => run(() => archive(storage, today)),
    async save(records, options) {
      const saved = await run(() => save(storage, records, options));
      if (saved.accepted > 0 || options.device) tabs.announceWrite();
      return saved;
    },
    dismissSetAside: () =>
      run(async () => {
        const session = await Session.begin(storage);
        session.set(KEY.head, { ...session.head, setAside: false });
        await session.write();
      }),
    readValue: <T>(name: string) =>
      run(async () => (await Session.begin(storage, [PREFIX.value + name])).value<T>(PREFIX.value + name) ?? null),
    writeValue: (name, value) =>
      run(async () => {
        const session = await Session.begin(storage);
        session.set(PREFIX.value + name, value);
        await session.write();
      }),
  };
}
