import type { AnyRecord } from '@/types/records';

/**
 * Records that only add up beside the rewards that came before them. One that arrives early looks like coins spent
 * twice, and the next reward would write that debt off for good.
 */
export const movesCoinsOut = (record: AnyRecord): boolean =>
  record.type === 'purchase' || record.type === 'writeOff' || (record.type === 'reward' && record.deleted);
