import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DayTiles } from '@/components/tasks/DayTiles';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { BUCKETS, dayOfBucket } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { moveTasks } from '@/store/tasks/taskActions';
import { useClock } from '@/store/time/clock';

export function MoveAllSheet({ ids, onClose }: { ids: string[]; onClose(): void }): ReactElement {
  const t = useT();
  const today = useClock((now) => now.day);
  function leaveBy(action: () => void): void {
    onClose();
    action();
  }
  return (
    <Sheet title={t('tasks.later.moveAllTitle')} subtitle={t('tasks.later.moveAllBody')} onClose={onClose}>
      <DayTiles
        choices={BUCKETS.map((kind) => ({ kind, day: dayOfBucket(kind, today) }))}
        onChoose={(day) => leaveBy(() => moveTasks(ids, day))}
      />
      <Row
        testID="move-some"
        icon="balloon-outline"
        title={t('today.lighten.title')}
        subtitle={t('today.lighten.body')}
        onPress={() => leaveBy(() => router.navigate('/lighten'))}
      />
    </Sheet>
  );
}
