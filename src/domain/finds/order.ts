import {
  FIND_COUNT,
  FIND_SETS,
  FINDS_PER_SET,
  FLOWERS,
  type FindId,
  type FindSet,
  type FlowerId,
} from '@/constants/finds/sets';

/** `place` counts from 1, within the set or within the meadow. */
export type FindEntry = { id: FindId; set: FindSet; place: number } | { id: FlowerId; set: null; place: number };

/** The find at an index of the fixed order. Past the last set they are the meadow's flowers, without end. */
export function findAt(index: number): FindEntry {
  const flower = index - FIND_COUNT;
  if (flower >= 0) return { id: FLOWERS[flower % FLOWERS.length], set: null, place: flower + 1 };
  const set = FIND_SETS[Math.floor(index / FINDS_PER_SET)];
  return { id: set.finds[index % FINDS_PER_SET], set, place: (index % FINDS_PER_SET) + 1 };
}

export const firstIndexOf = (set: FindSet): number => FIND_SETS.indexOf(set) * FINDS_PER_SET;

/** The set that the next find belongs to, then the earlier ones. Later sets stay a surprise. */
export const setsInAlbum = (brought: number): FindSet[] =>
  FIND_SETS.filter((set) => firstIndexOf(set) <= brought).reverse();
