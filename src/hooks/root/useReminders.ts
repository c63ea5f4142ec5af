import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshReminders, useReminderState } from '@/store/reminders/reminders';

import { useDebouncedRefresh } from './useDebouncedRefresh';

export function useReminders(): void {
  useDebouncedRefresh(refreshReminders);

  const opening = useReminderState((state) => state.opening);
  useEffect(() => {
    if (!opening) return;
    useReminderState.setState({ opening: null });
    router.navigate(opening);
  }, [opening]);
}
