import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DECORATION_ART, SPOT_ART } from '@/constants/art';
import type { Decoration } from '@/constants/catalogue';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { buyDecoration, placeDecoration } from '@/store/world/world';

const DOUBLE_TAP_MS = 400;

/** Place appears where Buy was, and must not take the second half of a double tap. */
function useJustBought(owned: boolean): boolean {
  const [settled, setSettled] = useState(owned);
  useEffect(() => {
    if (!owned || settled) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [owned, settled]);
  return owned && !settled;
}

interface Props {
  decoration: Decoration;
  owned: boolean;
  placed: boolean;
}

export function ShopItem({ decoration, owned, placed }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const justBought = useJustBought(owned);
  const name = t(`catalogue.decorations.${decoration.id}`);
  const price = t('common.coins', { count: decoration.price });
  return (
    <Card testID={`shop-item-${decoration.id}`} style={styles.item}>
      <View style={styles.picture}>
        <Art source={DECORATION_ART[decoration.id]} size={84} />
      </View>
      <View style={styles.words}>
        <Text variant="label" centred>
          {name}
        </Text>
        <View style={styles.line}>
          {!owned && <Art source={SPOT_ART.coin} size={16} />}
          <Text variant="detail" tone={owned ? 'muted' : 'honey'}>
            {owned ? t(decoration.included ? 'world.shop.included' : 'world.shop.owned') : price}
          </Text>
        </View>
      </View>
      {placed ? (
        <View testID="shop-placed" style={[styles.line, styles.placed]}>
          <Icon name="checkmark-circle" tone="leaf" />
          <Text variant="label" tone="leaf">
            {t('world.shop.placed')}
          </Text>
        </View>
      ) : owned ? (
        <Button
          testID="shop-place"
          kind="leaf"
          label={t('world.shop.place')}
          aria-label={t('world.shop.placeLabel', { name })}
          disabled={justBought}
          onPress={() => placeDecoration(decoration)}
        />
      ) : (
        <Button
          testID="shop-buy"
          kind="soft"
          label={t('world.shop.buy')}
          aria-label={t('world.shop.buyLabel', { name, price })}
          onPress={() => buyDecoration(decoration)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  item: { flexGrow: 1, padding: SPACE.s },
  picture: { alignItems: 'center', paddingBottom: SPACE.xs, borderRadius: RADIUS.m, backgroundColor: colours.sunken },
  words: { flexGrow: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  placed: { minHeight: SIZE.button, alignContent: 'center' },
}));
