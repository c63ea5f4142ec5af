import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chip';
import { changeTask } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { PRIORITIES, type Priority } from '@/types/records';

const RISING = [...PRIORITIES].reverse();

export function PriorityCard({ id, priority }: { id: string; priority: Priority }): ReactElement {
  const t = useT();
  return (
    <Card title={t('detail.priority')}>
      <Chips label={t('detail.priority')}>
        {RISING.map((choice) => (
          <Chip
            key={choice}
            testID={`priority-${choice}`}
            label={t(`detail.priorities.${choice}`)}
            selected={choice === priority}
            onPress={() => dispatch((context) => changeTask(context, id, { priority: choice }))}
          />
        ))}
      </Chips>
    </Card>
  );
}
