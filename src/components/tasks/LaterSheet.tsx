import { useState, type ReactElement } from 'react';

import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tile, TileRow } from '@/components/ui/Tile';
import { snoozeChoices } from '@/domain/tasks/postponing';
import { momentAt } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { usePostponing } from '@/store/lists/listView';
import { useSetting } from '@/store/records/recordStore';
import { rescheduleTasks, skipTask, snoozeTask } from '@/store/tasks/taskActions';
import { readNow } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';
import type { Day } from '@/types/time';

import { DayTiles } from './DayTiles';

const SNOOZE_ICONS = { hour: 'cafe', evening: 'moon', tomorrow: 'partly-sunny', morning: 'sunny' } as const;
const DAYS = ['today', 'tomorrow', 'nextWeek', 'someday'] as const;

const close = (): void => usePostponing.setState({ task: null });

function Choices({ task }: { task: Task }): ReactElement {
  const t = useT();
  const format = useFormat();
  const preferred = useSetting('defaultSnooze');
  const [now] = useState(readNow);
  const [picking, setPicking] = useState(false);

  function choose(action: () => void): void {
    if (!usePostponing.getState().task) return;
    close();
    action();
  }
  const moveTo = (day: Day | null): void => choose(() => rescheduleTasks([task.id], day));

  const picker = picking && (
    <Picker
      mode="date"
      title={t('tasks.later.pickDate')}
      value={task.dueDate && task.dueDate > now.day ? task.dueDate : now.day}
      onPick={moveTo}
      onClose={() => setPicking(false)}
    />
  );

  return (
    <Sheet title={t('tasks.later.title')} subtitle={task.title} next={picker} onClose={close}>
      <Text role="heading" aria-level={3} variant="label" tone="lilac">
        {t('tasks.later.snooze')}
      </Text>
      <TileRow label={t('tasks.later.snooze')}>
        {snoozeChoices(now, preferred).map(({ kind, until }) => (
          <Tile
            key={kind}
            testID={`snooze-${kind}`}
            tint="lilac"
            basis={84}
            icon={SNOOZE_ICONS[kind]}
            title={t(`common.snoozes.${kind}`)}
            subtitle={format.time(momentAt(until, now.zone).time)}
            onPress={() => choose(() => snoozeTask(task.id, kind))}
          />
        ))}
      </TileRow>
      <Text role="heading" aria-level={3} variant="label" tone="honey">
        {t('tasks.later.reschedule')}
      </Text>
      <DayTiles choices={DAYS} onChoose={moveTo} />
      <Row
        testID="reschedule"
        icon="calendar"
        tint="honey"
        title={t('tasks.later.pickDate')}
        onPress={() => setPicking(true)}
      />
      {task.repeat && task.dueDate && (
        <Row
          testID="skip"
          icon="play-skip-forward"
          tint="leaf"
          title={t('tasks.later.skip')}
          end={null}
          onPress={() => choose(() => skipTask(task))}
        />
      )}
    </Sheet>
  );
}

/** Snooze and Reschedule, for whichever row asked. */
export function LaterSheet(): ReactElement | null {
  const task = usePostponing((state) => state.task);
  return task && <Choices key={task.id} task={task} />;
}
