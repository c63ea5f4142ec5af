import { useStore } from 'zustand';

import type { CompanionId } from '@/constants/catalogue';
import { deviceStorage } from '@/db/database';
import { activeCompanion, changeSetting, hasPlus, type Profile, profileOf } from '@/domain/profile/profile';
import type { Context } from '@/domain/records/data';
import { advanceClock, readNow, setDayStart, useClock } from '@/store/time/clock';
import type { DeviceState } from '@/types/device';
import type { AnyRecord, Settings } from '@/types/records';

import { createRecordStore } from './createRecordStore';
import { flushEdits } from './pendingEdits';
import type { RecordState } from './types';

export const recordStore = createRecordStore(deviceStorage(), () => readNow().day, flushEdits);

recordStore.store.subscribe(({ data }) => setDayStart(profileOf(data).settings.dayStart));

export const useRecords = <T>(select: (state: RecordState) => T): T => useStore(recordStore.store, select);
export const useProfile = <T>(select: (profile: Profile) => T): T => useRecords(({ data }) => select(profileOf(data)));
export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useProfile(({ settings }) => settings[name]);

export function usePlus(): boolean {
  const entitlement = useRecords(({ device }) => device.entitlement);
  return useClock(({ at }) => hasPlus(entitlement, at));
}

export function useActiveCompanion(): CompanionId {
  const plus = usePlus();
  return useRecords(({ data }) => activeCompanion(data, plus));
}

export const readPlus = (at = Date.now()): boolean => hasPlus(recordStore.store.getState().device.entitlement, at);

export function currentContext(now = readNow()): Context {
  const { data } = recordStore.store.getState();
  return { data, now, companionId: activeCompanion(data, readPlus(now.at)) };
}

/** Runs a rule on the present state and commits what it returns. */
export function dispatch<T extends AnyRecord[]>(rule: (context: Context) => T, device?: Partial<DeviceState>): T {
  flushEdits();
  const context = currentContext();
  // The clock can be changed under an open app, and the screens must show the day that is credited.
  if (context.now.day !== useClock.getState().day) advanceClock(context.now);
  const records = rule(context);
  recordStore.commit(records, device);
  return records;
}

export function setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
  dispatch((context) => changeSetting(context, name, value));
}
