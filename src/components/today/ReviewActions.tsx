import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/theme';
import { wholeTask } from '@/domain/tasks/finishing';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { usePostponing } from '@/store/lists/listView';
import { useRecords } from '@/store/records/recordStore';
import { finishItem } from '@/store/tasks/finishing';
import { rescheduleTask } from '@/store/tasks/taskActions';
import { readNow } from '@/store/time/clock';
import { letGo } from '@/store/today/todayActions';
import type { Task } from '@/types/records';

/** The four answers to a task from Still around. */
export function ReviewActions({ task }: { task: Task }): ReactElement {
  const t = useT();
  const origin = useRef<View>(null);
  // A finished card stays for a moment, and an answer given then was meant for the next one.
  const done = useRecords(({ data }) => Boolean(taskView(data.groups, task.id)?.finish));
  return (
    <View style={styles.grid}>
      <Button
        testID="review-today"
        label={t('common.today')}
        onPress={() => done || rescheduleTask(task.id, readNow().day)}
        style={styles.answer}
      />
      <Button
        testID="review-later"
        kind="soft"
        label={t('tasks.row.later')}
        onPress={() => done || usePostponing.setState({ task })}
        style={styles.answer}
      />
      <Button
        ref={origin}
        testID="review-did"
        kind="soft"
        label={t('today.review.did')}
        onPress={() => done || finishItem(wholeTask(task.id), origin)}
        style={styles.answer}
      />
      <Button
        testID="review-let-go"
        kind="soft"
        label={t(task.repeat ? 'tasks.later.skip' : 'today.review.letGo')}
        onPress={() => done || letGo(task)}
        style={styles.answer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  answer: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: SPACE.s },
});
