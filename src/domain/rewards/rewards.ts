import { profileOf, put } from '@/domain/profile/profile';
import type { Context, Data } from '@/domain/records/data';
import { rewardId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import type { AnyRecord, Reward } from '@/types/records';

import { balanceOf } from './totals';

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

function forgiveDebt(context: Context): AnyRecord[] {
  const debt = -context.data.totals.coins;
  if (debt <= 0) return [];
  const coins = (profileOf(context.data).writeOff?.coins ?? 0) + debt;
  return [put(context, { type: 'writeOff', id: 'writeOff', coins })];
}

/** The reward comes first. Nothing is returned for a thing that is already rewarded. */
export function grantReward(
  context: Context,
  source: Reward['source'],
  item: ItemRef,
  amount: Amount,
): [Reward, ...AnyRecord[]] | [] {
  const { data, now, companionId } = context;
  const previous = rewardOf(data, item);
  if (previous && !previous.deleted) return [];
  const reward: Reward = {
    type: 'reward',
    id: rewardId(item.itemId),
    updatedAt: userStamp(now.at, previous),
    deleted: false,
    source,
    ownerId: item.ownerId,
    ...amount,
    keptCoins: previous?.keptCoins ?? 0,
    companionId,
    day: now.day,
    at: now.at,
  };
  return [reward, ...forgiveDebt(context)];
}

/** Takes back what was paid, as far as the wallet reaches. */
export function revokeReward({ data, now }: Context, item: ItemRef): [Reward] | [] {
  const reward = rewardOf(data, item);
  if (!reward || reward.deleted) return [];
  const taken = Math.min(balanceOf(data.totals), paidBy(reward).coins);
  return [edited(reward, { deleted: true, keptCoins: reward.coins - taken }, now.at)];
}
