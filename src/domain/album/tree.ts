import { BLOSSOM_SPOTS } from '@/constants/finds/scenery';

export interface Tier {
  part: keyof typeof BLOSSOM_SPOTS;
  /** `index` counts moments from the oldest. */
  blossoms: { index: number; x: number; y: number }[];
}

/** The newest moments are in the crown, and the tree grows a bough below it whenever it needs the room. */
export function treeOf(count: number, maxBoughs: number): { tiers: Tier[]; hasOlder: boolean } {
  const tiers: Tier[] = [];
  let left = count;
  do {
    const part = tiers.length === 0 ? 'crown' : 'bough';
    const blossoms = BLOSSOM_SPOTS[part].slice(0, left).map(([x, y], spot) => ({ index: left - 1 - spot, x, y }));
    tiers.push({ part, blossoms });
    left -= blossoms.length;
  } while (left > 0 && tiers.length <= maxBoughs);
  return { tiers, hasOlder: left > 0 };
}
