import { AppState } from 'react-native';
import { create } from 'zustand';

import { afterClockSetBack, endsAt, remainingMs, withLastMinute } from '@/domain/focus/focus';
import { activeCompanion } from '@/domain/profile/profile';
import { readPlus, recordStore } from '@/store/records/recordStore';
import type { RunningFocus } from '@/types/focus';
import type { Instant } from '@/types/time';

/** Less than this is a clock being trimmed, not set. */
const SET_BACK_MS = 2000;

/** The instant that every count-down on screen is drawn for. */
const useTimerClock = create<Instant>(() => Date.now());

export const useRemainingMs = (focus: RunningFocus): number => useTimerClock((at) => remainingMs(focus, at));

export const runningFocus = (): RunningFocus | null => recordStore.store.getState().device.focus;

/** The last look at the clock during a stretch. In the background, where timers stop, it notes the uptime too. */
let lastReading: { resumedAt: Instant | null; at: Instant; uptime: number | null } | undefined;

export function setRunningFocus(focus: RunningFocus, at: Instant): void {
  const uptime = AppState.currentState === 'background' ? performance.now() : null;
  lastReading = { resumedAt: focus.resumedAt, at, uptime };
  useTimerClock.setState(at, true);
  if (focus !== runningFocus()) recordStore.commit([], { focus });
}

/** The least that the clock can say now if nobody has set it back. */
function earliestNow({ resumedAt, savedAt, startedAt }: RunningFocus): Instant {
  if (lastReading?.resumedAt !== resumedAt) return savedAt ?? resumedAt ?? startedAt;
  const { at, uptime } = lastReading;
  return uptime === null ? at : at + Math.round(performance.now() - uptime);
}

/**
 * Brings the running session up to `at`. It is saved once a minute and on leaving the app, so that the next start can
 * tell a clock that was set back.
 */
export function advanceTimer(at: Instant): RunningFocus | null {
  let focus = runningFocus();
  if (!focus || focus.resumedAt === null) return focus;
  const earliest = earliestNow(focus);
  if (earliest - at > SET_BACK_MS) focus = afterClockSetBack(focus, earliest, at);
  const plus = readPlus(Math.min(at, endsAt(focus) ?? at));
  focus = withLastMinute(focus, at, activeCompanion(recordStore.store.getState().data, plus));
  if (AppState.currentState === 'background' && lastReading?.uptime === null) focus = { ...focus, savedAt: at };
  setRunningFocus(focus, at);
  return focus;
}
