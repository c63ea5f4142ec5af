import { CANVAS } from '../../src/constants/anchors';
import type { Mood } from '../../src/constants/art';
import type { CompanionId, Stage } from '../../src/constants/catalogue';
import { square } from '../draw';
import { blossom } from './blossom';
import { bunny } from './bunny';
import { capybara } from './capybara';
import { cat } from './cat';
import type { Figure } from './figure';

const FIGURES: Record<CompanionId, Figure> = { blossom, cat, capybara, bunny };

export const companion = (id: CompanionId, stage: Stage, mood: Mood): string =>
  square(CANVAS, FIGURES[id](stage, mood));
