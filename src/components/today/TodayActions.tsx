import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';

/** The ways to narrow Today down, above its first task. */
export function TodayActions({ offersLighten }: { offersLighten: boolean }): ReactElement {
  const t = useT();
  return (
    <View style={styles.actions}>
      <Chip
        testID="open-one-thing"
        icon="disc-outline"
        label={t('today.oneThing.title')}
        accessibilityHint={t('today.oneThing.hint')}
        onPress={() => router.navigate('/one-thing')}
      />
      {offersLighten && (
        <Chip
          testID="open-lighten"
          icon="balloon-outline"
          label={t('today.lighten.title')}
          onPress={() => router.navigate('/lighten')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.xs,
  },
});
