import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringIn } from '@/components/rewards/SpringIn';
import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FIND_ART } from '@/constants/finds/art';
import { PARCEL_ART } from '@/constants/finds/parcel';
import { FINDS_PER_SET } from '@/constants/finds/sets';
import { LIGHT, RADIUS, SPACE } from '@/constants/theme';
import { findAt } from '@/domain/finds/order';
import { useT } from '@/hooks/useT';

import { SetGift } from './SetGift';
import { useFindWords } from './useFindWords';

interface Props {
  /** In the fixed order. */
  index: number;
  /** It has just been unwrapped. */
  fresh: boolean;
  offerAlbum?: boolean;
  onClose(): void;
}

/** One find, large, with its story. */
export function FindSheet({ index, fresh, offerAlbum, onClose }: Props): ReactElement {
  const t = useT();
  const { id, set, place } = findAt(index);
  const [name, story] = useFindWords()[id];
  const where = set
    ? t('album.placeInSet', { set: t(`album.sets.${set.id}`), place, size: FINDS_PER_SET })
    : t('album.meadow.planted');

  function openAlbum(): void {
    onClose();
    router.push('/album');
  }

  return (
    <Sheet title={name} subtitle={where} onClose={onClose}>
      <View style={styles.plate}>
        <SpringIn from={fresh && <Art source={PARCEL_ART} size={104} />}>
          <Art source={FIND_ART[id]} size={128} />
        </SpringIn>
      </View>
      <Text testID="find-story" centred style={styles.story}>
        {story}
      </Text>
      {set && place === FINDS_PER_SET && <SetGift set={set} onPlace={onClose} />}
      <Button
        testID="confirm"
        label={t(fresh ? 'album.keep' : 'common.close')}
        kind={fresh ? 'primary' : 'soft'}
        onPress={onClose}
      />
      {offerAlbum && <Button testID="find-album" kind="quiet" label={t('album.see')} onPress={openAlbum} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Light in both themes, because the drawings' plum lines are lost on a dark ground.
  plate: { alignSelf: 'center', padding: SPACE.xl, borderRadius: RADIUS.round, backgroundColor: LIGHT.accentSoft },
  story: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});
