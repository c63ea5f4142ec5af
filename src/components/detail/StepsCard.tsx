import { type ReactElement, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { FinishOffer } from '@/components/tasks/FinishOffer';
import { AddField } from '@/components/ui/AddField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { StepView } from '@/domain/tasks/parts';
import { moveStep } from '@/domain/tasks/steps';
import { ScrollerContext } from '@/hooks/useReveal';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { addTypedSteps } from '@/store/tasks/taskActions';

import { HelpMeStart } from './HelpMeStart';
import { StepOptions } from './StepOptions';
import { StepRow } from './StepRow';

/** How far a quick finger may get from the handle in the frame before its step lifts. */
const QUICK_START = 80;

const keyOfStep = ({ step }: StepView): string => step.id;

export function StepsCard({ taskId, steps, done }: { taskId: string; steps: StepView[]; done: boolean }): ReactElement {
  const t = useT();
  const scroller = use(ScrollerContext);
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const place = steps.findIndex(({ step }) => step.id === optionsFor);
  return (
    <Card title={t('detail.steps.heading')}>
      {steps.length === 0 ? (
        <Text variant="detail" tone="muted">
          {t('detail.steps.invite')}
        </Text>
      ) : (
        <View style={styles.list}>
          <Sortable.Grid
            customHandle
            scrollableRef={scroller}
            data={steps}
            keyExtractor={keyOfStep}
            renderItem={({ item, index }) => (
              <StepRow {...item} index={index} onOptions={() => setOptionsFor(item.step.id)} />
            )}
            dragActivationDelay={0}
            dragActivationFailOffset={QUICK_START}
            activeItemScale={1.02}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ key, toIndex }) => dispatch((context) => moveStep(context, taskId, key, toIndex))}
          />
        </View>
      )}
      {!done && steps.length > 0 && steps.every((step) => step.done) && (
        <View style={styles.list}>
          <FinishOffer taskId={taskId} />
        </View>
      )}
      {!done && <HelpMeStart taskId={taskId} offeredBelow={3} />}
      <AddField
        testID="step-add"
        draft={`steps:${taskId}`}
        label={t('detail.steps.add')}
        placeholder={t('detail.steps.placeholder')}
        submitLabel={t('detail.steps.submit')}
        limit={TEXT_LIMITS.step}
        onAdd={(list) => addTypedSteps(taskId, list)}
      />
      {place >= 0 && (
        <StepOptions step={steps[place].step} index={place} count={steps.length} onClose={() => setOptionsFor(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACE.s } });
