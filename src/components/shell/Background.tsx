import { useEffect } from 'react';

import { useBilling } from '@/hooks/useBilling';
import { useFocusEnd } from '@/hooks/useFocusEnd';
import { useGlimpse } from '@/hooks/useGlimpse';
import { useReminders } from '@/hooks/useReminders';
import { useSync } from '@/hooks/useSync';
import { useWidgets } from '@/hooks/useWidgets';
import { keepFocus } from '@/services/keyFocus';

/** Keeps the world outside the screens in step. It is mounted once the data is open and the first screen is drawn. */
export function Background(): null {
  useBilling();
  useFocusEnd();
  useReminders();
  useWidgets();
  useSync();
  useGlimpse();
  useEffect(() => keepFocus(), []);
  return null;
}
