import type { Stamped } from '@/types/records';

/** Keys that have no stamp of their own. */
const UNSTAMPED = new Set(['type', 'id', 'updatedAt', 'stamps', 'partial', 'noteVersions', 'period']);

export type Field = [name: string, value: unknown, stamp: number];

export const fieldNames = (record: object): string[] => Object.keys(record).filter((key) => !UNSTAMPED.has(key));

export const valueOf = (record: object, field: string): unknown =>
  Object.hasOwn(record, field) ? (record as Record<string, unknown>)[field] : undefined;

export const stampOf = ({ stamps, updatedAt }: Stamped, field: string): number =>
  stamps && Object.hasOwn(stamps, field) ? stamps[field] : updatedAt;

/** The same text for the same value, whatever the order of its keys. */
export const canonical = (value: unknown): string =>
  JSON.stringify(value ?? null, (_, inner: unknown) =>
    inner && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );

/** An absent field counts as null. */
export const isSameValue = (a: unknown, b: unknown): boolean =>
  (a ?? null) === (b ?? null) || (typeof a === 'object' && canonical(a) === canonical(b));

/** Sets fields with their stamps. The oldest stamp becomes `updatedAt`, so equal records have one form. */
export function withFields<T extends Stamped>(record: T, fields: Field[]): T {
  if (fields.length === 0) return record;
  const { stamps: _, ...next } = { ...record, ...Object.fromEntries(fields) };
  const given = new Map(fields.map(([name, , stamp]) => [name, stamp]));
  const stamps = fieldNames(next).map((name) => [name, given.get(name) ?? stampOf(record, name)] as const);
  const updatedAt = Math.min(...stamps.map(([, stamp]) => stamp));
  const later = stamps.filter(([, stamp]) => stamp > updatedAt);
  return { ...next, updatedAt, ...(later.length > 0 && { stamps: Object.fromEntries(later) }) } as T;
}
