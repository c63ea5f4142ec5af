import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { loadFonts } from '@/services/fonts';
import { afterPaint } from '@/store/afterPaint';
import { useSetting } from '@/store/app';
import { tickClock } from '@/store/clock';
import { glimpsed } from '@/store/glimpsed';
import { followLocale, useFormat, wakeApp } from '@/store/locale';
import { restoreIfNew } from '@/store/sync';

import { useOnForeground } from './useOnForeground';

/** Opens all the data. After a failure the next call tries again. */
export const openApp = (): Promise<void> => wakeApp().then(restoreIfNew);

void preventAutoHideAsync();

// Both begin as soon as this file is loaded, ahead of the first render.
const started = Promise.allSettled([loadFonts(), glimpsed.then((enough) => (enough ? followLocale() : openApp()))]);

/** False while the splash is up. From then on it keeps the language in step. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  const choice = useSetting('language');
  const tag = useFormat((format) => format.tag);

  useEffect(() => {
    // Android can keep this code alive with no screen, so the clock may be from yesterday.
    void started.then(() => {
      tickClock();
      setReady(true);
    });
  }, []);
  useEffect(() => {
    if (!ready) return;
    hide();
    return afterPaint(() => glimpsed.then((partial) => partial && void openApp()));
  }, [ready]);
  useEffect(() => void (ready && followLocale()), [choice, ready]);
  useOnForeground(followLocale);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = tag;
  }, [tag]);

  return ready;
}
