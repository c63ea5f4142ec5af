import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { userStamp } from '@/domain/records/versions';
import { grantReward, type Amount } from '@/domain/rewards/rewards';
import { MINUTE, momentAt } from '@/domain/time/calendar';
import type { RunningFocus } from '@/types/device';
import type { AnyRecord, FocusSession, Reward } from '@/types/records';
import type { Instant } from '@/types/time';

export const FOCUS_MINUTES = [10, 15, 25, 45, 60] as const;
export const DEFAULT_FOCUS_MINUTES = 25;

const MINUTES_PER_REWARD = 5;
const COMPLETION_COINS = 5;

export const plannedMs = (focus: RunningFocus): number => focus.plannedMin * MINUTE;

/** Pauses are left out, and whatever the clock says it stays between nothing and the plan. */
function focusedMs(focus: RunningFocus, at: Instant): number {
  const stretch = focus.resumedAt === null ? 0 : Math.max(0, at - focus.resumedAt);
  return Math.min(plannedMs(focus), focus.earlierMs + stretch);
}

export const remainingMs = (focus: RunningFocus, at: Instant): number => plannedMs(focus) - focusedMs(focus, at);

/** Null while paused. */
export const endsAt = (focus: RunningFocus): Instant | null =>
  focus.resumedAt === null ? null : focus.resumedAt + plannedMs(focus) - focus.earlierMs;

/** `24:59`. It rounds up, so that 00:00 is the very end. */
export function countdownText(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export const newFocus = (plannedMin: number, taskId: string | null, at: Instant): RunningFocus => ({
  id: newId(),
  taskId,
  plannedMin,
  startedAt: at,
  earlierMs: 0,
  resumedAt: at,
});

export const paused = (focus: RunningFocus, at: Instant): RunningFocus => ({
  ...focus,
  earlierMs: focusedMs(focus, at),
  resumedAt: null,
});

export const resumed = (focus: RunningFocus, at: Instant): RunningFocus => ({ ...paused(focus, at), resumedAt: at });

function focusReward(minutes: number, completed: boolean): Amount {
  const blocks = Math.floor(minutes / MINUTES_PER_REWARD);
  return { xp: blocks, coins: blocks + (completed ? COMPLETION_COINS : 0) };
}

/**
 * Logs a session and pays for it; under a minute leaves no trace. One that ran out while the app was closed belongs to
 * the day on which it ran out.
 */
export function endFocus(context: Context, focus: RunningFocus): [FocusSession, Reward, ...AnyRecord[]] | [] {
  const { now } = context;
  const completed = remainingMs(focus, now.at) === 0;
  const actualMin = Math.floor(focusedMs(focus, now.at) / MINUTE);
  if (actualMin === 0) return [];
  const endedAt = Math.min(now.at, endsAt(focus) ?? now.at);
  const { id, taskId, plannedMin, startedAt } = focus;
  const [reward, ...rest] = grantReward(
    { ...context, now: momentAt(endedAt, now.zone) },
    'focus',
    { itemId: id, ownerId: id },
    focusReward(actualMin, completed),
  );
  if (!reward) return [];
  const session: FocusSession = {
    type: 'focus',
    id,
    updatedAt: userStamp(now.at),
    deleted: false,
    taskId,
    plannedMin,
    actualMin,
    startedAt,
    endedAt,
    state: completed ? 'completed' : 'stopped',
  };
  return [session, reward, ...rest];
}
