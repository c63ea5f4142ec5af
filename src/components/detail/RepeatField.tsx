import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';

import { openPlus } from '@/components/plus/openPlus';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PlusBadge } from '@/components/ui/PlusBadge';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { needsPlus, REPEAT_KINDS, repeatFrom } from '@/domain/routines/repeats';
import { setRepeat } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import type { Format } from '@/services/platform/format';
import { dispatch, usePlus } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Repeat, Task } from '@/types/records';

import { RepeatEditor } from './RepeatEditor';

const ICONS: Record<Repeat['kind'], IconName> = {
  daily: 'sunny',
  weekly: 'calendar-clear',
  weekdays: 'briefcase',
  monthlyDay: 'calendar-number',
  everyNDays: 'footsteps',
  custom: 'options',
};

function describe(repeat: Repeat, t: TFunction, format: Format): string {
  switch (repeat.kind) {
    case 'weekly':
      return t('detail.repeat.onDays', { days: format.weekday(repeat.weekday, 'long') });
    case 'monthlyDay':
      return t('detail.repeat.onMonthDay', { day: repeat.monthDay });
    case 'everyNDays':
      return t('detail.repeat.everyDays', { count: repeat.interval });
    case 'custom': {
      const chosen = format.week().filter((weekday) => repeat.weekdays.includes(weekday));
      const days = chosen.map((weekday) => format.weekday(weekday, 'short')).join(t('common.listSeparator'));
      return t('detail.repeat.everyWeeks', { count: repeat.interval, days });
    }
    default:
      return t(`detail.repeat.kinds.${repeat.kind}`);
  }
}

export function RepeatField({ task: { id, repeat, dueDate } }: { task: Task }): ReactElement {
  const t = useT();
  const format = useFormat();
  const plus = usePlus();
  const day = useClock((now) => dueDate ?? now.day);
  const [choosing, setChoosing] = useState(false);
  // After Plus, an advanced rule keeps running and can be removed, but not changed.
  const lapsed = !plus && repeat !== null && needsPlus(repeat.kind);

  function save(rule: Repeat | null): void {
    setChoosing(false);
    dispatch((context) => setRepeat(context, id, rule));
  }
  function choose(kind: Repeat['kind']): void {
    if (plus || !needsPlus(kind)) {
      const keepsItsParticulars = kind === repeat?.kind && 'interval' in repeat;
      return save(keepsItsParticulars ? repeat : repeatFrom(kind, day));
    }
    setChoosing(false);
    openPlus();
  }

  return (
    <>
      <Row
        testID="repeat"
        icon="repeat"
        tint="leaf"
        title={t('detail.repeat.title')}
        subtitle={repeat ? describe(repeat, t, format) : t('detail.repeat.never')}
        onPress={() => setChoosing(true)}
      />
      {repeat && !lapsed && <RepeatEditor repeat={repeat} day={day} onChange={save} />}
      {lapsed && (
        <Text testID="repeat-lapsed" variant="detail" tone="muted">
          {t('detail.repeat.lapsed')}
        </Text>
      )}
      {choosing && (
        <Sheet
          title={t('detail.repeat.title')}
          subtitle={lapsed ? t('detail.repeat.lapsed') : undefined}
          onClose={() => setChoosing(false)}
        >
          {REPEAT_KINDS.map((kind) => {
            const locked = !plus && needsPlus(kind);
            const name = t(`detail.repeat.kinds.${kind}`);
            return (
              <Row
                key={kind}
                testID={`repeat-${kind}`}
                icon={ICONS[kind]}
                tint="leaf"
                title={name}
                aria-label={locked ? t('common.needsPlus', { name }) : name}
                disabled={lapsed && !locked}
                end={locked ? <PlusBadge /> : kind === repeat?.kind && <Icon name="checkmark" tone="leaf" />}
                onPress={() => choose(kind)}
              />
            );
          })}
          {repeat && (
            <Button testID="repeat-none" kind="soft" label={t('detail.repeat.stop')} onPress={() => save(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
