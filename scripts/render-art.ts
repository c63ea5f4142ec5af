import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { DECORATIONS } from '@/constants/decorations';

import { companion } from '../art/companions';
import { decoration } from '../art/decorations';
import { FIND_PICTURES, findsOverview } from '../art/finds';
import { ICONS } from '../art/icons';
import { outfit } from '../art/outfits';
import { overview, OVERVIEW_WIDTH } from '../art/overview';
import { PICTURES, TOKENS } from '../art/spots';
import { scene } from '../art/worlds';
import { ROOM_PICTURES } from '../art/worlds/room';
import type { Mood } from '../src/constants/art';
import { COMPANION_IDS, OUTFITS, STAGES, WORLDS } from '../src/constants/catalogue';

const ROOT = path.resolve(__dirname, '..');
const MOODS: Mood[] = ['calm', 'glad', 'resting'];

const raster = (picture: string, width: number): Sharp =>
  sharp(Buffer.from(picture.replace('<svg ', `<svg width="${width}" `)));

async function save(file: string, image: Sharp): Promise<void> {
  const target = path.join(ROOT, file);
  await mkdir(path.dirname(target), { recursive: true });
  await image.toFile(target);
}

const webp = (name: string, picture: string, width: number): Promise<void> =>
  save(`assets/art/${name}.webp`, raster(picture, width).webp({ quality: 86, smartSubsample: true, effort: 5 }));

const smallPng = (file: string, picture: string, width: number): Promise<void> =>
  save(file, raster(picture, width).png({ palette: true, dither: 0.4 }));

async function main(): Promise<void> {
  await Promise.all([
    ...COMPANION_IDS.flatMap((id) =>
      STAGES.flatMap((stage) => [
        ...MOODS.map((mood) => webp(`companions/${id}-${stage}-${mood}`, companion(id, stage, mood), 512)),
        smallPng(`assets/widgets/${id}-${stage}.png`, companion(id, stage, 'calm'), 132),
      ]),
    ),
    ...OUTFITS.map(({ id }) => webp(`outfits/${id}`, outfit(id), 256)),
    ...WORLDS.map((world) => webp(`worlds/${world.id}`, scene(world), 1080)),
    ...DECORATIONS.map(({ id }) => webp(`decorations/${id}`, decoration(id), 256)),
    ...ROOM_PICTURES.map(({ name, picture, width }) => webp(`room/${name}`, picture, width)),
    ...FIND_PICTURES.map(({ name, picture, width }) => webp(`finds/${name}`, picture, width)),
    ...Object.entries(TOKENS).map(([id, picture]) => webp(`spots/${id}`, picture, 96)),
    ...Object.entries(PICTURES).map(([id, picture]) => webp(`spots/${id}`, picture, 384)),
    ...Object.entries(ICONS).map(([name, { picture, pixels, opaque }]) => {
      const image = raster(picture, pixels);
      // The App Store refuses an icon with an alpha channel.
      return save(`assets/icons/${name}.png`, (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }));
    }),
    smallPng('docs/images/art.png', overview(), OVERVIEW_WIDTH),
    smallPng('docs/images/finds.png', findsOverview(), 1300),
  ]);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
