import type { CompanionId, OutfitId, Stage } from './catalogue';

// The drawings in art/ read these numbers too, so a companion and its outfits cannot drift apart.

/** The side of a companion's square, in drawing units. */
export const CANVAS = 200;

export type Anchor = { x: number; y: number; scale: number };
type BodyPart = 'top' | 'ear' | 'eyes' | 'neck';

const anchor = (x: number, y: number, scale: number): Anchor => ({ x, y, scale });
const centred = (y: number, scale: number): Anchor => anchor(CANVAS / 2, y, scale);

/** The point between the eyes. */
export const FACES: Record<CompanionId, Record<Stage, Anchor>> = {
  blossom: {
    baby: centred(154, 0.86),
    young: centred(153, 0.88),
    grown: centred(152, 0.9),
    special: centred(152, 0.9),
  },
  cat: { baby: centred(124, 0.88), young: centred(110, 0.92), grown: centred(97, 0.97), special: centred(92, 1) },
  capybara: { baby: centred(113, 0.86), young: centred(99, 0.9), grown: centred(84, 0.96), special: centred(79, 1) },
  bunny: { baby: centred(128, 0.84), young: centred(118, 0.86), grown: centred(108, 0.9), special: centred(105, 0.92) },
};

/** Measured from the face, before its scale. */
const PARTS: Record<CompanionId, Record<BodyPart, Anchor>> = {
  blossom: { top: anchor(0, -34, 1), ear: anchor(38, -28, 1), eyes: anchor(0, 0, 1), neck: anchor(0, 23, 1.04) },
  cat: { top: anchor(0, -35, 1), ear: anchor(33, -35, 1), eyes: anchor(0, 0, 1), neck: anchor(0, 35, 0.94) },
  capybara: {
    top: anchor(0, -27, 0.96),
    ear: anchor(33, -27, 0.94),
    eyes: anchor(0, 0, 1.27),
    neck: anchor(0, 47, 1.12),
  },
  bunny: { top: anchor(0, -34, 0.94), ear: anchor(29, -36, 1), eyes: anchor(0, 0, 1), neck: anchor(0, 34, 0.94) },
};

/** The blossom wears its hats on the plant, which grows apart from the pot. */
const TREETOPS: Record<Stage, Anchor> = {
  baby: anchor(96, 59, 0.62),
  young: centred(50, 0.74),
  grown: centred(37, 0.8),
  special: centred(34, 0.8),
};

/** `side` is the outfit's square in drawing units, and `drop` how far below its top edge it meets the body. */
export const FITS: Record<OutfitId, { part: BodyPart; side: number; drop: number }> = {
  bow: { part: 'ear', side: 56, drop: 26 },
  scarf: { part: 'neck', side: 92, drop: 38 },
  glasses: { part: 'eyes', side: 96, drop: 48 },
  'sun-hat': { part: 'top', side: 112, drop: 68 },
  'star-clip': { part: 'ear', side: 56, drop: 28 },
  bandana: { part: 'neck', side: 92, drop: 38 },
  beanie: { part: 'top', side: 96, drop: 66 },
  'bow-tie': { part: 'neck', side: 64, drop: 28 },
  'party-hat': { part: 'top', side: 84, drop: 64 },
  beret: { part: 'top', side: 100, drop: 56 },
  'flower-crown': { part: 'top', side: 104, drop: 56 },
  'wizard-hat': { part: 'top', side: 100, drop: 68 },
  crown: { part: 'top', side: 72, drop: 53 },
};

function anchorOf(companionId: CompanionId, stage: Stage, part: BodyPart): Anchor {
  if (companionId === 'blossom' && part === 'top') return TREETOPS[stage];
  const face = FACES[companionId][stage];
  const { x, y, scale } = PARTS[companionId][part];
  return anchor(face.x + x * face.scale, face.y + y * face.scale, face.scale * scale);
}

/** Top-left corner and side of an outfit, as fractions of the companion's square. */
export function outfitPlace(
  companionId: CompanionId,
  stage: Stage,
  outfitId: OutfitId,
): { x: number; y: number; size: number } {
  const { part, side, drop } = FITS[outfitId];
  const { x, y, scale } = anchorOf(companionId, stage, part);
  return { x: (x - (side * scale) / 2) / CANVAS, y: (y - drop * scale) / CANVAS, size: (side * scale) / CANVAS };
}
