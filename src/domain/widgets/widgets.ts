import { nextRollover } from '@/domain/lists/lists';
import type { Context, Groups } from '@/domain/records/data';
import { rewardId } from '@/domain/records/ids';
import { newestStamp } from '@/domain/records/versions';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { idAsShown } from '@/domain/tasks/taskView';
import { momentOf, nextDayStart } from '@/domain/time/calendar';
import type { AnyRecord } from '@/types/records';
import type { Instant, Moment } from '@/types/time';

/** A tap on a widget's tick box. It may reach the app much later, or more than once. */
export interface WidgetTick {
  id: string;
  at: Instant;
  /** The tap answers the task as it stood at this stamp. A later reopening overrules it. */
  asOf: number;
}

/** The stamp of a task's last finish or reopening, and 0 if it has had neither. */
export function finishStamp(groups: Groups, taskId: string): number {
  const reward = groups.get(taskId)?.find(({ id }) => id === rewardId(taskId));
  return reward ? newestStamp(reward) : 0;
}

/** `context` is that of the tap's moment. */
export function finishTicked(context: Context, tick: WidgetTick): AnyRecord[] {
  const id = idAsShown(context.data.groups, tick.id, context.now);
  return id === null || finishStamp(context.data.groups, id) > tick.asOf ? [] : finish(context, wholeTask(id));
}

/** iOS reports a tap by its entry's place in the timeline, so the length never changes. */
const TIMELINE_LENGTH = 8;
const NEW_DAYS_AT_LEAST = 3;

/** Now, and the moments after it at which today's list changes by itself: new days and the ends of snoozes. */
export function timelineMoments(groups: Groups, now: Moment): Moment[] {
  const moments = [now];
  while (moments.length < TIMELINE_LENGTH) {
    const last = moments[moments.length - 1];
    const roomForSnoozes = moments.length < TIMELINE_LENGTH - NEW_DAYS_AT_LEAST;
    moments.push(momentOf(roomForSnoozes ? nextRollover(groups, last) : nextDayStart(last), now));
  }
  return moments;
}
