import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { SPOT_ART } from '@/constants/art';
import { SPACE } from '@/constants/theme';
import { coinsShort } from '@/domain/world/shop';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';
import { useRecords } from '@/store/records/recordStore';

/** A price and, while it is more than the user has, how near they are. */
export function Price({ price }: { price: number }): ReactElement {
  const t = useT();
  const { pollen } = useColours();
  const short = useRecords(({ data }) => coinsShort(data, { price }));
  return (
    <View style={styles.price}>
      <View style={styles.line}>
        <Art source={SPOT_ART.coin} size={16} />
        <Text variant="detail" tone="honey">
          {t('common.coins', { count: price })}
        </Text>
      </View>
      {short > 0 && (
        <Meter
          testID="shop-progress"
          accessible
          role="img"
          aria-label={t('world.shop.toGo', { count: short })}
          share={1 - short / price}
          colour={pollen}
          style={styles.meter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  price: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  meter: { height: 6 },
});
