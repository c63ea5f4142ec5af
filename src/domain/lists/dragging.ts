import type { Groups } from '@/domain/records/data';
import { taskView } from '@/domain/tasks/taskView';

import type { ListRow } from './rows';

/** The tasks among which one can be moved: those under its heading that share its priority. */
export function groupAround(groups: Groups, rows: ListRow[], id: string): string[] {
  const index = rows.indexOf(id);
  const heading = rows.slice(0, index).findLast((row) => typeof row !== 'string');
  // These are in the order of their times.
  if (index < 0 || heading?.kind === 'comingUp' || heading?.kind === 'fold') return [id];

  const priority = taskView(groups, id)?.task.priority;
  const isPeer = (row: ListRow | undefined): row is string =>
    typeof row === 'string' && taskView(groups, row)?.task.priority === priority;
  let [first, last] = [index, index];
  while (isPeer(rows[first - 1])) first--;
  while (isPeer(rows[last + 1])) last++;
  return rows.slice(first, last + 1).filter(isPeer);
}

/** Where the row at `from` lands after `travel` points. It passes a neighbour at that one's middle, once that is measured. */
export function dropIndex(heights: (number | undefined)[], from: number, travel: number): number {
  const direction = Math.sign(travel);
  let index = from;
  let left = Math.abs(travel);
  for (let next = heights[index + direction]; next && left > next / 2; next = heights[index + direction]) {
    left -= next;
    index += direction;
  }
  return index;
}

/** Which way the row at `index` moves to make room: -1 is up. */
export const shiftOf = (index: number, from: number, to: number): -1 | 0 | 1 =>
  index > from && index <= to ? -1 : index < from && index >= to ? 1 : 0;
