import type { AnyRecord } from '@/types/records';

export type SyncStatus = 'off' | 'pending' | 'ok';

/** How far one device has come in one store. It holds names and counts, and no time from any clock. */
export interface Cursor {
  /** The name that this device writes under. */
  writer: string;
  /** The pieces that were read or written here. */
  read: string[];
  /** The highest piece number known of each writer. */
  heard: Record<string, number>;
  /** This device's own pieces that were found damaged. */
  spoilt: string[];
  /** Its own pieces that were there once and are not now. Their numbers may not show it: two can share one. */
  astray: string[];
}

export interface Pull {
  /** Checked, with one version of each. */
  records: AnyRecord[];
  cursor: Cursor;
  /** Pieces that are listed and could not be read yet. */
  unread: string[];
  /** Pieces that must exist and are not listed yet. */
  absent: string[];
  /** Those of `absent` that this device wrote. */
  lost: string[];
  /** Some of `unread` come from a newer version of the app. */
  newer: boolean;
}

export interface SyncStore {
  status(): Promise<SyncStatus>;
  /** Null when the store holds nothing that the cursor knows: it is another account's, or it was emptied. */
  pull(since: Cursor): Promise<Pull | null>;
  /** `whole` says that with these records the store has all that this device has, so lost pieces are made good. */
  push(records: AnyRecord[], cursor: Cursor, whole: boolean): Promise<Cursor>;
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
