import { useEffect } from 'react';

import { nextRollover } from '@/domain/lists/lists';
import { useOnForeground } from '@/hooks/useOnForeground';
import { recordStore } from '@/store/records/recordStore';
import { tidyUp } from '@/store/records/tidyUp';
import { readNow, advanceClock, useClock } from '@/store/time/clock';

/** Planning reads every open task, so it waits until the tap that caused it has been answered. */
const PLAN_AFTER_MS = 1000;
const TIDY_AFTER_MS = 3000;

/** Moves the clock when a day starts, when a snooze or Plus ends, and on return to the foreground. One timer, no polling. */
export function useRollover(): void {
  useOnForeground(advanceClock);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function plan(): void {
      const { data, device } = recordStore.store.getState();
      const shown = useClock.getState();
      const now = readNow();
      const expiry = device.entitlement.expiresAt ?? 0;
      const next = Math.min(nextRollover(data.groups, shown), expiry > shown.at ? expiry : Infinity);
      if (next <= now.at || now.at < shown.at || now.zone !== shown.zone) advanceClock(now);
      else timer = setTimeout(() => advanceClock(), next - now.at);
    }
    function planSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(plan, PLAN_AFTER_MS);
    }
    const stops = [recordStore.store.subscribe(planSoon), useClock.subscribe(planSoon)];
    planSoon();
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, []);

  const today = useClock(({ day }) => day);
  useEffect(() => {
    // A clock that went back lands on a day whose bloom may be archived by now.
    recordStore.loadHistory(today).catch(() => {});
    const timer = setTimeout(() => void tidyUp(), TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [today]);
}
