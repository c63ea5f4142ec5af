import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Paywall } from '@/components/plus/Paywall';
import { CoinCounter } from '@/components/rewards/Counters';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Shelf, type ShelfId } from '@/components/world/Shelf';
import { Treats } from '@/components/world/Treats';
import { DECORATION_CATEGORIES } from '@/constants/decorations';
import { ROOM_PARTS } from '@/constants/roomStyles';
import { SIZE, SPACE } from '@/constants/theme';
import { canDecorate } from '@/domain/world/world';
import { useT } from '@/hooks/useT';
import { usePlus } from '@/store/records/recordStore';
import { useWorldId } from '@/store/world/world';

const BEDROOM_SHELVES: ShelfId[] = [...DECORATION_CATEGORIES, ...ROOM_PARTS, 'outfits'];

export default function Shop(): ReactElement {
  const t = useT();
  const worldId = useWorldId();
  const plus = usePlus();
  if (!canDecorate(worldId, plus)) return <Paywall benefit="worlds" />;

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
      <FlatList
        data={worldId === 'bedroom' ? BEDROOM_SHELVES : DECORATION_CATEGORIES}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <Shelf id={item} worldId={worldId} />}
        ListHeaderComponent={<Treats />}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={41}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.shelves}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: { padding: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SIZE.toast, gap: SPACE.m },
  end: { marginRight: SPACE.s },
});
