export const COMPANION_IDS = ['blossom', 'cat', 'capybara', 'bunny'] as const;
export type CompanionId = (typeof COMPANION_IDS)[number];

export const STAGES = ['baby', 'young', 'grown', 'special'] as const;
export type Stage = (typeof STAGES)[number];

export const OUTFITS = [
  { id: 'bow', rare: false, price: 0 },
  { id: 'scarf', rare: false, price: 0 },
  { id: 'glasses', rare: false, price: 0 },
  { id: 'sun-hat', rare: false, price: 0 },
  { id: 'star-clip', rare: false, price: 50 },
  { id: 'bandana', rare: false, price: 80 },
  { id: 'beanie', rare: false, price: 110 },
  { id: 'bow-tie', rare: false, price: 140 },
  { id: 'party-hat', rare: false, price: 170 },
  { id: 'beret', rare: false, price: 200 },
  { id: 'flower-crown', rare: true, price: 0 },
  { id: 'wizard-hat', rare: true, price: 0 },
  { id: 'crown', rare: true, price: 0 },
] as const;
export type Outfit = (typeof OUTFITS)[number];
export type OutfitId = Outfit['id'];

/** A centre, as fractions of the square scene. */
export type ScenePoint = { readonly x: number; readonly y: number };

/** Sides of a slot and of the companion's spot, as fractions of the scene. */
export const SLOT_SIZE = 0.22;
export const COMPANION_SPOT_SIZE = 0.26;

/** A rug lies in a slot of its own, under whatever stands on the floor there. */
export type Slot = ScenePoint & { readonly kind: 'floor' | 'ledge' | 'rug' };

const row = (kind: Slot['kind'], y: number, xs: number[]): Slot[] => xs.map((x) => ({ kind, x, y }));
const MIDDLE = [0.38, 0.62];
const SIDES = [0.14, 0.86];

// Placements are stored by index, so slots may be added at the end but never reordered.
const FRONT = row('floor', 0.87, [...MIDDLE, ...SIDES]);
const RUGS = row('rug', 0.87, [...MIDDLE, ...SIDES]);
const GROUND = [...FRONT, ...row('floor', 0.63, SIDES), ...RUGS];
const GROUND_AND_LEDGES = [...FRONT, ...row('floor', 0.63, SIDES), ...row('ledge', 0.37, SIDES), ...RUGS];
const ROOM = [
  ...FRONT,
  ...row('ledge', 0.6, SIDES),
  ...row('ledge', 0.37, [...MIDDLE, ...SIDES]),
  ...row('ledge', 0.14, SIDES),
  ...RUGS,
];

export type WorldId = 'bedroom' | 'garden' | 'forest' | 'seaside' | 'onsen' | 'starlight';
export type World = {
  readonly id: WorldId;
  readonly premium: boolean;
  readonly slots: readonly Slot[];
  readonly companion: ScenePoint;
};

export const WORLDS: readonly World[] = [
  { id: 'bedroom', premium: false, slots: ROOM, companion: { x: 0.5, y: 0.61 } },
  { id: 'garden', premium: true, slots: GROUND_AND_LEDGES, companion: { x: 0.5, y: 0.62 } },
  { id: 'forest', premium: true, slots: GROUND_AND_LEDGES, companion: { x: 0.5, y: 0.62 } },
  { id: 'seaside', premium: true, slots: GROUND, companion: { x: 0.5, y: 0.62 } },
  { id: 'onsen', premium: true, slots: GROUND, companion: { x: 0.5, y: 0.62 } },
  { id: 'starlight', premium: true, slots: GROUND_AND_LEDGES, companion: { x: 0.5, y: 0.62 } },
];
