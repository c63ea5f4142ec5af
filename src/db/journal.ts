import { decode, encode, KEYS_PER_CALL, type KeyValues } from './encoding';
import { FORMAT, KEY, PREFIX, type Head } from './layout';

export type Texts = Record<string, string>;

/** Android may refuse to read a value over 2 MB, and a character can take three bytes. */
const PART_LENGTH = 500_000;

function inParts(entries: [key: string, text: string][]): Texts[] {
  const parts: Texts[] = [];
  let keys = Infinity;
  let length = 0;
  for (const [key, text] of entries) {
    if (keys >= KEYS_PER_CALL || length + text.length > PART_LENGTH) {
      parts.push({});
      keys = length = 0;
    }
    parts[parts.length - 1][key] = text;
    keys++;
    length += text.length;
  }
  return parts;
}

/** Safe to repeat after a kill. Each part is removed once it is unpacked, so this needs little free space. */
export async function finishJournal(storage: KeyValues, { journal = 0, ...head }: Head): Promise<void> {
  for (let part = 0; part < journal; part++) {
    const key = PREFIX.journal + part;
    const { [key]: text } = await storage.getMany([key]);
    if (text === null) continue;
    await storage.setMany(decode<Texts>(text));
    await storage.removeMany([key]);
  }
  await storage.setMany({ [KEY.head]: encode(head) });
}

/**
 * Writes all of these values and the head, or none. One `setMany` is atomic but takes only so many keys, so the rest
 * go into it packed in a few journal keys, which the next transaction unpacks if this one cannot.
 */
export async function writeAtomically(storage: KeyValues, head: Head, texts: Texts): Promise<void> {
  const entries = Object.entries(texts).filter(([key]) => key !== KEY.head);
  entries.sort(([, a], [, b]) => b.length - a.length);
  const parts = inParts(entries.splice(KEYS_PER_CALL));
  const written = { ...head, journal: parts.length || undefined };
  await storage.setMany({
    ...Object.fromEntries([...entries, ...parts.map((part, index) => [PREFIX.journal + index, encode(part)])]),
    [KEY.format]: String(FORMAT),
    [KEY.head]: encode(written),
  });
  // The write has landed, so a failure from here on must not be reported as one.
  if (written.journal) await finishJournal(storage, written).catch(() => {});
}
