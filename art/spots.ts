import { at, flat, join, line, plump, shape, shine, square, tube, zoom } from './draw';
import { face, smallFace } from './face';
import { CLOUD, daisy, leaf, loosePetal, PETAL, sakura, twinkle, yuzu } from './motifs';
import { C, mix } from './palette';
import { box, circle, crescent, heart, oval, star, times } from './paths';
import type { SpotId } from '../src/constants/art';

// The small ones use a smaller square, which makes the same outline bold enough for 18 px.
export const TOKENS = {
  coin: square(
    60,
    shape(circle(30, 30, 26), C.honey, line(circle(30, 30, 19), C.amber, 3)),
    daisy(30, 30, 13, C.cream, C.amber),
  ),
  xp: square(
    60,
    shape(star(30, 32, 29), C.lilac, flat('M60 20L20 60H60Z', C.violet, 0.45), shine('M24 27L29 18', 3.6)),
  ),
  petal: square(60, at(17, 52, { scale: 2.3, turn: 30 }, shape(PETAL, C.pink, line('M0 -2V-9', C.rose, 4)))),
  heart: square(60, shape(heart(30, 32, 26), C.rose, shine('M12 25Q13 18 19 17'))),
  ball: square(
    60,
    shape(
      circle(30, 30, 26),
      C.cream,
      flat(circle(2, 14, 25), C.sea),
      flat(circle(58, 46, 25), C.rose),
      flat(star(31, 29, 8), C.honey),
    ),
  ),
  drop: square(
    60,
    shape('M30 4C38 16 49 26 49 37a19 19 0 0 1 -38 0C11 26 22 16 30 4Z', C.sky, shine('M19 37Q19 44 25 47')),
  ),
} satisfies Partial<Record<SpotId, string>>;

const stone = (x: number, y: number, rx: number, fill: string): string =>
  join(
    shape(`M${x - rx} ${y}v9a${rx} ${rx * 0.42} 0 0 0 ${rx * 2} 0v-9Z`, mix(fill, C.plum, 0.16)),
    shape(oval(x, y, rx, rx * 0.42), fill),
  );

const tick = (x: number, y: number, scale: number): string =>
  zoom(x, y, { scale }, line('M-11 0L-3 7L12 -7', C.moss, 5.5));

export const PICTURES: Record<Exclude<SpotId, keyof typeof TOKENS>, string> = {
  steps: square(
    200,
    stone(142, 78, 34, C.pink),
    tube('M142 76V48', C.leaf, 2.5),
    leaf(143, 68, 22, 60),
    sakura(142, 36, 21),
    stone(106, 118, 38, C.butter),
    tick(106, 118, 0.9),
    stone(62, 158, 43, C.mint),
    tick(62, 158, 1.1),
    leaf(150, 172, 24, -26),
    leaf(152, 172, 28, 40),
    twinkle(52, 86, 10),
    twinkle(82, 52, 6, C.lilac),
  ),
  bloom: square(
    200,
    leaf(80, 106, 70, -104),
    leaf(102, 120, 68, 174),
    times(5, (i) =>
      at(
        100,
        98,
        { scale: 3.9, turn: i * 72 },
        shape(PETAL, C.pink, flat(oval(0, -5, 5, 8), C.petal), line('M0 -9V-12', C.rose, 3)),
      ),
    ),
    plump(circle(100, 98, 31), C.butter),
    smallFace(100, 96, 0.62, 'glad'),
    twinkle(26, 30, 9),
    twinkle(174, 28, 7, C.lilac),
  ),
  teacup: square(
    200,
    line(['M76 58q-10 -10 0 -19t0 -19', 'M120 58q-10 -10 0 -19t0 -19'], C.lilac, 5),
    flat(heart(98, 38, 9), C.rose),
    plump(oval(98, 166, 76, 16), C.pink),
    tube('M152 98C190 90 186 140 142 138', C.white, 7),
    plump('M36 84H160C160 140 140 166 98 166S36 140 36 84Z', C.white),
    shape(oval(98, 84, 62, 14), C.white, flat(oval(98, 87, 54, 10), C.oak)),
    loosePetal(100, 86, 16, 80),
    at(98, 124, {}, face('resting')),
  ),
  moon: square(
    200,
    plump(crescent(100, 100, 78), C.butter),
    smallFace(68, 126, 0.78, 'resting'),
    shape(star(138, 68, 19), C.lilac),
    twinkle(172, 36, 8),
    twinkle(176, 90, 5, C.pink),
    at(146, 182, { scale: 0.56 }, plump(CLOUD, C.white)),
  ),
  cloud: square(
    200,
    shape(circle(148, 72, 28), C.honey),
    line(['M148 32V24', 'M176 43L182 37', 'M188 70H194', 'M120 43L114 37'], C.honey, 5),
    at(98, 154, { scale: 1.3 }, plump(CLOUD, C.white)),
    at(96, 118, {}, face('calm')),
  ),
  basket: square(
    200,
    tube('M44 106C40 4 160 4 156 106', C.oak, 7),
    leaf(62, 100, 44, -48),
    leaf(104, 92, 42, 8, C.moss),
    yuzu(134, 94, 19),
    sakura(70, 88, 24, { fill: C.pink }),
    sakura(104, 94, 19, { fill: C.white, turn: 30 }),
    plump(
      'M32 110H168L158 162Q154 180 134 180H66Q46 180 42 162Z',
      C.oak,
      line(['M40 130l6 40', 'M160 130l-6 40', 'M54 168H146'], C.fur, 3),
    ),
    shape(box(24, 102, 152, 18, 9), C.sand),
    smallFace(100, 142, 0.85),
  ),
};
