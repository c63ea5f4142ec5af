import { nextDate } from '@/domain/routines/repeats';
import { reschedule, skipOccurrence, snooze, snoozeEnd, wake } from '@/domain/tasks/postponing';
import { changeStep } from '@/domain/tasks/steps';
import { discardTask } from '@/domain/tasks/tasks';
import { t } from '@/locales';
import { readNow, advanceClock, useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { undoably } from '@/store/ui/undoably';
import type { SnoozeKind, Step, Task } from '@/types/records';
import type { Day } from '@/types/time';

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
  void undoably(t('tasks.said.deleted'), (context) => discardTask(context, id));

export const removeStep = ({ taskId, id }: Step): void =>
  void undoably(t('tasks.said.stepDeleted'), (context) => changeStep(context, taskId, id, { deleted: true }));
