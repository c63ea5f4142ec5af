import { driveFolder } from '@/services/sync/drive';

import { startDrive } from '../support/fakeDrive';
import { startPhone, syncAll } from '../support/syncing';

let drive, a, b;

async function phoneOn(account) {
  const session = { account, issue: 0 };
  const tokens = {
    get: async () => session.account && `${session.account}/${session.issue}`,
    forget: async () => session.issue++,
  };
  return Object.assign(await startPhone({ folder: driveFolder(tokens) }), { session });
}

beforeEach(async () => {
  // Only the time-outs are faked, so that a busy machine never trips one.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'hrtime', 'performance'] });
  drive = await startDrive();
  globalThis.fetch = drive.fetch;
  [a, b] = [await phoneOn('ada'), await phoneOn('ada')];
});
afterEach(() => drive.stop());

async function addEach(phone, count) {
  for (let number = 0; number < count; number++) {
    phone.add(`Task ${number}`);
    await phone.sync.run();
  }
}

test('Japanese text and emoji arrive whole, through a client that counts characters as bytes', async () => {
  a.add('植物に水をやる 🌸 --foo_bar_baz--');
  await syncAll([a, b]);
  expect(b.titles()).toEqual(['植物に水をやる 🌸 --foo_bar_baz--']);
});

test('a listing of many pages is read to its end, and joined pieces are deleted', async () => {
  await addEach(a, 22);
  expect(drive.files).toHaveLength(7);
  await b.sync.run();
  expect(b.titles()).toHaveLength(22);
  expect(drive.requests.join()).toContain('pageToken=6');
});

test('files with the same name count once, and all of them go once they are replaced', async () => {
  await addEach(a, 1);
  const [{ name, text }] = drive.files;
  drive.add('ada', name, text);
  await b.sync.run();
  expect(b.titles()).toEqual(['Task 0']);
  await addEach(a, 18);
  await syncAll([a, b]);
  expect(drive.files.map((file) => file.name)).not.toContain(name);
  expect([b.titles().length, b.state().status]).toEqual([19, 'ok']);
});

test.each([
  ['listing', () => drive.expired.add('ada/0')],
  ['looking a file up', () => (drive.fault = (_, url) => (url.includes('name%20') ? 401 : undefined))],
])('a 401 on %s drops the token, and the next round goes through', async (_, expire) => {
  expire();
  await addEach(a, 1);
  expect([a.state().status, a.session.issue]).toEqual(['pending', 1]);
  drive.fault = () => undefined;
  await a.sync.run();
  expect([a.state().status, drive.files.length]).toEqual(['ok', 1]);
});

describe.each([429, 500])('a %i', (code) => {
  test('on an upload leaves the change pending, and it is sent later', async () => {
    drive.fault = (method) => (method === 'POST' ? code : undefined);
    await addEach(a, 1);
    expect([a.state().status, drive.files.length]).toEqual(['pending', 0]);
    drive.fault = () => undefined;
    await syncAll([a, b]);
    expect(b.titles()).toEqual(['Task 0']);
  });

  test('on downloads stops the round early, and nothing is taken as read', async () => {
    await addEach(a, 6);
    drive.fault = (_, url) => (url.includes('alt=media') ? code : undefined);
    await b.sync.resume();
    expect(drive.requests.filter((line) => line.includes('alt=media'))).toHaveLength(3);
    expect([b.state().status, b.titles()]).toEqual(['pending', []]);
    drive.fault = () => undefined;
    await b.sync.pause();
    expect([b.state().status, b.titles().length]).toEqual(['ok', 6]);
  });
});

test('an upload that is stored but times out is taken once', async () => {
  const arrived = new Promise((resolve) => {
    drive.fault = (method) => (method === 'POST' ? (resolve(), 'hang') : undefined);
  });
  const round = addEach(a, 1);
  await arrived;
  jest.advanceTimersByTime(60_000);
  await round;
  expect(a.state().status).toBe('pending');
  drive.fault = () => undefined;
  await syncAll([a, b]);
  expect([a.state().status, b.titles()]).toEqual(['ok', ['Task 0']]);
});

test('signed out is off with no request, and another Google account gets nothing unasked', async () => {
  await addEach(a, 1);
  drive.requests = [];
  a.session.account = null;
  await addEach(a, 1);
  expect([a.state().status, drive.requests]).toEqual(['off', []]);
  a.session.account = 'bea';
  await a.sync.run();
  expect(a.state().problem).toBe('otherAccount');
  expect(drive.files.map(({ account }) => account)).toEqual(['ada']);
});
