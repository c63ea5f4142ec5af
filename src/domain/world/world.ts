import { type ScenePoint, type World, type WorldId, WORLDS } from '@/constants/catalogue';
import { type Decoration, DECORATIONS } from '@/constants/decorations';
import { type Profile, profileOf } from '@/domain/profile/profile';
import type { Context } from '@/domain/records/data';
import { newestStamp } from '@/domain/records/versions';
import { put } from '@/domain/records/writing';
import type { AnyRecord } from '@/types/records';

import { owns } from './shop';

/** What stands in each slot of a world. */
export type Layout = (Decoration | null)[];

export const worldOf = (id: WorldId): World => WORLDS.find((world) => world.id === id) ?? WORLDS[0];

export const decorationsOf = (worldId: WorldId): Decoration[] =>
  DECORATIONS.filter((decoration) => decoration.worldId === worldId);

export const canDecorate = (worldId: WorldId, plus: boolean): boolean => plus || !worldOf(worldId).premium;

export const ownedIn = (profile: Profile, worldId: WorldId): Decoration[] =>
  decorationsOf(worldId).filter((decoration) => owns(profile, decoration));

function claimOf({ placements }: Profile, decoration: Decoration): { slot: number | null; stamp: number } {
  const stored = placements.find(({ decorationId }) => decorationId === decoration.id);
  return stored ? { slot: stored.slot, stamp: newestStamp(stored) } : { slot: decoration.startSlot ?? null, stamp: 0 };
}

const isRug = ({ category }: Decoration): boolean => category === 'rugs';

function nearest({ slots }: World, { x, y }: ScenePoint, forRug: boolean): number {
  const distances = slots.map((slot) =>
    (slot.kind === 'rug') === forRug ? Math.hypot(slot.x - x, slot.y - y) : Infinity,
  );
  return distances.indexOf(Math.min(...distances));
}

/** Where a thing goes when it is put in a slot. A rug slides to the nearest place on the floor, under whatever is there. */
const slotFor = (world: World, decoration: Decoration, slot: number): number =>
  world.slots[slot] ? nearest(world, world.slots[slot], isRug(decoration)) : slot;

/** The first free slot that suits a thing. Small things take a ledge while there is one, and leave the floor to large ones. */
export function freeSlotFor(layout: Layout, decoration: Decoration): number | null {
  const { slots } = worldOf(decoration.worldId);
  const needsFloor = decoration.large || decoration.category === 'cushions';
  const kinds = isRug(decoration) ? ['rug'] : needsFloor ? ['floor'] : ['ledge', 'floor'];
  const free = kinds.map((kind) => slots.findIndex((slot, index) => slot.kind === kind && layout[index] === null));
  return free.find((index) => index >= 0) ?? null;
}

/** Two devices can fill the same slot. The later one keeps it, and the other takes a free slot if there is one. */
export function layoutOf(profile: Profile, worldId: WorldId): Layout {
  const world = worldOf(worldId);
  const layout: Layout = world.slots.map(() => null);
  const claims = ownedIn(profile, worldId)
    .map((decoration) => ({ decoration, ...claimOf(profile, decoration) }))
    .sort((a, b) => b.stamp - a.stamp);
  const displaced: Decoration[] = [];
  for (const { decoration, slot } of claims) {
    if (slot === null) continue;
    const place = slotFor(world, decoration, slot);
    if (layout[place] === null) layout[place] = decoration;
    else displaced.push(decoration);
  }
  for (const decoration of displaced) {
    const anywhere = world.slots.findIndex(
      ({ kind }, index) => (kind === 'rug') === isRug(decoration) && !layout[index],
    );
    const place = freeSlotFor(layout, decoration) ?? anywhere;
    if (place >= 0) layout[place] = decoration;
  }
  return layout;
}

/** Moves a decoration to a slot, swapping with what is there, or with null puts it away. */
export function arrange(context: Context, decoration: Decoration, to: number | null): AnyRecord[] {
  const slot = to === null ? null : slotFor(worldOf(decoration.worldId), decoration, to);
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

/** The slot nearest to a point of the scene, or null for a point outside it. */
export const slotNear = (world: World, point: ScenePoint): number | null =>
  point.x < 0 || point.x > 1 || point.y < 0 || point.y > 1 ? null : nearest(world, point, false);

/** The rug that lies under a slot. */
export function rugUnder({ slots }: World, layout: Layout, slot: number): Decoration | null {
  const { x, y } = slots[slot];
  return layout[slots.findIndex((other) => other.kind === 'rug' && other.x === x && other.y === y)] ?? null;
}
