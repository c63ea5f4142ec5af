import { recordStore } from '@/store/records/recordStore';

/** Begins as the app's code is loaded, so that the storage works while the router starts. */
export const glimpsed: Promise<boolean> = recordStore.glimpse();
