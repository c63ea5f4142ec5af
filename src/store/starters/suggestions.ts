import { findLikeTask } from '@/domain/starters/likeTask';
import { type Suggestions, suggestSteps } from '@/domain/starters/suggestions';
import type { TaskView } from '@/domain/tasks/parts';
import { openTasks, viewOfGroup } from '@/domain/tasks/taskView';
import { recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

/** About a year for a busy user, so that last year's tax return is found and the wait stays short. */
const HISTORY_SEARCHED = 2500;

/** Never rejects: without history it goes by the tasks in memory. */
export async function findSuggestions(view: TaskView): Promise<Suggestions> {
  const { data, historyFrom, hasOlder } = recordStore.store.getState();
  const history = hasOlder ? await recordStore.readHistory(historyFrom, HISTORY_SEARCHED).catch(() => null) : null;
  const others = [...data.groups.values(), ...(history?.groups ?? [])].flatMap((group) => viewOfGroup(group) ?? []);
  const routines = openTasks(data.groups, readNow()).filter(({ task }) => task.repeat);
  const { language } = useFormat.getState();
  return suggestSteps(view, findLikeTask(view.task, [...routines, ...others], language), language);
}
