import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpMeStart } from '@/components/detail/HelpMeStart';
import { startFocusOn } from '@/components/focus/startFocusOn';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/theme';
import { taskView } from '@/domain/tasks/taskView';
import { useOneThing } from '@/hooks/useOneThing';
import { useT } from '@/hooks/useT';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import type { DayChoices } from '@/store/today/dayChoices';

import { CardScreen } from './CardScreen';
import { ComingUpContext, dueInWords } from './DueIn';
import { NextStep } from './NextStep';
import { SingleTaskCard } from './SingleTaskCard';

const SHORT_SESSION_MINUTES = 5;

export function OneThing({ choices }: { choices: DayChoices }): ReactElement {
  const t = useT();
  const { taskId, comingUp, showAnother } = useOneThing(choices);
  const held = useListSnapshot(({ groups }) => (taskId ? taskView(groups, taskId) : null));

  // The card never changes by itself, so the companion mentions an appointment that draws near meanwhile.
  const soon = comingUp.find(({ task }) => task.id !== taskId);
  const says = soon
    ? t('today.oneThing.soon', { title: soon.task.title, when: dueInWords(t, soon.minutes) })
    : t('today.oneThing.says');

  const actions = taskId && (
    <>
      <Button
        testID="one-thing-start"
        icon="hourglass"
        label={t('today.oneThing.start')}
        onPress={() => startFocusOn(taskId, SHORT_SESSION_MINUTES)}
      />
      <View style={styles.others}>
        {showAnother && (
          <Button
            testID="one-thing-other"
            kind="soft"
            label={t('today.oneThing.other')}
            onPress={showAnother}
            style={styles.other}
          />
        )}
        <Button
          testID="open-lighten"
          kind="quiet"
          label={t('today.lighten.title')}
          onPress={() => router.navigate('/lighten')}
          style={styles.other}
        />
      </View>
    </>
  );
  return (
    <CardScreen
      title={t('today.oneThing.title')}
      says={says}
      taskTitle={held?.task.title}
      whenEmpty={{ title: t('today.oneThing.emptyTitle'), says: t('today.oneThing.emptyBody') }}
      actions={actions}
    >
      {held && (
        <ComingUpContext value={comingUp}>
          <SingleTaskCard key={held.task.id} held={held}>
            {held.steps.length > 0 && <NextStep held={held} />}
            <HelpMeStart taskId={held.task.id} offeredBelow={1} />
          </SingleTaskCard>
        </ComingUpContext>
      )}
    </CardScreen>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: SPACE.s },
  other: { flex: 1, paddingHorizontal: SPACE.s },
});
