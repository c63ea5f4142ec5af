import { closingDay, ownerOf } from '@/domain/records/groups';
import { isRoutine } from '@/domain/routines/ids';
import type { Group, ProudMark, Reward, Task } from '@/types/records';

/** Just under seven days, so that the same hour a week later counts, also when the clocks went forward. */
const LONG_WAIT_MS = (7 * 24 - 2) * 60 * 60 * 1000;
const MANY_STEPS = 5;

const markOf = (group: Group, reason: ProudMark['reason']): boolean | undefined =>
  group.find(
    (record): record is ProudMark => record.type === 'proudMark' && record.reason === reason && !record.deleted,
  )?.proud;

function wasHard(group: Group, task: Task, finish: Reward): boolean {
  if (isRoutine(task)) return false;
  return (
    finish.at - task.createdAt >= LONG_WAIT_MS ||
    group.filter((record) => record.type === 'step' && !record.deleted).length >= MANY_STEPS ||
    markOf(group, 'focus') === true
  );
}

/**
 * The month (`2027-01`) that this group is archived under, or null unless it is a proud moment. It is worked out
 * and never stored, so reopening, deleting, undoing and merging need no rule of their own.
 */
export function proudMonth(group: Group): string | null {
  const finish = group.find(
    (record): record is Reward => record.type === 'reward' && record.source === 'task' && !record.deleted,
  );
  if (!finish) return null;
  const owner = ownerOf(group);
  if (!owner || owner.deleted || owner.erased) return null;
  const proud = markOf(group, 'user') ?? (owner.type === 'task' && wasHard(group, owner, finish));
  return proud ? (closingDay(group) ?? finish.day).slice(0, 7) : null;
}
