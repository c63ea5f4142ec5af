import type { RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

import type { Amount } from '@/domain/rewards/rewards';

export type Origin = RefObject<View | null>;

export interface Celebration {
  /** Counts up, and picks the companion's next line. */
  turn: number;
  kind: 'step' | 'task' | 'bloom' | 'stage';
  paid: Amount;
  /** The tick that the reward rises from. */
  origin?: Origin;
}

const GLAD_MS = 4000;

/** The companion's joy at the latest finish, for as long as it lasts. */
export const useCelebration = create<{ celebration: Celebration | null }>(() => ({ celebration: null }));

// Each launch starts at another line.
let turn = Math.floor(Math.random() * 1000);
let timer: ReturnType<typeof setTimeout> | undefined;

export function endCelebration(): void {
  clearTimeout(timer);
  useCelebration.setState({ celebration: null });
}

export function startCelebration(celebration: Omit<Celebration, 'turn'>): void {
  clearTimeout(timer);
  timer = setTimeout(endCelebration, GLAD_MS);
  useCelebration.setState({ celebration: { ...celebration, turn: ++turn } });
}
