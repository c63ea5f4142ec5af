import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { wholeTask } from '@/domain/tasks/finishing';
import { useReveal } from '@/hooks/useReveal';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { finishItem } from '@/store/tasks/finishing';
import { useToast } from '@/store/ui/toast';

/** Shown once every step is ticked. The task is never finished unasked. */
export function FinishOffer({ taskId }: { taskId: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  // The last step's toast would otherwise come up over it.
  const { ref, onLayout } = useReveal(
    useToast(({ toast }) => toast !== null),
    SIZE.toast,
  );
  return (
    <View ref={ref} onLayout={onLayout} collapsable={false} style={styles.line}>
      {/* Where the last step's tick box was, so that one more tap there finishes nothing. */}
      <View style={styles.sparkle}>
        <Icon name="sparkles" size={18} tone="leaf" />
      </View>
      <Press testID="offer-finish" onPress={() => finishItem(wholeTask(taskId), ref)} style={styles.offer}>
        <Text variant="label" tone="leaf">
          {t('tasks.row.offerFinish')}
        </Text>
      </Press>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  sparkle: { width: SIZE.target, alignItems: 'center' },
  offer: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.m,
    backgroundColor: colours.leafSoft,
  },
}));
