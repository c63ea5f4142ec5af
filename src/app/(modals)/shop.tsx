import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Paywall } from '@/components/plus/Paywall';
import { CoinCounter } from '@/components/rewards/Counters';
import { Grid } from '@/components/ui/Grid';
import { Header } from '@/components/ui/Header';
import { Screen, Scroll } from '@/components/ui/Screen';
import { ShopItem } from '@/components/world/ShopItem';
import { DECORATION_CATEGORIES } from '@/constants/catalogue';
import { SPACE } from '@/constants/theme';
import { canDecorate, decorationsOf, layoutOf, owns } from '@/domain/world/world';
import { useT } from '@/hooks/useT';
import { usePlus, useProfile } from '@/store/records/recordStore';
import { useWorldId } from '@/store/world/world';

const THREE_ACROSS_FROM = 375;

export default function Shop(): ReactElement {
  const t = useT();
  const worldId = useWorldId();
  const profile = useProfile((whole) => whole);
  const columns = useWindowDimensions().width < THREE_ACROSS_FROM ? 2 : 3;
  const plus = usePlus();
  if (!canDecorate(worldId, plus)) return <Paywall />;

  const layout = layoutOf(profile, worldId);
  const stock = decorationsOf(worldId);
  const shelves = DECORATION_CATEGORIES.map((category) => ({
    category,
    decorations: stock.filter((decoration) => decoration.category === category),
  })).filter(({ decorations }) => decorations.length > 0);

  return (
    <Screen
      header={
        <Header title={t('world.shop.title')} leave="back">
          <View style={styles.end}>
            <CoinCounter testID="shop-coins" />
          </View>
        </Header>
      }
    >
      <Scroll>
        {shelves.map(({ category, decorations }) => (
          <Grid key={category} label={t(`catalogue.categories.${category}`)} columns={columns}>
            {decorations.map((decoration) => (
              <ShopItem
                key={decoration.id}
                decoration={decoration}
                owned={owns(profile, decoration)}
                placed={layout.includes(decoration)}
              />
            ))}
          </Grid>
        ))}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { marginRight: SPACE.s } });
