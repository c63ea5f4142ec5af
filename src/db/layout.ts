import { str as crc32 } from 'crc-32';

import { PROFILE } from '@/domain/records/groups';
import type { Totals } from '@/domain/rewards/totals';
import type { Group } from '@/types/records';
import type { Day } from '@/types/time';

/** docs/data.md describes this format. Changing a key or a shard count here needs a new one and a migration. */
export const FORMAT = 2;

const OPEN_SHARDS = 32;
const ARCHIVE_INDEX_SHARDS = 128;
export const GROUPS_PER_PAGE = 40;

export const KEY = {
  format: 'format',
  head: 'head',
  pages: 'pages',
  device: 'device',
  profile: 'open/profile',
  profileCopy: 'profileCopy',
} as const;
export const PREFIX = {
  open: 'open/',
  archive: 'past/',
  archiveIndex: 'where/',
  value: 'value/',
  quarantine: 'aside/',
  journal: 'journal/',
} as const;

const shardOf = (groupId: string, shards: number): number => (crc32(groupId) >>> 0) % shards;

export const openKey = (groupId: string): string =>
  groupId === PROFILE ? KEY.profile : PREFIX.open + shardOf(groupId, OPEN_SHARDS);
export const archiveIndexKey = (groupId: string): string =>
  PREFIX.archiveIndex + shardOf(groupId, ARCHIVE_INDEX_SHARDS);
export const allArchiveIndexKeys = (): string[] =>
  Array.from({ length: ARCHIVE_INDEX_SHARDS }, (_, shard) => PREFIX.archiveIndex + shard);
export const archiveKey = (day: Day, part: number): string => `${PREFIX.archive}${day}.${part}`;
export const dayOfPage = (key: string): Day => key.slice(PREFIX.archive.length, key.lastIndexOf('.'));

/**
 * The number of the write that first stored a record, with that of each field that changed later. Writes that came from
 * the cloud are negative.
 */
export type Writes = number | [first: number, fields: Record<string, number>];

export interface StoredGroup {
  id: string;
  /** The number of the write that last changed it. */
  seq: number;
  records: Group;
  /** One for each of `records`. */
  writes: Writes[];
}

/** The value of an `open/` or a `past/` key. */
export type Page = StoredGroup[];

export interface Head {
  /** The same as the `format` key, so that newer data is still refused when one of the two is damaged. */
  format: number;
  /** The name under which this device signs the notes typed on it. */
  writer: string;
  seq: number;
  /** Each `open/` key in use, with its highest `seq`. */
  open: Record<string, number>;
  /** The sums over all `past/` pages, and the days that they span. */
  pastTotals: Totals;
  oldestDay: Day | null;
  newestDay: Day | null;
  /** Some of the user's data was set aside, and they have not yet dismissed the message. */
  setAside: boolean;
  /** Since when there have been `aside/` keys. */
  quarantinedOn?: Day;
  /** A large write has landed with this many `journal/` keys, which have yet to be unpacked. */
  journal?: number;
}

/** The value of `pages`: each `past/` key with its number of groups and its highest `seq`. */
export type Directory = Record<string, [groups: number, seq: number]>;

/** The value of a `where/` key: which `past/` page holds each group. */
export type ArchiveIndex = [groupId: string, pageKey: string][];

export const highestSeq = (page: Page): number => page.reduce((highest, { seq }) => Math.max(highest, seq), 0);
