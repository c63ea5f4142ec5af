import type { Context } from '@/domain/records/data';
import { moveMany } from '@/domain/tasks/postponing';
import type { AnyRecord, Task } from '@/types/records';
import type { Day } from '@/types/time';

import type { TodayList } from './todayList';

/** From this many tasks in view, Today offers to be lightened. */
export const LONG_TODAY = 8;

export interface Candidate {
  task: Task;
  /** It comes from Still around. */
  earlier: boolean;
  kept: boolean;
}

/** Everything on Today. Routines and today's timed tasks are kept to begin with, and listed after the real choices. */
export function lightenCandidates({ comingUp, due, stillAround }: TodayList): Candidate[] {
  const todays = [...comingUp.map(({ task }) => task), ...due];
  const all = [
    ...todays.map((task) => ({ task, earlier: false, kept: Boolean(task.repeat ?? task.dueTime) })),
    ...stillAround.map((task) => ({ task, earlier: true, kept: Boolean(task.repeat) })),
  ];
  return [...all.filter(({ kept }) => !kept), ...all.filter(({ kept }) => kept)];
}

/** Sends away what is not kept. A task picked from Still around becomes today's, and a routine keeps its own date. */
export function lighten(context: Context, candidates: Candidate[], day: Day | null): AnyRecord[] {
  const idsOf = (wanted: (candidate: Candidate) => boolean): string[] =>
    candidates.filter(wanted).map(({ task }) => task.id);
  const sent = idsOf(({ kept }) => !kept);
  const picked = idsOf(({ kept, earlier, task }) => kept && earlier && !task.repeat);
  return [...moveMany(context, sent, day), ...moveMany(context, picked, context.now.day)];
}
