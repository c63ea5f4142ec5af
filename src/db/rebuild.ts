import { newId } from '@/domain/records/ids';
import type { V1Record } from '@/domain/records/upgrade';
import { tally } from '@/domain/rewards/totals';
import { NEW_DEVICE } from '@/types/device';
import type { Day } from '@/types/time';
import { forEachYielding, yieldToUi } from '@/utils/yielding';

import { crossTab } from './crossTab';
import { encode, type KeyValues, NewerFormat, readTexts, tryDecode } from './encoding';
import { coverDay } from './filing';
import { type Texts, writeAtomically } from './journal';
import {
  allArchiveIndexKeys,
  type ArchiveIndex,
  archiveIndexKey,
  dayOfPage,
  type Directory,
  FORMAT,
  type Head,
  highestSeq,
  KEY,
  PREFIX,
} from './layout';
import { emptyHead, refuseNewer } from './transaction';
import { isFormat1, type Pages, upgradePages, V1_GLIMPSE } from './upgrade';

const isPage = (key: string): boolean => key.startsWith(PREFIX.open) || key.startsWith(PREFIX.archive);
const isQuarantined = (key: string): boolean => key.startsWith(PREFIX.quarantine);

/** The head may not say that a journal is waiting, so its parts are found by their keys. */
async function unpackReadableJournal(storage: KeyValues): Promise<void> {
  for (const key of (await storage.getAllKeys()).filter((each) => each.startsWith(PREFIX.journal))) {
    const part = tryDecode<Texts>((await storage.getMany([key]))[key] ?? '');
    if (!part) continue;
    await storage.setMany(part);
    await storage.removeMany([key]);
  }
}

/** Fills in the head's lists and totals, and gives the values of the archive's indexes. */
async function indexPages(pages: Pages, head: Head): Promise<Map<string, unknown>> {
  const directory: Directory = {};
  const places = new Map(allArchiveIndexKeys().map((key) => [key, [] as ArchiveIndex]));
  await forEachYielding(pages, ([key, page]) => {
    if (key.startsWith(PREFIX.open)) return void (head.open[key] = highestSeq(page));
    directory[key] = [page.length, highestSeq(page)];
    coverDay(head, dayOfPage(key));
    for (const { id, records } of page) {
      tally(head.pastTotals, records, 1);
      places.get(archiveIndexKey(id))?.push([id, key]);
    }
  });
  return new Map<string, unknown>([...places, [KEY.pages, directory]]);
}

/**
 * Makes the storage usable again from its pages alone, in one atomic write: unreadable values are quarantined, format 1
 * is upgraded, and the indexes and totals are worked out anew. Returns whether any of the user's data was lost.
 */
export async function rebuild(storage: KeyValues, today: Day, onUpgrade: (fraction: number) => void): Promise<boolean> {
  const labels = await storage.getMany([KEY.format, KEY.head]);
  refuseNewer(labels[KEY.format]);
  const oldHead = tryDecode<Head>(labels[KEY.head] ?? '');
  if (oldHead && oldHead.format > FORMAT) throw new NewerFormat();
  const report = oldHead?.format === 1 ? onUpgrade : () => {};
  report(0);

  await unpackReadableJournal(storage);
  const keys = await storage.getAllKeys();
  const texts = Object.entries(
    await readTexts(
      storage,
      keys.filter((key) => key !== KEY.format && !isQuarantined(key)),
    ),
  );
  const values = new Map<string, unknown>();
  const changed = new Map<string, unknown>();
  const writes: Texts = {};
  await forEachYielding(texts, ([key, text], index) => {
    report(0.1 + (0.3 * index) / texts.length);
    const value = tryDecode(text ?? '');
    if (value !== undefined) return void values.set(key, value);
    writes[`${PREFIX.quarantine}${key}/${newId()}`] = text ?? '';
    changed.set(key, key === KEY.device ? NEW_DEVICE : isPage(key) ? [] : null);
  });
  const profile = values.get(KEY.profile) ?? values.get(KEY.profileCopy);
  if (profile) values.set(KEY.profile, profile);

  const listed = Object.keys({ ...oldHead?.open, ...(values.get(KEY.pages) as Directory | undefined) });
  const lost = [...listed, ...changed.keys()].some((key) => (isPage(key) || key === KEY.device) && !values.has(key));
  const head: Head = { ...emptyHead(), setAside: lost || Boolean(oldHead?.setAside) };
  if ([...keys, ...Object.keys(writes)].some(isQuarantined)) head.quarantinedOn = oldHead?.quarantinedOn ?? today;

  let pages = new Map([...values].filter(([key]) => isPage(key))) as Pages;
  head.seq = [...pages.values()].reduce((highest, page) => Math.max(highest, highestSeq(page)), oldHead?.seq ?? 0);
  const upgrading = oldHead?.format === 1 || [...pages.values()].some(isFormat1);
  if (upgrading) {
    await yieldToUi();
    const unsaved = crossTab.collectLeftovers(1).flatMap(({ records }) => records as V1Record[]);
    pages = await upgradePages(pages, unsaved, ++head.seq, today);
    for (const [key, page] of pages) changed.set(key, page);
    changed.set(V1_GLIMPSE, null);
  }
  if (pages.has(KEY.profile))
    for (const key of [KEY.profile, KEY.profileCopy]) changed.set(key, pages.get(KEY.profile));
  for (const [key, index] of await indexPages(pages, head)) changed.set(key, index);

  await forEachYielding(changed, ([key, value], index) => {
    report(0.6 + (0.3 * index) / changed.size);
    writes[key] = encode(value);
  });
  await writeAtomically(storage, head, writes);
  if (upgrading) crossTab.dropLeftovers(1);
  return lost;
}
