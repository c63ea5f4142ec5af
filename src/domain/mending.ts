import type { AnyRecord, Group, Task } from '@/types/records';

import type { Groups } from './data';
import { groupIdOf, mergeGroup } from './groups';
import { rewardId, successorId } from './ids';
import { taskView } from './taskView';
import { isNewer, isUserMade } from './versions';

/** Another device took back a repeat's next copy, by reopening or by undoing a skip, and the copy is in use here. */
export interface Withdrawal {
  copy: Task;
  /** The occurrence before it, when some of that arrived too. */
  earlierId: string | undefined;
}

export function withdrawalsAmong(groups: Groups, arrived: Group): Withdrawal[] {
  const tasks = arrived.filter((record) => record.type === 'task');
  const copies = tasks.filter((copy) => {
    const here = copy.deleted && !isUserMade(copy) && taskView(groups, copy.id);
    return here && isNewer(copy, here.task);
  });
  if (copies.length === 0) return [];
  const earlierIds = new Map([...new Set(arrived.map(groupIdOf))].map((id) => [successorId(id), id]));
  return copies.map((copy) => ({ copy, earlierId: earlierIds.get(copy.id) }));
}

const isFinished = (group: Group, taskId: string): boolean =>
  group.some(({ id, deleted }) => id === rewardId(taskId) && !deleted);

function isStillNeeded(groups: Groups, arrived: Group, { copy, earlierId }: Withdrawal): boolean {
  const incoming = (id: string): Group => arrived.filter((record) => groupIdOf(record) === id);
  const merged = (id: string): Group => mergeGroup(groups.get(id) ?? [], incoming(id));
  if (merged(copy.id).some((record) => !record.deleted && isUserMade(record))) return true;
  if (!earlierId) return false;
  const earlier = merged(earlierId).find((record) => record.type === 'task');
  if (!earlier?.repeat || !earlier.dueDate) return false;
  const skippedHere = earlier.deleted && !incoming(earlierId).some(({ id, deleted }) => id === earlierId && deleted);
  return skippedHere || isFinished(merged(earlierId), earlierId);
}

/**
 * Keeps the copies that were taken back without knowing that this device had finished or skipped the occurrence before,
 * or had worked on the copy. Record by record, the withdrawal would win and the routine would silently end.
 */
export const keptCopies = (groups: Groups, arrived: Group, withdrawals: Withdrawal[]): AnyRecord[] =>
  withdrawals
    .filter((withdrawal) => isStillNeeded(groups, arrived, withdrawal))
    .map(({ copy }) => ({ ...copy, deleted: false, updatedAt: copy.updatedAt + 1 }));
