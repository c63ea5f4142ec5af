import type { Context } from '@/domain/data';
import { reschedule, skipOccurrence, snooze, snoozeEnd, wake } from '@/domain/postponing';
import { nextDate } from '@/domain/repeats';
import { changeStep } from '@/domain/steps';
import { discardTask } from '@/domain/tasks';
import { reversalsOf, revert } from '@/domain/undoing';
import { t } from '@/locales';
import type { AnyRecord, SnoozeKind, Step, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { engine, perform } from './app';
import { readNow, tickClock, useClock } from './clock';
import { useFormat } from './locale';
import { showNotice } from './notice';
import { releaseLists } from './shown';

function undoably(text: string, rule: (context: Context) => AnyRecord[]): void {
  const before = engine.store.getState().data;
  const reversals = reversalsOf(before, perform(rule));
  releaseLists();
  if (reversals.length === 0) return;
  showNotice({ text, undo: () => perform((context) => revert(context, reversals)) });
}

const nameOfDay = (day: Day | null): string =>
  day ? useFormat.getState().day(day, useClock.getState().day) : t('common.someday');

export function snoozeTask(id: string, kind: SnoozeKind): void {
  const now = readNow();
  const until = snoozeEnd(kind, now);
  const when = useFormat.getState().instant(until, now);
  undoably(t('tasks.said.snoozed', { when }), (context) => snooze(context, id, until));
}

export function wakeTask(id: string): void {
  undoably(t('tasks.said.woken'), (context) => wake(context, id));
  tickClock();
}

export function rescheduleTasks(ids: string[], day: Day | null): void {
  const text = t('tasks.said.moved', { count: ids.length, day: nameOfDay(day) });
  undoably(text, (context) => reschedule(context, ids, day));
}

export function skipTask({ id, repeat, dueDate }: Task): void {
  if (!repeat || !dueDate) return;
  const day = nameOfDay(nextDate(repeat, dueDate, readNow().day));
  undoably(t('tasks.said.skipped', { day }), (context) => skipOccurrence(context, id));
}

export const removeTask = (id: string): void =>
  undoably(t('tasks.said.deleted'), (context) => discardTask(context, id));

export const removeStep = ({ taskId, id }: Step): void =>
  undoably(t('tasks.said.stepDeleted'), (context) => changeStep(context, taskId, id, { deleted: true }));
