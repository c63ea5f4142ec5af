export const ROOM_PARTS = ['wallpaper', 'floor', 'bedding'] as const;
export type RoomPart = (typeof ROOM_PARTS)[number];

/** The first of each part is the one that the bedroom comes with. */
export const ROOM_STYLES = [
  { id: 'wallpaper-daisies', part: 'wallpaper', price: 0 },
  { id: 'wallpaper-stripes', part: 'wallpaper', price: 60 },
  { id: 'wallpaper-dots', part: 'wallpaper', price: 90 },
  { id: 'wallpaper-clouds', part: 'wallpaper', price: 120 },
  { id: 'wallpaper-leaves', part: 'wallpaper', price: 150 },
  { id: 'wallpaper-lemons', part: 'wallpaper', price: 180 },
  { id: 'wallpaper-stars', part: 'wallpaper', price: 220 },
  { id: 'floor-oak', part: 'floor', price: 0 },
  { id: 'floor-checks', part: 'floor', price: 80 },
  { id: 'floor-walnut', part: 'floor', price: 120 },
  { id: 'floor-tatami', part: 'floor', price: 160 },
  { id: 'floor-meadow', part: 'floor', price: 200 },
  { id: 'bedding-lilac', part: 'bedding', price: 0 },
  { id: 'bedding-gingham', part: 'bedding', price: 70 },
  { id: 'bedding-waves', part: 'bedding', price: 100 },
  { id: 'bedding-berries', part: 'bedding', price: 130 },
  { id: 'bedding-patchwork', part: 'bedding', price: 160 },
  { id: 'bedding-moons', part: 'bedding', price: 200 },
] as const;
export type RoomStyle = (typeof ROOM_STYLES)[number];
export type RoomStyleId = RoomStyle['id'];

export const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
export type Season = (typeof SEASONS)[number];

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** The square of the scene that the window's picture covers. */
export const WINDOW = { x: 0.5, y: 0.27, share: 0.48 };
