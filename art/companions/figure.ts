import { FACES } from '../../src/constants/anchors';
import type { Mood } from '../../src/constants/art';
import type { CompanionId, Stage } from '../../src/constants/catalogue';
import { at, flat, glow, join, line, pair, type Part, plump, shape } from '../draw';
import { twinkle } from '../motifs';
import { C } from '../palette';
import { oval } from '../paths';

const BASELINE = 187;

export type Figure = (stage: Stage, mood: Mood) => string;

export function onFace(id: CompanionId, stage: Stage, ...parts: Part[]): string {
  const { x, y, scale } = FACES[id][stage];
  return at(x, y, { scale }, parts);
}

export const onGround = (scale: number, ...parts: Part[]): string => at(100, BASELINE, { scale }, parts);

/** What marks every Special stage. */
export const radiance = (colour: string): string =>
  join(
    glow(100, 98, 98, colour, 0.32),
    twinkle(17, 34, 9),
    twinkle(183, 26, 8, C.lilac),
    twinkle(168, 10, 4),
    twinkle(12, 112, 5.5, C.lilac),
    twinkle(189, 104, 6),
  );

export const cape = (fill: string): string =>
  plump('M-26 -68C-50 -56 -62 -28 -64 -10Q-50 0 -36 -6H36Q50 0 64 -10C62 -28 50 -56 26 -68Z', fill);

type Coat = { fur: string; belly: string; paws: string; pads: string; width?: number };

/** A sitting body on y = 0, 72 tall. */
export function torso({ fur, belly, paws, pads, width = 42 }: Coat, ...markings: Part[]): string {
  const form = `M0 -74C${width * 0.7} -74 ${width} -48 ${width} -26C${width} -6 26 -2 0 -2C-26 -2 ${-width} -6 ${-width} -26C${-width} -48 ${-width * 0.7} -74 0 -74Z`;
  return join(
    plump(form, fur, flat(oval(0, -27, 23, 21), belly), markings),
    pair(at(width - 13, -11, { turn: 24 }, shape(oval(0, 0, 11.5, 11), paws), flat(oval(0, 1, 5, 4.5), pads))),
  );
}

/** Thrown up for joy, and otherwise folded on the belly. */
export function arms(mood: Mood, fur: string, shoulder = 31): string {
  const arm = 'M-8 4V13a8 8 0 0 0 16 0V0';
  const drawn = join(flat('M-8 -5V13a8 8 0 0 0 16 0V-5Z', fur), line(arm));
  if (mood === 'glad') return pair(at(shoulder + 4, -38, { turn: -114 }, drawn));
  return pair(at(shoulder - 4, -43, { turn: mood === 'resting' ? 68 : 48 }, drawn));
}
