import { at, flat, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { smallFace } from '../face';
import { C, mix } from '../palette';
import { box, circle, circles, heart, oval, polar, times } from '../paths';
import { berry, cherry, dots, hole, tilt } from './parts';

const plate = (y: number, fill: string): string => shape(oval(0, y, 70, 16), fill);

const ICING = `M0 -47${times(9, (i) => `A19 19 0 0 1 ${polar(0, 0, 47, (i + 1) * 40).join(' ')}`).join('')}Z`;
const SPRINKLES = [C.white, C.sea, C.butter, C.violet];

const cupcake = join(
  plump('M-44 10H44L35 60Q34 66 27 66H-27Q-34 66 -35 60Z', C.sky, pair(line('M32 18L26 64', C.sea, 2.6))),
  plump(
    [box(-53, -12, 106, 30, 15), box(-40, -31, 80, 30, 15), oval(0, -32, 24, 14)],
    C.petal,
    line(['M-38 -10Q-6 0 26 -9', 'M-22 -29Q0 -22 16 -28'], C.rose, 2.8),
    dots(C.sea, 2.4, [-34, 4], [26, -19]),
    dots(C.honey, 2.6, [-16, -16], [34, 3], [2, 6]),
  ),
  cherry(0, -51),
  smallFace(0, 37, 0.58),
);

export const BAKERY = {
  toast: tilt(
    -6,
    shape('M-48 -14C-74 -30 -58 -60 0 -60C58 -60 74 -30 48 -14V48Q48 60 36 60H-36Q-48 60 -48 48Z', C.fur),
    flat(
      'M-38 -19C-60 -30 -48 -50 0 -50C48 -50 60 -30 38 -19V44Q38 50 32 50H-32Q-38 50 -38 44Z',
      mix(C.sand, C.cream, 0.4),
    ),
    at(
      0,
      -24,
      { turn: 10 },
      flat(oval(1, 5, 23, 13), C.butter),
      shape(box(-14, -11, 28, 21, 5), C.honey, shine('M-7 -4H0', 3)),
    ),
    smallFace(0, 17, 0.76),
  ),
  croissant: zoom(
    0,
    2,
    { turn: -10 },
    pair(
      at(54, 24, { turn: -14 }, plump('M-13 -18Q6 -28 15 -8Q18 12 -4 24Q-14 24 -13 -18Z', C.amber)),
      at(36, 0, { turn: 30 }, plump(oval(0, 0, 21, 32), C.ginger)),
    ),
    plump('M-30 -32Q0 -52 30 -32Q34 -6 19 22Q0 30 -19 22Q-34 -6 -30 -32Z', C.ginger, shine('M-18 -29Q-10 -35 0 -35')),
    smallFace(0, -7, 0.56, 'resting'),
  ),
  jam: join(
    plump(
      'M-34 -38H34Q48 -28 48 -12V46Q48 64 30 64H-30Q-48 64 -48 46V-12Q-48 -28 -34 -38Z',
      C.berry,
      shine('M-39 -8V10'),
    ),
    shape(box(-31, 0, 62, 46, 13), C.cream),
    smallFace(0, 20, 0.6, 'glad'),
    shape(
      'M-38 -56Q-38 -64 -28 -64H28Q38 -64 38 -56V-44L54 -24Q42 -16 32 -24Q22 -12 11 -22Q0 -12 -11 -22Q-22 -12 -32 -24Q-42 -16 -54 -24L-38 -44Z',
      C.white,
      flat(
        times(5, (i) => box(-49 + i * 22, -70, 11, 60)),
        C.rose,
        0.45,
      ),
      flat([box(-60, -58, 120, 9), box(-60, -35, 120, 9)], C.rose, 0.45),
    ),
    tube('M-38 -44H38', C.leaf, 3),
  ),
  pretzel: join(
    tube('M-38 42L12 -14C26 -58 64 -42 60 -4C58 30 30 48 0 48', C.fur, 15),
    tube('M38 42L-12 -14C-26 -58 -64 -42 -60 -4C-58 30 -30 48 0 48', C.fur, 15),
    line('M-8 47.6Q6 49 18 46', C.fur, 15),
    shine('M-58 -18Q-54 -34 -42 -37', 3),
    dots(
      C.white,
      2.3,
      [-24, -32],
      [-58, 6],
      [-46, 28],
      [-10, 48],
      [12, 46],
      [50, 22],
      [60, -6],
      [50, -33],
      [26, -33],
      [16, 17],
    ),
  ),
  doughnut: join(
    plump(circle(0, 0, 62) + hole(17), C.ginger),
    shape(ICING + hole(21), C.pink),
    times(11, (i) =>
      zoom(...polar(0, 0, i % 2 ? 32 : 40, i * 33), { turn: i * 70 }, line('M-3.5 0H3.5', SPRINKLES[i % 4], 4.4)),
    ),
  ),
  dango: tilt(
    32,
    tube('M0 -78V80', C.oak, 4),
    (
      [
        [34, C.leaf, 'resting'],
        [-5, C.white, 'calm'],
        [-44, C.pink, 'glad'],
      ] as const
    ).map(([y, fill, mood]) => [plump(oval(0, y, 27, 23), fill), smallFace(0, y, 0.5, mood)]),
  ),
  pancakes: join(
    plate(46, C.ice),
    [22, 2, -18].map((y, i) =>
      shape(box(-55 + i * 2, y, 110 - i * 4, 26, 13), C.sand, flat(box(-60, y + 18, 120, 10), C.ginger)),
    ),
    shape(oval(0, -20, 50, 17), C.ginger),
    shape(
      'M-36 -22C-34 -36 36 -36 37 -21Q36 -14 28 -12V8Q22 17 16 8V-4Q8 -10 -6 -8V-2Q-12 6 -18 -2V-10Q-36 -12 -36 -22Z',
      mix(C.amber, C.bark, 0.35),
    ),
    at(0, -33, { turn: -6 }, shape(box(-14, -11, 28, 20, 5), C.butter, shine('M-7 -4H0', 3))),
  ),
  gingerbread: tilt(
    -10,
    line(['M-42 4H42', 'M0 10L-23 54M0 10L23 54'], C.plum, 33),
    shape([circle(0, -34, 32)], C.fur),
    line(['M-42 4H42', 'M0 10L-23 54M0 10L23 54'], C.fur, 26),
    pair(line(['M39 -5q-5 4 0 9t0 9', 'M11 52q2 -6 9 -5t9 -5'], C.white, 3)),
    line('M-16 -54q4 -6 8 -2t8 -1t8 0t8 3', C.white, 3),
    shape(circle(0, 8, 5), C.rose),
    shape(circle(0, 24, 5), C.mint),
    smallFace(0, -33, 0.62),
  ),
  honey: join(
    tube('M14 -34L40 -66', C.oak, 5),
    plump('M-34 -32H34C66 -12 62 62 26 62H-26C-62 62 -66 -12 -34 -32Z', C.peach),
    shape(
      'M-36 -30H36Q44 -18 32 -14V0Q25 10 18 0V-10Q6 -16 -6 -10Q-14 2 -22 -10Q-46 -12 -36 -30Z',
      C.honey,
      shine('M25 -14V-3', 3),
    ),
    shape(box(-42, -43, 84, 16, 8), C.honey),
    smallFace(-2, 24, 0.7),
    at(
      -50,
      -56,
      { turn: -14 },
      shape(oval(2, -11, 6, 8), C.ice),
      shape(oval(0, 0, 14, 10), C.honey, line('M-6 -10V10M1 -10V10', C.plum, 3.2)),
      dots(C.eye, 1.8, [8, -1]),
    ),
  ),
  pudding: join(
    plate(48, C.mist),
    plump(
      'M-34 -30H34Q40 -30 42 -20L53 42Q0 62 -53 42L-42 -20Q-40 -30 -34 -30Z',
      C.butter,
      flat('M-60 -40H60V-10Q40 -2 30 -10Q20 4 8 -8Q-4 0 -14 -8Q-28 2 -36 -10H-60Z', C.bark),
      shine('M-32 -20H-20', 3),
    ),
    shape(circles([-12, -35, 8], [12, -35, 8], [0, -38, 11]), C.white),
    cherry(0, -52),
    smallFace(0, 18, 0.72),
    pair(line('M58 -8Q64 2 63 12', C.lilac, 3.2)),
  ),
  cupcake,
  shortcake: join(
    plate(50, C.mint),
    shape(
      'M-58 -2L56 -10V42L-58 52Z',
      C.butter,
      flat('M-60 16L60 7V27L-60 36Z', C.white),
      [-38, -12, 14, 40].map((x) => flat(heart(x, 22 - x * 0.075, 8), C.rose)),
      flat('M-60 -4L60 -12V-2L-60 7Z', C.pink),
    ),
    shape('M-58 -2L16 -42Q46 -34 56 -10Z', C.petal),
    shape(circles([4, -23, 8], [18, -21, 9], [32, -24, 8]), C.white),
    berry(18, -30, 1.15),
  ),
};
