import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowDetail } from '@/components/tasks/RowDetail';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { taskView } from '@/domain/tasks/taskView';
import { themedStyles } from '@/hooks/useTheme';
import { useListSnapshot } from '@/store/lists/listSnapshot';

interface Props {
  id: string;
  kept: boolean;
  onChoose(id: string, kept: boolean): void;
}

/** A task that can be kept for today. It is marked with a sun, because a tick means finished everywhere else. */
export const KeepRow = memo(function KeepRow({ id, kept, onChoose }: Props): ReactElement | null {
  const styles = useStyles();
  const view = useListSnapshot(({ groups }) => taskView(groups, id));
  if (!view) return null;
  return (
    <Press
      testID="lighten-keep"
      role="checkbox"
      aria-checked={kept}
      onPress={() => onChoose(id, !kept)}
      style={[styles.row, kept && styles.kept]}
    >
      <Icon name={kept ? 'sunny' : 'sunny-outline'} size={22} tone={kept ? 'accent' : 'outline'} />
      <View style={styles.words}>
        <Text variant="strong">{view.task.title}</Text>
        <RowDetail view={view} />
      </View>
    </Press>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZE.button,
    marginBottom: 6,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  kept: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
  words: { flex: 1 },
}));
