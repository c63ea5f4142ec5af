import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SetGift } from '@/components/finds/SetGift';
import { useFindWords } from '@/components/finds/useFindWords';
import { Art } from '@/components/ui/Art';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { FIND_ART } from '@/constants/finds/art';
import { PARCEL_ART } from '@/constants/finds/parcel';
import { FINDS_PER_SET, type FindId, type FindSet } from '@/constants/finds/sets';
import { LIGHT, RADIUS, SPACE } from '@/constants/theme';
import { firstIndexOf } from '@/domain/finds/order';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useT } from '@/hooks/useT';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useRecords } from '@/store/records/recordStore';

import { AlbumSection } from './AlbumSection';

interface Props {
  set: FindSet;
  onShow(index: number): void;
  onUnwrap(): void;
}

/** A set's twelve places: a find, a parcel not yet opened, or the shape of one to come. */
export function SetCard({ set, onShow, onUnwrap }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { outline } = useColours();
  const words = useFindWords();
  const size = useIsNarrow() ? 52 : 64;
  const first = firstIndexOf(set);
  const brought = useRecords(({ data }) => Math.min(FINDS_PER_SET, data.totals.findsBrought - first));
  const opened = useRecords(({ data }) => Math.min(FINDS_PER_SET, data.totals.findsOpened - first));

  function tile(id: FindId, place: number): ReactElement {
    if (place >= brought) {
      return (
        <View testID="album-shape" aria-hidden style={styles.tile}>
          <Image
            source={FIND_ART[id]}
            tintColor={outline}
            accessibilityLabel=""
            draggable={false}
            style={[styles.shape, { width: size, height: size }]}
          />
        </View>
      );
    }
    const wrapped = place >= opened;
    return (
      <Press
        testID="album-find"
        aria-label={wrapped ? t('album.unwrap') : words[id][0]}
        onPress={wrapped ? onUnwrap : () => onShow(first + place)}
        style={[styles.tile, styles.found]}
      >
        <Art source={wrapped ? PARCEL_ART : FIND_ART[id]} size={size} />
      </Press>
    );
  }

  return (
    <AlbumSection
      testID="album-set"
      title={t(`album.sets.${set.id}`)}
      tally={brought > 0 ? t('album.soFar', { found: brought, size: FINDS_PER_SET }) : null}
    >
      <View style={styles.grid}>
        {set.finds.map((id, place) => (
          <View key={id} style={styles.cell}>
            {tile(id, place)}
          </View>
        ))}
      </View>
      {opened === FINDS_PER_SET && <SetGift set={set} />}
      {brought < FINDS_PER_SET && (
        <Text variant="detail" tone="muted" centred>
          {t('album.how')}
        </Text>
      )}
    </AlbumSection>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', padding: SPACE.xs },
  tile: { alignItems: 'center', paddingVertical: SPACE.xs, borderRadius: RADIUS.l, backgroundColor: colours.sunken },
  found: { backgroundColor: LIGHT.accentSoft },
  shape: { opacity: 0.35 },
}));
