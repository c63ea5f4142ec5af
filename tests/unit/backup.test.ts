import { getDocumentAsync } from 'expo-document-picker';

import { sampleRecords } from '@/debug/sampleData';
import { backupText, readBackup } from '@/domain/backup/format';
import { finishOnboarding, profileOf } from '@/domain/profile/profile';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { skipOccurrence } from '@/domain/tasks/postponing';
import { addTasks, changeTask, discardTask, setRepeat } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';
import { removeOfferedFiles } from '@/services/backup/file';
import { bringBack, exportBackup, restoreFromFile } from '@/store/backup/backup';

import fixture from '../fixtures/backup-v1.json';
import { startDevice } from '../support/device';
import { DAY, faultyStorage, randomUser, refuse } from '../support/faults';
import { DAILY, startUser } from '../support/routines';

let mockDevice;
const mockFiles = new Map();
let mockPadding = 0;

jest.mock('@/store/records/recordStore', () => ({
  get recordStore() {
    return mockDevice.recordStore;
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// Like the real one, it resolves whether the sheet was used or cancelled.
let mockShared;
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => void (mockShared = mockFiles.get(uri)) }));
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: {
      toString: () => 'cache',
      list: () =>
        [...mockFiles.keys()].map((uri) => ({ name: uri.replace('cache/', ''), delete: () => mockFiles.delete(uri) })),
    },
  },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      get size() {
        return mockFiles.get(uri).length + mockPadding;
      },
      create: () => mockFiles.set(uri, ''),
      write: (text) => mockFiles.set(uri, text),
      bytes: async () => new Uint8Array(Buffer.from(mockFiles.get(uri))),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.clearAllTimers();
  mockPadding = 0;
});

const ignore = () => {};
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const openTitles = ({ data, now }) => openTasks(data.groups, now).map(({ task }) => task.title);

async function exportFrom(device) {
  mockDevice = device;
  expect(await exportBackup(ignore)).toMatchObject({ kind: 'offered' });
  return mockShared;
}

function restoreOn(device, file, report = ignore) {
  mockDevice = device;
  mockFiles.set('picked', file);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'picked' }] });
  return restoreFromFile(report);
}

test('export then restore on a fresh install gives the same records and totals', async () => {
  for (let seed = 0; seed < 20; seed++) {
    const old = await startDevice();
    old.dispatch(finishOnboarding, 'Momo', 8);
    const user = randomUser(old, seed);
    for (let action = 0; action < 60; action++) user.act();
    const fresh = await startDevice({ at: new Date(old.at).toISOString() });
    fresh.dispatch(finishOnboarding, 'Other', 3);

    expect(await restoreOn(fresh, await exportFrom(old))).toMatchObject({ kind: 'restored', deleted: [] });
    expect(byId(await fresh.recordStore.everything())).toEqual(byId(await old.recordStore.everything()));
    expect(fresh.data.totals.coins).toBe(old.data.totals.coins);
    expect(fresh.data.totals.xp.blossom ?? 0).toBe(old.data.totals.xp.blossom ?? 0);
    expect(profileOf(fresh.data).companions.blossom.nickname).toBe('Momo');
  }
});

test('a share sheet that may have been cancelled claims no backup, and leaves none of an earlier day in the cache', async () => {
  mockFiles.set('cache/gentle-do-list-2026-12-01.json', 'old words');
  await exportFrom(await startDevice());
  expect([...mockFiles.values()]).not.toContain('old words');
  removeOfferedFiles();
  expect([...mockFiles.keys()].filter((uri) => uri.startsWith('cache/'))).toEqual([]);
});

test('with storage that cannot be read, the backup has what memory has, and says so', async () => {
  const storage = faultyStorage();
  mockDevice = await startDevice({ storage });
  mockDevice.dispatch(addTasks, ['In memory'], null, null);
  storage.onRead = refuse;
  expect(await exportBackup(ignore)).toMatchObject({ kind: 'offered', partial: true });
  expect(mockShared).toContain('In memory');
});

test('a routine that was finished and then deleted is offered back, even after its words were erased', async () => {
  const user = await startUser();
  user.add({ repeat: DAILY, steps: ['Water'] });
  const file = await exportFrom(user);
  user.finish();
  await user.goTo('01-07');
  user.dispatch(discardTask, user.openId());
  await user.goTo('03-01');
  await user.recordStore.eraseExpired(user.at);
  expect(await exportFrom(user)).not.toMatch(/Meds|Water/);

  const { deleted } = await restoreOn(user, file);
  expect([deleted.map(({ title }) => title), user.rows()]).toEqual([['Meds'], []]);
  await bringBack(deleted)(ignore);
  expect(user.open()).toMatchObject([
    { task: { title: 'Meds', dueDate: '2027-03-01' }, steps: [{ step: { title: 'Water' } }] },
  ]);
});

test('a backup holds what could not be saved, and never the entitlement', async () => {
  const storage = faultyStorage();
  const device = await startDevice({ storage });
  device.recordStore.commit([], { entitlement: { plusActive: true, expiresAt: null, productId: 'yearly' } });
  await device.recordStore.flush();
  storage.onWrite = refuse;
  const tasks = device.dispatch(addTasks, ['Only in memory'], null, null);
  const text = await exportFrom(device);
  expect(JSON.parse(text).records).toEqual(tasks);
  expect(text).not.toContain('plusActive');
});

test.each([
  [0, 'offered', 'nothingNew'],
  [1, 'exportedTooLarge', 'refused'],
])('a backup %i bytes over 100 MB is %s, and restoring it gives %s', async (over, saved, restored) => {
  const device = await startDevice();
  const file = await exportFrom(device);
  mockPadding = 100 * 1024 * 1024 - file.length + over;
  expect(await exportBackup(ignore)).toMatchObject({ kind: saved });
  expect(await restoreOn(device, file)).toMatchObject({ kind: restored });
});

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test('a file that an editor saved again restores the same, and a second time changes nothing', async () => {
  const device = await startDevice();
  await restoreOn(device, `\uFEFF${JSON.stringify(fixture, reversed, '\t').replaceAll('\n', '\r\n')}\r\n`);
  expect(byId(await device.recordStore.everything())).toEqual(byId(await readBackup(JSON.stringify(fixture))));
  const before = new Map(device.storage.values);
  expect(await restoreOn(device, JSON.stringify(fixture))).toMatchObject({ kind: 'nothingNew' });
  expect(device.storage.values).toEqual(before);
});

const entry = fixture.records.length + 1;
const first = (type) => fixture.records.find((record) => record.type === type);
const changed = (changes) => JSON.stringify({ ...fixture, ...changes });
const endingIn = (record) => changed({ records: [...fixture.records, record] });
const badEntry = (field) => ({ cause: 'badEntry', entry, field });

test.each([
  ['empty', ' \n', { cause: 'empty' }],
  ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le'), { cause: 'notUtf8' }],
  ['plain text', 'Buy milk', { cause: 'foreign' }],
  ['another app’s', '{"tasks":[]}', { cause: 'foreign' }],
  ['just null', 'null', { cause: 'foreign' }],
  ['cut short', changed({}).slice(0, -40), { cause: 'broken' }],
  ['without records', changed({ records: {} }), { cause: 'broken' }],
  ['newer', changed({ format: 3, records: 'elsewhere' }), { cause: 'newer' }],
  ['over 100 MB', { length: 100 * 1024 * 1024 + 1 }, { cause: 'tooLarge' }],
  ['unreadable', Object.create(null), { cause: 'unreadable' }],
  ['ending in no record', endingIn(null), badEntry('type')],
  ['ending in a blank title', endingIn({ ...first('task'), title: '\u3000' }), badEntry('title')],
  ['ending in 30 February', endingIn({ ...first('task'), dueDate: '2027-02-30' }), badEntry('dueDate')],
  ['ending in negative coins', endingIn({ ...first('reward'), coins: -5 }), badEntry('coins')],
  ['ending in a task with the profile’s id', endingIn({ ...first('task'), id: 'profile' }), badEntry('id')],
  ['ending in a step with its task’s id', endingIn({ ...first('step'), id: 'a', taskId: 'a' }), badEntry('id')],
  [
    'reusing an id for another kind',
    endingIn({ ...first('category'), id: first('task').id }),
    { cause: 'clash', entry },
  ],
  ['giving a step two tasks', endingIn({ ...first('step'), taskId: 'other' }), { cause: 'clash', entry }],
])('a file that is %s changes nothing, and its fault is named', async (_, file, fault) => {
  const device = await startDevice();
  expect(await restoreOn(device, file)).toEqual({ kind: 'refused', fault });
  expect(device.storage.values.size).toBe(0);
  expect(mockFiles.has('picked')).toBe(false);
});

test('a record may not replace one of another kind that is already here', async () => {
  const device = await startDevice();
  const [task] = device.dispatch(addTasks, ['Mine'], null, null);
  const file = changed({ records: [{ ...first('focus'), id: task.id, updatedAt: task.updatedAt + 1 }] });
  expect(await restoreOn(device, file)).toEqual({ kind: 'refused', fault: { cause: 'clash', entry: 1 } });
  expect(openTitles(device)).toEqual(['Mine']);
});

test('a restore that cannot be saved says so and changes nothing', async () => {
  const device = await startDevice({ storage: Object.assign(faultyStorage(), { onWrite: refuse }) });
  expect(await restoreOn(device, changed({}))).toEqual({ kind: 'saveFailed' });
  expect(await device.recordStore.everything()).toEqual([]);
});

test('cancelling the picker is no failure', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await restoreFromFile(ignore)).toBeNull();
});

test('restoring removes nothing newer, and offers back only what the user deleted since', async () => {
  const device = await startDevice();
  const titles = ['Renamed', 'Deleted', 'Skipped', 'Reopened', 'Deleted before'];
  const [renamed, deleted, skipped, reopened, before] = device.dispatch(addTasks, titles, device.now.day, null);
  for (const { id } of [skipped, reopened]) device.dispatch(setRepeat, id, { kind: 'daily' });
  device.dispatch(finish, wholeTask(reopened.id));
  device.dispatch(discardTask, before.id);
  const file = await exportFrom(device);

  device.dispatch(changeTask, renamed.id, { title: 'New name' });
  device.dispatch(discardTask, deleted.id);
  device.dispatch(skipOccurrence, skipped.id);
  device.dispatch(reopen, wholeTask(reopened.id));
  device.dispatch(addTasks, ['Added'], null, null);
  device.at += DAY;
  await device.recordStore.archive();
  await device.restart();

  const outcome = await restoreOn(device, file);
  expect(openTitles(device).sort()).toEqual(['Added', 'New name', 'Reopened', 'Skipped']);
  expect(outcome.deleted.map(({ title }) => title)).toEqual(['Deleted']);
  expect(await bringBack(outcome.deleted)(ignore)).toEqual({ kind: 'broughtBack', tasks: 1 });
  expect(openTitles(device)).toContain('Deleted');
});

test('sample data follows its seed, is a valid backup, and a long restore reports progress', async () => {
  const device = await startDevice();
  const options = { open: 30, done: 2500, seed: 7, now: device.now };
  const records = sampleRecords(options);
  expect(await readBackup(backupText(sampleRecords(options), device.at))).toEqual(records);
  expect(sampleRecords({ ...options, seed: 8 }).at(-1).id).not.toBe(records.at(-1).id);

  const stages = [];
  await restoreOn(device, backupText(records, device.at), ({ stage }) => stages.push(stage));
  const open = openTasks(device.data.groups, device.now);
  expect(stages).toEqual(['reading', 'checking', 'checking', 'saving']);
  expect(open.filter(({ task }) => task.dueDate === device.now.day)).toHaveLength(30);
  expect(open.filter(({ steps }) => steps.length > 0)).toHaveLength(10);
  expect(device.data.totals.coins).toBe(12_500);
});
