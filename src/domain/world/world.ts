import { type Decoration, DECORATIONS, type ScenePoint, type World, type WorldId, WORLDS } from '@/constants/catalogue';
import { type Profile, profileOf } from '@/domain/profile/profile';
import type { Context } from '@/domain/records/data';
import { put } from '@/domain/records/writing';
import { charge } from '@/domain/rewards/spending';
import { balanceOf } from '@/domain/rewards/totals';
import type { AnyRecord } from '@/types/records';

/** What stands in each slot of a world. */
export type Layout = (Decoration | null)[];

export const worldOf = (id: WorldId): World => WORLDS.find((world) => world.id === id) ?? WORLDS[0];

export const decorationsOf = (worldId: WorldId): Decoration[] =>
  DECORATIONS.filter((decoration) => decoration.worldId === worldId);

export const canDecorate = (worldId: WorldId, plus: boolean): boolean => plus || !worldOf(worldId).premium;

export const owns = ({ purchases }: Profile, { id, included }: Decoration): boolean =>
  included || purchases.some(({ decorationId }) => decorationId === id);

export const ownedIn = (profile: Profile, worldId: WorldId): Decoration[] =>
  decorationsOf(worldId).filter((decoration) => owns(profile, decoration));

function claimOf({ placements }: Profile, decoration: Decoration): { slot: number | null; updatedAt: number } {
  const stored = placements.find(({ decorationId }) => decorationId === decoration.id);
  return stored ?? { slot: decoration.startSlot ?? null, updatedAt: 0 };
}

/** Two devices can fill the same slot. The later one keeps it, and the other takes a free slot if there is one. */
export function layoutOf(profile: Profile, worldId: WorldId): Layout {
  const layout: Layout = worldOf(worldId).slots.map(() => null);
  const claims = ownedIn(profile, worldId)
    .map((decoration) => ({ decoration, ...claimOf(profile, decoration) }))
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const displaced: Decoration[] = [];
  for (const { decoration, slot } of claims) {
    if (slot === null) continue;
    if (layout[slot] === null) layout[slot] = decoration;
    else displaced.push(decoration);
  }
  return layout.map((decoration) => decoration ?? displaced.shift() ?? null);
}

/** Moves a decoration to a slot, swapping with what is there, or with null puts it away. */
export function arrange(context: Context, decoration: Decoration, slot: number | null): AnyRecord[] {
  const profile = profileOf(context.data);
  if (!owns(profile, decoration)) return [];
  const layout = layoutOf(profile, decoration.worldId);
  const from = layout.indexOf(decoration);
  if (from >= 0) layout[from] = slot === null ? null : layout[slot];
  if (slot !== null) layout[slot] = decoration;
  return ownedIn(profile, decoration.worldId).flatMap((owned) => {
    const now = layout.includes(owned) ? layout.indexOf(owned) : null;
    if (now === claimOf(profile, owned).slot) return [];
    return put(context, { type: 'placement', id: `placement:${owned.id}`, decorationId: owned.id, slot: now });
  });
}

export const coinsShort = ({ data }: Context, { price }: Decoration): number =>
  Math.max(0, price - balanceOf(data.totals));

export function buy(context: Context, decoration: Decoration): AnyRecord[] {
  if (owns(profileOf(context.data), decoration) || coinsShort(context, decoration) > 0) return [];
  const { id, price } = decoration;
  return [put(context, { type: 'purchase', id: `purchase:${id}`, decorationId: id, ...charge(context, price) })];
}

/** The slot nearest to a point of the scene, or null for a point outside it. */
export function slotNear({ slots }: World, { x, y }: ScenePoint): number | null {
  if (x < 0 || x > 1 || y < 0 || y > 1) return null;
  const distances = slots.map((slot) => Math.hypot(slot.x - x, slot.y - y));
  return distances.indexOf(Math.min(...distances));
}
