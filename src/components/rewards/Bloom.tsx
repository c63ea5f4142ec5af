import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useT';
import { useRecords, useSetting } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';

import { Petals } from './Petals';
import { Pop } from './Pop';
import { useTarget } from './targets';

/** Below this size the centre has no room for the count. */
const COUNTED_FROM = 56;

function Flower({ size }: { size: number }): ReactElement {
  const t = useT();
  const target = useSetting('bloomTarget');
  const today = useClock((now) => now.day);
  const done = useRecords(({ data }) => data.bloom[today] ?? 0);
  const ref = useTarget('bloom');
  const count = `${done}/${target}`;
  return (
    <View ref={ref} accessible role="img" aria-label={t('rewards.bloomLabel', { done, target })}>
      <Petals size={size} petals={target} filled={done} />
      {size >= COUNTED_FROM && (
        <View style={styles.centre}>
          <Text
            testID="bloom"
            variant={done > 9 || size < 72 ? 'tiny' : 'label'}
            tone="onPollen"
            allowFontScaling={false}
          >
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function Bloom({ size }: { size: number }): ReactElement {
  return (
    <Pop swell={0.18}>
      <Flower size={size} />
    </Pop>
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
