import { sampleRecords } from '@/debug/sampleData';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { openList } from '@/domain/lists/lists';
import { addTasks } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';
import { createRecordStore } from '@/store/records/createRecordStore';

import { startDevice } from '../support/device';
import { DAY } from '../support/faults';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function busyDevice(open = 300) {
  const device = await startDevice();
  await device.recordStore.merge(sampleRecords({ open, done: 200, seed: 5, now: device.now }));
  device.dispatch(finish, wholeTask(topOfToday(device)[0]));
  device.dispatch(addTasks, ['Tomorrow’s first thing'], '2027-01-07');
  device.dispatch(addTasks, ['Later this week'], '2027-01-09');
  await device.recordStore.keepGlimpse(device.now);
  return device;
}

function topOfToday({ data, now }) {
  const { due, stillAround } = openList(data.groups, 'today', now);
  return [...due, ...stillAround].slice(0, 10).map(({ id }) => id);
}

const screenOf = (device) => [topOfToday(device), device.data.totals, device.data.bloom[device.now.day] ?? 0];

function glimpse(device) {
  device.recordStore = createRecordStore(device.storage, () => device.now.day);
  return device.recordStore.glimpse();
}

test.each([0, 1, 2, 3, 4, 400])('%i days on, a glimpse shows the same top of Today as all the data', async (days) => {
  const device = await busyDevice();
  device.at += days * DAY;
  expect(await glimpse(device)).toBe(true);
  expect(device.data.groups.size).toBeLessThan(40);
  const glimpsed = screenOf(device);
  await device.recordStore.open();
  expect(openTasks(device.data.groups).length).toBeGreaterThanOrEqual(300);
  expect(screenOf(device)).toEqual(glimpsed);
});

test.each([
  [-1, false],
  [4, true],
  [5, false],
])('with too many upcoming tasks for it, a glimpse is used %i days on: %s', async (days, used) => {
  const device = await busyDevice(20);
  device.dispatch(addTasks, Array(12).fill('Next week'), '2027-01-11');
  await device.recordStore.keepGlimpse(device.now);
  device.at += days * DAY;
  expect(await glimpse(device)).toBe(used);
});

test('a glimpse that names no first day is passed over', async () => {
  const device = await busyDevice(20);
  const { from, before, ...rest } = await device.recordStore.readValue('glimpse');
  await device.recordStore.writeValue('glimpse', { ...rest, days: [from, before] });
  expect(await glimpse(device)).toBe(false);
});

test('a glimpse is not used after a later write', async () => {
  const device = await busyDevice(20);
  device.dispatch(addTasks, ['Later'], device.now.day);
  await device.recordStore.flush();
  expect(await glimpse(device)).toBe(false);
  expect(device.recordStore.store.getState().status).toBe('loading');
});

test('a tick on a glimpse is kept and paid once, and loses no other task', async () => {
  const device = await busyDevice();
  const { coins } = device.data.totals;
  const ids = [...device.data.groups.keys()];
  await glimpse(device);
  device.dispatch(finish, wholeTask(topOfToday(device)[0]));
  await device.recordStore.open();
  expect(device.data.totals.coins).toBe(coins + 5);
  await device.restart();
  expect(device.data.totals.coins).toBe(coins + 5);
  expect([...device.data.groups.keys()]).toEqual(expect.arrayContaining(ids));
});

test('a damaged glimpse costs nothing', async () => {
  const device = await busyDevice(20);
  const before = screenOf(device);
  await device.storage.setMany({ 'value/glimpse': '1:{"seq"' });
  expect(await glimpse(device)).toBe(false);
  await device.recordStore.open();
  expect(screenOf(device)).toEqual(before);
  expect(device.recordStore.store.getState().quarantined).toBe(false);
});

test('a glimpse never replaces data that is already open', async () => {
  const device = await busyDevice();
  const { data } = device;
  expect(await device.recordStore.glimpse()).toBe(false);
  expect(device.data).toBe(data);
});
