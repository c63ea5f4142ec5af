import { at, flat, glow, join, line, pair, plump, shape, tube, wash, zoom } from '../draw';
import { daisy, leaf } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, oval, times } from '../paths';
import { cloud, grounded, ledges, type Scene, strew, tufts, under, WHOLE } from './scenery';

const LAWN = mix(C.mint, C.leaf, 0.45);
const ARCH = 'M-150 600V330C-150 130 150 130 150 330V600';

const roses: [number, number][] = [
  [-152, 470],
  [-146, 370],
  [-138, 272],
  [-84, 204],
  [0, 180],
  [84, 204],
  [138, 272],
  [146, 370],
  [152, 470],
];

const arbour = join(
  tube(ARCH, C.white, 24),
  roses.map(([x, y], i) => [
    leaf(x, y, 44, i * 67 - 80),
    leaf(x, y, 40, i * 67 + 70, C.moss),
    shape(
      circle(x, y, 20),
      i % 2 ? C.petal : C.pink,
      line(`M${x} ${y}a3 3 0 0 1 6 2a8 8 0 0 1 -15 -1a11 11 0 0 1 14 -11`, C.berry, 2.6),
    ),
  ]),
);

const plantStand = join(
  pair(tube('M80 10V142', C.oak, 9), tube('M80 56L40 12', C.oak, 5)),
  plump(box(-100, -1, 200, 19, 8), C.oak),
);

export const garden: Scene = (world) =>
  join(
    wash(box(0, 0, 900, 560), C.sky, C.ice, C.cream),
    glow(770, 110, 130, C.butter, 0.9),
    flat(circle(770, 110, 56), C.butter),
    cloud(150, 150, 1.3),
    cloud(520, 90, 0.8),
    cloud(700, 220, 0.7),
    flat([oval(180, 520, 420, 150), oval(800, 520, 380, 120)], C.mint),
    flat(
      times(10, (i) => circle(i * 100, 500 + (i % 2) * 16, 66)),
      C.leaf,
    ),
    flat(box(0, 496, 900, 14), C.cream),
    times(17, (i) => flat(`M${i * 56 - 16} 560V476Q${i * 56 + 2} 446 ${i * 56 + 20} 476V560Z`, C.white)),
    flat('M0 548Q450 526 900 548V900H0Z', LAWN),
    strew(26, 580, 890).map(([x, y], i) =>
      i % 2 ? daisy(x, y, 9, i % 4 === 1 ? C.white : C.petal) : tufts(C.leaf, [x, y]),
    ),
    under(grounded(world), flat(oval(0, -8, 88, 22), C.mint)),
    under(ledges(world), plantStand),
    at(450, 0, {}, arbour),
    plump(oval(450, 656, 128, 36), C.sand),
  );

const pine = (x: number, y: number, scale: number, fill: string): string =>
  zoom(
    x,
    y,
    { scale },
    flat('M0 -260L50 -170H28L72 -90H44L92 0H-92L-44 -90H-72L-28 -170H-50Z', fill),
    line('M0 -260L50 -170H28L72 -90H44L92 0H-92L-44 -90H-72L-28 -170H-50Z', fill, 14),
  );

/** With x = 0 in the middle of the clearing. */
const oak = join(
  plump('M390 -10H470V640H350Q398 590 394 500Z', C.bark, line(['M424 200v70', 'M436 480v60', 'M416 320v40'], C.fur, 5)),
  tube('M400 490Q350 470 320 432', C.bark, 18),
  plump(
    circles([440, 70, 110], [320, 40, 90], [210, 0, 80], [100, -36, 74], [0, -50, 70]),
    C.moss,
    line(['M300 70q14 16 28 0', 'M400 110q14 16 28 0', 'M200 30q14 16 28 0', 'M370 30q14 16 28 0'], C.leaf, 5),
  ),
);

const stump = join(
  plump(
    'M-112 0V44Q-116 62 -134 72Q0 100 134 72Q116 62 112 44V0Z',
    C.bark,
    line(['M-70 40v24', 'M-16 48v26', 'M60 42v26'], C.fur, 4),
  ),
  shape(oval(0, 0, 112, 32), C.sand, line([oval(0, 0, 80, 21), oval(0, 0, 44, 11)], C.oak, 3.4)),
);

export const forest: Scene = (world) =>
  join(
    wash(WHOLE, C.mint, C.butter, C.mint),
    glow(450, 330, 280, C.cream, 0.9),
    [110, 270, 450, 630, 790].map((x, i) => pine(x, 540, i === 2 ? 0.9 : 1.35, mix(C.mint, C.leaf, 0.3))),
    [30, 200, 350, 560, 710, 880].map((x, i) => pine(x, 570, i % 3 ? 0.85 : 1.05, mix(C.mint, C.leaf, 0.85))),
    flat('M0 560Q450 500 900 560V900H0Z', mix(C.leaf, C.moss, 0.25)),
    flat(oval(450, 740, 470, 170), mix(C.leaf, C.mint, 0.4)),
    strew(20, 600, 890).map(([x, y], i) => (i % 3 ? tufts(C.moss, [x, y]) : daisy(x, y, 8, C.mist))),
    at(450, 0, {}, pair(oak)),
    under(grounded(world), flat(oval(0, -8, 86, 21), C.mint, 0.8)),
    under(ledges(world), plump(box(-100, -1, 200, 24, 12), C.oak, line(['M-70 10h40', 'M10 12h56'], C.fur, 3))),
    strew(14, 170, 500).map(([x, y]) => [
      glow(250 + x * 0.45, y, 18, C.honey, 0.5),
      flat(circle(250 + x * 0.45, y, 4.5), C.white),
    ]),
    at(450, 654, {}, stump),
  );
