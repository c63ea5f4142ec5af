import type { ReactElement } from 'react';

import { Tile, TileRow } from '@/components/ui/Tile';
import { nextMonday } from '@/domain/tasks/postponing';
import { dayOfBucket, type Bucket } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Day } from '@/types/time';

interface Props {
  choices: readonly (Bucket | 'nextWeek')[];
  onChoose(day: Day | null): void;
}

export function DayTiles({ choices, onChoose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock((now) => now.day);
  return (
    <TileRow label={t('tasks.later.reschedule')}>
      {choices.map((choice) => {
        const day = choice === 'nextWeek' ? nextMonday(today) : dayOfBucket(choice, today);
        return (
          <Tile
            key={choice}
            testID={`move-${choice}`}
            tint="honey"
            basis={choices.length % 2 ? 84 : 132}
            title={t(choice === 'nextWeek' ? 'tasks.later.nextWeek' : `common.${choice}`)}
            subtitle={day ? format.date(day, today) : t('tasks.later.noDate')}
            onPress={() => onChoose(day)}
          />
        );
      })}
    </TileRow>
  );
}
