import { readFileSync } from 'node:fs';

import { encode } from '@/db/encoding';
import { sampleRecords } from '@/debug/sampleData';
import { readBackup } from '@/domain/backup/format';
import { byGroup } from '@/domain/records/groups';
import { standInFolder } from '@/services/sync/standIn';

import { memoryStorage, startDevice } from '../support/device';
import { faultyStorage, refuse } from '../support/faults';
import { startUser } from '../support/routines';
import { shownOn } from '../support/shown';
import { startPhone, startPhones, syncAll } from '../support/syncing';

// Users' devices and files hold data like these fixtures. They are never rewritten: a new format gets new ones.
const text = (name) => readFileSync(`tests/fixtures/${name}.json`, 'utf8');
const fixture = (name) => JSON.parse(text(name));
const mapOf = (object) => new Map(Object.entries(object));
const restore = async (device, name) =>
  device.recordStore.merge(await readBackup(text(name), await device.recordStore.everything()));

describe.each(['format-1', 'format-2'])('%s', (format) => {
  const { at, ...shown } = fixture(`${format}/shown`);
  const openStored = () => startDevice({ at, storage: memoryStorage(mapOf(fixture(`${format}/stored`))) });

  test('the database opens with the same lists, totals, room and routines', async () => {
    const device = await openStored();
    expect(await shownOn(device)).toMatchObject(shown);
    await device.restart();
    expect(await shownOn(device)).toMatchObject(shown);
  });

  test('so does its backup', async () => {
    const device = await startDevice({ at });
    await restore(device, `${format}/backup`);
    expect(await shownOn(device)).toMatchObject(shown);
  });

  test('restoring backups onto the database doubles nothing', async () => {
    const device = await openStored();
    for (const name of [`${format}/backup`, 'format-1/backup-earlier']) await restore(device, name);
    expect(await shownOn(device)).toMatchObject(shown);
  });
});

test('a sync folder of format 2 opens whole', async () => {
  const { at, ...shown } = fixture('format-2/shown');
  const phone = await startPhone({ at, folder: standInFolder(mapOf(fixture('format-2/sync'))) });
  await phone.sync.run();
  expect(await shownOn(phone)).toMatchObject(shown);
});

test('routines of format 1 carry on: each finish pays once and leaves one open', async () => {
  const user = await startUser({ storage: memoryStorage(mapOf(fixture('format-1/stored'))) });
  const routines = () => user.open().filter(({ task }) => task.repeat);
  const count = routines().length;
  for (const date of ['01-07', '01-20']) {
    await user.goTo(date);
    for (const { task } of routines()) user.finish(task.id);
    expect(routines()).toHaveLength(count);
  }
  expect([count > 5, user.data.totals.coins]).toEqual([true, 19 + 2 * 5 * count]);
});

// A failed write leaves a retry waiting.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

test('an upgrade that is killed at any write is simply done again', async () => {
  const { at, ...shown } = fixture('format-1/shown');
  const device = await startDevice({ at });
  // Enough history that the upgrade takes more than one write.
  const history = sampleRecords({ open: 0, done: 1200, seed: 1, now: device.now }).filter(
    ({ type }) => type === 'task' || type === 'reward',
  );
  const values = mapOf(fixture('format-1/stored'));
  values.set(
    'past/2020-01-01.0',
    encode([...byGroup(history)].map(([id, records]) => ({ id, seq: 1, ownSeq: 1, records }))),
  );
  let kills = 0;
  for (let survived = false; !survived; kills++) {
    const storage = faultyStorage(new Map(values));
    let writes = 0;
    storage.onWrite = (_, write) => (writes++ < kills ? write() : refuse());
    await startDevice({ at, storage });
    survived = writes <= kills;
    const next = await startDevice({ at, storage: memoryStorage(storage.values) });
    expect(await shownOn(next)).toMatchObject({ open: shown.open, totals: { coins: 19 + 5 * 1200 } });
  }
  expect(kills).toBeGreaterThan(2);
});

describe('a sync folder of format 1', () => {
  const {
    shown: { open: listed, ...others },
    files,
    storage,
  } = fixture('format-1/sync');
  async function expectWhole(phone) {
    const { open, totals, companion, categories, room } = await shownOn(phone);
    expect(open).toMatchObject(Object.fromEntries(listed.map(({ title, ...rest }) => [title, rest])));
    expect(Object.keys(open).sort()).toEqual([...listed.map(({ title }) => title), 'Not yet sent'].sort());
    expect({ ...totals, nickname: companion.nickname, categories, room }).toMatchObject(others);
    expect(phone.state().status).toBe('ok');
  }

  test('opens whole on a new device and on an upgraded one, and they go on syncing', async () => {
    const folder = mapOf(files);
    const upgraded = await startPhone({ folder: standInFolder(folder), storage: memoryStorage(mapOf(storage)) });
    const [fresh] = await startPhones(1, folder);
    await syncAll([fresh, upgraded]);
    for (const phone of [fresh, upgraded]) await expectWhole(phone);
    upgraded.add('After the upgrade');
    await syncAll([upgraded, fresh]);
    expect(await fresh.stored()).toEqual(await upgraded.stored());
  });
});

test('a restore of three years stays within 999 keys a call, and killed at any write it can be repeated', async () => {
  const records = sampleRecords({ open: 20, done: 3000, seed: 1, now: (await startDevice()).now });
  for (let kills = 0, survived = false; !survived; kills++) {
    const storage = faultyStorage();
    let writes = 0;
    storage.onWrite = (_, write) => (writes++ < kills ? write() : refuse());
    await (await startDevice({ storage })).recordStore.merge(records).catch(() => {});
    survived = writes <= kills;
    const next = await startDevice({ storage: memoryStorage(new Map(storage.values)) });
    expect([0, 15_000]).toContain(next.data.totals.coins);
    await next.recordStore.merge(records);
    expect(next.data.totals.coins).toBe(15_000);
  }
});
