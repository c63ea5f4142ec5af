import { at, flat, join, line, type Part, plump, shape, zoom } from '../draw';
import { C } from '../palette';
import { circle, oval, polar, times } from '../paths';

// Finds are drawn around the origin, and reach about 70 to each side.

export const tilt = (turn: number, ...parts: Part[]): string => zoom(0, 0, { turn }, parts);

/** `count` copies, turned evenly about the origin. */
export const around = (count: number, ...parts: Part[]): string =>
  join(times(count, (i) => tilt((i * 360) / count, parts)));

export const dots = (fill: string, r: number, ...points: [x: number, y: number][]): string =>
  flat(
    points.map(([x, y]) => circle(x, y, r)),
    fill,
  );

/** Circles of radius `r` on a ring about the origin. */
export const ring = (count: number, radius: number, r: number): string[] =>
  times(count, (i) => circle(...polar(0, 0, radius, (i * 360) / count), r));

/** Added to a form, it cuts a round hole at the origin, because it runs the other way round. */
export const hole = (r: number): string => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export const drop = (x: number, y: number, r: number): string =>
  `M${x} ${y - r * 1.75}C${x + r * 0.4} ${y - r * 1.1} ${x + r} ${y - r * 0.6} ${x + r} ${y}a${r} ${r} 0 0 1 ${-2 * r} 0C${x - r} ${y - r * 0.6} ${x - r * 0.4} ${y - r * 1.1} ${x} ${y - r * 1.75}Z`;

export const steam = (x: number, y: number): string => line(`M${x} ${y}c-7 -7 7 -12 0 -20`, C.lilac, 4);

export const bubble = (x: number, y: number, r: number): string =>
  join(flat(circle(x, y, r), C.ice), line(circle(x, y, r), C.sea, 2.2));

/** A small strawberry for the top of a cake, with its base on (x, y). */
export const berry = (x: number, y: number, scale = 1): string =>
  at(
    x,
    y,
    { scale },
    plump(
      'M0 -28C10 -26 17 -12 14 -5Q10 2 0 2Q-10 2 -14 -5C-17 -12 -10 -26 0 -28Z',
      C.rose,
      flat([oval(-5, -9, 1.3, 2), oval(5, -9, 1.3, 2), oval(0, -18, 1.3, 2)], C.cream),
    ),
  );

export const cherry = (x: number, y: number): string =>
  join(
    line(`M${x} ${y - 8}q1 -9 9 -12`, C.moss, 3.2),
    shape(circle(x, y, 9), C.berry, flat(circle(x - 3, y - 3, 2.2), C.white)),
  );
