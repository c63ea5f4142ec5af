import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useShownSync } from '@/store/sync/sync';

export function useSync(): void {
  const sync = useShownSync((shown) => shown.sync);
  useEffect(() => {
    void sync.resume();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync.resume();
      if (state === 'background') void sync.pause();
    });
    return () => {
      appState.remove();
      void sync.pause();
    };
  }, [sync]);
}
