import { sampleRecords } from '@/debug/sampleData';
import { icloudFolder } from '@/services/sync/icloud';

import { startPhone, syncAll } from '../support/syncing';

const native = jest.requireMock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageCloudKitIOS');
const { items } = jest.requireMock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageKVStoreIOS');

/** The devices share the key-value store, and each has a disk of its own. */
async function startIPhone() {
  const disk = new Map();
  const calls = Object.entries(icloudFolder()).map(([name, call]) => [
    name,
    (...args) => {
      native.files = disk;
      return call(...args);
    },
  ]);
  return Object.assign(await startPhone({ folder: Object.fromEntries(calls) }), { disk });
}

let a, b;
beforeEach(async () => {
  items.clear();
  native.isCloudAvailable.mockResolvedValue(true);
  [a, b] = [await startIPhone(), await startIPhone()];
});

test('changes travel both ways although iCloud never lists the other device’s files', async () => {
  for (let count = 0; count < 40; count++) {
    [a, b][count % 2].add(`Task ${count}`);
    await syncAll([a, b]);
  }
  expect([...a.disk.keys()].filter((name) => b.disk.has(name))).toEqual([]);
  expect([a.titles().length, a.state().status]).toEqual([40, 'ok']);
  expect(await b.stored()).toEqual(await a.stored());
  expect(items.size).toBeLessThan(32);
});

test('a history too long for the key-value store is Pending, not Synced, until its files are downloaded', async () => {
  await a.recordStore.merge(sampleRecords({ open: 30, done: 2500, seed: 1, now: a.now }));
  await a.sync.run();
  a.add('Added afterwards');
  await syncAll([a, b]);
  expect(b.titles()).toContain('Added afterwards');
  expect(b.state().status).toBe('pending');

  for (const [name, text] of a.disk) b.disk.set(`.${name}.icloud`, text);
  await b.sync.run();
  expect(b.state().status).toBe('pending');
  await b.sync.run();
  expect(b.state().status).toBe('ok');
  expect(await b.stored()).toEqual(await a.stored());
});

test('a full key-value store does not stop the files', async () => {
  items.set('other', 'x'.repeat(1024 * 1024));
  a.add('Still sent');
  await a.sync.run();
  for (const file of a.disk) b.disk.set(...file);
  await b.sync.run();
  expect([a.state().status, b.titles()]).toEqual(['ok', ['Still sent']]);
});
