import type { ReactElement } from 'react';

import { Chip, Chips } from '@/components/ui/Chip';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_REPEAT_INTERVAL } from '@/constants/limits';
import { useT } from '@/hooks/useT';
import { useFormat } from '@/store/ui/locale';
import type { Repeat } from '@/types/records';
import type { Day } from '@/types/time';

interface WeekdaysProps {
  chosen: number[];
  role: 'radio' | 'checkbox';
  onPress(weekday: number): void;
}

function Weekdays({ chosen, role, onPress }: WeekdaysProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Chips label={t('detail.repeat.weekdays')}>
      {format.week().map((weekday) => (
        <Chip
          key={weekday}
          testID={`weekday-${weekday}`}
          role={role}
          label={format.weekday(weekday, 'short')}
          aria-label={format.weekday(weekday, 'long')}
          selected={chosen.includes(weekday)}
          onPress={() => onPress(weekday)}
        />
      ))}
    </Chips>
  );
}

interface Props {
  repeat: Repeat;
  day: Day;
  onChange(repeat: Repeat): void;
}

/** The particulars of a rule, for the kinds that have any. */
export function RepeatEditor({ repeat, day, onChange }: Props): ReactElement | null {
  const t = useT();
  switch (repeat.kind) {
    case 'weekly':
      return (
        <Weekdays role="radio" chosen={[repeat.weekday]} onPress={(weekday) => onChange({ ...repeat, weekday })} />
      );
    case 'monthlyDay':
      return (
        <Stepper
          label={t('detail.repeat.monthDay')}
          value={repeat.monthDay}
          max={31}
          onChange={(monthDay) => onChange({ ...repeat, monthDay })}
        />
      );
    case 'everyNDays':
      return (
        <Stepper
          label={t('detail.repeat.dayInterval')}
          value={repeat.interval}
          max={MAX_REPEAT_INTERVAL}
          onChange={(interval) => onChange({ ...repeat, interval })}
        />
      );
    case 'custom': {
      const toggle = (weekday: number): void => {
        const others = repeat.weekdays.filter((other) => other !== weekday);
        const weekdays = others.length < repeat.weekdays.length ? others : [...others, weekday];
        if (weekdays.length > 0) onChange({ ...repeat, weekdays });
      };
      return (
        <>
          <Weekdays role="checkbox" chosen={repeat.weekdays} onPress={toggle} />
          <Stepper
            label={t('detail.repeat.weekInterval')}
            value={repeat.interval}
            max={MAX_REPEAT_INTERVAL}
            onChange={(interval) => onChange({ ...repeat, interval, anchor: day })}
          />
        </>
      );
    }
    default:
      return null;
  }
}
