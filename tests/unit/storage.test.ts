import { encode } from '@/db/encoding';
import { sampleRecords } from '@/debug/sampleData';
import { finishedList } from '@/domain/lists/lists';
import { copyIdOf } from '@/domain/routines/chains';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { addTasks } from '@/domain/tasks/tasks';
import { yieldToUi } from '@/utils/yielding';

import { memoryStorage, startDevice } from '../support/device';
import { DAY, faultyStorage, refuse, restartOn } from '../support/faults';

const stateOf = (device) => device.recordStore.store.getState();
const add = (device, title) => device.dispatch(addTasks, [title], device.now.day, null)[0];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function deviceWithHistory(days, perDay) {
  const device = await startDevice();
  const ids = [];
  for (let day = 0; day < days; day++) {
    const titles = Array.from({ length: perDay }, (_, index) => `Task ${day}.${index}`);
    for (const { id } of device.dispatch(addTasks, titles, device.now.day, null)) {
      device.dispatch(finish, wholeTask(id));
      ids.push(id);
    }
    device.at += DAY;
  }
  await device.recordStore.flush();
  await device.recordStore.archive();
  await device.restart();
  return { device, ids };
}

test('a start reads no history, and still has its totals', async () => {
  const { device } = await deviceWithHistory(5, 50);
  // Only the finds, which wait until they are unwrapped.
  expect([...device.data.groups.keys()].filter((id) => !id.startsWith('find:'))).toEqual([]);
  expect(device.data.totals).toMatchObject({ coins: 1250, xp: { blossom: 2500 }, fed: { blossom: 250 } });
});

test('history is read in whole days, the latest first', async () => {
  const { device } = await deviceWithHistory(5, 50);
  await device.recordStore.loadHistory(60);
  expect(device.recordStore.store.getState()).toMatchObject({ historyFrom: '2027-01-09', hasOlder: true });
  expect(finishedList(device.data.groups, '')).toHaveLength(100);
  await device.recordStore.loadHistory(1000);
  expect(device.recordStore.store.getState().hasOlder).toBe(false);
  expect(finishedList(device.data.groups, '')).toHaveLength(250);
});

test('a task in the past can be found and reopened, and is counted once', async () => {
  const { device, ids } = await deviceWithHistory(3, 2);
  await device.recordStore.loadTasks([ids[0]]);
  device.dispatch(reopen, wholeTask(ids[0]));
  await device.restart();
  await device.recordStore.loadHistory(1000);
  expect(device.data.totals.coins).toBe(25);
  expect(finishedList(device.data.groups, '')).toHaveLength(5);
  expect(device.data.groups.size).toBe(6);
});

test('the first release’s ids for a routine’s copies are still worked out the same', () => {
  expect(copyIdOf('a')).toBe('64396337-3636-5135-b432-346439623535');
});

test('one finish writes a few kilobytes, and a start reads the same, whatever the history', async () => {
  const costs = [];
  for (const done of [30, 10_000]) {
    const storage = faultyStorage();
    const device = await startDevice({ storage });
    const records = sampleRecords({ open: 20, done, seed: 1, now: device.now });
    await device.recordStore.merge(records);
    const cost = { read: 0, written: 0, writes: 0 };
    storage.onRead = async (keys) => keys.forEach((key) => (cost.read += storage.values.get(key)?.length ?? 0));
    storage.onWrite = (entries, write) => {
      cost.written += Object.values(entries).join('').length;
      cost.writes++;
      return write();
    };
    await device.restart();
    device.dispatch(finish, wholeTask(records.find(({ type }) => type === 'task').id));
    await device.recordStore.flush();
    costs.push(cost);
  }
  const [small, large] = costs;
  expect(large.writes).toBe(1);
  expect(large.written).toBeLessThan(Math.min(5000, 1.2 * small.written));
  expect(large.read).toBeLessThan(1.2 * small.read);
});

test('a long merge gives way to a tap, and both are kept', async () => {
  const storage = faultyStorage();
  const device = await startDevice({ storage });
  const { id } = add(device, 'Ticked meanwhile');
  await device.recordStore.flush();
  let writes = 0;
  storage.onWrite = (_, write) => write().then(() => writes++);

  const merging = device.recordStore.merge(sampleRecords({ open: 20, done: 1000, seed: 1, now: device.now }));
  await yieldToUi();
  expect(writes).toBe(0);
  device.dispatch(finish, wholeTask(id));
  expect(device.data.totals.coins).toBe(5);
  await merging;

  expect(device.data.totals.coins).toBe(5005);
  await device.restart();
  expect(device.data.totals.coins).toBe(5005);
});

test('on a full disk the user is told, work goes on in memory, and all is saved once there is room', async () => {
  const storage = faultyStorage();
  const device = await startDevice({ storage });
  let room = 2000;
  storage.onWrite = (entries, write) =>
    JSON.stringify({ ...Object.fromEntries(storage.values), ...entries }).length > room ? refuse() : write();
  const saved = [];
  for (let index = 0; index < 10; index++) {
    device.dispatch(finish, wholeTask(add(device, `Task ${index}`).id));
    saved.push(await device.recordStore.flush());
  }
  expect([saved[0], saved[9]]).toEqual([true, false]);
  expect(stateOf(device)).toMatchObject({ saveFailing: true, data: { totals: { coins: 50 } } });
  const meanwhile = await restartOn(storage.values, device.at);
  expect(meanwhile.device.data.totals.coins).toBe(5 * saved.indexOf(false));
  expect(await device.recordStore.everything()).toHaveLength(21);

  room = Infinity;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(stateOf(device).saveFailing).toBe(false);
  expect((await restartOn(storage.values, device.at)).device.data.totals.coins).toBe(50);
});

test('a write that hangs is told to the user until it lands', async () => {
  const storage = faultyStorage();
  const device = await startDevice({ storage });
  storage.onWrite = (_, write) => new Promise((resolve) => setTimeout(resolve, 60_000)).then(write);
  add(device, 'Slow');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(stateOf(device).saveFailing).toBe(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(stateOf(device).saveFailing).toBe(false);
});

test('damage on a full disk is left as it is until it can be set aside', async () => {
  const { device } = await deviceWithHistory(1, 2);
  const storage = faultyStorage(device.storage.values.set('head', 'rubbish'));
  storage.onWrite = refuse;
  const stuck = await startDevice({ storage });
  expect([stateOf(stuck).status, storage.values.get('head')]).toEqual(['unreadable', 'rubbish']);
  storage.onWrite = (_, write) => write();
  await stuck.recordStore.open();
  expect(stateOf(stuck)).toMatchObject({ status: 'ready', quarantined: false, data: { totals: { coins: 10 } } });
});

test('the message about data set aside returns at each start until it is dismissed', async () => {
  const device = await startDevice();
  add(device, 'Unlucky');
  await device.recordStore.flush();
  const page = [...device.storage.values.keys()].find((key) => key.startsWith('open/'));
  device.storage.values.set(page, 'rubbish');
  await device.restart();
  await device.restart();
  expect(stateOf(device).quarantined).toBe(true);
  device.recordStore.store.setState({ quarantined: false });
  await device.restart();
  expect(stateOf(device).quarantined).toBe(false);
});

test.each([
  ['its format key', { format: '3', head: 'anything', 'open/1': 'new' }],
  ['its head, when the format key is damaged', { format: '#', head: encode({ format: 3 }), 'open/1': 'new' }],
])('data that is newer by %s is refused untouched', async (_, newer) => {
  const storage = memoryStorage(new Map(Object.entries(newer)));
  const device = await startDevice({ storage });
  const task = add(device, 'Too soon');
  await device.recordStore.flush();
  await expect(device.recordStore.merge([task])).rejects.toThrow();
  await expect(device.recordStore.writeValue('note', 1)).rejects.toThrow();
  expect(stateOf(device).status).toBe('newerFormat');
  expect(Object.fromEntries(storage.values)).toEqual(newer);
});

test('a running app stops writing when a newer one has taken the storage over', async () => {
  const { device } = await deviceWithHistory(1, 2);
  const before = new Map(device.storage.values.set('format', '3'));
  add(device, 'Too late');
  expect(await device.recordStore.flush()).toBe(false);
  expect(stateOf(device).status).toBe('newerFormat');
  expect(device.storage.values).toEqual(before);
});
