import type { TodayList } from '@/domain/today/todayList';
import type { Priority, Task } from '@/types/records';
import type { Day } from '@/types/time';

import type { FinishedTask, OpenList, OpenSegment, Segment } from './lists';

export type CollapsibleSection = 'snoozed' | 'finished' | 'stillAround';
export type Fold = Exclude<CollapsibleSection, 'stillAround'>;
export type EmptyReason = Segment | 'allDone' | 'allSnoozed' | 'filtered';

export type Section =
  | { kind: 'priority'; value: Priority }
  | { kind: 'day'; value: Day }
  | { kind: 'justAdded' | 'comingUp' | 'welcome'; value: '' }
  | { kind: 'stillAround'; value: ''; ids: string[] }
  | { kind: 'fold'; value: Fold; count: number }
  | { kind: 'empty'; value: EmptyReason };

/** A row of a list: a task's id, or a section's header. */
export type ListRow = string | Section;

export const keyOfRow = (row: string | { kind: string; value: string }): string =>
  typeof row === 'string' ? row : `${row.kind}:${row.value}`;

/** Past this many, the end of the list is out of sight, and a pile from earlier days is too much to be greeted with. */
const SCREENFUL = 6;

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

function dueRows(due: Task[], { segment, justAdded }: Layout, followsHeading: boolean): ListRow[] {
  const idOf = ({ id }: Task): string => id;
  if (segment === 'upcoming') return underHeadings(due, idOf, ({ dueDate }) => ({ kind: 'day', value: dueDate ?? '' }));

  const recent = new Set(justAdded);
  const isFresh = ({ id, priority, dueTime }: Task): boolean => recent.has(id) && priority === 'none' && !dueTime;
  const rest = due.filter((task) => !isFresh(task));
  const fresh = rest.length > SCREENFUL ? idsOf(due.filter(isFresh)) : [];
  const grouped = fresh.length > 0 ? rest : due;
  if (fresh.length === 0 && !followsHeading && due[0]?.priority === 'none') return idsOf(due);
  const rows = underHeadings(grouped, idOf, ({ priority }) => ({ kind: 'priority', value: priority }));
  return fresh.length > 0 ? [{ kind: 'justAdded', value: '' }, ...fresh, ...rows] : rows;
}

function stillAroundRows(ids: string[], unfolded = false): ListRow[] {
  if (ids.length === 0) return [];
  const heading: Section = { kind: 'stillAround', value: '', ids };
  return ids.length > SCREENFUL
    ? [heading, { kind: 'welcome', value: '' }, ...(unfolded ? ids : [])]
    : [heading, ...ids];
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

export function openRows(list: TodayList, layout: Layout): ListRow[] {
  const folded = (value: Fold, ids: string[]): ListRow[] =>
    ids.length > 0 ? [{ kind: 'fold', value, count: ids.length }, ...(layout.openSections[value] ? ids : [])] : [];
  const soon = list.comingUp.map(({ task }) => task.id);
  const open: ListRow[] = [
    ...(soon.length > 0 ? [{ kind: 'comingUp', value: '' } as const, ...soon] : []),
    ...dueRows(list.due, layout, soon.length > 0),
    ...stillAroundRows(idsOf(list.stillAround), layout.openSections.stillAround),
  ];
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
