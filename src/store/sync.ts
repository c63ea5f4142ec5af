import { create, useStore } from 'zustand';

import { profileOf } from '@/domain/profile';
import { platformCloud } from '@/services/sync/cloud';
import { localStore } from '@/services/sync/local';
import type { Cloud } from '@/services/sync/types';

import { engine } from './app';
import { followLocale } from './locale';
import { createSync, type Sync, type SyncState } from './syncEngine';

export const cloud: Cloud | null = platformCloud();
export const deviceSync: Sync = createSync(engine, { local: localStore(), cloud });

/** The sync that Settings shows. Only the debug panel puts another in its place. */
export const useShownSync = create<{ sync: Sync }>(() => ({ sync: deviceSync }));

export const useSyncState = (): SyncState => useStore(useShownSync(({ sync }) => sync).state);

/** A phone restored from a device backup has the local copy and an empty database. Never rejects. */
export async function restoreIfNew(): Promise<void> {
  const { status, data } = engine.store.getState();
  if (status !== 'ready' || profileOf(data).settings.onboarded) return;
  await deviceSync.runLocal();
  await followLocale().catch(() => {});
}
