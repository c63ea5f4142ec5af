import type { Reaction } from './Flourish';

/** A short wiggle: so many swings of tilt in degrees, hop and sway as shares of its size, and squash. */
export interface Move {
  ms: number;
  swings: number;
  tilt?: number;
  hop?: number;
  sway?: number;
  squash?: number;
  /** Whole turns about its upright axis. */
  twirl?: number;
}

export const STIR: Move = { ms: 1100, swings: 2, tilt: 3, squash: 0.02 };

export const MOVES: Record<Reaction, Move[]> = {
  petted: [
    { ms: 700, swings: 3, tilt: 7 },
    { ms: 650, swings: 2, squash: 0.1 },
    { ms: 900, swings: 2, tilt: 9, sway: 0.05 },
  ],
  played: [
    { ms: 1150, swings: 3, hop: 0.11 },
    { ms: 1200, swings: 4, hop: 0.05, sway: 0.14, tilt: 6 },
    { ms: 900, swings: 1, hop: 0.14, twirl: 1 },
  ],
  dressed: [{ ms: 800, swings: 1, hop: 0.04, twirl: 1 }],
};
