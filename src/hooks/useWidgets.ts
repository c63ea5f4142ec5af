import { useEffect } from 'react';

import { useEngine } from '@/store/app';
import { refreshFocus, refreshWidgets } from '@/widgets/refresh';

import { useKeptInStep } from './useKeptInStep';

export function useWidgets(): void {
  useKeptInStep(refreshWidgets);
  useKeptInStep(refreshFocus);

  // People start the timer and lock the phone, and iOS starts a live activity only in the foreground.
  const focus = useEngine(({ device }) => device.focus);
  useEffect(() => void refreshFocus(), [focus]);
}
