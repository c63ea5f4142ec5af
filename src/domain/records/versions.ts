import type { Stamped, Versioned } from '@/types/records';
import type { Instant } from '@/types/time';

import { fieldNames, isSameValue, stampOf, valueOf, withFields } from './fields';
import { hasNotes, withNotes } from './notes';

/*
 * Each field has a stamp, and the highest wins. The ranges let the user beat the app on every device:
 *   DEFAULT_STAMP   a value that nobody chose
 *   up to 1e9       set by the app, such as what onboarding sets
 *   above 1e9       edited by the user: the time of the edit, plus a whole number of eras
 *
 * An edit is always stamped above the value that it replaces. If that came from a clock far ahead, the edit moves up an
 * era and keeps its own time, so that later edits on different devices still compare by when they were made.
 */
export const DEFAULT_STAMP = -2e15;
export const MAX_STAMP = 9e15;
const USER_FLOOR = 1e9;
const ERA = 1e13;
const CLOCK_SKEW_MS = 3_600_000;

function stampAfter(previous: number, at: Instant): number {
  const time = Math.max(at, USER_FLOOR + 1);
  if (time > previous) return time;
  const lead = (previous - time) % ERA;
  const inNextEra = previous - lead + ERA;
  return lead < CLOCK_SKEW_MS || inNextEra > MAX_STAMP - ERA ? previous + 1 : inNextEra;
}

export const newestStamp = (record: Stamped): number =>
  Math.max(record.updatedAt, ...Object.values(record.stamps ?? {}));

/** For a whole record. */
export const userStamp = (at: Instant, previous?: Stamped): number =>
  stampAfter(previous ? newestStamp(previous) : 0, at);

/** The earliest wins, so that setting up a second device never replaces the first one's choices. */
export const setUpStamp = (at: Instant, previous?: Stamped): number =>
  previous ? Math.max(-at, newestStamp(previous) + 1) : -at;

/** The clock's reading at a user's edit, and 0 for a stamp of the app's. */
export const timeOf = (stamp: number): Instant => (stamp > USER_FLOOR ? stamp % ERA : 0);

export const isUserMade = (record: Stamped): boolean => newestStamp(record) > USER_FLOOR;

/** Stamps only the fields whose values change, so that it never overrides another device's edit of the others. */
export function edited<T extends Versioned>(record: T, changes: Partial<T>, at: Instant): T {
  return fieldNames(changes).reduce((next, field) => {
    const value = valueOf(changes, field);
    if (value === undefined || isSameValue(value, valueOf(record, field))) return next;
    const stamp = stampAfter(stampOf(record, field), at);
    return field === 'notes' && hasNotes(next)
      ? withNotes(next, String(value), stamp)
      : withFields(next, [[field, value, stamp]]);
  }, record);
}
