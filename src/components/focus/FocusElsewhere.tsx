import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Bar } from '@/components/ui/Bar';
import type { IconName } from '@/components/ui/Icon';
import { countdownText } from '@/domain/focus/focus';
import { useLinkedTask } from '@/hooks/useLinkedTask';
import { useT } from '@/hooks/useT';
import { useFocusPlan } from '@/store/focus/plan';
import { useRemainingMs } from '@/store/focus/timer';
import { useRecords } from '@/store/records/recordStore';
import type { RunningFocus } from '@/types/focus';

function FocusBar(words: { icon: IconName; text: string; end: string }): ReactElement {
  const t = useT();
  return (
    <Bar
      {...words}
      testID="focus-elsewhere"
      tint="lilac"
      label={t('widgets.focus.title')}
      accessibilityHint={t('focus.elsewhere.open')}
      onPress={() => router.navigate('/focus')}
    />
  );
}

function RunningBar({ focus }: { focus: RunningFocus }): ReactElement {
  const t = useT();
  const title = useLinkedTask(focus.taskId)?.task.title ?? t('widgets.focus.title');
  const time = countdownText(useRemainingMs(focus));
  if (focus.resumedAt === null) return <FocusBar icon="pause" text={t('focus.elsewhere.paused')} end={time} />;
  return <FocusBar icon="hourglass" text={title} end={time} />;
}

/** For the other tabs: the running timer, or a result that has not been seen. A tap leads to Focus. */
export function FocusElsewhere(): ReactElement | null {
  const t = useT();
  const focus = useRecords(({ device }) => device.focus);
  const { result } = useFocusPlan();
  if (focus) return <RunningBar focus={focus} />;
  if (!result || result.seen) return null;
  const text = result.grewInto
    ? t('rewards.grew', { stage: t(`common.stages.${result.grewInto}`) })
    : t('widgets.focus.endTitle');
  return <FocusBar icon="sparkles" text={text} end={t('focus.elsewhere.see')} />;
}
