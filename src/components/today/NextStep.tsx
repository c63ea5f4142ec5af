import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/tasks/Checkbox';
import { FinishOffer } from '@/components/tasks/FinishOffer';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { TaskView } from '@/domain/tasks/parts';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useRecords } from '@/store/records/recordStore';

/** A task's first open step, which stays ticked for a moment before the next one comes. */
export function NextStep({ held }: { held: TaskView }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { leaf } = useColours();
  const taskId = held.task.id;
  const live = useRecords(({ data }) => taskView(data.groups, taskId)?.steps) ?? held.steps;
  const ticked = live.filter(({ done }) => done);
  const next = held.steps.find(({ done }) => !done)?.step;
  if (!next) return <FinishOffer taskId={taskId} />;

  const done = ticked.some(({ step }) => step.id === next.id);
  return (
    <>
      <View style={styles.step}>
        <Checkbox testID="step-check" label={next.title} done={done} itemId={next.id} ownerId={taskId} />
        <View style={styles.words}>
          <Text variant="tiny" tone="muted">
            {t('today.oneThing.nextStep')}
          </Text>
          <Text testID="next-step" variant="strong" tone={done ? 'muted' : 'text'} style={done && styles.struck}>
            {next.title}
          </Text>
        </View>
      </View>
      <View accessible role="img" aria-label={t('tasks.row.steps', { done: ticked.length, total: live.length })}>
        <Meter share={ticked.length / live.length} colour={leaf} style={styles.meter} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.m,
    backgroundColor: colours.sunken,
  },
  words: { flex: 1, paddingLeft: SPACE.xs, paddingRight: SPACE.m },
  struck: { textDecorationLine: 'line-through' },
  meter: { height: 6, backgroundColor: colours.sunken },
}));
