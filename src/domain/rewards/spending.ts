import type { Context } from '@/domain/records/data';
import type { CoinEntry } from '@/types/records';

import { spendingPeriod } from './totals';

/** The fields of any record that spends coins. */
export function charge({ data, now }: Context, coins: number): CoinEntry {
  const period = spendingPeriod(data.totals);
  return { coins, at: now.at, ...(period > 0 && { period }) };
}
