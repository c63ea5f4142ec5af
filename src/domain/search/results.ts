import { finishedList, type FinishedTask } from '@/domain/lists/lists';
import type { Groups } from '@/domain/records/data';
import { openTasks } from '@/domain/tasks/taskView';
import type { Task } from '@/types/records';
import type { Day, Moment } from '@/types/time';

import { taskMatcher } from './matcher';

export interface Results {
  open: string[];
  finished: FinishedTask[];
}

/** The matches in memory: open tasks, the soonest first, and what was finished on or after `since`. */
export function searchResults(groups: Groups, query: string, now: Moment, since: Day): Results {
  const matches = taskMatcher(query);
  const open = openTasks(groups, now)
    .filter(matches)
    .map(({ task }) => task);
  const dateOf = ({ dueDate }: Task): string => dueDate ?? '~';
  open.sort((a, b) => (dateOf(a) === dateOf(b) ? b.createdAt - a.createdAt : dateOf(a) < dateOf(b) ? -1 : 1));
  return { open: open.map(({ id }) => id), finished: finishedList(groups, since).filter(matches) };
}
