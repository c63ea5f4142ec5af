import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/tasks/Checkbox';
import { FinishOffer } from '@/components/tasks/FinishOffer';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { linkedTask } from '@/domain/focus/focusTasks';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';

/** The session's task and its current step. As in a list, what has been ticked keeps its place for a moment. */
export function SessionTask({ taskId }: { taskId: string }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const held = linkedTask(useListSnapshot().groups, taskId, useClock());
  const groups = useRecords(({ data }) => data.groups);
  const live = held && taskView(groups, held.task.id);
  if (!held || !live) return null;

  const { task, steps } = live;
  const currentId = held.steps.find(({ done }) => !done)?.step.id;
  const index = steps.findIndex(({ step }) => step.id === currentId);
  const current = index < 0 ? null : steps[index];
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        {steps.length === 0 && (
          <Checkbox
            testID="focus-task-check"
            label={task.title}
            done={live.finish !== null}
            itemId={task.id}
            ownerId={task.id}
          />
        )}
        <View testID="focus-task" style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {task.title}
          </Text>
          <Text variant="detail" tone="muted">
            {current ? t('focus.stepOf', { number: index + 1, total: steps.length }) : t('focus.task.linked')}
          </Text>
        </View>
      </View>
      {current && (
        <View testID="focus-step" style={[styles.line, styles.step]}>
          <Checkbox
            testID="focus-step-check"
            label={current.step.title}
            done={current.done}
            itemId={current.step.id}
            ownerId={task.id}
          />
          <Text tone={current.done ? 'muted' : 'text'} style={styles.words}>
            {current.step.title}
          </Text>
        </View>
      )}
      {steps.length > 0 && !current && <FinishOffer taskId={task.id} />}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: SPACE.s, gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  step: { borderRadius: RADIUS.m, backgroundColor: colours.sunken },
}));
