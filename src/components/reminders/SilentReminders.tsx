import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardOpen } from '@/components/ui/keyboard';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { useRecords } from '@/store/records/recordStore';
import { acknowledgeSilent, useDeliveryProblem, useReminderState } from '@/store/reminders/reminders';

import { PermissionNote } from './PermissionNote';

/** For reminders that came with no question about notifications, as by a restore, an import or sync. */
export function SilentReminders(): ReactElement | null {
  const t = useT();
  const silent = useReminderState((state) => state.silent);
  const seen = useRecords(({ device }) => device.silentRemindersSeen);
  const problem = useDeliveryProblem();
  const typing = useKeyboardOpen();
  if (silent <= seen || !problem || typing) return null;
  return (
    <View style={styles.note}>
      <PermissionNote
        testID="silent-reminders"
        problem={problem}
        text={t('reminders.silent')}
        onDismiss={acknowledgeSilent}
      />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs } });
