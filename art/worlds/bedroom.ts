import { at, fade, flat, glow, join, line, pair, plump, shape, tube, wash } from '../draw';
import { daisy } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, heart, oval, times } from '../paths';
import { cloud, type Scene, SCENE, under, WHOLE } from './scenery';

const WALL = mix(C.petal, C.cream, 0.55);
const FLOOR = mix(C.oak, C.sand, 0.55);

const wall = join(
  flat(WHOLE, WALL),
  times(7, (row) => times(11, (i) => daisy(i * 90 + (row % 2) * 45, 30 + row * 72, 7, mix(WALL, C.pink, 0.55), WALL))),
  flat(box(0, 520, SCENE, 180), mix(C.mint, C.cream, 0.35)),
  line(
    times(18, (i) => `M${25 + i * 50} 520V690`),
    mix(C.mint, C.leaf, 0.25),
    3,
  ),
  shape(box(-10, 510, 920, 15), C.cream),
);

const floor = join(
  flat(box(0, 680, SCENE, 220), FLOOR),
  line(
    times(
      4,
      (row) =>
        `M0 ${680 + row * 56}H900${times(4, (i) => `M${70 + i * 240 + (row % 2) * 120} ${680 + row * 56}v56`).join('')}`,
    ),
    C.oak,
    3,
  ),
  shape(box(-10, 664, 920, 20), C.cream),
);

// From here on x = 0 is the middle of the room.

const PANE = box(-190, 70, 380, 346, 26);

const view = join(
  wash(PANE, C.sky, C.ice, C.cream),
  glow(86, 160, 80, C.butter, 0.9),
  flat(circle(86, 160, 34), C.butter),
  cloud(-76, 200, 0.75),
  cloud(110, 280, 0.5),
  flat(oval(-110, 430, 220, 100), C.mint),
  flat(oval(150, 440, 220, 86), mix(C.mint, C.leaf, 0.6)),
);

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
  shape(box(-206, 54, 412, 366, 36), C.white),
  shape(PANE, C.ice, view),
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
  plump(
    'M-176 622H176Q190 622 194 640L204 714Q206 734 184 734H-184Q-206 734 -204 714L-194 640Q-190 622 -176 622Z',
    C.lilac,
    fade(
      0.85,
      times(7, (i) => daisy(-162 + i * 54, i % 2 ? 682 : 704, 11, C.white, C.honey)),
    ),
  ),
  plump(box(-196, 616, 392, 38, 18), C.mist),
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

export const bedroom: Scene = ({ slots }) => {
  const sides = slots.filter(({ x }) => Math.abs(x - 0.5) > 0.25);
  return join(
    wall,
    floor,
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
