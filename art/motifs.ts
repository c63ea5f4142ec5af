import { at, flat, join, line, OUTLINE, plump, shape, zoom } from './draw';
import { C, mix } from './palette';
import { box, circle, circles, polar, sparkle, times } from './paths';

/** A notched cherry petal that points up from the origin, 20 long. */
export const PETAL = 'M0 0C-7 -5 -10.5 -14 -5 -19.5Q-2.5 -22 0 -18.8Q2.5 -22 5 -19.5C10.5 -14 7 -5 0 0Z';

const fivePetals = (petal: string): string[] => times(5, (i) => zoom(0, 0, { turn: i * 72 }, petal));

type Flower = { fill?: string; turn?: number; edge?: string; weight?: number };

export function sakura(x: number, y: number, r: number, flower: Flower = {}): string {
  const { fill = C.petal, turn = 0, edge = C.plum, weight = OUTLINE * 0.75 } = flower;
  return at(
    x,
    y,
    { scale: r / 20, turn },
    fivePetals(line(PETAL, edge, weight * 2)),
    fivePetals(flat(PETAL, fill)),
    fivePetals(flat('M0 0L-1.6 -8Q0 -11 1.6 -8Z', fill === C.rose ? C.petal : C.rose)),
    flat(circle(0, 0, 3.8), C.honey),
  );
}

/** Without an outline, for patterns and distance. */
export const daisy = (x: number, y: number, r: number, fill: string = C.white, middle: string = C.honey): string =>
  join(
    flat(
      times(5, (i) => circle(...polar(x, y, r * 0.58, i * 72), r * 0.44)),
      fill,
    ),
    flat(circle(x, y, r * 0.32), middle),
  );

/** Grows from its stalk at (x, y). */
export const leaf = (x: number, y: number, length: number, turn: number, fill: string = C.leaf): string =>
  at(
    x,
    y,
    { scale: length / 30, turn },
    shape(
      'M0 0C-13 -5 -13 -22 0 -30C13 -22 13 -5 0 0Z',
      fill,
      flat('M0 0V-30H14V0Z', C.moss, 0.3),
      length > 24 && line('M0 -2V-17', mix(C.moss, C.plum, 0.2), 2.2),
    ),
  );

export const loosePetal = (x: number, y: number, length: number, turn: number): string =>
  at(x, y, { scale: length / 20, turn }, flat(PETAL, C.pink), line(PETAL, C.berry, 1.8));

export const twinkle = (x: number, y: number, r: number, colour: string = C.honey): string =>
  join(flat(sparkle(x, y, r), colour), line(sparkle(x, y, r), colour, 2));

/** About 130 wide, with its flat base on y = 0. */
export const CLOUD = [box(-66, -36, 132, 36, 18), ...circles([-24, -38, 24], [14, -44, 30])];

export const yuzu = (x: number, y: number, r: number): string =>
  join(
    leaf(x, y - r + 1, r * 1.2, 62),
    shape(circle(x, y, r), C.honey, flat(circle(x - r * 0.35, y - r * 0.35, r * 0.22), C.white, 0.8)),
    flat(circles([x + r * 0.4, y + r * 0.2, 1], [x + r * 0.1, y + r * 0.5, 1]), C.amber),
  );

/** Stands on y = 0 and is 52 tall. */
export const flowerpot = (fill: string, ...markings: string[]): string =>
  join(
    plump('M-35 -42H35L30 -11Q28 0 17 0H-17Q-28 0 -30 -11Z', fill, markings),
    shape(box(-41, -53, 82, 16, 7), mix(fill, C.white, 0.3)),
  );
