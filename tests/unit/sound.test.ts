import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { wholeTask } from '@/domain/tasks/finishing';
import { addTasks } from '@/domain/tasks/tasks';
import { dispatch, recordStore, setSetting } from '@/store/records/recordStore';
import { finishItem } from '@/store/tasks/finishing';

test('a finish plays its sound without interrupting music or breaking silent mode, and one switch stops it', async () => {
  jest.useFakeTimers();
  await recordStore.open();
  async function finishOne() {
    const [{ id }] = dispatch((context) => addTasks(context, ['Tea'], context.now.day));
    finishItem(wholeTask(id));
    await jest.advanceTimersByTimeAsync(100);
  }
  await finishOne();
  const { play } = createAudioPlayer.mock.results[0].value;
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  expect(play).toHaveBeenCalledTimes(1);
  setSetting('sound', false);
  await finishOne();
  expect(play).toHaveBeenCalledTimes(1);
});
