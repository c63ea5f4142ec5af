import type { Context } from '@/domain/records/data';
import { listDayOf } from '@/domain/tasks/dates';
import { openIdOf, taskView } from '@/domain/tasks/taskView';
import { t } from '@/locales';
import { currentContext } from '@/store/records/recordStore';
import { useFormat } from '@/store/ui/locale';

/** "Next time: Tomorrow.", once an occurrence is finished or skipped. Undefined for a task that does not repeat. */
export function nextTimeText(id: string, { data, now }: Context = currentContext()): string | undefined {
  const nextId = openIdOf(data.groups, id, now);
  const next = nextId ? taskView(data.groups, nextId)?.task : null;
  if (!next?.dueDate) return undefined;
  const format = useFormat.getState();
  const day = listDayOf(next, now) ?? next.dueDate;
  // "Today" alone could be read as "now".
  const when = next.dueTime && day === now.day ? format.dateAndTime(next.dueDate, next.dueTime, now) : null;
  return t('tasks.said.skipped', { day: when ?? format.day(day, now.day) });
}
