import type { ReactElement } from 'react';

import { DayTiles } from '@/components/tasks/DayTiles';
import { Sheet } from '@/components/ui/Sheet';
import { BUCKETS } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { rescheduleTasks } from '@/store/tasks/taskActions';

export function MoveAllSheet({ ids, onClose }: { ids: string[]; onClose(): void }): ReactElement {
  const t = useT();
  return (
    <Sheet title={t('tasks.later.moveAllTitle')} subtitle={t('tasks.later.moveAllBody')} onClose={onClose}>
      <DayTiles
        choices={BUCKETS}
        onChoose={(day) => {
          onClose();
          rescheduleTasks(ids, day);
        }}
      />
    </Sheet>
  );
}
