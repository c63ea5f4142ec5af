import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { LiveText } from '@/components/ui/LiveText';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { linkableTasks } from '@/domain/focus/focusTasks';
import { taskMatcher } from '@/domain/search/matcher';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

/** A few to choose from is calmer than hundreds, and as quick with any number of tasks. */
const SHOWN = 6;

export function TaskPicker({ onPick, onClose }: { onPick(taskId: string): void; onClose(): void }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const now = useClock();
  const groups = useRecords(({ data }) => data.groups);
  const [query, setQuery] = useState('');
  const tasks = linkableTasks(groups, now);
  const matches = taskMatcher(query);
  const found = tasks.flatMap(({ id }) => taskView(groups, id) ?? []).filter(matches);
  const more = found.length - SHOWN;

  function pick(taskId: string): void {
    onPick(taskId);
    onClose();
  }

  return (
    <Dialog title={t('focus.task.link')} body={tasks.length === 0 ? t('focus.task.none') : undefined} onClose={onClose}>
      {(tasks.length > SHOWN || query !== '') && (
        <Field
          testID="focus-search"
          label={t('focus.task.search')}
          placeholder={t('focus.task.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View style={styles.list}>
        {found.slice(0, SHOWN).map(({ task: { id, title, dueDate } }) => (
          <Press key={id} testID="focus-option" onPress={() => pick(id)} style={styles.option}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail" tone="muted">
              {dueDate ? format.day(dueDate, now.day) : t('common.someday')}
            </Text>
          </Press>
        ))}
      </View>
      {(more > 0 || (query !== '' && found.length === 0)) && (
        <LiveText variant="detail" tone="muted" centred>
          {more > 0 ? t('focus.task.more', { count: more }) : t('focus.task.noMatch')}
        </LiveText>
      )}
    </Dialog>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { gap: SPACE.s },
  option: {
    minHeight: SIZE.target,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.m,
    backgroundColor: colours.sunken,
  },
}));
