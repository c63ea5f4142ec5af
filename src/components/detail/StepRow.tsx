import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Checkbox } from '@/components/tasks/Checkbox';
import { Chip, Chips } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TEXT_LIMITS } from '@/constants/limits';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { StepView } from '@/domain/tasks/parts';
import { changeStep, moveStep } from '@/domain/tasks/steps';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { dispatch } from '@/store/records/recordStore';
import { removeStep } from '@/store/tasks/taskActions';

import { AutosaveField } from './AutosaveField';

interface Props extends StepView {
  index: number;
  isLast: boolean;
}

export function StepRow({ step, done, index, isLast }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { id, taskId, title } = step;
  const options = t('detail.steps.options', { title });
  const moveTo = (place: number): void => void dispatch((context) => moveStep(context, taskId, id, place));
  return (
    <View testID="step-row" style={styles.step}>
      <View style={styles.line}>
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
          label={options}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        <Sortable.Handle>
          <View testID="step-handle" aria-hidden style={styles.handle}>
            <Icon name="reorder-two" size={22} tone="outline" />
          </View>
        </Sortable.Handle>
      </View>
      {open && (
        <View style={styles.options}>
          <Chips label={options}>
            <Chip
              testID="step-up"
              icon="arrow-up"
              label={t('detail.steps.up')}
              disabled={index === 0}
              onPress={() => moveTo(index - 1)}
            />
            <Chip
              testID="step-down"
              icon="arrow-down"
              label={t('detail.steps.down')}
              disabled={isLast}
              onPress={() => moveTo(index + 1)}
            />
            <Chip
              testID="step-remove"
              icon="trash-outline"
              label={t('detail.steps.remove')}
              onPress={() => removeStep(step)}
            />
          </Chips>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  step: { borderRadius: RADIUS.m, backgroundColor: colours.card },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  grow: { flex: 1 },
  done: { color: colours.muted, textDecorationLine: 'line-through' },
  handle: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  options: { paddingHorizontal: SPACE.s },
}));
