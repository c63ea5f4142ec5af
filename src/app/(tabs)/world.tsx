import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoinCounter } from '@/components/rewards/Counters';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { WorldEditor } from '@/components/world/WorldEditor';
import { WorldView } from '@/components/world/WorldView';
import { SPACE } from '@/constants/theme';
import { canDecorate, layoutOf, worldOf } from '@/domain/world/world';
import { useT } from '@/hooks/useT';
import { usePlus, useProfile } from '@/store/records/recordStore';
import { useWorldId } from '@/store/world/world';

export default function World(): ReactElement {
  const t = useT();
  const world = worldOf(useWorldId());
  const profile = useProfile((whole) => whole);
  const layout = layoutOf(profile, world.id);
  const locked = !canDecorate(world.id, usePlus());
  const [editing, setEditing] = useState(false);
  if (editing && locked) setEditing(false);

  return (
    <Screen
      header={
        <Header title={t(`catalogue.worlds.${world.id}`)}>
          <View style={styles.end}>
            {editing ? (
              <Chip testID="world-done" icon="checkmark" label={t('common.done')} onPress={() => setEditing(false)} />
            ) : (
              <CoinCounter testID="world-coins" />
            )}
          </View>
        </Header>
      }
    >
      {editing ? (
        <WorldEditor world={world} layout={layout} />
      ) : (
        <WorldView world={world} layout={layout} locked={locked} onEdit={() => setEditing(true)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { marginRight: SPACE.s } });
