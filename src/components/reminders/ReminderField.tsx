import type { Task } from '@/types/records';

export function ReminderField(_: { task: Task }): null {
  return null;
}
