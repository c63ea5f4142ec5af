import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { FOCUS_MINUTES } from '@/domain/focus/focus';
import { useLinkedTask } from '@/hooks/useLinkedTask';
import { useT } from '@/hooks/useT';
import { planFocus, useFocusPlan } from '@/store/focus/plan';

import { TaskPicker } from './TaskPicker';

/** The length and the task of the next session. */
export function SessionPlan(): ReactElement {
  const t = useT();
  const { minutes, taskId } = useFocusPlan();
  const title = useLinkedTask(taskId)?.task.title;
  const [picking, setPicking] = useState(false);
  return (
    <Card title={t('focus.length')}>
      <View role="radiogroup" aria-label={t('focus.length')} style={styles.lengths}>
        {FOCUS_MINUTES.map((count) => (
          <Choice
            key={count}
            testID={`focus-minutes-${count}`}
            selected={count === minutes}
            aria-label={t('focus.minutes', { count })}
            onPress={() => planFocus({ minutes: count })}
            style={styles.length}
          >
            <Text variant="heading" tone={count === minutes ? 'accent' : 'text'}>
              {count}
            </Text>
            <Text variant="tiny" tone={count === minutes ? 'accent' : 'muted'}>
              {t('focus.minutesShort')}
            </Text>
          </Choice>
        ))}
      </View>
      <View style={styles.link}>
        <Row
          testID="focus-task"
          icon="link"
          tint="lilac"
          title={title ?? t('focus.task.link')}
          subtitle={t(title ? 'focus.task.linked' : 'focus.task.optional')}
          end={title ? null : undefined}
          onPress={() => setPicking(true)}
          style={styles.task}
        />
        {title && (
          <IconButton
            testID="focus-unlink"
            icon="close"
            label={t('focus.task.unlink')}
            onPress={() => planFocus({ taskId: null })}
          />
        )}
      </View>
      {picking && <TaskPicker onPick={(id) => planFocus({ taskId: id })} onClose={() => setPicking(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  length: { minWidth: SIZE.target, padding: SPACE.xs, borderRadius: RADIUS.m },
  link: { flexDirection: 'row', alignItems: 'center' },
  task: { flex: 1 },
});
