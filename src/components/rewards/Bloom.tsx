import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useBloomCount } from '@/hooks/useBloomCount';
import { useSetting } from '@/store/app';

import { FLIGHT_MS } from './Flight';
import { Petals } from './Petals';
import { Pop } from './Pop';
import { useTarget } from './targets';

/** Below this size the centre has no room for the count. */
const COUNTED_FROM = 56;

export function Bloom({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const target = useSetting('bloomTarget');
  const done = useBloomCount();
  const ref = useTarget('bloom');
  const count = `${done}/${target}`;
  return (
    <Pop delay={FLIGHT_MS} swell={0.18}>
      <View ref={ref} accessible role="img" aria-label={t('rewards.bloomLabel', { done, target })}>
        <Petals size={size} petals={target} filled={done} />
        {size >= COUNTED_FROM && (
          <View style={styles.centre}>
            <Text
              testID="bloom"
              variant={done > 9 || size < 72 ? 'tiny' : 'label'}
              tone="honey"
              allowFontScaling={false}
            >
              {count}
            </Text>
          </View>
        )}
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
