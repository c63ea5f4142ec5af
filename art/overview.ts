import { CANVAS, outfitPlace } from '../src/constants/anchors';
import {
  COMPANION_IDS,
  COMPANION_SPOT_SIZE,
  type CompanionId,
  type OutfitId,
  OUTFITS,
  type ScenePoint,
  SLOT_SIZE,
  type Stage,
  STAGES,
  type World,
  WORLDS,
} from '../src/constants/catalogue';
import { type DecorationId, DECORATIONS } from '../src/constants/decorations';
import { ROOM_STYLES } from '../src/constants/roomStyles';
import { companion } from './companions';
import { decoration } from './decorations';
import { flat, square, svg } from './draw';
import { outfit } from './outfits';
import { box } from './paths';
import { PICTURES, TOKENS } from './spots';
import { scene } from './worlds';
import { styleSample } from './worlds/room';

export const OVERVIEW_WIDTH = 1440;

const BEDROOM: DecorationId[] = [
  'rug-round',
  'cushion-plain',
  'plant-monstera',
  'cushion-cat',
  'keepsake-fishbowl',
  'light-bedside',
  'plant-succulent',
  'plant-cactus',
  'keepsake-books',
  'keepsake-teddy',
  'keepsake-radio',
  'light-moon',
];

const inset = (picture: string, x: number, y: number, side: number): string =>
  picture.replace('<svg ', `<svg x="${x}" y="${y}" width="${side}" height="${side}" `);

function dressed(id: CompanionId, stage: Stage, outfitId: OutfitId): string {
  const { x, y, size } = outfitPlace(id, stage, outfitId);
  return square(CANVAS, companion(id, stage, 'glad'), inset(outfit(outfitId), x * CANVAS, y * CANVAS, size * CANVAS));
}

function furnished(world: World, resident: CompanionId): string {
  const centred = (picture: string, { x, y }: ScenePoint, size: number): string =>
    inset(picture, (x - size / 2) * CANVAS, (y - size / 2) * CANVAS, size * CANVAS);
  const own = world.premium ? DECORATIONS.filter(({ worldId }) => worldId === world.id).map(({ id }) => id) : BEDROOM;
  return square(
    CANVAS,
    scene(world),
    centred(companion(resident, 'grown', 'calm'), world.companion, COMPANION_SPOT_SIZE),
    world.slots.map((slot, i) => {
      const id = own[i];
      return id ? centred(decoration(id), slot, SLOT_SIZE) : '';
    }),
  );
}

export function overview(): string {
  const wearers = COMPANION_IDS.flatMap((id) => STAGES.map((stage) => ({ id, stage })));
  const sections = [
    { columns: 8, pictures: wearers.map(({ id, stage }) => companion(id, stage, 'calm')) },
    { columns: 13, pictures: OUTFITS.map(({ id }, i) => dressed(COMPANION_IDS[i % 4] ?? 'blossom', 'young', id)) },
    { columns: 3, pictures: WORLDS.map((world, i) => furnished(world, COMPANION_IDS[i % 4] ?? 'blossom')) },
    { columns: 18, pictures: ROOM_STYLES.map(styleSample) },
    {
      columns: 15,
      pictures: [...DECORATIONS.map(({ id }) => decoration(id)), ...Object.values({ ...PICTURES, ...TOKENS })],
    },
  ];
  let height = 0;
  const placed = sections.map(({ columns, pictures }) => {
    const [top, side] = [height, OVERVIEW_WIDTH / columns];
    height += Math.ceil(pictures.length / columns) * side;
    return pictures.map((picture, i) =>
      inset(picture, (i % columns) * side + 6, top + Math.floor(i / columns) * side + 6, side - 12),
    );
  });
  return svg(OVERVIEW_WIDTH, height, flat(box(0, 0, OVERVIEW_WIDTH, height), '#FFF8F0'), placed);
}
