import type { ParseOptions } from '@/domain/capture/parseTitle';
import type { Schedule } from '@/domain/capture/schedule';
import type { Priority, ReminderOffset } from '@/types/records';

export const MAX_IMPORT_MB = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_IMPORT_TASKS = 10_000;

/** Why a file cannot be imported. Rows count from 1. */
export type ImportFault =
  | { cause: 'tooLarge' | 'tooMany' | 'notUtf8' | 'unreadable' | 'empty' | 'noTitleColumn' | 'foreign' | 'backup' }
  | { cause: 'brokenQuote'; row: number };

export class RefusedImport extends Error {
  constructor(readonly fault: ImportFault) {
    super(fault.cause);
  }
}

/** The kinds of thing that a task cannot hold, and that go into its notes. */
export const OVERFLOWS = ['date', 'repeat', 'plusRepeat', 'longText', 'detail', 'longNotes'] as const;
export type Overflow = (typeof OVERFLOWS)[number];

/** A task as its file has it, before any limit is applied. */
export interface SourceTask {
  title: string;
  notes: string[];
  steps: string[];
  priority: Priority;
  category: string;
  schedule: Schedule | null;
  /** The date and the repeat as they were written. */
  written: string;
  /** Left out, a task with a time reminds at that time. */
  reminder?: ReminderOffset | null;
  overflow: [kind: Overflow, text: string][];
}

export interface Source {
  tasks: SourceTask[];
  /** Rows that were left out because they are finished, or have no title. */
  finished: number;
  untitled: number;
}

export interface ImportOptions extends Omit<ParseOptions, 'defaultDay'> {
  /** The user's own answer to whether 03/04 is the third of April. It outranks the file's other dates and the locale. */
  chosenDayFirst?: boolean;
}

/** Goes through a long list with pauses for taps, and reports how far it has come. */
export type Walk = <T>(items: T[], visit: (item: T, index: number) => void) => Promise<void>;

export const sourceTask = (title: string, fields: Partial<SourceTask> = {}): SourceTask => ({
  title,
  notes: [],
  steps: [],
  priority: 'none',
  category: '',
  schedule: null,
  written: '',
  overflow: [],
  ...fields,
});

/** A step is only a title, so whatever else a sub-task had goes into its task's notes, under its name. */
export function addAsStep(parent: SourceTask, { title, notes, steps, written, overflow }: SourceTask): void {
  parent.steps.push(title);
  for (const step of steps) parent.steps.push(step);
  const details = new Set([written, ...notes, ...overflow.map(([, text]) => text)].filter(Boolean));
  if (details.size > 0) parent.overflow.push(['detail', `${title}: ${[...details].join('\n')}`]);
}
