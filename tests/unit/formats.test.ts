import { readBackup } from '@/domain/backup/format';
import { finishedList } from '@/domain/lists/lists';
import { profileOf } from '@/domain/profile/profile';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { openTasks } from '@/domain/tasks/taskView';

import backup from '../fixtures/backup-v1.json';
import stored from '../fixtures/stored-v1.json';
import { memoryStorage, startDevice } from '../support/device';

// Users' devices and files hold data like these two fixtures. They are never rewritten: a new format gets new ones.
const OPENERS = {
  storage: () => startDevice({ storage: memoryStorage(new Map(Object.entries(stored))) }),
  async backup() {
    const device = await startDevice();
    await device.recordStore.merge(await readBackup(JSON.stringify(backup)));
    return device;
  },
};

test.each(Object.entries(OPENERS))('version 1 of the %s opens whole, and can be worked on', async (_, open) => {
  const device = await open();
  await device.recordStore.loadHistory(100);
  const openNow = () =>
    Object.fromEntries(openTasks(device.data.groups, device.now).map((view) => [view.task.title, view]));
  const finished = finishedList(device.data.groups, '');

  expect([...device.storage.values.keys()].filter((key) => key.startsWith('aside/'))).toEqual([]);
  expect(device.data.totals).toMatchObject({ coins: 15, xp: { blossom: 28 }, fed: { blossom: 2 } });
  expect(finished.map(({ task }) => task.title)).toEqual(['Call the dentist', 'Water the plants']);
  expect(openNow()).toMatchObject({
    'Water the plants': { task: { dueDate: '2027-01-06', repeat: { kind: 'daily' } } },
    'Write to Ayşe 💌': { task: { notes: 'Line one\n"Line two"' }, steps: [{ done: true }, { done: false }] },
    ピアノを習う: { task: { dueDate: null } },
  });
  expect(profileOf(device.data)).toMatchObject({
    settings: { onboarded: true, bloomTarget: 3, theme: 'dark' },
    companions: { blossom: { nickname: 'Momo' } },
    placements: [{ decorationId: 'plant-cactus', slot: 0 }],
  });

  device.dispatch(finish, wholeTask(openNow()['Fold the laundry'].task.id));
  device.dispatch(reopen, wholeTask(finished[1].task.id));
  await device.restart();
  expect(device.data.totals).toMatchObject({ coins: 11, xp: { blossom: 28 }, fed: { blossom: 2 } });
  expect(openNow()['Water the plants'].task.dueDate).toBe('2027-01-06');
});
