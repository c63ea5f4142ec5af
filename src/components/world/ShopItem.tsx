import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { coinsShort, owns, type Ware } from '@/domain/world/shop';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useProfile, useRecords } from '@/store/records/recordStore';
import { buyWare } from '@/store/world/world';

import { Price } from './Price';

interface Props {
  ware: Ware;
  name: string;
  /** What is done with it once it is owned. */
  use: 'place' | 'wear' | 'apply';
  inUse: boolean;
  onUse(): void;
  children: ReactNode;
}

export function ShopItem({ ware, name, use, inUse, onUse, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const owned = useProfile((profile) => owns(profile, ware));
  const affordable = useRecords(({ data }) => coinsShort(data, ware) === 0);
  return (
    <Card testID={`shop-item-${ware.id}`} style={styles.item}>
      <View style={styles.picture}>{children}</View>
      <View style={styles.words}>
        <Text variant="label" centred>
          {name}
        </Text>
        {owned ? (
          <Text variant="detail" tone="muted" centred>
            {t(ware.included ? 'world.shop.included' : 'world.shop.owned')}
          </Text>
        ) : (
          <Price price={ware.price} />
        )}
      </View>
      {inUse ? (
        <View testID="shop-placed" style={styles.placed}>
          <Icon name="checkmark-circle" tone="leaf" />
          <Text variant="label" tone="leaf">
            {t(use === 'place' ? 'world.shop.placed' : 'world.shop.inUse')}
          </Text>
        </View>
      ) : owned ? (
        <Button
          testID="shop-place"
          kind="leaf"
          label={t(`world.shop.${use}`)}
          aria-label={t(`world.shop.${use}Label`, { name })}
          onPress={onUse}
          style={styles.button}
        />
      ) : (
        <Button
          testID="shop-buy"
          kind={affordable ? 'primary' : 'soft'}
          label={t('world.shop.buy')}
          aria-label={t('world.shop.buyLabel', { name, price: t('common.coins', { count: ware.price }) })}
          onPress={() => buyWare(ware, name)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  item: { flexGrow: 1, padding: SPACE.s },
  picture: { alignItems: 'center', paddingVertical: SPACE.xs, borderRadius: RADIUS.m, backgroundColor: colours.sunken },
  words: { flexGrow: 1 },
  button: { paddingHorizontal: SPACE.xs },
  placed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.button,
  },
}));
