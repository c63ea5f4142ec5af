import { blossom } from './companions/blossom';
import { flat, glow, join, line, pair, square, wash, zoom } from './draw';
import { PETAL } from './motifs';
import { C, mix } from './palette';
import { box, circle, circles, oval, times } from './paths';

const SIDE = 200;
const WHOLE = box(0, 0, SIDE, SIDE);

/** The grown blossom is centred a little below the middle of its own square. */
const centred = (scale: number, drawing: string): string => zoom(100, 100, { scale }, zoom(-100, -104, {}, drawing));

const mascot = blossom('grown', 'calm');

/** White with real holes, because the system keeps only the alpha and tints it. */
const stencil = (solid: string, holes: string): string =>
  `<mask id="stencil" maskUnits="userSpaceOnUse" x="0" y="0" width="${SIDE}" height="${SIDE}">${solid}${holes}</mask><g mask="url(#stencil)">${flat(WHOLE, C.white)}</g>`;

const HOLE = '#000000';
const flower = (x: number, y: number, r: number, fill: string): string =>
  join(times(5, (i) => zoom(x, y, { scale: r / 20, turn: i * 72 }, flat(PETAL, fill))));

const silhouette = stencil(
  join(
    flat(
      circles([100, 47, 27], [69, 54, 24], [131, 54, 24], [52, 77, 21], [148, 77, 21], [77, 80, 19], [123, 80, 19]),
      C.white,
    ),
    flat(
      [box(91, 60, 18, 64), box(52, 118, 96, 16, 8), 'M58 139H142C148 166 138 186 112 186H88C62 186 52 166 58 139Z'],
      C.white,
    ),
  ),
  join(
    [flower(76, 60, 14, HOLE), flower(118, 50, 12, HOLE), flower(140, 77, 10, HOLE)],
    zoom(100, 157, {}, pair(flat(oval(20, 0, 5.5, 6.5), HOLE)), line('M-7 7C-5 13 5 13 7 7', HOLE, 4)),
  ),
);

// Android may crop an adaptive icon to a circle of 61% of its side.
const SAFE_SCALE = 0.63;

export const ICONS = {
  icon: {
    pixels: 1024,
    opaque: true,
    picture: square(
      SIDE,
      wash(WHOLE, C.cream, mix(C.petal, C.pink, 0.3)),
      glow(100, 100, 100, C.white, 0.7),
      centred(1, mascot),
    ),
  },
  'android-foreground': { pixels: 1024, opaque: false, picture: square(SIDE, centred(SAFE_SCALE, mascot)) },
  'android-monochrome': { pixels: 1024, opaque: false, picture: square(SIDE, centred(SAFE_SCALE, silhouette)) },
  splash: { pixels: 768, opaque: false, picture: square(SIDE, centred(0.8, mascot)) },
  favicon: { pixels: 48, opaque: false, picture: square(SIDE, centred(1.1, mascot)) },
  notification: {
    pixels: 96,
    opaque: false,
    picture: square(SIDE, stencil(flower(100, 106, 90, C.white), flat(circle(100, 106, 16), HOLE))),
  },
};
