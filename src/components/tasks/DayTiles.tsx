import type { ReactElement } from 'react';

import { Tile, TileRow } from '@/components/ui/Tile';
import type { MoveChoice } from '@/domain/tasks/postponing';
import { useT } from '@/hooks/useT';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Day } from '@/types/time';

interface Props {
  choices: MoveChoice[];
  onChoose(day: Day | null): void;
  /** A last tile, for any other date. */
  onPickDate?(): void;
}

export function DayTiles({ choices, onChoose, onPickDate }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock((now) => now.day);
  const basis = (choices.length + (onPickDate ? 1 : 0)) % 2 ? 84 : 132;
  return (
    <TileRow label={t('tasks.later.reschedule')}>
      {choices.map(({ kind, day }) => (
        <Tile
          key={kind}
          testID={`move-${kind}`}
          tint="honey"
          basis={basis}
          title={t(kind === 'nextWeek' ? 'tasks.later.nextWeek' : `common.${kind}`)}
          subtitle={day ? format.date(day, today) : t('tasks.later.noDate')}
          onPress={() => onChoose(day)}
        />
      ))}
      {onPickDate && (
        <Tile
          testID="reschedule"
          tint="honey"
          basis={basis}
          title={t('tasks.later.pickDate')}
          subtitle={t('tasks.later.anyDay')}
          onPress={onPickDate}
        />
      )}
    </TileRow>
  );
}
