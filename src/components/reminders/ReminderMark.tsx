import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useT } from '@/hooks/useT';
import { useReminderState } from '@/store/reminders/reminders';
import type { Task } from '@/types/records';

/** A bell, crossed out while notifications are off. A reminder that rests in Someday has none. */
export function ReminderMark({ task }: { task: Task }): ReactElement | null {
  const t = useT();
  const quiet = useReminderState(({ permission }) => permission !== null && permission !== 'granted');
  if (task.dueDate === null) return null;
  return (
    <View testID="reminder-mark" role="img" aria-label={t(quiet ? 'reminders.markQuiet' : 'reminders.mark')}>
      <Icon name={quiet ? 'notifications-off-outline' : 'notifications-outline'} size={14} />
    </View>
  );
}
