import type { WorldId } from './catalogue';

export const DECORATION_CATEGORIES = ['plants', 'rugs', 'cushions', 'lights', 'keepsakes', 'gifts'] as const;
export type DecorationCategory = (typeof DECORATION_CATEGORIES)[number];

const DECORATION_LIST = [
  { id: 'plant-succulent', worldId: 'bedroom', category: 'plants', price: 0, included: true, startSlot: 6 },
  { id: 'plant-cactus', worldId: 'bedroom', category: 'plants', price: 10, included: false },
  { id: 'plant-tulips', worldId: 'bedroom', category: 'plants', price: 25, included: false },
  { id: 'plant-monstera', worldId: 'bedroom', category: 'plants', price: 60, included: false, large: true },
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
  { id: 'plant-lavender', worldId: 'bedroom', category: 'plants', price: 55, included: false },
  { id: 'plant-fern', worldId: 'bedroom', category: 'plants', price: 95, included: false, large: true },
  { id: 'plant-lemon', worldId: 'bedroom', category: 'plants', price: 190, included: false, large: true },
  { id: 'rug-leaf', worldId: 'bedroom', category: 'rugs', price: 65, included: false },
  { id: 'rug-cloud', worldId: 'bedroom', category: 'rugs', price: 140, included: false },
  { id: 'cushion-doughnut', worldId: 'bedroom', category: 'cushions', price: 75, included: false },
  { id: 'cushion-toast', worldId: 'bedroom', category: 'cushions', price: 115, included: false },
  { id: 'light-lava', worldId: 'bedroom', category: 'lights', price: 125, included: false },
  { id: 'light-floor', worldId: 'bedroom', category: 'lights', price: 160, included: false, large: true },
  { id: 'keepsake-clock', worldId: 'bedroom', category: 'keepsakes', price: 50, included: false },
  { id: 'keepsake-yarn', worldId: 'bedroom', category: 'keepsakes', price: 85, included: false, large: true },
  { id: 'keepsake-globe', worldId: 'bedroom', category: 'keepsakes', price: 145, included: false },
  { id: 'keepsake-records', worldId: 'bedroom', category: 'keepsakes', price: 170, included: false },
  { id: 'keepsake-guitar', worldId: 'bedroom', category: 'keepsakes', price: 210, included: false, large: true },
  { id: 'gift-robin', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-mouse', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-cake-stand', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-seal', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-frog', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-ferris-wheel', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-penguin', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'gift-owl', worldId: 'bedroom', category: 'gifts', price: 0, included: false },
  { id: 'garden-sunflower', worldId: 'garden', category: 'plants', price: 0, included: true, large: true },
  { id: 'garden-strawberries', worldId: 'garden', category: 'plants', price: 0, included: true, large: true },
  { id: 'garden-watering-can', worldId: 'garden', category: 'keepsakes', price: 0, included: true },
  { id: 'garden-birdhouse', worldId: 'garden', category: 'keepsakes', price: 0, included: true },
  { id: 'garden-picnic-blanket', worldId: 'garden', category: 'rugs', price: 0, included: true },
  { id: 'forest-toadstools', worldId: 'forest', category: 'plants', price: 0, included: true },
  { id: 'forest-pine', worldId: 'forest', category: 'plants', price: 0, included: true, large: true },
  { id: 'forest-lantern', worldId: 'forest', category: 'lights', price: 0, included: true },
  { id: 'forest-tent', worldId: 'forest', category: 'keepsakes', price: 0, included: true, large: true },
  { id: 'forest-hedgehog', worldId: 'forest', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-palm', worldId: 'seaside', category: 'plants', price: 0, included: true },
  { id: 'seaside-parasol', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-sandcastle', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-shell', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'seaside-sailboat', worldId: 'seaside', category: 'keepsakes', price: 0, included: true },
  { id: 'onsen-bamboo', worldId: 'onsen', category: 'plants', price: 0, included: true, large: true },
  { id: 'onsen-stone-lantern', worldId: 'onsen', category: 'lights', price: 0, included: true },
  { id: 'onsen-yuzu-tub', worldId: 'onsen', category: 'keepsakes', price: 0, included: true },
  { id: 'onsen-tea-set', worldId: 'onsen', category: 'keepsakes', price: 0, included: true },
  { id: 'onsen-duck', worldId: 'onsen', category: 'keepsakes', price: 0, included: true },
  { id: 'starlight-star-lamp', worldId: 'starlight', category: 'lights', price: 0, included: true },
  { id: 'starlight-planet', worldId: 'starlight', category: 'lights', price: 0, included: true },
  { id: 'starlight-telescope', worldId: 'starlight', category: 'keepsakes', price: 0, included: true, large: true },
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
  /** It belongs on the floor. */
  readonly large?: boolean;
  /** The slot that it stands in until the user moves it. */
  readonly startSlot?: number;
};

export const DECORATIONS: readonly Decoration[] = DECORATION_LIST;
