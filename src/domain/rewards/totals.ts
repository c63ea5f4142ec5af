import type { CompanionId } from '@/constants/catalogue';
import { proudMonth } from '@/domain/album/proudMonth';
import type { Group, Reward } from '@/types/records';

/*
 * Merging can take the wallet below 0: two devices spent the same coins, one reopened what the other had spent, or a
 * purchase arrived before the rewards that paid for it. The next reward then opens a new period, and each period starts
 * from what the earlier ones left, or from 0. So there is no hidden debt, and nothing is minted either: a reward that
 * arrives late or is finished again counts in its own period, where it first fills the gap.
 */

type PerCompanion = Partial<Record<CompanionId, number>>;
type Counts = Record<string, number>;

export interface Totals {
  /** Earned less spent. `balanceOf` is what the user has. */
  coins: number;
  /** The part of `coins` that falls in each period after the first. */
  laterCoins: Counts;
  spent: number;
  /** Known to be spent in sync files that have yet to arrive. It is set in memory and is no sum over records. */
  withheld?: number;
  xp: PerCompanion;
  fed: PerCompanion;
  findsBrought: number;
  findsOpened: number;
  /** Proud moments by month. */
  proud: Counts;
}

export const emptyTotals = (): Totals => ({
  coins: 0,
  laterCoins: {},
  spent: 0,
  xp: {},
  fed: {},
  findsBrought: 0,
  findsOpened: 0,
  proud: {},
});

export const copyTotals = (totals: Totals): Totals => ({
  ...totals,
  laterCoins: { ...totals.laterCoins },
  xp: { ...totals.xp },
  fed: { ...totals.fed },
  proud: { ...totals.proud },
});

/** Below 0 when the latest period is overdrawn. Whole-number keys are listed in ascending order. */
function runningBalance({ coins, laterCoins }: Totals): number {
  const later = Object.values(laterCoins);
  const first = later.reduce((rest, sum) => rest - sum, coins);
  return later.reduce((balance, sum) => Math.max(0, balance) + sum, first);
}

/** What the records on this device add up to. */
export const recordedBalance = (totals: Totals): number => Math.max(0, runningBalance(totals));

/** What the user is shown and can spend. */
export const balanceOf = (totals: Totals): number => Math.max(0, recordedBalance(totals) - (totals.withheld ?? 0));

export const spendingPeriod = (totals: Totals): number => Number(Object.keys(totals.laterCoins).at(-1) ?? 0);

export const earningPeriod = (totals: Totals): number => spendingPeriod(totals) + (runningBalance(totals) < 0 ? 1 : 0);

function count(counts: Counts, key: string | number, change: number): void {
  counts[key] = (counts[key] ?? 0) + change;
  if (counts[key] === 0) delete counts[key];
}

function addCoins(totals: Totals, coins: number, period = 0): void {
  totals.coins += coins;
  if (period > 0) count(totals.laterCoins, period, coins);
}

function tallyReward(totals: Totals, reward: Reward, sign: 1 | -1): void {
  const { coins, keptCoins, companionId, period = 0 } = reward;
  addCoins(totals, sign * coins, period);
  if (reward.deleted) return addCoins(totals, sign * (keptCoins - coins), Math.max(period, reward.reopenPeriod ?? 0));
  totals.xp[companionId] = (totals.xp[companionId] ?? 0) + sign * reward.xp;
  if (reward.source === 'task') totals.fed[companionId] = (totals.fed[companionId] ?? 0) + sign;
}

/** Adds a group to `totals` in place, or takes it out with a sign of -1. */
export function tally(totals: Totals, group: Group, sign: 1 | -1): void {
  for (const record of group) {
    if (record.type === 'reward') tallyReward(totals, record, sign);
    if (record.deleted) continue;
    if (record.type === 'purchase' || record.type === 'claim') {
      addCoins(totals, -sign * record.coins, record.period);
      totals.spent += sign * record.coins;
    }
    if (record.type === 'writeOff') addCoins(totals, sign * record.coins);
    if (record.type === 'find') {
      totals.findsBrought += sign;
      if (record.opened) totals.findsOpened += sign;
    }
  }
  const month = proudMonth(group);
  if (month) count(totals.proud, month, sign);
}
