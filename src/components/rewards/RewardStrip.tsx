import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StripCompanion } from '@/components/companion/HeaderCompanion';
import { SPACE } from '@/constants/theme';

import { Bloom } from './Bloom';
import { CoinCounter, XpCounter } from './Counters';

/** Today's header in miniature, for the headers of the other screens where things get finished. */
export function RewardStrip({ withCompanion = true }: { withCompanion?: boolean }): ReactElement {
  return (
    <View style={styles.strip}>
      {withCompanion && <StripCompanion size={44} />}
      <Bloom size={34} />
      <View style={styles.counters}>
        <XpCounter testID="strip-xp" small />
        <CoinCounter testID="strip-coins" small />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingRight: SPACE.s },
  counters: { gap: 2, paddingLeft: SPACE.xs },
});
