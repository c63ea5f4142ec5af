// Shared by the drawings in art/ and the views that stack them.

export const SCENERY_WIDTH = 320;
export const SCENERY_HEIGHT = { crown: 200, bough: 140, foot: 80, hills: 70 } as const;
export type SceneryPart = keyof typeof SCENERY_HEIGHT;

export const MEADOW_GRASS = '#CDEBC3';

type Spot = readonly [x: number, y: number];

/** Where blossoms sit, in the order that they fill. They are a thumb apart even on a 320 pt phone. */
export const BLOSSOM_SPOTS: Record<'crown' | 'bough', readonly Spot[]> = {
  crown: [
    [160, 52],
    [102, 68],
    [218, 68],
    [128, 124],
    [192, 124],
    [64, 123],
    [256, 123],
  ],
  bough: [
    [100, 58],
    [220, 54],
    [44, 76],
    [276, 72],
  ],
};
