import { SCENERY_HEIGHT, SCENERY_WIDTH, type SceneryPart } from '../../src/constants/finds/scenery';
import { FIND_SETS, type FindId, FLOWERS } from '../../src/constants/finds/sets';
import { flat, square, svg, zoom } from '../draw';
import { box } from '../paths';
import { BLOSSOMS, MEADOW_FLOWERS, PARCEL, SCENERY } from './album';
import { BAKERY } from './bakery';
import { FAIR } from './fair';
import { GIFTS } from './gifts';
import { HEDGE } from './hedge';
import { NIGHT } from './night';
import { RAIN } from './rain';
import { SHORE } from './shore';
import { SNOW } from './snow';
import { SOFA } from './sofa';

const SIDE = 160;

const DRAWINGS: Record<FindId, string> = {
  ...HEDGE,
  ...SOFA,
  ...BAKERY,
  ...SHORE,
  ...RAIN,
  ...FAIR,
  ...SNOW,
  ...NIGHT,
};

const centred = (drawing: string): string => square(SIDE, zoom(SIDE / 2, SIDE / 2, {}, drawing));

export const FIND_PICTURES: { name: string; picture: string; width: number }[] = [
  ...Object.entries(DRAWINGS).map(([name, drawing]) => ({ name, picture: centred(drawing), width: 288 })),
  ...FLOWERS.map((id) => ({ name: `flower-${id}`, picture: centred(MEADOW_FLOWERS[id]), width: 288 })),
  ...BLOSSOMS.map((picture, i) => ({ name: `blossom-${i}`, picture, width: 192 })),
  ...(Object.keys(SCENERY) as SceneryPart[]).map((part) => ({
    name: `scenery-${part}`,
    picture: svg(SCENERY_WIDTH, SCENERY_HEIGHT[part], SCENERY[part]),
    width: 960,
  })),
  { name: 'parcel', picture: PARCEL, width: 288 },
];

/** The contact sheet: a row for each set with its gift at the end, then the meadow's flowers. */
export function findsOverview(): string {
  const rows = [
    ...FIND_SETS.map(({ finds, gift }) => [
      ...finds.map((id) => DRAWINGS[id]),
      zoom(0, 68, { scale: 0.82 }, GIFTS[gift]),
    ]),
    FLOWERS.map((id) => MEADOW_FLOWERS[id]),
  ];
  const [width, height] = [rows[0].length * SIDE, rows.length * SIDE];
  const placed = rows.map((row, y) =>
    row.map((drawing, x) => zoom((x + 0.5) * SIDE, (y + 0.5) * SIDE, { scale: 0.92 }, drawing)),
  );
  return svg(width, height, flat(box(0, 0, width, height), '#FFF8F0'), placed);
}
