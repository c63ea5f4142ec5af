import type { CompanionId } from '@/constants/catalogue';
import type { Group } from '@/types/records';

type PerCompanion = Partial<Record<CompanionId, number>>;

export interface Totals {
  /** Below 0 only after two devices spent the same coins. `balanceOf` is what the user has. */
  coins: number;
  xp: PerCompanion;
  fed: PerCompanion;
}

export const emptyTotals = (): Totals => ({ coins: 0, xp: {}, fed: {} });

export const copyTotals = ({ coins, xp, fed }: Totals): Totals => ({ coins, xp: { ...xp }, fed: { ...fed } });

export const balanceOf = (totals: Totals): number => Math.max(0, totals.coins);

/** Adds a group to `totals` in place, or takes it out with a sign of -1. */
export function tally(totals: Totals, group: Group, sign: 1 | -1): void {
  for (const record of group) {
    if (record.type === 'reward') totals.coins += sign * (record.deleted ? record.keptCoins : record.coins);
    if (record.deleted) continue;
    if (record.type === 'purchase') totals.coins -= sign * record.coins;
    if (record.type === 'writeOff') totals.coins += sign * record.coins;
    if (record.type !== 'reward') continue;
    const { companionId } = record;
    totals.xp[companionId] = (totals.xp[companionId] ?? 0) + sign * record.xp;
    if (record.source === 'task') totals.fed[companionId] = (totals.fed[companionId] ?? 0) + sign;
  }
}
