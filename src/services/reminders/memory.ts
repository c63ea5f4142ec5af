import type { Instant } from '@/types/time';

import { reminderKey, type HeldReminder, type Permission, type Reminders, type ReminderText } from './types';

export interface MemoryReminders extends Reminders {
  items: Map<string, HeldReminder & { text: ReminderText }>;
  focusEnd: { at: Instant; text: ReminderText } | null;
  permission: Permission;
}

/** Records what is scheduled and rings nothing. `answer` is what the user says when asked. */
export function createMemoryReminders(answer: Permission = 'granted'): MemoryReminders {
  const memory: MemoryReminders = {
    items: new Map(),
    focusEnd: null,
    permission: 'undetermined',
    requestPermission: async () => (memory.permission = answer),
    permissionStatus: async () => memory.permission,
    canScheduleExact: async () => true,
    held: async () => [...memory.items.values()],
    async schedule(taskId, fireAt, text) {
      memory.items.set(reminderKey({ taskId, fireAt }), { taskId, fireAt, text, shown: false });
    },
    async cancel(taskId, fireAt) {
      for (const [key, item] of memory.items) {
        if (item.taskId === taskId && item.fireAt === (fireAt ?? item.fireAt)) memory.items.delete(key);
      }
    },
    async setFocusEnd(end) {
      memory.focusEnd = end;
    },
    listen() {},
  };
  return memory;
}
