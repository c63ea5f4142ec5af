import { inTurns } from '@/db/turns';
import type { Groups } from '@/domain/data';
import { byGroup } from '@/domain/groups';
import { successorId } from '@/domain/ids';
import { earlierIdAmong, isUnsettled, keptCopy, settledCopy, withdrawnCopies } from '@/domain/mending';
import type { AnyRecord, Group } from '@/types/records';

import type { Engine } from './engine';

/** What has to be stored with records from another device or a backup, for each routine to stand exactly once. */
export async function routineMends(engine: Engine, records: Group): Promise<AnyRecord[]> {
  const here = (): Groups => engine.store.getState().data.groups;
  const arrived = byGroup(records);

  const kept: AnyRecord[] = [];
  for (const copy of withdrawnCopies(here(), records)) {
    // The occurrence before nearly always comes with it, so history is rarely read.
    const earlierId =
      earlierIdAmong(arrived, copy) ?? earlierIdAmong(byGroup((await engine.changes(0, false)).records), copy);
    if (earlierId) await engine.recallTasks([earlierId]);
    kept.push(...keptCopy(here(), arrived, copy, earlierId));
  }
  for (const copy of kept) arrived.get(copy.id)?.push(copy);

  const ids: string[] = [];
  await inTurns(arrived.keys(), (id) => {
    if (isUnsettled(here(), arrived, id)) ids.push(id);
  });
  await engine.recallTasks([...ids, ...ids.map(successorId)]);
  return [...kept, ...ids.flatMap((id) => settledCopy(here(), arrived, id))];
}
