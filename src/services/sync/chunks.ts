import { str as crc32 } from 'crc-32';
import * as v from 'valibot';

import { byGroup, groupIdOf } from '@/domain/records/groups';
import { checkPatch } from '@/domain/records/schema';
import { checkV1Record, type V1Record } from '@/domain/records/upgrade';
import type { Patch } from '@/types/records';
import { forEachYielding } from '@/utils/yielding';

import { chunkId, type Manifest } from './manifest';

/** docs/sync.md describes this format. */
const FORMAT = 2;
export const CHUNK_BYTES = 256 * 1024;

/** Unchanged since format 1, so that a release which knows only that one sees our chunks and asks for an update. */
const NAME = /^([0-9a-f]{12})\.([1-9]\d{0,8})-([1-9]\d{0,8})\.(\d{1,9})\.([0-9a-f]{1,8})\.json$/;

/** A file of records that never changes, as its name describes it. */
export interface Chunk {
  name: string;
  id: string;
  writer: string;
  seq: number;
  /** Below `seq` only in format 1, where a joined chunk took the numbers of its parts. */
  firstSeq: number;
  bytes: number;
  checksum: string;
}

interface Header {
  manifest: Manifest;
  spent: number;
}

export type Contents = ({ format: 2; records: Patch[] } & Header) | { format: 1; records: V1Record[] };

/** Records are written in the order of their group's key, so a chunk's first and last key say what it may hold. */
export type KeyRange = [first: number, last: number];

export const keyOf = (groupId: string): number => crc32(groupId) >>> 8;

export const rangeOf = (records: Patch[]): KeyRange =>
  records.length > 0 ? [keyOf(groupIdOf(records[0])), keyOf(groupIdOf(records[records.length - 1]))] : [0, 0];

const checksumOf = (text: string): string => (crc32(text) >>> 0).toString(16);

/** The Drive client gives a body's length in characters, which is its length in bytes only for ASCII. */
const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(/[\u007f-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export const bytesOf = (record: Patch): number => asciiJson(record).length + 1;

/** Files with other names are not ours, and are left out. */
export const chunksNamed = (names: Iterable<string>): Chunk[] =>
  [...new Set(names)].flatMap((name) => {
    const [, writer, first, last, bytes, checksum] = NAME.exec(name) ?? [];
    if (!writer) return [];
    const seq = Number(last);
    return { name, id: chunkId(writer, seq), writer, seq, firstSeq: Number(first), bytes: Number(bytes), checksum };
  });

/** Splits records into one or more chunks' worth. It is lazy, so a long history is measured a chunk at a time. */
export function* inBatches(records: readonly Patch[]): Generator<{ batch: Patch[]; isLast: boolean }> {
  const groups = [...byGroup(records)].map(([id, group]) => ({ key: keyOf(id), group })).sort((a, b) => a.key - b.key);
  let batch: Patch[] = [];
  let bytes = 0;
  for (const record of groups.flatMap(({ group }) => group)) {
    const size = bytesOf(record);
    if (bytes + size > CHUNK_BYTES && batch.length > 0) {
      yield { batch, isLast: false };
      batch = [];
      bytes = 0;
    }
    batch.push(record);
    bytes += size;
  }
  yield { batch, isLast: true };
}

export function encodeChunk(
  writer: string,
  seq: number,
  header: Header,
  records: Patch[],
): [name: string, text: string] {
  const text = asciiJson({ format: FORMAT, ...header, records });
  return [`${writer}.${seq}-${seq}.${text.length}.${checksumOf(text)}.json`, text];
}

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const seq = v.pipe(count, v.maxValue(1e8));
const manifest = v.record(
  v.pipe(v.string(), v.regex(/^[0-9a-f]{12}$/)),
  v.object({ highestSeq: seq, live: v.array(v.pipe(seq, v.minValue(1))) }),
);
const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('format', [
    v.object({ format: v.literal(FORMAT), manifest, spent: count, records: v.array(v.unknown()) }),
    v.object({ format: v.literal(1), records: v.array(v.unknown()) }),
  ]),
);

/** Null if any of them fails its check. */
async function checkAll<T>(inputs: unknown[], check: (input: unknown) => { record: T } | object): Promise<T[] | null> {
  const records: T[] = [];
  await forEachYielding(inputs, (input) => {
    const checked = check(input);
    if ('record' in checked) records.push(checked.record);
  });
  return records.length === inputs.length ? records : null;
}

/** An intact file that this release cannot make sense of was written by a newer one. */
export async function decodeChunk(chunk: Chunk, text: string): Promise<Contents | 'corrupt' | 'newer'> {
  if (text.length !== chunk.bytes || checksumOf(text) !== chunk.checksum) return 'corrupt';
  const { success, output } = v.safeParse(envelope, text);
  if (!success) return 'newer';
  if (output.format === 1) {
    const records = await checkAll<V1Record>(output.records, checkV1Record);
    return records ? { ...output, records } : 'newer';
  }
  const records = await checkAll<Patch>(output.records, checkPatch);
  return records ? { ...output, records } : 'newer';
}
