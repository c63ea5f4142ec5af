import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Group, Patch } from '@/types/records';
import type { Day } from '@/types/time';

import { crossTab } from './crossTab';
import { DamagedValue, type KeyValues, OlderFormat } from './encoding';
import { archive } from './filing';
import { PREFIX } from './layout';
import {
  type Changes,
  type History,
  readChanges,
  readGroups,
  readHistory,
  readSnapshot,
  type Snapshot,
} from './reading';
import { rebuild } from './rebuild';
import { save, type Saved, type SaveOptions } from './saving';
import { expireQuarantine } from './scrubbing';
import { Transaction } from './transaction';

export interface Database {
  snapshot(from: Day, alsoIds: Iterable<string>): Promise<Snapshot>;
  /** Archived groups that closed before a day: back to another, or whole days until there are about so many. */
  readHistory(before: Day, reach: Day | number): Promise<History>;
  /** Those of these groups that exist, deleted ones included. */
  readGroups(ids: string[]): Promise<Group[]>;
  /** The ids of the groups that start with `prefix`. */
  groupIds(prefix: string): Promise<string[]>;
  /** The fields changed by writes after `since`. `ownOnly` leaves out what came from the cloud. */
  changes(since: number, ownOnly: boolean): Promise<Changes>;
  save(patches: readonly Patch[], options: SaveOptions): Promise<Saved>;
  archive(): Promise<void>;
  dismissQuarantine(): Promise<void>;
  expireQuarantine(): Promise<void>;
  /** A service's own notes on this device, such as how far sync has come. Null when unset or unreadable. */
  readValue<T>(name: string): Promise<T | null>;
  writeValue(name: string, value: unknown): Promise<void>;
}

interface Listeners {
  /** Some of the user's data could not be read. */
  onQuarantine(): void;
  /** How far an upgrade has come, from 0 to 1, and null when it is over. */
  onUpgrade(fraction: number | null): void;
}

export const deviceStorage = (): KeyValues => createAsyncStorage('gentle-do-list');

/** The caller runs one call at a time. */
export function createDatabase(storage: KeyValues, today: () => Day, { onQuarantine, onUpgrade }: Listeners): Database {
  const run = <T>(work: () => Promise<T>): Promise<T> =>
    crossTab.exclusively(() =>
      work().catch(async (error: unknown) => {
        if (!(error instanceof DamagedValue || error instanceof OlderFormat)) throw error;
        if (await rebuild(storage, today(), onUpgrade).finally(() => onUpgrade(null))) onQuarantine();
        return work();
      }),
    );

  return {
    snapshot: (from, alsoIds) => run(() => readSnapshot(storage, from, alsoIds)),
    readHistory: (before, reach) => run(() => readHistory(storage, before, reach)),
    readGroups: (ids) => run(() => readGroups(storage, ids)),
    groupIds: (prefix) =>
      run(async () => (await (await Transaction.begin(storage)).groupIds()).filter((id) => id.startsWith(prefix))),
    changes: (since, ownOnly) => run(() => readChanges(storage, since, ownOnly)),
    archive: () => run(() => archive(storage, today())),
    expireQuarantine: () => run(() => expireQuarantine(storage, today())),
    async save(patches, options) {
      const saved = await run(() => save(storage, patches, options));
      if (saved.accepted > 0 || options.device) crossTab.announceWrite();
      return saved;
    },
    dismissQuarantine: () =>
      run(async () => {
        const transaction = await Transaction.begin(storage);
        transaction.changeHead({ setAside: false });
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
