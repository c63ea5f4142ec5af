import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { StepView } from '@/domain/tasks/parts';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { toggleSteps, useListView } from '@/store/lists/listView';
import { useRecords } from '@/store/records/recordStore';

import { Checkbox } from './Checkbox';
import { FinishOffer } from './FinishOffer';

function RowStep({ step, done }: StepView): ReactElement {
  const styles = useStyles();
  return (
    <View testID="row-step" style={styles.step}>
      <Checkbox testID="row-step-check" label={step.title} done={done} itemId={step.id} ownerId={step.taskId} />
      <Text variant="detail" tone={done ? 'muted' : 'text'} style={[styles.title, done && styles.struck]}>
        {step.title}
      </Text>
    </View>
  );
}

interface Props {
  taskId: string;
  /** The step to show while the row is folded. It lingers for a moment after it is ticked. */
  nextId: string | undefined;
}

/** A row's next small step and its progress, which unfolds to all the steps. */
export function RowSteps({ taskId, nextId }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const steps = useRecords(({ data }) => taskView(data.groups, taskId)?.steps) ?? [];
  const expanded = useListView((view) => view.expanded[taskId] ?? false);
  const done = steps.filter((step) => step.done).length;
  const progress = `${done}/${steps.length}`;
  return (
    <View style={styles.steps}>
      <View style={styles.list}>
        {steps.map((view) => (expanded || view.step.id === nextId) && <RowStep key={view.step.id} {...view} />)}
        {nextId === undefined && <FinishOffer taskId={taskId} />}
      </View>
      <Press
        testID="row-steps"
        aria-expanded={expanded}
        aria-label={t('tasks.row.steps', { done, total: steps.length })}
        onPress={() => toggleSteps(taskId)}
        style={styles.progress}
      >
        <Text variant="label" tone={done > 0 ? 'leaf' : 'muted'}>
          {progress}
        </Text>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Press>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  steps: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: SPACE.s,
    marginBottom: SPACE.s,
    borderRadius: RADIUS.m,
    backgroundColor: colours.sunken,
  },
  list: { flex: 1 },
  step: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: SPACE.xs, paddingLeft: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: SIZE.target, paddingHorizontal: 10 },
}));
