import type { Mood } from '../../src/constants/art';
import type { Stage } from '../../src/constants/catalogue';
import { at, flat, join, line, pair, plump, shape, tube } from '../draw';
import { eyes, laugh } from '../face';
import { leaf, sakura, yuzu } from '../motifs';
import { C, mix } from '../palette';
import { circle, oval } from '../paths';
import { arms, cape, type Figure, onFace, onGround, radiance, torso } from './figure';

const SNOUT = mix(C.fur, C.bark, 0.7);
const COAT = { fur: C.fur, belly: mix(C.fur, C.cream, 0.45), paws: SNOUT, pads: SNOUT, width: 52 };
const SIZE: Record<Stage, number> = { baby: 0.76, young: 0.88, grown: 1.02, special: 1.06 };

const head = (mood: Mood): string =>
  join(
    pair(at(33, -31, { turn: 30 }, shape(oval(0, 0, 9, 10), SNOUT), flat(oval(0, 0, 3.5, 5), C.plum, 0.45))),
    plump(
      'M0 -34C26 -34 40 -28 44 -8C46 2 51 12 51 24C51 42 30 48 0 48C-30 48 -51 42 -51 24C-51 12 -46 2 -44 -8C-40 -28 -26 -34 0 -34Z',
      C.fur,
      line(['M-7 -25V-20', 'M0 -26V-19', 'M7 -25V-20'], SNOUT, 2.4),
    ),
    flat('M0 -5C13 -5 19 0 21 14C24 34 16 42 0 42C-16 42 -24 34 -21 14C-19 0 -13 -5 0 -5Z', SNOUT),
    eyes(mood, 28),
    pair(at(8, 8, { turn: 30 }, flat(oval(0, 0, 2.6, 3.8), C.eye))),
    mood === 'glad'
      ? [laugh(26), line('M0 15V26', C.eye, 2.8)]
      : line('M0 15V26M-8 27.5Q-3.5 32 0 26Q3.5 32 8 27.5', C.eye, 2.8),
  );

const chick = (mood: Mood): string =>
  join(
    shape([oval(0, -11, 15, 11), circle(-4, -25, 10), 'M8 -16L19 -23L15 -9Z'], C.butter),
    shape('M-14 -26L-21 -23L-14 -21Z', C.amber),
    mood === 'calm' ? flat(circle(-6, -26, 2), C.eye) : line('M-8.5 -26Q-6 -23.5 -3.5 -26', C.eye, 1.8),
    line('M-1 -13Q4 -6 9 -13', C.amber, 2.4),
  );

const towel = join(
  shape('M-42 36H42L40 50Q0 66 -40 50Z', C.ice),
  shape('M14 50L36 46L37 72Q27 76 17 74Z', C.ice, line('M14 67L40 65', C.sea, 3)),
);

const garland = join(
  tube('M-38 44Q0 66 38 44', C.leaf, 3),
  pair(sakura(36, 46, 8, { fill: C.white }), sakura(19, 54, 8, { fill: C.pink, turn: 30 })),
  sakura(0, 57, 9, { fill: C.white }),
);

const sprig = join(tube('M0 -33Q0 -40 2 -43', C.leaf, 1), leaf(1, -41, 21, 58), leaf(1, -41, 16, -54));

export const capybara: Figure = (stage, mood) => {
  const special = stage === 'special';
  const adult = special || stage === 'grown';
  return join(
    special && radiance(C.leaf),
    onGround(SIZE[stage], special && at(0, 0, { scale: 1.08 }, cape(C.moss)), torso(COAT), arms(mood, C.fur, 40)),
    onFace(
      'capybara',
      stage,
      stage === 'young' && sprig,
      stage === 'grown' && towel,
      head(mood),
      adult && yuzu(0, -43, 12),
      special && garland,
    ),
    special && [at(170, 184, {}, chick(mood)), yuzu(26, 175, 11)],
    stage === 'grown' && yuzu(36, 175, 11),
  );
};
