import { FIRST_PLAN } from '@/domain/focus/focus';
import { linkedTask } from '@/domain/focus/focusTasks';
import { persistedValue } from '@/store/records/persistedValue';
import { currentContext, recordStore, useRecords } from '@/store/records/recordStore';
import type { FocusPlan, FocusResult } from '@/types/focus';

const storedPlan = (): FocusPlan | null => recordStore.store.getState().device.focusPlan;

export const readFocusPlan = (): FocusPlan => storedPlan() ?? FIRST_PLAN;
export const useFocusPlan = (): FocusPlan => useRecords(({ device }) => device.focusPlan ?? FIRST_PLAN);

/** Any change of plan moves on from the last result. */
export const planFocus = (changes: Partial<FocusPlan>): void =>
  recordStore.commit([], { focusPlan: { ...readFocusPlan(), result: null, ...changes } });

export const dismissResult = (): void => planFocus({});

/** The id under which a linked task is open now, if it is. */
export function openIdFor(taskId: string | null): string | null {
  const { data, now } = currentContext();
  return linkedTask(data.groups, taskId, now)?.task.id ?? null;
}

/** Called on leaving Focus. A result that has been seen stays only while it has a task to ask about. */
export function markResultSeen(): void {
  const { result } = readFocusPlan();
  if (!result) return;
  if (!openIdFor(result.taskId)) dismissResult();
  else if (!result.seen) planFocus({ result: { ...result, seen: true } });
}

/** The first release kept the length and a waiting question as values of their own. */
export async function upgradeFocusPlan(): Promise<void> {
  if (storedPlan()) return;
  const [minutes, waiting] = await Promise.all([
    persistedValue<number>('focusMinutes').load(),
    persistedValue<Pick<FocusResult, 'minutes' | 'paid' | 'taskId'>>('focusResult').load(),
  ]);
  const taskId = openIdFor(waiting?.taskId ?? null);
  // A session that ran out before the upgrade may have been ended meanwhile.
  const { result } = readFocusPlan();
  if (minutes) planFocus({ minutes, result });
  if (waiting && taskId && !result) {
    planFocus({ taskId, result: { ...waiting, taskId, completed: true, grewInto: null, seen: true } });
  }
}
