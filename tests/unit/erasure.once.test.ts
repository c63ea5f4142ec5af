import { backupText } from '@/domain/backup/format';
import { eraseNow, recentlyDeleted, undelete } from '@/domain/records/erasure';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { addSteps } from '@/domain/tasks/steps';
import { changeTask, createTasks, discardTask } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { HOUR } from '@/domain/time/calendar';
import { standInFolder } from '@/services/sync/standIn';

import { startPhone, startPhones, syncAll } from '../support/syncing';

const DAY = 24 * HOUR;
const WORDS = /Clinic|Ward|Referral/;

let a, b, files, id, local;
beforeEach(async () => {
  files = new Map();
  local = standInFolder();
  a = await startPhone({ folder: standInFolder(files), local });
  [b] = await startPhones(1, files);
});

async function share(details = {}) {
  [{ id }] = a.dispatch(createTasks, [
    { title: 'Clinic', notes: 'Ward 4', steps: ['Referral'], dueDate: a.now.day, ...details },
  ]);
  await syncAll([a, b]);
}

async function passDays(days, phones = [a, b]) {
  for (const phone of phones) {
    phone.at += days * DAY + 1000;
    await phone.recordStore.archive();
    await phone.restart();
    await phone.recordStore.eraseExpired(phone.at);
  }
  await syncAll(phones);
}

const everywhere = async () =>
  [a.storage.values, b.storage.values, files, local.files].flatMap((texts) => [...texts.values()]).join() +
  backupText(await a.recordStore.everything(), a.at);
const waiting = (phone) => recentlyDeleted(phone.data.groups).map(({ title }) => title);

test('a deleted task waits for 30 days on every device, and can be brought back whole', async () => {
  await share();
  a.dispatch(discardTask, id);
  await passDays(29);
  expect([waiting(a), waiting(b)]).toEqual([['Clinic'], ['Clinic']]);
  b.dispatch(undelete, id);
  await syncAll([b, a]);
  await passDays(5);
  expect(taskView(a.data.groups, id)).toMatchObject({
    task: { title: 'Clinic', notes: 'Ward 4' },
    steps: [{ step: { title: 'Referral' } }],
  });
});

test('after that its words are on no device, in no file and in no new backup, and its reward stays', async () => {
  await share();
  a.dispatch(finish, wholeTask(id));
  a.dispatch(discardTask, id);
  await passDays(29);
  expect(await everywhere()).toMatch(WORDS);
  await passDays(1);
  expect(await everywhere()).not.toMatch(WORDS);
  expect([waiting(a), a.coins(), b.coins()]).toEqual([[], 5, 5]);
});

test('erasing now does the same at once, also to what another device typed meanwhile', async () => {
  await share();
  b.dispatch(changeTask, id, { notes: 'Ward 5' });
  b.dispatch(addSteps, id, ['Second Referral']);
  a.dispatch(discardTask, id);
  a.dispatch(eraseNow, [id]);
  await syncAll([a, b, a]);
  expect(await everywhere()).not.toMatch(WORDS);
});

test('a routine’s finished days lose their words with it', async () => {
  await share({ repeat: { kind: 'daily' } });
  for (let day = 0; day < 3; day++) {
    a.dispatch(finish, wholeTask(`${id}_${a.now.day}`));
    await passDays(1);
  }
  b.dispatch(discardTask, `${id}_${b.now.day}`);
  await passDays(1);
  await passDays(30);
  expect(await everywhere()).not.toMatch(WORDS);
  expect([a.coins(), b.coins()]).toEqual([15, 15]);
});

test('a device that returns after a year brings nothing back', async () => {
  await share();
  a.dispatch(discardTask, id);
  await passDays(31, [a]);
  await passDays(334, [a]);
  await passDays(365, [b]);
  await syncAll([a, b]);
  expect(await everywhere()).not.toMatch(WORDS);
  expect([b.titles(), b.state().status]).toEqual([[], 'ok']);
});

test('an older backup does not put erased words back unasked', async () => {
  await share();
  const backup = await a.recordStore.everything();
  a.dispatch(discardTask, id);
  await passDays(30);
  await a.recordStore.merge(backup);
  await syncAll([a, b]);
  expect(await everywhere()).not.toMatch(WORDS);
});
