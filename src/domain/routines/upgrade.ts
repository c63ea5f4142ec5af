import { rewardId } from '@/domain/records/ids';
import { shiftDay, utcDayOf } from '@/domain/time/calendar';
import type { AnyRecord, Occurrence, Step, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { chainsAmong, type Chain, type Copy } from './chains';
import { dateAfter } from './dates';
import { datedId } from './ids';
import { UNTOUCHED } from './occurrences';
import { occurrenceKey } from './writing';

/** In format 1, what the app made by itself was stamped at or below this. */
const APP_STAMP_LIMIT = 1e9;

const latestStamp = (records: AnyRecord[]): number =>
  records.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), -Infinity);

const isFinished = ({ rewards }: Copy): boolean => rewards.some(({ source, deleted }) => source === 'task' && !deleted);
const isOpen = (copy: Copy): boolean => !copy.task.deleted && !isFinished(copy);

/** The app deleted a copy when the one before it was reopened. */
const isWithdrawn = (copy: Copy): boolean =>
  copy.task.deleted && copy.task.updatedAt <= APP_STAMP_LIMIT && !isFinished(copy);

/** Format 1 could leave several copies open. The last has the newest edits, and the first that is not overtaken is due. */
function headsOf({ copies }: Chain): { newest: Copy; current: Copy } {
  const newest = copies.findLast(isOpen) ?? copies.findLast((copy) => !isWithdrawn(copy)) ?? copies[0];
  return { newest, current: copies.slice(copies.findLastIndex(isFinished) + 1).find(isOpen) ?? newest };
}

/**
 * Each copy is named by its due date. One with no date, or with that of an earlier copy, gets a spare one from before the
 * routine began, so that its reward is kept. If it is the current one it gets the routine's next free date instead.
 */
function datesOf({ copies }: Chain, current: Copy): Day[] {
  const created = utcDayOf(current.task.createdAt);
  const taken = new Set<Day>();
  let spare = shiftDay(created, -2);
  let previous: Day | undefined;
  for (const copy of copies) {
    let date = copy.task.dueDate ?? previous ?? created;
    while (taken.has(date)) date = copy === current ? dateAfter(copy.task, date) : (spare = shiftDay(spare, -1));
    taken.add(date);
    previous = copy.task.dueDate ?? date;
  }
  return [...taken];
}

function routineOf(chain: Chain, dates: Day[]): Task {
  const { newest, current } = headsOf(chain);
  const date = dates[chain.copies.indexOf(current)];
  const { dueDate } = current.task;
  // Finishing in Someday ended a routine without editing it, so that needs a stamp of its own.
  const ended = dueDate === null && isFinished(current);
  const repeat = ended ? null : newest.task.repeat;
  return {
    ...newest.task,
    id: chain.id,
    updatedAt: latestStamp(chain.copies.map(({ task }) => task)) + (ended ? 1 : 0),
    repeat,
    dueDate: repeat && dueDate ? date : dueDate,
    snoozedUntil: null,
    lastDate: repeat && dueDate ? null : date,
    formerId: current.task.id,
    ...(chain.id === chain.copies[0].task.id && { firstDate: dates[0] }),
  };
}

/** The newest copy's steps, under their first ids. Any other is deleted, so that an older backup cannot bring it back. */
function stepsOf(chain: Chain): Step[] {
  const { newest } = headsOf(chain);
  const steps = new Map<string, Step>();
  for (const copy of [...chain.copies, newest]) {
    for (const step of copy.steps) {
      const id = chain.stepIds.get(step.id) ?? step.id;
      const updatedAt = latestStamp([step, steps.get(id) ?? step]);
      steps.set(id, { ...step, id, taskId: chain.id, updatedAt, deleted: step.deleted || copy !== newest });
    }
  }
  return [...steps.values()];
}

/** What the user did with one copy. */
function stateOf(copy: Copy, routine: Task, date: Day): Partial<Occurrence> | null {
  const { id, title, notes, dueDate, dueTime, categoryId, snoozedUntil, deleted, updatedAt } = copy.task;
  const isCurrent = id === routine.formerId;
  if (isFinished(copy)) {
    const closedAs = isCurrent || dueDate === date ? dueDate : null;
    return { title, dueTime, categoryId, closedAs, deleted, notes: notes === routine.notes ? null : notes };
  }
  if (!isCurrent) return deleted && !isWithdrawn(copy) ? { skippedAt: updatedAt, closedAs: date } : null;
  const movedTo = routine.repeat && dueDate !== date ? dueDate : null;
  return snoozedUntil !== null || movedTo !== null ? { snoozedUntil, movedTo } : null;
}

function occurrenceRecords(chain: Chain, routine: Task, copy: Copy, date: Day): AnyRecord[] {
  // The routine now starts at its current copy, so an earlier one's next date is counted from its own.
  const key = occurrenceKey({ routine: { ...routine, dueDate: routine.dueDate && date }, date }, null);
  const rewards = copy.rewards.map((reward) => {
    // These may date from when it was a plain task, as an older backup still has them.
    if (reward.source === 'step' && reward.ownerId === chain.id) return reward;
    const itemId = reward.id.slice(rewardId('').length);
    const firstId = reward.source === 'task' ? chain.id : (chain.stepIds.get(itemId) ?? itemId);
    return { ...reward, id: rewardId(datedId(firstId, date)), ownerId: key.ownerId };
  });
  const state = stateOf(copy, routine, date);
  if (!state && rewards.every(({ ownerId }) => ownerId === chain.id)) return rewards;
  const version = { updatedAt: latestStamp([copy.task, ...rewards]), deleted: false };
  return [{ ...UNTOUCHED, ...key, ...version, ...state }, ...rewards];
}

/**
 * Turns each format 1 chain of copies into one routine, with an occurrence for each copy that the user acted on. Ids and
 * stamps follow from the records alone, so a database, an older backup and sync files agree, and the later state wins.
 */
export function upgradeRoutines(records: AnyRecord[], known: AnyRecord[] = []): AnyRecord[] {
  const chains = chainsAmong(records, known);
  const copies = chains.flatMap((chain) => chain.copies);
  const replaced = new Set(copies.flatMap(({ task, steps, rewards }): AnyRecord[] => [task, ...steps, ...rewards]));
  const routines = chains.flatMap((chain): AnyRecord[] => {
    const dates = datesOf(chain, headsOf(chain).current);
    const routine = routineOf(chain, dates);
    const occurrences = chain.copies.flatMap((copy, index) => occurrenceRecords(chain, routine, copy, dates[index]));
    return [routine, ...stepsOf(chain), ...occurrences];
  });
  return records.filter((record) => !replaced.has(record)).concat(routines);
}
