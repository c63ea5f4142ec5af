import { type CompanionId, type OutfitId, OUTFITS, type Stage } from '@/constants/catalogue';
import { stageOf } from '@/domain/companion/growth';
import { owns } from '@/domain/world/shop';
import { usePlus, useProfile, useRecords } from '@/store/records/recordStore';

import { useT } from './useT';

export interface CompanionLook {
  id: CompanionId;
  stage: Stage;
  /** What it wears now. A rare outfit stays stored without Plus, unworn. */
  outfitId: OutfitId | null;
  name: string;
  /** Its name, kind and stage, for screen readers. */
  label: string;
}

export const useXp = (id: CompanionId): number => useRecords(({ data }) => data.totals.xp[id] ?? 0);

export function useCompanion(id: CompanionId): CompanionLook {
  const t = useT();
  const plus = usePlus();
  const stage = useRecords(({ data }) => stageOf(data.totals.xp[id] ?? 0));
  const stored = useProfile(({ companions }) => companions[id]);
  const outfit = useProfile((profile) =>
    OUTFITS.find((each) => each.id === stored?.outfitId && (each.rare ? plus : owns(profile, each))),
  );
  const kind = t(`common.kinds.${id}`);
  const name = stored?.nickname || kind;
  const label = t('common.companionLabel', { name, kind, stage: t(`common.stages.${stage}`) });
  return { id, stage, outfitId: outfit?.id ?? null, name, label };
}
