import { useEffect } from 'react';

import { remainingMs } from '@/domain/focus/focus';
import { useOnForeground } from '@/hooks/useOnForeground';
import { checkFocus, restoreFocusPlan } from '@/store/focus/focus';
import { recordStore, useRecords } from '@/store/records/recordStore';

/** Ends the running session on time, whichever screen is in view. One timer, no polling. */
export function useFocusEnd(): void {
  const focus = useRecords(({ device }) => device.focus);
  useOnForeground(checkFocus);
  useEffect(() => void restoreFocusPlan(), []);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A timer can be early by the wall clock, so it is set again until the session has really ended.
    function watch(): void {
      checkFocus();
      const current = recordStore.store.getState().device.focus;
      if (current && current.resumedAt !== null) timer = setTimeout(watch, remainingMs(current, Date.now()));
    }
    watch();
    return () => clearTimeout(timer);
  }, [focus]);
}
