import type { CompanionId, Stage } from '@/constants/catalogue';

import type { Instant } from './time';

export interface RunningFocus {
  id: string;
  taskId: string | null;
  plannedMin: number;
  startedAt: Instant;
  /** Focused time before the current stretch. */
  earlierMs: number;
  /** When the current stretch began, or null while paused. */
  resumedAt: Instant | null;
  /** The latest clock reading that was saved. A clock behind it has been set back. */
  savedAt?: Instant;
  /** The last whole minute so far, whose day and companion the session goes to. */
  lastMinute?: { count: number; endedAt: Instant; companionId: CompanionId };
}

export interface FocusResult {
  minutes: number;
  completed: boolean;
  paid: { xp: number; coins: number };
  taskId: string | null;
  grewInto: Stage | null;
  /** The user has been to Focus since. It then stays only for its question about the task. */
  seen: boolean;
}

/** What the next session will be, and how the last one ended. */
export interface FocusPlan {
  minutes: number;
  taskId: string | null;
  result: FocusResult | null;
}
