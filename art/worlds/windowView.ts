import type { DayPart, Season } from '../../src/constants/roomStyles';
import { at, fade, flat, glow, join, line, shape, wash, zoom } from '../draw';
import { twinkle } from '../motifs';
import { C, mix } from '../palette';
import { box, circle, circles, crescent, oval, times } from '../paths';
import { cloud, SCENE } from './scenery';

// Here x = 0 is the middle of the room.

const PANE = box(-190, 70, 380, 346, 26);

const disc = (x: number, y: number, fill: string): string =>
  join(glow(x, y, 80, fill, 0.9), flat(circle(x, y, 34), fill));

const SKIES: Record<DayPart, string> = {
  morning: join(wash(PANE, C.ice, C.petal, C.butter), disc(-84, 300, C.honey), cloud(70, 190, 0.7)),
  afternoon: join(wash(PANE, C.sky, C.ice, C.cream), disc(86, 160, C.butter), cloud(-76, 200, 0.75)),
  evening: join(wash(PANE, C.lilac, C.pink, C.ginger), disc(-70, 332, C.clay), fade(0.6, cloud(80, 180, 0.6))),
  night: join(
    wash(PANE, C.night, C.night, C.violet),
    glow(76, 164, 70, C.butter, 0.35),
    flat(crescent(76, 164, 32), C.butter),
    [
      [-96, 150],
      [-40, 196],
      [-130, 280],
      [-56, 290],
      [28, 130],
      [136, 220],
    ].map(([x, y], i) => twinkle(x, y, i % 2 ? 5 : 8, C.butter)),
  ),
};

const LAND: Record<Season, { near: string; far: string; crown: string; falling?: string }> = {
  winter: { near: C.ice, far: mix(C.ice, C.sky, 0.5), crown: mix(C.ice, C.sky, 0.8), falling: C.white },
  spring: { near: mix(C.mint, C.leaf, 0.4), far: C.mint, crown: C.pink, falling: C.pink },
  summer: { near: C.leaf, far: C.mint, crown: C.moss },
  autumn: { near: C.ginger, far: C.butter, crown: C.clay, falling: C.amber },
};

/** The window's casing and what is seen through it, in the scene's own coordinates. */
export function windowView(season: Season, part: DayPart): string {
  const lit = (colour: string): string =>
    part === 'night' ? mix(colour, C.night, 0.45) : part === 'evening' ? mix(colour, C.rose, 0.15) : colour;
  const { near, far, crown, falling } = LAND[season];
  const land = [
    flat(oval(-110, 430, 220, 100), lit(far)),
    flat(oval(150, 440, 220, 86), lit(near)),
    line('M92 372V310M92 340L112 316', lit(C.bark), 10),
    flat(circles([66, 300, 28], [118, 300, 28], [92, 278, 31]), lit(crown)),
    falling !== undefined &&
      times(16, (i) =>
        zoom(
          -150 + ((i * 83) % 300),
          120 + ((i * 53) % 230),
          { turn: i * 50 },
          flat(oval(0, 0, season === 'winter' ? 5 : 7.5, season === 'winter' ? 5 : 4), lit(falling)),
        ),
      ),
  ];
  return at(SCENE / 2, 0, {}, shape(box(-206, 54, 412, 366, 36), C.white), shape(PANE, C.ice, SKIES[part], land));
}
