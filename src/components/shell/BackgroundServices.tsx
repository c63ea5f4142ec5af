import { useEffect } from 'react';

import { useBilling } from '@/hooks/root/useBilling';
import { useFocusEnd } from '@/hooks/root/useFocusEnd';
import { useGlimpse } from '@/hooks/useGlimpse';
import { useReminders } from '@/hooks/root/useReminders';
import { useSync } from '@/hooks/root/useSync';
import { useWidgets } from '@/hooks/root/useWidgets';
import { keepFocus } from '@/services/platform/keyboardFocus';

/** Keeps the world outside the screens in step. It is mounted once the data is open and the first screen is drawn. */
export function BackgroundServices(): null {
  useBilling();
  useFocusEnd();
  useReminders();
  useWidgets();
  useSync();
  useGlimpse();
  useEffect(() => keepFocus(), []);
  return null;
}
