import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { DECORATION_ART } from '@/constants/art';
import type { FindSet } from '@/constants/finds/sets';
import { RADIUS, SPACE } from '@/constants/theme';
import { giftOf, grantGifts } from '@/domain/world/shop';
import { layoutOf } from '@/domain/world/world';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { dispatch, useProfile } from '@/store/records/recordStore';
import { placeDecoration } from '@/store/world/world';

/** What a whole set gives for the bedroom. */
export function SetGift({ set, onPlace }: { set: FindSet; onPlace?(): void }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const gift = giftOf(set);
  const placed = useProfile((profile) => layoutOf(profile, gift.worldId).includes(gift));
  const name = t(`catalogue.decorations.${gift.id}`);

  function place(): void {
    onPlace?.();
    // A set can also become whole when two devices' finds add up.
    dispatch(grantGifts);
    placeDecoration(gift);
  }

  return (
    <View testID="set-gift" style={styles.gift}>
      <Art source={DECORATION_ART[gift.id]} size={64} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" tone="muted">
          {t(placed ? 'album.giftPlaced' : 'album.gift')}
        </Text>
      </View>
      {!placed && (
        <Button
          testID="gift-place"
          kind="leaf"
          label={t('world.shop.place')}
          aria-label={t('world.shop.placeLabel', { name })}
          onPress={place}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  gift: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    borderRadius: RADIUS.m,
    backgroundColor: colours.leafSoft,
  },
  words: { flex: 1 },
}));
