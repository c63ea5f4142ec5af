import { create } from 'zustand';

import { addTasks, dayOfBucket, type Bucket } from '@/domain/tasks/tasks';
import { t } from '@/locales';
import { speak } from '@/services/platform/screenReader';
import { releaseLists } from '@/store/lists/listSnapshot';
import { dispatch } from '@/store/records/recordStore';
import { showToast } from '@/store/ui/toast';

/** Tasks added during this visit to Today. They are listed first, where the user can see that they arrived. */
export const useJustAdded = create<{ ids: string[] }>(() => ({ ids: [] }));

export function forgetJustAdded(): void {
  if (useJustAdded.getState().ids.length > 0) useJustAdded.setState({ ids: [] });
}

export function quickAdd(titles: string[], bucket: Bucket): void {
  const added = dispatch((context) => addTasks(context, titles, dayOfBucket(bucket, context.now.day)));
  releaseLists();
  if (bucket === 'today') useJustAdded.setState(({ ids }) => ({ ids: [...added.map(({ id }) => id), ...ids] }));
  const text = t(`tasks.quickAdd.${bucket}`, { count: titles.length });
  if (bucket !== 'today' || titles.length > 1) showToast({ text });
  else speak(text);
}
