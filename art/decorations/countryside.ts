import { at, flat, glow, join, line, pair, plump, shape, shine, tube } from '../draw';
import { smallFace } from '../face';
import { daisy, flowerpot, leaf, yuzu } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, heart, oval, polar, star, times } from '../paths';
import { flame } from './lights';
import { MAT } from './textiles';

const strawberry = (x: number, y: number, turn: number): string =>
  at(
    x,
    y,
    { turn },
    shape(
      'M0 0C22 -4 18 20 4 30Q0 33 -4 30C-18 20 -22 -4 0 0Z',
      C.berry,
      flat(circles([-7, 12, 1.6], [6, 12, 1.6], [0, 21, 1.6]), C.butter),
    ),
    shape('M-10 1L0 -6L10 1L3 5L0 3L-3 5Z', C.leaf),
  );

export const GARDEN = {
  'garden-sunflower': join(
    tube('M0 -50V-100', C.leaf, 4),
    pair(leaf(3, -58, 38, 66)),
    shape(
      times(12, (i) => circle(...polar(0, -124, 35, i * 30), 11)),
      C.honey,
    ),
    shape(circle(0, -124, 28), C.fur),
    smallFace(0, -126, 0.55, 'glad'),
    flowerpot(C.clay),
  ),
  'garden-strawberries': join(
    [-42, 0, 42].map((x) => [-42, 42, 0].map((turn) => leaf(x, -50, x ? 44 : 60, turn, turn ? C.moss : C.leaf))),
    daisy(-22, -84, 12),
    daisy(30, -80, 10),
    plump(box(-64, -52, 128, 52, 9), C.oak, line('M-64 -26H64', C.bark, 2.6)),
    strawberry(-38, -60, 12),
    strawberry(2, -54, -4),
    strawberry(42, -62, -14),
  ),
  'garden-watering-can': join(
    tube(['M-34 -70C-80 -80 -78 -20 -38 -22'], C.sea, 6),
    shape('M24 -40L58 -82L68 -74L30 -14Z', C.sky),
    at(66, -82, { turn: 42 }, shape('M-8 6L-17 -8Q0 -16 17 -8L8 6Z', C.honey)),
    plump('M-36 -80H22L32 -10Q33 0 22 0H-36Q-47 0 -46 -10Z', C.sky, daisy(-7, -38, 18)),
    shape(box(-41, -89, 68, 13, 6), C.sea),
  ),
  'garden-birdhouse': join(
    shape(box(-7, -56, 14, 54, 3), C.bark),
    shape([box(-32, -12, 64, 10, 5), ...circles([-12, -12, 9], [8, -14, 11])], C.leaf),
    plump('M0 -148L42 -112L35 -52H-35L-42 -112Z', C.butter),
    tube('M-50 -108L0 -152L50 -108', C.rose, 11),
    shape(heart(0, -98, 18), C.bark),
    shape(box(-44, -58, 88, 11, 5), C.oak),
  ),
  'garden-picnic-blanket': join(
    shape(
      MAT,
      C.white,
      flat(
        times(4, (i) => `M${-62 + i * 35} -68h18L${-59 + i * 45} 2h-23Z`),
        C.rose,
        0.45,
      ),
      flat([box(-92, -57, 184, 13), box(-92, -28, 184, 16)], C.rose, 0.45),
    ),
    tube('M-46 -68C-46 -108 6 -108 6 -68', C.oak, 4),
    plump(
      'M-54 -70H14L8 -36Q7 -30 0 -30H-40Q-47 -30 -48 -36Z',
      C.oak,
      line(['M-54 -57H14', 'M-54 -44H14'], C.bark, 2.4),
    ),
    yuzu(42, -32, 13),
  ),
};

const toadstool = (x: number, scale: number, turn: number, fill: string): string =>
  at(
    x,
    -1,
    { scale, turn },
    plump('M-13 -62H13L19 -10Q19 0 0 0Q-19 0 -19 -10Z', C.cream),
    plump(
      'M0 -116C30 -116 48 -84 48 -68Q48 -54 0 -54Q-48 -54 -48 -68C-48 -84 -30 -116 0 -116Z',
      fill,
      flat(circles([-20, -88, 9], [10, -101, 6], [24, -76, 9], [-4, -69, 5]), C.cream),
    ),
  );

const bough = (y: number, half: number, fill: string): string =>
  plump(
    `M0 ${y - 62}Q${half * 0.4} ${y - 26} ${half} ${y - 6}Q${half} ${y + 2} 0 ${y + 4}Q${-half} ${y + 2} ${-half} ${y - 6}Q${-half * 0.4} ${y - 26} 0 ${y - 62}Z`,
    fill,
  );

export const FOREST = {
  'forest-toadstools': join(toadstool(-16, 1.08, -4, C.rose), toadstool(48, 0.62, 8, C.honey), leaf(-44, -2, 30, -46)),
  'forest-pine': join(
    shape(box(-11, -34, 22, 34, 5), C.bark),
    bough(-28, 62, C.moss),
    bough(-64, 50, C.leaf),
    bough(-98, 37, C.leaf),
    flat(circles([-26, -40, 4], [20, -38, 4], [10, -76, 4], [-18, -76, 4], [0, -114, 4]), C.butter),
  ),
  'forest-lantern': join(
    glow(0, -62, 78),
    tube('M-20 -114C-26 -152 26 -152 20 -114', C.oak, 3),
    shape('M-26 -98H26Q46 -56 28 -16H-28Q-46 -56 -26 -98Z', C.butter, shine('M-23 -72Q-26 -60 -24 -50')),
    flame(0, -34),
    plump('M-16 -122H16Q32 -114 37 -96H-37Q-32 -114 -16 -122Z', C.moss),
    plump(box(-38, -20, 76, 20, 8), C.moss),
  ),
  'forest-tent': join(
    pair(tube('M0 -120L12 -142', C.bark, 3)),
    plump('M0 -126Q34 -56 84 -6Q86 0 78 0H-78Q-86 0 -84 -6Q-34 -56 0 -126Z', C.honey, line('M-90 -18H90', C.cream, 7)),
    shape('M0 -84Q10 -34 34 0H-34Q-10 -34 0 -84Z', C.night, flat(star(0, -24, 9), C.butter)),
    pair(shape('M0 -84Q10 -34 34 0L46 -30Q20 -48 0 -84Z', C.butter)),
  ),
  'forest-hedgehog': join(
    [-24, 26].map((x) => shape(oval(x, -7, 11, 7), C.peach)),
    plump(
      `M-44 -8${times(9, (i) => `L${polar(10, -34, 68, -78 + i * 22).join(' ')}L${polar(10, -34, 55, -67 + i * 22).join(' ')}`).join('')}Z`,
      C.bark,
      line(['M18 -68l7 -7', 'M36 -48l9 -3', 'M32 -26l9 2', 'M12 -46l7 -4'], C.oak, 3.4),
    ),
    plump(
      'M-30 -68C0 -68 10 -36 2 -8H-36Q-60 -10 -72 -34Q-54 -40 -50 -52Q-44 -68 -30 -68Z',
      C.sand,
      flat(oval(-26, -27, 8, 5), C.rose, 0.6),
    ),
    shape(circle(-8, -62, 8), C.peach),
    flat(circles([-72, -34, 6], [-38, -41, 5]), C.eye),
    flat(circle(-39.5, -43, 1.7), C.white),
    line('M-55 -25Q-50 -21 -45 -25', C.eye, 2.4),
    leaf(22, -92, 28, 30),
  ),
};
