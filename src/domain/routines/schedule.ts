import type { Groups } from '@/domain/records/data';
import { dateInList } from '@/domain/tasks/dates';
import { partsOf } from '@/domain/tasks/parts';
import { instantOf, shiftDay, SMALL_HOURS_END } from '@/domain/time/calendar';
import type { Task } from '@/types/records';
import type { Day, Moment } from '@/types/time';

import { dateAfter, isRunning, lastDateOf, latestDate, type RunningRoutine } from './dates';
import { datedId, isRoutine } from './ids';
import { covers, isClosed, isFinished, type Mark, marksOf, occurrenceOf } from './occurrences';

/** The first of the routine's dates from `date` on that is neither finished nor skipped. */
export function unclosedFrom(routine: Task, marks: Mark[], date: Day): Day {
  let day = date;
  while (isClosed(marks, day)) day = dateAfter(routine, day);
  return day;
}

/** The latest occurrence whose date has come by `day`, unless it is closed, and then the next. */
function openOn(routine: RunningRoutine, marks: Mark[], day: Day): Pick<Mark, 'date' | 'standsOn'> {
  const date = unclosedFrom(routine, marks, latestDate(routine, day));
  let open = { date, standsOn: date };
  for (const mark of marks) {
    if (!covers(mark, date) || mark.date > open.date || isClosed(marks, mark.date)) continue;
    // A device that had not heard of the move may have carried on, and then the moved one is simply missed.
    if (!marks.some((other) => other.closedAt !== null && covers(mark, other.date))) open = mark;
  }
  return open;
}

/**
 * Whether a tick now is most likely meant for the evening before. Not so for a routine that is itself due in the small
 * hours: closing yesterday's would offer tonight's dose a second time.
 */
const isLateNight = ({ dueTime }: Task, now: Moment): boolean =>
  now.time < SMALL_HOURS_END && now.day === now.date && (dueTime === null || dueTime >= SMALL_HOURS_END);

/** The date of a routine's one open occurrence. Null only once a stopped routine's last one is finished. */
export function openDate(groups: Groups, routine: Task, now: Moment): Day | null {
  const marks = marksOf(groups, routine.id);
  if (!routine.repeat) return isFinished(marks, lastDateOf(routine)) ? null : lastDateOf(routine);
  if (!isRunning(routine)) return unclosedFrom(routine, marks, lastDateOf(routine));

  const start = routine.dueDate;
  if (marks.some(({ date, heldOn }) => date === start && heldOn === now.day) && !isClosed(marks, start)) return start;

  const today = dateInList(now.day, routine.dueTime, now);
  if (isLateNight(routine, now)) {
    const yesterday = shiftDay(today, -1);
    const earlier = openOn(routine, marks, yesterday);
    if (earlier.standsOn === yesterday) return earlier.date;
  }
  return openOn(routine, marks, today).date;
}

/** Whether an open occurrence is kept off Today, because yesterday's was closed only after midnight. */
export function waitsForMorning(groups: Groups, task: Task, now: Moment): boolean {
  const ref = task.repeat && isLateNight(task, now) ? occurrenceOf(groups, task.id) : null;
  if (ref?.date !== now.day || task.dueDate !== now.day) return false;
  const [yesterday, midnight] = [shiftDay(now.day, -1), instantOf(now.date, '00:00', now.zone)];
  return marksOf(groups, ref.routine.id).some(
    ({ standsOn, closedAt }) => standsOn === yesterday && closedAt !== null && closedAt >= midnight,
  );
}

/**
 * The past occurrences that look open only by what is in memory. One may have been finished and archived by a device
 * that had not heard of a new rule or a pause, so the archive has to be asked.
 */
export const unreadOccurrences = (groups: Groups, today: Day): string[] =>
  [...groups.values()].flatMap((group) => {
    const { task } = partsOf(group);
    if (!task || !isRoutine(task)) return [];
    const date = isRunning(task)
      ? latestDate(task, today)
      : unclosedFrom(task, marksOf(groups, task.id), lastDateOf(task));
    return date < today && !groups.has(datedId(task.id, date)) ? datedId(task.id, date) : [];
  });
