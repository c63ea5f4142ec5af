import { useEffect } from 'react';
import { AppState } from 'react-native';

import { i18n } from '@/locales';
import { recordStore } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

/** Longer than a finished row holds still, so that a run of ticks costs one refresh and none of its frames. */
const SETTLE_MS = 800;

/** Runs `refresh` at the start, soon after any change, and at once on leaving or returning to the app. */
export function useDebouncedRefresh(refresh: () => Promise<void>): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function now(): void {
      clearTimeout(timer);
      void refresh();
    }
    function soon(): void {
      // Timers stop with the app in the background.
      if (AppState.currentState === 'background') return now();
      clearTimeout(timer);
      timer = setTimeout(now, SETTLE_MS);
    }
    const stops = [recordStore.store.subscribe(soon), useClock.subscribe(soon), useFormat.subscribe(soon)];
    const appState = AppState.addEventListener('change', now);
    i18n.on('languageChanged', soon);
    now();
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      appState.remove();
      i18n.off('languageChanged', soon);
    };
  }, [refresh]);
}
