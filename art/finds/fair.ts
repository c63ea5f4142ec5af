import { at, flat, glow, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { smallFace } from '../face';
import { sakura, twinkle } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, oval, star, times } from '../paths';
import { cherry, dots, tilt } from './parts';

const kernel = (x: number, y: number, fill: string): string =>
  shape(circles([x - 7, y + 2, 9], [x + 7, y + 3, 9], [x, y - 6, 10]), fill, flat(circle(x + 1, y + 2, 3.4), C.honey));

const ribbon = (x: number, y: number, turn: number, fill: string): string =>
  at(x, y, { turn }, shape('M-14 -9L0 -2L14 -9V9L0 2L-14 9Z', fill));

export const FAIR = {
  ticket: tilt(
    -16,
    plump(
      'M-60 -36H60Q66 -36 66 -30V-11a11 11 0 0 0 0 22V30Q66 36 60 36H-60Q-66 36 -66 30V11a11 11 0 0 0 0 -22V-30Q-66 -36 -60 -36Z',
      C.pink,
      line(
        times(6, (i) => `M32 ${-32 + i * 12}v5`),
        C.plum,
        2.8,
      ),
    ),
    shape(box(-46, -24, 68, 48, 8), C.cream),
    shape(star(-12, 1, 18), C.honey),
    line('M44 -16V16', C.berry, 4),
  ),
  balloon: tilt(
    8,
    line('M0 42q-12 10 0 17t-4 14', C.violet, 3.2),
    shape('M0 30L9 44H-9Z', C.rose),
    plump('M0 -70C58 -70 60 10 0 35C-60 10 -58 -70 0 -70Z', C.pink, shine('M-31 -34Q-28 -52 -13 -58', 5)),
    smallFace(0, -18, 0.74),
  ),
  popcorn: join(
    kernel(-14, -50, C.cream),
    kernel(16, -52, C.butter),
    kernel(-36, -28, C.butter),
    kernel(36, -28, C.cream),
    kernel(-12, -26, C.white),
    kernel(13, -28, C.cream),
    shape(
      'M-48 -18Q-36 -26 -28 -16Q-18 -24 -9 -15Q0 -24 9 -15Q18 -24 28 -16Q36 -26 48 -18L35 66H-35Z',
      C.white,
      flat(['M-50 -30H-29L-21 68H-40Z', 'M-9 -30H9L7 68H-7Z', 'M50 -30H29L21 68H40Z'], C.rose),
    ),
    shape(oval(0, 24, 28, 21), C.cream),
    smallFace(0, 21, 0.52, 'glad'),
  ),
  pinwheel: join(
    tube('M0 -14L10 70', C.oak, 5),
    [C.rose, C.honey, C.sea, C.leaf].map((fill, i) =>
      zoom(
        0,
        -14,
        { turn: i * 90 + 14 },
        shape('M0 0V-58L32 -30V0Z', fill),
        shape('M0 0L32 -30V0Z', mix(fill, C.white, 0.6)),
      ),
    ),
    shape(circle(0, -14, 7), C.white),
  ),
  drum: join(
    pair(tube('M14 -32L54 -60', C.oak, 4), shape(circle(13, -33, 8), C.pink)),
    plump('M-54 -6V44C-54 68 54 68 54 44V-6Z', C.sea, line('M-54 8L-36 50L-18 16L0 56L18 16L36 50L54 8', C.cream, 3.4)),
    shape('M-56 38C-50 58 50 58 56 38V48C50 72 -50 72 -56 48Z', C.honey),
    shape('M-56 -6V4C-50 28 50 28 56 4V-6Z', C.honey),
    shape(oval(0, -6, 56, 17), C.cream),
  ),
  floss: tilt(
    12,
    shape('M-12 20H12L3 72H-3Z', C.white, line('M-12 42L12 34M-12 58L12 50', C.sea, 4.4)),
    plump(
      circles(
        [0, -20, 36],
        [-30, -30, 21],
        [-10, -48, 21],
        [18, -46, 21],
        [34, -22, 20],
        [24, 4, 21],
        [-2, 10, 20],
        [-29, 0, 21],
      ),
      C.pink,
      line(['M-36 -32Q-30 -44 -18 -42', 'M4 -54Q18 -58 26 -46', 'M10 16Q24 16 30 6'], C.petal, 4),
    ),
    smallFace(0, -18, 0.7, 'glad'),
  ),
  kite: join(
    line('M-10 34C-16 62 -34 64 -42 50S-62 40 -68 58', C.violet, 3),
    ribbon(-24, 57, 70, C.rose),
    ribbon(-52, 43, 100, C.honey),
    zoom(
      20,
      -26,
      { turn: 26 },
      shape(
        'M0 -46L44 0L0 68L-44 0Z',
        C.butter,
        flat('M0 0V-50H50V0Z', C.sky),
        flat('M0 0V70H-50V0Z', C.mint),
        flat('M0 0V70H50V0Z', C.pink),
        line('M0 -46V68M-44 0H44', C.plum, 2.6),
      ),
      shape(circle(0, 1, 19), C.white),
      smallFace(0, 0, 0.4),
    ),
  ),
  top: join(
    line(['M-44 54Q-34 66 -20 66', 'M14 66Q34 64 42 52'], C.lilac, 3.6),
    tilt(
      12,
      shape(box(-7, -64, 14, 40, 7), C.oak),
      shape('M-8 46L0 66L8 46Z', C.oak),
      plump(
        'M-60 -6C-50 -44 50 -44 60 -6C54 22 22 38 8 52H-8C-22 38 -54 22 -60 -6Z',
        C.cream,
        line('M-62 -10Q0 20 62 -10', C.rose, 13),
        line('M-50 16Q0 38 50 16', C.sea, 8),
        line('M-40 -28Q0 -10 40 -28', C.honey, 8),
        flat(box(-30, 39, 60, 20), C.leaf),
      ),
    ),
  ),
  icecream: tilt(
    -10,
    shape(
      'M-31 8H31L4 70Q0 75 -4 70Z',
      C.ginger,
      line(
        [-20, -4, 12].flatMap((x) => [`M${x - 10} 12l44 50`, `M${10 - x} 12l-44 50`]),
        C.fur,
        2.6,
      ),
    ),
    plump(
      [circle(0, -18, 37), ...circles([-31, 7, 11], [-11, 11, 12], [11, 11, 12], [31, 7, 11])],
      C.mint,
      dots(C.bark, 2.6, [-20, -38], [18, -40], [28, 6], [-26, 8], [0, 12]),
    ),
    cherry(2, -56),
    smallFace(0, -17, 0.66),
  ),
  ukulele: join(
    zoom(
      -4,
      4,
      { turn: 38 },
      plump([circle(0, 42, 34), circle(0, 6, 26)], C.ginger),
      shape(box(-7, -58, 14, 58, 2), C.bark),
      pair(dots(C.plum, 4, [16, -73], [16, -62])),
      shape(box(-12, -81, 24, 27, 6), C.ginger),
      shape(circle(0, 19, 12), C.plum),
      shape(box(-14, 48, 28, 8, 3), C.bark),
      line('M-3 -66V50M3 -66V50', C.cream, 1.5),
    ),
    flat([oval(-52, -26, 7, 5.5), oval(-30, -32, 7, 5.5)], C.violet),
    line('M-47 -27V-52L-25 -58V-33', C.violet, 3.6),
  ),
  hat: join(
    pair(at(15, -26, { turn: 12 }, shape(oval(0, -20, 10, 25), C.white, flat(oval(0, -20, 4.5, 17), C.pink)))),
    plump('M-40 10H40L43 56Q0 74 -43 56Z', C.violet, flat('M-50 20Q0 36 50 20V34Q0 50 -50 34Z', C.pink)),
    shape(oval(0, 10, 62, 15), C.violet),
    flat(oval(0, 9, 39, 8), C.night),
    shape('M-32 12C-42 -44 42 -44 32 12Q0 20 -32 12Z', C.white),
    smallFace(0, -7, 0.58),
    pair(shape(oval(22, 15, 9, 7), C.white)),
    twinkle(-54, -34, 10),
    twinkle(54, -42, 8),
  ),
  lantern: join(
    glow(0, 0, 78),
    line('M0 -52V-70'),
    tube('M0 50V68', C.rose, 6),
    shape(box(-22, -57, 44, 16, 5), C.bark),
    shape(box(-22, 37, 44, 15, 5), C.bark),
    plump(
      oval(0, -3, 55, 44),
      C.butter,
      line(
        [-30, -15, 0, 15, 28].map((y) => `M-60 ${y - 5}Q0 ${y + 6} 60 ${y - 5}`),
        C.honey,
        2.6,
      ),
    ),
    sakura(0, -3, 22, { fill: C.pink }),
  ),
};
