import { Platform } from 'react-native';
import { create } from 'zustand';

import { finish, wholeTask } from '@/domain/finishing';
import { MAX_REMINDERS, planReminders, snoozeByDefault, stillStands, type Ring } from '@/domain/reminders';
import { t } from '@/locales';
import { systemReminders } from '@/services/reminders/system';
import {
  reminderKey,
  type Permission,
  type ReminderEvent,
  type Reminders,
  type ReminderText,
} from '@/services/reminders/types';

import { currentContext, engine, perform } from './app';
import { useFormat } from './locale';
import { showNotice } from './notice';
import { refresher } from './queue';

interface ReminderState {
  service: Reminders;
  /** Null until it has been read. */
  permission: Permission | null;
  punctual: boolean;
  /** The page that a tapped notification asks for, until the screens are there to open it. */
  opening: '/focus' | `/task/${string}` | null;
}

export const useReminderState = create<ReminderState>(() => ({
  service: systemReminders,
  permission: null,
  punctual: true,
  opening: null,
}));

const ASKED = 'remindersAsked';

export async function readPermission(): Promise<Permission> {
  const { service } = useReminderState.getState();
  const [status, punctual] = await Promise.all([service.permissionStatus(), service.isPunctual()]);
  // Android says "denied" before it has ever asked.
  const neverAsked = Platform.OS === 'android' && status === 'denied' && !(await engine.readValue<boolean>(ASKED));
  const permission = neverAsked ? 'undetermined' : status;
  useReminderState.setState({ permission, punctual });
  return permission;
}

/** Shows the system's question, if it still has one to ask. */
export async function askPermission(): Promise<void> {
  await useReminderState.getState().service.requestPermission().catch(console.warn);
  await engine.writeValue(ASKED, true).catch(console.warn);
  await refreshReminders();
}

function wordsFor({ task, fireAt }: Ring): ReminderText {
  const { title, dueTime, reminderOffsetMin, snoozedUntil } = task;
  if (fireAt === snoozedUntil) return { title, body: t('reminders.body.again') };
  if (!reminderOffsetMin || !dueTime) return { title, body: t('reminders.body.now') };
  return { title, body: t('reminders.body.soon', { time: useFormat.getState().time(dueTime) }) };
}

/** What this run of the app has scheduled, and how. A force-stopped Android app loses its alarms but still lists them. */
const sent = new Map<string, string>();

/** Makes what the system holds follow from the tasks. */
export const refreshReminders = refresher(async () => {
  const granted = (await readPermission()) === 'granted';
  const { service, punctual } = useReminderState.getState();
  const held = await service.held();
  const { data, now } = currentContext();

  const standing = held.filter(({ taskId, fireAt }) => stillStands(data.groups, taskId, fireAt, now));
  const room = MAX_REMINDERS - standing.filter(({ shown }) => !shown).length;
  const plan = granted ? planReminders(data.groups, now, room) : [];
  const wanted = new Map(plan.map((ring) => [reminderKey({ taskId: ring.task.id, fireAt: ring.fireAt }), ring]));

  const pending = new Set(held.filter(({ shown }) => !shown).map(reminderKey));
  for (const key of sent.keys()) if (!pending.has(key)) sent.delete(key);

  // Cancelling comes first, to make room. One refusal must not cost the reminders after it.
  for (const item of held) {
    if (standing.includes(item) || wanted.has(reminderKey(item))) continue;
    await service.cancel(item.taskId, item.fireAt).catch(console.warn);
  }
  for (const [key, ring] of wanted) {
    const text = wordsFor(ring);
    // iOS keeps a reminder as a wall-clock time, so a new zone means scheduling it again.
    const how = JSON.stringify([text, punctual, now.zone]);
    if (sent.get(key) === how) continue;
    await service.schedule(ring.task.id, ring.fireAt, text).then(() => sent.set(key, how), console.warn);
  }
});

export function answerReminder(event: ReminderEvent): void {
  if (event.kind === 'done') perform((context) => finish(context, wholeTask(event.taskId)));
  if (event.kind === 'snooze') perform((context) => snoozeByDefault(context, event.taskId));
  if (event.kind === 'open') useReminderState.setState({ opening: `/task/${event.taskId}` });
  if (event.kind === 'openFocus') useReminderState.setState({ opening: '/focus' });
  if (event.kind === 'refused') showNotice({ text: t('reminders.inApp', { ...event.text }) });
}
