import { Platform } from 'react-native';

import { newFocus, paused, resumed } from '@/domain/focus/focus';
import { MINUTE } from '@/domain/time/calendar';

import { newPhone, openApp, START } from '../support/launch';
import { phone } from '../support/phone';

const android = Platform.OS === 'android';
const minute = (n) => START + n * MINUTE;

/** The timer on the lock screen, in the same terms for both platforms. */
function timers() {
  if (!android) {
    return phone.activities.map(({ props, staleDate }) => ({ ...JSON.parse(props).focus, endsAt: staleDate }));
  }
  return [...phone.displayed.values()]
    .filter(({ android }) => android.ongoing)
    .map(({ title, body, android }) => ({
      title,
      body,
      endsAt: android.showChronometer ? android.timestamp : undefined,
    }));
}
const toast = () => phone.triggers.get('focusEnd')?.trigger.timestamp;

let app;
async function change(atMinute, next) {
  jest.setSystemTime(minute(atMinute));
  app.recordStore.commit([], { focus: next(app.recordStore.store.getState().device.focus, Date.now()) });
  await app.refresh();
}
const start = (taskId = null) => change(0, () => newFocus(25, taskId, START));

beforeEach(async () => {
  newPhone();
  app = await openApp();
});

test('the timer and its end notification follow start, pause, resume, relaunch and stop', async () => {
  await start(app.add('Write the letter'));
  expect(timers()).toMatchObject([{ title: 'Write the letter', endsAt: minute(25) }]);
  expect(toast()).toBe(minute(25));
  if (android) {
    const { android } = phone.displayed.get('focusTimer');
    expect(android).toMatchObject({
      chronometerDirection: 'down',
      timeoutAfter: 25 * MINUTE,
      asForegroundService: false,
    });
  }

  await change(10, paused);
  expect(timers()).toMatchObject([{ body: 'Paused with 15:00 left. Take your time.', endsAt: undefined }]);
  expect(toast()).toBeUndefined();

  await change(20, resumed);
  app = await openApp();
  await app.refresh();
  expect(timers()).toMatchObject([{ title: 'Write the letter', endsAt: minute(35) }]);
  expect(toast()).toBe(minute(35));

  await change(22, () => null);
  expect([timers(), toast()]).toEqual([[], undefined]);
});

test('a relaunch after the end takes the timer away', async () => {
  await start();
  jest.setSystemTime(minute(40));
  await (await openApp()).refresh();
  expect([timers(), toast()]).toEqual([[], undefined]);
});

test('a session that ends in the background keeps its notification until the user is back', async () => {
  await start();
  app.AppState.currentState = 'background';
  await change(25, () => null);
  expect(toast()).toBe(minute(25));
  app.AppState.currentState = 'active';
  await app.refresh();
  expect([timers(), toast()]).toEqual([[], undefined]);
});

test('the first session asks for the permission once, and a relaunch never does', async () => {
  Object.assign(phone, { authorization: android ? 0 : -1 });
  await change(1, () => newFocus(25, null, START));
  expect(phone.asked).toBe(0);
  await change(2, (_, at) => newFocus(25, null, at));
  expect([phone.asked, toast()]).toEqual([1, minute(27)]);
});

test('a tap on the end notification asks for the Focus tab', async () => {
  await app.notify(1, 'focusEnd');
  expect(app.useReminderState.getState().opening).toBe('/focus');
});

if (!android) {
  test('with live activities off the notification still comes, and the activity starts once they are on', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.activitiesEnabled = false;
    await start();
    expect([timers(), toast()]).toEqual([[], minute(25)]);
    phone.activitiesEnabled = true;
    await app.refresh();
    expect(phone.activities).toMatchObject([{ url: 'gentledolist:///focus' }]);
    warn.mockRestore();
  });
}
