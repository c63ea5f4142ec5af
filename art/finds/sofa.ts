import { flat, join, line, pair, plump, shape, shine, zoom } from '../draw';
import { smallFace } from '../face';
import { sakura, twinkle } from '../motifs';
import { C, mix, shade } from '../palette';
import { box, circle, circles, heart, oval, times } from '../paths';
import { dots, tilt } from './parts';

const perforated = (count: number, dx: number, dy: number): string =>
  times(count, () => `l${dx * 4} ${dy * 4}a5 5 0 0 0 ${dx * 10} ${dy * 10}l${dx * 4} ${dy * 4}`).join('');

export const SOFA = {
  button: tilt(
    12,
    plump(circle(0, 0, 56), C.sky, shine('M-44 -18Q-38 -36 -20 -44')),
    shape(circle(0, 0, 38), mix(C.sky, C.ice, 0.55)),
    dots(C.plum, 7, [-13, -13], [13, -13], [-13, 13], [13, 13]),
    line('M-13 -13L13 13M13 -13L-13 13', C.rose, 5.5),
    line('M13 13C30 30 22 52 44 56S66 40 70 44', C.rose, 4.5),
  ),
  sock: tilt(
    -6,
    plump(
      'M-12 -56H44V18C44 34 36 42 24 48L-18 65C-46 74 -60 38 -36 26L-12 13Z',
      C.mint,
      line('M-20 -34H50', C.white, 7),
      flat([circle(46, 36, 22), circle(-46, 54, 26)], C.pink),
      line([circle(46, 36, 22), circle(-46, 54, 26)], C.plum, 2.6),
      line('M-14 20L6 58', C.white, 7),
    ),
    shape(
      box(-16, -68, 64, 21, 7),
      C.pink,
      line(
        times(5, (i) => `M${-4 + i * 10} -62v9`),
        C.rose,
        2.6,
      ),
    ),
    smallFace(16, -11, 0.58),
  ),
  key: join(
    tilt(
      -42,
      shape(
        [box(-7, -20, 14, 96, 7), box(0, 38, 28, 11, 3), box(0, 58, 32, 12, 3)],
        C.honey,
        flat(box(2, -20, 5, 100), C.amber, 0.6),
      ),
      shape(box(-14, -8, 28, 11, 5.5), C.amber),
      plump(heart(0, -40, 36), C.honey, shine('M-27 -48Q-26 -59 -17 -61', 3.4)),
      shape(heart(0, -40, 15), C.rose),
    ),
    twinkle(42, -36, 11),
    twinkle(-34, 44, 8, C.lilac),
  ),
  marble: join(
    shape(
      circle(0, 2, 54),
      C.ice,
      flat('M-54 24C-20 44 -6 -44 50 -26C16 -18 14 66 -54 24Z', C.sea),
      flat('M-52 22C-10 52 4 -24 52 -22C22 -4 16 62 -52 22Z', C.lilac),
      flat('M-50 26C0 58 14 -6 54 -18C34 8 18 68 -50 26Z', C.rose),
      line('M-40 -12Q-35 -32 -16 -39', C.white, 7),
      dots(C.white, 4, [-2, -41]),
      line('M22 46Q38 38 44 22', C.sky, 4),
    ),
    twinkle(58, -50, 11),
  ),
  pencil: join(
    line('M-44 58q14 12 24 2t22 0t22 0t22 0', C.violet, 3.6),
    zoom(
      4,
      -6,
      { turn: 38 },
      plump(box(-22, -72, 44, 34, 13), C.pink),
      shape('M-22 36L0 76L22 36Z', C.sand, flat(box(-20, 60, 40, 20), C.plum)),
      shape(
        'M-22 -42H22V36Q15 45 8 36Q0 46 -8 36Q-15 45 -22 36Z',
        C.honey,
        flat(box(12, -42, 12, 90), C.amber, 0.6),
        flat(box(-22, -42, 9, 90), C.butter),
      ),
      shape(box(-24, -50, 48, 15, 4), C.stone),
      smallFace(0, -4, 0.48),
    ),
  ),
  puzzle: zoom(
    -8,
    10,
    { turn: -10 },
    plump(
      'M-40 -46H-10C-24 -78 24 -78 10 -46H40Q46 -46 46 -40V-10C78 -24 78 24 46 10V40Q46 46 40 46H10C22 18 -22 18 -10 46H-40Q-46 46 -46 40V10C-20 22 -20 -22 -46 -10V-40Q-46 -46 -40 -46Z',
      C.sky,
      flat(circles([22, -40, 10], [36, -36, 12], [48, -32, 9]), C.white),
    ),
    smallFace(7, -7, 0.64),
  ),
  spool: join(
    line('M24 22C62 14 44 52 68 54', C.berry, 4),
    zoom(
      -10,
      0,
      { turn: -6 },
      shape(box(-46, 40, 92, 19, 9), C.oak),
      plump(
        box(-36, -42, 72, 84, 8),
        C.pink,
        line(
          [-32, -22, 24, 34].map((y) => `M-36 ${y}Q0 ${y + 5} 36 ${y - 3}`),
          C.rose,
          2.6,
        ),
      ),
      shape(box(-46, -59, 92, 19, 9), C.oak, shine('M-35 -50H-20', 3)),
      smallFace(0, -1, 0.66, 'resting'),
    ),
  ),
  die: tilt(
    8,
    shape(
      'M-6 -62Q0 -65 6 -62L52 -38Q57 -35 57 -29V28Q57 34 52 37L6 63Q0 66 -6 63L-52 37Q-57 34 -57 28V-29Q-57 -35 -52 -38Z',
      C.white,
      flat('M-60 -35L0 -5V70L-60 40Z', C.cream),
      flat('M60 -35L0 -5V70L60 40Z', shade(C.cream)),
      line('M-55 -33L0 -5L55 -33M0 -5V64', C.plum, 3),
    ),
    flat(oval(0, -34, 13, 8), C.rose),
    flat([oval(-41, -6, 6, 7.5), oval(-16, 38, 6, 7.5)], C.violet),
    flat([oval(14, 40, 5.5, 7), oval(28, 16, 5.5, 7), oval(43, -8, 5.5, 7)], C.moss),
  ),
  stamp: join(
    tilt(
      -8,
      shape(
        `M-45 -54${perforated(5, 1, 0)}${perforated(6, 0, 1)}${perforated(5, -1, 0)}${perforated(6, 0, -1)}Z`,
        C.white,
      ),
      shape(box(-31, -40, 62, 80, 3), C.sky, flat(oval(0, 44, 50, 22), C.leaf), line('M0 0V30', C.moss, 4)),
      sakura(0, -8, 19),
    ),
    line(
      [30, 41, 52].map((y) => `M18 ${y}q9 -7 18 0t18 0t16 -1`),
      C.violet,
      3,
    ),
  ),
  plane: join(
    line(['M-68 62q6 2 11 0', 'M-48 57q5 -3 8 -8'], C.violet, 3.6),
    shape('M68 -54L-26 10L-20 46L10 20Z', C.sea),
    shape('M68 -54L-68 -10L-30 10Z', C.ice),
    shape('M68 -54L-30 10L-20 46L-10 18Z', C.sky),
    shape('M68 -54L-10 18L38 44Z', C.white, flat(heart(31, 12, 11), C.rose)),
  ),
  cassette: tilt(
    -8,
    plump(box(-66, -44, 132, 88, 11), C.lilac),
    shape(
      box(-53, -33, 106, 52, 6),
      C.cream,
      flat(box(-60, 4, 120, 20), C.pink),
      line('M-40 -23q5 -5 9 0t9 0t9 0t9 0', C.violet, 2.4),
      flat(heart(38, -23, 6), C.rose),
    ),
    shape(box(-38, -13, 76, 25, 12.5), C.night),
    pair(shape(circle(25, -0.5, 9), C.white), flat(circle(25, -0.5, 3.4), C.plum)),
    shape('M-36 44L-29 27H29L36 44Z', C.violet),
    pair(dots(C.cream, 3, [17, 36]), dots(C.plum, 2.4, [55, 33])),
  ),
  cheese: join(
    shape(
      'M-64 -10L24 -52C46 -46 62 -30 64 -10Z',
      C.butter,
      flat([oval(22, -30, 10, 5), oval(-12, -18, 6, 3)], C.honey),
    ),
    plump(
      'M-64 -10H64V10a9 9 0 0 0 0 20V44Q64 50 58 50H-58Q-64 50 -64 44Z',
      C.honey,
      flat(circles([-48, 6, 7], [-42, 38, 10], [40, 4, 6], [34, 42, 7]), C.amber),
    ),
    smallFace(-2, 15, 0.66),
  ),
};
