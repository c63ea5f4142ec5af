import { at, flat, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { smallFace } from '../face';
import { daisy, leaf, twinkle } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, heart, oval } from '../paths';
import { around, dots, ring, tilt } from './parts';

const seed = (x: number, y: number, turn: number): string =>
  zoom(
    x,
    y,
    { turn },
    line('M0 8V-4M0 -4L-7 -10M0 -4V-13M0 -4L7 -10', C.violet, 2.2),
    flat(oval(0, 9, 2.4, 3.6), C.bark),
  );

const scales = (y: number, xs: number[]): string[] =>
  xs.map((x) =>
    shape(
      `M${x - 14} ${y - 16}H${x + 14}V${y - 4}Q${x + 12} ${y + 8} ${x} ${y + 12}Q${x - 12} ${y + 8} ${x - 14} ${y - 4}Z`,
      C.oak,
      flat(oval(x, y - 14, 15, 15), C.fur),
    ),
  );

const egg = (x: number, y: number, turn: number, fill: string): string =>
  at(
    x,
    y,
    { turn },
    plump(
      'M0 -26C14 -26 20 -4 20 4A20 20 0 0 1 -20 4C-20 -4 -14 -26 0 -26Z',
      fill,
      dots(C.white, 2.2, [-7, -12], [5, -16], [8, -5], [-3, -2]),
    ),
  );

export const HEDGE = {
  acorn: tilt(
    10,
    tube('M0 -46Q0 -58 9 -63', C.bark, 5),
    plump('M-42 -14H42C46 26 26 52 7 58Q0 68 -7 58C-26 52 -46 26 -42 -14Z', C.ginger),
    plump(
      'M-52 -14C-54 -38 -28 -49 0 -49C28 -49 54 -38 52 -14Q50 -5 38 -5H-38Q-50 -5 -52 -14Z',
      C.bark,
      line(
        [...[-27, -9, 9].map((x) => `M${x} -35q9 10 18 0`), ...[-36, -18, 0, 18].map((x) => `M${x} -22q9 10 18 0`)],
        C.oak,
        2.6,
      ),
    ),
    smallFace(0, 17, 0.72),
  ),
  clover: join(
    tube('M0 0Q2 44 22 66', C.leaf, 5),
    zoom(
      0,
      -10,
      { turn: 38 },
      around(4, shape(heart(0, -28, 29), C.leaf, flat(heart(0, -19, 15), C.mint), line('M0 -4V-26', C.moss, 2.4))),
      shape(circle(0, 0, 5), C.moss),
    ),
    twinkle(-56, 52, 9),
  ),
  ladybird: tilt(
    -14,
    pair(line('M40 0L58 -8M46 24H63M38 46L53 58'), line('M10 -48Q13 -62 24 -63'), flat(circle(25, -63, 5), C.plum)),
    plump(
      oval(0, 18, 49, 47),
      C.rose,
      line('M0 -20V66'),
      pair(flat([circle(27, 8, 8), circle(17, 36, 9), circle(41, 32, 5.5)], C.plum)),
    ),
    plump(oval(0, -27, 33, 25), C.cream, flat('M-40 -60H40V-34Q16 -48 0 -36Q-16 -48 -40 -34Z', C.plum)),
    smallFace(0, -24, 0.6),
  ),
  feather: tilt(
    36,
    shape(
      'M0 -78C24 -60 33 -34 31 -14L19 -4L30 -2C28 22 16 38 0 46C-14 40 -25 28 -29 12L-18 10L-31 0C-34 -30 -24 -60 0 -78Z',
      C.sky,
      flat(box(0, -80, 40, 130), C.sea, 0.5),
      flat('M-40 -80H40V-58L0 -36L-40 -58Z', C.violet),
      line('M-34 -42L0 -22L34 -42', C.white, 6),
      line('M0 8L-14 -6M0 26L15 12', C.ice, 3),
    ),
    tube('M0 72V30', C.cream, 3.5),
    line('M0 30V-46', C.plum, 3),
  ),
  snail: join(
    line('M-50 -12L-57 -34M-34 -12L-29 -35'),
    shape(circle(-58, -37, 5), C.butter),
    shape(circle(-28, -38, 5), C.butter),
    plump('M-68 8C-68 -22 -18 -22 -18 8V26H48Q64 34 70 48Q68 54 56 54H-36C-60 54 -68 36 -68 8Z', C.butter),
    plump(
      circle(20, -2, 41),
      C.lilac,
      line(
        'M20 -2c8 -3 9 10 0 12c-14 3 -20 -14 -10 -23c14 -13 35 -1 34 16c-1 16 -14 26 -34 26',
        mix(C.violet, C.plum, 0.3),
        3.6,
      ),
      shine('M-7 -20Q-1 -31 11 -34'),
    ),
    smallFace(-44, 9, 0.5),
  ),
  dandelion: join(
    tube('M-12 0Q-14 40 -4 68', C.leaf, 4),
    leaf(-6, 62, 38, 58),
    leaf(-8, 60, 30, -62),
    zoom(
      -12,
      -22,
      {},
      shape(
        [circle(0, 0, 36), ...ring(13, 35, 10)],
        C.white,
        around(13, line('M0 -22V-34M0 -33L-4 -39M0 -33L4 -39', C.lilac, 2)),
      ),
      flat(circle(0, 0, 21), C.cream),
      smallFace(0, -1, 0.5, 'resting'),
    ),
    seed(52, -48, 30),
    seed(60, -14, 55),
    seed(46, 14, 70),
  ),
  maple: tilt(
    -12,
    tube('M0 34Q0 56 6 66', C.bark, 3.5),
    plump(
      'M0 -70L14 -44L27 -49L23 -16L42 -34L46 -21L68 -24L58 2L67 10L34 32L38 45L0 39L-38 45L-34 32L-67 10L-58 2L-68 -24L-46 -21L-42 -34L-23 -16L-27 -49L-14 -44Z',
      C.amber,
      line('M0 -14V-46M32 4L50 -9M-32 4L-50 -9', C.butter, 3),
    ),
    smallFace(0, 8, 0.66, 'glad'),
  ),
  pinecone: tilt(
    14,
    tube('M0 -50V-66', C.bark, 4),
    scales(54, [0]),
    scales(38, [-13, 13]),
    scales(20, [-25, 25, 0]),
    scales(1, [-35, 35, -13, 13]),
    scales(-18, [-27, 27, 0]),
    shape(
      'M-41 -33Q-34 -56 0 -56Q34 -56 41 -33Q32 -26 26 -34Q13 -18 0 -33Q-13 -18 -26 -34Q-32 -26 -41 -33Z',
      C.fur,
      shine('M-24 -44Q-18 -49 -10 -49', 3),
    ),
    line('M4 -62L36 -72M4 -62L42 -60M-4 -62L-34 -70M-4 -62L-40 -57', C.moss, 4),
  ),
  strawberry: tilt(
    -8,
    plump(
      'M0 -42C30 -52 56 -34 51 -4C47 28 20 64 0 64C-20 64 -47 28 -51 -4C-56 -34 -30 -52 0 -42Z',
      C.rose,
      flat(
        [
          [-36, -12],
          [36, -12],
          [-24, 28],
          [24, 28],
          [0, 32],
          [-10, 47],
          [10, 47],
          [0, -14],
        ].map(([x, y]) => oval(x, y, 2.2, 3.4)),
        C.butter,
      ),
    ),
    tube('M0 -48Q0 -60 7 -65', C.leaf, 4),
    shape(
      'M0 -52Q22 -60 40 -44Q30 -38 22 -40Q28 -32 25 -24Q12 -26 7 -34Q4 -26 0 -24Q-4 -26 -7 -34Q-12 -26 -25 -24Q-28 -32 -22 -40Q-30 -38 -40 -44Q-22 -60 0 -52Z',
      C.leaf,
    ),
    smallFace(0, 3, 0.72),
  ),
  seeds: join(
    zoom(
      -8,
      -3,
      { turn: -8 },
      plump(box(-42, -60, 84, 118, 7), C.sand),
      shape('M-42 -53Q-42 -60 -35 -60H35Q42 -60 42 -53V-44L0 -34L-42 -44Z', C.leaf),
      shape(
        box(-29, -24, 58, 58, 14),
        C.ice,
        line('M0 6V36', C.moss, 4),
        flat([oval(-10, 25, 9, 4), oval(10, 22, 9, 4)], C.moss),
        daisy(0, -1, 19, C.rose),
      ),
      line('M-18 45H18', C.bark, 3.4),
    ),
    [
      [50, 58, 60],
      [62, 42, 20],
      [56, 22, -20],
    ].map(([x, y, turn]) => at(x, y, { turn }, shape('M0 -9Q9 4 0 8Q-9 4 0 -9Z', C.fur))),
  ),
  butterfly: tilt(
    -10,
    pair(
      plump('M4 4C30 -2 58 12 52 38C46 62 10 58 4 22Z', C.pink, flat(circle(31, 30, 9), C.white)),
      plump(
        'M4 -6C14 -48 56 -62 67 -38C76 -12 46 12 4 8Z',
        C.sky,
        flat(circle(43, -24, 12), C.white),
        flat(circle(43, -24, 6), C.honey),
        dots(C.white, 3.4, [22, -8]),
      ),
      line('M3 -34Q6 -52 16 -56'),
      flat(circle(17, -56, 4.4), C.plum),
    ),
    shape(oval(0, 12, 9, 31), C.butter, line('M-10 10H10M-10 22H10', C.amber, 3)),
    shape(circle(0, -22, 16), C.butter),
    smallFace(0, -23, 0.33),
  ),
  nest: join(
    shape(oval(0, 2, 60, 18), C.bark),
    egg(-27, -10, -16, C.sky),
    egg(28, -10, 16, C.mint),
    egg(0, -18, 0, C.sky),
    line('M-58 14L-73 6M58 22L72 22M-46 42L-60 50', C.bark, 4),
    plump(
      'M-64 2Q0 24 64 2C66 38 36 56 0 56C-36 56 -66 38 -64 2Z',
      C.fur,
      line(['M-54 18Q-30 32 -4 29', 'M8 24Q34 24 56 14', 'M-40 38Q-14 48 12 43', 'M10 35Q32 36 48 28'], C.bark, 3),
      line(['M-36 18Q-20 23 -6 21', 'M22 46Q32 44 38 40', 'M-28 35L-8 37'], C.sand, 2.6),
    ),
    leaf(52, 10, 26, 44),
  ),
};
