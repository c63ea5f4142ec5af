import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderField } from '@/components/reminders/ReminderField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { isRoutine } from '@/domain/routines/ids';
import { setDueDate } from '@/domain/tasks/postponing';
import { DEFAULT_TIME, setDueTime } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';
import type { Day, Time } from '@/types/time';

import { DayChips } from './DayChips';
import { RepeatField } from './RepeatField';

export function WhenCard({ task, done }: { task: Task; done: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const { id, dueDate, dueTime } = task;

  const setDate = (date: Day): void => void dispatch((context) => setDueDate(context, id, date));
  const setTime = (time: Time | null): void => void dispatch((context) => setDueTime(context, id, time));
  const stopPicking = (): void => setPicking(null);

  return (
    <Card title={t('detail.when')}>
      {!(done && isRoutine(task)) && <DayChips task={task} onPickDate={() => setPicking('date')} />}
      <View style={styles.time}>
        <Row
          testID="detail-time"
          icon="time"
          tint="honey"
          title={t('detail.time')}
          subtitle={dueTime ? format.time(dueTime) : t('detail.anyTime')}
          end={dueTime ? null : undefined}
          onPress={() => setPicking('time')}
          style={styles.grow}
        />
        {dueTime && (
          <IconButton testID="clear-time" icon="close" label={t('detail.clearTime')} onPress={() => setTime(null)} />
        )}
      </View>
      <ReminderField task={task} />
      {!done && <RepeatField task={task} />}
      {!done && dueDate === null && (task.repeat || task.reminderOffsetMin !== null) && (
        <Text variant="detail" tone="muted">
          {t(task.repeat ? 'routines.pausedBody' : 'detail.resting')}
        </Text>
      )}
      {picking === 'date' && (
        <Picker
          mode="date"
          title={t('tasks.later.pickDate')}
          value={dueDate ?? now.day}
          onPick={setDate}
          onClose={stopPicking}
        />
      )}
      {picking === 'time' && (
        <Picker
          mode="time"
          title={t('detail.time')}
          value={dueTime ?? DEFAULT_TIME}
          onPick={setTime}
          onClose={stopPicking}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexDirection: 'row', alignItems: 'center' }, grow: { flex: 1 } });
