import type { CompanionId } from '@/constants/catalogue';
import { noteFocus } from '@/domain/album/proud';
import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { userStamp } from '@/domain/records/versions';
import { type Amount, grantReward } from '@/domain/rewards/rewards';
import { MINUTE, momentOf } from '@/domain/time/calendar';
import type { FocusPlan, RunningFocus } from '@/types/focus';
import type { AnyRecord, FocusSession, Reward } from '@/types/records';
import type { Instant } from '@/types/time';

export const FOCUS_MINUTES = [10, 15, 25, 45, 60] as const;
export const FIRST_PLAN: FocusPlan = { minutes: 25, taskId: null, result: null };

const MINUTES_PER_REWARD = 5;
const COMPLETION_COINS = 5;
const EXTRA_MINUTES = 5;
const LONGEST_MINUTES = 180;

export const plannedMs = (focus: RunningFocus): number => focus.plannedMin * MINUTE;

/** Pauses are left out, and whatever the clock says it stays between what was saved and the plan. */
function focusedMs(focus: RunningFocus, at: Instant): number {
  const { resumedAt, savedAt = at, earlierMs } = focus;
  const stretch = resumedAt === null ? 0 : Math.max(at, savedAt, resumedAt) - resumedAt;
  return Math.min(plannedMs(focus), earlierMs + stretch);
}

const wholeMinutes = (ms: number): number => Math.floor(ms / MINUTE);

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
  savedAt: at,
});

export const paused = (focus: RunningFocus, at: Instant): RunningFocus => ({
  ...focus,
  earlierMs: focusedMs(focus, at),
  resumedAt: null,
});

export const resumed = (focus: RunningFocus, at: Instant): RunningFocus => ({ ...focus, resumedAt: at, savedAt: at });

export const canExtend = (focus: RunningFocus): boolean => focus.plannedMin + EXTRA_MINUTES <= LONGEST_MINUTES;

export const extended = (focus: RunningFocus): RunningFocus =>
  canExtend(focus) ? { ...focus, plannedMin: focus.plannedMin + EXTRA_MINUTES } : focus;

/** The clock was set back from `from` to `to`. The time focused stays as it was. */
export const afterClockSetBack = (focus: RunningFocus, from: Instant, to: Instant): RunningFocus =>
  resumed(paused(focus, from), to);

/** Notes the last whole minute. The same object comes back when this stretch has completed no new one. */
export function withLastMinute(focus: RunningFocus, at: Instant, companionId: CompanionId): RunningFocus {
  const { resumedAt, earlierMs, lastMinute } = focus;
  const count = wholeMinutes(focusedMs(focus, at));
  if (resumedAt === null || count <= Math.max(lastMinute?.count ?? 0, wholeMinutes(earlierMs))) return focus;
  return { ...focus, savedAt: at, lastMinute: { count, endedAt: resumedAt + count * MINUTE - earlierMs, companionId } };
}

function focusReward(minutes: number, completed: boolean): Amount {
  const blocks = Math.floor(minutes / MINUTES_PER_REWARD);
  return { xp: blocks, coins: blocks + (completed ? COMPLETION_COINS : 0) };
}

/** Logs a session and pays for it, to the day and the companion of its last whole minute. Under a minute leaves no trace. */
export function endFocus(context: Context, focus: RunningFocus): [FocusSession, Reward, ...AnyRecord[]] | [] {
  const { now } = context;
  const completed = remainingMs(focus, now.at) === 0;
  const actualMin = wholeMinutes(focusedMs(focus, now.at));
  if (actualMin === 0) return [];
  const { id, taskId, plannedMin, startedAt, lastMinute } = withLastMinute(focus, now.at, context.companionId);
  // A session that the first release left paused has no last minute.
  const endedAt = Math.min(now.at, lastMinute?.endedAt ?? startedAt + actualMin * MINUTE);
  // A minute that ends on the stroke of midnight belongs to the day before.
  const then = { ...momentOf(endedAt - 1, now), at: endedAt };
  const [reward] = grantReward(
    { ...context, now: then, companionId: lastMinute?.companionId ?? context.companionId },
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
    startedAt: Math.min(startedAt, endedAt - actualMin * MINUTE),
    endedAt,
    state: completed ? 'completed' : 'stopped',
  };
  return [session, reward, ...noteFocus(context, taskId)];
}
