import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshReminders, useReminderState } from '@/store/reminders';

import { useKeptInStep } from './useKeptInStep';

export function useReminders(): void {
  useKeptInStep(refreshReminders);

  const opening = useReminderState((state) => state.opening);
  useEffect(() => {
    if (!opening) return;
    useReminderState.setState({ opening: null });
    router.navigate(opening);
  }, [opening]);
}
