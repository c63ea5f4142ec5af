import type { Task } from '@/types/records';

export function ReminderMark(_: { task: Task }): null {
  return null;
}
