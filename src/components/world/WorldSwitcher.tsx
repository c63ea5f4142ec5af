import type { ReactElement } from 'react';

import { openPlus } from '@/components/plus/openPlus';
import { Grid } from '@/components/ui/Grid';
import { PictureChoice } from '@/components/ui/PictureChoice';
import { WORLDS, type WorldId } from '@/constants/catalogue';
import { canDecorate, layoutOf } from '@/domain/world/world';
import { useT } from '@/hooks/useT';
import { useRecords, usePlus, useProfile } from '@/store/records/recordStore';
import { useWorldId, visitWorld } from '@/store/world/world';

import { WorldThumb } from './WorldThumb';

function WorldChoice({ id }: { id: WorldId }): ReactElement {
  const t = useT();
  const selected = useWorldId() === id;
  const locked = !canDecorate(id, usePlus());
  const hadPlus = useRecords(({ device }) => device.entitlement.productId !== null);
  // Plus is never synced, so on another device only the decorations tell that this world was lived in.
  const decorated = useProfile((profile) => layoutOf(profile, id).some(Boolean));
  const visit = (): void => visitWorld(id);
  return (
    <PictureChoice
      testID={`world-${id}`}
      name={t(`catalogue.worlds.${id}`)}
      selected={selected}
      locked={locked}
      onPress={locked && !hadPlus && !decorated ? () => openPlus('worlds', visit) : visit}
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
