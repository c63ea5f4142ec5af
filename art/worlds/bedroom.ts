import type { World } from '../../src/constants/catalogue';
import type { RoomPart, RoomStyleId } from '../../src/constants/roomStyles';
import { at, flat, glow, join, line, pair, plump, shape, tube } from '../draw';
import { C } from '../palette';
import { box, circle, heart, oval } from '../paths';
import { STYLE_LAYERS } from './roomStyles';
import { SCENE, type Scene, under } from './scenery';
import { windowView } from './windowView';

// Here x = 0 is the middle of the room.

const curtain = join(
  plump(
    'M128 50H222V330Q204 340 180 332Q182 282 196 246C156 216 130 140 128 50Z',
    C.pink,
    line(['M160 56Q164 170 202 236', 'M194 56Q194 160 208 232'], C.rose, 3),
  ),
  shape(box(188, 236, 38, 15, 7), C.honey),
);

const fairyLights = join(
  line('M-128 56Q0 140 128 56', C.plum, 2.6),
  [-0.72, -0.36, 0, 0.36, 0.72].map((t, i) => {
    const [x, y] = [t * 128, 107 - 42 * t * t];
    return join(glow(x, y, 24, C.butter, 0.9), shape(circle(x, y, 8), i % 2 ? C.pink : C.butter));
  }),
);

const windowFrame = join(
  shape([box(-4, 72, 8, 344), box(-188, 236, 376, 8)], C.white),
  fairyLights,
  tube('M-232 48H232', C.oak, 7),
  pair(curtain, shape(circle(236, 48, 11), C.oak)),
  plump(box(-212, 415, 424, 20, 9), C.white),
);

const bed = join(
  flat(oval(0, 752, 226, 16), C.bark, 0.2),
  pair(
    shape(box(160, 720, 26, 34, 8), C.fur),
    shape(box(160, 490, 24, 140, 8), C.oak),
    shape(circle(172, 484, 15), C.oak),
  ),
  plump('M-162 630V512Q0 428 162 512V630Z', C.oak, line('M-142 600V524Q0 452 142 524V600', C.sand, 4)),
  shape(heart(0, 510, 14), C.pink),
  shape('M-168 590H168L194 660H-194Z', C.white),
  pair(at(88, 574, { turn: 4 }, plump(box(-66, -31, 132, 62, 26), C.white))),
);

const shelf = join(pair(shape('M52 14H70V42Q54 36 52 14Z', C.fur)), plump(box(-92, -1, 184, 18, 8), C.oak));

const nightstand = join(
  flat(oval(0, 112, 92, 10), C.bark, 0.2),
  pair(shape(box(52, 88, 18, 24, 6), C.fur)),
  plump(box(-80, 10, 160, 84, 12), C.oak),
  shape(box(-62, 30, 124, 46, 9), C.sand),
  shape(circle(0, 53, 7), C.rose),
  plump(box(-94, -1, 188, 18, 8), C.oak),
);

/** All of the room that the user cannot restyle. */
export const furniture: Scene = ({ slots }) => {
  const sides = slots.filter(({ x }) => Math.abs(x - 0.5) > 0.25);
  return join(
    at(SCENE / 2, 0, {}, windowFrame, bed),
    under(
      sides.filter(({ y }) => y < 0.5),
      shelf,
    ),
    under(
      sides.filter(({ y }) => y > 0.5 && y < 0.75),
      nightstand,
    ),
  );
};

export const styledBedroom = (world: World, styles: Record<RoomPart, RoomStyleId>): string =>
  join(
    STYLE_LAYERS[styles.wallpaper],
    STYLE_LAYERS[styles.floor],
    windowView('summer', 'afternoon'),
    furniture(world),
    STYLE_LAYERS[styles.bedding],
  );

export const FIRST_STYLES = { wallpaper: 'wallpaper-daisies', floor: 'floor-oak', bedding: 'bedding-lilac' } as const;

export const bedroom: Scene = (world) => styledBedroom(world, FIRST_STYLES);
