import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Art } from '@/components/ui/Art';
import { Chip } from '@/components/ui/Chip';
import { LiveText } from '@/components/ui/LiveText';
import { DECORATION_ART } from '@/constants/art';
import { SLOT_SIZE, type World } from '@/constants/catalogue';
import type { Decoration } from '@/constants/decorations';
import { SIZE, SPACE } from '@/constants/theme';
import { type Layout, ownedIn, rugUnder } from '@/domain/world/world';
import { useT } from '@/hooks/useT';
import { useProfile } from '@/store/records/recordStore';
import { moveDecoration } from '@/store/world/world';

import { Draggable } from './Draggable';
import { around, Placed, Scene, useSceneSide } from './Scene';
import { Tray } from './Tray';
import { type Carrying, useDecorationDrag } from './useDecorationDrag';

const LEAST_TRAY_WIDTH = 280;

function Carried({ carrying: { carried, point }, size }: { carrying: Carrying; size: number }): ReactElement {
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: point.get().x - size / 2 }, { translateY: point.get().y - size / 2 }],
  }));
  return (
    <Animated.View style={[styles.carried, following]}>
      {carried && <Art source={DECORATION_ART[carried.id]} size={size} />}
    </Animated.View>
  );
}

export function WorldEditor({ world, layout }: { world: World; layout: Layout }): ReactElement {
  const t = useT();
  const side = useSceneSide();
  const scene = useRef<View>(null);
  const [chosen, setChosen] = useState<Decoration | null>(null);
  const carrying = useDecorationDrag(world, scene, side, () => setChosen(null));
  const profile = useProfile((whole) => whole);
  const putAway = ownedIn(profile, world.id).filter((decoration) => !layout.includes(decoration));
  const nameOf = ({ id }: Decoration): string => t(`catalogue.decorations.${id}`);

  function send(decoration: Decoration, slot: number | null): void {
    moveDecoration(decoration, slot);
    setChosen(null);
  }

  /** A second tap on a chosen thing reaches the rug under it. */
  function tapSpot(slot: number, decoration: Decoration | null, rug: Decoration | null): void {
    if (!chosen) setChosen(decoration);
    else if (chosen === decoration && rug && rug !== chosen) setChosen(rug);
    else send(chosen, slot);
  }

  const spots = world.slots
    .filter(({ kind }) => kind !== 'rug')
    .map((_, slot) => {
      const [top, rug] = [layout[slot], rugUnder(world, layout, slot)];
      return { top, rug, decoration: top ?? rug };
    });

  return (
    <ScrollView scrollEnabled={!carrying.carried} contentContainerStyle={styles.editor}>
      <View ref={scene} collapsable={false} style={styles.scene}>
        <Scene world={world} side={side}>
          {spots.map(
            ({ top, rug }, slot) =>
              top &&
              rug && <Placed key={rug.id} decoration={rug} slot={{ ...world.slots[slot], kind: 'rug' }} side={side} />,
          )}
          {spots.map(({ decoration, rug }, slot) => (
            <Draggable
              key={slot}
              testID={`slot-${slot}`}
              aria-label={
                decoration
                  ? t('world.edit.fullSlot', { slot: slot + 1, name: nameOf(decoration) })
                  : t('world.edit.emptySlot', { slot: slot + 1 })
              }
              decoration={decoration}
              size={SLOT_SIZE * side}
              chosen={decoration !== null && decoration === chosen}
              carrying={carrying}
              style={around(world.slots[slot], SLOT_SIZE, side)}
              onPress={() => tapSpot(slot, decoration, rug)}
            />
          ))}
        </Scene>
        <Carried carrying={carrying} size={SLOT_SIZE * side * 1.2} />
      </View>
      <View style={styles.help}>
        <LiveText variant="detail" tone={chosen ? 'accent' : 'muted'} style={styles.words}>
          {t(chosen ? 'world.edit.chosen' : 'world.edit.hint')}
        </LiveText>
        {chosen && layout.includes(chosen) && (
          <Chip
            testID="put-away"
            icon="archive-outline"
            label={t('world.edit.putAway')}
            onPress={() => send(chosen, null)}
          />
        )}
      </View>
      <Tray decorations={putAway} width={Math.max(side, LEAST_TRAY_WIDTH)}>
        {(decoration, size) => (
          <Draggable
            key={decoration.id}
            inTray
            testID={`tray-${decoration.id}`}
            aria-label={nameOf(decoration)}
            decoration={decoration}
            size={size}
            chosen={decoration === chosen}
            carrying={carrying}
            onPress={() => setChosen(decoration === chosen ? null : decoration)}
          />
        )}
      </Tray>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.s, gap: SPACE.s },
  scene: { alignSelf: 'center', zIndex: 1 },
  carried: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  help: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: SIZE.target },
  words: { flex: 1 },
});
