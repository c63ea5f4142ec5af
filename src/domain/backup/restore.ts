import type { Groups } from '@/domain/records/data';
import { PROFILE } from '@/domain/records/groups';
import { rewardId, successorId } from '@/domain/records/ids';
import { edited, isNewer, isUserMade, setUpStamp } from '@/domain/records/versions';
import type { AnyRecord, Setting, Task } from '@/types/records';
import type { Instant } from '@/types/time';

export const isLiveTask = (record: AnyRecord): record is Task => record.type === 'task' && !record.deleted;

/**
 * The deleted versions of tasks that a backup still has. A repeat that was skipped, or a next copy that the app took
 * back, is left out: bringing it back would make the routine stand twice.
 */
export function deletedSince(backup: AnyRecord[], known: AnyRecord[]): Task[] {
  const versions = new Map(known.map((record) => [record.id, record]));
  const wasSkipped = ({ id, repeat }: Task): boolean => {
    const next = repeat && versions.get(successorId(id));
    return Boolean(next && (!next.deleted || isUserMade(next))) && versions.get(rewardId(id))?.deleted !== false;
  };
  const deleted = backup.filter(isLiveTask).flatMap((task) => {
    const here = versions.get(task.id);
    if (here?.type !== 'task' || !here.deleted) return [];
    return isUserMade(here) && isNewer(here, task) && !wasSkipped(here) ? [here] : [];
  });
  return [...new Set(deleted)];
}

export const undeleted = (tasks: Task[], at: Instant): Task[] =>
  tasks.map((task) => edited<Task>(task, { deleted: false }, at));

/**
 * Whoever has tasks or history has been through onboarding, even if the profile that said so was lost. Nothing else is
 * set, so the true profile returns whole from a backup or from sync.
 */
export function regainOnboarded(groups: Groups, hasHistory: boolean, at: Instant): Setting[] {
  if (!hasHistory && [...groups.keys()].every((id) => id === PROFILE)) return [];
  const version = { id: 'setting:onboarded', updatedAt: setUpStamp(at), deleted: false };
  return [{ ...version, type: 'setting', name: 'onboarded', value: true }];
}
