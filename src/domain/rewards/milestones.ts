import type { Stage } from '@/constants/catalogue';
import { isProud } from '@/domain/album/proud';
import { stageOf } from '@/domain/companion/growth';
import { profileOf } from '@/domain/profile/profile';
import type { Data } from '@/domain/records/data';
import type { Reward } from '@/types/records';

export type Milestone = { kind: 'stage'; stage: Exclude<Stage, 'baby'> } | { kind: 'proud' | 'bloom' };

/** What `reward` has just reached, the rarest first, given the data that includes it. */
export function milestonesOf(data: Data, reward: Reward): Milestone[] {
  const xp = data.totals.xp[reward.companionId] ?? 0;
  const stage = stageOf(xp);
  const milestones: Milestone[] = [];
  if (stage !== 'baby' && stage !== stageOf(xp - reward.xp)) milestones.push({ kind: 'stage', stage });
  if (reward.source === 'task' && isProud(data.groups, reward.ownerId)) milestones.push({ kind: 'proud' });
  if (data.bloom[reward.day] === profileOf(data).settings.bloomTarget) milestones.push({ kind: 'bloom' });
  return milestones;
}
