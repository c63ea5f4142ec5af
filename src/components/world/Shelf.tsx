import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CompanionArt } from '@/components/companion/CompanionArt';
import { Art } from '@/components/ui/Art';
import { Grid } from '@/components/ui/Grid';
import { DECORATION_ART } from '@/constants/art';
import { OUTFITS, type WorldId } from '@/constants/catalogue';
import type { DecorationCategory } from '@/constants/decorations';
import { STYLE_ART } from '@/constants/roomArt';
import { ROOM_PARTS, type RoomPart } from '@/constants/roomStyles';
import { RADIUS } from '@/constants/theme';
import { owns, styleInUse, stylesOf, type Ware } from '@/domain/world/shop';
import { decorationsOf, layoutOf } from '@/domain/world/world';
import { useCompanion } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { dress } from '@/store/companion/dressing';
import { useActiveCompanion, useProfile } from '@/store/records/recordStore';
import { placeDecoration, restyleRoom } from '@/store/world/world';

import { ShopItem } from './ShopItem';

export type ShelfId = DecorationCategory | RoomPart | 'outfits';

const THREE_ACROSS_FROM = 375;
const PICTURE = 84;

const isRoomPart = (id: ShelfId): id is RoomPart => ROOM_PARTS.some((part) => part === id);
const byPrice = (a: Ware, b: Ware): number => a.price - b.price;

/** One heading of the Shop with its things, the cheapest first. Null when it has none. */
export function Shelf({ id: shelf, worldId }: { id: ShelfId; worldId: WorldId }): ReactElement | null {
  const t = useT();
  const profile = useProfile((whole) => whole);
  const look = useCompanion(useActiveCompanion());
  const columns = useWindowDimensions().width < THREE_ACROSS_FROM ? 2 : 3;

  function items(): ReactElement[] {
    if (shelf === 'outfits') {
      return OUTFITS.filter(({ price }) => price > 0).map((outfit) => (
        <ShopItem
          key={outfit.id}
          ware={outfit}
          name={t(`catalogue.outfits.${outfit.id}`)}
          use="wear"
          inUse={look.outfitId === outfit.id}
          onUse={() => dress(look.id, outfit.id)}
        >
          <CompanionArt look={{ ...look, outfitId: outfit.id }} size={PICTURE} />
        </ShopItem>
      ));
    }
    if (isRoomPart(shelf)) {
      return stylesOf(shelf).map((style) => (
        <ShopItem
          key={style.id}
          ware={style}
          name={t(`catalogue.styles.${style.id}`)}
          use="apply"
          inUse={styleInUse(profile, shelf) === style}
          onUse={() => restyleRoom(style)}
        >
          <Art source={STYLE_ART[style.id].sample} size={PICTURE} style={styles.sample} />
        </ShopItem>
      ));
    }
    const layout = layoutOf(profile, worldId);
    // A gift cannot be bought, and stays a surprise until its set is whole.
    const stock = decorationsOf(worldId).filter(
      (each) => each.category === shelf && (shelf !== 'gifts' || owns(profile, each)),
    );
    return stock.sort(byPrice).map((decoration) => (
      <ShopItem
        key={decoration.id}
        ware={decoration}
        name={t(`catalogue.decorations.${decoration.id}`)}
        use="place"
        inUse={layout.includes(decoration)}
        onUse={() => placeDecoration(decoration)}
      >
        <Art source={DECORATION_ART[decoration.id]} size={PICTURE} />
      </ShopItem>
    ));
  }

  const shown = items();
  return shown.length > 0 ? (
    <Grid label={t(`catalogue.categories.${shelf}`)} columns={columns}>
      {shown}
    </Grid>
  ) : null;
}

const styles = StyleSheet.create({ sample: { borderRadius: RADIUS.m, overflow: 'hidden' } });
