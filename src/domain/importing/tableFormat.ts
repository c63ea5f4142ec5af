import type { DateReader } from './dates';
import type { Source, Walk } from './source';
import type { TableHeader, Row } from './table';

/** One app's way of laying out a CSV file. */
export interface TableFormat {
  name: 'todoist' | 'ticktick' | 'spreadsheet';
  fits(header: TableHeader): boolean;
  read(header: TableHeader, rows: Row[], dates: DateReader, walk: Walk): Promise<Source>;
}
