import { at, flat, glow, join, line, pair, plump, shape, shine, tube } from '../draw';
import { smallFace } from '../face';
import { twinkle } from '../motifs';
import { C } from '../palette';
import { box, circle, star } from '../paths';

const stand = (height: number, fill: string): string =>
  join(tube(`M0 -12V${-height}`, C.cream, 4), plump('M-32 0Q-30 -20 0 -20T32 0Z', fill));

export const STARLIGHT = {
  'starlight-star-lamp': join(
    glow(0, -98, 84),
    stand(70, C.sky),
    plump(star(0, -98, 60), C.butter),
    smallFace(0, -99, 0.66, 'glad'),
  ),
  'starlight-planet': join(
    glow(0, -86, 80, C.pink, 0.5),
    stand(50, C.violet),
    at(
      0,
      -88,
      { turn: -16 },
      tube('M-72 0A72 18 0 0 1 72 0', C.honey, 6),
      plump(circle(0, 0, 45), C.pink, line(['M-46 -22Q0 -12 46 -22', 'M-46 -4Q0 8 46 -4'], C.petal, 7)),
      tube('M-72 0A72 18 0 0 0 72 0', C.honey, 6),
      line('M-62 -9.1A72 18 0 1 0 62 -9.1', C.honey, 6),
    ),
    twinkle(-56, -136, 8),
  ),
  'starlight-telescope': join(
    tube(['M0 -72L-34 -6', 'M0 -72L34 -6', 'M0 -72V-6'], C.oak, 5),
    at(
      0,
      -96,
      { turn: -26 },
      shape(box(-70, -9, 28, 18, 4), C.honey),
      plump(box(-48, -17, 96, 34, 7), C.sky, flat([star(-18, -1, 8), star(12, -1, 8)], C.white)),
      plump(box(40, -23, 24, 46, 7), C.honey),
    ),
    shape(circle(0, -74, 9), C.rose),
  ),
  'starlight-rocket': join(
    pair(plump('M24 -62Q56 -46 52 0Q38 -18 20 -22Z', C.rose)),
    shape('M-16 -22H16L20 -6H-20Z', C.honey),
    plump(
      'M0 -162C40 -130 42 -66 24 -20H-24C-42 -66 -40 -130 0 -162Z',
      C.white,
      shape('M-40 -170H40V-126Q0 -114 -40 -126Z', C.rose),
    ),
    shape(circle(0, -86, 17), C.sky, shine('M-8 -88Q-7 -93 -2 -95', 3)),
    flat(star(0, -46, 9), C.honey),
  ),
  'starlight-balloon': join(
    pair(line('M18 -56L15 -26', C.bark, 3)),
    shape(
      'M0 -168C66 -168 72 -96 20 -54H-20C-72 -96 -66 -168 0 -168Z',
      C.lilac,
      flat('M0 -168C44 -160 42 -96 12 -54H-12C-42 -96 -44 -160 0 -168Z', C.cream),
      flat('M0 -168C16 -160 16 -96 4 -54H-4C-16 -96 -16 -160 0 -168Z', C.rose),
    ),
    shape(box(-23, -59, 46, 10, 5), C.honey),
    plump('M-22 -28H22L19 -6Q18 0 12 0H-12Q-18 0 -19 -6Z', C.oak, line('M-22 -15H22', C.bark, 2.4)),
  ),
};
