import { flat, glow, join, line, plump, shape, shine, tube } from '../draw';
import { smallFace } from '../face';
import { daisy, twinkle } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, crescent, heart, oval, star } from '../paths';

export const flame = (x: number, y: number): string =>
  shape(
    `M${x} ${y - 36}c8 10 15 17 13 25c-3 14 -23 14 -26 0c-2 -8 5 -15 13 -25Z`,
    C.honey,
    flat(oval(x, y - 9, 5, 7), C.white, 0.85),
  );

const firefly = (x: number, y: number): string =>
  join(glow(x, y, 14, C.butter, 0.55), flat(circle(x, y, 4.2), C.butter));

export const LIGHTS = {
  'light-bedside': join(
    glow(0, -96, 82),
    tube('M0 -80V-44', C.oak, 5),
    line('M24 -76V-60', C.plum, 2.4),
    shape(circle(24, -57, 3.6), C.honey),
    plump('M-16 0C-38 -12 -30 -52 0 -52C30 -52 38 -12 16 0Z', C.pink, shine('M-16 -30Q-14 -38 -8 -41')),
    plump(
      'M-22 -138H22Q28 -138 30 -132L47 -84Q49 -76 41 -76H-41Q-49 -76 -47 -84L-30 -132Q-28 -138 -22 -138Z',
      C.butter,
      line(['M-12 -136L-19 -78', 'M12 -136L19 -78'], C.honey, 3),
    ),
  ),
  'light-candle': join(
    glow(0, -100, 60),
    tube(circle(48, -25, 10), C.sky, 4),
    flame(0, -88),
    line('M0 -80V-90'),
    plump(
      box(-24, -80, 48, 68, 9),
      C.pink,
      flat('M-26 -82H26V-62a6 6 0 0 1 -12 0a6 6 0 0 0 -12 0v6a6 6 0 0 1 -12 0v-8a7 7 0 0 0 -16 0Z', C.cream),
    ),
    plump('M-48 -19H48Q44 0 24 0H-24Q-44 0 -48 -19Z', C.sky),
  ),
  'light-mushroom': join(
    glow(0, -72, 86),
    plump('M-18 -66H18C20 -44 30 -26 28 -12Q26 0 0 0Q-26 0 -28 -12C-30 -26 -20 -44 -18 -66Z', C.butter),
    smallFace(0, -31, 0.5),
    plump(
      'M0 -130C38 -130 62 -98 62 -76Q62 -58 0 -58Q-62 -58 -62 -76C-62 -98 -38 -130 0 -130Z',
      C.clay,
      flat(circles([-28, -98, 11], [12, -112, 8], [36, -86, 10], [0, -80, 7], [-52, -76, 6]), C.cream),
    ),
  ),
  'light-firefly-jar': join(
    glow(0, -62, 76, C.honey, 0.45),
    shape(
      'M-27 -108H27V-100Q46 -94 46 -74V-18Q46 0 28 0H-28Q-46 0 -46 -18V-74Q-46 -94 -27 -100Z',
      C.violet,
      flat(circles([-30, 2, 18], [0, 6, 18], [30, 2, 20]), C.leaf),
      [firefly(-14, -70), firefly(20, -76), firefly(8, -48), firefly(-22, -36), firefly(28, -34)],
      shine('M-35 -76V-56'),
    ),
    plump(box(-33, -122, 66, 18, 7), C.oak),
    shape(heart(33, -98, 9), C.pink),
  ),
  'light-moon': join(
    glow(0, -84, 92),
    plump('M-24 -26H24L36 0H-36Z', C.lilac, daisy(0, -10, 6)),
    line('M22 -140V-116', C.violet, 2.6),
    plump(crescent(2, -84, 64), C.butter),
    line('M2 -148Q22 -152 22 -140', C.violet, 2.6),
    smallFace(-24, -62, 0.6, 'resting'),
    shape(star(22, -104, 15), C.honey),
    twinkle(62, -118, 7),
  ),
};
