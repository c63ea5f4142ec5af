import { FITS } from '../src/constants/anchors';
import type { OutfitId } from '../src/constants/catalogue';
import { at, flat, join, line, pair, plump, shape, shine, square, tube } from './draw';
import { leaf, sakura } from './motifs';
import { C, mix } from './palette';
import { box, circle, circles, crescent, heart, oval, sparkle, star, times } from './paths';

// Each is drawn around the point where it meets the body.
const DRAWINGS: Record<OutfitId, string> = {
  bow: at(
    0,
    0,
    { turn: 16 },
    pair(
      shape('M1 2L13 18L5 19L-1 6Z', C.sea),
      shape('M0 0C8 -14 22 -17 22 -1C22 14 8 11 0 0Z', C.sky, flat(circles([15, -5, 1.9], [15, 3, 1.9]), C.white)),
    ),
    shape(box(-5.5, -6.5, 11, 12, 5), C.sea),
  ),
  scarf: join(
    shape('M10 6L27 2L32 22Q24 27 15 26Z', C.moss, line('M10 19L34 13', C.cream, 3.5)),
    shape(
      'M-35 -9Q0 4 35 -9Q42 -4 37 4Q0 19 -37 4Q-42 -4 -35 -9Z',
      C.leaf,
      line(['M-25 -8L-28 10', 'M-9 -4L-10 14', 'M8 -4L9 14', 'M25 -8L28 10'], C.cream, 4),
    ),
  ),
  glasses: join(
    pair(flat(circle(22, -1, 14), C.white, 0.14), line('M36 -4L41 -6', C.violet, 3.4)),
    line('M-8 -5Q0 -10 8 -5', C.violet, 3.4),
    pair(line(circle(22, -1, 14.5), C.plum, 4.2), line(circle(22, -1, 14.5), C.lilac, 1.6)),
  ),
  'sun-hat': at(
    0,
    0,
    { turn: -5 },
    plump(oval(0, -2, 51, 13), C.butter),
    shape(
      'M-28 -6C-30 -40 30 -40 28 -6Q0 4 -28 -6Z',
      C.butter,
      line('M-30 -11Q0 0 30 -11', C.rose, 9),
      line(['M-14 -22L-11 -25', 'M-6 -21L-3 -24'], C.amber, 2),
    ),
    sakura(22, -10, 9, { fill: C.white }),
  ),
  'star-clip': at(0, 0, { turn: 14 }, shape(box(-21, -1, 36, 8, 4), C.lilac), plump(star(4, 0, 17), C.honey)),
  bandana: join(
    shape(
      'M-36 -8Q0 3 36 -8Q26 14 0 25Q-26 14 -36 -8Z',
      C.clay,
      flat(circles([-18, 3, 2.6], [0, 5, 2.6], [18, 3, 2.6], [-8, 13, 2.6], [8, 13, 2.6]), C.cream),
    ),
  ),
  beanie: join(
    shape(circle(0, -38, 9), C.cream),
    plump('M-31 -4C-31 -43 31 -43 31 -4Z', C.sea, line('M-32 -20Q0 -27 32 -20', C.cream, 4.5)),
    shape(
      'M-33 -10Q0 -17 33 -10Q37 -3 33 4Q0 -3 -33 4Q-37 -3 -33 -10Z',
      C.sky,
      line(
        times(7, (i) => `M${-24 + i * 8} -16V4`),
        C.sea,
        2,
      ),
    ),
  ),
  'bow-tie': join(
    pair(
      shape(
        'M0 4L19 -7Q23 -8 23 -3V11Q23 16 19 15Z',
        C.violet,
        flat(circles([16, 0, 2], [16, 8, 2], [10, 4, 1.6]), C.mist),
      ),
    ),
    shape(box(-5.5, -2.5, 11, 13, 4.5), C.lilac),
  ),
  'party-hat': at(
    0,
    0,
    { turn: 8 },
    shape('M-21 1L0 -42L21 1Q0 9 -21 1Z', C.sky, line(['M-22 -4L18 -14', 'M-14 -20L12 -28'], C.butter, 5.5)),
    shape(circle(0, -44, 6.5), C.rose),
  ),
  beret: at(
    0,
    0,
    { turn: -10 },
    tube('M2 -23L4 -29', C.berry, 2),
    shape(box(-25, -6, 50, 10, 5), C.berry),
    plump(oval(0, -12, 38, 13), C.rose, shine('M-26 -14Q-21 -19 -12 -20', 2.6)),
  ),
  'flower-crown': join(
    tube('M-38 3Q0 -13 38 3', C.moss, 3),
    pair(leaf(35, 2, 15, 112), leaf(24, -5, 18, 36), leaf(8, -8, 17, 22)),
    pair(sakura(34, 1, 9, { fill: C.lilac }), sakura(19, -3, 10, { fill: C.butter, turn: 24 })),
    sakura(0, -5, 12.5, { fill: C.white }),
  ),
  'wizard-hat': join(
    plump(oval(0, -1, 44, 11), C.violet),
    shape(
      'M-26 -4C-22 -20 -14 -39 4 -40C16 -41 26 -38 33 -28C26 -30 21 -29 18 -27Q24 -16 26 -4Q0 5 -26 -4Z',
      C.violet,
      line('M-28 -7Q0 2 28 -7', C.honey, 6),
      flat([crescent(-2, -21, 7), sparkle(11, -15, 4), sparkle(8, -32, 3)], C.butter),
    ),
    shape(star(36, -23, 8), C.honey),
  ),
  crown: join(
    shape(
      'M-23 1L-28 -25L-13 -15L0 -31L13 -15L28 -25L23 1Q0 7 -23 1Z',
      C.honey,
      line('M-25 0Q0 6 25 0', mix(C.honey, C.amber, 0.8), 8),
      shine('M-21 -15L-20 -9', 2.6),
    ),
    pair(shape(circle(28, -26, 4.2), C.petal), flat(circle(14, -7, 2.8), C.violet)),
    shape(circle(0, -32, 4.6), C.petal),
    flat(heart(0, -9, 6.5), C.berry),
  ),
};

export function outfit(id: OutfitId): string {
  const { side, drop } = FITS[id];
  return square(side, at(side / 2, drop, {}, DRAWINGS[id]));
}
