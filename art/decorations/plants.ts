import { at, flat, join, line, pair, plump, shape, tube } from '../draw';
import { smallFace } from '../face';
import { daisy, flowerpot, leaf, sakura } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, heart, oval, times } from '../paths';

const tulip = (x: number, y: number, turn: number, fill: string): string =>
  at(x, y, { turn }, plump('M-16 -30L-7 -22L0 -33L7 -22L16 -30C22 -8 12 2 0 2C-12 2 -22 -8 -16 -30Z', fill));

const monsteraLeaf = (x: number, y: number, turn: number, scale: number, fill: string): string =>
  at(
    x,
    y,
    { turn, scale },
    shape(
      'M0 -4C-14 8 -32 0 -32 -16L-17 -19L-31 -27Q-29 -36 -24 -41L-12 -34L-17 -48Q-9 -55 0 -58Q9 -55 17 -48L12 -34L24 -41Q29 -36 31 -27L17 -19L32 -16C32 0 14 8 0 -4Z',
      fill,
      line('M0 -6V-44', C.mint, 3),
    ),
  );

const foliage = (x: number, y: number, scale: number): string =>
  at(
    x,
    y,
    { scale },
    plump(
      [box(-38, -18, 76, 24, 12), ...circles([-13, -17, 15], [11, -19, 17])],
      C.leaf,
      line('M-16 -16q4 -5 8 0M8 -10q4 -5 8 0', C.moss, 2.6),
    ),
  );

export const PLANTS = {
  'plant-succulent': join(
    [-76, 76, -48, 48].map((turn) => leaf(0, -50, 54, turn, C.moss)),
    [-24, 24].map((turn) => leaf(0, -48, 62, turn)),
    leaf(0, -46, 50, 0, C.mint),
    flowerpot(C.lilac, daisy(0, -19, 11)),
  ),
  'plant-cactus': join(
    shape(
      [
        box(-21, -128, 42, 90, 21),
        'M-48 -100a9 9 0 0 1 18 0Q-30 -88 -18 -88V-71Q-48 -71 -48 -100Z',
        'M47 -88a8.5 8.5 0 0 0 -17 0Q30 -77 18 -77V-61Q47 -61 47 -88Z',
      ],
      C.leaf,
      line(['M-10 -113v4', 'M-8 -68v4', 'M9 -72v4', 'M-39 -98v4', 'M39 -86v4'], C.moss, 2.6),
    ),
    smallFace(0, -94, 0.44),
    sakura(10, -129, 14, { fill: C.pink }),
    flowerpot(C.clay),
  ),
  'plant-tulips': join(
    tube(['M0 -56V-122', 'M-4 -56Q-12 -84 -32 -102', 'M4 -56Q14 -80 34 -96'], C.leaf, 3),
    pair(leaf(8, -58, 40, 66)),
    tulip(-32, -102, -24, C.honey),
    tulip(34, -96, 26, C.lilac),
    tulip(0, -122, 0, C.rose),
    plump(
      'M-18 -66H18C14 -52 34 -46 33 -24Q32 0 14 0H-14Q-32 0 -33 -24C-34 -46 -14 -52 -18 -66Z',
      C.sky,
      flat(heart(0, -26, 11), C.white),
    ),
  ),
  'plant-monstera': join(
    tube(['M0 -50V-112', 'M-4 -50Q-12 -72 -34 -84', 'M4 -50Q14 -70 34 -78'], C.leaf, 3),
    monsteraLeaf(-30, -80, -52, 0.92, C.moss),
    monsteraLeaf(30, -76, 56, 0.88, C.moss),
    monsteraLeaf(1, -106, 4, 1.08, C.leaf),
    flowerpot(
      C.sand,
      line(
        times(5, (i) => `M${-32 + i * 13} -16l6.5 -9l6.5 9`),
        C.clay,
        3,
      ),
    ),
  ),
  'plant-bonsai': join(
    tube(['M-4 -30C18 -56 -24 -72 2 -112', 'M2 -56Q26 -60 44 -74', 'M-4 -84Q-24 -82 -40 -90'], C.bark, 11),
    foliage(-46, -90, 0.88),
    foliage(46, -74, 0.9),
    foliage(6, -122, 1.14),
    shape(oval(0, -30, 42, 10), C.moss),
    pair(shape(box(26, -10, 16, 10, 4), C.sea)),
    plump(
      'M-58 -31H58Q54 -7 40 -7H-40Q-54 -7 -58 -31Z',
      C.sea,
      [-18, 0, 18].map((x) => flat(circle(x, -20, 3), C.white)),
    ),
  ),
};
