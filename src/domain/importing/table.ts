import { parse } from 'papaparse';

import { folded } from '@/domain/capture/terms';
import { trimmed } from '@/domain/text/text';
import { yieldToUi } from '@/utils/yielding';

import { COLUMNS, keyOf, knownColumns } from './columns';
import { MAX_IMPORT_TASKS, RefusedImport } from './source';

export type Row = string[];

export interface TableHeader {
  delimiter: string;
  /** How many rows stand above it. */
  index: number;
  names: string[];
  keys: string[];
  /** How many of its columns are ones that people keep tasks in. */
  known: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { rows: 30, characters: 20_000, name: 40 };
/** It closes a table that was copied from a chat. */
const CODE_FENCE = '```';
const ROWS_AT_A_TIME = 250;
/** An export also holds finished rows, comments and blank rows, so it may be far longer than its open tasks. */
const MAX_ROWS = 20 * MAX_IMPORT_TASKS;

/** papaparse reports where it stopped only outside its fast mode. */
const firstRows = (text: string, delimiter: string, preview: number) =>
  parse<Row>(text, { delimiter, preview, newline: '\n', fastMode: false });

const filled = ({ names }: TableHeader): number => names.filter(Boolean).length;

/** The row near the top that names a title and the most other columns. A sheet's own heading may stand above it. */
export function findHeader(text: string): TableHeader | undefined {
  const top = text.slice(0, HEADER_WITHIN.characters);
  return DELIMITERS.flatMap((delimiter) =>
    firstRows(top, delimiter, HEADER_WITHIN.rows).data.flatMap((row, index): TableHeader[] => {
      const keys = row.map((name) => (trimmed(name).length > HEADER_WITHIN.name ? name : keyOf(name)));
      if (!keys.some((key) => COLUMNS.title.includes(key))) return [];
      return [{ delimiter, index, names: row.map(trimmed), keys, known: knownColumns(keys) }];
    }),
  ).sort((a, b) => b.known - a.known || filled(b) - filled(a) || a.index - b.index)[0];
}

/** The rows under the header with their cells trimmed, but for blank ones and the header said again. */
export async function readRows(text: string, { delimiter, index, names }: TableHeader): Promise<Row[]> {
  const rows: Row[] = [];
  let end = text.length;
  // A spreadsheet may write every empty row of its grid.
  while (end > 0 && (text[end - 1] === delimiter || text[end - 1] === '\n')) end--;

  for (let cursor = 0, count = 0; cursor < end;) {
    if (count > 0) await yieldToUi();
    const { data, errors, meta } = firstRows(text.slice(cursor, end), delimiter, ROWS_AT_A_TIME);
    if (errors.length > 0) throw new RefusedImport({ cause: 'brokenQuote', row: count + (errors[0].row ?? 0) + 1 });
    for (const cells of data) {
      // With one column there is nothing for a comma to separate.
      const row = (names.length === 1 ? [cells.join(delimiter)] : cells).map(trimmed);
      const blank = row.every((cell) => !cell || cell === CODE_FENCE);
      if (count++ > index && !blank && names.some((name, column) => name !== row[column])) rows.push(row);
    }
    if (count > MAX_ROWS) throw new RefusedImport({ cause: 'tooMany' });
    cursor = data.length < ROWS_AT_A_TIME ? end : cursor + meta.cursor;
  }
  return rows;
}

/** The place of the first of these columns that the file has, or -1. */
export const columnOf = ({ keys }: TableHeader, names: string[]): number =>
  keys.indexOf(names.find((name) => keys.includes(name)) ?? '\n');

export const cellReader =
  ({ keys }: TableHeader, row: Row) =>
  (key: string): string =>
    row[keys.indexOf(key)] ?? '';

/** A cell under its column's name, as it goes into the notes. */
export const labelled = ({ names }: TableHeader, row: Row, column: number): string =>
  names[column] ? `${names[column]}: ${row[column]}` : row[column];

/** Full-width digits count as digits. */
export const numberIn = (cell: string): number => Number(folded(cell));
