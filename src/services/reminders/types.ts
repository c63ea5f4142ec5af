import type { Instant } from '@/types/time';

export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReminderText {
  title: string;
  body: string;
}

export interface Reminder {
  taskId: string;
  fireAt: Instant;
}

export interface HeldReminder extends Reminder {
  /** It has rung, and is still among the system's notifications. */
  shown: boolean;
}

export type ReminderEvent =
  | ({ kind: 'open' | 'done' | 'snooze' } & Reminder)
  | { kind: 'openFocus' | 'delivered' }
  | { kind: 'refused'; text: ReminderText };

export type ReminderListener = (event: ReminderEvent) => Promise<void>;

export interface Reminders {
  requestPermission(): Promise<Permission>;
  permissionStatus(): Promise<Permission>;
  /** A routine has several. One for the same task and time replaces the last. */
  schedule(taskId: string, fireAt: Instant, text: ReminderText): Promise<void>;
  /** Takes back all of a task's reminders, shown ones too, or the one at `fireAt`. */
  cancel(taskId: string, fireAt?: Instant): Promise<void>;
  held(): Promise<HeldReminder[]>;
  /** False while the system may deliver late, as Android does without its alarm permission. */
  canScheduleExact(): Promise<boolean>;
  /** The notice at the end of the running focus session. Null takes it back. */
  setFocusEnd(end: { at: Instant; text: ReminderText } | null): Promise<void>;
  /** Called once, at the start. The system waits for the listener before it lets the app sleep. */
  listen(listener: ReminderListener): void;
  /** Absent where the app cannot link to them. */
  openSettings?(page: 'notifications' | 'alarms'): Promise<void>;
}

export const reminderKey = ({ taskId, fireAt }: Reminder): string => `${fireAt}@${taskId}`;
