import { useEffect } from 'react';

import { remainingMs } from '@/domain/focus';
import { engine, useEngine } from '@/store/app';
import { checkFocus, recallFocus } from '@/store/focus';

import { useOnForeground } from './useOnForeground';

/** Ends the running session on time, whichever screen is in view. One timer, no polling. */
export function useFocusEnd(): void {
  const focus = useEngine(({ device }) => device.focus);
  useOnForeground(checkFocus);
  useEffect(() => void recallFocus(), []);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A timer can be early by the wall clock, so it is set again until the session has really ended.
    function watch(): void {
      checkFocus();
      const current = engine.store.getState().device.focus;
      if (current && current.resumedAt !== null) timer = setTimeout(watch, remainingMs(current, Date.now()));
    }
    watch();
    return () => clearTimeout(timer);
  }, [focus]);
}
