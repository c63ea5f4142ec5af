import { coalesced } from '@/utils/queue';

/** `again` and `failed` are retried with a growing delay. After `failed`, new changes wait for that retry too. */
export type Result = 'done' | 'again' | 'failed';

export interface SyncScheduler {
  /** Runs a round after any that is under way. Never rejects. */
  now(): Promise<void>;
  /** Runs a round once changes have paused, unless the last one failed. */
  soon(): void;
  /** While this is off, only `now` starts a round. */
  setAutomatic(on: boolean): void;
}

const QUIET_MS = 3000;
const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 5 * 60_000;

export function createSyncScheduler(round: () => Promise<Result>, repeatMs?: number): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let automatic = false;
  let changed = false;
  let result: Result = 'done';
  let retryMs = 0;

  function schedule(delay: number | undefined): void {
    clearTimeout(timer);
    if (automatic && delay) timer = setTimeout(now, delay);
  }

  const now = coalesced(async () => {
    changed = false;
    clearTimeout(timer);
    result = await round().catch((): Result => 'failed');
    const longest = result === 'again' ? (repeatMs ?? LAST_RETRY_MS) : LAST_RETRY_MS;
    retryMs = result === 'done' ? 0 : Math.min(Math.max(2 * retryMs, FIRST_RETRY_MS), longest);
    schedule(changed && result !== 'failed' ? QUIET_MS : retryMs || repeatMs);
  });

  return {
    now,
    soon() {
      changed = true;
      if (result !== 'failed') schedule(QUIET_MS);
    },
    setAutomatic(on) {
      automatic = on;
      retryMs = 0;
      clearTimeout(timer);
    },
  };
}
