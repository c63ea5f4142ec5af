import type { RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

import type { Amount } from '@/domain/rewards';

export type Origin = RefObject<View | null>;

export interface Cheer {
  /** Counts up, and picks the companion's next line. */
  turn: number;
  kind: 'step' | 'task' | 'bloom' | 'stage';
  paid: Amount;
  /** The tick that the reward rises from. */
  origin?: Origin;
}

const GLAD_MS = 4000;

/** The companion's joy at the latest finish, for as long as it lasts. */
export const useCheer = create<{ cheer: Cheer | null }>(() => ({ cheer: null }));

// Each launch starts at another line.
let turn = Math.floor(Math.random() * 1000);
let timer: ReturnType<typeof setTimeout> | undefined;

export function endCheer(): void {
  clearTimeout(timer);
  useCheer.setState({ cheer: null });
}

export function startCheer(cheer: Omit<Cheer, 'turn'>): void {
  clearTimeout(timer);
  timer = setTimeout(endCheer, GLAD_MS);
  useCheer.setState({ cheer: { ...cheer, turn: ++turn } });
}
