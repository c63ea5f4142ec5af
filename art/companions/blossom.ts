import type { Mood } from '../../src/constants/art';
import type { Stage } from '../../src/constants/catalogue';
import { at, flat, join, line, OUTLINE, pair, type Part, plump, shape, shine, tube } from '../draw';
import { face } from '../face';
import { daisy, leaf, loosePetal, sakura } from '../motifs';
import { C, mix, shade } from '../palette';
import { box, circle, circles, heart, oval } from '../paths';
import { type Figure, onFace, radiance } from './figure';

const POT = mix(C.peach, C.cream, 0.12);

function pot(stage: Stage, mood: Mood): string {
  const special = stage === 'special';
  const hand = { calm: [50, 12, -48], glad: [54, 2, 58], resting: [48, 17, -34] } as const;
  const [x, y, turn] = hand[mood];
  return join(
    pair(shape(oval(20, 32, 11, 8), POT), at(x, y, { turn }, shape(oval(0, 0, 7.5, 12), POT))),
    plump('M-43 -22H43C56 4 48 33 14 33H-14C-48 33 -56 4 -43 -22Z', POT, flat(box(-50, -22, 100, 9), shade(POT))),
    shape(box(-51, -34, 102, 17, 8.5), special ? C.honey : C.clay, shine('M-42 -26.5H-32', 3)),
    stage === 'grown' && [-16, 0, 16].map((dot) => flat(circle(dot, -25.5, 2.8), C.cream)),
    special && [shape(heart(0, -25, 10), C.rose), pair(flat(circle(21, -25.5, 2.8), C.white))],
    face(mood),
    mood === 'glad' && stage !== 'special' && [flat(heart(-70, -24, 7), C.rose), flat(heart(69, -16, 5.5), C.rose)],
  );
}

const moss = shape(circles([80, 128, 9], [93, 126, 10], [108, 126, 10], [121, 128, 9]), C.leaf);

/** Lighter puffs on top and a rosy underside give the crown its depth. */
function canopy(puffs: [number, number, number][], ...markings: Part[]): string {
  const shifted = (dx: number, dy: number, grow: number): string[] =>
    puffs.map(([x, y, r]) => circle(x + dx, y + dy, r * grow));
  return shape(
    circles(...puffs),
    mix(C.pink, C.rose, 0.55),
    flat(shifted(-2, -7, 1), C.pink),
    flat(shifted(-4, -10, 0.62), mix(C.pink, C.petal, 0.5)),
    markings,
  );
}

const flower = (x: number, y: number, r: number, turn: number, fill: string = C.white): string =>
  sakura(x, y, r, { fill, turn, edge: C.berry, weight: 1.3 });

const specks = (...spots: [number, number][]): string[] => spots.map(([x, y]) => daisy(x, y, 3.6, C.white, C.rose));

const bud = join(
  shape(oval(0, -11, 10, 11.5), C.rose, shine('M-4 -13Q-4 -16 -1 -17', 2.6)),
  shape('M-9 -5Q-4 -6 0 -3Q4 -6 9 -5Q7 4 0 4Q-7 4 -9 -5Z', C.leaf),
);

const sprout = join(
  tube(['M100 126C96 112 101 102 98 86', 'M100 112Q116 110 125 101'], C.leaf, 4),
  leaf(96, 116, 37, -64),
  moss,
  at(126, 100, { turn: 42 }, bud),
  sakura(96, 74, 23, { fill: C.pink, turn: -8, weight: OUTLINE }),
);

const sapling = join(
  leaf(98, 113, 27, -72),
  tube(['M100 126C96 112 104 100 100 80', 'M101 110Q116 108 124 98'], C.bark, 6),
  moss,
  leaf(128, 62, 24, 58),
  canopy(
    [
      [99, 57, 20],
      [76, 69, 17],
      [121, 67, 17],
      [88, 80, 14],
      [108, 79, 14],
    ],
    specks([112, 50], [92, 82], [72, 76]),
  ),
  flower(88, 61, 11, -12),
  flower(116, 73, 7.5, 20),
  sakura(132, 101, 13, { turn: 16 }),
);

const trunk = shape(
  'M87 130C94 118 94 108 86 101L68 88L75 78L95 91L96 72H108L107 93L126 80L132 90L114 103C107 110 108 120 114 130Z',
  C.bark,
  line('M100 108Q102 115 99 121', C.fur, 2.6),
);

const tree = join(
  trunk,
  moss,
  leaf(50, 58, 24, -52),
  leaf(148, 54, 24, 48),
  canopy(
    [
      [100, 47, 25],
      [69, 54, 22],
      [131, 54, 22],
      [52, 77, 19],
      [148, 77, 19],
      [77, 79, 17],
      [123, 79, 17],
      [100, 70, 19],
    ],
    specks([104, 34], [84, 78], [148, 64], [44, 72], [118, 84]),
  ),
  flower(76, 54, 12, -14),
  flower(124, 52, 10, 18),
  flower(102, 69, 8, 40),
  flower(58, 82, 8, 10),
  flower(143, 81, 9, -20),
  loosePetal(158, 118, 12, 30),
);

const fullBloom = join(
  radiance(C.honey),
  trunk,
  moss,
  leaf(44, 100, 22, -150),
  leaf(156, 100, 22, 150),
  leaf(62, 34, 22, -40),
  canopy(
    [
      [100, 39, 27],
      [67, 45, 23],
      [133, 45, 23],
      [41, 65, 21],
      [159, 65, 21],
      [42, 88, 17],
      [158, 88, 17],
      [69, 80, 21],
      [131, 80, 21],
      [100, 68, 23],
    ],
    specks([88, 24], [118, 28], [54, 64], [84, 82], [116, 82], [166, 72], [32, 78], [108, 70]),
  ),
  flower(100, 48, 14, 0),
  flower(68, 46, 10, -24, C.butter),
  flower(125, 66, 10, 30, C.butter),
  flower(74, 71, 9, 12),
  flower(138, 87, 6.5, 0),
  flower(36, 61, 7.5, 0),
  flower(140, 44, 12, 18),
  flower(47, 88, 11, -14),
  flower(160, 87, 9, 10),
  loosePetal(30, 140, 12, -30),
  loosePetal(168, 134, 12, 36),
  loosePetal(22, 176, 10, 50),
  loosePetal(176, 180, 10, -40),
);

const PLANTS: Record<Stage, string> = { baby: sprout, young: sapling, grown: tree, special: fullBloom };

export const blossom: Figure = (stage, mood) => join(PLANTS[stage], onFace('blossom', stage, pot(stage, mood)));
