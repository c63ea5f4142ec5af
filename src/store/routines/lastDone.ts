import { datedId, splitId } from '@/domain/routines/ids';
import { marksOf } from '@/domain/routines/occurrences';
import type { RecordStore } from '@/store/records/types';

const BATCH = 8;

/** Reads a routine's occurrences into memory, the latest first, until a finished one is among them. */
export async function loadLastDone(records: RecordStore, routineId: string): Promise<void> {
  const ids = (await records.groupIds(datedId(routineId, ''))).sort();
  while (ids.length > 0) {
    const batch = ids.splice(-BATCH);
    await records.loadTasks(batch);
    const oldest = splitId(batch[0])[1] ?? '';
    const marks = marksOf(records.store.getState().data.groups, routineId);
    if (marks.some(({ date, finished }) => finished && date >= oldest)) return;
  }
}
