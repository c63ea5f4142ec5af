import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SideBySide } from '@/components/ui/SideBySide';
import { Text } from '@/components/ui/Text';
import { plannedMs, remainingMs } from '@/domain/focus/focus';
import { openTask } from '@/domain/focus/focusTasks';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { checkFocus, stopFocus, togglePause } from '@/store/focus/focus';
import { useRecords } from '@/store/records/recordStore';
import type { RunningFocus } from '@/types/device';

import { Countdown } from './Countdown';
import { FocusDial } from './FocusDial';

const SECOND = 1000;

/** Redraws just as the second on show changes. */
function useRemaining(focus: RunningFocus): number {
  const [at, setAt] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      const now = Date.now();
      setAt(now);
      if (focus.resumedAt !== null) timer = setTimeout(tick, remainingMs(focus, now) % SECOND || SECOND);
      checkFocus();
    }
    tick();
    return () => clearTimeout(timer);
  }, [focus]);
  return remainingMs(focus, at);
}

export function RunningSession({ focus, look }: { focus: RunningFocus; look: CompanionLook }): ReactElement {
  const t = useT();
  const remaining = useRemaining(focus);
  const title = useRecords(({ data }) => openTask(data.groups, focus.taskId)?.title);
  const isPaused = focus.resumedAt === null;
  return (
    <>
      <FocusDial look={look} mood={isPaused ? 'calm' : 'resting'} progress={1 - remaining / plannedMs(focus)} />
      <Countdown ms={remaining} caption={t(isPaused ? 'focus.paused' : 'focus.running', { name: look.name })} />
      <SideBySide>
        <Button
          testID="focus-pause"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'focus.resume' : 'focus.pause')}
          onPress={togglePause}
        />
        <Button testID="focus-stop" kind="soft" icon="stop" label={t('focus.stop')} onPress={stopFocus} />
      </SideBySide>
      {title && (
        <Card>
          <Row testID="focus-task" icon="link" tint="lilac" title={title} subtitle={t('focus.task.linked')} />
        </Card>
      )}
      <Text variant="detail" tone="muted" centred>
        {t('focus.stopAnyTime')}
      </Text>
    </>
  );
}
