import { momentAt } from '@/domain/time/calendar';
import { createRecordStore } from '@/store/records/createRecordStore';

import { memoryStorage } from './memoryStorage';

export { memoryStorage };

/** One device on the real record store and write path, with a clock that the test moves. */
export async function startDevice({ storage = memoryStorage(), at = '2027-01-06T10:00:00Z', zone = 'UTC' } = {}) {
  const device = {
    storage,
    zone,
    at: Date.parse(at),
    companionId: 'blossom',
    recordStore: undefined,
    get now() {
      return momentAt(device.at, device.zone);
    },
    get data() {
      return device.recordStore.store.getState().data;
    },
    get context() {
      return { data: device.data, now: device.now, companionId: device.companionId };
    },
    /** Runs a rule of `domain/` and commits what it returns. */
    dispatch(rule, ...args) {
      const records = rule(device.context, ...args);
      device.recordStore.commit(records);
      return records;
    },
    async restart() {
      await device.recordStore?.flush();
      device.recordStore = createRecordStore(device.storage, () => device.now.day);
      await device.recordStore.open();
    },
  };
  await device.restart();
  return device;
}
