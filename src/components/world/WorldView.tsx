import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlus } from '@/components/plus/openPlus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Scroll } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/SideBySide';
import { Text } from '@/components/ui/Text';
import type { World } from '@/constants/catalogue';
import type { Layout } from '@/domain/world/world';
import { useT } from '@/hooks/useT';

import { Placed, Scene, useSceneSide } from './Scene';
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
          {/* Rugs have the last slots, and are drawn first. */}
          {layout
            .map(
              (decoration, slot) =>
                decoration && (
                  <Placed key={decoration.id} decoration={decoration} slot={world.slots[slot]} side={side} />
                ),
            )
            .reverse()}
        </Scene>
      </View>
      {locked ? (
        <Card testID="world-locked">
          <Text tone="muted">{t('world.locked')}</Text>
          <Button
            testID="world-unlock"
            kind="soft"
            icon="lock-closed"
            label={t('world.seePlus')}
            onPress={() => openPlus('worlds')}
          />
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
