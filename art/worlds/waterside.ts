import { at, fade, flat, glow, join, line, plump, shape, tube, wash } from '../draw';
import { loosePetal, sakura, yuzu } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, oval, star, times } from '../paths';
import { cloud, grounded, type Scene, strew, under } from './scenery';

const SHORE = 'M-10 540Q70 500 160 530T340 528T540 526T730 530T910 520';

const lighthouse = join(
  flat('M-130 4Q-70 -50 0 -46T150 4Z', C.leaf),
  glow(0, -176, 60, C.butter, 0.9),
  shape(box(-17, -192, 34, 34, 4), C.butter),
  shape('M-25 -190L0 -216L25 -190Z', C.rose),
  plump('M-21 -158H21L32 -40H-32Z', C.white, line(['M-40 -124H40', 'M-40 -78H40'], C.rose, 22)),
  shape(box(-30, -165, 60, 10, 5), C.cream),
);

export const seaside: Scene = (world) =>
  join(
    wash(box(0, 0, 900, 350), C.sky, C.ice, C.petal),
    glow(220, 190, 150, C.butter, 0.9),
    flat(circle(220, 190, 64), C.butter),
    cloud(130, 260, 1),
    cloud(520, 140, 1.25),
    cloud(830, 90, 0.7),
    line(['M380 220q14 -16 26 0q12 -16 26 0', 'M450 256q10 -12 19 0q9 -12 19 0'], C.violet, 4),
    wash(box(0, 340, 900, 240), C.sea, C.sky, mix(C.ice, C.mint, 0.4)),
    at(750, 340, {}, lighthouse),
    fade(
      0.75,
      strew(14, 368, 490).map(([x, y]) => line(`M${x} ${y}q11 9 22 0q11 9 22 0`, C.white, 4)),
    ),
    flat(`${SHORE}V900H-10Z`, mix(C.sand, C.butter, 0.35)),
    at(0, 14, {}, line(SHORE, mix(C.sand, C.oak, 0.4), 26)),
    line(SHORE, C.white, 18),
    strew(44, 590, 895).map(([x, y]) => flat(circle(x, y, 3), C.oak)),
    under(grounded(world), flat(oval(0, -8, 88, 21), C.cream, 0.75)),
    shape(star(672, 728, 19), C.clay),
    shape(star(232, 738, 13), C.pink),
    shape(
      'M346 620H554Q564 620 567 630L586 690Q588 700 576 700H324Q312 700 314 690L333 630Q336 620 346 620Z',
      C.white,
      times(4, (i) => flat(`M${350 + i * 57} 618h29L${364 + i * 69} 702h-35Z`, C.sky)),
    ),
  );

const blossomBranch = join(
  tube(['M-20 70Q120 120 290 70', 'M110 96Q160 150 210 170'], C.bark, 13),
  sakura(56, 84, 36, { fill: C.pink }),
  sakura(140, 70, 28, { turn: 30 }),
  sakura(214, 96, 25, { fill: C.pink, turn: 12 }),
  sakura(290, 66, 30, { turn: -14 }),
  sakura(208, 172, 28, { fill: C.white, turn: 20 }),
  sakura(126, 138, 21, { fill: C.pink }),
);

const rock = (x: number, y: number, rx: number): string =>
  plump(oval(x, y, rx, rx * 0.6), mix(C.stone, C.white, (x % 3) * 0.15));

const rim = (from: number, count: number): string[] =>
  times(count, (i) => {
    const angle = ((from + i * 22.5) * Math.PI) / 180;
    return rock(
      Math.round(450 + 196 * Math.cos(angle)),
      632 + 88 * Math.sin(angle),
      24 + 17 * Math.abs(Math.sin(angle)),
    );
  });

export const onsen: Scene = (world) =>
  join(
    wash(box(0, 0, 900, 500), C.lilac, C.petal, C.peach),
    glow(720, 200, 130, C.cream, 0.8),
    flat(circle(720, 200, 54), C.cream),
    flat('M130 470Q350 350 436 186Q480 170 524 186Q610 350 830 470Z', mix(C.lilac, C.violet, 0.55)),
    flat(
      'M388 262Q418 222 436 186Q480 170 524 186Q542 222 572 262Q548 292 526 262Q504 304 480 266Q454 304 434 262Q410 292 388 262Z',
      C.white,
    ),
    cloud(250, 360, 1.1, C.petal),
    cloud(720, 330, 1.2, C.petal),
    flat(
      times(9, (i) => circle(i * 112, 450 + (i % 2) * 14, 74)),
      C.pink,
    ),
    flat(box(0, 452, 900, 100), C.oak),
    flat(
      times(27, (i) => box(i * 34 - 8, 428 + (i % 2) * 8, 30, 130, 13)),
      C.sand,
    ),
    flat(box(0, 474, 900, 12), C.fur),
    flat(box(0, 540, 900, 360), mix(C.mist, C.cream, 0.6)),
    flat(
      times(16, (i) => oval(i * 60, 542, 44, 14 + (i % 3) * 5)),
      mix(C.mint, C.leaf, 0.5),
    ),
    strew(30, 570, 890).map(([x, y]) => flat(oval(x, y, 9, 4.5), C.stone, 0.6)),
    under(grounded(world), flat(oval(0, -6, 88, 22), C.stone, 0.55)),
    shape(oval(450, 632, 196, 88), mix(C.sky, C.mint, 0.3), line([oval(450, 656, 128, 42)], C.ice, 5)),
    rim(180, 9),
    yuzu(318, 636, 14),
    yuzu(588, 622, 14),
    rim(22.5, 7),
    plump(oval(450, 654, 96, 26), C.oak, line(['M350 646H550', 'M350 662H550'], C.fur, 2.6)),
    fade(
      0.75,
      line(
        [312, 590].map((x) => `M${x} 590q-22 -24 0 -48t0 -48`),
        C.white,
        13,
      ),
    ),
    blossomBranch,
    flat(circles([840, 70, 3], [600, 60, 3], [480, 100, 2.5]), C.white),
    [
      loosePetal(350, 180, 20, 40),
      loosePetal(100, 280, 18, -30),
      loosePetal(620, 150, 17, 70),
      loosePetal(840, 300, 18, 20),
    ],
  );
