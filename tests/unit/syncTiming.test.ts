import { standInFolder } from '@/services/sync/standIn';

import { startPhone, startPhones } from '../support/syncing';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let a, b;
beforeEach(async () => {
  jest.useFakeTimers();
  [a, b] = await startPhones(2);
  await a.sync.resume();
});
afterEach(() => jest.clearAllTimers());

test('a burst of changes is sent by itself as one piece, once it has paused', async () => {
  const list = jest.spyOn(a.folder, 'list');
  for (const title of ['One', 'Two', 'Three']) {
    a.add(title);
    await pass(1);
  }
  expect(list).not.toHaveBeenCalled();
  await pass(3);
  expect(a.folder.files.size).toBe(1);
});

test('an open app hears of other devices within a minute, and one in the background does nothing', async () => {
  b.add('From the tablet');
  await b.sync.run();
  await pass(60);
  expect(a.titles()).toEqual(['From the tablet']);

  a.add('On the way out');
  await a.sync.pause();
  expect(a.folder.files.size).toBe(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('a failing cloud is retried ever more slowly, which new changes do not hurry', async () => {
  const seconds = [];
  const start = Date.now();
  const { list } = a.folder;
  a.folder.list = () => {
    seconds.push((Date.now() - start) / 1000);
    return list();
  };
  a.folder.mode = 'failing';
  a.add('Patient');
  await pass(100);
  a.add('Another');
  await pass(820);
  expect(seconds).toEqual([3, 8, 18, 38, 78, 158, 318, 618, 918]);
  expect(a.state().status).toBe('pending');

  a.folder.mode = 'ok';
  await pass(300);
  expect([a.state().status, a.folder.files.size]).toEqual(['ok', 1]);
});

test('a piece that is still downloading is looked for again within seconds', async () => {
  b.add('On its way');
  await b.sync.run();
  jest.spyOn(a.folder, 'read').mockResolvedValueOnce(null);
  await a.sync.run();
  expect(a.state().status).toBe('pending');
  await pass(5);
  expect([a.state().status, a.titles()]).toEqual(['ok', ['On its way']]);
});

test('a slow cloud reads as pending, and holds up neither saving nor the copy on the device', async () => {
  const local = standInFolder();
  const phone = await startPhone({ local });
  await phone.sync.resume();
  phone.folder.mode = 'slow';
  void phone.sync.run();
  await pass(1);
  phone.add('Quick');
  expect(await phone.recordStore.flush()).toBe(true);
  await pass(5);
  expect([phone.state().status, local.files.size, phone.folder.files.size]).toEqual(['pending', 1, 0]);
  await pass(30);
  expect([phone.state().status, phone.folder.files.size]).toEqual(['ok', 1]);
});

test.each(['off', 'pending'])('a cloud that is %s is shown so, with the last sync remembered', async (mode) => {
  const syncedAt = a.at;
  a.at += 5000;
  a.folder.mode = mode;
  await a.restart();
  await a.sync.run();
  expect(a.state()).toEqual({ status: mode, problem: null, syncedAt });
});
