import { openList, type OpenList } from '@/domain/lists/lists';
import type { Groups } from '@/domain/records/data';
import { HOUR, instantOf, MINUTE, momentOf } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

const AHEAD_MS = 2 * HOUR;
/** A task stays in Coming up for a little after its time, so that it does not drop out of sight just as it matters. */
const LINGER_MS = 30 * MINUTE;

export interface DueSoon {
  task: Task;
  /** Until it is due. Never below 0, since nothing is called late. */
  minutes: number;
}

/** A task that is coming up is in none of the other parts. */
export interface TodayList extends OpenList {
  comingUp: DueSoon[];
}

export function todayList(groups: Groups, now: Moment, categoryId: string | null = null): TodayList {
  const { due, stillAround, snoozed } = openList(groups, 'today', now, categoryId);
  const [start, end] = [momentOf(now.at - LINGER_MS, now), momentOf(now.at + AHEAD_MS, now)];
  // Tomorrow's routines stay away: one that appeared as today's was ticked would look like a second dose.
  const earlyTomorrow =
    end.day > now.day ? openList(groups, 'tomorrow', now, categoryId).due.filter(({ repeat }) => !repeat) : [];

  const [after, upTo] = [start.date + start.time, end.date + end.time];
  const comingUp: DueSoon[] = [];
  for (const task of [...stillAround, ...due, ...earlyTomorrow]) {
    const { dueDate, dueTime } = task;
    if (!dueDate || !dueTime || dueDate + dueTime <= after || dueDate + dueTime > upTo) continue;
    const minutes = Math.ceil((instantOf(dueDate, dueTime, now.zone) - now.at) / MINUTE);
    comingUp.push({ task, minutes: Math.max(0, minutes) });
  }
  comingUp.sort((a, b) => a.minutes - b.minutes);

  const lifted = new Set(comingUp.map(({ task }) => task));
  const rest = (tasks: Task[]): Task[] => tasks.filter((task) => !lifted.has(task));
  return { comingUp, due: rest(due), stillAround: rest(stillAround), snoozed };
}
