import type { Groups } from '@/domain/records/data';
import { byGroup, ownerOf, PROFILE } from '@/domain/records/groups';
import { mergeRecord } from '@/domain/records/merge';
import { edited, setUpStamp } from '@/domain/records/versions';
import { splitId } from '@/domain/routines/ids';
import type { AnyRecord, Group, Setting, Task } from '@/types/records';
import type { Instant } from '@/types/time';

/** Something that a backup still has and that was deleted since. */
export interface DeletedSince {
  id: string;
  title: string;
  /** The backup's records of it, with a routine's finished dates. They hold the words, should those be erased here. */
  records: AnyRecord[];
}

export const isLiveTask = (record: AnyRecord): record is Task => record.type === 'task' && !record.deleted;

export function deletedSince(backup: AnyRecord[], known: AnyRecord[]): DeletedSince[] {
  const deleted = new Map(known.filter((record) => record.deleted).map((record) => [record.id, record]));
  const found = new Map<string, DeletedSince>();
  for (const [id, records] of byGroup(backup)) {
    const owner = ownerOf(records);
    const here = owner?.title && !owner.deleted && deleted.get(owner.id);
    if (here && mergeRecord(here, owner).deleted) found.set(id, { id, title: owner.title, records });
  }
  for (const [id, { records }] of found) {
    const routine = found.get(splitId(id)[0]);
    if (!routine || ownerOf(records)?.type !== 'occurrence') continue;
    routine.records.push(...records);
    found.delete(id);
  }
  return [...found.values()];
}

export const undeleted = (groups: Group[], at: Instant): AnyRecord[] =>
  groups.flatMap((group) => ownerOf(group) ?? []).map((owner) => edited<AnyRecord>(owner, { deleted: false }, at));

/**
 * Whoever has tasks or history has been through onboarding, even if the profile that said so was lost. Nothing else is
 * set, so the true profile returns whole from a backup or from sync.
 */
export function regainOnboarded(groups: Groups, hasHistory: boolean, at: Instant): Setting[] {
  if (!hasHistory && [...groups.keys()].every((id) => id === PROFILE)) return [];
  const version = { id: 'setting:onboarded', updatedAt: setUpStamp(at), deleted: false };
  return [{ ...version, type: 'setting', name: 'onboarded', value: true }];
}
