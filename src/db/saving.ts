import { erasedOccurrence, erasesOccurrences, settleErasure } from '@/domain/records/erasure';
import { byGroup, mergeGroup } from '@/domain/records/groups';
import { isWhole } from '@/domain/records/patches';
import { holdsWords } from '@/domain/records/words';
import { splitId } from '@/domain/routines/ids';
import type { DeviceState } from '@/types/device';
import type { AnyRecord, Group, Patch } from '@/types/records';
import type { Day } from '@/types/time';
import { forEachYielding } from '@/utils/yielding';

import { afterWrite, emptyGroup } from './changeTracking';
import type { KeyValues } from './encoding';
import { refile } from './filing';
import { KEY, openKey, type StoredGroup } from './layout';
import { scrubValues } from './scrubbing';
import { Transaction } from './transaction';

export interface SaveOptions {
  /** `memory` is the app's own change. The others are merged in, and only `cloud` is not sent on by sync. */
  source: 'memory' | 'file' | 'cloud';
  device?: Partial<DeviceState>;
  /** Groups that closed before this day are archived. Without it, every changed group is stored as open. */
  archiveBefore?: Day;
}

export interface Saved {
  /** How many groups changed. */
  accepted: number;
  /** Parts of records that are not here yet. They were left out. */
  orphans: Patch[];
  /** The storage now holds something that the writer may not know. */
  knewMore: boolean;
}

/** The groups that one save has read, and their new versions. */
class WorkingSet {
  readonly stored = new Map<string, StoredGroup>();
  readonly changed = new Map<string, StoredGroup>();
  readonly inArchive = new Map<string, string>();

  constructor(readonly transaction: Transaction) {}

  async load(ids: string[]): Promise<void> {
    const { transaction, stored } = this;
    const keys = [...new Set(ids.map(openKey))];
    await transaction.read(keys);
    for (const group of keys.flatMap((key) => transaction.page(key))) stored.set(group.id, group);
    const found = await transaction.findInArchive(ids.filter((id) => !stored.has(id)));
    for (const [id, key] of found) this.inArchive.set(id, key);
    for (const group of await transaction.pages([...found.values()]))
      if (found.has(group.id)) stored.set(group.id, group);
  }

  get(id: string): StoredGroup {
    return this.changed.get(id) ?? this.stored.get(id) ?? emptyGroup(id);
  }

  update(id: string, write: number, change: (records: Group) => Group): boolean {
    const before = this.get(id);
    const after = afterWrite(before, change(before.records), write);
    if (after !== before) this.changed.set(id, after);
    return after !== before;
  }

  /** The records that this save erases, as they were. */
  erasedRecords(): AnyRecord[] {
    return [...this.changed.values()].flatMap(
      ({ id, records }) =>
        this.stored.get(id)?.records.filter((was, index) => records[index].erased && holdsWords(was)) ?? [],
    );
  }
}

/** A routine's finished dates repeat its title in groups of their own, which may be stored already or arrive later. */
async function eraseOccurrences(
  groups: WorkingSet,
  ids: string[],
  { source }: SaveOptions,
  seq: number,
): Promise<boolean> {
  const routineIds = source === 'memory' ? ids : [...new Set(ids.map((id) => splitId(id)[0]))];
  await groups.load(routineIds.filter((id) => !groups.changed.has(id)));
  const erased = new Set(routineIds.filter((id) => erasesOccurrences(groups.get(id).records)));
  if (erased.size === 0) return false;
  const dates = [...(await groups.transaction.groupIds()), ...ids].filter((id) => erased.has(splitId(id)[0]));
  await groups.load(dates);
  return dates.filter((id) => groups.update(id, seq, erasedOccurrence)).length > 0;
}

const addsTo = (versions: readonly Patch[], stored: Group): boolean =>
  mergeGroup(versions, stored).some((record, index) => index < versions.length && record !== versions[index]);

/** Merges patches into what is stored, in one atomic write. Reading first is what keeps two tabs from overwriting. */
export async function save(storage: KeyValues, patches: readonly Patch[], options: SaveOptions): Promise<Saved> {
  const incoming = byGroup(patches);
  const ids = [...incoming.keys()];
  const transaction = await Transaction.begin(storage, [...ids.map(openKey), ...(options.device ? [KEY.device] : [])]);
  const groups = new WorkingSet(transaction);
  await groups.load(ids);

  const seq = transaction.head.seq + 1;
  const saved: Omit<Saved, 'accepted'> = { orphans: [], knewMore: groups.inArchive.size > 0 };
  await forEachYielding(incoming, ([id, versions]) => {
    const before = groups.get(id).records;
    const merged = mergeGroup<Patch>(before, versions);
    const whole = merged.filter(isWhole);
    saved.orphans.push(...merged.filter((patch) => !isWhole(patch)));
    if (whole.some((record, index) => record !== before[index]))
      groups.update(id, options.source === 'cloud' ? -seq : seq, () => whole);
    // What this mends counts as the device's own change, so that it reaches the others.
    const mended = groups.update(id, seq, (records) => settleErasure(records, [...before, ...versions]));
    saved.knewMore ||= mended || (options.source === 'memory' && addsTo(versions, before));
  });
  if (await eraseOccurrences(groups, ids, options, seq)) saved.knewMore = true;

  if (groups.changed.size > 0) transaction.head.seq = seq;
  await refile(transaction, [...groups.changed.values()], groups.inArchive, options.archiveBefore);
  if (options.device) transaction.set(KEY.device, { ...transaction.device(), ...options.device });
  // First, because after the write nothing is left to say which words to look for.
  await scrubValues(storage, groups.erasedRecords());
  await transaction.write();
  return { ...saved, accepted: groups.changed.size };
}
