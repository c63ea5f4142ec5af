import type { TFunction } from 'i18next';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderMark } from '@/components/reminders/ReminderMark';
import { SearchQuery } from '@/components/search/MatchLine';
import { DueIn } from '@/components/today/DueIn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { isSnoozed } from '@/domain/lists/lists';
import { listDayOf } from '@/domain/tasks/dates';
import type { TaskView } from '@/domain/tasks/parts';
import { momentOf } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import type { Format } from '@/services/platform/format';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Moment } from '@/types/time';

/** The time that matters for a row: when it was finished, when it wakes, or when it is due. */
function whenText(
  { task, finish }: TaskView,
  now: Moment,
  t: TFunction,
  format: Format,
  withDay: boolean,
): string | null {
  const { dueDate, dueTime, snoozedUntil } = task;
  if (finish) return t('routines.doneAt', { time: format.time(momentOf(finish.at, now).time) });
  if (snoozedUntil && isSnoozed(task, now)) return t('tasks.row.until', { when: format.instant(snoozedUntil, now) });
  if (!dueTime) return withDay ? (dueDate ? format.day(dueDate, now.day) : t('common.someday')) : null;
  // Among today's tasks, a time from another day must not be taken for today's.
  const day = listDayOf(task, now) ?? now.day;
  const needsItsDay = withDay || day < now.day || (day > now.day && snoozedUntil !== null);
  return dueDate && needsItsDay ? format.dateAndTime(dueDate, dueTime, now) : format.time(dueTime);
}

/** The one quiet line under a title, if there is anything to say. It never says how late anything is. */
export function RowDetail({ view, categoryName }: { view: TaskView; categoryName?: string }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const inSearch = use(SearchQuery) !== '';
  const { task, finish } = view;
  const rule = finish || !task.repeat ? null : task.dueDate ? format.repeat(task.repeat) : t('routines.paused');
  const words = [whenText(view, now, t, format, inSearch), categoryName, rule].filter(Boolean).join(' · ');
  if (!words && !task.notes) return null;
  return (
    <View style={styles.line}>
      {!finish && task.reminderOffsetMin !== null && <ReminderMark task={task} />}
      {task.dueTime && <DueIn taskId={task.id} />}
      {words !== '' && (
        <Text testID="task-detail" variant="detail" tone="muted" style={styles.words}>
          {words}
        </Text>
      )}
      {task.notes !== '' && (
        <View testID="has-notes" role="img" aria-label={t('routines.hasNotes')}>
          <Icon name="document-text-outline" size={14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  words: { flexShrink: 1, minWidth: 0 },
});
