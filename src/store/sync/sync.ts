import { create, useStore } from 'zustand';

import { regainOnboarded } from '@/domain/backup/restore';
import { profileOf } from '@/domain/profile/profile';
import { platformCloud } from '@/services/sync/cloud';
import { localStore } from '@/services/sync/local';
import type { Cloud } from '@/services/sync/types';
import { recordStore, dispatch } from '@/store/records/recordStore';
import { followLocale } from '@/store/ui/locale';

import { createSync, type Sync, type SyncState } from './createSync';

export const cloud: Cloud | null = platformCloud();
export const deviceSync: Sync = createSync(recordStore, { local: localStore(), cloud });

/** The sync that Settings shows. Only the debug panel puts another in its place. */
export const useShownSync = create<{ sync: Sync }>(() => ({ sync: deviceSync }));

export const useSyncState = (): SyncState => useStore(useShownSync(({ sync }) => sync).state);

/**
 * A start with no profile need not be a first one: the phone may be restored from a device backup, which holds the
 * local copy and no database, or the profile's page may be damaged. Never rejects.
 */
export async function restoreIfNew(): Promise<void> {
  const { getState } = recordStore.store;
  const isOnboarded = (): boolean => profileOf(getState().data).settings.onboarded;
  if (getState().status !== 'ready' || isOnboarded()) return;
  await deviceSync.runLocal();
  if (!isOnboarded()) dispatch(({ data, now }) => regainOnboarded(data.groups, getState().hasOlder, now.at));
  await followLocale().catch(() => {});
}
