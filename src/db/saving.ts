import { byGroup, closingDay, mergeGroup } from '@/domain/records/groups';
import { isNewer } from '@/domain/records/versions';
import { tally } from '@/domain/rewards/totals';
import type { DeviceState } from '@/types/device';
import type { AnyRecord } from '@/types/records';
import type { Day } from '@/types/time';
import { forEachYielding } from '@/utils/yielding';

import type { KeyValues } from './encoding';
import { GROUPS_PER_PAGE, highestSeq, KEY, openKey, archiveKey, archiveIndexKey } from './layout';
import type { Head, Page, StoredGroup } from './layout';
import { Transaction } from './transaction';

export interface SaveOptions {
  device?: Partial<DeviceState>;
  /** Groups that closed before this day go to the past. Without it, every changed group is stored as open. */
  archiveBefore?: Day;
  fromCloud?: boolean;
}

export interface Saved {
  /** How many records were newer than the stored ones. */
  accepted: number;
  /** The storage knew something that the writer may not: a newer version, or a group in the past. */
  knewMore: boolean;
}

export function coverDay(head: Head, day: Day): void {
  if (head.oldestDay === null || day < head.oldestDay) head.oldestDay = day;
  if (head.newestDay === null || day > head.newestDay) head.newestDay = day;
}

/** Takes groups out of their pages, and puts the given versions where they now belong. */
async function refile(
  transaction: Transaction,
  groups: StoredGroup[],
  inArchive: Map<string, string>,
  archiveBefore?: Day,
) {
  const { head } = transaction;
  const moving = new Set(groups.map(({ id }) => id));
  const days = groups.map(({ records }) => {
    const day = archiveBefore ? closingDay(records) : null;
    return day && archiveBefore && day < archiveBefore ? day : null;
  });
  const touchesArchive = groups.some(({ id }, index) => days[index] || inArchive.has(id));
  const directory = touchesArchive ? await transaction.directory() : {};

  const pages = new Map<string, Page>();
  const pageAt = (key: string, past: boolean): Page => {
    let page = pages.get(key);
    if (!page) {
      const stored = past ? transaction.page(key, key in directory && directory[key][1] > 0) : transaction.page(key);
      if (past) for (const group of stored) if (moving.has(group.id)) tally(head.pastTotals, group.records, -1);
      pages.set(key, (page = stored.filter(({ id }) => !moving.has(id))));
    }
    return page;
  };

  const targets = days.map((day, index) => {
    const { id } = groups[index];
    const from = inArchive.get(id);
    if (from && from in directory) directory[from][0]--;
    if (!day) return openKey(id);
    let part = 0;
    while ((directory[archiveKey(day, part)]?.[0] ?? 0) >= GROUPS_PER_PAGE) part++;
    const key = archiveKey(day, part);
    (directory[key] ??= [0, 0])[0]++;
    return key;
  });
  await transaction.read([
    ...targets,
    ...groups.filter((_, index) => days[index]).map(({ id }) => archiveIndexKey(id)),
  ]);

  await forEachYielding(groups, (group, index) => {
    const day = days[index];
    const from = inArchive.get(group.id);
    pageAt(from ?? openKey(group.id), from !== undefined);
    pageAt(targets[index], day !== null).push(group);
    if (day || from) transaction.setPlace(group.id, day && targets[index]);
    if (!day) return;
    tally(head.pastTotals, group.records, 1);
    coverDay(head, day);
  });

  for (const [key, page] of pages) {
    transaction.set(key, page);
    if (key in directory) directory[key] = [page.length, highestSeq(page)];
    else head.open[key] = highestSeq(page);
  }
  if (touchesArchive) transaction.set(KEY.pages, directory);
}

/** Merges records into what is stored, in one atomic write. Reading first is what keeps two tabs from overwriting. */
export async function save(storage: KeyValues, records: Iterable<AnyRecord>, options: SaveOptions): Promise<Saved> {
  const incoming = byGroup(records);
  const ids = [...incoming.keys()];
  const openKeys = [...new Set(ids.map(openKey))];
  const transaction = await Transaction.begin(storage, [...openKeys, ...(options.device ? [KEY.device] : [])]);

  const stored = new Map(openKeys.flatMap((key) => transaction.page(key)).map((group) => [group.id, group]));
  const inArchive = await transaction.findInArchive(ids.filter((id) => !stored.has(id)));
  for (const group of await transaction.pages([...inArchive.values()])) stored.set(group.id, group);

  const seq = transaction.head.seq + 1;
  const changed: StoredGroup[] = [];
  const saved: Saved = { accepted: 0, knewMore: inArchive.size > 0 };
  await forEachYielding(incoming, ([id, group]) => {
    const { records: before = [], ownSeq = 0 } = stored.get(id) ?? {};
    const merged = mergeGroup(before, group);
    const kept = new Set(merged);
    for (const record of group) {
      if (kept.has(record)) saved.accepted++;
      else saved.knewMore ||= merged.some((other) => other.id === record.id && isNewer(other, record));
    }
    if (merged !== before) changed.push({ id, seq, ownSeq: options.fromCloud ? ownSeq : seq, records: merged });
  });

  if (changed.length > 0) transaction.head.seq = seq;
  await refile(transaction, changed, inArchive, options.archiveBefore);
  if (options.device) transaction.set(KEY.device, { ...transaction.device(), ...options.device });
  await transaction.write();
  return saved;
}

/** Moves what closed before `today` out of the part that every start has to read. */
export async function archive(storage: KeyValues, today: Day): Promise<void> {
  const transaction = await Transaction.begin(storage);
  const open = await transaction.pages(Object.keys(transaction.head.open));
  const closed = open.filter(({ records }) => (closingDay(records) ?? today) < today);
  await refile(transaction, closed, new Map(), today);
  await transaction.write();
}
