import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FIND_ART } from '@/constants/finds/art';
import { MEADOW_GRASS } from '@/constants/finds/scenery';
import { FIND_COUNT } from '@/constants/finds/sets';
import { RADIUS, SPACE } from '@/constants/theme';
import { findAt } from '@/domain/finds/order';
import { useT } from '@/hooks/useT';
import { useRecords } from '@/store/records/recordStore';

import { AlbumSection } from './AlbumSection';
import { Scenery } from './Scenery';

const ACROSS = 6;
const AT_A_TIME = 3 * ACROSS;

/** A flower for each full day after the last find, the newest first. */
export function Meadow(): ReactElement {
  const t = useT();
  const count = useRecords(({ data }) => Math.max(0, data.totals.findsOpened - FIND_COUNT));
  const [limit, setLimit] = useState(AT_A_TIME);
  const indexes = Array.from({ length: Math.min(count, limit) }, (_, back) => FIND_COUNT + count - 1 - back);
  return (
    <AlbumSection
      testID="album-meadow"
      title={t('album.meadow.title')}
      tally={count > 0 ? t('album.meadow.flowers', { count }) : null}
    >
      <View aria-hidden style={styles.field}>
        <Scenery part="hills" />
        <View style={styles.flowers}>
          {indexes.map((index) => (
            // Each stands a little out of line, and always the same way.
            <View
              key={index}
              testID="album-flower"
              style={[styles.spot, { top: ((index * 7) % 5) * 4 - 12, left: ((index * 5) % 3) * 4 - 4 }]}
            >
              <Art source={FIND_ART[findAt(index).id]} size={60} />
            </View>
          ))}
        </View>
      </View>
      {count > limit ? (
        <Button
          testID="meadow-more"
          kind="quiet"
          label={t('album.meadow.more')}
          onPress={() => setLimit(limit + 2 * AT_A_TIME)}
        />
      ) : (
        <Text variant="detail" tone="muted" centred>
          {t('album.meadow.how')}
        </Text>
      )}
    </AlbumSection>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.m, overflow: 'hidden', backgroundColor: MEADOW_GRASS },
  flowers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: 60,
    padding: SPACE.s,
    paddingTop: 0,
  },
  spot: { width: `${Math.floor(1000 / ACROSS) / 10}%`, alignItems: 'center' },
});
