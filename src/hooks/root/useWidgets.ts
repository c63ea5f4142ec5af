import { useEffect } from 'react';

import { useRecords } from '@/store/records/recordStore';
import { refreshFocus, refreshWidgets } from '@/widgets/refresh';

import { useDebouncedRefresh } from './useDebouncedRefresh';

export function useWidgets(): void {
  useDebouncedRefresh(refreshWidgets);
  useDebouncedRefresh(refreshFocus);

  // People start the timer and lock the phone, and iOS starts a live activity only in the foreground.
  const focus = useRecords(({ device }) => device.focus);
  useEffect(() => void refreshFocus(), [focus]);
}
