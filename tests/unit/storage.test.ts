import { finish, reopen, wholeTask } from '@/domain/finishing';
import { successorId } from '@/domain/ids';
import { finishedList } from '@/domain/lists';
import { addTasks } from '@/domain/tasks';

import { startDevice } from '../support/device';

const DAY = 86_400_000;

async function deviceWithHistory(days, perDay) {
  const device = await startDevice();
  const ids = [];
  for (let day = 0; day < days; day++) {
    const titles = Array.from({ length: perDay }, (_, index) => `Task ${day}.${index}`);
    for (const { id } of device.perform(addTasks, titles, device.now.day, null)) {
      device.perform(finish, wholeTask(id));
      ids.push(id);
    }
    device.at += DAY;
  }
  await device.engine.flush();
  await device.engine.archive();
  await device.restart();
  return { device, ids };
}

test('a start reads no history, and still has its totals', async () => {
  const { device } = await deviceWithHistory(5, 50);
  expect(device.data.groups.size).toBe(0);
  expect(device.data.totals).toEqual({ coins: 1250, xp: { blossom: 2500 }, fed: { blossom: 250 } });
});

test('history is read in whole days, the latest first', async () => {
  const { device } = await deviceWithHistory(5, 50);
  await device.engine.loadHistory(60);
  expect(device.engine.store.getState()).toMatchObject({ historyFrom: '2027-01-09', hasOlder: true });
  expect(finishedList(device.data.groups, '')).toHaveLength(100);
  await device.engine.loadHistory(1000);
  expect(device.engine.store.getState().hasOlder).toBe(false);
  expect(finishedList(device.data.groups, '')).toHaveLength(250);
});

test('a task in the past can be found and reopened, and is counted once', async () => {
  const { device, ids } = await deviceWithHistory(3, 2);
  await device.engine.loadTasks([ids[0]]);
  device.perform(reopen, wholeTask(ids[0]));
  await device.restart();
  await device.engine.loadHistory(1000);
  expect(device.data.totals.coins).toBe(25);
  expect(finishedList(device.data.groups, '')).toHaveLength(5);
  expect(device.data.groups.size).toBe(6);
});

test('derived ids are part of the stored format and never change', () => {
  expect(successorId('a')).toBe('64396337-3636-5135-b432-346439623535');
});
