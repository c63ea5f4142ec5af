import type { Context, Data } from '@/domain/records/data';
import { rewardId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import type { Reward } from '@/types/records';

import { copyTotals, earningPeriod, recordedBalance, spendingPeriod, tally, type Totals } from './totals';

export interface Amount {
  xp: number;
  coins: number;
}

export const TASK_REWARD: Amount = { xp: 10, coins: 5 };
export const STEP_REWARD: Amount = { xp: 3, coins: 1 };

/** The thing that earns a reward, and the task or focus session that it belongs to. */
export interface ItemRef {
  itemId: string;
  ownerId: string;
}

const rewardOf = (data: Data, { itemId, ownerId }: ItemRef): Reward | undefined =>
  data.groups.get(ownerId)?.find((record): record is Reward => record.id === rewardId(itemId));

/** What a reward added to the wallet when it was last granted. */
export const paidBy = (reward: Reward): Amount => ({ xp: reward.xp, coins: reward.coins - reward.keptCoins });

/** What the wallet gains when a reopened thing is finished again. Another device may have spent those coins. */
function repayment(totals: Totals, reopened: Reward): number {
  const after = copyTotals(totals);
  tally(after, [reopened], -1);
  tally(after, [{ ...reopened, deleted: false }], 1);
  return recordedBalance(after) - recordedBalance(totals);
}

/** Nothing is returned for a thing that is already rewarded. */
export function grantReward(context: Context, source: Reward['source'], item: ItemRef, amount: Amount): [Reward] | [] {
  const { data, now, companionId } = context;
  const previous = rewardOf(data, item);
  if (previous && !previous.deleted) return [];
  const period = previous ? (previous.period ?? 0) : earningPeriod(data.totals);
  const reward: Reward = {
    type: 'reward',
    id: rewardId(item.itemId),
    updatedAt: userStamp(now.at, previous),
    deleted: false,
    source,
    ownerId: item.ownerId,
    ...amount,
    keptCoins: previous ? previous.coins - repayment(data.totals, previous) : 0,
    companionId,
    day: now.day,
    at: now.at,
    ...(period > 0 && { period }),
  };
  return [reward];
}

/** Takes back what was paid, as far as the wallet reaches. */
export function revokeReward({ data, now }: Context, item: ItemRef): [Reward] | [] {
  const reward = rewardOf(data, item);
  if (!reward || reward.deleted) return [];
  const keptCoins = reward.coins - Math.min(recordedBalance(data.totals), paidBy(reward).coins);
  return [edited(reward, { deleted: true, keptCoins, reopenPeriod: spendingPeriod(data.totals) || null }, now.at)];
}
