import { mergeGroup } from '@/domain/records/groups';
import { movesCoinsOut } from '@/domain/rewards/spending';
import type { AnyRecord } from '@/types/records';

import { decodePiece, encodePiece, gapsIn, holds, inBatches, ownPieces, PIECE_BYTES, piecesAmong } from './chunks';
import type { Piece, Span } from './chunks';
import type { Cursor, Folder } from './types';

const SMALL_PIECES_KEPT = 16;

const lastNumber = ({ heard, writer }: Cursor): number => heard[writer] ?? 0;

async function write(folder: Folder, cursor: Cursor, span: Span, records: readonly AnyRecord[]): Promise<void> {
  const [name, text] = encodePiece(cursor, span, records);
  await folder.write(name, text);
  cursor.read.push(name);
  cursor.heard[cursor.writer] = Math.max(span[1], lastNumber(cursor));
}

/** Removes the pieces that others have replaced. It runs a round after them, to give the cloud those first. */
async function sweep(folder: Folder, cursor: Cursor): Promise<void> {
  const own = ownPieces(cursor);
  const joined = own.filter(({ from, to }) => to > from);
  const gaps = gapsIn(own, lastNumber(cursor));
  const replaced = [
    ...own.filter((piece) => joined.some((other) => holds(other, piece))),
    ...piecesAmong(cursor.spoilt).filter((piece) => gaps.every(([from, to]) => to < piece.from || from > piece.to)),
  ];
  for (const { name } of replaced) {
    await folder.remove(name);
    cursor.read = cursor.read.filter((other) => other !== name);
  }
}

/** The latest small pieces, once there are enough of them, as far as they fit in one. */
function dueForJoining(cursor: Cursor): Piece[] {
  const own = ownPieces(cursor);
  const small = own.slice(own.findLastIndex(({ bytes }) => bytes >= PIECE_BYTES / 2) + 1);
  const isIntact = cursor.astray.length === 0 && gapsIn(own, lastNumber(cursor)).length === 0;
  if (small.length < SMALL_PIECES_KEPT || !isIntact) return [];
  let total = 0;
  const tooMuch = small.find(({ bytes }) => (total += bytes) > PIECE_BYTES);
  // A write whose answer was lost can leave two pieces with one number. They are joined together or not at all.
  return small.filter(({ to }) => !tooMuch || to < tooMuch.to);
}

async function join(folder: Folder, cursor: Cursor): Promise<void> {
  const pieces = dueForJoining(cursor);
  if (pieces.length < 2) return;
  const records: AnyRecord[] = [];
  for (const piece of pieces) {
    const text = await folder.read(piece.name);
    if (text === null) return;
    const contents = decodePiece(piece, text);
    if (typeof contents === 'string') {
      // The next pull reads it again, and so begins to make it good.
      cursor.read = cursor.read.filter((name) => name !== piece.name);
      cursor.astray = [piece.name];
      return;
    }
    records.push(...(contents.records as AnyRecord[]));
  }
  const span: Span = [Math.min(...pieces.map(({ from }) => from)), Math.max(...pieces.map(({ to }) => to))];
  await write(folder, cursor, span, mergeGroup([], records));
}

export async function push(folder: Folder, records: AnyRecord[], since: Cursor, whole: boolean): Promise<Cursor> {
  const cursor = { ...since, read: [...since.read], heard: { ...since.heard } };
  // Tidying can wait for the next round, so its failures never hold up a change.
  await sweep(folder, cursor).catch(() => {});

  // An upload that stops halfway must not leave a purchase there without the rewards that paid for it.
  const ordered = [...records.filter((record) => !movesCoinsOut(record)), ...records.filter(movesCoinsOut)];
  for (const batch of inBatches(ordered)) {
    const next = lastNumber(cursor) + 1;
    await write(folder, cursor, [next, next], batch);
  }

  if (whole) for (const gap of gapsIn(ownPieces(cursor), lastNumber(cursor))) await write(folder, cursor, gap, []);
  else if (records.length > 0) await join(folder, cursor).catch(() => {});
  return cursor;
}
