import type { Groups } from '@/domain/records/data';
import { byGroup } from '@/domain/records/groups';
import { successorId } from '@/domain/records/ids';
import { earlierIdAmong, isUnsettled, keptCopy, settledCopy, withdrawnCopies } from '@/domain/routines/mergeRepair';
import type { RecordStore } from '@/store/records/createRecordStore';
import type { AnyRecord, Group } from '@/types/records';
import { forEachYielding } from '@/utils/yielding';

/** What has to be stored with records from another device or a backup, for each routine to stand exactly once. */
export async function routineMends(recordStore: RecordStore, records: Group): Promise<AnyRecord[]> {
  const here = (): Groups => recordStore.store.getState().data.groups;
  const arrived = byGroup(records);

  const kept: AnyRecord[] = [];
  for (const copy of withdrawnCopies(here(), records)) {
    // The occurrence before nearly always comes with it, so history is rarely read.
    const earlierId =
      earlierIdAmong(arrived, copy) ?? earlierIdAmong(byGroup((await recordStore.changes(0, false)).records), copy);
    if (earlierId) await recordStore.loadTasks([earlierId]);
    kept.push(...keptCopy(here(), arrived, copy, earlierId));
  }
  for (const copy of kept) arrived.get(copy.id)?.push(copy);

  const ids: string[] = [];
  await forEachYielding(arrived.keys(), (id) => {
    if (isUnsettled(here(), arrived, id)) ids.push(id);
  });
  await recordStore.loadTasks([...ids, ...ids.map(successorId)]);
  return [...kept, ...ids.flatMap((id) => settledCopy(here(), arrived, id))];
}
