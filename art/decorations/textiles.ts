import { at, flat, join, line, pair, plump, shape, shine, tube } from '../draw';
import { furryFace, smallFace } from '../face';
import { C, shade } from '../palette';
import { circle, circles, heart, oval, polar, star, times } from '../paths';

const stitches = (form: string, colour: string = C.white): string =>
  `<g stroke-dasharray="5 8">${line(form, colour, 2.6)}</g>`;

/** A rectangle lying on the floor. */
export const MAT = 'M-64 -66H64Q70 -66 72 -60L88 -8Q90 0 82 0H-82Q-90 0 -88 -8L-72 -60Q-70 -66 -64 -66Z';

const arch = (r: number): string => `M${-r} -6A${r} ${r * 0.84} 0 0 1 ${r} -6Z`;

export const RUGS = {
  'rug-round': shape(
    oval(0, -37, 91, 37),
    C.rose,
    flat(oval(0, -38, 76, 29), C.petal),
    flat(oval(0, -38, 56, 20), C.pink),
    stitches(oval(0, -38, 66, 24.5), C.rose),
    flat(oval(0, -38, 30, 10), C.cream),
  ),
  'rug-striped': join(
    pair(times(4, (i) => tube(`M${70 + i * 4.6} ${-56 + i * 15.5}h7`, C.cream, 2.5))),
    shape(
      MAT,
      C.cream,
      pair(flat('M42 -70H58L72 2H52Z', C.sky), flat('M22 -70H32L40 2H27Z', C.honey)),
      flat('M0 -56L15 -34L0 -10L-15 -34Z', C.clay),
    ),
  ),
  'rug-flower': join(
    shape(
      [
        oval(0, -40, 60, 24),
        ...times(7, (i) => {
          const [x, y] = polar(0, 0, 62, (i * 360) / 7);
          return oval(x, -40 + y * 0.4, 28, 15);
        }),
      ],
      C.mist,
      stitches(oval(0, -40, 52, 21), C.violet),
    ),
    shape(oval(0, -40, 31, 13), C.honey),
  ),
  'rug-rainbow': join(
    shape(
      arch(86),
      C.rose,
      [C.honey, C.leaf, C.sky, C.mist].map((fill, i) => flat(arch(71 - i * 15), fill)),
    ),
    pair(plump([oval(58, -11, 33, 10), ...circles([48, -20, 12], [67, -22, 14])], C.white)),
  ),
};

const PILLOW =
  'M-42 -90Q0 -102 42 -90C58 -102 66 -92 56 -77Q66 -48 56 -19C66 -4 58 6 42 -6Q0 6 -42 -6C-58 6 -66 -4 -56 -19Q-66 -48 -56 -77C-66 -92 -58 -102 -42 -90Z';

export const CUSHIONS = {
  'cushion-plain': join(
    plump(
      PILLOW,
      C.sky,
      line(['M-19 -62L-11 -55', 'M19 -62L11 -55', 'M-19 -32L-11 -39', 'M19 -32L11 -39'], C.sea, 3),
      shine('M-42 -74Q-47 -66 -48 -58'),
    ),
    shape(circle(0, -47, 6.5), C.cream),
  ),
  'cushion-heart': plump(heart(0, -55, 62), C.pink, stitches(heart(0, -55, 48))),
  'cushion-star': join(plump(star(0, -57, 72), C.honey), smallFace(0, -58, 0.75, 'resting')),
  'cushion-cat': join(
    tube('M50 -16C76 -14 82 -34 76 -46', shade(C.lilac), 11),
    pair(shape('M18 -80L44 -102Q51 -106 52 -98L56 -60Z', C.lilac), flat('M33 -80L45 -91L47 -72Z', C.rose)),
    plump(oval(0, -43, 66, 43), C.lilac, line(['M0 -86V-71', 'M-14 -86V-74', 'M14 -86V-74'], C.violet, 5)),
    at(0, -44, {}, furryFace('resting', C.lilac)),
  ),
};
