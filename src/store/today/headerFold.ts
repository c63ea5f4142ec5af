import { create } from 'zustand';

/** Today's header counts as gone once this much of it has scrolled away. */
const FOLDED_FROM = 44;

export const useHeaderFolded = create<boolean>(() => false);

export const noteTodayScroll = (offset: number): void => useHeaderFolded.setState(offset >= FOLDED_FROM, true);
