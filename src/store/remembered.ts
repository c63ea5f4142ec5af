import { engine } from './app';

export interface Remembered<T> {
  keep(value: T): void;
  /** What an earlier run of the app kept, or null when this run has kept something newer. */
  recall(): Promise<T | null>;
}

/** A convenience that outlives a restart, on this device alone. Storage that refuses it costs only the convenience. */
export function remembered<T>(name: string): Remembered<T> {
  let replaced = false;
  return {
    keep(value) {
      replaced = true;
      engine.writeValue(name, value).catch(() => {});
    },
    async recall() {
      const value = await engine.readValue<T>(name).catch(() => null);
      return replaced ? null : value;
    },
  };
}
