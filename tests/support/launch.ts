/* eslint-disable @typescript-eslint/no-require-imports -- each start needs its own copies of the modules */
import { memoryStorage } from './device';
import { phone, resetPhone } from './phone';

export const START = Date.parse('2027-01-06T10:00:00+01:00');

/** A phone with nothing stored, in Berlin at `START`. Only the date is faked, so timers and promises run as usual. */
export function newPhone() {
  resetPhone();
  Object.assign(phone, { storage: memoryStorage(), zone: 'Europe/Berlin', files: new Set() });
  const real = ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'setTimeout', 'clearTimeout'];
  jest.useFakeTimers({ now: START, doNotFake: real });
}

export const setTime = (time: string) => jest.setSystemTime(Date.parse(time));

/** Lets work that nobody awaits come to its end. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

/** A new JavaScript runtime that has run the entry file, with no screen and no data loaded. */
export function coldStart() {
  jest.resetModules();
  jest.doMock('expo-router/entry', () => ({}));
  jest.doMock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => phone.storage }));
  jest.doMock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: phone.zone, uses24hourClock: true }],
    getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
  }));
  jest.doMock('expo-asset', () => ({
    Asset: { fromModule: () => ({ hash: 'portrait', downloadAsync: async () => ({ localUri: 'file:///app/a.png' }) }) },
  }));
  jest.doMock('expo-file-system', () => ({
    File: function (...parts) {
      const uri = parts.join('');
      const create = () => phone.files.add(uri);
      return {
        uri,
        size: 1,
        exists: phone.files.has(uri),
        create,
        write() {},
        copy: async (to) => phone.files.add(to.uri),
      };
    },
    Directory: function () {},
    Paths: {
      cache: {
        toString: () => 'cache/',
        list: () =>
          [...phone.files].map((uri) => ({ name: uri.replace('cache/', ''), delete: () => phone.files.delete(uri) })),
      },
    },
  }));

  const { AppRegistry, AppState, DeviceEventEmitter, Platform } = require('react-native');
  const headless = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => (headless[name] = task));
  AppState.currentState = 'background';
  require('../../index');

  const { recordStore, dispatch, currentContext, setSetting } = require('@/store/records/recordStore');
  const { addTasks, changeTask } = require('@/domain/tasks/tasks');
  const { openTasks, taskView } = require('@/domain/tasks/taskView');
  const app = {
    recordStore,
    setSetting,
    AppState,
    get data() {
      return currentContext().data;
    },
    view: (id) => taskView(app.data.groups, id),
    open: () => openTasks(app.data.groups, currentContext().now),
    /** Runs a rule of `domain/` and commits it. */
    dispatch: (rule, ...args) => dispatch((context) => rule(context, ...args)),
    add(title, changes = {}) {
      const [{ id }] = app.dispatch(addTasks, [title], currentContext().now.day, null);
      app.dispatch(changeTask, id, changes);
      return id;
    },
    /** What the mounted hooks do after a change. */
    async refresh() {
      await recordStore.flush();
      await app.refreshWidgets();
      await app.refreshReminders();
      await app.refreshFocus();
      await settle();
    },
    /** Hands over a notification's event as the system does while the app has no screen. */
    async notify(type, id, button = 'default') {
      const event = { type, detail: { notification: { id }, pressAction: { id: button } } };
      if (Platform.OS === 'android') return headless['app.notifee.notification-event']()(event);
      DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
      await settle();
    },
    async widgetEvent(event) {
      await headless.RNWidgetBackgroundTask()(event);
      await settle();
    },
  };
  return Object.assign(app, require('@/store/reminders/reminders'), require('@/widgets/refresh'));
}

/** The app as a user opens it. */
export async function openApp() {
  const app = coldStart();
  app.AppState.currentState = 'active';
  await require('@/store/ui/locale').loadApp();
  return app;
}
