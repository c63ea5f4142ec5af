import { str as crc32 } from 'crc-32';
import * as v from 'valibot';

import type { AnyRecord } from '@/types/records';

import type { Cursor } from './types';

/** docs/sync.md describes this format. */
const FORMAT = 1;
export const PIECE_BYTES = 256 * 1024;

const NAME = /^([0-9a-f]{12})\.(\d{1,9})-(\d{1,9})\.(\d{1,9})\.([0-9a-f]{1,8})\.json$/;

export type Span = [from: number, to: number];

/** A file that never changes. Its name holds its writer, the numbers that it stands for, its size and its checksum. */
export interface Piece {
  name: string;
  writer: string;
  from: number;
  to: number;
  bytes: number;
  checksum: string;
}

const contents = v.object({
  format: v.literal(FORMAT),
  after: v.record(v.pipe(v.string(), v.regex(/^[0-9a-f]{12}$/)), v.pipe(v.number(), v.integer())),
  records: v.array(v.unknown()),
});

const checksumOf = (text: string): string => (crc32(text) >>> 0).toString(16);

/** The Drive client gives a body's length in characters, which is its length in bytes only for ASCII. */
const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(/[\u007f-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** Oldest first. Other names are not ours and are left out. */
export const piecesAmong = (names: Iterable<string>): Piece[] =>
  [...new Set(names)]
    .flatMap((name) => {
      const [, writer, from, to, bytes, checksum] = NAME.exec(name) ?? [];
      return writer ? [{ name, writer, from: Number(from), to: Number(to), bytes: Number(bytes), checksum }] : [];
    })
    .sort((a, b) => a.to - b.to || b.from - a.from);

export const ownPieces = ({ read, writer }: Cursor): Piece[] =>
  piecesAmong(read.filter((name) => name.startsWith(writer)));

/** Whether `outer` was joined from `inner` and others. */
export const holds = (outer: Piece, inner: Piece): boolean =>
  outer.from <= inner.from && inner.to <= outer.to && outer.to - outer.from > inner.to - inner.from;

/** The numbers from 1 to `last` that none of these pieces stands for. */
export function gapsIn(pieces: Piece[], last: number): Span[] {
  const gaps: Span[] = [];
  let next = 1;
  for (const { from, to } of [...pieces].sort((a, b) => a.from - b.from)) {
    if (from > next) gaps.push([next, from - 1]);
    next = Math.max(next, to + 1);
  }
  return next <= last ? [...gaps, [next, last]] : gaps;
}

/** Lazily, so that a long history is turned into text one piece at a time. */
export function* inBatches(records: AnyRecord[]): Generator<AnyRecord[]> {
  let batch: AnyRecord[] = [];
  let bytes = 0;
  for (const record of records) {
    const size = asciiJson(record).length + 1;
    if (bytes + size > PIECE_BYTES && batch.length > 0) {
      yield batch;
      batch = [];
      bytes = 0;
    }
    batch.push(record);
    bytes += size;
  }
  if (batch.length > 0) yield batch;
}

export function encodePiece(cursor: Cursor, [from, to]: Span, records: readonly AnyRecord[]): [string, string] {
  const text = asciiJson({ format: FORMAT, after: cursor.heard, records });
  return [`${cursor.writer}.${from}-${to}.${text.length}.${checksumOf(text)}.json`, text];
}

/** A whole file that this version cannot make sense of was written by a newer one. */
export function decodePiece(piece: Piece, text: string): v.InferOutput<typeof contents> | 'damaged' | 'newer' {
  if (text.length !== piece.bytes || checksumOf(text) !== piece.checksum) return 'damaged';
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), contents), text);
  return result.success ? result.output : 'newer';
}
