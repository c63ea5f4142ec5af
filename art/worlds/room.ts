import { WORLDS } from '../../src/constants/catalogue';
import {
  DAY_PARTS,
  type DayPart,
  ROOM_STYLES,
  type RoomPart,
  type RoomStyle,
  type Season,
  SEASONS,
  WINDOW,
} from '../../src/constants/roomStyles';
import { square, zoom } from '../draw';
import { FIRST_STYLES, furniture, styledBedroom } from './bedroom';
import { STYLE_LAYERS } from './roomStyles';
import { SCENE } from './scenery';
import { windowView } from './windowView';

const crop = (x: number, y: number, side: number, drawing: string): string => square(side, zoom(-x, -y, {}, drawing));

/** The corner of the room that shows each part best. */
const SAMPLES: Record<RoomPart, [x: number, y: number, side: number]> = {
  wallpaper: [0, 190, 420],
  floor: [0, 560, 340],
  bedding: [236, 390, 428],
};

export const styleSample = ({ id, part }: RoomStyle): string =>
  crop(...SAMPLES[part], styledBedroom(WORLDS[0], { ...FIRST_STYLES, [part]: id }));

const windowPicture = (season: Season, part: DayPart): string =>
  crop(
    (WINDOW.x - WINDOW.share / 2) * SCENE,
    (WINDOW.y - WINDOW.share / 2) * SCENE,
    WINDOW.share * SCENE,
    windowView(season, part),
  );

/** The bedroom's layers, which the app stacks, and the Shop's samples of them. */
export const ROOM_PICTURES: { name: string; picture: string; width: number }[] = [
  { name: 'furniture', picture: square(SCENE, furniture(WORLDS[0])), width: 1080 },
  ...ROOM_STYLES.flatMap((style) => [
    { name: style.id, picture: square(SCENE, STYLE_LAYERS[style.id]), width: 1080 },
    { name: `${style.id}-sample`, picture: styleSample(style), width: 256 },
  ]),
  ...SEASONS.flatMap((season) =>
    DAY_PARTS.map((part) => ({ name: `window-${season}-${part}`, picture: windowPicture(season, part), width: 520 })),
  ),
];
