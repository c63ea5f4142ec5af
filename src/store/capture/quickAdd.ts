import { type Destination, tasksOfList } from '@/domain/capture/captured';
import { type ParseOptions, parseTitle } from '@/domain/capture/parseTitle';
import { datedId } from '@/domain/routines/ids';
import { listDayOf } from '@/domain/tasks/dates';
import { BUCKETS, createTasks, dayOfBucket } from '@/domain/tasks/tasks';
import type { List } from '@/domain/text/list';
import { t } from '@/locales';
import { useJustAdded } from '@/store/lists/justAdded';
import { releaseLists } from '@/store/lists/listSnapshot';
import { readPlus } from '@/store/records/recordStore';
import { askPermission, useReminderState } from '@/store/reminders/reminders';
import { readNow } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { withTicked } from '@/store/ui/textHints';
import { showToast } from '@/store/ui/toast';
import { dispatchUndoable } from '@/store/ui/undoably';
import type { Task } from '@/types/records';
import type { Moment } from '@/types/time';

export function parseOptions(now: Moment = readNow()): ParseOptions {
  const { language, dayFirst } = useFormat.getState();
  return { now, language, dayFirst: dayFirst(), plus: readPlus() };
}

function addedText(tasks: Task[]): string {
  const now = readNow();
  const format = useFormat.getState();
  const count = tasks.length;
  const [{ dueDate, dueTime }] = tasks;
  const day = listDayOf(tasks[0], now);
  if (tasks.some((task) => listDayOf(task, now) !== day)) return t('capture.addedMany', { count });
  if (count === 1 && dueDate && dueTime)
    return t('capture.addedFor', { count, when: format.dateAndTime(dueDate, dueTime, now) });
  const bucket = BUCKETS.find((each) => dayOfBucket(each, now.day) === day);
  return bucket
    ? t(`tasks.quickAdd.${bucket}`, { count })
    : t('capture.addedFor', { count, when: format.date(day ?? now.day, now.day) });
}

/** With `plain`, dates stay words. `open` shows a task. */
export function quickAdd(list: List, destination: Destination, plain: boolean, open: (id: string) => void): void {
  const options = { ...parseOptions(), defaultDay: destination.day };
  const typed = tasksOfList(list, destination, (title) => (plain ? null : parseTitle(title, options)));
  const { records, undo } = dispatchUndoable((context) => createTasks(context, typed));
  const tasks = records.filter((record) => record.type === 'task');
  const ids = tasks.map(({ id, repeat, dueDate }) => (repeat && dueDate ? datedId(id, dueDate) : id));
  releaseLists();
  useJustAdded.setState((earlier) => ({ ids: [...earlier.ids, ...ids] }));

  const text = withTicked(addedText(tasks), list);
  if (records.length + list.ticked > 1) showToast({ text, undo });
  else showToast({ text, subject: tasks[0].title, action: { label: t('capture.open'), run: () => open(ids[0]) } });
  if (tasks.some(({ dueTime }) => dueTime) && useReminderState.getState().permission === 'undetermined')
    void askPermission();
}
