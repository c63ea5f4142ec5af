import type { Group, Task } from '@/types/records';

import type { Groups } from './data';
import { groupIdOf, mergeGroup } from './groups';
import { rewardId, successorId } from './ids';
import { taskView } from './taskView';
import { isNewer, isUserMade } from './versions';

/** Next copies of repeats that are in use here, and that another device took back by reopening or undoing a skip. */
export const withdrawnCopies = (groups: Groups, arrived: Group): Task[] =>
  arrived.filter((record): record is Task => {
    const here = record.type === 'task' && record.deleted && !isUserMade(record) && taskView(groups, record.id);
    return here ? isNewer(record, here.task) : false;
  });

/** The id of the occurrence before `copy`, if any of these records belongs to it. */
export const earlierIdAmong = (records: Group, copy: Task): string | undefined =>
  [...new Set(records.map(groupIdOf))].find((id) => successorId(id) === copy.id);

/**
 * Keeps a copy that was taken back without knowing that this device had worked on it, or had finished or skipped the
 * occurrence before. Record by record, the withdrawal would win and the routine would silently end.
 */
export function keptCopy(groups: Groups, arrived: Group, copy: Task, earlierId = ''): Task[] {
  const here = (id: string): Group => groups.get(id) ?? [];
  const incoming = (id: string): Group => arrived.filter((record) => groupIdOf(record) === id);
  const merged = (id: string): Group => mergeGroup(here(id), incoming(id));

  const workedOn = merged(copy.id).some((record) => !record.deleted && isUserMade(record));
  const earlier = merged(earlierId).find((record) => record.type === 'task');
  const finished = merged(earlierId).some(({ id, deleted }) => id === rewardId(earlierId) && !deleted);
  const skippedHere = earlier?.deleted && here(earlierId).includes(earlier);
  const needed = workedOn || (earlier?.repeat && earlier.dueDate && (finished || skippedHere));
  return needed ? [{ ...copy, deleted: false, updatedAt: copy.updatedAt + 1 }] : [];
}
