import { momentAt } from '@/domain/calendar';
import { createEngine } from '@/store/engine';

import { memoryStorage } from './memoryStorage';

export { memoryStorage };

/** One device on the real engine and write path, with a clock that the test moves. */
export async function startDevice({ storage = memoryStorage(), at = '2027-01-06T10:00:00Z', zone = 'UTC' } = {}) {
  const device = {
    storage,
    zone,
    at: Date.parse(at),
    companionId: 'blossom',
    engine: undefined,
    get now() {
      return momentAt(device.at, device.zone);
    },
    get data() {
      return device.engine.store.getState().data;
    },
    get context() {
      return { data: device.data, now: device.now, companionId: device.companionId };
    },
    /** Runs a rule of `domain/` and commits what it returns. */
    perform(rule, ...args) {
      const records = rule(device.context, ...args);
      device.engine.commit(records);
      return records;
    },
    async restart() {
      await device.engine?.flush();
      device.engine = createEngine(device.storage, () => device.now.day);
      await device.engine.open();
    },
  };
  await device.restart();
  return device;
}
