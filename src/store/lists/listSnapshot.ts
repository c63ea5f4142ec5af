import { create } from 'zustand';

import type { Groups } from '@/domain/records/data';
import { recordStore } from '@/store/records/recordStore';

const HOLD_MS = 600;

const liveGroups = (): Groups => recordStore.store.getState().data.groups;

/** The data that lists are laid out from. It is held for a moment after a finish, so that no row moves under a thumb. */
export const useListSnapshot = create<{ groups: Groups }>(() => ({ groups: liveGroups() }));

let hold: ReturnType<typeof setTimeout> | undefined;

export function releaseLists(): void {
  clearTimeout(hold);
  hold = undefined;
  if (useListSnapshot.getState().groups !== liveGroups()) useListSnapshot.setState({ groups: liveGroups() });
}

export function holdLists(): void {
  clearTimeout(hold);
  hold = setTimeout(releaseLists, HOLD_MS);
}

recordStore.store.subscribe(() => hold === undefined && releaseLists());
