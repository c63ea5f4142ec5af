import { at, flat, glow, join, line, plump, wash } from '../draw';
import { smallFace } from '../face';
import { twinkle } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, crescent, star, times } from '../paths';
import { cloud, type Scene, strew, under, WHOLE } from './scenery';

/** Flat on top, so that things can stand on it. */
const perch = (fill: string): string =>
  plump([box(-98, -14, 196, 38, 19), ...circles([-50, 18, 23], [0, 21, 28], [50, 18, 23])], fill);

const bank = (y: number, offset: number, fill: string): string =>
  flat([box(0, y, 900, 900 - y), ...times(9, (i) => circle(i * 120 - offset, y + (i % 2) * 16, 76))], fill);

const hangingStar = (x: number, y: number, r: number): string =>
  join(line(`M${x} 0V${y}`, C.lilac, 2.6), glow(x, y, r * 2.2, C.butter, 0.3), plump(star(x, y, r), C.honey));

export const starlight: Scene = (world) =>
  join(
    wash(WHOLE, C.night, mix(C.night, C.violet, 0.6), C.violet, C.pink),
    strew(64, 10, 720).map(([x, y], i) =>
      i % 5 ? flat(circle(x, y, 1.6 + (i % 3)), C.mist, 0.8) : twinkle(x, y, 9, C.butter),
    ),
    glow(450, 230, 220, C.butter, 0.28),
    plump(crescent(456, 230, 120), C.butter),
    smallFace(406, 274, 1.15, 'resting'),
    [hangingStar(90, 130, 26), hangingStar(220, 76, 20), hangingStar(690, 120, 28), hangingStar(820, 70, 20)],
    cloud(270, 540, 1, C.lilac, 0.4),
    cloud(640, 500, 0.9, C.lilac, 0.4),
    bank(790, 40, mix(C.lilac, C.pink, 0.4)),
    bank(862, 0, C.mist),
    under(
      world.slots.filter(({ y }) => y < 0.75),
      perch(C.mist),
    ),
    at(450, 660, { scale: 1.4 }, perch(C.white)),
  );
