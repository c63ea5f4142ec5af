import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { countdownText } from '@/domain/focus/focus';
import { useLinkedTask } from '@/hooks/useLinkedTask';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useFocusPlan } from '@/store/focus/plan';
import { useRemainingMs } from '@/store/focus/timer';
import { useRecords } from '@/store/records/recordStore';
import type { RunningFocus } from '@/types/focus';

function Bar({ icon, text, end }: { icon: IconName; text: string; end: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t('widgets.focus.title')} style={styles.bar}>
      <Press
        testID="focus-elsewhere"
        accessibilityHint={t('focus.elsewhere.open')}
        onPress={() => router.navigate('/focus')}
        style={styles.line}
      >
        <Icon name={icon} size={18} tone="lilac" />
        <Text variant="label" numberOfLines={1} style={styles.words}>
          {text}
        </Text>
        <Text variant="label" tone="lilac" style={styles.digits}>
          {end}
        </Text>
        <Icon name="chevron-forward" size={16} tone="lilac" />
      </Press>
    </View>
  );
}

function RunningBar({ focus }: { focus: RunningFocus }): ReactElement {
  const t = useT();
  const title = useLinkedTask(focus.taskId)?.task.title ?? t('widgets.focus.title');
  const time = countdownText(useRemainingMs(focus));
  if (focus.resumedAt === null) return <Bar icon="pause" text={t('focus.elsewhere.paused')} end={time} />;
  return <Bar icon="hourglass" text={title} end={time} />;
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
  return <Bar icon="sparkles" text={text} end={t('focus.elsewhere.see')} />;
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.lilacSoft },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACE.s,
    width: '100%',
    maxWidth: SIZE.content,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.l,
  },
  words: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
}));
