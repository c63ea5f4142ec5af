import { newWriterName } from '@/domain/records/ids';
import { emptyTotals } from '@/domain/rewards/totals';
import { NEW_DEVICE, type DeviceState } from '@/types/device';

import {
  allArchiveIndexKeys,
  FORMAT,
  KEY,
  PREFIX,
  archiveIndexKey,
  type Directory,
  type Head,
  type Page,
  type ArchiveIndex,
} from './layout';
import { finishJournal, writeAtomically } from './journal';
import { forEachYielding } from '@/utils/yielding';
import { DamagedValue, decode, encode, NewerFormat, OlderFormat, readTexts, type KeyValues } from './encoding';

export const emptyHead = (): Head => ({
  format: FORMAT,
  writer: newWriterName(),
  seq: 0,
  open: {},
  pastTotals: emptyTotals(),
  oldestDay: null,
  newestDay: null,
  setAside: false,
});

export function refuseNewer(format: string | null): void {
  if (format && /^\d+$/.test(format) && Number(format) > FORMAT) throw new NewerFormat();
}

/** One piece of work on the storage: each key is read at most once, and all that changed is written atomically. */
export class Transaction {
  head: Head = emptyHead();
  private hadArchive = false;
  private readonly texts: Record<string, string | null> = {};
  private readonly values = new Map<string, unknown>();
  private readonly places = new Map<string, Map<string, string>>();
  private readonly changed = new Set<string>();

  private constructor(private readonly storage: KeyValues) {}

  static async begin(storage: KeyValues, keys: string[] = []): Promise<Transaction> {
    const transaction = new Transaction(storage);
    await transaction.read([KEY.format, KEY.head, ...keys]);
    const format = transaction.texts[KEY.format] ?? null;
    refuseNewer(format);
    const head = transaction.value<Head>(KEY.head);
    if (head && head.format > FORMAT) throw new NewerFormat();
    if (head && head.format < FORMAT) throw new OlderFormat();
    if (format !== (head ? String(FORMAT) : null)) throw new DamagedValue();
    if (head?.journal) return finishJournal(storage, head).then(() => Transaction.begin(storage, keys));
    if (head) transaction.head = head;
    transaction.hadArchive = transaction.head.newestDay !== null;
    return transaction;
  }

  async read(keys: string[]): Promise<void> {
    const unread = [...new Set(keys)].filter((key) => !(key in this.texts));
    Object.assign(this.texts, await readTexts(this.storage, unread));
  }

  value<T>(key: string): T | undefined {
    const text = this.texts[key];
    if (!this.values.has(key) && typeof text === 'string') this.values.set(key, decode(text));
    return this.values.get(key) as T | undefined;
  }

  device(): DeviceState {
    return { ...NEW_DEVICE, ...this.value<DeviceState>(KEY.device) };
  }

  set(key: string, value: unknown): void {
    this.values.set(key, value);
    this.changed.add(key);
  }

  changeHead(changes: Partial<Head>): void {
    this.set(KEY.head, Object.assign(this.head, changes));
  }

  /** A page that the head or the directory lists has to be there. */
  page(key: string, listed = key in this.head.open): Page {
    const page = this.value<Page>(key);
    if (!page && listed) throw new DamagedValue();
    return page ?? [];
  }

  /** The groups on these pages, which must all be listed. */
  async pages(keys: string[]): Promise<Page> {
    await this.read(keys);
    const groups: Page = [];
    await forEachYielding(new Set(keys), (key) => groups.push(...this.page(key, true)));
    return groups;
  }

  async directory(): Promise<Directory> {
    if (this.head.newestDay === null) return this.value<Directory>(KEY.pages) ?? {};
    await this.read([KEY.pages]);
    const directory = this.value<Directory>(KEY.pages);
    if (!directory) throw new DamagedValue();
    return directory;
  }

  /** Every `where/` key exists once there is a past. A missing one would let a group be stored, and paid, twice. */
  private placesAt(key: string): Map<string, string> {
    const stored = this.value<ArchiveIndex>(key);
    if (!stored && this.hadArchive) throw new DamagedValue();
    let places = this.places.get(key);
    if (!places) this.places.set(key, (places = new Map(stored)));
    return places;
  }

  /** The `past/` key of each of these groups that has one. */
  async findInArchive(groupIds: string[]): Promise<Map<string, string>> {
    const found = new Map<string, string>();
    if (this.head.newestDay === null) return found;
    await this.read(groupIds.map(archiveIndexKey));
    await forEachYielding(groupIds, (id) => {
      const key = this.placesAt(archiveIndexKey(id)).get(id);
      if (key) found.set(id, key);
    });
    return found;
  }

  /** The id of every stored group. It reads the whole archive index. */
  async groupIds(): Promise<string[]> {
    const ids = (await this.pages(Object.keys(this.head.open))).map(({ id }) => id);
    const keys = this.hadArchive ? allArchiveIndexKeys() : [];
    await this.read(keys);
    return ids.concat(keys.flatMap((key) => [...this.placesAt(key).keys()]));
  }

  /** The group's `where/` key must have been read. */
  setPlace(groupId: string, pageKey: string | null): void {
    const places = this.placesAt(archiveIndexKey(groupId));
    if (pageKey) places.set(groupId, pageKey);
    else places.delete(groupId);
    this.changed.add(archiveIndexKey(groupId));
  }

  async write(): Promise<void> {
    if (this.changed.size === 0) return;
    if (!this.hadArchive && this.head.newestDay !== null)
      for (const key of allArchiveIndexKeys()) this.changed.add(key);
    const texts: Record<string, string> = {};
    await forEachYielding(this.changed, (key) => {
      texts[key] = encode(
        key.startsWith(PREFIX.archiveIndex) ? [...(this.places.get(key) ?? [])] : this.values.get(key),
      );
    });
    await writeAtomically(this.storage, this.head, texts);
  }
}
