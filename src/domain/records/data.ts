import type { CompanionId } from '@/constants/catalogue';
import { copyTotals, emptyTotals, tally, type Totals } from '@/domain/rewards/totals';
import type { AnyRecord, Group } from '@/types/records';
import type { Day, Moment } from '@/types/time';

import { byGroup, groupIdOf, mergeGroup } from './groups';

export type Groups = ReadonlyMap<string, Group>;

/** What is in memory: every open task, and as much history as was asked for. `totals` covers all of history. */
export interface Data {
  groups: Groups;
  totals: Totals;
  /** Finished tasks and steps by local date, among the groups in memory. */
  bloom: Readonly<Record<Day, number>>;
}

/** What every rule is given. */
export interface Context {
  data: Data;
  now: Moment;
  /** The companion that rewards go to. */
  companionId: CompanionId;
}

export const NO_DATA: Data = { groups: new Map(), totals: emptyTotals(), bloom: {} };

function countBloom(bloom: Record<Day, number>, group: Group, sign: 1 | -1): void {
  for (const record of group) {
    if (record.type === 'reward' && !record.deleted && record.source !== 'focus') {
      bloom[record.day] = (bloom[record.day] ?? 0) + sign;
    }
  }
}

export function withRecords(data: Data, records: Iterable<AnyRecord>): Data {
  const next = { groups: new Map(data.groups), totals: copyTotals(data.totals), bloom: { ...data.bloom } };
  for (const [id, incoming] of byGroup(records)) {
    const before = data.groups.get(id) ?? [];
    const merged = mergeGroup(before, incoming);
    next.groups.set(id, merged);
    tally(next.totals, before, -1);
    tally(next.totals, merged, 1);
    countBloom(next.bloom, before, -1);
    countBloom(next.bloom, merged, 1);
  }
  return next;
}

/** Brings stored groups into memory. The totals already count them, and a version in memory is never older. */
export function withStoredGroups(data: Data, stored: Iterable<Group>): Data {
  const next = { groups: new Map(data.groups), totals: data.totals, bloom: { ...data.bloom } };
  for (const group of stored) {
    const id = groupIdOf(group[0]);
    if (next.groups.has(id)) continue;
    next.groups.set(id, group);
    countBloom(next.bloom, group, 1);
  }
  return next;
}

/** The version of `record` that is in memory now. */
export const currentVersion = <T extends AnyRecord>(data: Data, record: T): T | undefined =>
  data.groups.get(groupIdOf(record))?.find(({ id }) => id === record.id) as T | undefined;
