import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { BLOSSOM_ART } from '@/constants/finds/art';
import { SCENERY_HEIGHT, SCENERY_WIDTH } from '@/constants/finds/scenery';
import { SIZE, SPACE } from '@/constants/theme';
import { proudCount } from '@/domain/album/proud';
import { treeOf } from '@/domain/album/tree';
import { useT } from '@/hooks/useT';
import { useRecords } from '@/store/records/recordStore';

import { AlbumSection } from './AlbumSection';
import { Scenery } from './Scenery';

const FIRST_BOUGHS = 3;
const MORE_BOUGHS = 10;

/** The user's tree, drawn from the totals alone. A blossom's task is read when it is tapped. */
export function ProudTree({ onShow }: { onShow(index: number): void }): ReactElement {
  const t = useT();
  const count = useRecords(({ data }) => proudCount(data.totals));
  const [boughs, setBoughs] = useState(FIRST_BOUGHS);
  const { tiers, hasOlder } = treeOf(count, boughs);
  return (
    <AlbumSection
      testID="album-tree"
      title={t('album.tree.title')}
      tally={count > 0 ? t('album.tree.moments', { count }) : null}
    >
      <Text variant="detail" tone="muted" style={styles.how}>
        {t(count > 0 ? 'album.tree.tap' : 'album.tree.how')}
      </Text>
      <View style={styles.tree}>
        {tiers.map(({ part, blossoms }, tier) => (
          <Scenery key={tier} part={part}>
            {blossoms.map(({ index, x, y }) => (
              <Press
                key={index}
                testID="album-proud"
                aria-label={t('album.tree.blossom', { number: index + 1 })}
                onPress={() => onShow(index)}
                style={[
                  styles.blossom,
                  { left: `${(100 * x) / SCENERY_WIDTH}%`, top: `${(100 * y) / SCENERY_HEIGHT[part]}%` },
                ]}
              >
                <Art
                  source={BLOSSOM_ART[index % BLOSSOM_ART.length]}
                  size={SIZE.target}
                  style={{ transform: [{ rotate: `${index * 25}deg` }] }}
                />
              </Press>
            ))}
          </Scenery>
        ))}
        <Scenery part="foot" />
      </View>
      {hasOlder && (
        <Button
          testID="tree-more"
          kind="quiet"
          label={t('album.tree.more')}
          onPress={() => setBoughs(boughs + MORE_BOUGHS)}
        />
      )}
    </AlbumSection>
  );
}

const styles = StyleSheet.create({
  how: { paddingHorizontal: SPACE.xs },
  tree: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  blossom: { position: 'absolute', marginLeft: -SIZE.target / 2, marginTop: -SIZE.target / 2 },
});
