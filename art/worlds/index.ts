import type { World, WorldId } from '../../src/constants/catalogue';
import { square } from '../draw';
import { bedroom } from './bedroom';
import { forest, garden } from './countryside';
import { type Scene, SCENE } from './scenery';
import { starlight } from './starlight';
import { onsen, seaside } from './waterside';

const SCENES: Record<WorldId, Scene> = { bedroom, garden, forest, seaside, onsen, starlight };

export const scene = (world: World): string => square(SCENE, SCENES[world.id](world));
