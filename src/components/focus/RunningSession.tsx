import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PermissionNote } from '@/components/reminders/PermissionNote';
import { AddField } from '@/components/ui/AddField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/constants/limits';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { canExtend, plannedMs } from '@/domain/focus/focus';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { extendFocus } from '@/store/focus/focus';
import { parkThoughts } from '@/store/focus/notes';
import { useRemainingMs } from '@/store/focus/timer';
import { useDeliveryProblem } from '@/store/reminders/reminders';
import type { RunningFocus } from '@/types/focus';

import { Countdown } from './Countdown';
import { KeepScreenOn } from './KeepScreenOn';
import { SessionTask } from './SessionTask';
import { TimerFace } from './TimerFace';

interface Props {
  focus: RunningFocus;
  look: CompanionLook;
}

/** The only part that is drawn again every second. */
function Timer({ focus, look }: Props): ReactElement {
  const t = useT();
  const remaining = useRemainingMs(focus);
  const isPaused = focus.resumedAt === null;
  return (
    <TimerFace look={look} mood={isPaused ? 'calm' : 'resting'} progress={1 - remaining / plannedMs(focus)}>
      <Countdown ms={remaining} caption={t(isPaused ? 'focus.paused' : 'focus.running', { name: look.name })} />
      <Button
        testID="focus-more"
        kind="soft"
        repeatable
        label={t('focus.more')}
        disabled={!canExtend(focus)}
        onPress={extendFocus}
        style={styles.more}
      />
    </TimerFace>
  );
}

export function RunningSession({ focus, look }: Props): ReactElement {
  const t = useT();
  const inView = useIsFocused();
  const late = useDeliveryProblem() === 'late';
  return (
    <>
      {inView && focus.resumedAt !== null && <KeepScreenOn />}
      <Timer focus={focus} look={look} />
      {focus.taskId && <SessionTask taskId={focus.taskId} />}
      <AddField
        testID="focus-park"
        draft="focusThought"
        label={t('focus.park.label')}
        placeholder={t('focus.park.placeholder')}
        submitLabel={t('focus.park.submit')}
        limit={TEXT_LIMITS.title}
        onAdd={parkThoughts}
      />
      {late ? (
        <PermissionNote testID="focus-late" problem="late" text={t('focus.late')} />
      ) : (
        <Text variant="detail" tone="muted" centred>
          {t('focus.stopAnyTime')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'center', minHeight: SIZE.target, marginTop: SPACE.s, borderRadius: RADIUS.round },
});
