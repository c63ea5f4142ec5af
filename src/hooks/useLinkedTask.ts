import { useEffect, useState } from 'react';

import { taskView, type TaskView } from '@/domain/taskView';
import { engine, useEngine } from '@/store/app';

/** For a link, whose task may be in the past or nowhere. Undefined while that is being found out. */
export function useLinkedTask(id: string): TaskView | null | undefined {
  const view = useEngine(({ data }) => taskView(data.groups, id));
  const [sought, setSought] = useState<string>();
  const missing = view === null;
  useEffect(() => {
    const settle = (): void => setSought(id);
    if (missing) engine.loadTasks([id]).then(settle, settle);
  }, [id, missing]);
  return view ?? (sought === id ? null : undefined);
}
