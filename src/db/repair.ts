import { newId } from '@/domain/records/ids';
import { tally } from '@/domain/rewards/totals';
import { NEW_DEVICE } from '@/types/device';

import { DamagedValue, decode, encode, NewerFormat, readTexts, type KeyValues } from './encoding';
import { allArchiveIndexKeys, dayOfPage, FORMAT, highestSeq, KEY, PREFIX, archiveIndexKey } from './layout';
import type { Directory, Head, Page, ArchiveIndex } from './layout';
import { coverDay } from './saving';
import { emptyHead, refuseNewer } from './transaction';

const isPage = (key: string): boolean => key.startsWith(PREFIX.open) || key.startsWith(PREFIX.archive);

/**
 * Copies every unreadable value to an `aside/` key and rebuilds the indexes and totals from the pages that are left,
 * all in one write. Returns whether any of the user's own data was among it, rather than only an index.
 */
export async function repair(storage: KeyValues): Promise<boolean> {
  const keys = (await storage.getAllKeys()).filter((key) => !key.startsWith(PREFIX.quarantine));
  const { [KEY.format]: format = null, ...texts } = await readTexts(storage, keys);
  refuseNewer(format);

  const writes: Record<string, string> = { [KEY.format]: String(FORMAT) };
  const values = new Map<string, unknown>();
  let lost = false;
  for (const [key, text] of Object.entries(texts)) {
    try {
      if (text !== null) values.set(key, decode(text));
    } catch (error) {
      if (!(error instanceof DamagedValue)) throw error;
      writes[`${PREFIX.quarantine}${key}/${newId()}`] = text ?? '';
      writes[key] = encode(key === KEY.device ? NEW_DEVICE : key.startsWith(PREFIX.value) ? null : []);
      lost ||= isPage(key) || key === KEY.device;
    }
  }

  const oldHead = values.get(KEY.head) as Head | undefined;
  if (oldHead && oldHead.format > FORMAT) throw new NewerFormat();
  const listed = Object.keys({ ...oldHead?.open, ...(values.get(KEY.pages) as Directory | undefined) });
  lost ||= listed.some((key) => !values.has(key));

  const head = { ...emptyHead(), seq: oldHead?.seq ?? 0, setAside: lost || Boolean(oldHead?.setAside) };
  const directory: Directory = {};
  const places = new Map(allArchiveIndexKeys().map((key) => [key, [] as ArchiveIndex]));
  for (const key of [...values.keys()].filter(isPage)) {
    const page = values.get(key) as Page;
    head.seq = Math.max(head.seq, highestSeq(page));
    if (key.startsWith(PREFIX.open)) {
      head.open[key] = highestSeq(page);
      continue;
    }
    directory[key] = [page.length, highestSeq(page)];
    coverDay(head, dayOfPage(key));
    for (const { id, records } of page) {
      tally(head.pastTotals, records, 1);
      places.get(archiveIndexKey(id))?.push([id, key]);
    }
  }
  for (const [key, near] of places) writes[key] = encode(near);
  await storage.setMany({ ...writes, [KEY.head]: encode(head), [KEY.pages]: encode(directory) });
  return lost;
}
