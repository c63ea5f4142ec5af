import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LiveText } from '@/components/ui/LiveText';
import { Scroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ImportedTask } from '@/domain/importing/fitting';
import { OVERFLOWS } from '@/domain/importing/source';
import { useT } from '@/hooks/useT';
import { type PendingImport, previewImport } from '@/store/importing/importing';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

const TASKS_SHOWN = 20;

function TaskLine({ task }: { task: ImportedTask }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock((now) => now.day);
  const { title, dueDate, dueTime, repeat, category, priority, steps } = task;
  const details = [
    dueDate ? format.date(dueDate, today) : t('common.someday'),
    dueTime && format.time(dueTime),
    repeat && format.repeat(repeat),
    priority !== 'none' && t(`tasks.priorities.${priority}`),
    category,
    steps.length > 0 && t('importing.steps', { count: steps.length }),
  ];
  return (
    <View testID="import-task">
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="detail" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** What a file holds and what will become of it, before anything is added. */
export function ImportPreview({ preview: { file, reading, tasks } }: { preview: PendingImport }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock((now) => now.day);
  const { dateOrder } = reading;
  const remarks = [
    { kind: 'already', count: reading.tasks.length - tasks.length } as const,
    { kind: 'finished', count: reading.finished } as const,
    { kind: 'untitled', count: reading.untitled } as const,
    ...OVERFLOWS.map((kind) => ({ kind, count: tasks.filter(({ overflow }) => overflow.includes(kind)).length })),
  ].filter(({ count }) => count > 0);

  return (
    <Scroll>
      <Card testID="import-preview">
        <LiveText role="status" variant="heading">
          {tasks.length > 0 ? t('importing.found', { count: tasks.length }) : t('importing.nothingNew')}
        </LiveText>
        <Text variant="detail" tone="muted">
          {file.name}
        </Text>
        {remarks.map(({ kind, count }) => (
          <Text key={kind} variant="detail">
            {t(`importing.remarks.${kind}`, { number: count })}
          </Text>
        ))}
        {dateOrder && (
          <>
            <Text testID="import-date-order" variant="detail">
              {t('importing.dateOrder', { written: dateOrder.written, day: format.date(dateOrder.day, today) })}
            </Text>
            <Button
              testID="import-swap-dates"
              kind="soft"
              label={t('importing.swap')}
              onPress={() => previewImport(file, !dateOrder.dayFirst)}
            />
          </>
        )}
      </Card>
      {tasks.length > 0 && (
        <Card tabIndex={0}>
          {tasks.slice(0, TASKS_SHOWN).map((task) => (
            <TaskLine key={task.id} task={task} />
          ))}
          {tasks.length > TASKS_SHOWN && (
            <Text tone="muted">{t('backup.andMore', { count: tasks.length - TASKS_SHOWN })}</Text>
          )}
        </Card>
      )}
    </Scroll>
  );
}
