import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import type { History } from '@/db/reading';
import type { Saved } from '@/db/saving';
import type { Data } from '@/domain/records/data';
import type { DeviceState } from '@/types/device';
import type { AnyRecord, Group, Patch } from '@/types/records';
import type { Day, Instant } from '@/types/time';

export interface RecordState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  /** While data of an older format is being upgraded, how far that has come, in percent. */
  upgrading: number | null;
  data: Data;
  device: DeviceState;
  /** Everything finished on or after this day is in memory. */
  historyFrom: Day;
  hasOlder: boolean;
  /** Changes are waiting in memory because the storage refuses them. */
  saveFailing: boolean;
  /** Some stored data could not be read. It stays on across starts until it is set to false. */
  quarantined: boolean;
}

/** These leave memory as it is. */
type DirectCalls = Pick<Database, 'changes' | 'readHistory' | 'readGroups' | 'groupIds' | 'readValue' | 'writeValue'>;

export interface RecordStore extends DirectCalls {
  store: StoreApi<RecordState>;
  /** Loads the data once, however often it is called. After a failure the next call tries again. */
  open(): Promise<boolean>;
  /** Every local change goes through this: into memory at once, then into one atomic write. */
  commit(records: AnyRecord[], device?: Partial<DeviceState>): void;
  /** Resolves once all that was committed is stored, or to false when the storage refused it. */
  flush(): Promise<boolean>;
  /** Merges a backup, an import or what sync brought, in one atomic write. */
  merge(patches: readonly Patch[], options?: { fromCloud?: boolean }): Promise<Pick<Saved, 'accepted' | 'orphans'>>;
  /** Every record, deleted ones included, with whatever is still waiting to be saved. */
  everything(): Promise<AnyRecord[]>;
  /** Brings history into memory: back to a day, or by about a number of tasks. */
  loadHistory(reach: Day | number): Promise<void>;
  /** Reads about `reach` archived groups from before a day, and brings those that are wanted into memory. */
  loadWhere(before: Day, reach: number, isWanted: (group: Group) => boolean): Promise<Omit<History, 'groups'>>;
  /** Brings these tasks into memory if they are stored. */
  loadTasks(ids: string[]): Promise<void>;
  /** Moves what closed on earlier days to the archive. */
  archive(): Promise<void>;
  /** Erases the words of whatever was deleted, or quarantined, 30 days ago. */
  eraseExpired(at: Instant): Promise<void>;
}
