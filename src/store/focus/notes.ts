import { addNextSteps } from '@/domain/tasks/steps';
import { addTasks } from '@/domain/tasks/tasks';
import { type List, titlesOf } from '@/domain/text/list';
import { t } from '@/locales';
import { withTicked } from '@/store/ui/textHints';
import { undoably } from '@/store/ui/undoably';

import { dismissResult } from './plan';

/** Keeps what came to mind during a session, so that the session can go on. */
export function parkThoughts(list: List): void {
  const titles = titlesOf(list);
  const text = t('focus.park.parked', { title: titles[0], count: titles.length });
  undoably(withTicked(text, list), (context) => addTasks(context, titles, context.now.day, null));
}

/** The answer to "Where did you leave off?". */
export function keepNextSteps(taskId: string, titles: string[]): void {
  undoably(t('focus.leftOff.kept'), (context) => addNextSteps(context, taskId, titles));
  dismissResult();
}
