import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENERY_ART } from '@/constants/finds/art';
import { SCENERY_HEIGHT, SCENERY_WIDTH, type SceneryPart } from '@/constants/finds/scenery';

/** A full-width strip of the tree or the meadow. Its children are placed over it. */
export function Scenery({ part, children }: { part: SceneryPart; children?: ReactNode }): ReactElement {
  return (
    <View style={{ aspectRatio: SCENERY_WIDTH / SCENERY_HEIGHT[part] }}>
      <Image
        source={SCENERY_ART[part]}
        accessible={false}
        accessibilityLabel=""
        draggable={false}
        contentFit="fill"
        style={styles.picture}
      />
      {children}
    </View>
  );
}

// It reaches a little under the next strip, so that rounding to pixels leaves no seam.
const styles = StyleSheet.create({ picture: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -1 } });
