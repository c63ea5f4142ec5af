import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { str as crc32 } from 'crc-32';

export type KeyValues = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'>;

export class DamagedValue extends Error {}
export class OlderFormat extends Error {}
export class NewerFormat extends Error {}

/** Before Android 12, SQLite takes 999 variables in one query, and every call makes one with all its keys. */
export const KEYS_PER_CALL = 500;

export function encode(value: unknown): string {
  const json = JSON.stringify(value);
  return `${crc32(json)}:${json}`;
}

/** Undefined for a damaged text. */
export function tryDecode<T>(text: string): T | undefined {
  const colon = text.indexOf(':');
  const json = text.slice(colon + 1);
  return colon > 0 && json && text.slice(0, colon) === String(crc32(json)) ? (JSON.parse(json) as T) : undefined;
}

export function decode<T>(text: string): T {
  const value = tryDecode<T>(text);
  if (value === undefined) throw new DamagedValue();
  return value;
}

function* inCalls(keys: string[]): Generator<string[]> {
  for (let start = 0; start < keys.length; start += KEYS_PER_CALL) yield keys.slice(start, start + KEYS_PER_CALL);
}

export async function readTexts(storage: KeyValues, keys: string[]): Promise<Record<string, string | null>> {
  const texts: Record<string, string | null> = {};
  for (const some of inCalls(keys)) Object.assign(texts, await storage.getMany(some));
  return texts;
}

export async function removeKeys(storage: KeyValues, keys: string[]): Promise<void> {
  for (const some of inCalls(keys)) await storage.removeMany(some);
}
