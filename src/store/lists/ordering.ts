import { putFirst, reorder } from '@/domain/lists/reorder';
import { withNext } from '@/domain/today/oneThing';
import { t } from '@/locales';
import { speak } from '@/services/platform/screenReader';
import { dispatch } from '@/store/records/recordStore';
import { changeDayChoices, readDayChoices } from '@/store/today/dayChoices';
import { showToast } from '@/store/ui/toast';
import { dispatchUndoable } from '@/store/ui/undoably';
import type { Task } from '@/types/records';

import { forgetJustAdded } from './justAdded';
import { releaseLists } from './listSnapshot';

export function moveInGroup(group: string[], id: string, toIndex: number): void {
  if (dispatch((context) => reorder(context, group, id, toIndex)).length === 0) return;
  releaseLists();
  speak(t('lists.position', { position: toIndex + 1, total: group.length }));
}

/** The tap equivalent of dragging a task to the top of its group. One thing then offers it too. */
export function doNext({ id, title }: Task): void {
  const { nextId, passedIds } = readDayChoices();
  const moved = dispatchUndoable((context) => putFirst(context, id));
  changeDayChoices(withNext({ nextId, passedIds }, id));
  forgetJustAdded();
  releaseLists();
  function undo(): void {
    moved.undo();
    changeDayChoices({ nextId, passedIds });
  }
  showToast({ text: t('lists.upNext'), subject: title, undo });
}
