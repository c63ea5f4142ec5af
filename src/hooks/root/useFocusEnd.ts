import { useEffect } from 'react';
import { AppState } from 'react-native';

import { remainingMs } from '@/domain/focus/focus';
import { checkFocus } from '@/store/focus/focus';
import { upgradeFocusPlan } from '@/store/focus/plan';
import { useRecords } from '@/store/records/recordStore';

const SECOND = 1000;

/** The one timer behind every count-down. It fires as the second on show changes, and ends the session on any screen. */
export function useFocusEnd(): void {
  const resumedAt = useRecords(({ device }) => device.focus?.resumedAt ?? null);
  useEffect(() => void upgradeFocusPlan(), []);

  useEffect(() => {
    if (resumedAt === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function check(): void {
      clearTimeout(timer);
      const focus = checkFocus();
      if (focus) timer = setTimeout(check, remainingMs(focus, Date.now()) % SECOND || SECOND);
    }
    const appState = AppState.addEventListener('change', check);
    check();
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [resumedAt]);
}
