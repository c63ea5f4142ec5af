import { linkedTask } from '@/domain/focus/focusTasks';
import type { TaskView } from '@/domain/tasks/parts';
import { useRecords } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';

/** The task of a focus session, while it is open. */
export function useLinkedTask(id: string | null): TaskView | null {
  const groups = useRecords(({ data }) => (id === null ? null : data.groups));
  const now = useClock();
  return groups && linkedTask(groups, id, now);
}
