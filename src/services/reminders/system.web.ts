import { MINUTE } from '@/domain/time/calendar';

import { createMemoryReminders } from './memory';
import type { Permission, ReminderEvent, ReminderListener, Reminders, ReminderText } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

const memory = createMemoryReminders();
let listener: ReminderListener | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

const permission = (): Permission =>
  typeof Notification === 'undefined' ? 'unavailable' : PERMISSIONS[Notification.permission];

/** The tag keeps two open tabs from showing it twice. */
function show(tag: string, text: ReminderText, onClick: ReminderEvent): void {
  if (permission() !== 'granted') return;
  try {
    const notification = new Notification(text.title, { body: text.body, tag });
    notification.onclick = () => {
      window.focus();
      notification.close();
      void listener?.(onClick);
    };
  } catch {
    // Phones' browsers grant the permission and then show notifications only from a service worker.
    void listener?.({ kind: 'refused', text });
  }
}

function ringWhatIsDue(): void {
  for (const [key, { taskId, fireAt, text }] of memory.items) {
    if (fireAt > Date.now()) continue;
    memory.items.delete(key);
    show(key, text, { kind: 'open', taskId, fireAt });
    void listener?.({ kind: 'delivered' });
  }
  if (memory.focusEnd && memory.focusEnd.at <= Date.now()) {
    if (document.hidden) show('focus', memory.focusEnd.text, { kind: 'openFocus' });
    memory.focusEnd = null;
  }
  wait();
}

/** Timers stand still while a laptop sleeps, so no wait is longer than a minute. */
function wait(): void {
  clearTimeout(timer);
  const next = Math.min(memory.focusEnd?.at ?? Infinity, ...[...memory.items.values()].map(({ fireAt }) => fireAt));
  if (next < Infinity) timer = setTimeout(ringWhatIsDue, Math.min(next - Date.now(), MINUTE));
}

/** The browser's notifications, for as long as the page is open. */
export const systemReminders: Reminders = {
  permissionStatus: async () => permission(),
  async requestPermission() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },
  schedule: (taskId, fireAt, text) => memory.schedule(taskId, fireAt, text).then(wait),
  setFocusEnd: (end) => memory.setFocusEnd(end).then(wait),
  cancel: memory.cancel,
  held: memory.held,
  canScheduleExact: memory.canScheduleExact,
  listen(next) {
    listener = next;
  },
};
