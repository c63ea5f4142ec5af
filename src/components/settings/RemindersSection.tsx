import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';
import { askPermission, useReminderState } from '@/store/reminders/reminders';

export function RemindersSection(): ReactElement {
  const t = useT();
  const { permission, exactAlarmsAllowed, service } = useReminderState();
  const openSettings = service.openSettings && (() => service.openSettings?.('notifications'));

  function status(): string {
    if (permission === null) return t('common.loading');
    if (permission === 'undetermined' || permission === 'unavailable') return t(`reminders.settings.${permission}`);
    return t(`reminders.settings.${openSettings ? 'phone' : 'browser'}.${permission}`);
  }

  return (
    <Card title={t('reminders.settings.title')}>
      <Row
        testID="reminder-permission"
        icon={permission === 'granted' ? 'notifications' : 'notifications-off'}
        tint="honey"
        title={t('reminders.settings.notifications')}
        subtitle={status()}
        onPress={permission === 'undetermined' ? askPermission : openSettings}
      />
      {Platform.OS === 'android' && permission === 'granted' && (
        <Row
          testID="reminder-alarms"
          icon="alarm"
          tint="lilac"
          title={t('reminders.settings.alarms')}
          subtitle={t(exactAlarmsAllowed ? 'reminders.settings.alarmsOn' : 'reminders.settings.alarmsOff')}
          onPress={() => service.openSettings?.('alarms')}
        />
      )}
    </Card>
  );
}
