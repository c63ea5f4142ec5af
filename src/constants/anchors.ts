import type { CompanionId, OutfitId, Stage } from './catalogue';

/** Top-left corner and side of an outfit, as fractions of the companion's square. */
export function outfitPlace(
  companionId: CompanionId,
  stage: Stage,
  outfitId: OutfitId,
): { x: number; y: number; size: number } {
  return { x: 0.3, y: 0.2, size: 0.4 };
}
