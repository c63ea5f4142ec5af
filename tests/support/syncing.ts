import { profileOf } from '@/domain/profile/profile';
import { put } from '@/domain/records/writing';
import { charge } from '@/domain/rewards/spending';
import { balanceOf } from '@/domain/rewards/totals';
import { addTasks } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';
import { folderStore } from '@/services/sync/folderStore';
import { standInFolder } from '@/services/sync/standIn';
import { createSync } from '@/store/sync/createSync';

import { startDevice } from './device';

/** A device with the real sync, over the folders given. A restart builds both anew, as a launch does. */
export async function startPhone({ folder = standInFolder(), local = null, ...options } = {}) {
  const device = await startDevice(options);
  const restartEngine = device.restart;
  function connect() {
    const stores = { local: local && folderStore(local), cloud: { name: 'test', store: folderStore(folder) } };
    phone.sync = createSync(device.recordStore, stores, () => device.at);
  }
  const phone = Object.assign(device, {
    folder,
    sync: undefined,
    restart: () => restartEngine().then(connect),
    add: (title) => device.dispatch(addTasks, [title], device.now.day, null)[0].id,
    titles: () =>
      openTasks(device.data.groups, device.now)
        .map(({ task }) => task.title)
        .sort(),
    coins: () => balanceOf(device.data.totals),
    owned: () =>
      profileOf(device.data)
        .purchases.map(({ decorationId }) => decorationId)
        .sort(),
    state: () => phone.sync.state.getState(),
    stored: async () => byId((await device.recordStore.changes(0, false)).records),
  });
  connect();
  return phone;
}

export const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Phones on one account. */
export const startPhones = (count, files = new Map()) =>
  Promise.all(Array.from({ length: count }, () => startPhone({ folder: standInFolder(files) })));

export async function syncAll(phones) {
  for (const phone of [...phones, ...phones]) await phone.sync.run();
}

/** A purchase at any price, which the catalogue would not allow. */
export const spend = (context, decorationId, coins) =>
  balanceOf(context.data.totals) < coins
    ? []
    : [put(context, { type: 'purchase', id: `purchase:${decorationId}`, decorationId, ...charge(context, coins) })];
