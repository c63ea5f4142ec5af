import { Platform } from 'react-native';
import { create } from 'zustand';

import {
  countWithReminders,
  MAX_REMINDERS,
  planReminders,
  type ScheduledReminder,
  snoozeByDefault,
  stillStands,
} from '@/domain/reminders/reminders';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { idAsShown } from '@/domain/tasks/taskView';
import { momentOf } from '@/domain/time/calendar';
import { t } from '@/locales';
import { systemReminders } from '@/services/reminders/system';
import {
  type Permission,
  type Reminder,
  type ReminderEvent,
  reminderKey,
  type Reminders,
  type ReminderText,
} from '@/services/reminders/types';
import { currentContext, dispatch, recordStore } from '@/store/records/recordStore';
import { useFormat } from '@/store/ui/locale';
import { showToast } from '@/store/ui/toast';
import { refresher } from '@/utils/queue';

interface ReminderState {
  service: Reminders;
  /** Null until it has been read. */
  permission: Permission | null;
  exactAlarmsAllowed: boolean;
  /** How many tasks have a reminder that cannot ring, for want of the permission. */
  silent: number;
  /** The page that a tapped notification asks for, until the screens are there to open it. */
  opening: '/focus' | `/task/${string}` | null;
}

export const useReminderState = create<ReminderState>(() => ({
  service: systemReminders,
  permission: null,
  exactAlarmsAllowed: true,
  silent: 0,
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

function wordsFor({ task, fireAt, isNudge }: ScheduledReminder): ReminderText {
  const { title, dueTime, reminderOffsetMin, snoozedUntil } = task;
  if (isNudge) return { title, body: t('reminders.body.nudge') };
  if (fireAt === snoozedUntil) return { title, body: t('reminders.body.again') };
  if (!reminderOffsetMin || !dueTime) return { title, body: t('reminders.body.now') };
  const left = { time: useFormat.getState().time(dueTime), minutes: reminderOffsetMin };
  return { title, body: t(reminderOffsetMin === 60 ? 'reminders.body.inAnHour' : 'reminders.body.inMinutes', left) };
}

function noteSilent(silent: number): void {
  useReminderState.setState({ silent });
  if (silent < recordStore.store.getState().device.silentRemindersSeen) {
    recordStore.commit([], { silentRemindersSeen: silent });
  }
}

/** The user has been told that these reminders cannot ring, so Today says so again only when there are more. */
export function acknowledgeSilent(): void {
  const { data, now } = currentContext();
  recordStore.commit([], { silentRemindersSeen: countWithReminders(data.groups, now) });
}

/** What this run of the app has scheduled, and how. A force-stopped Android app loses its alarms but still lists them. */
const sent = new Map<string, string>();

/** Makes what the system holds follow from the tasks. */
export const refreshReminders = refresher(async () => {
  const granted = (await readPermission()) === 'granted';
  const { service, exactAlarmsAllowed } = useReminderState.getState();
  const held = await service.held();
  const { data, now } = currentContext();

  noteSilent(granted ? 0 : countWithReminders(data.groups, now));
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

async function pressButton(button: 'done' | 'snooze', { taskId, fireAt }: Reminder): Promise<void> {
  await recordStore.loadTasks([taskId]);
  dispatch((context) => {
    const id = idAsShown(context.data.groups, taskId, momentOf(fireAt, context.now));
    if (id === null) return [];
    return button === 'done' ? finish(context, wholeTask(id)) : snoozeByDefault(context, id);
  });
}

export async function answerReminder(event: ReminderEvent): Promise<void> {
  if (event.kind === 'done' || event.kind === 'snooze') await pressButton(event.kind, event);
  if (event.kind === 'open') useReminderState.setState({ opening: `/task/${event.taskId}` });
  if (event.kind === 'openFocus') useReminderState.setState({ opening: '/focus' });
  if (event.kind === 'refused') showToast({ text: t('reminders.inApp', { ...event.text }) });
}
