import { useSyncExternalStore } from 'react';

import { MINUTE, momentOf } from '@/domain/time/calendar';
import { useClock } from '@/store/time/clock';
import type { Instant, Moment } from '@/types/time';

const minuteStart = (): Instant => Math.floor(Date.now() / MINUTE) * MINUTE;

function everyMinute(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(tick, minuteStart() + MINUTE - Date.now());
  }
  function tick(): void {
    wait();
    notify();
  }
  wait();
  return () => clearTimeout(timer);
}

/** For words that depend on the time of day. `useClock` stands still until a list would change. */
export function usePresentMinute(): Moment {
  const clock = useClock();
  // Never behind the clock, which also moves in the middle of a minute, as when a snooze ends.
  return momentOf(Math.max(useSyncExternalStore(everyMinute, minuteStart), clock.at), clock);
}
