import { recordStore } from './recordStore';

export interface PersistedValue<T> {
  save(value: T): void;
  /** What an earlier run of the app kept, or null when this run has kept something newer. */
  load(): Promise<T | null>;
}

/** A convenience that outlives a restart, on this device alone. Storage that refuses it costs only the convenience. */
export function persistedValue<T>(name: string): PersistedValue<T> {
  let replaced = false;
  return {
    save(value) {
      replaced = true;
      recordStore.writeValue(name, value).catch(() => {});
    },
    async load() {
      const value = await recordStore.readValue<T>(name).catch(() => null);
      return replaced ? null : value;
    },
  };
}
