import { at, flat, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { smallFace } from '../face';
import { twinkle } from '../motifs';
import { C } from '../palette';
import { box, circle, oval, star } from '../paths';
import { around, bubble, dots, hole, tilt } from './parts';

export const SHORE = {
  starfish: join(
    zoom(
      0,
      5,
      { turn: 12 },
      around(5, line('M-22 -16Q-14 -40 -9 -58Q0 -74 9 -58Q14 -40 22 -16L0 8Z', C.plum, 7.2)),
      around(5, flat('M-22 -16Q-14 -40 -9 -58Q0 -74 9 -58Q14 -40 22 -16L0 8Z', C.peach)),
      around(5, dots(C.clay, 2.6, [0, -54]), dots(C.clay, 3.4, [0, -43]), dots(C.clay, 4, [0, -31])),
      smallFace(0, -2, 0.56, 'glad'),
    ),
    bubble(-52, -50, 7),
    bubble(-38, -64, 4),
  ),
  bucket: join(
    at(
      30,
      -22,
      { turn: 20 },
      tube('M0 10V-26', C.honey, 6),
      tube('M-10 -42H10Q10 -27 0 -27Q-10 -27 -10 -42Z', C.honey, 4),
    ),
    shape('M-42 -18Q-32 -44 -10 -40Q10 -42 26 -18Z', C.sand, dots(C.fur, 1.6, [-20, -30], [-6, -33], [4, -27])),
    plump('M-47 -14H47L38 54Q37 63 28 63H-28Q-37 63 -38 54Z', C.sea, flat(star(0, 38, 15), C.butter)),
    shape(box(-54, -23, 108, 16, 8), C.sky),
    tube('M-50 -10C-44 26 44 26 50 -10', C.pink, 3.5),
  ),
  crab: join(
    pair(
      tube(['M40 26Q58 24 64 36', 'M36 38Q52 40 55 52', 'M26 44Q38 50 39 59'], C.clay, 4),
      tube('M34 4Q52 -2 52 -20', C.clay, 6),
      plump('M50 -14C26 -18 28 -50 44 -56L51 -36L62 -54C78 -42 72 -14 50 -14Z', C.clay),
    ),
    plump(oval(0, 20, 47, 33), C.clay, flat(oval(0, 54, 34, 14), C.peach), shine('M-30 4Q-24 -4 -14 -6', 3.4)),
    smallFace(0, 16, 0.72),
    bubble(-4, -30, 6),
    bubble(8, -46, 4),
  ),
  bottle: join(
    zoom(
      0,
      -2,
      { turn: 38 },
      shape(box(-11, -78, 22, 22, 5), C.fur),
      shape(
        'M-13 -58H13V-40C13 -30 33 -28 33 -8V50Q33 66 17 66H-17Q-33 66 -33 50V-8C-33 -28 -13 -30 -13 -40Z',
        C.mint,
        shine('M-25 -6V22'),
      ),
      shape(box(-18, -63, 36, 11, 5.5), C.mint),
      at(
        2,
        20,
        { turn: -8 },
        shape(box(-12, -34, 24, 68, 5), C.cream, line('M-12 -26H12', C.oak, 2.4)),
        shape(box(-13, -4, 26, 9, 2), C.rose),
      ),
    ),
    line('M8 60q8 -9 16 0t16 0t16 0', C.sea, 4.4),
    twinkle(-44, -42, 10),
  ),
  conch: tilt(
    38,
    shape('M-11 -52Q-6 -72 0 -76Q6 -72 11 -52Z', C.peach),
    shape(box(-23, -57, 46, 24, 11), C.cream),
    shape(box(-36, -40, 72, 26, 12), C.peach),
    plump(
      'M-40 -22H40Q54 -20 50 -4C44 26 18 40 8 70Q0 78 -6 68C-12 40 -44 26 -50 -4Q-54 -20 -40 -22Z',
      C.cream,
      line(['M-34 -20Q-34 10 -18 34', 'M-16 -20Q-18 4 -10 24'], C.peach, 5),
    ),
    shape(
      'M22 -10C44 -16 48 4 36 20Q18 40 6 62C0 36 -2 -2 22 -10Z',
      C.pink,
      flat('M20 2C32 0 30 12 24 20L10 40Q6 10 20 2Z', C.rose),
    ),
  ),
  jellyfish: join(
    tilt(
      10,
      [-30, -10, 10, 30].map((x, i) => tube(`M${x} 8q-9 14 0 26t0 ${i % 3 ? 28 : 20}`, i % 2 ? C.pink : C.mist, 5.5)),
      plump(
        'M-54 2C-58 -78 58 -78 54 2Q52 18 36 11Q27 22 18 12Q9 22 0 12Q-9 22 -18 12Q-27 22 -36 11Q-52 18 -54 2Z',
        C.lilac,
        shine('M-38 -26Q-32 -42 -18 -47'),
        dots(C.mist, 4, [22, -42], [34, -30]),
      ),
      smallFace(0, -16, 0.74, 'resting'),
    ),
    bubble(60, 44, 6),
    bubble(-62, 30, 4),
  ),
  anchor: tilt(
    -12,
    tube(circle(0, -52, 13), C.sea, 6),
    shape(
      [
        box(-7, -38, 14, 94),
        box(-30, -29, 60, 12, 6),
        'M-56 4L-32 22L-41 26Q-28 48 0 48Q28 48 41 26L32 22L56 4L61 34L53 31Q38 62 0 66Q-38 62 -53 31L-61 34Z',
      ],
      C.sea,
      shine('M-23 -23H-12', 3),
    ),
    tube(['M-10 0L10 -6', 'M-10 12L10 6', 'M-10 24L10 18'], C.sand, 4.5),
  ),
  coral: join(
    tube(
      [
        'M0 54V10Q0 -10 -6 -24V-54',
        'M0 30Q-42 26 -44 -6V-24',
        'M-42 6Q-58 4 -61 -6',
        'M0 16Q36 14 38 -16V-40',
        'M36 -4Q56 -4 59 -20',
        'M-5 -22Q14 -28 16 -48',
        'M-6 -30Q-22 -32 -25 -44',
      ],
      C.rose,
      12,
    ),
    dots(C.petal, 2.3, [-6, -50], [-2, -10], [0, 22], [-30, 20], [-44, -16], [24, 8], [38, -32], [14, -40], [1, 38]),
    shape('M-48 64Q-36 46 0 46Q36 46 48 64Z', C.sand),
    bubble(56, 26, 6),
    bubble(-52, -52, 5),
  ),
  pufferfish: join(
    shape('M44 0L70 -18Q66 0 70 18Z', C.amber),
    zoom(
      -6,
      0,
      {},
      tilt(13, around(12, shape('M-11 -45L0 -64L11 -45Z', C.ginger))),
      plump(
        circle(0, 0, 50),
        C.honey,
        flat(oval(0, 40, 54, 32), C.cream),
        dots(C.amber, 3.2, [-8, -36], [10, -32], [24, -24], [-24, -28]),
      ),
      at(33, 14, { turn: 20 }, shape('M-4 0L14 -9Q19 0 14 9Z', C.amber)),
      smallFace(-8, -4, 0.78),
    ),
  ),
  float: tilt(
    20,
    shape(
      circle(0, 0, 60) + hole(27),
      C.white,
      around(4, flat('M0 0L-26 -66H26Z', C.rose)),
      shine('M-12 -50Q0 -53 10 -51', 3.4),
    ),
    around(4, line('M-10 -25L-22 -56M10 -25L22 -56', C.plum, 2.6)),
  ),
  octopus: join(
    pair(
      tube('M30 12C48 34 68 24 62 6', C.pink, 11),
      tube('M22 20C28 52 48 58 54 44', C.pink, 11),
      tube('M9 20C6 50 12 62 23 60', C.pink, 11),
    ),
    shape(
      'M-36 20C-66 -20 -40 -62 0 -62C40 -62 66 -20 36 20',
      C.pink,
      shine('M-34 -32Q-28 -47 -14 -51'),
      dots(C.rose, 4.4, [20, -45], [33, -32]),
    ),
    flat(oval(0, 16, 35, 11), C.pink),
    smallFace(0, -10, 0.8),
  ),
  whale: join(
    tube(['M-18 -26V-44Q-20 -60 -34 -54', 'M-18 -44Q-16 -62 -2 -56'], C.ice, 5),
    dots(C.sea, 3.4, [-46, -46], [10, -48]),
    plump(
      'M-68 18C-68 -38 20 -40 30 4Q36 18 46 10Q50 4 48 -6Q32 -12 34 -30Q48 -30 54 -20Q60 -30 73 -28Q74 -12 62 -6C66 36 34 56 -16 56C-50 56 -68 44 -68 18Z',
      C.sea,
      flat(oval(-22, 58, 50, 22), C.ice),
      line('M-44 42L-40 54M-24 38V56M-4 40L-8 54', C.sky, 2.6),
      shine('M-54 0Q-48 -12 -36 -15'),
    ),
    shape('M12 32Q30 34 30 50Q14 52 8 40', C.sea),
    smallFace(-24, 14, 0.72),
  ),
};
