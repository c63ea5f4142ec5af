import { at, flat, flip, glow, join, line, pair, plump, shape, shine, tube } from '../draw';
import { leaf, sakura, yuzu } from '../motifs';
import { C } from '../palette';
import { box, circle, circles, oval, polar, star, times } from '../paths';

const dune = shape('M-42 0Q-24 -20 0 -20T42 0Z', C.sand);

const frond = (turn: number, fill: string): string =>
  at(0, 0, { turn }, shape('M0 0C14 -28 54 -26 68 6L52 0L48 -6L42 -1Q20 -4 0 0Z', fill));

const fronds = join(frond(26, C.moss), frond(-44, C.moss), frond(-8, C.leaf));

const tower = (x: number, top: number): string =>
  plump(`M${x - 23} 0L${x - 20} ${top}h10v8h5v-8h10v8h5v-8h10L${x + 23} 0Z`, C.butter);

export const SEASIDE = {
  'seaside-palm': join(
    shape(
      'M-16 -8Q-16 -70 -2 -118H12Q2 -70 10 -8Z',
      C.fur,
      line(
        times(4, (i) => `M-18 ${-34 - i * 20}q14 6 30 2`),
        C.bark,
        2.6,
      ),
    ),
    at(5, -120, {}, pair(fronds)),
    [-4, 14].map((x) => shape(circle(x, -112, 9), C.bark)),
    dune,
  ),
  'seaside-parasol': join(
    at(
      -8,
      -8,
      { turn: 8 },
      tube('M0 0V-150', C.cream, 3.5),
      shape(
        'M-74 -92C-70 -158 70 -158 74 -92Q60 -100 45 -90Q30 -100 15 -89Q0 -99 -15 -89Q-30 -100 -45 -90Q-60 -100 -74 -92Z',
        C.rose,
        pair(flat('M0 -143Q14 -124 15 -86H45Q42 -128 0 -143Z', C.cream)),
      ),
    ),
    dune,
  ),
  'seaside-sandcastle': join(
    line('M0 -104V-146'),
    shape('M0 -148L30 -137L0 -126Z', C.rose),
    tower(0, -108),
    pair(tower(48, -76)),
    plump(box(-34, -54, 68, 54, 3), C.butter),
    shape('M-13 0V-20a13 13 0 0 1 26 0V0Z', C.fur),
    flat([box(-5, -86, 10, 18, 5), box(-54, -54, 9, 15, 4.5), box(45, -54, 9, 15, 4.5)], C.fur),
    shape(star(56, -13, 14), C.clay),
  ),
  'seaside-shell': join(
    shape(
      ['M0 -14L-58 -56L0 -96L58 -56Z', ...times(5, (i) => circle(...polar(0, -42, 50, -72 + i * 36), 20))],
      C.pink,
      line(
        times(4, (i) => `M0 -16L${polar(0, -42, 64, -54 + i * 36).join(' ')}`),
        C.rose,
        3,
      ),
    ),
    plump('M-62 -28Q0 -42 62 -28Q52 0 0 0Q-52 0 -62 -28Z', C.petal),
    plump(circle(0, -42, 19), C.white),
  ),
  'seaside-sailboat': join(
    tube('M0 -36V-152', C.bark, 2.5),
    plump('M8 -142Q56 -104 62 -50H8Z', C.white, line(['M0 -70H70', 'M0 -96H70'], C.sky, 10)),
    plump('M-8 -124Q-44 -92 -52 -50H-8Z', C.butter),
    flip(shape('M2 -158L24 -149L2 -140Z', C.rose)),
    plump(
      'M-70 -38H70Q62 0 36 0H-36Q-62 0 -70 -38Z',
      C.clay,
      flat(circles([-26, -21, 5.5], [0, -21, 5.5], [26, -21, 5.5]), C.cream),
    ),
  ),
};

const cane = (x: number, height: number): string[] =>
  times(Math.round(height / 32), (i) =>
    shape(box(x - 9, -52 - i * 32, 18, 32, 5), C.leaf, shine(`M${x - 3} ${-44 - i * 32}v12`, 2.6)),
  );

export const ONSEN = {
  'onsen-bamboo': join(
    leaf(-30, -84, 36, -54),
    leaf(6, -118, 40, 52),
    leaf(-6, -142, 30, -48),
    leaf(30, -62, 34, 60),
    cane(-24, 96),
    cane(0, 128),
    cane(24, 64),
    plump(
      'M-48 -32H48Q46 0 28 0H-28Q-46 0 -48 -32Z',
      C.violet,
      line('M-30 -15q7.5 -8 15 0t15 0t15 0t15 0', C.mist, 2.6),
    ),
  ),
  'onsen-stone-lantern': join(
    glow(0, -82, 72),
    plump('M-42 0Q-40 -44 -18 -52H18Q40 -44 42 0H22Q20 -24 0 -24T-22 0Z', C.stone),
    plump(box(-28, -104, 56, 48, 5), C.stone),
    shape(box(-15, -94, 30, 26, 7), C.butter),
    shape(box(-38, -60, 76, 13, 6), C.stone),
    shape(circle(0, -141, 10), C.stone),
    plump(
      'M-12 -134H12Q32 -114 60 -114Q56 -100 40 -100H-40Q-56 -100 -60 -114Q-32 -114 -12 -134Z',
      C.stone,
      flat(circles([-18, -128, 12], [-2, -134, 10]), C.leaf),
    ),
  ),
  'onsen-yuzu-tub': join(
    shape(oval(0, -60, 62, 14), C.sky),
    yuzu(0, -80, 20),
    yuzu(-30, -66, 18),
    yuzu(28, -66, 18),
    plump(
      'M-62 -60Q0 -44 62 -60L54 -8Q0 8 -54 -8Z',
      C.oak,
      line(
        times(5, (i) => `M${-40 + i * 20} -56L${-36 + i * 18} 4`),
        C.fur,
        2.6,
      ),
      line('M-62 -28Q0 -12 62 -28', C.bark, 6),
    ),
  ),
  'onsen-tea-set': join(
    tube('M-42 -68C-46 -122 22 -122 18 -68', C.oak, 4),
    shape('M-46 -52L-70 -66L-76 -62Q-68 -32 -46 -26Z', C.mint),
    shape([oval(-12, -74, 20, 7), circle(-12, -84, 4)], C.moss),
    plump(oval(-12, -43, 42, 32), C.mint),
    sakura(-12, -43, 14, { fill: C.white, edge: C.moss, weight: 1 }),
    plump('M38 -46H70V-26Q70 -12 54 -12T38 -26Z', C.pink),
    line('M54 -56q-6 -7 0 -13t0 -13', C.stone, 3.4),
    shape(box(-76, -13, 156, 13, 6), C.bark),
  ),
  'onsen-duck': join(
    plump(
      ['M-50 -36C-50 -66 0 -64 26 -56Q46 -54 58 -70C72 -30 50 -2 4 -2C-30 -2 -50 -12 -50 -36Z', circle(-18, -80, 31)],
      C.honey,
    ),
    shape('M-44 -82Q-56 -80 -66 -82Q-66 -66 -44 -68Z', C.clay),
    flat(circle(-28, -86, 4.6), C.eye),
    flat(oval(-16, -73, 7, 4.5), C.rose, 0.7),
    line('M-6 -38Q14 -12 34 -38', C.amber, 4),
    at(-14, -114, { turn: 10 }, shape(box(-20, -8, 40, 15, 6), C.white, line('M10 -8V8', C.sky, 4))),
  ),
};
