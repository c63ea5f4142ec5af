import { str as crc32 } from 'crc-32';

import type { Totals } from '@/domain/rewards/totals';
import type { Group } from '@/types/records';
import type { Day } from '@/types/time';

/** docs/data.md describes this format. Changing a key or a shard count here needs a new one and a migration. */
export const FORMAT = 1;

const OPEN_SHARDS = 32;
const ARCHIVE_INDEX_SHARDS = 128;
export const GROUPS_PER_PAGE = 40;

export const KEY = { format: 'format', head: 'head', pages: 'pages', device: 'device' } as const;
export const PREFIX = {
  open: 'open/',
  archive: 'past/',
  archiveIndex: 'where/',
  value: 'value/',
  quarantine: 'aside/',
} as const;

/** A copy of the top of Today, titles included. */
export const RETIRED_KEYS = [`${PREFIX.value}glimpse`];

const shardOf = (groupId: string, shards: number): number => (crc32(groupId) >>> 0) % shards;

export const openKey = (groupId: string): string => PREFIX.open + shardOf(groupId, OPEN_SHARDS);
export const archiveIndexKey = (groupId: string): string =>
  PREFIX.archiveIndex + shardOf(groupId, ARCHIVE_INDEX_SHARDS);
export const allArchiveIndexKeys = (): string[] =>
  Array.from({ length: ARCHIVE_INDEX_SHARDS }, (_, shard) => PREFIX.archiveIndex + shard);
export const archiveKey = (day: Day, part: number): string => `${PREFIX.archive}${day}.${part}`;
export const dayOfPage = (key: string): Day => key.slice(PREFIX.archive.length, key.lastIndexOf('.'));

export interface StoredGroup {
  id: string;
  /** The number of the write that last changed it. */
  seq: number;
  /** The same, leaving out writes that came from the cloud. */
  ownSeq: number;
  records: Group;
}

/** The value of an `open/` or a `past/` key. */
export type Page = StoredGroup[];

export interface Head {
  /** The same as the `format` key, so that newer data is still refused when one of the two is damaged. */
  format: number;
  seq: number;
  /** Each `open/` key in use, with its highest `seq`. */
  open: Record<string, number>;
  /** The sums over all `past/` pages, and the days that they span. */
  pastTotals: Totals;
  oldestDay: Day | null;
  newestDay: Day | null;
  /** Some of the user's data was set aside, and they have not yet dismissed the message. */
  setAside: boolean;
}

/** The value of `pages`: each `past/` key with its number of groups and its highest `seq`. */
export type Directory = Record<string, [groups: number, seq: number]>;

/** The value of a `where/` key: which `past/` page holds each group. */
export type ArchiveIndex = [groupId: string, pageKey: string][];

export const highestSeq = (page: Page): number => page.reduce((highest, { seq }) => Math.max(highest, seq), 0);
