import { useState } from 'react';

import { keyOfRow, type ListRow } from '@/domain/lists/rows';

/** The space that a removed row took up, which closes by itself. */
export interface Gap {
  kind: 'gap';
  /** The key of the row that left. */
  value: string;
  height: number;
  /** A task leaves the outline of its card, which fades as the gap closes. */
  ofTask: boolean;
}

export type RowOrGap = ListRow | Gap;

export const isEmptyState = (row: ListRow): boolean => typeof row === 'object' && row.kind === 'empty';

function withGaps(before: ListRow[], rows: ListRow[], heights: Map<string, number>): RowOrGap[] {
  const present = new Set(rows.map(keyOfRow));
  const result: RowOrGap[] = [...rows];
  let index = 0;
  for (const row of before) {
    const value = keyOfRow(row);
    const height = heights.get(value);
    if (present.has(value)) index++;
    // An empty list's picture gives way at once to the first task.
    else if (height && !isEmptyState(row)) {
      result.splice(index++, 0, { kind: 'gap', value, height, ofTask: typeof row === 'string' });
    }
  }
  return result;
}

/** The rows, with a gap wherever a mounted one has just left. With another `subject` they are simply replaced. */
export function useClosingGaps(rows: ListRow[], heights: Map<string, number>, subject: string): RowOrGap[] {
  const [last, setLast] = useState({ rows, subject, result: rows as RowOrGap[] });
  const isSame = (row: ListRow, index: number): boolean =>
    row === rows[index] || JSON.stringify(row) === JSON.stringify(rows[index]);
  if (last.subject === subject && last.rows.length === rows.length && last.rows.every(isSame)) return last.result;
  const result = last.subject === subject ? withGaps(last.rows, rows, heights) : rows;
  setLast({ rows, subject, result });
  return result;
}
