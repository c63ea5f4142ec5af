import { byGroup } from '@/domain/records/groups';
import { createRecordStore } from '@/store/records/createRecordStore';

import { startDevice } from '../support/device';
import { faultyStorage, fingerprint, inconsistencies, randomUser, refuse, restartOn, turns } from '../support/faults';

const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The app is opened afresh now and then, so that actions also meet groups that are in the past and not in memory. */
async function play(device, user, actions) {
  for (let action = 0; action < actions; action++) {
    user.act();
    await turns(user.random(120));
    if (!user.random(8) && (await device.recordStore.flush())) {
      await device.restart();
      while (!(await device.recordStore.open()));
    }
  }
}

test('stopped at every write of 1,000 runs, the app restarts in a state that the user reached', async () => {
  let stops = 0;
  for (const seed of seeds(1000)) {
    const storage = faultyStorage();
    const device = await startDevice({ storage });
    const user = randomUser(device, seed);
    const disks = [];
    storage.onWrite = async (_, write) => {
      await write();
      disks.push({ values: new Map(storage.values), at: device.at });
    };
    await play(device, user, 12);
    await device.recordStore.flush();

    let latest = 0;
    const wrong = [];
    for (const { values, at } of disks) {
      const restarted = await restartOn(values, at);
      latest = user.reached.indexOf(fingerprint(restarted.records), latest);
      wrong.push(...restarted.wrong, ...(latest < 0 ? ['a state that was never reached'] : []));
    }
    expect({ seed, wrong, last: user.reached[latest] }).toEqual({ seed, wrong: [], last: user.reached.at(-1) });
    stops += disks.length;
  }
  expect(stops).toBeGreaterThan(8000);
}, 600_000);

test('through failed, late and wrongly reported writes and failed reads, nothing is lost or paid twice', async () => {
  for (const seed of seeds(300)) {
    const storage = faultyStorage();
    const device = await startDevice({ storage });
    const user = randomUser(device, seed);
    const wrong = [];
    storage.onRead = async () => void (user.random(12) || (await refuse()));
    storage.onWrite = async (_, write) => {
      await turns(user.random(200));
      if (user.random(4)) await write();
      else await refuse();
      if (!user.random(6)) await refuse();
    };
    for (let round = 0; round < 4; round++) {
      await play(device, user, 6);
      const saved = await device.recordStore.flush();
      const { records, wrong: onDisk } = await restartOn(storage.values, device.at);
      wrong.push(...onDisk, ...inconsistencies(device, user.records));
      if (!user.reached.includes(fingerprint(records))) wrong.push('a state that was never reached');
      if (saved && fingerprint(records) !== user.reached.at(-1)) wrong.push('called saved, and is not');
      if (saved === device.recordStore.store.getState().saveFailing) wrong.push('the user is told otherwise');
    }

    Object.assign(storage, { onRead: async () => {}, onWrite: (_, write) => write() });
    await jest.advanceTimersByTimeAsync(60_000);
    const { records } = await restartOn(storage.values, device.at);
    expect({ seed, wrong, stored: fingerprint(records) }).toEqual({ seed, wrong: [], stored: user.reached.at(-1) });
    expect(device.recordStore.store.getState().saveFailing).toBe(false);
  }
}, 600_000);

const DAMAGE = {
  'cut short': (text) => text.slice(0, text.length >> 1),
  'one character changed': (text) => text.replace(/.(?=.{0,4}$)/, '#'),
  emptied: () => '',
  missing: () => undefined,
};

async function usedDevice(seed) {
  const device = await startDevice();
  const user = randomUser(device, seed);
  await play(device, user, 30);
  await device.restart();
  return { device, user };
}

describe.each(Object.entries(DAMAGE))('a stored value that is %s', (_, damage) => {
  /** Every key in turn, but for the many that hold nothing. */
  function* damaged(values) {
    for (const [key, text] of values) {
      if (key.startsWith('where/') && text.endsWith(':[]')) continue;
      const copy = new Map(values);
      const bad = damage(text);
      if (bad === undefined) copy.delete(key);
      else copy.set(key, bad);
      // The profile has a second copy, so damage to one of them costs nothing.
      const page = /^(open\/\d|past\/)/.test(key) ? JSON.parse(text.slice(text.indexOf(':') + 1)) : [];
      yield { key, bad, values: copy, lostIds: page.map(({ id }) => id) };
    }
  }

  test('is set aside, costs only its own tasks, and a backup brings them back', async () => {
    for (const seed of seeds(6)) {
      const { device, user } = await usedDevice(seed);
      for (const { key, bad, values, lostIds } of damaged(device.storage.values)) {
        const found = await restartOn(values, device.at);
        const kept = [...byGroup(user.records)].flatMap(([id, group]) => (lostIds.includes(id) ? [] : group));
        expect({ key, wrong: found.wrong, left: fingerprint(found.records) }).toEqual({
          key,
          wrong: [],
          left: fingerprint(kept),
        });
        await found.device.restart();
        if (lostIds.length > 0) expect(found.device.recordStore.store.getState().quarantined).toBe(true);

        await found.device.recordStore.merge(user.records);
        const mended = await restartOn(found.storage.values, device.at);
        expect({ key, wrong: mended.wrong }).toEqual({ key, wrong: [] });
        expect(fingerprint(mended.records)).toBe(user.reached.at(-1));
        if (lostIds.length > 0 && bad !== undefined) expect([...mended.storage.values.values()]).toContain(bad);
      }
    }
  });

  test('under a running app is mended from memory', async () => {
    for (const seed of seeds(3)) {
      const { device, user } = await usedDevice(seed);
      for (const { key, values } of damaged(device.storage.values)) {
        const running = await restartOn(device.storage.values, device.at);
        await running.device.recordStore.loadHistory(1000);
        if (values.has(key)) running.storage.values.set(key, values.get(key));
        else running.storage.values.delete(key);

        const later = randomUser(running.device, seed);
        later.records = user.records;
        for (let action = 0; action < 5; action++) later.act();
        const backup = await running.device.recordStore.everything();
        await running.device.recordStore.flush();
        const { records, wrong } = await restartOn(running.storage.values, running.device.at);
        const expected = later.reached.at(-1);
        expect({ key, wrong, stored: fingerprint(records) }).toEqual({ key, wrong: [], stored: expected });
        expect(fingerprint(backup)).toBe(expected);
      }
    }
  });
});

test('a read that fails at any point of a start writes nothing, and the next try opens everything', async () => {
  for (const seed of seeds(20)) {
    const { device, user } = await usedDevice(seed);
    for (let failing = 1, opened = false; !opened; failing++) {
      const storage = faultyStorage(new Map(device.storage.values));
      let reads = 0;
      storage.onRead = async () => void (++reads === failing && (await refuse()));
      const recordStore = createRecordStore(storage, () => device.now.day);
      opened = await recordStore.open();
      if (opened) continue;
      expect(recordStore.store.getState().status).toBe('unreadable');
      recordStore.commit(user.records.map((record) => ({ ...record, updatedAt: 2e14, deleted: true })));
      await recordStore.flush();
      expect(storage.values).toEqual(device.storage.values);
      expect(await recordStore.open()).toBe(true);
      expect(recordStore.store.getState().data.totals).toEqual(device.data.totals);
    }
  }
});
