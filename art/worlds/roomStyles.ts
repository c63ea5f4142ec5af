import type { RoomStyleId } from '../../src/constants/roomStyles';
import { clip, fade, flat, join, line, type Part, plump, shape, zoom } from '../draw';
import { CLOUD, daisy } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, crescent, heart, oval, sparkle, star, times } from '../paths';
import { SCENE, WHOLE } from './scenery';

/** A half-drop repeat over a band of the scene. */
const scattered = (
  top: number,
  rows: number,
  [across, down]: number[],
  draw: (x: number, y: number, index: number) => Part,
): Part =>
  times(rows, (row) =>
    times(Math.ceil(SCENE / across) + 1, (i) =>
      draw(i * across + (row % 2) * (across / 2), top + row * down, i + row * 3),
    ),
  );

const wall = (ground: string, panels: string, ...pattern: Part[]): string =>
  join(
    flat(WHOLE, ground),
    pattern,
    flat(box(0, 520, SCENE, 180), panels),
    line(
      times(18, (i) => `M${25 + i * 50} 520V690`),
      mix(panels, C.plum, 0.08),
      3,
    ),
    shape(box(-10, 510, 920, 15), C.cream),
  );

const GROUND = box(0, 680, SCENE, 220);
const floor = (ground: string, ...pattern: Part[]): string =>
  join(flat(GROUND, ground), clip(GROUND, pattern), shape(box(-10, 664, 920, 20), C.cream));

const boards = (colour: string): string =>
  line(
    times(
      4,
      (row) =>
        `M0 ${680 + row * 56}H900${times(4, (i) => `M${70 + i * 240 + (row % 2) * 120} ${680 + row * 56}v56`).join('')}`,
    ),
    colour,
    3,
  );

const DUVET = 'M274 622H626Q640 622 644 640L654 714Q656 734 634 734H266Q244 734 246 714L256 640Q260 622 274 622Z';
const bedding = (fill: string, fold: string, ...pattern: Part[]): string =>
  join(plump(DUVET, fill, pattern), plump(box(254, 616, 392, 38, 18), fold));
const zigzag = (draw: (x: number, y: number) => Part): Part => times(7, (i) => draw(288 + i * 54, i % 2 ? 680 : 706));

const BLUSH = mix(C.petal, C.cream, 0.55);
const PATCHES = [C.pink, C.butter, C.sky, C.mint, C.peach];

/** Each covers the whole scene, and is clear wherever the layers beneath it show. */
export const STYLE_LAYERS: Record<RoomStyleId, string> = {
  'wallpaper-daisies': wall(
    BLUSH,
    mix(C.mint, C.cream, 0.35),
    scattered(30, 7, [90, 72], (x, y) => daisy(x, y, 7, mix(BLUSH, C.pink, 0.55), BLUSH)),
  ),
  'wallpaper-stripes': wall(
    C.cream,
    C.peach,
    flat(
      times(13, (i) => box(i * 72, 0, 36, 520)),
      C.butter,
    ),
  ),
  'wallpaper-dots': wall(
    C.mist,
    C.petal,
    scattered(30, 8, [76, 64], (x, y) => flat(circle(x, y, 10), C.white)),
  ),
  'wallpaper-clouds': wall(
    mix(C.sky, C.ice, 0.45),
    C.cream,
    scattered(60, 5, [170, 104], (x, y) => zoom(x, y, { scale: 0.55 }, flat(CLOUD, C.white))),
  ),
  'wallpaper-leaves': wall(
    mix(C.mint, C.cream, 0.5),
    C.sand,
    scattered(44, 7, [96, 76], (x, y, i) =>
      zoom(
        x,
        y,
        { turn: i % 2 ? 28 : -28 },
        flat('M0 0C-15 -6 -15 -26 0 -36C15 -26 15 -6 0 0Z', C.leaf),
        line('M0 4V-22', C.cream, 2.4),
      ),
    ),
  ),
  'wallpaper-lemons': wall(
    C.cream,
    C.sky,
    scattered(40, 6, [116, 86], (x, y, i) =>
      zoom(
        x,
        y,
        { turn: i % 2 ? 24 : -24 },
        flat(oval(14, -17, 11, 5.5), C.leaf),
        flat([oval(0, 0, 20, 15), oval(0, 0, 25, 5)], C.honey),
      ),
    ),
  ),
  'wallpaper-stars': wall(
    mix(C.night, C.violet, 0.45),
    C.lilac,
    scattered(34, 7, [92, 72], (x, y, i) => (i % 2 ? flat(sparkle(x, y, 8), C.mist) : flat(star(x, y, 14), C.butter))),
  ),

  'floor-oak': floor(mix(C.oak, C.sand, 0.55), boards(C.oak)),
  'floor-checks': floor(
    C.cream,
    scattered(680, 4, [150, 56], (x, y) => flat(box(x, y, 75, 56), C.pink)),
  ),
  'floor-walnut': floor(mix(C.bark, C.fur, 0.4), boards(C.bark)),
  'floor-tatami': floor(
    mix(C.butter, C.mint, 0.45),
    line(
      times(20, (i) => `M0 ${686 + i * 11}H900`),
      mix(C.sand, C.leaf, 0.35),
      2,
    ),
    line(['M0 790H900', 'M300 680V790', 'M600 680V790', 'M150 790V900', 'M450 790V900', 'M750 790V900'], C.moss, 10),
  ),
  'floor-meadow': floor(
    mix(C.leaf, C.mint, 0.5),
    scattered(712, 4, [110, 54], (x, y, i) =>
      i % 2 ? daisy(x, y, 12) : line(`M${x - 8} ${y - 6}l6 12l2 -16l3 16l7 -12`, C.moss, 3),
    ),
  ),

  'bedding-lilac': bedding(
    C.lilac,
    C.mist,
    fade(
      0.85,
      zigzag((x, y) => daisy(x, y, 11)),
    ),
  ),
  'bedding-gingham': bedding(
    C.cream,
    C.white,
    flat(
      times(9, (i) => box(246 + i * 48, 620, 24, 120)),
      C.rose,
      0.45,
    ),
    flat([box(240, 664, 420, 22), box(240, 706, 420, 22)], C.rose, 0.45),
  ),
  'bedding-waves': bedding(
    C.sea,
    C.ice,
    line(
      [676, 706].map((y) => `M234 ${y}q18 -16 36 0${'t36 0'.repeat(11)}`),
      C.ice,
      6,
    ),
  ),
  'bedding-berries': bedding(
    C.petal,
    C.white,
    zigzag((x, y) => [
      flat(heart(x, y, 14), C.berry),
      flat(oval(x, y - 10, 9, 4), C.moss),
      flat(circles([x - 5, y - 1, 1.4], [x + 5, y - 1, 1.4], [x, y + 5, 1.4]), C.cream),
    ]),
  ),
  'bedding-patchwork': bedding(
    C.cream,
    C.cream,
    times(2, (row) =>
      times(8, (i) => flat(box(244 + i * 52, 652 + row * 42, 49, 39), PATCHES[(i + 2 * row) % PATCHES.length])),
    ),
  ),
  'bedding-moons': bedding(
    C.night,
    C.lilac,
    zigzag((x, y) => flat(y > 690 ? crescent(x, y, 13) : sparkle(x, y, 10), C.butter)),
  ),
};
