import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Bar } from '@/components/ui/Bar';
import { useKeyboardOpen } from '@/components/ui/keyboard';
import { useT } from '@/hooks/useT';
import { useRecords } from '@/store/records/recordStore';
import { acknowledgeSilent, askPermission, useDeliveryProblem, useReminderState } from '@/store/reminders/reminders';

/** For reminders that came with no question about notifications, as by a restore, an import or sync. */
export function SilentReminders(): ReactElement | null {
  const t = useT();
  const silent = useReminderState((state) => state.silent);
  const seen = useRecords(({ device }) => device.silentRemindersSeen);
  const problem = useDeliveryProblem();
  const typing = useKeyboardOpen();
  if (silent <= seen || !problem || typing) return null;
  function mend(): void {
    const { openSettings } = useReminderState.getState().service;
    if (problem === 'undetermined') void askPermission();
    else if (openSettings) void openSettings('notifications');
    else router.navigate('/settings');
  }
  return (
    <Bar
      testID="silent-reminders"
      icon="notifications-off"
      tint="honey"
      label={t('reminders.settings.title')}
      text={t('reminders.silent')}
      onPress={mend}
      onDismiss={acknowledgeSilent}
    />
  );
}
