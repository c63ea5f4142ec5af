import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StripCompanion } from '@/components/companion/HeaderCompanion';
import { Bloom } from '@/components/rewards/Bloom';
import { CoinCounter, XpCounter } from '@/components/rewards/Counters';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useClock } from '@/store/time/clock';
import { useHeaderFolded } from '@/store/today/headerFold';
import { useFormat } from '@/store/ui/locale';

/**
 * The strip that stays at the top of Today. Once the header has scrolled away it holds the companion and the bloom in
 * miniature, so every reward is still seen. Its height never changes, so the list holds still.
 */
export function TodayBar(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const narrow = useIsNarrow();
  const folded = useHeaderFolded();
  const today = useClock((now) => now.day);
  const date = useFormat().date(today, today);
  return (
    <View testID="today-bar" style={[styles.bar, folded && styles.folded]}>
      <View style={styles.words}>
        <Text role="heading" variant={narrow ? 'heading' : 'title'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('common.today')}
        </Text>
        <Text
          testID="today-date"
          variant="tiny"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.date}
        >
          {date}
        </Text>
      </View>
      {folded && (
        <View style={styles.miniature}>
          <StripCompanion size={narrow ? 38 : 44} />
          <Bloom size={narrow ? 30 : 34} />
        </View>
      )}
      <View style={folded ? styles.stacked : styles.counters}>
        <XpCounter testID="xp" small={folded} />
        <CoinCounter testID="coins" small={folded} />
      </View>
      <IconButton
        testID="open-settings"
        icon="settings-outline"
        label={t('tasks.openSettings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 58,
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: colours.ground,
    zIndex: 1,
  },
  folded: { borderBottomColor: colours.line },
  words: { flex: 1 },
  date: { marginTop: -2, marginBottom: 2 },
  miniature: { flexDirection: 'row', alignItems: 'center' },
  counters: { flexDirection: 'row', gap: SPACE.xs },
  stacked: { gap: 2 },
}));
