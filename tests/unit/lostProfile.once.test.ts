import { KEY } from '@/db/layout';
import { sampleRecords } from '@/debug/sampleData';
import { profileOf } from '@/domain/profile/profile';

import { startDevice } from '../support/device';
import { newPhone, openApp } from '../support/launch';
import { phone } from '../support/phone';

// With no copy on the device to heal from, as in a browser.
jest.mock('@/services/sync/local', () => ({ localStore: () => null }));

beforeEach(newPhone);

async function start() {
  const app = await openApp();
  await jest.requireActual('@/store/sync/sync').restoreIfNew();
  await app.recordStore.flush();
  return app;
}

test.each([
  ['open tasks', { open: 20, done: 0 }],
  ['only history', { open: 0, done: 20 }],
])('with both copies of the profile damaged, someone with %s is past onboarding and is told', async (_, size) => {
  const device = await startDevice({ storage: phone.storage });
  const records = sampleRecords({ ...size, seed: 1, now: device.now });
  await device.recordStore.merge(records);
  for (const key of [KEY.profile, KEY.profileCopy]) phone.storage.values.set(key, 'rubbish');

  const app = await start();
  expect([profileOf(app.data).settings.onboarded, app.recordStore.store.getState().quarantined]).toEqual([true, true]);

  await app.recordStore.merge(records);
  expect(profileOf(app.data)).toEqual(profileOf(device.data));
});

test('a first start still leads to onboarding, and stores nothing', async () => {
  expect(profileOf((await start()).data).settings.onboarded).toBe(false);
  expect(phone.storage.values.size).toBe(0);
});
