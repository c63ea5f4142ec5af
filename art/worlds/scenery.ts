import { SLOT_SIZE, type Slot, type World } from '../../src/constants/catalogue';
import { RESTS_AT } from '../decorations';
import { flat, join, line, type Part, zoom } from '../draw';
import { CLOUD } from '../motifs';
import { C } from '../palette';
import { box } from '../paths';

export const SCENE = 900;
export const WHOLE = box(0, 0, SCENE, SCENE);

export type Scene = (world: World) => string;

/** Draws something under each of the given slots, with the origin where a decoration will rest. */
export const under = (slots: World['slots'], ...parts: Part[]): string =>
  join(slots.map(({ x, y }) => zoom(x * SCENE, (y + SLOT_SIZE * (RESTS_AT - 0.5)) * SCENE, {}, parts)));

export const ledges = (world: World): Slot[] => world.slots.filter(({ kind }) => kind === 'ledge');
export const grounded = (world: World): Slot[] => world.slots.filter(({ kind }) => kind === 'floor');

// Scenery that is far away has no outline, so that what the user places stands out.

export const cloud = (x: number, y: number, scale: number, fill: string = C.white, opacity = 0.9): string =>
  zoom(x, y, { scale }, flat(CLOUD, fill, opacity));

export const tufts = (colour: string, ...spots: [number, number][]): string =>
  line(
    spots.map(([x, y]) => `M${x - 8} ${y}l-5 -11M${x} ${y}v-16M${x + 8} ${y}l5 -11`),
    colour,
    4,
  );

/** Evenly strewn and the same on every run, because the pictures are committed. */
export const strew = (count: number, top: number, bottom: number): [number, number][] =>
  Array.from({ length: count }, (_, i) => [
    Math.round(((0.3 + i * 0.754878) % 1) * SCENE),
    Math.round(top + ((0.2 + i * 0.56984) % 1) * (bottom - top)),
  ]);
