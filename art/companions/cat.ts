import type { Mood } from '../../src/constants/art';
import type { Stage } from '../../src/constants/catalogue';
import { flat, join, line, pair, plump, shape, tube } from '../draw';
import { furryFace } from '../face';
import { C, mix } from '../palette';
import { circle, oval, star } from '../paths';
import { arms, cape, type Figure, onFace, onGround, radiance, torso } from './figure';

const STRIPE = mix(C.amber, C.clay, 0.6);
const COAT = { fur: C.ginger, belly: C.cream, paws: C.cream, pads: C.pink };
const SIZE: Record<Stage, number> = { baby: 0.7, young: 0.84, grown: 0.98, special: 1.04 };

const head = (stage: Stage, mood: Mood): string =>
  join(
    pair(
      shape('M14 -39Q28 -58 42 -61Q47 -62 48 -56Q52 -38 47 -18Z', C.ginger),
      flat('M27 -40Q33 -49 41 -52Q44 -42 42 -30Z', C.rose, 0.75),
    ),
    plump(
      'M0 -43C32 -43 54 -24 55 3C56 26 32 35 0 35C-32 35 -56 26 -55 3C-54 -24 -32 -43 0 -43Z',
      C.ginger,
      flat('M0 -12C8 -12 10 4 26 12C38 20 30 38 0 38C-30 38 -38 20 -26 12C-10 4 -8 -12 0 -12Z', C.cream),
      line(stage === 'special' ? 'M0 -44V-40' : 'M0 -44V-27', STRIPE, 5.5),
      stage !== 'baby' && pair(line(['M14 -43L12.5 -31', 'M56 -9L45 -7'], STRIPE, 5)),
    ),
    stage === 'special' && flat(star(0, -24, 9), C.white),
    pair(line(['M47 5L61 3', 'M47 13L60 16'], C.plum, 2.4)),
    furryFace(mood, C.cream),
  );

function tail(stage: Stage, mood: Mood): string {
  const baby = stage === 'baby';
  const raised = baby ? 'M34 -14Q60 -14 62 -34' : 'M34 -14C62 -10 72 -28 64 -44C60 -54 64 -62 71 -63';
  const curled = baby ? 'M34 -12Q54 -6 64 -16' : 'M34 -12C54 -6 72 -8 72 -28';
  const form = mood === 'resting' ? curled : raised;
  const width = baby ? 10 : 13;
  return join(
    tube(form, C.ginger, width),
    `<g stroke-dasharray="6 11" stroke-dashoffset="-4" stroke-linecap="butt">${line(form, STRIPE, width)}</g>`,
  );
}

const collar = (fill: string): string => tube('M-25 32Q0 44 25 32', fill, 4.5);
const bell = join(shape(circle(0, 45, 6.5), C.honey), line('M0 47V51', C.plum, 2.2));

const yarn = join(
  line('M36 184Q22 190 12 184', C.violet, 2.8),
  plump(
    circle(38, 169, 17),
    C.lilac,
    line(
      ['M24 158Q42 160 52 180', 'M21 167Q36 168 44 186', 'M40 152Q38 158 37 161', 'M50 157Q46 162 44 166'],
      C.violet,
      2.4,
    ),
  ),
  flat(oval(31, 158, 2.5, 1.5), C.white, 0.7),
);

export const cat: Figure = (stage, mood) => {
  const special = stage === 'special';
  return join(
    special && radiance(C.honey),
    onGround(SIZE[stage], special && cape(C.violet), tail(stage, mood), torso(COAT), arms(mood, C.ginger)),
    (stage === 'grown' || special) && yarn,
    onFace(
      'cat',
      stage,
      stage !== 'baby' && collar(special ? C.violet : C.sky),
      head(stage, mood),
      special ? shape(star(0, 47, 11), C.honey) : stage !== 'baby' && bell,
    ),
  );
};
