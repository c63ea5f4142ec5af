import { Platform } from 'react-native';

import { LIGHT } from '@/constants/theme';
import { i18n, t } from '@/locales';

import { AndroidImportance, notifee, type NotifeeNotification } from './notifee';
import type { ReminderText } from './types';

export type Channel = 'reminders' | 'focusTimer' | 'focusEnd';

export const BUTTONS = ['done', 'snooze'] as const;
/** notifee opens the app for the action of this name alone. */
export const TAP = 'default';

let namedIn: string | undefined;

/** Android's channels and iOS's buttons are registered ahead, and again when their words change. */
async function register(): Promise<void> {
  const { language } = i18n;
  if (namedIn === language) return;
  const channel = (id: Channel): { id: Channel; name: string } => ({ id, name: t(`reminders.channels.${id}`) });
  await notifee.createChannels([
    { ...channel('reminders'), importance: AndroidImportance.HIGH, sound: 'default' },
    { ...channel('focusEnd'), importance: AndroidImportance.DEFAULT, sound: 'default' },
    // Silent by having no sound. A lower importance would keep it off the lock screen.
    { ...channel('focusTimer'), importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
  ]);
  await notifee.setNotificationCategories([
    { id: 'reminders', actions: BUTTONS.map((id) => ({ id, title: t(`reminders.buttons.${id}`) })) },
  ]);
  namedIn = language;
}

/** Android reads a notification's words as HTML. */
const asText = (text: string): string =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;') : text;

/** A notification in the app's look, on a channel that is sure to exist. A tap on it opens the app. */
export async function compose(
  channelId: Channel,
  text: ReminderText,
  { android, ...rest }: NotifeeNotification,
): Promise<NotifeeNotification> {
  await register();
  return {
    ...rest,
    title: asText(text.title),
    body: asText(text.body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: LIGHT.accent,
      pressAction: { id: TAP },
      ...android,
    },
  };
}
