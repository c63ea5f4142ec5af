import { useStore } from 'zustand';

import type { CompanionId } from '@/constants/catalogue';
import { deviceStorage } from '@/db/database';
import type { Context } from '@/domain/data';
import { activeCompanion, changeSetting, hasPlus, profileOf, type Profile } from '@/domain/profile';
import type { DeviceState } from '@/types/device';
import type { AnyRecord, Settings } from '@/types/records';

import { readNow, tickClock, useClock } from './clock';
import { createEngine, type EngineState } from './engine';

export const engine = createEngine(deviceStorage(), () => readNow().day);

export const useEngine = <T>(select: (state: EngineState) => T): T => useStore(engine.store, select);
export const useProfile = <T>(select: (profile: Profile) => T): T => useEngine(({ data }) => select(profileOf(data)));
export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useProfile(({ settings }) => settings[name]);

export function usePlus(): boolean {
  const entitlement = useEngine(({ device }) => device.entitlement);
  return useClock(({ at }) => hasPlus(entitlement, at));
}

export function useActiveCompanion(): CompanionId {
  const plus = usePlus();
  return useEngine(({ data }) => activeCompanion(data, plus));
}

export const readPlus = (at = Date.now()): boolean => hasPlus(engine.store.getState().device.entitlement, at);

export function currentContext(now = readNow()): Context {
  const { data } = engine.store.getState();
  return { data, now, companionId: activeCompanion(data, readPlus(now.at)) };
}

/** Runs a rule on the present state and commits what it returns. */
export function perform<T extends AnyRecord[]>(rule: (context: Context) => T, device?: Partial<DeviceState>): T {
  const context = currentContext();
  // The clock can be changed under an open app, and the screens must show the day that is credited.
  if (context.now.day !== useClock.getState().day) tickClock(context.now);
  const records = rule(context);
  engine.commit(records, device);
  return records;
}

export function setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
  perform((context) => changeSetting(context, name, value));
}
