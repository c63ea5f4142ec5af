import { Linking, Platform } from 'react-native';

import { t } from '@/locales';
import type { Instant } from '@/types/time';

import { BUTTONS, compose, TAP } from './channels';
import { COUNTDOWN_ID } from './countdown';
import {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  notifee,
  TriggerType,
  type NotifeeEvent,
  type NotifeeNotification,
} from './notifee';
import {
  reminderKey,
  type HeldReminder,
  type Permission,
  type Reminder,
  type ReminderEvent,
  type Reminders,
} from './types';

const FOCUS_END_ID = 'focusEnd';

/** An open app tells of the session's end by itself. */
const UNSEEN_WHILE_OPEN = { alert: false, badge: false, banner: false, list: false, sound: false };

function parseKey(id: string | undefined): Reminder | undefined {
  const [, fireAt, taskId] = id?.match(/^(\d+)@(.+)$/) ?? [];
  return taskId ? { taskId, fireAt: Number(fireAt) } : undefined;
}

function eventOf({ type, detail: { notification, pressAction } }: NotifeeEvent): ReminderEvent | undefined {
  const id = notification?.id;
  if (type === EventType.PRESS && (id === FOCUS_END_ID || id === COUNTDOWN_ID)) return { kind: 'openFocus' };
  const reminder = parseKey(id);
  if (!reminder) return undefined;
  if (type === EventType.DELIVERED) return { kind: 'delivered' };
  if (type === EventType.PRESS) return { kind: 'open', ...reminder };
  const kind = BUTTONS.find((button) => type === EventType.ACTION_PRESS && button === pressAction?.id);
  return kind && { kind, ...reminder };
}

async function permissionStatus(): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  const denied = authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked('reminders'));
  return denied ? 'denied' : 'granted';
}

const canScheduleExact = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

async function deliverAt(timestamp: Instant, notification: NotifeeNotification): Promise<void> {
  // Android drops an exact alarm without a word when it lacks the permission.
  const type = (await canScheduleExact())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type },
  });
}

async function held(): Promise<HeldReminder[]> {
  const [pending, displayed] = await Promise.all([
    notifee.getTriggerNotificationIds(),
    notifee.getDisplayedNotifications(),
  ]);
  const all = [...pending.map((id) => ({ id, shown: false })), ...displayed.map(({ id }) => ({ id, shown: true }))];
  return all.flatMap(({ id, shown }) => {
    const reminder = parseKey(id);
    return reminder ? { ...reminder, shown } : [];
  });
}

/** The phone's own local notifications. */
export const systemReminders: Reminders = {
  permissionStatus,
  canScheduleExact,
  held,

  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    return permissionStatus();
  },

  async schedule(taskId, fireAt, text) {
    const actions = BUTTONS.map((id) => ({ title: t(`reminders.buttons.${id}`), pressAction: { id } }));
    const notification = await compose('reminders', text, {
      id: reminderKey({ taskId, fireAt }),
      ios: { categoryId: 'reminders', sound: 'default' },
      android: { category: AndroidCategory.REMINDER, actions },
    });
    await deliverAt(fireAt, notification);
  },

  async cancel(taskId, fireAt) {
    const gone = fireAt === undefined ? (await held()).filter((item) => item.taskId === taskId) : [{ taskId, fireAt }];
    for (const reminder of gone) await notifee.cancelNotification(reminderKey(reminder));
  },

  async setFocusEnd(end) {
    await notifee.cancelNotification(FOCUS_END_ID);
    if (!end) return;
    const ios = { sound: 'default', foregroundPresentationOptions: UNSEEN_WHILE_OPEN };
    await deliverAt(end.at, await compose('focusEnd', end.text, { id: FOCUS_END_ID, ios }));
  },

  listen(listener) {
    async function pass(native: NotifeeEvent): Promise<void> {
      const event = eventOf(native);
      if (event) await listener(event);
    }
    notifee.onBackgroundEvent(pass);
    notifee.onForegroundEvent((event) => void pass(event));
    // iOS holds back the tap that launched the app until someone listens. Android has to be asked for it.
    if (Platform.OS !== 'android') return;
    // Its answer is also the press of a button, which arrives as an event of its own, or, with no action named, an old
    // tap that is replayed when the app is opened from Recents.
    notifee
      .getInitialNotification()
      .then(
        (detail) => (detail?.pressAction?.id === TAP ? pass({ type: EventType.PRESS, detail }) : undefined),
        console.warn,
      );
  },

  openSettings(page) {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return page === 'alarms' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings();
  },
};
