import { byGroup, closingDay, mergeGroup } from '@/domain/groups';
import { tally } from '@/domain/totals';
import { isNewer } from '@/domain/versions';
import type { DeviceState } from '@/types/device';
import type { AnyRecord } from '@/types/records';
import type { Day } from '@/types/time';

import { GROUPS_PER_PAGE, highestSeq, KEY, openKey, pastKey, whereKey } from './layout';
import type { Head, Page, StoredGroup } from './layout';
import { Session } from './session';
import { inTurns } from './turns';
import type { KeyValues } from './values';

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
async function refile(session: Session, groups: StoredGroup[], inPast: Map<string, string>, archiveBefore?: Day) {
  const { head } = session;
  const moving = new Set(groups.map(({ id }) => id));
  const days = groups.map(({ records }) => {
    const day = archiveBefore ? closingDay(records) : null;
    return day && archiveBefore && day < archiveBefore ? day : null;
  });
  const touchesPast = groups.some(({ id }, index) => days[index] || inPast.has(id));
  const directory = touchesPast ? await session.directory() : {};

  const pages = new Map<string, Page>();
  const pageAt = (key: string, past: boolean): Page => {
    let page = pages.get(key);
    if (!page) {
      const stored = past ? session.page(key, key in directory && directory[key][1] > 0) : session.page(key);
      if (past) for (const group of stored) if (moving.has(group.id)) tally(head.pastTotals, group.records, -1);
      pages.set(key, (page = stored.filter(({ id }) => !moving.has(id))));
    }
    return page;
  };

  const targets = days.map((day, index) => {
    const { id } = groups[index];
    const from = inPast.get(id);
    if (from && from in directory) directory[from][0]--;
    if (!day) return openKey(id);
    let part = 0;
    while ((directory[pastKey(day, part)]?.[0] ?? 0) >= GROUPS_PER_PAGE) part++;
    const key = pastKey(day, part);
    (directory[key] ??= [0, 0])[0]++;
    return key;
  });
  await session.read([...targets, ...groups.filter((_, index) => days[index]).map(({ id }) => whereKey(id))]);

  await inTurns(groups, (group, index) => {
    const day = days[index];
    const from = inPast.get(group.id);
    pageAt(from ?? openKey(group.id), from !== undefined);
    pageAt(targets[index], day !== null).push(group);
    if (day || from) session.setPlace(group.id, day && targets[index]);
    if (!day) return;
    tally(head.pastTotals, group.records, 1);
    coverDay(head, day);
  });

  for (const [key, page] of pages) {
    session.set(key, page);
    if (key in directory) directory[key] = [page.length, highestSeq(page)];
    else head.open[key] = highestSeq(page);
  }
  if (touchesPast) session.set(KEY.pages, directory);
}

/** Merges records into what is stored, in one atomic write. Reading first is what keeps two tabs from overwriting. */
export async function save(storage: KeyValues, records: Iterable<AnyRecord>, options: SaveOptions): Promise<Saved> {
  const incoming = byGroup(records);
  const ids = [...incoming.keys()];
  const openKeys = [...new Set(ids.map(openKey))];
  const session = await Session.begin(storage, [...openKeys, ...(options.device ? [KEY.device] : [])]);

  const stored = new Map(openKeys.flatMap((key) => session.page(key)).map((group) => [group.id, group]));
  const inPast = await session.findInPast(ids.filter((id) => !stored.has(id)));
  for (const group of await session.pages([...inPast.values()])) stored.set(group.id, group);

  const seq = session.head.seq + 1;
  const changed: StoredGroup[] = [];
  const saved: Saved = { accepted: 0, knewMore: inPast.size > 0 };
  await inTurns(incoming, ([id, group]) => {
    const { records: before = [], ownSeq = 0 } = stored.get(id) ?? {};
    const merged = mergeGroup(before, group);
    const kept = new Set(merged);
    for (const record of group) {
      if (kept.has(record)) saved.accepted++;
      else saved.knewMore ||= merged.some((other) => other.id === record.id && isNewer(other, record));
    }
    if (merged !== before) changed.push({ id, seq, ownSeq: options.fromCloud ? ownSeq : seq, records: merged });
  });

  if (changed.length > 0) session.head.seq = seq;
  await refile(session, changed, inPast, options.archiveBefore);
  if (options.device) session.set(KEY.device, { ...session.device(), ...options.device });
  await session.write();
  return saved;
}

/** Moves what closed before `today` out of the part that every start has to read. */
export async function archive(storage: KeyValues, today: Day): Promise<void> {
  const session = await Session.begin(storage);
  const open = await session.pages(Object.keys(session.head.open));
  const closed = open.filter(({ records }) => (closingDay(records) ?? today) < today);
  await refile(session, closed, new Map(), today);
  await session.write();
}
