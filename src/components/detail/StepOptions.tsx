import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { SideBySide } from '@/components/ui/SideBySide';
import { moveStep } from '@/domain/tasks/steps';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { removeStep } from '@/store/tasks/taskActions';
import type { Step } from '@/types/records';

interface Props {
  step: Step;
  index: number;
  count: number;
  onClose(): void;
}

/** Its buttons stay where they are while the step moves, so moving it several places needs no aiming. */
export function StepOptions({ step, index, count, onClose }: Props): ReactElement {
  const t = useT();
  const moveTo = (place: number): void => void dispatch((context) => moveStep(context, step.taskId, step.id, place));
  function remove(): void {
    onClose();
    removeStep(step);
  }
  return (
    <Sheet title={t('detail.steps.heading')} subtitle={step.title} onClose={onClose}>
      <LiveText testID="step-place" variant="strong" centred>
        {t('focus.stepOf', { number: index + 1, total: count })}
      </LiveText>
      <SideBySide>
        <Button
          testID="step-up"
          repeatable
          kind="soft"
          icon="arrow-up"
          label={t('detail.steps.up')}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Button
          testID="step-down"
          repeatable
          kind="soft"
          icon="arrow-down"
          label={t('detail.steps.down')}
          disabled={index === count - 1}
          onPress={() => moveTo(index + 1)}
        />
      </SideBySide>
      <SideBySide>
        <Button
          testID="step-remove"
          kind="quiet"
          icon="trash-outline"
          label={t('detail.steps.remove')}
          onPress={remove}
        />
        <Button testID="step-options-done" label={t('common.done')} onPress={onClose} />
      </SideBySide>
    </Sheet>
  );
}
