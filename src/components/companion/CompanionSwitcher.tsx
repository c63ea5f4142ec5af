import type { ReactElement } from 'react';

import { openPlus } from '@/components/plus/openPlus';
import { Grid } from '@/components/ui/Grid';
import { PictureChoice } from '@/components/ui/PictureChoice';
import { COMPANION_IDS, type CompanionId } from '@/constants/catalogue';
import { useCompanion, useXp } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { setSetting, useActiveCompanion, usePlus } from '@/store/records/recordStore';

import { CompanionArt } from './CompanionArt';

function Friend({ id }: { id: CompanionId }): ReactElement {
  const t = useT();
  const look = useCompanion(id);
  const xp = useXp(id);
  const active = useActiveCompanion() === id;
  const locked = !usePlus() && id !== 'blossom';
  const choose = (): void => setSetting('activeCompanion', id);
  return (
    <PictureChoice
      testID={`choose-${id}`}
      name={look.name}
      detail={locked && xp === 0 ? undefined : t('common.xp', { count: xp })}
      selected={active}
      locked={locked}
      // Without Plus the blossom only stands in, and tapping it must not forget who comes back.
      onPress={() => (locked ? openPlus('companions', choose) : active || choose())}
    >
      <CompanionArt look={look} mood={active ? 'glad' : 'calm'} size={84} />
    </PictureChoice>
  );
}

export function CompanionSwitcher(): ReactElement {
  const t = useT();
  return (
    <Grid label={t('companion.friends')} columns={2}>
      {COMPANION_IDS.map((id) => (
        <Friend key={id} id={id} />
      ))}
    </Grid>
  );
}
