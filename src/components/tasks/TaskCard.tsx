import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MatchLine } from '@/components/search/MatchLine';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { isSnoozed } from '@/domain/lists/lists';
import type { TaskView } from '@/domain/tasks/parts';
import { taskView } from '@/domain/tasks/taskView';
import { HOLD_MS, type Side } from '@/hooks/useSwipe';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useProfile, useRecords } from '@/store/records/recordStore';
import type { Origin } from '@/store/rewards/celebration';
import { wakeTask } from '@/store/tasks/taskActions';
import { useClock } from '@/store/time/clock';

import { Checkbox } from './Checkbox';
import { RowDetail } from './RowDetail';
import { RowSteps } from './RowSteps';

interface CardProps {
  /** The task in the list's snapshot, which decides the row's shape. Only its checkboxes follow the live data. */
  held: TaskView;
  checkbox?: Origin;
  act(side: Side): void;
  onHold?(): void;
}

export function TaskCard({ held, checkbox, act, onHold }: CardProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { task, steps } = held;
  const { id, title } = task;
  const done = useRecords(({ data }) => Boolean(taskView(data.groups, id)?.finish));
  const listedAsDone = held.finish !== null;
  const category = useProfile(({ categoryById }) => categoryById.get(task.categoryId));
  const snoozed = useClock((now) => !listedAsDone && isSnoozed(task, now));

  const askLater = (): void => act('left');
  const actions = [
    { name: 'right', label: t(listedAsDone ? 'tasks.row.reopen' : 'tasks.row.finish') },
    ...(listedAsDone ? [] : [{ name: 'left', label: t('tasks.row.later') }]),
  ];

  return (
    <View testID="task-row" style={[styles.card, done && !listedAsDone && styles.justDone]}>
      {category && <View style={[styles.stripe, { backgroundColor: category.colour }]} />}
      <View style={styles.top}>
        <Checkbox testID="task-check" label={title} done={done} itemId={id} ownerId={id} originRef={checkbox} />
        <Press
          testID="task-open"
          accessibilityHint={t('tasks.row.openHint')}
          accessibilityActions={actions}
          onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName as Side)}
          onPress={() => router.navigate(`/task/${id}`)}
          delayLongPress={HOLD_MS}
          onLongPress={listedAsDone ? undefined : onHold}
          style={styles.words}
        >
          <Text testID="task-title" variant="strong" tone={done ? 'muted' : 'text'} style={done && styles.struck}>
            {title}
          </Text>
          <RowDetail view={held} categoryName={category?.name} />
          <MatchLine view={held} />
        </Press>

        {snoozed && (
          <Press
            testID="wake"
            aria-label={t('tasks.row.wakeFor', { title })}
            onPress={() => wakeTask(id)}
            style={styles.wake}
          >
            <Text variant="label" tone="lilac">
              {t('tasks.row.wake')}
            </Text>
          </Press>
        )}
        {!listedAsDone && !snoozed && (
          <IconButton
            testID="task-later"
            icon="ellipsis-horizontal"
            size={18}
            tone="outline"
            label={t('tasks.row.laterFor', { title })}
            onPress={askLater}
          />
        )}
      </View>
      {!listedAsDone && !snoozed && steps.length > 0 && (
        <RowSteps taskId={id} nextId={steps.find((step) => !step.done)?.step.id} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    marginBottom: SPACE.s,
    backgroundColor: colours.card,
    borderRadius: RADIUS.l,
    borderWidth: 1,
    borderColor: colours.line,
  },
  justDone: { backgroundColor: colours.leafSoft },
  stripe: { position: 'absolute', left: 0, top: 14, bottom: 14, width: 4, borderRadius: RADIUS.round },
  top: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingLeft: SPACE.s, paddingRight: SPACE.xs },
  words: { flex: 1, minHeight: SIZE.target, justifyContent: 'center', paddingLeft: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
  wake: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center', paddingHorizontal: SPACE.s },
}));
