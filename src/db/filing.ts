import { closingDay } from '@/domain/records/groups';
import { tally } from '@/domain/rewards/totals';
import type { Group } from '@/types/records';
import type { Day } from '@/types/time';
import { forEachYielding } from '@/utils/yielding';

import type { KeyValues } from './encoding';
import { archiveIndexKey, archiveKey, GROUPS_PER_PAGE, highestSeq, KEY, openKey } from './layout';
import type { Directory, Head, Page, StoredGroup } from './layout';
import { Transaction } from './transaction';

export function coverDay(head: Head, day: Day): void {
  if (head.oldestDay === null || day < head.oldestDay) head.oldestDay = day;
  if (head.newestDay === null || day > head.newestDay) head.newestDay = day;
}

/** The day that a group is archived under, or null if it stays on an open page. */
export function archiveDay(group: Group, archiveBefore?: Day): Day | null {
  const day = archiveBefore ? closingDay(group) : null;
  return day && archiveBefore && day < archiveBefore ? day : null;
}

/** Counts one more group on the first page of this day that has room, and gives its key. */
export function reservePlace(directory: Directory, day: Day): string {
  let part = 0;
  while ((directory[archiveKey(day, part)]?.[0] ?? 0) >= GROUPS_PER_PAGE) part++;
  const key = archiveKey(day, part);
  (directory[key] ??= [0, 0])[0]++;
  return key;
}

/** Takes groups out of their pages, and puts the given versions where they now belong. */
export async function refile(
  transaction: Transaction,
  groups: StoredGroup[],
  inArchive: Map<string, string>,
  archiveBefore?: Day,
) {
  const { head } = transaction;
  const moving = new Set(groups.map(({ id }) => id));
  const days = groups.map(({ records }) => archiveDay(records, archiveBefore));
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
    return day ? reservePlace(directory, day) : openKey(id);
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
    if (key === KEY.profile) transaction.set(KEY.profileCopy, page);
    if (key in directory) directory[key] = [page.length, highestSeq(page)];
    else head.open[key] = highestSeq(page);
  }
  if (touchesArchive) transaction.set(KEY.pages, directory);
}

/** Moves what closed before `today` out of the part that every start has to read. */
export async function archive(storage: KeyValues, today: Day): Promise<void> {
  const transaction = await Transaction.begin(storage);
  const open = await transaction.pages(Object.keys(transaction.head.open));
  const closed = open.filter(({ records }) => (closingDay(records) ?? today) < today);
  await refile(transaction, closed, new Map(), today);
  await transaction.write();
}
