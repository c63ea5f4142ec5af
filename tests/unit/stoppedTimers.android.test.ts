/* eslint-disable @typescript-eslint/no-require-imports -- A module that loaded earlier could keep a working timer. */
const realSetTimeout = setTimeout;

test('the last changes reach the local copy on leaving the screen, where Android stops all timers', async () => {
  // React Native runs these three as microtasks, which go on.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { localStore } = require('@/services/sync/local');
  const { createSync } = require('@/store/sync/createSync');
  const { startPhone } = require('../support/syncing');
  const syncOf = ({ recordStore }) => createSync(recordStore, { local: localStore(), cloud: null });

  async function leaveAndRestore() {
    const phone = await startPhone();
    // Enough for the work to be done in slices.
    for (let index = 0; index < 300; index++) phone.add(`Task ${index}`);
    await syncOf(phone).pause();
    const restored = await startPhone();
    await syncOf(restored).runLocal();
    return restored.titles();
  }

  let timer;
  const stuck = new Promise((resolve) => (timer = realSetTimeout(resolve, 30_000, ['waiting on a timer'])));
  const titles = await Promise.race([leaveAndRestore(), stuck]);
  jest.useRealTimers();
  clearTimeout(timer);
  expect(titles).toHaveLength(300);
});
