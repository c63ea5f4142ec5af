import type { AnyRecord, Patch } from '@/types/records';

import { valueOf } from './fields';

/** The fields that hold what the user typed, the one that names the record first. */
const WORD_FIELDS = new Map<AnyRecord['type'], string[]>([
  ['task', ['title', 'notes']],
  ['occurrence', ['title', 'notes']],
  ['step', ['title']],
  ['category', ['name']],
  ['treat', ['name']],
]);

export const wordFieldsOf = (record: Patch): string[] => WORD_FIELDS.get(record.type) ?? [];

export const wordsOf = (record: Patch): string[] =>
  wordFieldsOf(record).flatMap((field) => (valueOf(record, field) as string | null | undefined) || []);

export const holdsWords = (record: Patch): boolean => wordsOf(record).length > 0;

/** Only an occurrence may have no title. Any other record without one lost it to an erasure. */
export const isNameless = (record: Patch): boolean =>
  record.type !== 'occurrence' && valueOf(record, wordFieldsOf(record)[0]) === '';

export const awaitsErasure = (record: AnyRecord): boolean => record.deleted && holdsWords(record);
