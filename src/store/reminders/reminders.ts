import { Platform } from 'react-native';
import { create } from 'zustand';

import {
  MAX_REMINDERS,
  planReminders,
  snoozeByDefault,
  stillStands,
  type ScheduledReminder,
} from '@/domain/reminders/reminders';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { t } from '@/locales';
import { systemReminders } from '@/services/reminders/system';
import {
  reminderKey,
  type Permission,
  type ReminderEvent,
  type Reminders,
  type ReminderText,
} from '@/services/reminders/types';
import { currentContext, recordStore, dispatch } from '@/store/records/recordStore';
import { useFormat } from '@/store/ui/locale';
import { showToast } from '@/store/ui/toast';
import { refresher } from '@/utils/queue';

interface ReminderState {
  service: Reminders;
  /** Null until it has been read. */
  permission: Permission | null;
  exactAlarmsAllowed: boolean;
  /** The page that a tapped notification asks for, until the screens are there to open it. */
  opening: '/focus' | `/task/${string}` | null;
}

export const useReminderState = create<ReminderState>(() => ({
  service: systemReminders,
  permission: null,
  exactAlarmsAllowed: true,
  opening: null,
}));

export type DeliveryProblem = Exclude<Permission, 'granted'> | 'late';

/** Why a notification would not arrive, or not on time. */
export const useDeliveryProblem = (): DeliveryProblem | null =>
  useReminderState(({ permission, exactAlarmsAllowed }) => {
    if (permission !== 'granted') return permission;
    return exactAlarmsAllowed ? null : 'late';
  });

const ASKED = 'remindersAsked';

export async function readPermission(): Promise<Permission> {
  const { service } = useReminderState.getState();
  const [status, exactAlarmsAllowed] = await Promise.all([service.permissionStatus(), service.canScheduleExact()]);
  // Android says "denied" before it has ever asked.
  const neverAsked = Platform.OS === 'android' && status === 'denied' && !(await recordStore.readValue<boolean>(ASKED));
  const permission = neverAsked ? 'undetermined' : status;
  useReminderState.setState({ permission, exactAlarmsAllowed });
  return permission;
}

/** Shows the system's question, if it still has one to ask. */
export async function askPermission(): Promise<void> {
  await useReminderState.getState().service.requestPermission().catch(console.warn);
  await recordStore.writeValue(ASKED, true).catch(console.warn);
  await refreshReminders();
}

function wordsFor({ task, fireAt }: ScheduledReminder): ReminderText {
  const { title, dueTime, reminderOffsetMin, snoozedUntil } = task;
  if (fireAt === snoozedUntil) return { title, body: t('reminders.body.again') };
  if (!reminderOffsetMin || !dueTime) return { title, body: t('reminders.body.now') };
  const left = { time: useFormat.getState().time(dueTime), minutes: reminderOffsetMin };
  return { title, body: t(reminderOffsetMin === 60 ? 'reminders.body.inAnHour' : 'reminders.body.inMinutes', left) };
}

/** What this run of the app has scheduled, and how. A force-stopped Android app loses its alarms but still lists them. */
const sent = new Map<string, string>();

/** Makes what the system holds follow from the tasks. */
export const refreshReminders = refresher(async () => {
  const granted = (await readPermission()) === 'granted';
  const { service, exactAlarmsAllowed } = useReminderState.getState();
  const held = await service.held();
  const { data, now } = currentContext();

  const standing = held.filter(({ taskId, fireAt }) => stillStands(data.groups, taskId, fireAt, now));
  const room = MAX_REMINDERS - standing.filter(({ shown }) => !shown).length;
  const plan = granted ? planReminders(data.groups, now, room) : [];
  const wanted = new Map(
    plan.map((reminder) => [reminderKey({ taskId: reminder.task.id, fireAt: reminder.fireAt }), reminder]),
  );

  const pending = new Set(held.filter(({ shown }) => !shown).map(reminderKey));
  for (const key of sent.keys()) if (!pending.has(key)) sent.delete(key);

  // Cancelling comes first, to make room. One refusal must not cost the reminders after it.
  for (const item of held) {
    if (standing.includes(item) || wanted.has(reminderKey(item))) continue;
    await service.cancel(item.taskId, item.fireAt).catch(console.warn);
  }
  for (const [key, reminder] of wanted) {
    const text = wordsFor(reminder);
    // iOS keeps a reminder as a wall-clock time, so a new zone means scheduling it again.
    const how = JSON.stringify([text, exactAlarmsAllowed, now.zone]);
    if (sent.get(key) === how) continue;
    await service.schedule(reminder.task.id, reminder.fireAt, text).then(() => sent.set(key, how), console.warn);
  }
});

export function answerReminder(event: ReminderEvent): void {
  if (event.kind === 'done') dispatch((context) => finish(context, wholeTask(event.taskId)));
  if (event.kind === 'snooze') dispatch((context) => snoozeByDefault(context, event.taskId));
  if (event.kind === 'open') useReminderState.setState({ opening: `/task/${event.taskId}` });
  if (event.kind === 'openFocus') useReminderState.setState({ opening: '/focus' });
  if (event.kind === 'refused') showToast({ text: t('reminders.inApp', { ...event.text }) });
}
