import { at, flat, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { eyes, smallFace } from '../face';
import { leaf, twinkle } from '../motifs';
import { C } from '../palette';
import { box, circle, heart, oval, times } from '../paths';
import { around, dots, ring, steam, tilt } from './parts';

const FLAKE_ARM = 'M0 0V-64M-15 -54L0 -41L15 -54';

const flake = (x: number, y: number, r: number, colour: string = C.white): string =>
  zoom(x, y, {}, around(3, line(`M0 ${-r}V${r}`, colour, 3)));

export const SNOW = {
  snowflake: join(
    around(6, line(FLAKE_ARM, C.plum, 15)),
    around(6, line(FLAKE_ARM, C.sky, 8)),
    shape('M0 -32L28 -16V16L0 32L-28 16V-16Z', C.ice),
    smallFace(0, -1, 0.56),
  ),
  mitten: tilt(
    12,
    plump(
      'M-28 42V26C-48 16 -66 -8 -54 -18Q-44 -24 -32 -8C-42 -84 52 -84 44 -10Q42 18 36 42Z',
      C.rose,
      flake(6, -26, 16),
      line('M-30 18l9 -8l9 8l9 -8l9 8l9 -8l9 8l9 -8l9 8', C.petal, 3.4),
    ),
    plump(box(-36, 36, 80, 28, 13), C.white),
  ),
  mandarin: join(
    plump(
      oval(0, 12, 60, 49),
      C.amber,
      shine('M-46 -2Q-40 -18 -26 -24'),
      dots(C.clay, 1.8, [36, -10], [44, 0], [32, 0], [-30, 42], [-20, 47]),
    ),
    leaf(2, -38, 44, 62),
    tube('M0 -35L-3 -48', C.moss, 4),
    smallFace(0, 14, 0.82),
  ),
  sled: zoom(
    0,
    0,
    { turn: -10 },
    line('M-56 -22C-60 -56 -30 -62 -18 -44', C.berry, 3.4),
    tube(['M-22 8V38', 'M38 8V38'], C.oak, 7),
    tube('M64 40H-36C-68 40 -74 -14 -54 -18Q-42 -18 -44 -6', C.rose, 7),
    shape(box(-42, -2, 104, 17, 8), C.oak, line('M-26 6H4M20 7H46', C.fur, 2.4)),
    plump(box(-18, -26, 66, 24, 11), C.sky, line('M0 -28V0M16 -28V0M32 -28V0', C.white, 4)),
    flake(46, -48, 8, C.sea),
  ),
  beanie: join(
    plump(
      'M-52 32C-58 -56 58 -56 52 32Z',
      C.sea,
      line('M-54 6l11 -10l11 10l11 -10l10 10l11 -10l11 10l10 -10l11 10l11 -10l11 10', C.white, 4),
      dots(C.butter, 3.2, [-21, -17], [0, -19], [21, -17]),
    ),
    shape(
      box(-60, 24, 120, 34, 14),
      C.cream,
      line(
        times(8, (i) => `M${-45.5 + i * 13} 33v16`),
        C.oak,
        3,
      ),
    ),
    zoom(0, -47, {}, plump([circle(0, 0, 14), ...ring(8, 13, 7)], C.pink)),
  ),
  jumper: join(
    pair(
      at(58, 32, { turn: -14 }, shape(box(-12, -6, 24, 16, 5), C.cream)),
      plump('M26 -50C54 -46 66 -10 71 24L44 31L32 -4Z', C.lilac, line('M40 -8L68 -16', C.white, 5)),
    ),
    shape(
      box(-39, 42, 78, 18, 6),
      C.cream,
      line(
        times(6, (i) => `M${-27.5 + i * 11} 48v7`),
        C.oak,
        2.6,
      ),
    ),
    plump(
      'M-28 -50H28Q40 -30 42 46H-42Q-40 -30 -28 -50Z',
      C.lilac,
      flat(heart(0, -4, 18), C.white),
      flat(heart(0, -4, 11), C.rose),
      line('M-44 32l11 -9l11 9l11 -9l11 9l11 -9l11 9l11 -9l11 9', C.white, 3.6),
    ),
    shape('M-24 -60Q0 -52 24 -60L27 -46Q0 -28 -27 -46Z', C.cream),
  ),
  skate: tilt(
    -8,
    tube(['M-30 40V56', 'M30 40V56'], C.stone, 5),
    tube('M-54 58H48Q64 58 64 44', C.ice, 5),
    plump('M-46 -56H4Q2 -14 24 -4C52 2 58 16 56 34H-48Q-54 10 -46 -14Z', C.white, flat(heart(-26, 6, 10), C.pink)),
    shape(box(-51, 30, 110, 12, 6), C.fur),
    line('M-10 -36H4M-8 -22L7 -25M-1 -8L12 -15M10 3L20 -7', C.berry, 4),
    shape(box(-52, -66, 62, 18, 9), C.lilac),
  ),
  snowman: join(
    pair(line('M36 18L62 -2M53 5L66 9', C.bark, 4.4)),
    plump(oval(0, 35, 43, 34), C.white),
    dots(C.plum, 3.6, [-2, 32], [-2, 47]),
    plump(oval(0, -22, 35, 30), C.white),
    zoom(0, -24, { scale: 0.62 }, eyes('calm')),
    shape('M-2 -21L16 -15L-2 -12Z', C.amber),
    shape(box(14, 6, 15, 32, 4), C.leaf),
    shape('M-30 -2Q0 10 30 -2Q36 4 31 11Q0 23 -31 11Q-36 4 -30 -2Z', C.leaf),
    at(-8, -48, { turn: -14 }, shape('M-19 0L-14 -22H14L19 0Z', C.sea), shape(box(-23, -4, 46, 8, 4), C.sky)),
  ),
  bell: join(
    tilt(
      12,
      shape(circle(0, 52, 12), C.amber),
      plump('M0 -46C44 -46 34 10 50 36H-50C-34 10 -44 -46 0 -46Z', C.honey, shine('M-26 -8Q-26 -22 -20 -28')),
      shape(box(-56, 33, 112, 15, 7.5), C.butter),
      pair(shape('M0 -50C14 -72 36 -70 34 -52C32 -36 14 -38 0 -50Z', C.rose)),
      shape(circle(0, -50, 7), C.pink),
      smallFace(0, 3, 0.66, 'glad'),
    ),
    pair(line('M56 -20Q65 -10 66 4', C.lilac, 3.4)),
  ),
  flask: join(
    zoom(
      -20,
      0,
      {},
      shape(box(-17, -66, 34, 20, 6), C.cream),
      plump(
        'M-22 -50H22Q34 -42 34 -28V54Q34 66 22 66H-22Q-34 66 -34 54V-28Q-34 -42 -22 -50Z',
        C.leaf,
        flat([box(-40, -52, 80, 20), box(-40, 52, 80, 20)], C.stone),
        line('M-40 -32H40M-40 52H40', C.plum, 2.8),
        line('M-40 -20H40M-40 40H40', C.cream, 4),
      ),
      smallFace(0, 7, 0.64),
    ),
    steam(44, 18),
    tube('M60 38C74 38 72 56 58 55', C.cream, 2.5),
    shape('M24 30H64L60 58Q59 66 51 66H37Q29 66 28 58Z', C.cream, flat(heart(44, 48, 8), C.rose)),
  ),
  globe: join(
    shape(
      circle(0, -14, 54),
      C.sky,
      flat(oval(0, 36, 60, 24), C.white),
      shape(box(-26, -10, 34, 28, 2), C.butter),
      shape('M-32 -8L-9 -32L14 -8Z', C.rose),
      flat(box(-14, 2, 10, 15, 3), C.bark),
      shape('M29 -20L42 16H16Z', C.moss),
      dots(C.white, 2.8, [-8, -52], [14, -44], [32, -38], [-40, -4], [44, -16], [-22, -38]),
      shine('M-43 -26Q-39 -44 -25 -53'),
    ),
    plump('M-38 34H38L48 60Q49 67 42 67H-42Q-49 67 -48 60Z', C.bark, flat(box(-16, 45, 32, 10, 4), C.honey)),
  ),
  igloo: join(
    line('M-6 -40V-68'),
    shape('M-6 -68L18 -60L-6 -52Z', C.rose),
    shape(
      'M-68 48C-72 -72 68 -72 66 48Z',
      C.white,
      flat('M30 -50Q62 0 46 50H80V-50Z', C.ice),
      line(
        [
          'M-70 22Q0 32 70 22',
          'M-70 -4Q0 6 70 -4',
          'M-60 -26Q0 -16 60 -26',
          'M-14 -42V-21M20 -22V0M-30 -22V0M-48 0V24M46 0V24M-40 27V48M52 26V48',
        ],
        C.sea,
        2.6,
      ),
    ),
    shape('M-24 54V30a30 30 0 0 1 60 0V54Z', C.ice),
    shape('M-11 54V31a17 17 0 0 1 34 0V54Z', C.honey, flat(oval(6, 52, 10, 20), C.butter)),
    flake(-56, -46, 8, C.sea),
    twinkle(54, -48, 8),
  ),
};
