import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncStatus, SyncStore } from '@/services/sync/types';
import type { RecordStore } from '@/store/records/types';
import type { Instant } from '@/types/time';

import { withholdCoins } from './receiving';
import { createReplicator, type Outcome } from './replicator';
import { createSyncScheduler, type Result } from './syncScheduler';

export interface SyncState {
  status: SyncStatus;
  problem: Outcome['problem'];
  syncedAt: Instant | null;
}

/** None of its calls rejects. */
export interface Sync {
  state: StoreApi<SyncState>;
  /** One round with the local copy, and then one with the cloud. */
  run(): Promise<void>;
  runLocal(): Promise<void>;
  /** Runs now, and automatically until `pause`. */
  resume(): Promise<void>;
  /** Runs a last round, for an app that is leaving the screen. */
  pause(): Promise<void>;
  /** The user agrees to merge with a cloud that is not the one from before. */
  acceptCloud(): Promise<void>;
}

interface Stores {
  local: SyncStore | null;
  cloud: { name: string; store: SyncStore } | null;
}

const POLL_MS = 60_000;
/** A round that takes longer than this is shown as Pending. */
const SLOW_ROUND_MS = 5000;

export function createSync(recordStore: RecordStore, { local, cloud }: Stores, now: () => Instant = Date.now): Sync {
  const state = createStore<SyncState>(() => ({ status: 'off', problem: null, syncedAt: null }));
  const localReplicator = local && createReplicator(recordStore, local, { name: 'local', isCloud: false, now });
  const cloudReplicator = cloud && createReplicator(recordStore, cloud.store, { name: cloud.name, isCloud: true, now });

  async function localRound(): Promise<Result> {
    if (!localReplicator) return 'done';
    const { inSync, problem } = await localReplicator.run();
    // The local folder cannot be someone else's, so an emptied one is filled again without asking.
    if (problem === 'otherAccount') await localReplicator.forget();
    return inSync ? 'done' : 'again';
  }

  async function cloudRound(): Promise<Result> {
    if (!cloud || !cloudReplicator) return 'done';
    const showPending = (): void => state.setState({ status: 'pending' });
    const slowRound = setTimeout(showPending, SLOW_ROUND_MS);
    try {
      state.setState({ syncedAt: await cloudReplicator.inSyncAt() });
      const status = await cloud.store.status();
      if (status === 'off') withholdCoins(recordStore, 0);
      if (status !== 'ok') {
        state.setState({ status, problem: null });
        return status === 'off' ? 'done' : 'again';
      }
      if (state.getState().status === 'off') showPending();
      const { inSync, problem } = await cloudReplicator.run();
      state.setState({ status: inSync ? 'ok' : 'pending', problem, syncedAt: await cloudReplicator.inSyncAt() });
      return inSync || problem === 'otherAccount' ? 'done' : 'again';
    } catch {
      showPending();
      return 'failed';
    } finally {
      clearTimeout(slowRound);
    }
  }

  const localScheduler = createSyncScheduler(localRound);
  const cloudScheduler = createSyncScheduler(cloudRound, cloud ? POLL_MS : undefined);

  function runSoon(): void {
    if (local) localScheduler.soon();
    if (cloud) cloudScheduler.soon();
  }

  /** The stores may still have what a damaged database lost. */
  function readAgain(): void {
    void Promise.allSettled([localReplicator?.readAgain(), cloudReplicator?.readAgain()]).then(runSoon);
  }

  async function run(): Promise<void> {
    await localScheduler.now();
    await cloudScheduler.now();
  }

  function setAutomaticAndRun(automatic: boolean): Promise<void> {
    localScheduler.setAutomatic(automatic);
    cloudScheduler.setAutomatic(automatic);
    return run();
  }

  if (recordStore.store.getState().quarantined) readAgain();
  recordStore.store.subscribe((current, previous) => {
    if (current.quarantined && !previous.quarantined) readAgain();
    if (current.data !== previous.data) runSoon();
  });

  return {
    state,
    run,
    runLocal: localScheduler.now,
    resume: () => setAutomaticAndRun(true),
    pause: () => setAutomaticAndRun(false),
    async acceptCloud() {
      if (state.getState().problem !== 'otherAccount') return;
      state.setState({ problem: null });
      await cloudReplicator?.forget().catch(() => {});
      await cloudScheduler.now();
    },
  };
}
