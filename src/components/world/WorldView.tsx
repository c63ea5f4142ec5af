import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlus } from '@/components/plus/openPlus';
import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Scroll } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/SideBySide';
import { Text } from '@/components/ui/Text';
import { DECORATION_ART } from '@/constants/art';
import { SLOT_SIZE, type World } from '@/constants/catalogue';
import type { Layout } from '@/domain/world/world';
import { useT } from '@/hooks/useT';

import { around, Scene, useSceneSide } from './Scene';
import { WorldSwitcher } from './WorldSwitcher';

interface Props {
  world: World;
  layout: Layout;
  locked: boolean;
  onEdit(): void;
}

export function WorldView({ world, layout, locked, onEdit }: Props): ReactElement {
  const t = useT();
  const side = useSceneSide();
  return (
    // The key scrolls back up to a newly chosen world.
    <Scroll key={world.id}>
      <View style={styles.centred}>
        <Scene world={world} side={side}>
          {layout.map(
            (decoration, slot) =>
              decoration && (
                <View
                  key={decoration.id}
                  testID={`placed-${decoration.id}`}
                  accessible
                  role="img"
                  aria-label={t(`catalogue.decorations.${decoration.id}`)}
                  style={around(world.slots[slot], SLOT_SIZE, side)}
                >
                  <Art source={DECORATION_ART[decoration.id]} size={SLOT_SIZE * side} />
                </View>
              ),
          )}
        </Scene>
      </View>
      {locked ? (
        <Card testID="world-locked">
          <Text tone="muted">{t('world.locked')}</Text>
          <Button testID="world-unlock" kind="soft" icon="lock-closed" label={t('world.seePlus')} onPress={openPlus} />
        </Card>
      ) : (
        <SideBySide>
          <Button testID="world-edit" icon="color-wand-outline" label={t('world.decorate')} onPress={onEdit} />
          <Button
            testID="open-shop"
            kind="soft"
            icon="bag-handle-outline"
            label={t('world.shop.title')}
            onPress={() => router.navigate('/shop')}
          />
        </SideBySide>
      )}
      <WorldSwitcher />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
});
