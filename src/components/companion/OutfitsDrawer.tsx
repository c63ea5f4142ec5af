import type { ReactElement } from 'react';

import { openPlus } from '@/components/plus/openPlus';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { PictureChoice } from '@/components/ui/PictureChoice';
import { Sheet } from '@/components/ui/Sheet';
import { OUTFITS, type OutfitId } from '@/constants/catalogue';
import { changeCompanion } from '@/domain/profile/profile';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { haptic } from '@/services/platform/haptics';
import { dispatch, usePlus } from '@/store/records/recordStore';

import { CompanionArt } from './CompanionArt';

const outfitIds = (rare: boolean): OutfitId[] => OUTFITS.filter((outfit) => outfit.rare === rare).map(({ id }) => id);

export function OutfitsDrawer({ look, onClose }: { look: CompanionLook; onClose(): void }): ReactElement {
  const t = useT();
  const plus = usePlus();

  function wear(outfitId: OutfitId | null): void {
    // A rare outfit that waits for Plus shows as none, and tapping that must not take it off.
    if (outfitId === look.outfitId) return;
    dispatch((context) => changeCompanion(context, look.id, { outfitId }));
    haptic('light');
  }

  function offerPlus(): void {
    onClose();
    openPlus();
  }

  const choice = (outfitId: OutfitId | null, locked: boolean): ReactElement => (
    <PictureChoice
      key={outfitId ?? 'none'}
      testID={`outfit-${outfitId ?? 'none'}`}
      name={outfitId ? t(`catalogue.outfits.${outfitId}`) : t('companion.noOutfit')}
      selected={outfitId === look.outfitId}
      locked={locked}
      onPress={locked ? offerPlus : () => wear(outfitId)}
    >
      <CompanionArt look={{ ...look, outfitId }} mood={outfitId === look.outfitId ? 'glad' : 'calm'} size={72} />
    </PictureChoice>
  );

  return (
    <Sheet title={t('companion.outfits')} onClose={onClose}>
      <Grid label={t('companion.freeOutfits')} columns={3}>
        {[null, ...outfitIds(false)].map((id) => choice(id, false))}
      </Grid>
      <Grid label={t('companion.rareOutfits')} columns={3}>
        {outfitIds(true).map((id) => choice(id, !plus))}
      </Grid>
      <Button testID="outfits-done" kind="soft" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
