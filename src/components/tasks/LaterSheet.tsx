import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { startFocusOn } from '@/components/focus/startFocusOn';
import { Chip, Chips } from '@/components/ui/Chip';
import { Picker } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { Text, type Tone } from '@/components/ui/Text';
import { Tile, TileRow } from '@/components/ui/Tile';
import { SPACE } from '@/constants/theme';
import { isSnoozed } from '@/domain/lists/lists';
import { moveChoices, snoozeChoices } from '@/domain/tasks/postponing';
import { momentOf } from '@/domain/time/calendar';
import { usePresentMinute } from '@/hooks/usePresentMinute';
import { useT } from '@/hooks/useT';
import { usePostponing } from '@/store/lists/listView';
import { doNext } from '@/store/lists/ordering';
import { useSetting } from '@/store/records/recordStore';
import { moveTaskToDate, rescheduleTask, skipTask, snoozeTask } from '@/store/tasks/taskActions';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';

import { DayTiles } from './DayTiles';
import { DeleteDialog } from './DeleteDialog';

const SNOOZE_ICONS = { hour: 'cafe', evening: 'moon', tomorrow: 'partly-sunny', morning: 'sunny' } as const;

const close = (): void => usePostponing.setState({ task: null });

function Caption({ tone, title, about }: { tone: Tone; title: string; about: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Text role="heading" aria-level={3} variant="label" tone={tone}>
        {title}
      </Text>
      <Text variant="detail" tone="muted" style={styles.about}>
        {about}
      </Text>
    </View>
  );
}

function Choices({ task }: { task: Task }): ReactElement {
  const t = useT();
  const format = useFormat();
  const preferred = useSetting('defaultSnooze');
  const now = usePresentMinute();
  const [asking, setAsking] = useState<'date' | 'delete' | null>(null);
  const { id } = task;

  function choose(action: () => void): void {
    if (!usePostponing.getState().task) return;
    close();
    action();
  }

  const next =
    asking === 'date' ? (
      <Picker
        mode="date"
        title={t('tasks.later.pickDate')}
        value={task.dueDate && task.dueDate > now.day ? task.dueDate : now.day}
        onPick={(date) => choose(() => moveTaskToDate(id, date))}
        onClose={() => setAsking(null)}
      />
    ) : (
      asking === 'delete' && <DeleteDialog task={task} onChoose={choose} onClose={() => setAsking(null)} />
    );

  return (
    <Sheet title={t('tasks.later.title')} subtitle={task.title} next={next} onClose={close}>
      <Caption tone="lilac" title={t('tasks.later.snooze')} about={t('tasks.later.snoozeAbout')} />
      <TileRow label={t('tasks.later.snooze')}>
        {snoozeChoices(now, preferred).map(({ kind, until }) => (
          <Tile
            key={kind}
            testID={`snooze-${kind}`}
            tint="lilac"
            basis={84}
            icon={SNOOZE_ICONS[kind]}
            title={t(`common.snoozes.${kind}`)}
            subtitle={format.time(momentOf(until, now).time)}
            onPress={() => choose(() => snoozeTask(id, kind))}
          />
        ))}
      </TileRow>
      <Caption tone="honey" title={t('tasks.later.reschedule')} about={t('tasks.later.rescheduleAbout')} />
      <DayTiles
        choices={moveChoices(task, now)}
        onChoose={(day) => choose(() => rescheduleTask(id, day))}
        onPickDate={() => setAsking('date')}
      />
      <Chips label={t('tasks.later.more')}>
        <Chip
          testID="start-focus"
          icon="hourglass-outline"
          label={t('detail.startFocus')}
          onPress={() => choose(() => startFocusOn(id))}
        />
        {!isSnoozed(task, now) && (
          <Chip testID="do-next" icon="arrow-up" label={t('lists.doNext')} onPress={() => choose(() => doNext(task))} />
        )}
        {task.repeat && task.dueDate && (
          <Chip
            testID="skip"
            icon="play-skip-forward-outline"
            label={t('tasks.later.skip')}
            onPress={() => choose(() => skipTask(task))}
          />
        )}
        <Chip testID="delete" icon="trash-outline" label={t('common.delete')} onPress={() => setAsking('delete')} />
      </Chips>
    </Sheet>
  );
}

/** Snooze and Reschedule, for whichever row asked. */
export function LaterSheet(): ReactElement | null {
  const task = usePostponing((state) => state.task);
  return task && <Choices key={task.id} task={task} />;
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
  about: { flexShrink: 1 },
});
