import { endFocus, extended, newFocus, paused, remainingMs, resumed } from '@/domain/focus/focus';
import { milestonesOf } from '@/domain/rewards/milestones';
import { paidBy } from '@/domain/rewards/rewards';
import { t } from '@/locales';
import { haptic } from '@/services/platform/haptics';
import { dispatch, recordStore } from '@/store/records/recordStore';
import { playSound } from '@/store/sound/sound';
import { grewInto } from '@/store/tasks/finishing';
import { showToast } from '@/store/ui/toast';
import type { FocusResult, RunningFocus } from '@/types/focus';
import type { Instant } from '@/types/time';

import { openIdFor, planFocus, readFocusPlan } from './plan';
import { advanceTimer, runningFocus, setRunningFocus } from './timer';

/** The session that this run of the app has seen unfinished. Any other ended while it was closed, and gets no pop-up. */
let witnessedId: string | undefined;

/** Makes a task the next session's. A session under way is never replaced. */
export function lineUpTask(taskId: string): void {
  const focus = runningFocus();
  planFocus({ taskId });
  if (focus && focus.taskId !== taskId) showToast({ text: t('focus.alreadyRunning') });
}

/** Starts the planned session. A length given here is for this session only. */
export function startFocus(minutes: number = readFocusPlan().minutes): void {
  if (runningFocus()) return;
  const taskId = openIdFor(readFocusPlan().taskId);
  const focus = newFocus(minutes, taskId, Date.now());
  witnessedId = focus.id;
  planFocus({ taskId });
  setRunningFocus(focus, focus.startedAt);
  haptic('light');
}

/** Starts a session on a task at once, or lines the task up behind the one under way. It does not navigate. */
export function focusOn(taskId: string, minutes?: number): void {
  lineUpTask(taskId);
  const focus = runningFocus();
  if (!focus) startFocus(minutes);
  else if (focus.taskId === taskId && focus.resumedAt === null) togglePause();
}

export const resultHeadline = ({ minutes, completed }: FocusResult): string =>
  minutes === 0 ? t('focus.stoppedAtOnce') : t(completed ? 'focus.completed' : 'focus.stopped', { count: minutes });

function endSession(focus: RunningFocus): void {
  const [session, reward] = dispatch((context) => endFocus(context, focus), { focus: null });
  const milestone = reward && milestonesOf(recordStore.store.getState().data, reward).at(0);
  const result: FocusResult = {
    minutes: session?.actualMin ?? 0,
    completed: session?.state === 'completed',
    paid: reward ? paidBy(reward) : { xp: 0, coins: 0 },
    taskId: focus.taskId,
    grewInto: milestone?.kind === 'stage' ? milestone.stage : null,
    seen: false,
  };
  // The toast says all there is to say about a stop, unless there is a task to ask about.
  const stays = result.completed || openIdFor(focus.taskId) !== null;
  planFocus({ taskId: readFocusPlan().taskId ?? focus.taskId, result: stays ? result : null });

  if (result.completed && witnessedId !== focus.id) return;
  if (session) haptic('success');
  if (result.completed) playSound('focus');
  showToast({
    text: result.grewInto ? grewInto(result.grewInto) : resultHeadline(result),
    paid: result.paid.xp > 0 ? result.paid : undefined,
  });
}

/** Brings the session up to the present and ends it if its time is up. Returns it while it goes on. */
export function checkFocus(at: Instant = Date.now()): RunningFocus | null {
  const focus = advanceTimer(at);
  if (!focus) return null;
  if (remainingMs(focus, at) === 0) endSession(focus);
  else witnessedId = focus.id;
  return runningFocus();
}

export function stopFocus(): void {
  const focus = checkFocus();
  if (focus) endSession(focus);
}

function changeSession(change: (focus: RunningFocus, at: Instant) => RunningFocus): void {
  const at = Date.now();
  const focus = checkFocus(at);
  if (focus) setRunningFocus(change(focus, at), at);
}

export const togglePause = (): void =>
  changeSession((focus, at) => (focus.resumedAt === null ? resumed : paused)(focus, at));

export const extendFocus = (): void => changeSession(extended);
