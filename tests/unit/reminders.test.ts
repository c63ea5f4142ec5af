import { Platform } from 'react-native';

import { finish, wholeTask } from '@/domain/tasks/finishing';
import { changeTask, discardTask } from '@/domain/tasks/tasks';
import { shiftDay } from '@/domain/time/calendar';

import { coldStart, newPhone, openApp, settle, setTime, START } from '../support/launch';
import { phone } from '../support/phone';

const android = Platform.OS === 'android';
const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];
const AT_NOON = { dueTime: '12:00', reminderOffsetMin: 0 };

const triggers = () => [...phone.triggers.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
const times = () => triggers().map(({ trigger }) => new Date(trigger.timestamp).toISOString().slice(5, 16));

/** The soonest reminder rings. */
function ring() {
  const [{ notification, trigger }] = triggers();
  jest.setSystemTime(trigger.timestamp);
  phone.triggers.delete(notification.id);
  phone.displayed.set(notification.id, notification);
  return notification.id;
}

let app;
let warn;
beforeEach(async () => {
  newPhone();
  // A refusal by notifee's validators would show here.
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  app = await openApp();
});
afterEach(() => {
  const { calls } = warn.mock;
  warn.mockRestore();
  expect(calls).toEqual([]);
});

test('of 100 reminders the soonest 48 pass notifee’s validators, and the rest move up', async () => {
  const ids = Array.from({ length: 100 }, (_, n) =>
    app.add(`Task ${n}`, { ...AT_NOON, dueDate: shiftDay('2027-01-06', n), reminderOffsetMin: [0, 10, 30, 60][n % 4] }),
  );
  const titles = () => triggers().map(({ notification }) => notification.title);
  const from = (first) => Array.from({ length: 48 }, (_, n) => `Task ${first + n}`);
  await app.refresh();
  expect(titles()).toEqual(from(0));
  expect(times().slice(0, 4)).toEqual(['01-06T11:00', '01-07T10:50', '01-08T10:30', '01-09T10:00']);
  expect(triggers()[1].notification.body).toBe('Coming up at 12:00, in 10 minutes.');

  app.dispatch(finish, wholeTask(ids[0]));
  app.dispatch(discardTask, ids[1]);
  await app.refresh();
  expect(titles()).toEqual(from(2));

  await coldStart().notify(DELIVERED, ring());
  expect(titles()).toEqual(from(3));
  expect(phone.displayed.size).toBe(1);
});

test('only what changed is scheduled again, but a new start renews everything', async () => {
  const [renamed] = [app.add('One', AT_NOON), app.add('Two', { ...AT_NOON, dueTime: '13:00' })];
  await app.refresh();
  const [, before] = triggers();
  app.dispatch(changeTask, renamed, { title: 'First' });
  await app.refresh();
  expect(triggers()[0].notification.title).toBe('First');
  expect(triggers()[1]).toBe(before);

  await (await openApp()).refresh();
  expect(triggers()[1]).not.toBe(before);
  expect(triggers()[1]).toEqual(before);
});

test('reminders follow the time zone and the language', async () => {
  app.add('Call', AT_NOON);
  await app.refresh();
  const { i18n } = jest.requireActual('@/locales');
  i18n.addResourceBundle('tr', 'translation', {
    reminders: { body: { now: 'Acele yok.' }, buttons: { done: 'Bitti' } },
  });
  await i18n.changeLanguage('tr');
  phone.zone = 'America/New_York';
  await app.refresh();
  expect(times()).toEqual(['01-06T17:00']);
  const [{ notification }] = triggers();
  expect(notification.body).toBe('Acele yok.');
  expect((android ? notification.android : phone.categories[0]).actions[0].title).toBe('Bitti');
});

test('nothing is asked until first use, nothing is scheduled while denied, and allowing later fills it', async () => {
  Object.assign(phone, { authorization: android ? 0 : -1, answer: 0 });
  app.add('Call', AT_NOON);
  await app.refresh();
  expect([phone.asked, app.useReminderState.getState().permission]).toEqual([0, 'undetermined']);
  await app.askPermission();
  expect([times(), app.useReminderState.getState().permission]).toEqual([[], 'denied']);
  phone.authorization = 1;
  await app.refresh();
  expect(times()).toEqual(['01-06T11:00']);
});

test('the in-memory version records the same plan', async () => {
  const service = jest.requireActual('@/services/reminders/memory').createMemoryReminders();
  app.useReminderState.setState({ service });
  const id = app.add('Stretch', { ...AT_NOON, repeat: { kind: 'daily' } });
  await app.askPermission();
  expect(service.items.size).toBe(48);
  expect([...service.items.values()][0]).toMatchObject({ taskId: `${id}_2027-01-06`, fireAt: START + 2 * 3_600_000 });
  await service.cancel(`${id}_2027-01-06`);
  expect(service.items.size).toBe(47);
});

test('a title stays text', async () => {
  app.add('<b>Tea</b> & {{time}} $t(common.back)', AT_NOON);
  await app.refresh();
  const start = android ? '&lt;b&gt;Tea&lt;/b&gt; &amp;' : '<b>Tea</b> &';
  expect(triggers()[0].notification.title).toBe(`${start} {{time}} $t(common.back)`);
});

test('a reminder that is late is left to ring, and a shown one goes when its task is finished', async () => {
  const id = app.add('Call', AT_NOON);
  await app.refresh();
  setTime('2027-01-06T12:05:00+01:00');
  await app.refresh();
  expect(times()).toEqual(['01-06T11:00']);
  ring();
  app.dispatch(finish, wholeTask(id));
  await app.refresh();
  expect(phone.displayed.size).toBe(0);
});

describe('with the app closed', () => {
  let id;
  let rung;
  beforeEach(async () => {
    id = `${app.add('Stretch', { ...AT_NOON, repeat: { kind: 'daily' } })}_2027-01-06`;
    app.setSetting('defaultSnooze', 'evening');
    await app.refresh();
    rung = ring();
  });

  test('Done finishes the task, pays once, and leaves the next days’ reminders', async () => {
    await coldStart().notify(ACTION_PRESS, rung, 'done');
    await coldStart().notify(ACTION_PRESS, rung, 'done');
    app = await openApp();
    expect(app.view(id).finish).toMatchObject({ day: '2027-01-06' });
    expect(app.data.totals.coins).toBe(5);
    expect([phone.displayed.size, phone.triggers.size, times()[0]]).toEqual([0, 48, '01-07T11:00']);
    expect([...phone.triggers.keys()].filter((key) => key.includes(id))).toEqual([]);
  });

  test('Done on yesterday’s reminder closes yesterday’s, and today’s stays open', async () => {
    setTime('2027-01-07T09:00:00+01:00');
    await coldStart().notify(ACTION_PRESS, rung, 'done');
    app = await openApp();
    expect([app.open().map(({ task }) => task.dueDate), app.data.totals.coins]).toEqual([['2027-01-07'], 5]);
  });

  test('Done on a reminder with no date in its id, as the first release left them, closes that day and no other', async () => {
    const undated = rung.replace('_2027-01-06', '');
    for (let press = 0; press < 2; press++) await coldStart().notify(ACTION_PRESS, undated, 'done');
    app = await openApp();
    expect([app.open().map(({ task }) => task.dueDate), app.data.totals.coins]).toEqual([['2027-01-07'], 5]);
  });

  test('Snooze takes the default snooze and rings again at its end', async () => {
    await coldStart().notify(ACTION_PRESS, rung, 'snooze');
    app = await openApp();
    expect(app.view(id).task.snoozedUntil).toBe(Date.parse('2027-01-06T18:00:00+01:00'));
    expect([phone.displayed.size, times()[0]]).toEqual([0, '01-06T17:00']);
  });

  test('a tap asks for the task’s page', async () => {
    if (android) phone.launchedBy = { notification: { id: rung }, pressAction: { id: 'default' } };
    app = coldStart();
    await (android ? settle() : app.notify(PRESS, rung));
    expect(app.useReminderState.getState().opening).toBe(`/task/${id}`);
  });
});

if (android) {
  test('without the alarm permission reminders are inexact instead of dropped, and exact once it is given', async () => {
    phone.exactAlarms = false;
    app.add('Call', AT_NOON);
    await app.refresh();
    expect(triggers()[0].trigger.alarmManager).toEqual({ type: 1 });
    expect(app.useReminderState.getState().exactAlarmsAllowed).toBe(false);
    phone.exactAlarms = true;
    await app.refresh();
    expect(triggers()[0].trigger.alarmManager).toEqual({ type: 3 });
  });

  test('a blocked channel counts as denied', async () => {
    app.add('Call', AT_NOON);
    await app.askPermission();
    phone.channels.get('reminders').blocked = true;
    expect(await app.readPermission()).toBe('denied');
  });
}

test('a start with no screen plans from every task', async () => {
  const id = app.add('Now', AT_NOON);
  app.add('Next month', { ...AT_NOON, dueDate: '2027-02-06' });
  await app.refresh();
  const rung = ring();

  app = coldStart();
  await app.notify(ACTION_PRESS, rung, 'done');
  await settle();
  expect(app.view(id).finish).not.toBeNull();
  expect(triggers().map(({ notification }) => notification.title)).toEqual(['Next month']);
});
