import { create } from 'zustand';

import { newId } from '@/domain/records/ids';
import { addTasks, dayOfBucket, type Bucket } from '@/domain/tasks/tasks';
import { t } from '@/locales';
import { speak } from '@/services/platform/screenReader';

import { afterPaint } from '@/utils/afterPaint';
import { dispatch } from '@/store/records/recordStore';
import { showToast } from '@/store/ui/toast';
import { releaseLists } from '@/store/lists/listSnapshot';

export interface JustAdded {
  /** Tasks added during this look at Today. They stand at its top, where the user can see that they arrived. */
  ids: string[];
  /** The id that the task being typed will get. The list mounts its row meanwhile, so that adding only fills it. */
  next: string | null;
}

export const useJustAdded = create<JustAdded>(() => ({ ids: [], next: null }));

let stopExpecting: (() => void) | undefined;

export function expectTask(): void {
  stopExpecting?.();
  if (!useJustAdded.getState().next) stopExpecting = afterPaint(() => useJustAdded.setState({ next: newId() }));
}

export function forgetJustAdded(): void {
  stopExpecting?.();
  const { ids, next } = useJustAdded.getState();
  if (ids.length > 0 || next) useJustAdded.setState({ ids: [], next: null });
}

export function quickAdd(titles: string[], bucket: Bucket): void {
  stopExpecting?.();
  const { ids, next } = useJustAdded.getState();
  const added = dispatch((context) => {
    const [first, ...others] = addTasks(context, titles, dayOfBucket(bucket, context.now.day));
    return [{ ...first, id: next ?? first.id }, ...others];
  });
  releaseLists();
  useJustAdded.setState({ ids: bucket === 'today' ? [...added.map(({ id }) => id), ...ids] : ids, next: null });
  const text = t(`tasks.quickAdd.${bucket}`, { count: titles.length });
  if (bucket !== 'today' || titles.length > 1) showToast({ text });
  else speak(text);
}
