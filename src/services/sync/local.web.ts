import type { SyncStore } from './types';

/** A browser has no documents folder and no device backup. */
export const localStore = (): SyncStore | null => null;
