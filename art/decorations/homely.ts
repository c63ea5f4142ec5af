import { at, flat, glow, join, line, pair, plump, shape, shine, tube } from '../draw';
import { smallFace } from '../face';
import { flowerpot } from '../motifs';
import { C, mix, shade } from '../palette';
import { box, circle, circles, oval, polar, times } from '../paths';

const sprig = (turn: number, length: number): string =>
  at(
    0,
    -48,
    { turn },
    tube(`M0 0V${-length}`, C.moss, 2),
    shape(
      times(4, (i) => oval(0, -length - i * 11, 10 - i * 1.4, 7)),
      C.lilac,
      flat(
        times(4, (i) => circle(-2, -length - i * 11, 2.4)),
        C.violet,
      ),
    ),
  );

const frond = (turn: number, length: number, fill: string): string =>
  at(
    0,
    -46,
    { turn },
    shape(
      times(6, (i) => oval(0, -length * (0.3 + i * 0.13), 19 - i * 2.7, length * 0.062)),
      fill,
    ),
    line(`M0 0V${-length * 0.92}`, mix(C.moss, C.plum, 0.25), 2.4),
  );

const lemon = (x: number, y: number, turn: number): string =>
  at(x, y, { turn }, shape('M-14 0Q-11 -10 0 -10Q11 -10 14 0Q11 10 0 10Q-11 10 -14 0Z', C.butter));

const yarn = (x: number, y: number, r: number, fill: string): string =>
  at(
    x,
    y,
    { turn: x },
    shape(
      circle(0, 0, r),
      fill,
      line(
        times(4, (i) => `M${-r} ${-r + i * 11}Q0 ${-r + i * 11 + 2} ${r} ${-r + i * 11 + 22}`),
        shade(shade(fill)),
        2.6,
      ),
    ),
  );

const SPRINKLES = [C.white, C.butter, C.sky, C.white, C.mint, C.butter, C.lilac, C.white];

/** The things that take longer to save for. Each stands on the origin. */
export const HOMELY = {
  'plant-lavender': join(
    sprig(-34, 52),
    sprig(34, 52),
    sprig(-16, 70),
    sprig(17, 66),
    sprig(0, 82),
    flowerpot(C.butter, line('M-34 -22H34', C.lilac, 6)),
  ),
  'plant-fern': join(pair(frond(66, 92, C.moss), frond(33, 114, C.leaf)), frond(0, 128, C.mint), flowerpot(C.clay)),
  'plant-lemon': join(
    tube('M0 -48V-100', C.bark, 7),
    plump(circles([-32, -116, 27], [32, -116, 27], [-17, -146, 26], [18, -146, 26], [0, -112, 28]), C.leaf),
    lemon(-32, -114, 50),
    lemon(4, -148, 70),
    lemon(28, -110, 110),
    flowerpot(C.sky, line('M-34 -22Q-17 -30 0 -22T34 -22', C.white, 4)),
  ),
  'rug-leaf': join(
    tube('M-76 -34L-90 -28', C.moss, 5),
    shape(
      'M-78 -34C-60 -82 50 -80 92 -38C50 6 -60 10 -78 -34Z',
      C.leaf,
      flat('M-80 -34L94 -38V10H-80Z', C.moss, 0.3),
      line(
        [
          'M-76 -34L74 -38',
          ...times(4, (i) => `M${-34 + i * 28} ${-58 + i * 2}L${-54 + i * 30} -35L${-34 + i * 28} ${-12 - i * 2.6}`),
        ],
        C.mint,
        3,
      ),
    ),
  ),
  'rug-cloud': join(
    plump(
      [
        oval(-56, -30, 33, 19),
        oval(56, -30, 33, 19),
        oval(-24, -48, 36, 20),
        oval(26, -50, 38, 21),
        oval(-20, -20, 38, 17),
        oval(24, -20, 36, 17),
      ],
      C.ice,
    ),
    smallFace(0, -36, 0.8, 'resting'),
  ),
  'cushion-doughnut': join(
    plump(
      oval(0, -52, 62, 52),
      C.oak,
      flat([oval(0, -58, 53, 40), ...circles([-34, -30, 11], [-6, -20, 11], [26, -26, 12])], C.pink),
    ),
    shape(oval(0, -56, 16, 12), C.fur),
    SPRINKLES.map((fill, i) => {
      const [x, y] = polar(0, 0, 36, i * 45 + 12);
      return at(x, -56 + y * 0.76, { turn: i * 67 }, line('M-4 0H4', fill, 4.4));
    }),
  ),
  'cushion-toast': join(
    plump(
      [box(-50, -84, 100, 82, 14), oval(0, -84, 62, 28)],
      C.fur,
      flat([box(-40, -84, 80, 71, 8), oval(0, -84, 51, 18)], C.cream),
    ),
    at(12, -80, { turn: 12 }, shape(box(-14, -10, 28, 20, 5), C.honey)),
    smallFace(0, -44, 0.8, 'resting'),
  ),
  'light-lava': join(
    glow(0, -92, 84, C.pink),
    shape(
      'M-17 -146H17L32 -58Q32 -44 20 -42H-20Q-32 -44 -32 -58Z',
      C.mist,
      flat([oval(0, -46, 30, 16), oval(-6, -86, 12, 15), circle(8, -114, 8), circle(-5, -132, 4.5)], C.rose),
      shine('M-20 -88L-15 -118', 3),
    ),
    plump('M-21 -44H21L34 -6Q35 0 28 0H-28Q-35 0 -34 -6Z', C.violet),
    shape('M-12 -166H12L18 -144H-18Z', C.violet),
  ),
  'light-floor': join(
    glow(0, -120, 64),
    pair(tube('M3 -110L30 -5', C.oak, 5)),
    tube('M0 -110V-14', C.fur, 5),
    plump(
      'M-28 -170H28Q33 -170 35 -164L46 -116Q47 -108 40 -108H-40Q-47 -108 -46 -116L-35 -164Q-33 -170 -28 -170Z',
      C.butter,
      line('M-48 -119H48', C.peach, 7),
    ),
  ),
  'keepsake-clock': join(
    pair(tube('M24 -18L34 -5', C.honey, 5), at(32, -100, { turn: 34 }, shape('M-21 4C-21 -24 21 -24 21 4Z', C.honey))),
    tube('M-14 -108Q0 -122 14 -108', C.stone, 3),
    plump(circle(0, -56, 48), C.leaf),
    shape(
      circle(0, -56, 35),
      C.cream,
      flat(
        times(4, (i) => circle(...polar(0, -56, 27, i * 90), 2.6)),
        C.rose,
      ),
    ),
    line('M-13 -65L0 -56L15 -73'),
  ),
  'keepsake-yarn': join(
    [8, 24].map((turn) => at(18, -70, { turn }, tube('M0 0V-52', C.oak, 2), shape(circle(0, -55, 5), C.honey))),
    yarn(-28, -66, 28, C.rose),
    yarn(26, -70, 30, C.sky),
    plump(
      'M-60 -52H60L51 -10Q49 0 38 0H-38Q-49 0 -51 -10Z',
      C.oak,
      line(['M-60 -32H60', 'M-60 -16H60', ...times(5, (i) => `M${-40 + i * 20} -52V0`)], C.fur, 2.6),
    ),
    shape(box(-66, -58, 132, 14, 7), C.sand),
  ),
  'keepsake-globe': join(
    tube('M22 -144A58 58 0 0 1 -22 -37M0 -32V-12', C.honey, 5),
    shape('M-32 0Q-30 -17 0 -17Q30 -17 32 0Z', C.oak),
    plump(
      circle(0, -90, 46),
      C.sky,
      flat(
        [
          'M-44 -112Q-20 -134 -8 -116Q-4 -104 -18 -98Q-8 -90 -12 -76Q-18 -58 -26 -74Q-28 -90 -44 -96Z',
          'M10 -122Q34 -126 46 -104Q40 -92 28 -96Q32 -72 18 -66Q8 -80 8 -94Q0 -108 10 -122Z',
        ],
        C.leaf,
      ),
    ),
  ),
  'keepsake-records': join(
    tube('M46 -46V-66Q46 -84 22 -96', C.honey, 8),
    at(
      -4,
      -118,
      { turn: -52 },
      plump('M-7 38Q-10 4 -42 -12H42Q10 4 7 38Z', C.honey),
      shape(oval(0, -14, 43, 15), C.butter, flat(oval(0, -10, 18, 7), C.amber)),
    ),
    shape(oval(-8, -48, 44, 9), C.night, flat(oval(-8, -49, 12, 3.4), C.rose)),
    plump(box(-60, -42, 120, 42, 9), C.clay, flat(box(-44, -29, 58, 15, 6), C.sand)),
    shape(circle(38, -21, 6), C.cream),
  ),
  'keepsake-guitar': at(
    -8,
    -3,
    { turn: 10 },
    shape(box(-8, -152, 16, 76, 3), C.bark),
    pair(flat(circles([17, -168, 3.6], [17, -156, 3.6]), C.plum)),
    shape(box(-13, -175, 26, 28, 7), C.fur),
    plump([oval(0, -33, 42, 33), oval(0, -76, 31, 25)], C.ginger),
    shape(circle(0, -62, 12), C.bark),
    line(['M-3 -28V-152', 'M3 -28V-152'], C.cream, 1.4),
    shape(box(-15, -31, 30, 9, 4), C.bark),
  ),
};
