import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderMark } from '@/components/reminders/ReminderMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';

interface Props {
  task: Task;
  categoryName: string | undefined;
  snoozed: boolean;
}

/** The one quiet line under a title. It never says how late anything is. */
export function RowDetail({ task, categoryName, snoozed }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const until = snoozed && task.snoozedUntil;
  const words = [
    until ? t('tasks.row.until', { when: format.instant(until, now) }) : task.dueTime && format.time(task.dueTime),
    categoryName,
    task.repeat && t('tasks.row.repeats'),
  ];
  return (
    <View style={styles.line}>
      {task.reminderOffsetMin !== null && <ReminderMark task={task} />}
      <Text testID="task-detail" variant="detail" tone="muted" style={styles.words}>
        {words.filter(Boolean).join(' · ')}
      </Text>
      {task.notes !== '' && <Icon name="document-text-outline" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
