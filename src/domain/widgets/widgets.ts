import { nextRollover } from '@/domain/lists/lists';
import type { Context, Groups } from '@/domain/records/data';
import { rewardId } from '@/domain/records/ids';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { momentAt, nextMidnight } from '@/domain/time/calendar';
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
export const finishStamp = (groups: Groups, taskId: string): number =>
  groups.get(taskId)?.find(({ id }) => id === rewardId(taskId))?.updatedAt ?? 0;

/** `context` is that of the tap's moment. */
export const finishTicked = (context: Context, { id, asOf }: WidgetTick): AnyRecord[] =>
  finishStamp(context.data.groups, id) > asOf ? [] : finish(context, wholeTask(id));

/** iOS reports a tap by its entry's place in the timeline, so the length never changes. */
const TIMELINE_LENGTH = 8;
const MIDNIGHTS_AT_LEAST = 3;

/** Now, and the moments after it at which today's list changes by itself: midnights and the ends of snoozes. */
export function timelineMoments(groups: Groups, now: Moment): Moment[] {
  const moments = [now];
  while (moments.length < TIMELINE_LENGTH) {
    const last = moments[moments.length - 1];
    const roomForSnoozes = moments.length < TIMELINE_LENGTH - MIDNIGHTS_AT_LEAST;
    moments.push(momentAt(roomForSnoozes ? nextRollover(groups, last) : nextMidnight(last), now.zone));
  }
  return moments;
}
