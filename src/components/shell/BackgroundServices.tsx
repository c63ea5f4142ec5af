import { useEffect } from 'react';

import { useBilling } from '@/hooks/root/useBilling';
import { useFocusEnd } from '@/hooks/root/useFocusEnd';
import { useReminders } from '@/hooks/root/useReminders';
import { useRollover } from '@/hooks/root/useRollover';
import { useSync } from '@/hooks/root/useSync';
import { useWidgets } from '@/hooks/root/useWidgets';
import { keepFocus } from '@/services/platform/keyboardFocus';
import { loadDrafts } from '@/store/capture/drafts';

/** Runs the clock, billing, reminders, widgets and sync. Mounted once, when the data has loaded. */
export function BackgroundServices(): null {
  useRollover();
  useBilling();
  useFocusEnd();
  useReminders();
  useWidgets();
  useSync();
  useEffect(() => void loadDrafts(), []);
  useEffect(() => keepFocus(), []);
  return null;
}
