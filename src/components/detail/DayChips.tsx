import type { ReactElement } from 'react';

import { Chip, Chips } from '@/components/ui/Chip';
import { listDayOf } from '@/domain/tasks/dates';
import { reschedule } from '@/domain/tasks/postponing';
import { BUCKETS, dayOfBucket, type Bucket } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';

export function DayChips({ task, onPickDate }: { task: Task; onPickDate(): void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const chosen = BUCKETS.find((bucket) => dayOfBucket(bucket, now.day) === listDayOf(task, now));

  function choose(bucket: Bucket): void {
    // Moving a task to where it is would end its snooze with nothing to show for it.
    if (bucket !== chosen) dispatch((context) => reschedule(context, [task.id], dayOfBucket(bucket, now.day)));
  }

  return (
    <Chips label={t('detail.when')}>
      {BUCKETS.map((bucket) => (
        <Chip
          key={bucket}
          testID={`detail-${bucket}`}
          label={t(`common.${bucket}`)}
          selected={bucket === chosen}
          onPress={() => choose(bucket)}
        />
      ))}
      <Chip
        testID="detail-date"
        icon="calendar-outline"
        label={!chosen && task.dueDate ? format.date(task.dueDate, now.day) : t('tasks.later.pickDate')}
        selected={!chosen}
        onPress={onPickDate}
      />
    </Chips>
  );
}
