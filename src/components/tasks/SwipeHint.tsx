import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { recordStore } from '@/store/records/recordStore';

const useHint = create(() => ({ wanted: !recordStore.store.getState().device.swipeHintSeen }));

export const dismissSwipeHint = (): void => useHint.setState({ wanted: false });

/** Shown under the first tasks, until the first swipe or the next launch. */
export function SwipeHint(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const wanted = useHint((hint) => hint.wanted);
  useEffect(() => {
    if (wanted) recordStore.commit([], { swipeHintSeen: true });
  }, [wanted]);
  if (!wanted) return null;
  return (
    <View testID="swipe-hint" style={styles.hint}>
      <View style={[styles.way, styles.right]}>
        <Text variant="label" tone="leaf" style={styles.words}>
          {t('tasks.swipeHint.right')}
        </Text>
        <Icon name="arrow-forward" size={18} tone="leaf" />
      </View>
      <View style={[styles.way, styles.left]}>
        <Icon name="arrow-back" size={18} tone="lilac" />
        <Text variant="label" tone="lilac" style={styles.words}>
          {t('tasks.swipeHint.left')}
        </Text>
      </View>
      <Button kind="quiet" label={t('tasks.swipeHint.dismiss')} onPress={dismissSwipeHint} style={styles.dismiss} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  hint: { gap: SPACE.xs, paddingHorizontal: SPACE.xl, paddingTop: SPACE.s },
  way: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.round,
  },
  right: { alignSelf: 'flex-start', backgroundColor: colours.leafSoft },
  left: { alignSelf: 'flex-end', backgroundColor: colours.lilacSoft },
  words: { flexShrink: 1 },
  dismiss: { alignSelf: 'center' },
}));
