import type { ReactElement } from 'react';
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
import { buyDecoration, placeDecoration } from '@/store/world';

interface Props {
  decoration: Decoration;
  owned: boolean;
  placed: boolean;
}

export function ShopItem({ decoration, owned, placed }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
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
