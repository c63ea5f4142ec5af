import { at, flat, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { eyes, smallFace } from '../face';
import { CLOUD, leaf, twinkle } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, oval, polar, times } from '../paths';
import { dots, drop, ring, steam, tilt } from './parts';

const drips = (...points: [x: number, y: number][]): string =>
  flat(
    points.map(([x, y]) => drop(x, y, 5.5)),
    C.sea,
  );

const floret = (x: number, y: number, turn: number, fill: string): string =>
  zoom(
    x,
    y,
    { turn },
    line(ring(4, 7.5, 6.5), C.violet, 3.4),
    flat(ring(4, 7.5, 6.5), fill),
    flat(circle(0, 0, 3.2), C.butter),
  );

const lilyPetal = (turn: number, fill: string): string =>
  at(0, 26, { turn }, shape('M0 0C-24 -12 -20 -46 0 -64C20 -46 24 -12 0 0Z', fill));

export const RAIN = {
  raindrop: join(
    plump(drop(0, 17, 48), C.sky, shine('M-34 8Q-31 -6 -21 -18', 5)),
    smallFace(0, 22, 0.8),
    drips([-54, -36], [52, -44]),
  ),
  umbrella: join(
    zoom(
      0,
      2,
      { turn: 14 },
      tube('M0 0V52C0 68 -22 68 -22 52', C.oak, 5),
      tube('M0 -54V-64', C.oak, 4),
      shape(
        'M-66 4C-64 -72 64 -72 66 4Q50 -10 33 4Q16 -10 0 4Q-16 -10 -33 4Q-50 -10 -66 4Z',
        C.pink,
        flat(['M0 -54Q-32 -40 -33 6H0Z', 'M0 -54Q32 -40 33 6H70V-60Z'], C.cream),
        line('M0 -54Q-32 -40 -33 4M0 -54V4M0 -54Q32 -40 33 4', C.plum, 2.6),
      ),
    ),
    drips([-56, -50], [60, -48], [46, 52], [-58, 26]),
  ),
  boot: join(
    flat(oval(0, 60, 70, 11), C.sky),
    plump('M-46 -50H16V0Q18 12 36 15C58 18 60 34 58 48H-46Z', C.honey, shine('M30 24Q42 25 46 31', 3.4)),
    shape('M-48 46H60V54Q60 60 54 60H-6L-10 55H-18V60H-42Q-48 60 -48 54Z', C.bark),
    shape(box(-51, -62, 72, 17, 7), C.cream),
    smallFace(-15, -10, 0.62, 'glad'),
    drips([46, -20], [62, -2]),
  ),
  boat: join(
    line('M0 -44V-68'),
    shape('M0 -68L22 -61L0 -54Z', C.rose),
    shape('M0 -46L40 14H-40Z', C.white, flat('M0 -46L40 14H0Z', C.mist), line('M0 -46V14', C.plum, 2.6)),
    shape(
      'M-70 -8L0 10L70 -8L42 46H-42Z',
      C.white,
      flat('M0 10L42 46H-42Z', C.mist),
      line('M-42 46L0 10L42 46', C.plum, 2.6),
    ),
    shape(
      'M-62 46q10 -12 21 -3q10 8 20 0q10 -9 21 0q10 8 20 0q10 -9 21 0q12 -6 21 3Q62 62 40 62H-40Q-62 62 -62 46Z',
      C.sky,
    ),
  ),
  caterpillar: join(
    [
      [56, 38, 16],
      [38, 24, 19],
      [12, 26, 20],
      [-12, 36, 21],
    ].map(([x, y, r], i) => [
      line(`M${x - 6} ${y}v${r + 6}M${x + 6} ${y}v${r + 6}`),
      plump(circle(x, y, r), i % 2 ? C.leaf : C.mint, dots(C.honey, 4, [x + 4, y - 5])),
    ]),
    plump(oval(-36, 6, 33, 30), C.mint),
    smallFace(-36, 8, 0.64),
    leaf(-64, -20, 64, 78, C.moss),
    drips([-36, -56], [22, -44], [52, -20], [54, -56]),
  ),
  cocoa: join(
    steam(-22, -48),
    steam(6, -52),
    tube('M38 -6C72 -12 70 40 34 38', C.mint, 8),
    plump('M-56 -22H42V34Q42 62 14 62H-28Q-56 62 -56 34Z', C.mint),
    shape(oval(-7, -22, 49, 14), C.bark),
    at(-24, -28, { turn: -14 }, shape(box(-10, -9, 20, 18, 5), C.white)),
    at(8, -27, { turn: 16 }, shape(box(-10, -9, 20, 18, 5), C.petal)),
    smallFace(-7, 20, 0.76, 'resting'),
  ),
  charm: tilt(
    8,
    line('M0 -72V-54', C.berry, 3.4),
    plump(
      'M-16 4H16Q40 26 52 52Q40 66 26 56Q14 72 0 58Q-14 72 -26 56Q-40 66 -52 52Q-40 26 -16 4Z',
      C.white,
      pair(line('M12 30L18 46', C.stone, 2.8)),
    ),
    plump(oval(0, -22, 38, 34), C.white),
    smallFace(0, -21, 0.7, 'glad'),
    pair(shape('M0 13L21 5Q26 14 21 24Z', C.sky)),
    shape(circle(0, 14, 5.5), C.sea),
  ),
  raincoat: join(
    pair(shape(oval(17, 66, 13, 7), C.amber)),
    pair(plump('M24 -24Q42 -18 68 22L49 33L28 6Z', C.honey)),
    plump(
      'M-26 -26H26L46 58Q0 70 -46 58Z',
      C.honey,
      line('M0 -20V66', C.plum, 2.8),
      pair(line('M16 32H32V42Q25 50 17 43Z', C.plum, 2.6)),
    ),
    plump('M0 -72C38 -72 46 -28 30 -19Q0 -6 -30 -19C-46 -28 -38 -72 0 -72Z', C.honey),
    shape(oval(0, -38, 26, 20), C.white),
    zoom(0, -41, { scale: 0.54 }, eyes('calm')),
    shape(oval(0, -32, 8, 4.5), C.amber),
    dots(C.plum, 3, [8, -2], [8, 12], [8, 26]),
    drips([-56, -38], [56, -44]),
  ),
  hydrangea: join(
    tube('M0 30V68', C.leaf, 5),
    leaf(-2, 56, 52, -72, C.moss),
    leaf(2, 56, 52, 72),
    zoom(
      0,
      -16,
      {},
      shape([circle(0, 0, 40), ...ring(9, 37, 16)], C.lilac),
      times(7, (i) => floret(...polar(0, 0, 32, i * 51.4), i * 25, [C.sky, C.mist, C.petal][i % 3])),
      floret(0, 0, 20, C.white),
    ),
  ),
  cloud: join(
    zoom(0, 16, {}, plump(CLOUD, C.mist)),
    smallFace(0, -14, 0.8, 'resting'),
    [
      [-38, 44],
      [-12, 58],
      [14, 42],
      [40, 56],
    ].map(([x, y]) => shape(drop(x, y, 8), C.sky)),
  ),
  rainbow: join(
    shape(
      'M-64 26V16a64 64 0 0 1 128 0V26H20V16a20 20 0 0 0 -40 0V26Z',
      C.rose,
      flat(circle(0, 18, 54), C.honey),
      flat(circle(0, 18, 43), C.leaf),
      flat(circle(0, 18, 32), C.sky),
    ),
    pair(plump([box(14, 26, 58, 24, 12), ...circles([33, 27, 13], [52, 25, 14])], C.white), smallFace(43, 32, 0.42)),
    twinkle(-58, -46, 9),
    twinkle(60, -48, 7, C.lilac),
  ),
  lily: join(
    flat(oval(0, 44, 74, 22), C.sky),
    shape('M14 42L46 54C14 66 -66 60 -66 36C-66 10 66 10 66 36Q66 44 60 47Z', C.leaf),
    [-68, 68].map((turn) => lilyPetal(turn, C.rose)),
    [-36, 36].map((turn) => lilyPetal(turn, C.pink)),
    lilyPetal(0, C.petal),
    twinkle(46, -50, 9),
    twinkle(-48, -46, 6),
  ),
};
