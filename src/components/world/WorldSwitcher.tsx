import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openPlus } from '@/components/plus/openPlus';
import { Art } from '@/components/ui/Art';
import { PictureChoice } from '@/components/ui/PictureChoice';
import { Grid } from '@/components/ui/Grid';
import { WORLD_ART } from '@/constants/art';
import { WORLDS, type WorldId } from '@/constants/catalogue';
import { RADIUS } from '@/constants/theme';
import { canDecorate, layoutOf } from '@/domain/world';
import { useT } from '@/hooks/useT';
import { useEngine, usePlus, useProfile } from '@/store/app';
import { useWorldId, visitWorld } from '@/store/world';

export function WorldThumb({ id, size }: { id: WorldId; size: number }): ReactElement {
  return <Art source={WORLD_ART[id]} size={size} style={styles.thumb} />;
}

function WorldChoice({ id }: { id: WorldId }): ReactElement {
  const t = useT();
  const selected = useWorldId() === id;
  const locked = !canDecorate(id, usePlus());
  const hadPlus = useEngine(({ device }) => device.entitlement.productId !== null);
  // Plus is never synced, so on another device only the decorations tell that this world was lived in.
  const decorated = useProfile((profile) => layoutOf(profile, id).some(Boolean));
  return (
    <PictureChoice
      testID={`world-${id}`}
      name={t(`catalogue.worlds.${id}`)}
      selected={selected}
      locked={locked}
      onPress={locked && !hadPlus && !decorated ? openPlus : () => visitWorld(id)}
    >
      <WorldThumb id={id} size={72} />
    </PictureChoice>
  );
}

export function WorldSwitcher(): ReactElement {
  const t = useT();
  return (
    <Grid label={t('world.worlds')} columns={3}>
      {WORLDS.map(({ id }) => (
        <WorldChoice key={id} id={id} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ thumb: { borderRadius: RADIUS.m, overflow: 'hidden' } });
