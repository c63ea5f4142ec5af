import { createHash } from 'node:crypto';

import { C, shade } from './palette';

export const OUTLINE = 3.6;

/** Path data. Several paths melt into one silhouette. */
export type Form = string | string[];
export type Part = string | false | Part[];

export const join = (...parts: Part[]): string =>
  parts.map((part) => (Array.isArray(part) ? join(...part) : part || '')).join('');

const paths = (form: Form): string => join([form].flat().map((d) => `<path d="${d}"/>`));
const idOf = (content: string): string => `i${createHash('sha1').update(content).digest('hex').slice(0, 10)}`;

export const flat = (form: Form, fill: string, opacity = 1): string =>
  `<g fill="${fill}" opacity="${opacity}">${paths(form)}</g>`;

export const line = (form: Form, colour: string = C.plum, width = OUTLINE): string =>
  `<g fill="none" stroke="${colour}" stroke-width="${width}">${paths(form)}</g>`;

export const fade = (opacity: number, ...parts: Part[]): string => `<g opacity="${opacity}">${join(parts)}</g>`;

export function clip(form: Form, ...parts: Part[]): string {
  const id = idOf(paths(form));
  return `<clipPath id="${id}">${paths(form)}</clipPath><g clip-path="url(#${id})">${join(parts)}</g>`;
}

/** An outlined shape. Its markings are cut off at the edge. */
export function shape(form: Form, fill: string, ...markings: Part[]): string {
  const body = join(flat(form, fill), markings.length > 0 && clip(form, markings));
  return Array.isArray(form) ? join(line(form, C.plum, OUTLINE * 2), body) : join(body, line(form));
}

/** A shape with a soft shadow along its lower right. */
export const plump = (form: Form, fill: string, ...markings: Part[]): string =>
  shape(form, shade(fill), `<g transform="translate(-3 -5.5)">${flat(form, fill)}</g>`, markings);

/** An outlined stroke: a stem, a tail, a handle. */
export const tube = (form: Form, fill: string, width: number): string =>
  join(line(form, C.plum, width + OUTLINE * 2), line(form, fill, width));

export const shine = (d: string, width = 4): string => fade(0.7, line(d, C.white, width));

type Pose = { scale?: number; turn?: number };

/** Moves, turns and scales, lines and all. */
export const zoom = (x: number, y: number, { scale = 1, turn = 0 }: Pose, ...parts: Part[]): string =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${join(parts)}</g>`;

/** Like `zoom`, but lines keep their weight. */
export function at(x: number, y: number, pose: Pose, ...parts: Part[]): string {
  const keep = (_: string, width: string): string => `stroke-width="${Number(width) / (pose.scale ?? 1)}"`;
  return zoom(x, y, pose, join(parts).replace(/stroke-width="([\d.]+)"/g, keep));
}

export const flip = (...parts: Part[]): string => `<g transform="scale(-1 1)">${join(parts)}</g>`;

/** The parts, and their mirror image across x = 0. */
export const pair = (...parts: Part[]): string => join(parts, flip(parts));

export function glow(x: number, y: number, r: number, colour: string = C.honey, opacity = 0.6): string {
  const id = idOf(`glow${colour}${opacity}`);
  const stop = (offset: number, alpha: number): string =>
    `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${alpha}"/>`;
  return `<radialGradient id="${id}">${stop(0.35, opacity)}${stop(0.75, opacity * 0.25)}${stop(1, 0)}</radialGradient><circle cx="${x}" cy="${y}" r="${r}" fill="url(#${id})"/>`;
}

/** Fills from top to bottom. */
export function wash(form: Form, ...colours: string[]): string {
  const id = idOf(colours.join());
  const stops = colours.map((colour, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${colour}"/>`);
  return `<linearGradient id="${id}" x2="0" y2="1">${join(stops)}</linearGradient>${flat(form, `url(#${id})`)}`;
}

export const svg = (width: number, height: number, ...parts: Part[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${join(parts)}</svg>`;

export const square = (side: number, ...parts: Part[]): string => svg(side, side, parts);
