import { MEADOW_GRASS, type SceneryPart } from '../../src/constants/finds/scenery';
import type { FlowerId } from '../../src/constants/finds/sets';
import { at, flat, glow, join, line, pair, type Part, plump, shape, shine, square, tube, wash, zoom } from '../draw';
import { smallFace } from '../face';
import { CLOUD, leaf, sakura } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, oval, times } from '../paths';
import { around, dots, ring } from './parts';

const stalk = (...head: Part[]): string =>
  join(tube('M0 -14Q-4 30 0 70', C.leaf, 4), leaf(-1, 62, 38, -52), leaf(0, 54, 32, 54), zoom(0, -28, {}, head));

const bell = (x: number, y: number, turn: number): string =>
  at(x, y, { turn }, plump('M0 0C16 0 13 20 20 30Q12 33 8 27Q0 37 -8 27Q-12 33 -20 30C-13 20 -16 0 0 0Z', C.sky));

export const MEADOW_FLOWERS: Record<FlowerId, string> = {
  daisy: stalk(
    around(10, shape(oval(0, -27, 9, 15), C.white)),
    shape(circle(0, 0, 19), C.honey),
    smallFace(0, -1, 0.38),
  ),
  tulip: stalk(
    shape('M-16 -20L0 -40L16 -20V10H-16Z', C.berry),
    plump('M-30 -34Q-10 -28 0 -12Q10 -28 30 -34C42 10 22 30 0 30C-22 30 -42 10 -30 -34Z', C.pink),
    smallFace(0, 5, 0.5, 'glad'),
  ),
  bluebell: join(
    tube('M0 70C-6 20 -16 -60 26 -62', C.leaf, 4),
    leaf(0, 66, 40, 44),
    bell(28, -62, -24),
    bell(-8, -42, 48),
    bell(-2, -16, -52),
  ),
  sunflower: stalk(
    around(12, shape('M0 -18Q-14 -30 0 -45Q14 -30 0 -18Z', C.honey)),
    shape(circle(0, 0, 23), C.fur),
    smallFace(0, -1, 0.45, 'glad'),
  ),
  lavender: stalk(
    times(4, (i) =>
      pair(at(3, 36 - i * 17, { turn: 48 - i * 4 }, shape(oval(0, -12, 8, 13), i % 2 ? C.lilac : C.violet))),
    ),
    shape(oval(0, -31, 8, 12), C.lilac),
  ),
  cosmos: stalk(
    around(
      7,
      shape('M0 0L-14 -32Q-12 -43 -5 -39Q0 -45 5 -39Q12 -43 14 -32Z', C.peach, line('M0 -14V-26', C.clay, 2.6)),
    ),
    shape(circle(0, 0, 11), C.butter),
  ),
  rose: stalk(
    plump([circle(0, 0, 24), ...ring(6, 22, 16)], C.rose),
    shape(circle(0, 0, 23), C.pink),
    line('M0 0c6 -2 7 7 0 8c-10 2 -14 -10 -7 -16c9 -8 24 0 21 14', C.berry, 3),
  ),
};

export const PARCEL = square(
  110,
  zoom(
    55,
    58,
    {},
    pair(shape('M0 -26C8 -54 36 -52 32 -36C29 -26 12 -24 0 -26Z', C.rose, flat(oval(17, -34, 7, 3.4), C.berry))),
    plump(
      box(-36, -12, 72, 56, 9),
      C.butter,
      dots(C.honey, 3.4, [-24, 12], [-18, 30], [22, 14], [24, 31]),
      flat(box(-8, -14, 16, 60), C.rose),
      line('M-8 -14V46M8 -14V46', C.plum, 2.4),
    ),
    shape(
      box(-42, -26, 84, 22, 8),
      C.butter,
      flat(box(-9, -28, 18, 26), C.rose),
      line('M-9 -28V0M9 -28V0', C.plum, 2.4),
      shine('M-33 -17H-22', 3),
    ),
    shape(oval(0, -29, 8, 6.5), C.pink),
  ),
);

export const BLOSSOMS = [C.pink, C.white, C.petal].map((fill) => square(64, sakura(32, 33, 27, { fill, weight: 2.4 })));

type Puff = [x: number, y: number, r: number];

/** Lighter puffs on top and a darker underside give the leaves their depth. */
function foliage(...puffs: Puff[]): string {
  const lifted = (by: number, size: number): string[] => puffs.map(([x, y, r]) => circle(x - by / 3, y - by, r * size));
  return shape(
    circles(...puffs),
    mix(C.leaf, C.moss, 0.6),
    flat(lifted(9, 1), C.leaf),
    flat(lifted(14, 0.62), mix(C.leaf, C.mint, 0.5)),
  );
}

const trunk = (from: number, to: number): string =>
  join(
    flat(box(142, from, 36, to - from), C.bark),
    flat(box(168, from, 10, to - from), C.plum, 0.14),
    line(`M142 ${from}V${to}M178 ${from}V${to}`),
  );

// The tree is stacked from a crown, any number of boughs and a foot, so its trunk meets each edge at the same place.
export const SCENERY: Record<SceneryPart, string> = {
  crown: join(
    tube(['M158 196Q140 172 112 156', 'M162 196Q182 172 208 156'], C.bark, 12),
    trunk(130, 210),
    leaf(62, 62, 30, -52),
    leaf(256, 58, 30, 50),
    foliage(
      [160, 58, 50],
      [104, 68, 44],
      [216, 68, 44],
      [66, 112, 42],
      [254, 112, 42],
      [120, 126, 42],
      [200, 126, 42],
      [160, 112, 48],
    ),
  ),
  bough: join(
    tube(['M150 128Q120 122 92 96', 'M170 122Q200 116 228 90'], C.bark, 11),
    trunk(-10, 150),
    line('M156 20Q159 34 155 48M164 76Q161 88 165 100', C.fur, 2.8),
    foliage([72, 44, 36], [40, 74, 33], [102, 72, 33], [72, 84, 30]),
    foliage([248, 40, 36], [218, 68, 33], [280, 70, 33], [248, 80, 30]),
  ),
  foot: join(
    flat(oval(160, 60, 140, 18), C.leaf),
    flat(oval(160, 60, 66, 10), C.moss, 0.6),
    shape(
      'M142 -10V14Q142 44 120 58Q138 64 150 56Q160 68 172 56Q184 64 200 58Q178 44 178 14V-10Z',
      C.bark,
      flat('M168 -10V14Q168 44 186 64H210V-10Z', C.plum, 0.14),
      line('M156 14Q159 28 154 40', C.fur, 2.8),
    ),
    line(['M70 60l-4 -9M76 60V49M82 60l4 -9', 'M226 66l-4 -9M232 66V55'], C.moss, 3),
    shape(box(252, 46, 9, 14, 4), C.cream),
    shape('M242 48C242 28 271 28 271 48Z', C.rose, dots(C.white, 2.2, [251, 41], [261, 40])),
  ),
  hills: join(
    wash(box(0, 0, 320, 60), C.sky, C.ice),
    glow(266, 20, 26),
    flat(circle(266, 20, 11), C.butter),
    zoom(60, 26, { scale: 0.26 }, flat(CLOUD, C.white)),
    zoom(170, 22, { scale: 0.18 }, flat(CLOUD, C.white)),
    flat([oval(50, 66, 110, 32), oval(260, 70, 120, 30)], C.leaf),
    flat('M0 58Q80 46 160 54T320 52V72H0Z', MEADOW_GRASS),
  ),
};
