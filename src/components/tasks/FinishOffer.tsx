import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { wholeTask } from '@/domain/tasks/finishing';
import { isSwiping } from '@/hooks/useSwipe';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { finishItem } from '@/store/tasks/finishing';

/** Shown once every step is ticked. The task is never finished unasked. */
export function FinishOffer({ taskId }: { taskId: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const origin = useRef<View>(null);
  return (
    <Press
      ref={origin}
      testID="offer-finish"
      onPress={() => isSwiping() || finishItem(wholeTask(taskId), origin)}
      style={styles.offer}
    >
      <Icon name="sparkles" size={18} tone="leaf" />
      <Text variant="label" tone="leaf" style={styles.words}>
        {t('tasks.row.offerFinish')}
      </Text>
    </Press>
  );
}

const useStyles = themedStyles((colours) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.m,
    backgroundColor: colours.leafSoft,
  },
  words: { flex: 1 },
}));
