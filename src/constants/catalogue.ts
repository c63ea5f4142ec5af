export const COMPANION_IDS = ['blossom', 'cat', 'capybara', 'bunny'] as const;
export type CompanionId = (typeof COMPANION_IDS)[number];

export const STAGES = ['baby', 'young', 'grown', 'special'] as const;
export type Stage = (typeof STAGES)[number];

export const OUTFITS = [
  { id: 'bow', rare: false },
  { id: 'scarf', rare: false },
  { id: 'glasses', rare: false },
  { id: 'sun-hat', rare: false },
  { id: 'flower-crown', rare: true },
  { id: 'wizard-hat', rare: true },
  { id: 'crown', rare: true },
] as const;
export type OutfitId = (typeof OUTFITS)[number]['id'];

/** A centre, as fractions of the square scene. */
export type ScenePoint = { readonly x: number; readonly y: number };

/** Sides of a slot and of the companion's spot, as fractions of the scene. */
export const SLOT_SIZE = 0.22;
export const COMPANION_SPOT_SIZE = 0.26;

const row = (y: number, xs: number[]): ScenePoint[] => xs.map((x) => ({ x, y }));
const MIDDLE = [0.38, 0.62];
const SIDES = [0.14, 0.86];

// Placements are stored by index, so slots may be added but never reordered.
// The floor comes first, so that a rug placed from the shop lands there.
const FRONT = row(0.87, [...MIDDLE, ...SIDES]);
const GROUND = [...FRONT, ...row(0.63, SIDES)];
const GROUND_AND_LEDGES = [...GROUND, ...row(0.37, SIDES)];
const ROOM = [...FRONT, ...row(0.6, SIDES), ...row(0.37, [...MIDDLE, ...SIDES]), ...row(0.14, SIDES)];

export type WorldId = 'bedroom' | 'garden' | 'forest' | 'seaside' | 'onsen' | 'starlight';
export type World = {
  readonly id: WorldId;
  readonly premium: boolean;
  readonly slots: readonly ScenePoint[];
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

export const DECORATION_CATEGORIES = ['plants', 'rugs', 'cushions', 'lights', 'keepsakes'] as const;
export type DecorationCategory = (typeof DECORATION_CATEGORIES)[number];

const DECORATION_LIST = [
  { id: 'plant-succulent', worldId: 'bedroom', category: 'plants', price: 0, included: true, startSlot: 6 },
  { id: 'plant-cactus', worldId: 'bedroom', category: 'plants', price: 10, included: false },
  { id: 'plant-tulips', worldId: 'bedroom', category: 'plants', price: 25, included: false },
  { id: 'plant-monstera', worldId: 'bedroom', category: 'plants', price: 60, included: false },
  { id: 'plant-bonsai', worldId: 'bedroom', category: 'plants', price: 150, included: false },
  { id: 'rug-round', worldId: 'bedroom', category: 'rugs', price: 30, included: false },
  { id: 'rug-striped', worldId: 'bedroom', category: 'rugs', price: 45, included: false },
  { id: 'rug-flower', worldId: 'bedroom', category: 'rugs', price: 80, included: false },
  { id: 'rug-rainbow', worldId: 'bedroom', category: 'rugs', price: 120, included: false },
  { id: 'cushion-plain', worldId: 'bedroom', category: 'cushions', price: 0, included: true },
  { id: 'cushion-heart', worldId: 'bedroom', category: 'cushions', price: 15, included: false },
  { id: 'cushion-star', worldId: 'bedroom', category: 'cushions', price: 40, included: false },
  { id: 'cushion-cat', worldId: 'bedroom', category: 'cushions', price: 90, included: false },
  { id: 'light-bedside', worldId: 'bedroom', category: 'lights', price: 0, included: true, startSlot: 5 },
  { id: 'light-candle', worldId: 'bedroom', category: 'lights', price: 20, included: false },
  { id: 'light-mushroom', worldId: 'bedroom', category: 'lights', price: 70, included: false },
  { id: 'light-firefly-jar', worldId: 'bedroom', category: 'lights', price: 110, included: false },
  { id: 'light-moon', worldId: 'bedroom', category: 'lights', price: 180, included: false },
  { id: 'keepsake-books', worldId: 'bedroom', category: 'keepsakes', price: 20, included: false },
  { id: 'keepsake-picture', worldId: 'bedroom', category: 'keepsakes', price: 35, included: false },
  { id: 'keepsake-teddy', worldId: 'bedroom', category: 'keepsakes', price: 100, included: false },
  { id: 'keepsake-radio', worldId: 'bedroom', category: 'keepsakes', price: 130, included: false },
  { id: 'keepsake-fishbowl', worldId: 'bedroom', category: 'keepsakes', price: 200, included: false },
  { id: 'garden-sunflower', worldId: 'garden', category: 'plants', price: 0, included: true },
  { id: 'garden-strawberries', worldId: 'garden', category: 'plants', price: 0, included: true },
  { id: 'garden-watering-can', worldId: 'garden', category: 'keepsakes', price: 0, included: true },
  { id: 'garden-birdhouse', worldId: 'garden', category: 'keepsakes', price: 0, included: true },
  { id: 'garden-picnic-blanket', worldId: 'garden', category: 'rugs', price: 0, included: true },
  { id: 'forest-toadstools', worldId: 'forest', category: 'plants', price: 0, included: true },
  { id: 'forest-pine', worldId: 'forest', category: 'plants', price: 0, included: true },
  { id: 'forest-lantern', worldId: 'forest', category: 'lights', price: 0, included: true },
  { id: 'forest-tent', worldId: 'forest', category: 'keepsakes', price: 0, included: true },
  { id: 'forest-hedgehog', worldId: 'forest', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-palm', worldId: 'seaside', category: 'plants', price: 0, included: true },
  { id: 'seaside-parasol', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-sandcastle', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-shell', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-sailboat', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'onsen-bamboo', worldId: 'onsen', category: 'plants', price: 0, included: true },
  { id: 'onsen-stone-lantern', worldId: 'onsen', category: 'lights', price: 0, included: true },
  { id: 'onsen-yuzu-tub', worldId: 'onsen', category: 'keepsakes', price: 0, included: true },
  { id: 'onsen-tea-set', worldId: 'onsen', category: 'keepsakes', price: 0, included: true },
  { id: 'onsen-duck', worldId: 'onsen', category: 'keepsakes', price: 0, included: true },
  { id: 'starlight-star-lamp', worldId: 'starlight', category: 'lights', price: 0, included: true },
  { id: 'starlight-planet', worldId: 'starlight', category: 'lights', price: 0, included: true },
  { id: 'starlight-telescope', worldId: 'starlight', category: 'keepsakes', price: 0, included: true },
  { id: 'starlight-rocket', worldId: 'starlight', category: 'keepsakes', price: 0, included: true },
  { id: 'starlight-balloon', worldId: 'starlight', category: 'keepsakes', price: 0, included: true },
] as const;

export type DecorationId = (typeof DECORATION_LIST)[number]['id'];
export type Decoration = {
  readonly id: DecorationId;
  readonly worldId: WorldId;
  readonly category: DecorationCategory;
  readonly price: number;
  /** Comes with its world, so it is owned without a purchase. */
  readonly included: boolean;
  /** The slot that it stands in until the user moves it. */
  readonly startSlot?: number;
};

export const DECORATIONS: readonly Decoration[] = DECORATION_LIST;
