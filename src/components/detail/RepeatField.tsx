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
import { dispatch, usePlus } from '@/store/records/recordStore';
import { stopRepeating } from '@/store/tasks/taskActions';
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

export function RepeatField({ task: { id, repeat, dueDate } }: { task: Task }): ReactElement {
  const t = useT();
  const format = useFormat();
  const plus = usePlus();
  const day = useClock((now) => dueDate ?? now.day);
  const [choosing, setChoosing] = useState(false);
  // After Plus, an advanced rule keeps running and can be removed, but not changed.
  const lapsed = !plus && repeat !== null && needsPlus(repeat.kind);

  const save = (rule: Repeat): void => void dispatch((context) => setRepeat(context, id, rule));
  function choose(kind: Repeat['kind']): void {
    setChoosing(false);
    // The kind that is already chosen keeps its day and its interval.
    const apply = (): void => void (kind === repeat?.kind || save(repeatFrom(kind, day)));
    if (plus || !needsPlus(kind)) apply();
    else openPlus('repeats', apply);
  }
  function stop(): void {
    setChoosing(false);
    stopRepeating(id);
  }

  return (
    <>
      <Row
        testID="repeat"
        icon="repeat"
        tint="leaf"
        title={t('detail.repeat.title')}
        subtitle={repeat ? format.repeat(repeat) : t('detail.repeat.never')}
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
          {repeat && <Button testID="repeat-none" kind="soft" label={t('detail.repeat.stop')} onPress={stop} />}
        </Sheet>
      )}
    </>
  );
}
