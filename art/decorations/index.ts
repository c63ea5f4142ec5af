import type { DecorationId } from '../../src/constants/decorations';
import { at, square } from '../draw';
import { GIFTS } from '../finds/gifts';
import { FOREST, GARDEN } from './countryside';
import { HOMELY } from './homely';
import { KEEPSAKES } from './keepsakes';
import { LIGHTS } from './lights';
import { PLANTS } from './plants';
import { STARLIGHT } from './starlight';
import { CUSHIONS, RUGS } from './textiles';
import { ONSEN, SEASIDE } from './waterside';

/** Where a decoration touches what it rests on, as a fraction of its square. */
export const RESTS_AT = 0.92;

const SIDE = 200;

// Each is drawn standing on the origin.
const DRAWINGS: Record<DecorationId, string> = {
  ...PLANTS,
  ...RUGS,
  ...CUSHIONS,
  ...LIGHTS,
  ...KEEPSAKES,
  ...HOMELY,
  ...GIFTS,
  ...GARDEN,
  ...FOREST,
  ...SEASIDE,
  ...ONSEN,
  ...STARLIGHT,
};

export const decoration = (id: DecorationId): string => square(SIDE, at(SIDE / 2, SIDE * RESTS_AT, {}, DRAWINGS[id]));
