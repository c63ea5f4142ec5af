import type { RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

import type { Milestone } from '@/domain/rewards/milestones';
import type { Amount } from '@/domain/rewards/rewards';
import { hush, say } from '@/store/companion/speech';
import { currentContext } from '@/store/records/recordStore';
import { playSound } from '@/store/sound/sound';

export type Origin = RefObject<View | null>;

export type CelebrationKind = 'step' | 'firstStep' | 'lastStep' | 'task' | Milestone['kind'];

export const isSmall = (kind: CelebrationKind): boolean => ['step', 'firstStep', 'lastStep'].includes(kind);
export const isLarge = (kind: CelebrationKind): boolean => kind !== 'task' && !isSmall(kind);

export interface Celebration {
  /** Tells one celebration from the next. */
  turn: number;
  kind: CelebrationKind;
  paid: Amount;
  /** The tick that the reward rises from. */
  origin?: Origin;
}

const GLAD_MS = 4000;

/** The companion's joy at the latest finish, for as long as it lasts. */
export const useCelebration = create<{ celebration: Celebration | null }>(() => ({ celebration: null }));

let turn = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

const calmDown = (): void => useCelebration.setState({ celebration: null });

/** For a finish that was taken back. */
export function endCelebration(): void {
  clearTimeout(timer);
  calmDown();
  hush();
}

export function startCelebration(celebration: Omit<Celebration, 'turn'>): void {
  clearTimeout(timer);
  timer = setTimeout(calmDown, GLAD_MS);
  const { kind } = celebration;
  const { data, now } = currentContext();
  say(kind === 'task' && data.bloom[now.day] === 1 ? 'firstOfDay' : kind);
  playSound(isSmall(kind) ? 'step' : isLarge(kind) ? 'bloom' : 'task');
  useCelebration.setState({ celebration: { ...celebration, turn: ++turn } });
}
