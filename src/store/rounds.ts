import { createQueue } from './queue';

export interface Rounds {
  /** Runs a round after any that is under way. Never rejects. */
  now(): Promise<void>;
  /** Runs a round once changes have paused, unless a retry is already waiting. */
  soon(): void;
  /** Only while they are on do rounds follow by themselves. */
  setAutomatic(on: boolean): void;
}

const QUIET_MS = 3000;
const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 5 * 60_000;

/** Times a piece of work that resolves to whether it is done. It is retried ever more slowly until it is. */
export function createRounds(round: () => Promise<boolean>, repeatMs?: number): Rounds {
  const inTurn = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let next: Promise<void> | undefined;
  let automatic = false;
  let changed = false;
  let retryMs = 0;

  function plan(delay: number | undefined): void {
    clearTimeout(timer);
    if (automatic && delay) timer = setTimeout(now, delay);
  }

  function now(): Promise<void> {
    return (next ??= inTurn(async () => {
      next = undefined;
      changed = false;
      clearTimeout(timer);
      const done = await round().catch(() => false);
      retryMs = done ? 0 : Math.min(Math.max(2 * retryMs, FIRST_RETRY_MS), LAST_RETRY_MS);
      plan(retryMs || (changed ? QUIET_MS : repeatMs));
    }));
  }

  return {
    now,
    soon() {
      changed = true;
      if (retryMs === 0) plan(QUIET_MS);
    },
    setAutomatic(on) {
      automatic = on;
      retryMs = 0;
      clearTimeout(timer);
    },
  };
}
