import type { Context } from '@/domain/records/data';
import { reschedule, skipOccurrence, snooze, snoozeEnd, wake } from '@/domain/tasks/postponing';
import { nextDate } from '@/domain/routines/repeats';
import { changeStep } from '@/domain/tasks/steps';
import { discardTask } from '@/domain/tasks/tasks';
import { reversalsOf, revert } from '@/domain/records/undo';
import { t } from '@/locales';
import type { AnyRecord, SnoozeKind, Step, Task } from '@/types/records';
import type { Day } from '@/types/time';

import { recordStore, dispatch } from '@/store/records/recordStore';
import { readNow, advanceClock, useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { showToast } from '@/store/ui/toast';
import { releaseLists } from '@/store/lists/listSnapshot';

function undoably(text: string, rule: (context: Context) => AnyRecord[]): void {
  const before = recordStore.store.getState().data;
  const reversals = reversalsOf(before, dispatch(rule));
  releaseLists();
  if (reversals.length === 0) return;
  showToast({ text, undo: () => dispatch((context) => revert(context, reversals)) });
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
  advanceClock();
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
