import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Breathing } from '@/components/companion/Breathing';
import { CompanionArt } from '@/components/companion/CompanionArt';
import { Art } from '@/components/ui/Art';
import { WORLD_ART } from '@/constants/art';
import { COMPANION_SPOT_SIZE, SLOT_SIZE, type ScenePoint, type World } from '@/constants/catalogue';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useCompanion } from '@/hooks/useCompanion';
import { useActiveCompanion } from '@/store/records/recordStore';

/** As wide as the page, leaving room below for the tray, and never so small that a slot is hard to tap. */
export function useSceneSide(): number {
  const { width, height } = useWindowDimensions();
  return Math.max(SIZE.target / SLOT_SIZE, Math.min(Math.min(width, SIZE.content) - 2 * SPACE.l, height * 0.52));
}

/** A square around a point of the scene. `share` is its side as a fraction of the scene's. */
export const around = ({ x, y }: ScenePoint, share: number, side: number): ViewStyle => ({
  position: 'absolute',
  left: (x - share / 2) * side,
  top: (y - share / 2) * side,
  width: share * side,
  height: share * side,
});

/** A world's backdrop with the companion in it. `children` stand in its slots. */
export function Scene({ world, side, children }: { world: World; side: number; children: ReactNode }): ReactElement {
  const look = useCompanion(useActiveCompanion());
  return (
    <View testID={`scene-${world.id}`} style={{ width: side, height: side }}>
      <Art source={WORLD_ART[world.id]} size={side} style={styles.backdrop} />
      <View accessible role="img" aria-label={look.label} style={around(world.companion, COMPANION_SPOT_SIZE, side)}>
        <Breathing>
          <CompanionArt look={look} size={COMPANION_SPOT_SIZE * side} />
        </Breathing>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { borderRadius: RADIUS.sheet, overflow: 'hidden' } });
