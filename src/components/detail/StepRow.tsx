import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Checkbox } from '@/components/tasks/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TEXT_LIMITS } from '@/constants/limits';
import { RADIUS, SIZE } from '@/constants/theme';
import type { StepView } from '@/domain/tasks/parts';
import { changeStep } from '@/domain/tasks/steps';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { dispatch } from '@/store/records/recordStore';

import { AutosaveField } from './AutosaveField';

interface Props extends StepView {
  index: number;
  onOptions(): void;
}

export function StepRow({ step, done, index, onOptions }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { id, taskId, title } = step;
  return (
    <View testID="step-row" style={styles.step}>
      <Checkbox testID="step-check" label={title} done={done} itemId={id} ownerId={taskId} />
      <View style={styles.grow}>
        <AutosaveField
          testID="step-title"
          label={t('detail.steps.name', { number: index + 1 })}
          field={id}
          saved={title}
          limit={TEXT_LIMITS.step}
          onSave={(name) => dispatch((context) => changeStep(context, taskId, id, { title: name }))}
          style={done && styles.done}
        />
      </View>
      <IconButton
        testID="step-options"
        icon="ellipsis-horizontal"
        size={18}
        tone="outline"
        label={t('detail.steps.options', { title })}
        onPress={onOptions}
      />
      <Sortable.Handle>
        <View testID="step-handle" aria-hidden style={styles.handle}>
          <Icon name="reorder-two" size={22} tone="outline" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: RADIUS.m, backgroundColor: colours.card },
  grow: { flex: 1 },
  done: { color: colours.muted, textDecorationLine: 'line-through' },
  handle: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
}));
