import { mergeGroup } from '@/domain/records/groups';
import { checkRecord } from '@/domain/records/schema';
import type { AnyRecord } from '@/types/records';
import { forEachYielding } from '@/utils/yielding';

import { decodePiece, gapsIn, holds, ownPieces, piecesAmong } from './chunks';
import type { Cursor, Folder, Pull } from './types';

/** One bad file should not hide the rest, and a cloud that refuses should not be asked for every file. */
const FAILURES_PER_PULL = 2;

/** Reads the pieces that the cursor has not. `tooNew` remembers those that are no use to download again. */
export async function pull(folder: Folder, since: Cursor, tooNew: Set<string>): Promise<Pull | null> {
  const listed = piecesAmong(await folder.list());
  if (Object.keys(since.heard).length > 0 && !listed.some(({ writer }) => writer in since.heard)) return null;

  const before = new Set(since.read);
  const cursor: Cursor = { writer: since.writer, read: [], heard: { ...since.heard }, spoilt: [], astray: [] };
  const hear = (writer: string, last: number): void => {
    cursor.heard[writer] = Math.max(last, cursor.heard[writer] ?? 0);
  };
  const records: AnyRecord[] = [];
  const unread: string[] = [];
  let failures = 0;

  for (const piece of listed) {
    const { name, writer } = piece;
    hear(writer, piece.to);
    if (before.has(name)) {
      cursor.read.push(name);
      continue;
    }
    let text: string | null = null;
    try {
      if (!tooNew.has(name) && failures < FAILURES_PER_PULL) text = await folder.read(name);
    } catch {
      failures++;
    }
    const contents = text === null ? null : decodePiece(piece, text);
    if (contents === 'newer') tooNew.add(name);
    if (contents && typeof contents === 'object') {
      for (const [other, last] of Object.entries(contents.after)) hear(other, last);
      await forEachYielding(contents.records, (input) => {
        const checked = checkRecord(input);
        if ('record' in checked) records.push(checked.record);
        else tooNew.add(name);
      });
      if (!tooNew.has(name)) {
        cursor.read.push(name);
        continue;
      }
    }
    (contents === 'damaged' && writer === since.writer ? cursor.spoilt : unread).push(name);
  }

  const own = ownPieces(cursor);
  cursor.astray = [...ownPieces(since), ...piecesAmong(since.astray)]
    .filter((piece) => !own.some((other) => other.name === piece.name || holds(other, piece)))
    .map(({ name }) => name);

  const absentOf = (writer: string): string[] =>
    gapsIn(
      listed.filter((piece) => piece.writer === writer && !cursor.spoilt.includes(piece.name)),
      cursor.heard[writer] ?? 0,
    ).map(([from]) => `${writer}.${from}`);

  return {
    records: [...mergeGroup([], records)],
    cursor,
    unread,
    absent: [...Object.keys(cursor.heard).flatMap(absentOf), ...cursor.astray],
    lost: [...absentOf(since.writer), ...cursor.astray],
    newer: unread.some((name) => tooNew.has(name)),
  };
}
