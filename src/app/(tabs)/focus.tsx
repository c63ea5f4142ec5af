import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Countdown } from '@/components/focus/Countdown';
import { RunningSession } from '@/components/focus/RunningSession';
import { SessionControls } from '@/components/focus/SessionControls';
import { SessionPlan } from '@/components/focus/SessionPlan';
import { SessionResult } from '@/components/focus/SessionResult';
import { TimerFace } from '@/components/focus/TimerFace';
import { RewardStage } from '@/components/rewards/RewardStage';
import { RewardStrip } from '@/components/rewards/RewardStrip';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { MINUTE } from '@/domain/time/calendar';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { lineUpTask } from '@/store/focus/focus';
import { markResultSeen, useFocusPlan } from '@/store/focus/plan';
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

const markResultSeenOnLeaving = (): (() => void) => markResultSeen;

export default function Focus(): ReactElement {
  const t = useT();
  const look = useCompanion(useActiveCompanion());
  const focus = useRecords(({ device }) => device.focus);
  const { minutes, taskId, result } = useFocusPlan();
  useTaskFromLink();
  useFocusEffect(markResultSeenOnLeaving);

  // With no task there is nothing to tick, so no reward needs a counter to fly to.
  const header = <Header title={t('common.tabs.focus')}>{(focus?.taskId ?? taskId) && <RewardStrip />}</Header>;
  return (
    <RewardStage>
      <Screen header={header} dock={<SessionControls focus={focus} />}>
        {focus ? (
          <Scroll key="running">
            <RunningSession focus={focus} look={look} />
          </Scroll>
        ) : (
          <Scroll>
            {result ? (
              <SessionResult result={result} look={look} />
            ) : (
              <TimerFace look={look} mood="calm" progress={0}>
                <Countdown ms={minutes * MINUTE} caption={t('focus.ready', { name: look.name })} />
              </TimerFace>
            )}
            <SessionPlan />
          </Scroll>
        )}
      </Screen>
    </RewardStage>
  );
}
