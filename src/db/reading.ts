import { groupIdOf } from '@/domain/records/groups';
import { tally, type Totals } from '@/domain/rewards/totals';
import type { DeviceState } from '@/types/device';
import type { Group, Patch } from '@/types/records';
import type { Day } from '@/types/time';

import { dayOfPage, KEY, openKey, type Page } from './layout';
import { patchesSince } from './changeTracking';
import { forEachYielding } from '@/utils/yielding';
import { Transaction } from './transaction';
import type { KeyValues } from './encoding';

export interface History {
  groups: Group[];
  /** Everything that closed on or after this day has now been read. */
  from: Day;
  hasOlder: boolean;
}

export interface Snapshot extends History {
  totals: Totals;
  device: DeviceState;
  writer: string;
  quarantined: boolean;
}

export interface Changes {
  records: Patch[];
  /** Ask from here next time. */
  seq: number;
}

const recordsOf = (page: Page): Group[] => page.map(({ records }) => records);

async function readDays(transaction: Transaction, from: Day, before?: Day): Promise<History> {
  const { oldestDay, newestDay } = transaction.head;
  const listed = newestDay !== null && newestDay >= from ? Object.keys(await transaction.directory()) : [];
  const keys = listed.filter((key) => dayOfPage(key) >= from && !(before && dayOfPage(key) >= before));
  return { groups: recordsOf(await transaction.pages(keys)), from, hasOlder: oldestDay !== null && oldestDay < from };
}

async function readFromArchive(transaction: Transaction, ids: string[]): Promise<Group[]> {
  const found = await transaction.findInArchive(ids);
  const pages = await transaction.pages([...found.values()]);
  return recordsOf(pages.filter(({ id }) => found.has(id)));
}

/** The open groups, those that closed on or after `from`, and any others in `alsoIds`. */
export async function readSnapshot(storage: KeyValues, from: Day, alsoIds: Iterable<string>): Promise<Snapshot> {
  const transaction = await Transaction.begin(storage, [KEY.device]);
  const open = await transaction.pages(Object.keys(transaction.head.open));
  const totals = transaction.head.pastTotals;
  const missing = new Set(alsoIds);
  for (const { id, records } of open) {
    tally(totals, records, 1);
    missing.delete(id);
  }
  const history = await readDays(transaction, from);
  for (const [record] of history.groups) missing.delete(groupIdOf(record));
  return {
    ...history,
    groups: [...recordsOf(open), ...history.groups, ...(await readFromArchive(transaction, [...missing]))],
    totals,
    quarantined: transaction.head.setAside,
    device: transaction.device(),
    writer: transaction.head.writer,
  };
}

/** Whole days before `before`: back to a given day, or as many as it takes to hold a given number of groups. */
export async function readHistory(storage: KeyValues, before: Day, reach: Day | number): Promise<History> {
  const transaction = await Transaction.begin(storage);
  if (typeof reach === 'string') return readDays(transaction, reach, before);
  const directory = await transaction.directory();
  let from = before;
  let count = 0;
  for (const key of Object.keys(directory).sort().reverse()) {
    if (dayOfPage(key) >= before) continue;
    from = dayOfPage(key);
    count += directory[key][0];
    if (count >= reach) break;
  }
  return readDays(transaction, from, before);
}

export async function readGroups(storage: KeyValues, ids: string[]): Promise<Group[]> {
  const keys = [...new Set(ids.map(openKey))];
  const transaction = await Transaction.begin(storage, keys);
  const missing = new Set(ids);
  const open = keys.flatMap((key) => transaction.page(key)).filter(({ id }) => missing.delete(id));
  return [...recordsOf(open), ...(await readFromArchive(transaction, [...missing]))];
}

/** The fields changed by writes after `since`. From 0, and unless `ownOnly`, that is every record whole. */
export async function readChanges(storage: KeyValues, since: number, ownOnly: boolean): Promise<Changes> {
  const transaction = await Transaction.begin(storage);
  const { seq, open } = transaction.head;
  if (seq <= since) return { records: [], seq };
  const past = Object.entries(await transaction.directory()).map(([key, [, pageSeq]]) => [key, pageSeq] as const);
  const keys = [...Object.entries(open), ...past].filter(([, pageSeq]) => pageSeq > since).map(([key]) => key);
  const records: Patch[] = [];
  await forEachYielding(await transaction.pages(keys), (group) => records.push(...patchesSince(group, since, ownOnly)));
  return { records, seq };
}
