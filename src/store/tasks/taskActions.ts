import { type Context, withRecords } from '@/domain/records/data';
import { listDayOf } from '@/domain/tasks/dates';
import {
  moveMany,
  reschedule,
  setDueDate,
  skipOccurrence,
  snooze,
  type SnoozeChoice,
  snoozeEnd,
  wake,
} from '@/domain/tasks/postponing';
import { addSteps, changeStep } from '@/domain/tasks/steps';
import { discardTask, setRepeat } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { type List, titlesOf } from '@/domain/text/list';
import { t } from '@/locales';
import { speak } from '@/services/platform/screenReader';
import { currentContext, dispatch, recordStore } from '@/store/records/recordStore';
import { nextTimeText } from '@/store/routines/nextTime';
import { readNow } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { withTicked } from '@/store/ui/textHints';
import { undoably } from '@/store/ui/undoably';
import type { AnyRecord, Step, Task } from '@/types/records';
import type { Day } from '@/types/time';

const taskOf = (id: string): Task | undefined => taskView(recordStore.store.getState().data.groups, id)?.task;

/** Runs a rule on one task, with a toast that names it and offers Undo. */
function act(id: string, text: string, rule: (context: Context, id: string) => AnyRecord[]): void {
  undoably({ text, subject: taskOf(id)?.title }, (context) => rule(context, id));
}

function movedText(count: number, day: Day | null): string {
  return t('tasks.said.moved', {
    count,
    day: day ? useFormat.getState().day(day, readNow().day) : t('common.someday'),
  });
}

export function snoozeTask(id: string, kind: SnoozeChoice['kind']): void {
  const now = readNow();
  const until = snoozeEnd(kind, now);
  const when = useFormat.getState().instant(until, now);
  act(id, t('tasks.said.snoozed', { when }), (context) => snooze(context, id, until));
}

export const wakeTask = (id: string): void => act(id, t('tasks.said.woken'), wake);

/** Puts one task in the list of a day. In Someday a routine is paused. */
export function rescheduleTask(id: string, day: Day | null): void {
  const text = day === null && taskOf(id)?.repeat ? t('routines.said.paused') : movedText(1, day);
  act(id, text, (context) => reschedule(context, [id], day));
}

/** For a date picked on the calendar. */
export function moveTaskToDate(id: string, dueDate: Day): void {
  const day = listDayOf({ dueDate, dueTime: taskOf(id)?.dueTime ?? null }, readNow());
  act(id, movedText(1, day), (context) => setDueDate(context, id, dueDate));
}

/** Moves many tasks at once. Routines never go to Someday this way: they skip this time, and the toast says so. */
export function moveTasks(ids: string[], day: Day | null): void {
  const skipped = day === null ? ids.filter((id) => taskOf(id)?.repeat).length : 0;
  const moved = ids.length - skipped;
  const text = [moved > 0 && movedText(moved, day), skipped > 0 && t('routines.said.skippedInstead')];
  undoably(text.filter(Boolean).join(' '), (context) => moveMany(context, ids, day));
}

export function skipTask({ id }: Task): void {
  const context = currentContext();
  const data = withRecords(context.data, skipOccurrence(context, id));
  act(id, nextTimeText(id, { ...context, data }) ?? '', skipOccurrence);
}

export const stopRepeating = (id: string): void =>
  act(id, t('routines.said.stopped'), (context) => setRepeat(context, id, null));

export const removeTask = (id: string): void => act(id, t('tasks.said.deleted'), discardTask);

export function removeStep({ taskId, id, title }: Step): void {
  const message = { text: t('tasks.said.stepDeleted'), subject: title };
  undoably(message, (context) => changeStep(context, taskId, id, { deleted: true }));
}

/** A typed step only needs to be heard. A pasted list gets a message, with one Undo for the lot. */
export function addTypedSteps(taskId: string, list: List): void {
  const titles = titlesOf(list);
  const rule = (context: Context): AnyRecord[] => addSteps(context, taskId, titles);
  if (titles.length + list.ticked > 1) return void undoably(withTicked(t('tasks.said.stepsAdded'), list), rule);
  dispatch(rule);
  speak(t('tasks.said.stepsAdded'));
}
