import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderField } from '@/components/reminders/ReminderField';
import { Card } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { reschedule } from '@/domain/tasks/postponing';
import { BUCKETS, dayOfBucket, DEFAULT_TIME, setDueTime } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';
import type { Day, Time } from '@/types/time';

import { RepeatField } from './RepeatField';

export function WhenCard({ task, done }: { task: Task; done: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock((now) => now.day);
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const { id, dueDate, dueTime } = task;
  const otherDate = BUCKETS.some((bucket) => dayOfBucket(bucket, today) === dueDate) ? null : dueDate;

  const setDate = (day: Day | null): void => void dispatch((context) => reschedule(context, [id], day));
  const setTime = (time: Time | null): void => void dispatch((context) => setDueTime(context, id, time));
  const stopPicking = (): void => setPicking(null);

  return (
    <Card title={t('detail.when')}>
      <Chips label={t('detail.when')}>
        {BUCKETS.map((bucket) => (
          <Chip
            key={bucket}
            testID={`detail-${bucket}`}
            label={t(`common.${bucket}`)}
            selected={dayOfBucket(bucket, today) === dueDate}
            onPress={() => setDate(dayOfBucket(bucket, today))}
          />
        ))}
        <Chip
          testID="detail-date"
          icon="calendar-outline"
          label={otherDate ? format.date(otherDate, today) : t('tasks.later.pickDate')}
          selected={otherDate !== null}
          onPress={() => setPicking('date')}
        />
      </Chips>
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
      {/* A finished routine has handed its rule on to its next copy. */}
      {!done && <RepeatField task={task} />}
      {!done && dueDate === null && (task.repeat || task.reminderOffsetMin !== null) && (
        <Text variant="detail" tone="muted">
          {t('detail.resting')}
        </Text>
      )}
      {picking === 'date' && (
        <Picker
          mode="date"
          title={t('tasks.later.pickDate')}
          value={dueDate ?? today}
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
