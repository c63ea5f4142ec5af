import type { Groups } from '@/domain/records/data';
import { taskView } from '@/domain/tasks/taskView';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

import type { TodayList } from './todayList';

/** What the user has said today about what to do first. */
export interface Preferences {
  /** The task given "Do next". */
  nextId: string | null;
  /** Tasks passed over with "Something else", the latest last. */
  passedIds: string[];
}

/**
 * Today's tasks in the order in which One thing offers them: what is due soon, what the user put next, what is begun,
 * then the list from its top. Those whose time is hours away wait, and those passed over come round again at the end.
 */
export function oneThingOrder(groups: Groups, list: TodayList, now: Moment, preferences: Preferences): string[] {
  const { nextId, passedIds } = preferences;
  const others = [...list.due, ...list.stillAround];
  const isBegun = ({ id }: Task): boolean => taskView(groups, id)?.steps.some(({ done }) => done) ?? false;
  const isReady = ({ dueDate, dueTime }: Task): boolean => !dueTime || dueDate + dueTime <= now.date + now.time;
  const ranked = new Set(
    [
      ...list.comingUp.map(({ task }) => task),
      ...others.filter(({ id }) => id === nextId),
      ...others.filter(isBegun),
      ...others.filter(isReady),
      ...others,
    ].map(({ id }) => id),
  );
  for (const id of passedIds) if (ranked.delete(id)) ranked.add(id);
  return [...ranked];
}

export const withPassed = ({ nextId, passedIds }: Preferences, id: string): Preferences => ({
  nextId: nextId === id ? null : nextId,
  passedIds: [...passedIds.filter((other) => other !== id), id],
});

export const withNext = ({ passedIds }: Preferences, id: string): Preferences => ({
  nextId: id,
  passedIds: passedIds.filter((other) => other !== id),
});
