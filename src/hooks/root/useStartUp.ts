import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useOnForeground } from '@/hooks/useOnForeground';
import { loadFonts } from '@/services/platform/fonts';
import { useSetting } from '@/store/records/recordStore';
import { restoreIfNew } from '@/store/sync/sync';
import { advanceClock } from '@/store/time/clock';
import { followLocale, useFormat, loadApp } from '@/store/ui/locale';

/** Opens all the data. After a failure the next call tries again. */
export const openApp = (): Promise<void> => loadApp().then(restoreIfNew);

void preventAutoHideAsync();

// Both begin as soon as this file is loaded, ahead of the first render.
const started = Promise.allSettled([loadFonts(), openApp()]);

/** False while the splash is up. From then on it keeps the language in step. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  const choice = useSetting('language');
  const tag = useFormat((format) => format.tag);

  useEffect(() => {
    // Android can keep this code alive with no screen, so the clock may be from yesterday.
    void started.then(() => {
      advanceClock();
      setReady(true);
    });
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  useEffect(() => void (ready && followLocale()), [choice, ready]);
  useOnForeground(followLocale);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = tag;
  }, [tag]);

  return ready;
}
