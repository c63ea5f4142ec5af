import { create } from 'zustand';

import { DEFAULT_FOCUS_MINUTES, endFocus, newFocus, paused, remainingMs, resumed } from '@/domain/focus/focus';
import { openTask } from '@/domain/focus/focusTasks';
import { milestoneOf } from '@/domain/rewards/milestones';
import { paidBy, type Amount } from '@/domain/rewards/rewards';
import { t } from '@/locales';
import { haptic } from '@/services/platform/haptics';
import { persistedValue } from '@/store/records/persistedValue';
import { recordStore, dispatch } from '@/store/records/recordStore';
import { grewInto } from '@/store/tasks/finishing';
import { showToast } from '@/store/ui/toast';
import type { RunningFocus } from '@/types/device';

export interface FocusResult {
  minutes: number;
  paid: Amount;
  taskId: string | null;
}

interface FocusPlan {
  minutes: number;
  taskId: string | null;
  /** The last completed session, until the user moves on from it. */
  result: FocusResult | null;
}

const waitingResult = persistedValue<FocusResult | null>('focusResult');
const lastLength = persistedValue<number>('focusMinutes');

/** What the next session will be. */
export const useFocusPlan = create<FocusPlan>(() => ({ minutes: DEFAULT_FOCUS_MINUTES, taskId: null, result: null }));

const running = (): RunningFocus | null => recordStore.store.getState().device.focus;
const setRunning = (focus: RunningFocus): void => recordStore.commit([], { focus });
const isOpen = (taskId: string | null): boolean => openTask(recordStore.store.getState().data.groups, taskId) !== null;

/** The session that this run of the app has seen unfinished. Any other ended while it was closed, and gets no pop-up. */
let witnessedId: string | undefined;

function setResult(result: FocusResult | null): void {
  if (result === useFocusPlan.getState().result) return;
  useFocusPlan.setState({ result });
  waitingResult.save(result);
}

export const dismissResult = (): void => setResult(null);

/** Brings back the last run's choice of length, and a question about a task that it left unanswered. */
export async function restoreFocusPlan(): Promise<void> {
  const [minutes, result] = await Promise.all([lastLength.load(), waitingResult.load()]);
  if (minutes) useFocusPlan.setState({ minutes });
  if (result && isOpen(result.taskId) && !running())
    useFocusPlan.setState(({ taskId }) => ({ result, taskId: taskId ?? result.taskId }));
}

export function planFocus(changes: Partial<Pick<FocusPlan, 'minutes' | 'taskId'>>): void {
  dismissResult();
  useFocusPlan.setState(changes);
  if (changes.minutes) lastLength.save(changes.minutes);
}

/** From Task detail. A session under way is never replaced. */
export function lineUpTask(taskId: string): void {
  const focus = running();
  planFocus({ taskId });
  if (focus && focus.taskId !== taskId) showToast({ text: t('focus.alreadyRunning') });
}

export function startFocus(): void {
  if (running()) return;
  const { minutes, taskId } = useFocusPlan.getState();
  const focus = newFocus(minutes, isOpen(taskId) ? taskId : null, Date.now());
  witnessedId = focus.id;
  dismissResult();
  setRunning(focus);
  haptic('light');
}

export function stopFocus(): void {
  const focus = running();
  if (!focus) return;
  const [session, reward] = dispatch((context) => endFocus(context, focus), { focus: null });
  // A restart empties the plan, and the next session should still be about the same task.
  useFocusPlan.setState(({ taskId }) => ({ taskId: taskId ?? focus.taskId }));
  if (!session || !reward) return showToast({ text: t('focus.stoppedAtOnce') });
  const paid = paidBy(reward);
  if (session.state === 'completed') setResult({ minutes: session.actualMin, paid, taskId: session.taskId });
  if (session.state === 'completed' && witnessedId !== focus.id) return;
  haptic('success');
  const milestone = milestoneOf(recordStore.store.getState().data, reward);
  const text =
    milestone?.kind === 'stage' ? grewInto(milestone.stage) : t(`focus.${session.state}`, { count: session.actualMin });
  showToast({ text, paid: paid.xp > 0 ? paid : undefined });
}

/** Ends a session whose time is up, and carries one on from now when the clock was set back behind it. */
export function checkFocus(): void {
  const focus = running();
  if (!focus) return;
  const at = Date.now();
  if (remainingMs(focus, at) === 0) return stopFocus();
  witnessedId = focus.id;
  if (focus.resumedAt !== null && focus.resumedAt > at) setRunning(resumed(focus, at));
}

export function togglePause(): void {
  checkFocus();
  const focus = running();
  if (focus) setRunning((focus.resumedAt === null ? resumed : paused)(focus, Date.now()));
}
