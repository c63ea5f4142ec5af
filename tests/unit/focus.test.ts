import { countdownText, endFocus, endsAt, newFocus, paused, remainingMs, resumed } from '@/domain/focus/focus';
import { linkableTasks, linkedTask } from '@/domain/focus/focusTasks';
import { addTasks } from '@/domain/tasks/tasks';
import { MINUTE } from '@/domain/time/calendar';

import { startDevice } from '../support/device';
import { DAILY, startUser } from '../support/routines';

async function focusing(minutes = 25, at?: string) {
  const device = await startDevice({ at });
  return { device, focus: newFocus(minutes, null, device.at) };
}

const earned = ({ data }) => ({ xp: data.totals.xp.blossom ?? 0, coins: data.totals.coins });

test.each([
  [25, 25, 5, 10, 'completed'],
  [25, 40, 5, 10, 'completed'],
  [10, 10, 2, 7, 'completed'],
  [60, 60, 12, 17, 'completed'],
  [25, 12, 2, 2, 'stopped'],
  [25, 24.99, 4, 4, 'stopped'],
  [25, 4.5, 0, 0, 'stopped'],
])('%d minutes planned and ended at minute %d pay %d XP and %d coins', async (planned, passed, xp, coins, state) => {
  const { device, focus } = await focusing(planned);
  device.at += passed * MINUTE;
  const [session] = device.dispatch(endFocus, focus);
  expect(session).toMatchObject({ state, actualMin: Math.min(planned, Math.floor(passed)) });
  await device.restart();
  expect(earned(device)).toEqual({ xp, coins });
  expect(device.data.bloom).toEqual({});
  expect(device.data.totals.fed.blossom ?? 0).toBe(0);
});

test('under a minute leaves no record', async () => {
  const { device, focus } = await focusing();
  device.at += MINUTE - 1;
  expect(device.dispatch(endFocus, focus)).toEqual([]);
});

test('a session pays once', async () => {
  const { device, focus } = await focusing();
  device.at += 40 * MINUTE;
  device.dispatch(endFocus, focus);
  await device.restart();
  expect(device.dispatch(endFocus, focus)).toEqual([]);
  expect(earned(device)).toEqual({ xp: 5, coins: 10 });
});

test('a session that ran out while the app was closed belongs to the day on which it did', async () => {
  const { device, focus } = await focusing(25, '2027-01-06T23:00:00Z');
  device.at = Date.parse('2027-01-09T08:00:00Z');
  const [session, reward] = device.dispatch(endFocus, focus);
  expect(session.endedAt).toBe(Date.parse('2027-01-06T23:25:00Z'));
  expect(reward.day).toBe('2027-01-06');
});

test('paused time does not count', () => {
  const resting = paused(newFocus(25, null, 0), 10 * MINUTE);
  expect(endsAt(resting)).toBeNull();
  expect(remainingMs(resting, 500 * MINUTE)).toBe(15 * MINUTE);
  expect(endsAt(resumed(resting, 500 * MINUTE))).toBe(515 * MINUTE);
});

test('a clock set back never adds time past the plan', () => {
  const focus = newFocus(25, null, 100 * MINUTE);
  expect(remainingMs(focus, 0)).toBe(25 * MINUTE);
  expect(endsAt(resumed(focus, 0))).toBe(25 * MINUTE);
});

test('the countdown shows 00:00 only at the very end', () => {
  expect([60 * MINUTE, 25 * MINUTE - 1000, 1, 0].map(countdownText)).toEqual(['60:00', '24:59', '00:01', '00:00']);
});

test('tasks to link come today first', async () => {
  const device = await startDevice();
  device.dispatch(addTasks, ['Café visit'], null, null);
  device.dispatch(addTasks, ['İlaç al'], '2027-01-07', null);
  device.dispatch(addTasks, ['Call (mum)'], '2027-01-06', null);
  const titles = linkableTasks(device.data.groups, device.now).map(({ title }) => title);
  expect(titles).toEqual(['Call (mum)', 'İlaç al', 'Café visit']);
});

test('a link follows a routine past a missed day, and never on to tomorrow’s once today’s is finished', async () => {
  const user = await startUser();
  user.add({ repeat: DAILY });
  const linked = user.openId();
  await user.goTo('01-08');
  expect(linkedTask(user.data.groups, linked, user.now).task.dueDate).toBe('2027-01-08');
  const todays = user.finish();
  expect([linked, todays].map((id) => linkedTask(user.data.groups, id, user.now))).toEqual([null, null]);
});
