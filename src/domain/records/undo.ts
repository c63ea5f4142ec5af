import { withdrawSuccessor } from '@/domain/routines/successors';
import type { AnyRecord } from '@/types/records';

import { currentVersion, type Context, type Data } from './data';
import { edited, isUserMade } from './versions';

/** A record, and the values that an action replaced in it. */
export interface Reversal {
  record: AnyRecord;
  earlier: Partial<AnyRecord>;
}

/** Worked out before `records` are committed. Only the fields that change are kept, so later edits survive an undo. */
export function reversalsOf(data: Data, records: AnyRecord[]): Reversal[] {
  return records.filter(isUserMade).map((record) => {
    const before = currentVersion(data, record) ?? { deleted: true };
    const changed = Object.entries(before).filter(([field, value]) => record[field as keyof AnyRecord] !== value);
    return { record, earlier: Object.fromEntries(changed) };
  });
}

export function revert(context: Context, reversals: Reversal[]): AnyRecord[] {
  return reversals.flatMap(({ record, earlier }) => {
    const restored = edited(currentVersion(context.data, record) ?? record, earlier, context.now.at);
    return [restored, ...(record.type === 'task' && record.deleted ? undoSkip(context.data, restored) : [])];
  });
}

/** A finished task that comes back keeps its next copy. An open one had a copy only because it was skipped. */
function undoSkip({ groups }: Data, task: AnyRecord): AnyRecord[] {
  const group = groups.get(task.id) ?? [];
  const finished = group.some((record) => record.type === 'reward' && record.source === 'task' && !record.deleted);
  return finished ? [] : withdrawSuccessor(groups, task.id, task);
}
