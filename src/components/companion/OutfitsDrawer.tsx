import type { ReactElement } from 'react';

import { openPlus } from '@/components/plus/openPlus';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { PictureChoice } from '@/components/ui/PictureChoice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type OutfitId, OUTFITS } from '@/constants/catalogue';
import { owns } from '@/domain/world/shop';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useT } from '@/hooks/useT';
import { dress } from '@/store/companion/dressing';
import { usePlus, useProfile } from '@/store/records/recordStore';

import { CompanionArt } from './CompanionArt';

interface Props {
  look: CompanionLook;
  /** It stays below the companion, which is seen trying each outfit on. */
  below: number;
  onDressed(): void;
  onClose(): void;
}

export function OutfitsDrawer({ look, below, onDressed, onClose }: Props): ReactElement {
  const t = useT();
  const plus = usePlus();
  const profile = useProfile((whole) => whole);
  const outfitIds = (rare: boolean): OutfitId[] =>
    OUTFITS.filter((outfit) => outfit.rare === rare && owns(profile, outfit)).map(({ id }) => id);

  function wear(outfitId: OutfitId | null): void {
    // A rare outfit that waits for Plus shows as none, and tapping that must not take it off.
    if (outfitId === look.outfitId) return;
    dress(look.id, outfitId);
    onDressed();
  }

  function offerPlus(outfitId: OutfitId | null): void {
    onClose();
    openPlus('outfits', () => wear(outfitId));
  }

  const choice = (outfitId: OutfitId | null, locked: boolean): ReactElement => (
    <PictureChoice
      key={outfitId ?? 'none'}
      testID={`outfit-${outfitId ?? 'none'}`}
      name={outfitId ? t(`catalogue.outfits.${outfitId}`) : t('companion.noOutfit')}
      selected={outfitId === look.outfitId}
      locked={locked}
      onPress={() => (locked ? offerPlus(outfitId) : wear(outfitId))}
    >
      <CompanionArt look={{ ...look, outfitId }} mood={outfitId === look.outfitId ? 'glad' : 'calm'} size={72} />
    </PictureChoice>
  );

  return (
    <Sheet below={below} title={t('companion.outfits')} onClose={onClose}>
      <Grid label={t('companion.freeOutfits')} columns={3}>
        {[null, ...outfitIds(false)].map((id) => choice(id, false))}
      </Grid>
      <Text variant="detail" tone="muted" centred>
        {t('companion.moreInShop')}
      </Text>
      <Grid label={t('companion.rareOutfits')} columns={3}>
        {outfitIds(true).map((id) => choice(id, !plus))}
      </Grid>
      <Button testID="outfits-done" kind="soft" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
