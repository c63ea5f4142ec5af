import { create } from 'zustand';

import { DEFAULT_FOCUS_MINUTES, endFocus, newFocus, paused, remainingMs, resumed } from '@/domain/focus';
import { openTask } from '@/domain/focusTasks';
import { milestoneOf } from '@/domain/milestones';
import { paidBy, type Amount } from '@/domain/rewards';
import { t } from '@/locales';
import { haptic } from '@/services/haptics';
import type { RunningFocus } from '@/types/device';

import { engine, perform } from './app';
import { grewInto } from './finishing';
import { showNotice } from './notice';
import { remembered } from './remembered';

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

const waitingResult = remembered<FocusResult | null>('focusResult');
const lastLength = remembered<number>('focusMinutes');

/** What the next session will be. */
export const useFocusPlan = create<FocusPlan>(() => ({ minutes: DEFAULT_FOCUS_MINUTES, taskId: null, result: null }));

const running = (): RunningFocus | null => engine.store.getState().device.focus;
const setRunning = (focus: RunningFocus): void => engine.commit([], { focus });
const isOpen = (taskId: string | null): boolean => openTask(engine.store.getState().data.groups, taskId) !== null;

/** The session that this run of the app has seen unfinished. Any other ended while it was closed, and gets no pop-up. */
let witnessedId: string | undefined;

function setResult(result: FocusResult | null): void {
  if (result === useFocusPlan.getState().result) return;
  useFocusPlan.setState({ result });
  waitingResult.keep(result);
}

export const dismissResult = (): void => setResult(null);

/** Brings back the last run's choice of length, and a question about a task that it left unanswered. */
export async function recallFocus(): Promise<void> {
  const [minutes, result] = await Promise.all([lastLength.recall(), waitingResult.recall()]);
  if (minutes) useFocusPlan.setState({ minutes });
  if (result && isOpen(result.taskId) && !running())
    useFocusPlan.setState(({ taskId }) => ({ result, taskId: taskId ?? result.taskId }));
}

export function planFocus(changes: Partial<Pick<FocusPlan, 'minutes' | 'taskId'>>): void {
  dismissResult();
  useFocusPlan.setState(changes);
  if (changes.minutes) lastLength.keep(changes.minutes);
}

/** From Task detail. A session under way is never replaced. */
export function lineUpTask(taskId: string): void {
  const focus = running();
  planFocus({ taskId });
  if (focus && focus.taskId !== taskId) showNotice({ text: t('focus.alreadyRunning') });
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
  const [session, reward] = perform((context) => endFocus(context, focus), { focus: null });
  // A restart empties the plan, and the next session should still be about the same task.
  useFocusPlan.setState(({ taskId }) => ({ taskId: taskId ?? focus.taskId }));
  if (!session || !reward) return showNotice({ text: t('focus.stoppedAtOnce') });
  const paid = paidBy(reward);
  if (session.state === 'completed') setResult({ minutes: session.actualMin, paid, taskId: session.taskId });
  if (session.state === 'completed' && witnessedId !== focus.id) return;
  haptic('success');
  const milestone = milestoneOf(engine.store.getState().data, reward);
  const text =
    milestone?.kind === 'stage' ? grewInto(milestone.stage) : t(`focus.${session.state}`, { count: session.actualMin });
  showNotice({ text, paid: paid.xp > 0 ? paid : undefined });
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
