// The only import of notifee, which is archived. Its fork, react-native-notify-kit, has the same API.
import * as library from '@notifee/react-native';

export const { default: notifee, AlarmType, AndroidCategory, AndroidImportance, AndroidNotificationSetting } = library;
export const { AuthorizationStatus, EventType, TriggerType } = library;

export type NotifeeEvent = library.Event;
export type NotifeeNotification = library.Notification;
