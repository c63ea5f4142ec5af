import { byGroup } from '@/domain/records/groups';
import { upgradeRecords, type V1Record } from '@/domain/records/upgrade';
import type { Day } from '@/types/time';
import { forEachYielding } from '@/utils/yielding';

import { afterWrite, emptyGroup } from './changeTracking';
import { archiveDay, reservePlace } from './filing';
import { openKey, PREFIX, type Directory, type Page } from './layout';

export type Pages = Map<string, Page>;

/** Format 1's copy of the top of Today, titles included. */
export const V1_GLIMPSE = `${PREFIX.value}glimpse`;

/** The pages themselves are asked, because the keys that name the format can be damaged. */
export const isFormat1 = (page: Page): boolean => page.some((group) => !('writes' in group));

/**
 * Lays format 1's records out anew, as if by the write `seq`. Routines change groups, so a page can come out empty.
 * `unsaved` is what closed browser tabs left.
 */
export async function upgradePages(pages: Pages, unsaved: V1Record[], seq: number, today: Day): Promise<Pages> {
  const stored = [...pages.values()].flat().flatMap(({ records }) => records as readonly V1Record[]);
  const upgraded: Pages = new Map([...pages.keys()].map((key) => [key, []]));
  const directory: Directory = {};
  await forEachYielding(byGroup(upgradeRecords(stored.concat(unsaved))), ([id, records]) => {
    const day = archiveDay(records, today);
    const key = day ? reservePlace(directory, day) : openKey(id);
    const page = upgraded.get(key) ?? [];
    page.push(afterWrite(emptyGroup(id), records, seq));
    upgraded.set(key, page);
  });
  return upgraded;
}
