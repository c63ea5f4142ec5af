import type { Stage } from '@/constants/catalogue';
import { stageOf } from '@/domain/companion/growth';
import { profileOf } from '@/domain/profile/profile';
import type { Data } from '@/domain/records/data';
import type { Reward } from '@/types/records';

export type Milestone = { kind: 'stage'; stage: Stage } | { kind: 'bloom' };

/** What `reward` has just reached, given the data that includes it. */
export function milestoneOf(data: Data, reward: Reward): Milestone | null {
  const xp = data.totals.xp[reward.companionId] ?? 0;
  const stage = stageOf(xp);
  if (stage !== stageOf(xp - reward.xp)) return { kind: 'stage', stage };
  return data.bloom[reward.day] === profileOf(data).settings.bloomTarget ? { kind: 'bloom' } : null;
}
