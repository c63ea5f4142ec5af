import type { Mood } from '../../src/constants/art';
import type { Stage } from '../../src/constants/catalogue';
import { at, flat, flip, join, line, pair, plump, shape } from '../draw';
import { furryFace } from '../face';
import { leaf, sakura } from '../motifs';
import { C, mix } from '../palette';
import { circles, crescent, oval } from '../paths';
import { arms, cape, type Figure, onFace, onGround, radiance, torso } from './figure';

const FUR = mix(C.white, C.cream, 0.45);
const COAT = { fur: FUR, belly: C.petal, paws: FUR, pads: C.pink, width: 41 };
const SIZE: Record<Stage, number> = { baby: 0.66, young: 0.77, grown: 0.89, special: 0.93 };
const EAR_LENGTH: Record<Stage, number> = { baby: 46, young: 60, grown: 70, special: 73 };

const ear = (length: number, turn: number): string =>
  at(
    19,
    -32,
    { turn },
    shape(
      `M-9 4C-19 ${-length * 0.45} -15 ${-length} 0 ${-length}C15 ${-length} 19 ${-length * 0.45} 9 4Z`,
      FUR,
      flat(oval(0, -length * 0.46, 6, length * 0.35), C.pink),
    ),
  );

const foldedEar = join(
  shape(
    'M10 -30C6 -52 14 -84 34 -85C50 -84 42 -48 30 -26Z',
    FUR,
    at(27, -54, { turn: 14 }, flat(oval(0, 0, 5.5, 18), C.pink)),
  ),
  shape('M24 -81C34 -92 56 -84 64 -68C70 -55 62 -50 52 -54C42 -58 38 -68 33 -72', FUR),
);

function ears(stage: Stage, mood: Mood): string {
  const turn = { calm: 11, glad: 5, resting: 24 }[mood];
  const upright = ear(EAR_LENGTH[stage], turn);
  return stage === 'grown' && mood !== 'glad' ? join(flip(upright), foldedEar) : pair(upright);
}

const head = (mood: Mood): string =>
  join(
    plump('M0 -41C28 -41 46 -26 51 -2C58 24 34 34 0 34C-34 34 -58 24 -51 -2C-46 -26 -28 -41 0 -41Z', FUR),
    furryFace(mood, FUR),
  );

const carrot = (x: number, y: number, scale: number): string =>
  at(
    x,
    y,
    { scale, turn: -14 },
    leaf(0, -40, 20, -30),
    leaf(0, -40, 22, 22),
    shape(
      'M0 -43C16 -43 14 -26 4 -3Q0 3 -4 -3C-14 -26 -16 -43 0 -43Z',
      mix(C.amber, C.clay, 0.5),
      line(['M-12 -30H-3', 'M10 -20H2'], C.bark, 2.2),
    ),
  );

const kerchief = (fill: string): string =>
  shape(
    'M-30 26H30Q22 44 0 52Q-22 44 -30 26Z',
    fill,
    flat(circles([-10, 40, 1.8], [0, 44, 1.8], [10, 40, 1.8]), C.white),
  );

export const bunny: Figure = (stage, mood) => {
  const special = stage === 'special';
  return join(
    special && [radiance(C.lilac), at(98, 104, { turn: 8 }, plump(crescent(0, 0, 78), C.butter))],
    onGround(
      SIZE[stage],
      special ? cape(C.lilac) : shape(circles([47, -22, 8], [52, -16, 7], [45, -13, 7]), FUR),
      torso(COAT),
      arms(mood, FUR),
    ),
    stage === 'young' && carrot(56, 186, 0.72),
    stage === 'grown' && carrot(50, 186, 1.05),
    onFace(
      'bunny',
      stage,
      ears(stage, mood),
      stage === 'grown' && kerchief(C.leaf),
      head(mood),
      special && [
        shape(crescent(0, 42, 9), C.honey),
        flat(crescent(0, -22, 7), C.lilac),
        sakura(-35, -33, 12, { fill: C.pink }),
      ],
    ),
  );
};
