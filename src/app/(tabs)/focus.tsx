import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Countdown } from '@/components/focus/Countdown';
import { FocusDial } from '@/components/focus/FocusDial';
import { RunningSession } from '@/components/focus/RunningSession';
import { SessionPlan } from '@/components/focus/SessionPlan';
import { SessionResult } from '@/components/focus/SessionResult';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { MINUTE } from '@/domain/time/calendar';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { lineUpTask, startFocus, useFocusPlan } from '@/store/focus/focus';
import { useActiveCompanion, useRecords } from '@/store/records/recordStore';

/** `/focus?task=ID` lines that task up. The id is then dropped, so that coming back to the tab does not repeat it. */
function useTaskFromLink(): void {
  const { task } = useLocalSearchParams<{ task?: string }>();
  const navigation = useNavigation<{ setParams(params: { task: undefined }): void }>();
  useEffect(() => {
    if (!task) return;
    lineUpTask(task);
    navigation.setParams({ task: undefined });
  }, [task, navigation]);
}

export default function Focus(): ReactElement {
  const t = useT();
  const look = useCompanion(useActiveCompanion());
  const focus = useRecords(({ device }) => device.focus);
  const { minutes, result } = useFocusPlan();
  useTaskFromLink();

  const start = (
    <Button
      testID="focus-start"
      kind={result ? 'soft' : 'primary'}
      icon="play"
      label={t('focus.start')}
      onPress={startFocus}
      style={styles.start}
    />
  );
  return (
    <Screen header={<Header title={t('common.tabs.focus')} />} dock={!focus && start}>
      {focus ? (
        <Scroll key="running">
          <RunningSession focus={focus} look={look} />
        </Scroll>
      ) : (
        <Scroll>
          {result ? (
            <SessionResult result={result} look={look} />
          ) : (
            <>
              <FocusDial look={look} mood="calm" progress={0} />
              <Countdown ms={minutes * MINUTE} caption={t('focus.ready', { name: look.name })} />
            </>
          )}
          <SessionPlan />
        </Scroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { marginHorizontal: SPACE.l, marginVertical: SPACE.s } });
