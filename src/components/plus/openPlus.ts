import { router } from 'expo-router';

import type { Benefit } from './Benefits';

let pendingAction: (() => void) | undefined;

/** Where every lock leads. `onUnlocked` does what was tapped, once Plus has been bought or restored. */
export function openPlus(benefit?: Benefit, onUnlocked?: () => void): void {
  pendingAction = onUnlocked;
  router.navigate({ pathname: '/plus', params: benefit && { benefit } });
}

export function runPendingAction(): void {
  const action = pendingAction;
  pendingAction = undefined;
  action?.();
}
