import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { str as crc32 } from 'crc-32';

export type KeyValues = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'>;

export class DamagedValue extends Error {}
export class NewerFormat extends Error {}

/** SQLite on older Androids takes 999 variables in one query. */
const KEYS_PER_READ = 500;

export function encode(value: unknown): string {
  const json = JSON.stringify(value);
  return `${crc32(json)}:${json}`;
}

export function decode<T>(text: string): T {
  const colon = text.indexOf(':');
  const json = text.slice(colon + 1);
  if (colon < 1 || !json || text.slice(0, colon) !== String(crc32(json))) throw new DamagedValue();
  return JSON.parse(json) as T;
}

export async function readTexts(storage: KeyValues, keys: string[]): Promise<Record<string, string | null>> {
  const texts: Record<string, string | null> = {};
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    Object.assign(texts, await storage.getMany(keys.slice(start, start + KEYS_PER_READ)));
  }
  return texts;
}
