import type { Priority, Task } from '@/types/records';
import type { Day } from '@/types/time';

import type { FinishedTask, OpenList, OpenSegment, Segment } from './lists';

export type CollapsibleSection = 'snoozed' | 'finished';
export type EmptyReason = Segment | 'allDone' | 'allSnoozed' | 'filtered';

export type Section =
  | { kind: 'priority'; value: Priority }
  | { kind: 'day'; value: Day }
  | { kind: 'justAdded'; value: '' }
  | { kind: 'stillAround'; value: ''; ids: string[] }
  | { kind: 'fold'; value: CollapsibleSection; count: number }
  | { kind: 'empty'; value: EmptyReason };

/** A row of a list: a task's id, or a section's header. */
export type ListRow = string | Section;

export const keyOfRow = (row: string | { kind: string; value: string }): string =>
  typeof row === 'string' ? row : `${row.kind}:${row.value}`;

const JUST_ADDED: Section = { kind: 'justAdded', value: '' };

const idsOf = (tasks: Task[]): string[] => tasks.map(({ id }) => id);

/** Sorted tasks, with a heading before each run that shares a value. */
function underHeadings<T>(tasks: T[], idOf: (task: T) => string, headingOf: (task: T) => Section): ListRow[] {
  const rows: ListRow[] = [];
  let last: string | undefined;
  for (const task of tasks) {
    const heading = headingOf(task);
    if (heading.value !== last) rows.push(heading);
    last = heading.value;
    rows.push(idOf(task));
  }
  return rows;
}

function dueRows(due: Task[], segment: OpenSegment, justAdded: string[]): ListRow[] {
  const idOf = ({ id }: Task): string => id;
  if (segment === 'upcoming') return underHeadings(due, idOf, ({ dueDate }) => ({ kind: 'day', value: dueDate ?? '' }));
  if (due.every(({ priority, dueTime }) => priority === 'none' && !dueTime)) return idsOf(due);

  const recent = new Set(justAdded);
  const isFresh = ({ id, priority, dueTime }: Task): boolean => recent.has(id) && priority === 'none' && !dueTime;
  const fresh = idsOf(due.filter(isFresh));
  const rest = fresh.length > 0 ? due.filter((task) => !isFresh(task)) : due;
  const heading = fresh.length > 0 ? [JUST_ADDED] : [];
  const plain = fresh.length === 0 && due[0].priority === 'none';
  return plain
    ? idsOf(due)
    : [...heading, ...fresh, ...underHeadings(rest, idOf, ({ priority }) => ({ kind: 'priority', value: priority }))];
}

interface Layout {
  segment: OpenSegment;
  filtered: boolean;
  finishedToday: FinishedTask[];
  justAdded: string[];
  openSections: Partial<Record<CollapsibleSection, boolean>>;
}

function emptyReasonOf({ snoozed }: OpenList, { segment, filtered, finishedToday }: Layout): EmptyReason {
  if (snoozed.length > 0) return 'allSnoozed';
  return finishedToday.length > 0 ? 'allDone' : filtered ? 'filtered' : segment;
}

export function openRows(list: OpenList, layout: Layout): ListRow[] {
  const folded = (value: CollapsibleSection, ids: string[]): ListRow[] =>
    ids.length > 0 ? [{ kind: 'fold', value, count: ids.length }, ...(layout.openSections[value] ? ids : [])] : [];
  const earlier = idsOf(list.stillAround);
  const open = dueRows(list.due, layout.segment, layout.justAdded).concat(
    earlier.length > 0 ? [{ kind: 'stillAround', value: '', ids: earlier }, ...earlier] : [],
  );
  if (open.length === 0) open.push({ kind: 'empty', value: emptyReasonOf(list, layout) });
  const finished = layout.finishedToday.map(({ task }) => task.id);
  return open.concat(folded('snoozed', idsOf(list.snoozed)), folded('finished', finished));
}

export const finishedRows = (finished: FinishedTask[]): ListRow[] =>
  underHeadings(
    finished,
    ({ task }) => task.id,
    ({ finish }) => ({ kind: 'day', value: finish.day }),
  );
