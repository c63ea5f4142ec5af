import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/tasks/Checkbox';
import { RowDetail } from '@/components/tasks/RowDetail';
import { SwipeRow } from '@/components/tasks/SwipeRow';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { wholeTask } from '@/domain/tasks/finishing';
import type { TaskView } from '@/domain/tasks/parts';
import { taskView } from '@/domain/tasks/taskView';
import type { Side } from '@/hooks/useSwipe';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { usePostponing } from '@/store/lists/listView';
import { useRecords } from '@/store/records/recordStore';
import { finishItem } from '@/store/tasks/finishing';

interface Props {
  /** From the lists' snapshot, so that a finished task is seen ticked before the next one takes its place. */
  held: TaskView;
  children?: ReactNode;
}

/** One task by itself. It ticks, opens and swipes as its row does. */
export function SingleTaskCard({ held, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const checkbox = useRef<View>(null);
  const { task } = held;
  const { id, title } = task;
  const done = useRecords(({ data }) => Boolean(taskView(data.groups, id)?.finish));

  const askLater = (): void => usePostponing.setState({ task });
  const act = (side: Side): void => (side === 'left' ? askLater() : finishItem(wholeTask(id), checkbox));

  return (
    <SwipeRow finished={false} onSwipe={act}>
      <View testID="one-thing" style={[styles.card, done && styles.done]}>
        <View style={styles.top}>
          <Checkbox testID="task-check" label={title} done={done} itemId={id} ownerId={id} originRef={checkbox} />
          <Press
            accessibilityHint={t('tasks.row.openHint')}
            onPress={() => router.navigate(`/task/${id}`)}
            style={styles.words}
          >
            <Text testID="task-title" variant="heading" tone={done ? 'muted' : 'text'} style={done && styles.struck}>
              {title}
            </Text>
            <RowDetail view={held} />
          </Press>
          <IconButton
            testID="task-later"
            icon="ellipsis-horizontal"
            size={18}
            tone="outline"
            label={t('tasks.row.laterFor', { title })}
            onPress={askLater}
          />
        </View>
        {children}
      </View>
    </SwipeRow>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    gap: SPACE.m,
    marginBottom: SPACE.s,
    paddingVertical: SPACE.l,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.l,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  done: { backgroundColor: colours.leafSoft },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.s },
  words: { flex: 1, minHeight: SIZE.target, justifyContent: 'center', paddingLeft: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
}));
