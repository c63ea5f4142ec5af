import type { Patch } from '@/types/records';
import type { Instant } from '@/types/time';

import type { Contents, KeyRange } from './chunks';
import type { Manifest } from './manifest';

export type SyncStatus = 'off' | 'pending' | 'ok';

/** What one device knows of one store. */
export interface Cursor {
  /** The name that this device writes under. */
  writer: string;
  manifest: Manifest;
  /** The chunks that were read or written here, by file name, with the groups that each may hold. Null is format 1. */
  known: Record<string, KeyRange | null>;
  /** The chunks that could not be had, by id, with when each was first missed. Null once nothing waits for it. */
  missing: Record<string, Instant | null>;
}

export interface Pull {
  cursor: Cursor;
  /** What was read, by file name. */
  chunks: Map<string, Contents>;
  /** Corrupt files that nothing waits for any more. */
  junk: string[];
  /** A missing chunk is probably just on its way. */
  isArriving: boolean;
  /** Why a listed chunk stays unread: a newer release wrote it, or the cloud does not hand it over. */
  unread: 'newer' | 'unavailable' | null;
}

export interface PushOptions {
  /** All the coins that this device knows to be spent. */
  spent: number;
  /** The ids of the chunks that these records make unnecessary. */
  replaces: string[];
}

export interface SyncStore {
  status(): Promise<SyncStatus>;
  /** Null when the store shares no history with the cursor: it is another account's, or it was emptied. */
  pull(since: Cursor, at: Instant): Promise<Pull | null>;
  /** Advances `cursor` in place with each chunk, so that it is also right after a failure. */
  push(records: readonly Patch[], cursor: Cursor, options: PushOptions): Promise<void>;
  /** Reads a chunk once more. Null when that fails. */
  reread(name: string): Promise<Contents | null>;
  remove(name: string): Promise<void>;
}

/** A flat folder of text files. A call that fails rejects. */
export interface Folder {
  status(): Promise<SyncStatus>;
  list(): Promise<string[]>;
  /** Null while the file is not here yet. */
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The private cloud that this platform offers. */
export interface Cloud {
  name: 'icloud' | 'drive';
  store: SyncStore;
  /** For a cloud that stays off until the user asks for it. */
  optIn?: { turnOn(): Promise<void>; turnOff(): Promise<void> };
}
