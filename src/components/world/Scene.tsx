import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Breathing } from '@/components/companion/Breathing';
import { LivingCompanion } from '@/components/companion/LivingCompanion';
import { Art } from '@/components/ui/Art';
import { DECORATION_ART, WORLD_ART } from '@/constants/art';
import { COMPANION_SPOT_SIZE, type ScenePoint, type Slot, SLOT_SIZE, type World } from '@/constants/catalogue';
import type { Decoration } from '@/constants/decorations';
import { FURNITURE_ART, STYLE_ART, WINDOW_ART } from '@/constants/roomArt';
import { ROOM_PARTS, WINDOW } from '@/constants/roomStyles';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { dayPartOf, seasonOf } from '@/domain/time/surroundings';
import { styleInUse } from '@/domain/world/shop';
import { useCompanion } from '@/hooks/useCompanion';
import { usePresentMinute } from '@/hooks/usePresentMinute';
import { useT } from '@/hooks/useT';
import { useActiveCompanion, useProfile } from '@/store/records/recordStore';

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

/** The user's wallpaper, floor and bedding, and the window as it is at this hour and season. */
function Bedroom({ side }: { side: number }): ReactElement {
  const profile = useProfile((whole) => whole);
  const now = usePresentMinute();
  const [wallpaper, floor, bedding] = ROOM_PARTS.map((part) => STYLE_ART[styleInUse(profile, part).id].layer);
  return (
    <>
      <Art source={wallpaper} size={side} />
      <Art source={floor} size={side} style={styles.layer} />
      <View style={around(WINDOW, WINDOW.share, side)}>
        <Art source={WINDOW_ART[seasonOf(now)][dayPartOf(now)]} size={WINDOW.share * side} />
      </View>
      <Art source={FURNITURE_ART} size={side} style={styles.layer} />
      <Art source={bedding} size={side} style={styles.layer} />
    </>
  );
}

/** A rug is drawn wider than its slot, so that it shows around whatever stands on it. */
const RUG_SIZE = 1.3 * SLOT_SIZE;

/** A decoration in its slot. */
export function Placed({ decoration, slot, side }: { decoration: Decoration; slot: Slot; side: number }): ReactElement {
  const t = useT();
  const isRug = slot.kind === 'rug';
  const share = isRug ? RUG_SIZE : SLOT_SIZE;
  const centre = isRug ? { x: slot.x, y: 1.015 - share / 2 } : slot;
  return (
    <View
      testID={`placed-${decoration.id}`}
      accessible
      role="img"
      aria-label={t(`catalogue.decorations.${decoration.id}`)}
      style={around(centre, share, side)}
    >
      <Art source={DECORATION_ART[decoration.id]} size={share * side} />
    </View>
  );
}

/** A world's backdrop with the companion in it. `children` stand in its slots. */
export function Scene({ world, side, children }: { world: World; side: number; children: ReactNode }): ReactElement {
  const look = useCompanion(useActiveCompanion());
  return (
    <View testID={`scene-${world.id}`} style={{ width: side, height: side }}>
      <View style={styles.backdrop}>
        {world.id === 'bedroom' ? <Bedroom side={side} /> : <Art source={WORLD_ART[world.id]} size={side} />}
      </View>
      <View accessible role="img" aria-label={look.label} style={around(world.companion, COMPANION_SPOT_SIZE, side)}>
        <Breathing>
          <LivingCompanion look={look} size={COMPANION_SPOT_SIZE * side} />
        </Breathing>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  backdrop: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
