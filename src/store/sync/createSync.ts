import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncStatus, SyncStore } from '@/services/sync/types';
import type { RecordStore } from '@/store/records/createRecordStore';
import type { Instant } from '@/types/time';

import { createReplicator, type Outcome } from './replicator';
import { createSyncScheduler, type Result } from './syncScheduler';

export interface SyncState {
  status: SyncStatus;
  /** Why it is pending, when the user can do something about it. */
  needs: 'consent' | 'update' | null;
  syncedAt: Instant | null;
}

export interface Sync {
  state: StoreApi<SyncState>;
  /** One round with the copy on the device, and then one with the cloud. None of these calls rejects. */
  run(): Promise<void>;
  runLocal(): Promise<void>;
  /** Runs now, and by itself from then on until `pause`. */
  resume(): Promise<void>;
  /** Runs a last round, for an app that is leaving the screen. */
  pause(): Promise<void>;
  /** The user's yes to merging with a cloud that is not the one from before. */
  acceptCloud(): Promise<void>;
}

interface Stores {
  local: SyncStore | null;
  cloud: { name: string; store: SyncStore } | null;
}

const LOOK_FOR_NEWS_MS = 60_000;
/** A round that takes longer has not reached the cloud, as far as the user can tell. */
const PATIENCE_MS = 5000;

const NEEDS: Partial<Record<Outcome, SyncState['needs']>> = { otherAccount: 'consent', newer: 'update' };

export function createSync(recordStore: RecordStore, { local, cloud }: Stores, now: () => Instant = Date.now): Sync {
  const state = createStore<SyncState>(() => ({ status: 'off', needs: null, syncedAt: null }));
  const localReplicator = local && createReplicator(recordStore, local, { name: 'local', isCloud: false, now });
  const cloudReplicator = cloud && createReplicator(recordStore, cloud.store, { name: cloud.name, isCloud: true, now });

  async function localRound(): Promise<Result> {
    const outcome = (await localReplicator?.run()) ?? 'level';
    // The folder on the device is nobody else's, so an emptied one is simply filled again.
    if (outcome === 'otherAccount') await localReplicator?.forget();
    return outcome === 'level' ? 'done' : 'again';
  }

  async function cloudRound(): Promise<Result> {
    if (!cloud || !cloudReplicator) return 'done';
    const showPending = (): void => state.setState({ status: 'pending' });
    const patience = setTimeout(showPending, PATIENCE_MS);
    try {
      state.setState({ syncedAt: await cloudReplicator.levelAt() });
      const status = await cloud.store.status();
      if (status !== 'ok') {
        state.setState({ status, needs: null });
        return status === 'off' ? 'done' : 'again';
      }
      if (state.getState().status === 'off') showPending();
      const outcome = await cloudReplicator.run();
      const syncedAt = await cloudReplicator.levelAt();
      state.setState({ status: outcome === 'level' ? 'ok' : 'pending', needs: NEEDS[outcome] ?? null, syncedAt });
      return outcome === 'waiting' ? 'again' : 'done';
    } catch {
      showPending();
      return 'failed';
    } finally {
      clearTimeout(patience);
    }
  }

  const localScheduler = createSyncScheduler(localRound);
  const cloudScheduler = createSyncScheduler(cloudRound, cloud ? LOOK_FOR_NEWS_MS : undefined);

  function soon(): void {
    if (local) localScheduler.soon();
    if (cloud) cloudScheduler.soon();
  }

  function heal(): void {
    void Promise.allSettled([localReplicator?.readAgain(), cloudReplicator?.readAgain()]).then(soon);
  }

  async function run(): Promise<void> {
    await localScheduler.now();
    await cloudScheduler.now();
  }

  function runAnd(automatic: boolean): Promise<void> {
    localScheduler.setAutomatic(automatic);
    cloudScheduler.setAutomatic(automatic);
    return run();
  }

  if (recordStore.store.getState().quarantined) heal();
  recordStore.store.subscribe((current, previous) => {
    if (current.quarantined && !previous.quarantined) heal();
    if (current.data !== previous.data) soon();
  });

  return {
    state,
    run,
    runLocal: localScheduler.now,
    resume: () => runAnd(true),
    pause: () => runAnd(false),
    async acceptCloud() {
      if (state.getState().needs !== 'consent') return;
      state.setState({ needs: null });
      await cloudReplicator?.forget().catch(() => {});
      await cloudScheduler.now();
    },
  };
}
