import { at, flat, join, line, pair, plump, shape, shine, tube, zoom } from '../draw';
import { eyes, furryFace } from '../face';
import { leaf, sakura } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, oval, polar, star, times } from '../paths';
import { berry, dots } from './parts';

const MOUSE = mix(C.stone, C.white, 0.3);
const SEAL = mix(C.ice, C.white, 0.5);

const macaron = (x: number, y: number, fill: string): string =>
  shape(box(x - 17, y - 24, 34, 24, 11), fill, line(`M${x - 18} ${y - 12}h36`, C.white, 4.4));

const beak = (y: number): string => shape(`M-8 ${y}Q0 ${y - 5} 8 ${y}L0 ${y + 10}Z`, C.honey);

/** What a whole set of finds gives for the room. Like every decoration, each stands on the origin. */
export const GIFTS = {
  'gift-robin': join(
    leaf(50, -14, 32, 50),
    shape(box(-62, -18, 124, 18, 9), C.bark, line('M-44 -9H-20M14 -8H40', C.fur, 2.6)),
    pair(line('M14 -34V-18M8 -17H20')),
    shape('M34 -62L76 -92Q84 -74 72 -62L44 -44Z', C.bark),
    line('M0 -132Q-2 -144 -11 -145M2 -132Q5 -143 12 -143'),
    plump(
      oval(0, -81, 52, 52),
      C.fur,
      flat(oval(0, -42, 38, 28), C.cream),
      flat([oval(0, -76, 36, 26), ...circles([-17, -96, 20], [17, -96, 20])], mix(C.clay, C.ginger, 0.4)),
    ),
    pair(at(49, -68, { turn: 10 }, shape(oval(0, 0, 10, 22), C.bark))),
    zoom(0, -97, { scale: 0.82 }, eyes('calm')),
    beak(-92),
    sakura(-54, -20, 13),
  ),
  'gift-mouse': join(
    tube('M58 -34C88 -40 66 -70 82 -80', C.pink, 3),
    plump(box(-66, -78, 70, 42, 16), C.white),
    zoom(
      -22,
      -76,
      { turn: -10 },
      pair(shape(circle(31, -30, 21), MOUSE, flat(circle(31, -30, 12), C.pink))),
      plump(oval(0, 0, 39, 31), MOUSE),
      zoom(0, -2, { scale: 0.74 }, furryFace('resting', MOUSE)),
      pair(line('M33 4L47 1M33 11L46 13', C.plum, 2)),
    ),
    plump(
      'M-52 -40Q-44 -56 -10 -54C10 -78 60 -74 64 -40Z',
      C.pink,
      dots(C.white, 3.4, [-20, -47], [8, -52], [28, -62], [46, -51]),
    ),
    plump(box(-72, -42, 144, 42, 6), C.honey),
    shape(
      box(-56, -30, 112, 18, 4),
      C.bark,
      dots(C.fur, 1.6, ...times(10, (i): [number, number] => [-47 + i * 10.5, i % 2 ? -24 : -18])),
    ),
  ),
  'gift-cake-stand': join(
    shape('M-32 0Q-8 -8 -7 -26H7Q8 -8 32 0Z', C.honey),
    tube('M0 -30V-90', C.honey, 5),
    macaron(-48, -36, C.pink),
    macaron(48, -36, C.lilac),
    macaron(0, -36, C.mint),
    shape('M-78 -37H78Q72 -22 56 -22H-56Q-72 -22 -78 -37Z', C.ice),
    shape(
      box(-38, -132, 76, 42, 10),
      C.butter,
      flat('M-40 -134H40V-116q-7 9 -13 0q-7 9 -14 0q-6 9 -13 0q-7 9 -13 0q-7 9 -14 0q-6 9 -13 0Z', C.pink),
      line('M-40 -101H40', C.white, 4),
    ),
    berry(0, -132),
    shape('M-56 -92H56Q50 -78 38 -78H-38Q-50 -78 -56 -92Z', C.ice),
  ),
  'gift-seal': join(
    shape('M58 -44Q42 -62 50 -78Q62 -74 67 -62Q74 -74 87 -72Q88 -52 74 -40Z', SEAL),
    plump(
      'M-78 -48C-78 -116 18 -118 26 -62Q40 -42 60 -52L76 -46C74 -14 44 -2 -20 -2C-60 -2 -78 -18 -78 -48Z',
      SEAL,
      dots(C.stone, 3.4, [34, -38], [46, -30], [30, -26]),
    ),
    at(-62, -8, { turn: -18 }, shape(oval(0, 0, 18, 9), SEAL)),
    at(2, -8, { turn: 18 }, shape(oval(0, 0, 19, 9), SEAL)),
    zoom(
      -27,
      -58,
      { scale: 0.9 },
      furryFace('calm', SEAL),
      pair(line('M42 6L58 2M42 14L57 17', C.plum, 2.2), flat(oval(17, -16, 4.5, 3), C.stone)),
    ),
    at(-2, -98, { turn: 18 }, shape(star(0, 0, 15), C.peach)),
  ),
  'gift-frog': join(
    tube('M54 -34Q66 -90 40 -140', C.moss, 3.5),
    at(
      26,
      -142,
      { turn: -12 },
      shape(
        'M-56 10C-44 -28 44 -28 56 10Q40 2 28 10Q14 2 0 10Q-14 2 -28 10Q-40 2 -56 10Z',
        C.moss,
        line('M0 -18V6M0 -18Q-20 -10 -27 6M0 -18Q20 -10 27 6', C.mint, 2.2),
      ),
    ),
    zoom(
      -8,
      0,
      {},
      pair(plump(oval(38, -18, 19, 17), C.leaf)),
      plump(oval(0, -32, 38, 31), C.leaf, flat(oval(0, -24, 22, 21), C.cream)),
      pair(shape(oval(22, -5, 13, 6), C.leaf)),
      plump([oval(0, -72, 48, 28), ...circles([-24, -96, 16], [24, -96, 16])], C.leaf),
      zoom(0, -94, {}, eyes('calm', 24)),
      line('M-14 -76Q0 -62 14 -76', C.eye, 3.2),
    ),
    shape(circle(52, -44, 8), C.leaf),
  ),
  'gift-ferris-wheel': join(
    line(
      times(6, (i) => `M0 -104L${polar(0, -104, 58, i * 60 + 30).join(' ')}`),
      C.violet,
      3.4,
    ),
    tube(circle(0, -104, 58), C.cream, 4),
    line(circle(0, -104, 30), C.violet, 2.6),
    tube('M-32 -10L0 -104L32 -10', C.pink, 6),
    shape(box(-52, -14, 104, 14, 7), C.lilac),
    shape(circle(0, -104, 11), C.honey),
    [C.rose, C.honey, C.leaf, C.sea, C.lilac, C.clay].map((fill, i) =>
      zoom(
        ...polar(0, -104, 58, i * 60 + 30),
        {},
        shape(
          'M-16 4C-16 -16 16 -16 16 4V10Q16 21 5 21H-5Q-16 21 -16 10Z',
          fill,
          flat(box(-9, -3, 18, 11, 4), C.white),
        ),
      ),
    ),
  ),
  'gift-penguin': join(
    pair(at(52, -58, { turn: -26 }, shape(oval(0, 0, 11, 28), C.night))),
    plump(
      'M0 -142C40 -142 50 -104 53 -56C56 -16 34 -5 0 -5C-34 -5 -56 -16 -53 -56C-50 -104 -40 -142 0 -142Z',
      mix(C.night, C.violet, 0.45),
      flat([oval(0, -44, 39, 38), ...circles([-17, -100, 21], [17, -100, 21]), oval(0, -88, 38, 18)], C.white),
      shine('M-24 -128Q-17 -134 -8 -135', 3),
    ),
    pair(shape(oval(22, -6, 16, 7), C.amber)),
    zoom(0, -101, { scale: 0.8 }, eyes('calm')),
    beak(-96),
    shape(box(16, -70, 18, 38, 4), C.rose, line('M14 -44H36', C.petal, 4)),
    shape('M-50 -80Q0 -66 50 -80Q56 -72 52 -64Q0 -50 -52 -64Q-56 -72 -50 -80Z', C.rose),
  ),
  'gift-owl': join(
    shape(box(-60, -24, 120, 24, 7), C.violet, flat(box(-44, -18, 120, 12, 5), C.cream)),
    plump(
      'M-46 -152Q-30 -148 -22 -140Q0 -146 22 -140Q30 -148 46 -152Q50 -138 46 -124C64 -84 58 -26 0 -26C-58 -26 -64 -84 -46 -124Q-50 -138 -46 -152Z',
      C.fur,
      flat(oval(0, -48, 32, 30), C.sand),
      line(['M-18 -62q6 7 12 0', 'M6 -62q6 7 12 0', 'M-6 -48q6 7 12 0'], C.bark, 2.6),
      flat(circles([-21, -104, 25], [21, -104, 25]), C.cream),
    ),
    pair(
      at(50, -66, { turn: 12 }, shape(oval(0, 0, 11, 26), C.bark)),
      shape(oval(17, -26, 10, 6), C.honey),
      line(circle(22, -105, 17), C.plum, 2.8),
    ),
    line('M-5 -107H5', C.plum, 2.8),
    zoom(0, -105, {}, eyes('calm')),
    beak(-92),
  ),
};
