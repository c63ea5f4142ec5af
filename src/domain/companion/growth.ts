import { STAGES, type Stage } from '@/constants/catalogue';

export const STAGE_XP: Record<Stage, number> = { baby: 0, young: 200, grown: 600, special: 1500 };

export const stageOf = (xp: number): Stage => STAGES.findLast((stage) => xp >= STAGE_XP[stage]) ?? 'baby';

export interface Growth {
  stage: Stage;
  next: Stage | null;
  /** From 0 to 1 within the stage. */
  progress: number;
}

export function growthOf(xp: number): Growth {
  const stage = stageOf(xp);
  const next = STAGES.at(STAGES.indexOf(stage) + 1) ?? null;
  return { stage, next, progress: next ? (xp - STAGE_XP[stage]) / (STAGE_XP[next] - STAGE_XP[stage]) : 1 };
}
