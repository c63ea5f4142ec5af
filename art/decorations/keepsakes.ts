import { at, flat, join, line, pair, plump, shape, shine, tube } from '../draw';
import { eyes } from '../face';
import { leaf } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, heart, oval, times } from '../paths';

const book = (x: number, y: number, width: number, fill: string): string =>
  shape(
    box(x, y, width, 26, 7),
    fill,
    flat(box(x + 16, y + 7, width, 12, 5), C.cream),
    line(`M${x + 30} ${y + 13}h${width}`, C.oak, 1.8),
  );

const bear = join(
  plump(oval(0, -36, 36, 34), C.oak, flat(oval(0, -32, 19, 19), C.cream)),
  pair(
    at(37, -48, { turn: -40 }, shape(oval(0, 0, 10, 17), C.oak)),
    shape(circle(30, -15, 15), C.oak, flat(circle(30, -15, 7), C.cream)),
    shape(circle(32, -124, 14), C.oak, flat(circle(32, -124, 7), C.pink)),
  ),
  plump(oval(0, -96, 43, 35), C.oak, flat(oval(0, -85, 14, 11), C.cream)),
  `<g transform="translate(0 -97) scale(0.8)">${eyes('calm', 24)}</g>`,
  flat(oval(0, -90, 5, 3.6), C.eye),
  line('M-5 -82Q0 -78 5 -82', C.eye, 2.4),
  pair(shape('M0 -60L17 -68Q21 -60 17 -51Z', C.sky)),
  shape(circle(0, -60, 4.5), C.sea),
);

export const KEEPSAKES = {
  'keepsake-books': join(
    book(-58, -26, 116, C.violet),
    book(-48, -52, 102, C.moss),
    book(-54, -78, 96, C.rose),
    tube('M10 -104C28 -106 26 -86 10 -88', C.honey, 3),
    plump('M-24 -112H12V-90Q12 -78 0 -78H-12Q-24 -78 -24 -90Z', C.honey, flat(heart(-6, -96, 7), C.white)),
  ),
  'keepsake-picture': join(
    plump(box(-52, -124, 104, 124, 12), C.oak),
    shape(
      box(-37, -109, 74, 94, 6),
      C.ice,
      flat(circle(14, -84, 12), C.honey),
      flat(oval(-24, -22, 48, 38), C.leaf),
      flat(oval(30, -12, 46, 32), C.moss),
      line('M-16 -54V-68', C.bark, 4),
      flat(circles([-16, -76, 9], [-23, -70, 7], [-9, -70, 7]), C.rose),
    ),
  ),
  'keepsake-teddy': bear,
  'keepsake-radio': join(
    tube('M-28 -88Q-28 -110 -12 -110H12Q28 -110 28 -88', C.oak, 5),
    line('M46 -88L62 -128'),
    shape(circle(63, -131, 5.5), C.rose),
    pair(shape(box(32, -12, 18, 12, 4), C.bark)),
    plump(box(-68, -92, 136, 85, 22), C.mint),
    shape(
      circle(-27, -50, 27),
      C.cream,
      line(
        times(5, (i) => `M-56 ${-68 + i * 9}h60`),
        C.oak,
        3,
      ),
    ),
    shape(box(12, -76, 43, 20, 7), C.butter, line('M39 -76V-56', C.berry, 3)),
    [21, 46].map((x) => shape(circle(x, -34, 8), C.pink)),
  ),
  'keepsake-fishbowl': join(
    shape(
      'M-38 -116H38C80 -88 74 -20 34 0H-34C-74 -20 -80 -88 -38 -116Z',
      C.ice,
      flat('M-80 -90Q-40 -100 0 -91T80 -92V0H-80Z', C.sky),
      leaf(40, -10, 38, 4),
      leaf(36, -10, 26, -36),
      flat(oval(0, 0, 60, 16), C.sand),
      shape('M4 -56L24 -70Q20 -56 24 -42Z', C.clay),
      shape(oval(-12, -56, 23, 16), C.amber, flat(oval(-17, -50, 4, 2.6), C.rose)),
      flat(circle(-23, -59, 3), C.eye),
      flat(circles([-40, -76, 3.6], [-32, -85, 2.6]), C.white),
      shine('M-55 -56Q-54 -42 -47 -32'),
    ),
    shape(box(-46, -125, 92, 13, 6.5), C.ice),
  ),
};
