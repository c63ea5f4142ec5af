import { discardTask } from '@/domain/tasks/tasks';
import { lighten, type Candidate } from '@/domain/today/lighten';
import { t } from '@/locales';
import { skipTask } from '@/store/tasks/taskActions';
import { undoably } from '@/store/ui/undoably';
import type { Task } from '@/types/records';
import type { Day } from '@/types/time';

export function lightenToday(candidates: Candidate[], day: Day | null): void {
  undoably(t('today.lighten.done'), (context) => lighten(context, candidates, day));
}

/** A routine ends only when the user stops it, so letting one go skips this time. */
export function letGo(task: Task): void {
  if (task.repeat) skipTask(task);
  else undoably({ text: t('today.review.gone'), subject: task.title }, (context) => discardTask(context, task.id));
}
