import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AddField } from '@/components/ui/AddField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SideBySide } from '@/components/ui/SideBySide';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/constants/limits';
import { wholeTask } from '@/domain/tasks/finishing';
import { titlesOf } from '@/domain/text/list';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useLinkedTask } from '@/hooks/useLinkedTask';
import { useT } from '@/hooks/useT';
import { resultHeadline } from '@/store/focus/focus';
import { keepNextSteps } from '@/store/focus/notes';
import { dismissResult } from '@/store/focus/plan';
import { finishItem, grewInto } from '@/store/tasks/finishing';
import type { FocusResult } from '@/types/focus';
import type { Task } from '@/types/records';

import { TimerFace } from './TimerFace';

function TaskQuestions({ task, completed }: { task: Task; completed: boolean }): ReactElement {
  const t = useT();
  const origin = useRef<View>(null);
  const { id, title } = task;

  function finishTask(): void {
    finishItem(wholeTask(id), origin);
    dismissResult();
  }

  return (
    <Card>
      {completed && (
        <>
          <Text variant="strong" centred>
            {t('focus.prompt', { title })}
          </Text>
          <SideBySide>
            <Button
              ref={origin}
              testID="focus-finish-task"
              kind="leaf"
              label={t('focus.finishTask')}
              onPress={finishTask}
            />
            <Button testID="focus-not-yet" kind="quiet" label={t('focus.notYet')} onPress={dismissResult} />
          </SideBySide>
        </>
      )}
      <View>
        <Text variant={completed ? 'label' : 'strong'} tone={completed ? 'muted' : 'text'}>
          {t('focus.leftOff.question')}
        </Text>
        {!completed && (
          <Text variant="detail" tone="muted">
            {t('focus.leftOff.about', { title })}
          </Text>
        )}
      </View>
      <AddField
        testID="focus-left-off"
        draft={`leftOff:${id}`}
        label={t('focus.leftOff.question')}
        placeholder={t('focus.leftOff.placeholder')}
        submitLabel={t('focus.leftOff.submit')}
        limit={TEXT_LIMITS.step}
        onAdd={(list) => keepNextSteps(id, titlesOf(list))}
      />
    </Card>
  );
}

export function SessionResult({ result, look }: { result: FocusResult; look: CompanionLook }): ReactElement {
  const t = useT();
  const task = useLinkedTask(result.taskId)?.task;
  const { xp, coins } = result.paid;
  return (
    <>
      <TimerFace look={look} mood="glad" progress={result.completed ? 1 : 0}>
        <View testID="focus-result">
          <Text variant="heading" centred>
            {resultHeadline(result)}
          </Text>
          {xp > 0 && (
            <Text tone="muted" centred>
              {t('focus.earned', { xp: t('common.xp', { count: xp }), coins: t('common.coins', { count: coins }) })}
            </Text>
          )}
          {result.grewInto && (
            <Text variant="strong" tone="lilac" centred>
              {grewInto(result.grewInto)}
            </Text>
          )}
        </View>
      </TimerFace>
      {task && <TaskQuestions task={task} completed={result.completed} />}
    </>
  );
}
