import type { AnyRecord, Versioned } from '@/types/records';
import type { Instant } from '@/types/time';

/*
 * `updatedAt` has three ranges, so that plain "highest wins" lets the user beat the app on every device:
 *   below 0         made by the app: a repeat's next copy, or what onboarding sets
 *   0 to 1e9        made by the app, and since relied on by the user
 *   above 1e9       edited by the user: the time of the edit, or one past the version that it edits
 */
const USER_FLOOR = 1e9;
const APP_OFFSET = 1e15;

const after = (previous: Versioned | undefined, stamp: number): number =>
  previous ? Math.max(stamp, previous.updatedAt + 1) : stamp;

export const userStamp = (at: Instant, previous?: Versioned): number => after(previous, Math.max(at, USER_FLOOR + 1));

/** For a record that follows from another: it keeps the order of its causes. */
export const appStamp = (cause: Versioned, previous?: Versioned): number =>
  after(previous, cause.updatedAt - APP_OFFSET);

/** The earliest wins, so that setting up a second device never replaces the first one's choices. */
export const setUpStamp = (at: Instant, previous?: Versioned): number => after(previous, -at);

export const isUserMade = (record: Versioned): boolean => record.updatedAt > USER_FLOOR;

/** Lifts an app-made record over the app's own later versions, though not over any edit by the user. */
export const reliedOn = <T extends Versioned>(record: T): T[] =>
  record.updatedAt < 0 ? [{ ...record, updatedAt: 0 }] : [];

export const edited = <T extends Versioned>(record: T, changes: Partial<T>, at: Instant): T => ({
  ...record,
  ...changes,
  updatedAt: userStamp(at, record),
});

const canonical = (record: AnyRecord): string =>
  JSON.stringify(record, (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
      : value,
  );

/** Sync and a restore mostly meet a version that is already here, and `canonical` is slow. */
function isCopy<T extends object>(record: T, of: T): boolean {
  const fields = Object.keys(record) as (keyof T)[];
  const isSame = (field: keyof T): boolean =>
    record[field] === of[field] || JSON.stringify(record[field]) === JSON.stringify(of[field]);
  return fields.length === Object.keys(of).length && fields.every(isSame);
}

/** The one merge rule. A tie goes to the version that is not deleted, then by content. */
export function isNewer(record: AnyRecord, than: AnyRecord): boolean {
  if (record.updatedAt !== than.updatedAt) return record.updatedAt > than.updatedAt;
  if (record.deleted !== than.deleted) return than.deleted;
  return record !== than && !isCopy(record, than) && canonical(record) > canonical(than);
}
