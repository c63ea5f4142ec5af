import { at, flat, glow, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { smallFace } from '../face';
import { twinkle } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, crescent, oval, polar, star, times } from '../paths';
import { dots, ring, steam, tilt } from './parts';

const slipper = join(
  shape(box(-25, -56, 50, 112, 25), C.pink, flat(oval(0, -24, 16, 24), C.petal)),
  pair(at(11, 0, { turn: 12 }, shape(oval(0, -14, 8, 19), C.white, flat(oval(0, -14, 3.4, 12), C.rose)))),
  plump('M-28 14C-28 -10 28 -10 28 14V32C28 68 -28 68 -28 32Z', C.white),
  smallFace(0, 26, 0.54, 'resting'),
);

const PLOUGH: [number, number][] = [
  [-38, -18],
  [-20, -20],
  [-6, -8],
  [6, 2],
  [10, 22],
  [34, 20],
  [37, -2],
];

export const NIGHT = {
  firefly: join(
    glow(22, 26, 54, C.honey, 0.85),
    zoom(
      0,
      0,
      { turn: -36 },
      pair(
        at(14, -10, { turn: -58 }, shape(oval(0, 24, 15, 28), C.ice, line('M0 6V36', C.sky, 2.6))),
        line('M9 -52Q12 -66 23 -67'),
        flat(circle(24, -67, 4.4), C.plum),
      ),
      shape(
        oval(0, 24, 27, 37),
        C.butter,
        flat(oval(0, -8, 40, 26), C.violet),
        line('M-28 10Q0 27 28 10', C.plum, 2.8),
        shine('M-16 32Q-14 44 -7 49'),
      ),
      plump(oval(0, -30, 29, 25), C.lilac),
      smallFace(0, -30, 0.56),
    ),
  ),
  milk: join(
    steam(-24, -50),
    steam(2, -52),
    shape(
      'M-52 -42H30L23 54Q22 64 12 64H-34Q-44 64 -45 54Z',
      C.ice,
      flat('M-60 -22Q-34 -30 -11 -23T40 -24V70H-60Z', C.white),
      line('M-60 -22Q-34 -30 -11 -23T40 -24', C.sky, 2.6),
    ),
    smallFace(-11, 10, 0.68, 'resting'),
    plump(circle(42, 42, 24), C.ginger, dots(C.bark, 3.4, [34, 32], [51, 35], [42, 45], [30, 49], [50, 53])),
  ),
  slippers: join(zoom(-34, -4, { turn: 8 }, slipper), zoom(34, 2, { turn: -8 }, slipper)),
  sheep: join(
    [-24, -4, 22, 42].map((x) => tube(`M${x} 30V56`, C.bark, 7)),
    plump(
      [
        oval(10, 0, 46, 34),
        ...times(11, (i) => {
          const [x, y] = polar(0, 0, 1, i * 32.7);
          return circle(10 + x * 43, y * 30, 16);
        }),
      ],
      C.white,
      line(['M30 -14q8 -6 12 3', 'M22 16q8 7 15 -1'], C.stone, 3),
    ),
    zoom(
      -32,
      -4,
      { turn: -8 },
      pair(at(29, -6, { turn: 24 }, shape(oval(0, 0, 12, 7), C.peach))),
      shape(oval(0, 2, 26, 25), C.peach),
      shape(circles([-14, -21, 9], [0, -25, 11], [14, -21, 9]), C.white),
      smallFace(0, 4, 0.52, 'resting'),
    ),
  ),
  comet: join(
    shape(
      'M-46 4Q-6 -50 52 -66L40 -44L70 -46L50 -20L68 -14Q30 10 -4 50Z',
      C.lilac,
      flat('M-36 10Q0 -30 50 -38Q24 -4 -10 38Z', C.pink),
      flat('M-30 14Q-4 -12 24 -16Q8 8 -14 30Z', C.petal),
    ),
    plump(circle(-30, 30, 35), C.butter),
    smallFace(-30, 29, 0.66, 'glad'),
    twinkle(46, 42, 11),
    twinkle(-48, -44, 9),
  ),
  storybook: join(
    shape('M-70 -22H70V52H12Q0 60 -12 52H-70Z', C.violet),
    pair(shape('M0 -24Q26 -42 62 -32V42Q26 34 0 48Z', C.cream)),
    line(
      [-14, 0, 14, 27].map((y) => `M-50 ${y - 3}Q-30 ${y - 7} -12 ${y + 1}`),
      C.oak,
      3,
    ),
    shape(crescent(32, 4, 19), C.honey),
    shape('M-5 48V68L1 63L7 68V46Z', C.rose),
    shape(star(4, -56, 13), C.honey),
    twinkle(-30, -54, 7, C.lilac),
    twinkle(38, -56, 7, C.rose),
  ),
  bat: tilt(
    -8,
    pair(
      shape(
        'M22 -6Q40 -34 60 -32Q76 -8 72 22Q62 10 53 24Q43 12 34 28L20 24Z',
        C.violet,
        line('M58 -28Q58 -2 53 22M56 -28Q42 -4 35 24', C.night, 2.2),
      ),
      shape('M8 -32Q16 -54 30 -56Q36 -38 29 -20Z', C.lilac, flat('M17 -30Q20 -42 27 -46Q29 -36 26 -26Z', C.pink)),
      tube('M11 38V48', C.lilac, 4),
    ),
    plump(oval(0, 3, 35, 40), C.lilac, flat(oval(0, 32, 19, 17), C.mist)),
    smallFace(0, -6, 0.66),
  ),
  nightcap: join(
    plump(
      'M-56 38C-52 -20 -26 -62 12 -60C44 -58 60 -26 58 6L48 8Q42 -14 30 -20Q40 8 40 38Z',
      C.violet,
      flat([star(-22, 8, 9), star(4, -32, 8), star(18, 12, 7)], C.butter),
      dots(C.mist, 2.4, [-24, -20], [2, -8], [36, -36], [-40, 22]),
    ),
    plump(box(-64, 32, 112, 27, 13.5), C.cream),
    zoom(55, 16, {}, plump([circle(0, 0, 10), ...ring(7, 9, 6)], C.butter)),
  ),
  map: tilt(
    -8,
    shape(
      box(-56, -44, 112, 88),
      C.night,
      line(`M${PLOUGH.join('L')}L6 2`, C.lilac, 2),
      flat(
        PLOUGH.map(([x, y]) => star(x, y, 6.5)),
        C.butter,
      ),
      flat(crescent(-30, 22, 10), C.mist),
      dots(C.white, 1.6, [10, -30], [32, -26], [-8, 30]),
    ),
    pair(tube('M58 -58V58', C.bark, 4), shape(box(50, -50, 17, 100, 7), C.sand)),
  ),
  saucer: tilt(
    -10,
    flat('M-20 26H20L42 68Q0 78 -42 68Z', C.honey, 0.5),
    twinkle(0, 54, 9, C.amber),
    shape(
      'M-38 -4C-44 -78 44 -78 38 -4Z',
      C.ice,
      pair(line('M8 -34L13 -44', C.plum, 2.6), flat(circle(13, -45, 3.4), C.moss)),
      shape(oval(0, -14, 25, 22), C.leaf),
      smallFace(0, -20, 0.46),
    ),
    plump('M-38 -10Q0 2 38 -10Q70 -2 70 12C64 40 -64 40 -70 12Q-70 -2 -38 -10Z', C.lilac),
    [
      [-48, 11],
      [-18, 18],
      [18, 18],
      [48, 11],
    ].map(([x, y]) => shape(circle(x, y, 6), C.butter)),
  ),
  moon: join(
    glow(0, -22, 56),
    at(0, -22, { turn: -10 }, plump(crescent(0, 0, 42), C.butter), smallFace(-15, 13, 0.46, 'resting')),
    shape(box(-24, 56, 48, 12, 5), C.sea),
    plump(
      'M-62 16H62C60 48 34 62 0 62C-34 62 -60 48 -62 16Z',
      C.sky,
      line('M-48 36q8 -8 16 0t16 0t16 0t16 0t16 0t16 0', C.white, 3.2),
    ),
    shape(box(-66, 10, 132, 12, 6), C.ice),
    twinkle(34, -48, 9),
    twinkle(56, -18, 6, C.lilac),
  ),
  star: join(
    glow(0, -12, 68),
    pair(shape(circle(64, 50, 7), C.pink)),
    plump(oval(0, 48, 61, 21), C.lilac, line('M-60 48Q0 66 60 48', C.violet, 2.8)),
    at(0, -10, { turn: -6 }, plump(star(0, 0, 58), C.honey, shine('M-10 -28L-3 -42')), smallFace(0, 1, 0.72, 'glad')),
    twinkle(-54, -52, 8),
    twinkle(54, -54, 10, C.rose),
  ),
};
