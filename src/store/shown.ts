import { create } from 'zustand';

import type { Groups } from '@/domain/data';

import { engine } from './app';

const HOLD_MS = 600;

const liveGroups = (): Groups => engine.store.getState().data.groups;

/** What the lists are laid out from. It trails the data after a tick, so that nothing moves under a quick thumb. */
export const useShown = create<{ groups: Groups }>(() => ({ groups: liveGroups() }));

let hold: ReturnType<typeof setTimeout> | undefined;

export function releaseLists(): void {
  clearTimeout(hold);
  hold = undefined;
  if (useShown.getState().groups !== liveGroups()) useShown.setState({ groups: liveGroups() });
}

export function holdLists(): void {
  clearTimeout(hold);
  hold = setTimeout(releaseLists, HOLD_MS);
}

engine.store.subscribe(() => hold === undefined && releaseLists());
