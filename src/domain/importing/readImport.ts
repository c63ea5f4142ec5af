import { parseTitle } from '@/domain/capture/parseTitle';
import { listReader } from '@/domain/text/list';
import { linesOf, trimmed } from '@/domain/text/text';
import { forEachYielding } from '@/utils/yielding';

import { COLUMNS } from './columns';
import { dateReader, type DateOrder } from './dates';
import { fitted, type ImportedTask } from './fitting';
import { MAX_IMPORT_TASKS, RefusedImport, sourceTask } from './source';
import type { ImportOptions, Source, SourceTask, Walk } from './source';
import { spreadsheet } from './spreadsheet';
import { findHeader, readRows, type TableHeader } from './table';
import type { TableFormat } from './tableFormat';
import { ticktick } from './ticktick';
import { todoist } from './todoist';

export interface ImportFile {
  name: string;
  text: string;
}

/** All that a file says, before anything is added. */
export interface Reading extends Omit<Source, 'tasks'> {
  format: TableFormat['name'] | 'list';
  tasks: ImportedTask[];
  dateOrder: DateOrder | null;
}

type Unfitted = Source & Omit<Reading, 'tasks'>;

/** JSON, XML and HTML, rich text, PDF and calendars are text too, but their lines are no tasks. */
const OTHER_FORMAT = /^(?:\{\s*["\\}]|\[\s*[{"]|<[?!]|<html|%PDF|BEGIN:VCALENDAR)/i;

/** A column with more names than this is no column of lists, and the rest go into the notes. */
const MAX_LISTS = 50;

function refuseTooMany(count: number): void {
  if (count > MAX_IMPORT_TASKS) throw new RefusedImport({ cause: 'tooMany' });
}

async function readTable(text: string, header: TableHeader, options: ImportOptions, walk: Walk): Promise<Unfitted> {
  const format = [todoist, ticktick].find(({ fits }) => fits(header)) ?? spreadsheet;
  const rows = await readRows(text, header);
  const cells = header.keys.flatMap((key, column) =>
    COLUMNS.date.includes(key) ? rows.map((row) => row[column] ?? '') : [],
  );
  const dates = dateReader(cells, options);
  return { ...(await format.read(header, rows, dates, walk)), format: format.name, dateOrder: dates.order };
}

async function readLines(text: string, options: ImportOptions, walk: Walk): Promise<Unfitted> {
  const lines = linesOf(text);
  const { list, readLine } = listReader(lines);
  await forEachYielding(lines, readLine);
  refuseTooMany(list.items.length);

  const { order } = dateReader(text.match(/\b\d\d?[/.]\d\d?[/.]\d{4}\b|\b\d\d\/\d\d\b(?!\/)/g) ?? [], options);
  const dayFirst = order?.dayFirst ?? options.dayFirst;
  const tasks: SourceTask[] = [];
  await walk(list.items, (item) => {
    const steps = item.steps.map((step) => step.title);
    const parsed = parseTitle(item.title, { ...options, dayFirst, plus: true });
    const schedule = parsed && { dueDate: parsed.dueDate, dueTime: parsed.dueTime, repeat: parsed.repeat };
    tasks.push(sourceTask(parsed?.title ?? item.title, { steps, schedule, written: item.title }));
  });
  return { tasks, finished: list.ticked, untitled: 0, format: 'list', dateOrder: order };
}

/** Reads an export, a spreadsheet or a list, or throws `RefusedImport`. A long file pauses for taps as it goes. */
export async function readImport(
  file: ImportFile,
  options: ImportOptions,
  onProgress?: (fraction: number) => void,
): Promise<Reading> {
  const text = file.text.replace(/^\uFEFF+/, '').replace(/\r+\n|\r/g, '\n');
  const start = trimmed(text).slice(0, 100);
  // UTF-16 with no byte-order mark passes for UTF-8 that is full of zeros.
  if (text.includes('\0')) throw new RefusedImport({ cause: 'notUtf8' });
  if (!start) throw new RefusedImport({ cause: 'empty' });
  if (OTHER_FORMAT.test(start))
    throw new RefusedImport({ cause: start.includes('gentle-do-list') ? 'backup' : 'foreign' });

  const walk: Walk = (items, visit) =>
    forEachYielding(items, (item, index) => {
      visit(item, index);
      onProgress?.((index + 1) / items.length);
    });
  const isTable = /\.[ct]sv$/i.test(file.name);
  const header = /\.(?:md|markdown)$/i.test(file.name) ? undefined : findHeader(text);
  if (isTable && !header) throw new RefusedImport({ cause: 'noTitleColumn' });
  const source = await (header && (isTable || header.known > 1)
    ? readTable(text, header, options, walk)
    : readLines(text, options, walk));
  refuseTooMany(source.tasks.length);
  if (source.tasks.length + source.finished === 0) throw new RefusedImport({ cause: 'empty' });

  const tasks: ImportedTask[] = [];
  const lists = new Set(['']);
  await forEachYielding(source.tasks, (task) => {
    if (lists.size <= MAX_LISTS) lists.add(task.category);
    const held: SourceTask = lists.has(task.category)
      ? task
      : { ...task, category: '', overflow: [...task.overflow, ['detail', task.category]] };
    tasks.push(...fitted(held, options.plus));
  });
  return { ...source, tasks };
}
