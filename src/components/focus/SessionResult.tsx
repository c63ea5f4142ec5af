import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { openTask } from '@/domain/focus/focusTasks';
import { wholeTask } from '@/domain/tasks/finishing';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useIsShort } from '@/hooks/useIsShort';
import { useT } from '@/hooks/useT';
import { dismissResult, type FocusResult } from '@/store/focus/focus';
import { useRecords } from '@/store/records/recordStore';
import { finishItem } from '@/store/tasks/finishing';

import { FocusDial } from './FocusDial';

export function SessionResult({ result, look }: { result: FocusResult; look: CompanionLook }): ReactElement {
  const t = useT();
  const short = useIsShort();
  const task = useRecords(({ data }) => openTask(data.groups, result.taskId));
  const earned = {
    xp: t('common.xp', { count: result.paid.xp }),
    coins: t('common.coins', { count: result.paid.coins }),
  };

  function tickOff(taskId: string): void {
    finishItem(wholeTask(taskId));
    dismissResult();
  }

  return (
    <>
      {!(short && task) && <FocusDial look={look} mood="glad" progress={1} />}
      <View testID="focus-result">
        <Text variant="heading" centred>
          {t('focus.completed', { count: result.minutes })}
        </Text>
        <Text tone="muted" centred>
          {t('focus.earned', earned)}
        </Text>
      </View>
      {task && (
        <Card>
          <Text variant="strong" centred>
            {t('focus.prompt', { title: task.title })}
          </Text>
          <Button
            testID="focus-finish-task"
            kind="leaf"
            icon="checkmark"
            label={t('focus.finishTask')}
            onPress={() => tickOff(task.id)}
          />
          <Button testID="focus-not-yet" kind="quiet" label={t('focus.notYet')} onPress={dismissResult} />
        </Card>
      )}
    </>
  );
}
