import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { askPermission, useReminderState } from '@/store/reminders/reminders';

/** Says why a reminder would not arrive, or not on time, with the way to mend it where there is one. */
export function ReminderNote(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const { permission, exactAlarmsAllowed, service } = useReminderState();
  if (permission === null || (permission === 'granted' && exactAlarmsAllowed)) return null;
  const trouble = permission === 'granted' ? 'late' : permission;

  return (
    <View style={styles.note}>
      <LiveText testID="reminder-note" role="status" variant="detail">
        {t(`reminders.notes.${trouble}`)}
      </LiveText>
      {trouble === 'undetermined' ? (
        <Button testID="reminder-allow" kind="soft" label={t('reminders.allow')} onPress={askPermission} />
      ) : (
        service.openSettings && (
          <Button
            testID="reminder-settings"
            kind="soft"
            label={t('reminders.openSettings')}
            onPress={() => service.openSettings?.(trouble === 'late' ? 'alarms' : 'notifications')}
          />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: { backgroundColor: colours.sunken, borderRadius: RADIUS.m, padding: SPACE.m, gap: SPACE.s },
}));
