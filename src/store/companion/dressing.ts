import type { CompanionId, OutfitId } from '@/constants/catalogue';
import { changeCompanion } from '@/domain/profile/profile';
import { haptic } from '@/services/platform/haptics';
import { dispatch } from '@/store/records/recordStore';

export function dress(companionId: CompanionId, outfitId: OutfitId | null): void {
  dispatch((context) => changeCompanion(context, companionId, { outfitId }));
  haptic('light');
}
