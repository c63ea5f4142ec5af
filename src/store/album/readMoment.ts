import { locateMoment, momentsOf, type ProudMoment } from '@/domain/album/moments';
import { shiftDay } from '@/domain/time/calendar';
import type { RecordStore } from '@/store/records/types';

const LONGEST_MONTH = 31;

/** One proud moment, counted from the oldest. The totals say which month holds it, and no other is read. */
export async function readMoment(records: RecordStore, index: number): Promise<ProudMoment | null> {
  const place = locateMoment(records.store.getState().data.totals, index);
  if (!place) return null;
  const first = `${place.month}-01`;
  const archived = await records.readHistory(shiftDay(first, LONGEST_MONTH), first);
  const inMemory = records.store.getState().data.groups.values();
  return momentsOf(place.month, [...archived.groups, ...inMemory]).at(place.index) ?? null;
}
