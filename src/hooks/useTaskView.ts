import { useEffect, useState } from 'react';

import type { TaskView } from '@/domain/tasks/parts';
import { taskView } from '@/domain/tasks/taskView';
import { recordStore, useRecords } from '@/store/records/recordStore';

/** A task by its id, read from storage when it is in the past. Undefined while it is sought, and null if there is none. */
export function useTaskView(id: string): TaskView | null | undefined {
  const view = useRecords(({ data }) => taskView(data.groups, id));
  const [sought, setSought] = useState<string>();
  const missing = view === null;
  useEffect(() => {
    const settle = (): void => setSought(id);
    if (missing) recordStore.loadTasks([id]).then(settle, settle);
  }, [id, missing]);
  return view ?? (sought === id ? null : undefined);
}
