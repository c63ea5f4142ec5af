import { backupText, readBackup } from '@/domain/backup/format';
import { openList } from '@/domain/lists/lists';
import { changeCompanion, finishOnboarding, profileOf } from '@/domain/profile/profile';
import { reversalsOf, revert } from '@/domain/records/undo';
import { categoryNamed, changeCategory } from '@/domain/tasks/categories';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { moveMany, reschedule, snooze } from '@/domain/tasks/postponing';
import { addSteps, changeStep, moveStep } from '@/domain/tasks/steps';
import { addTasks, changeTask, discardTask, setReminder, setRepeat } from '@/domain/tasks/tasks';
import { openTasks, taskView } from '@/domain/tasks/taskView';
import { HOUR } from '@/domain/time/calendar';

import { startDevice } from '../support/device';
import { spend, startPhones, syncAll } from '../support/syncing';

let a, b, both;
beforeEach(async () => {
  [a, b] = both = await startPhones(2);
});

const done = (phone, id) => phone.dispatch(finish, wholeTask(id));
const dueDates = (phone) => openTasks(phone.data.groups, phone.now).map(({ task }) => task.dueDate);

async function sharedTask(repeat = null) {
  const id = a.add('Stretch');
  a.dispatch(setRepeat, id, repeat);
  await syncAll(both);
  return id;
}

test('both devices finish the same daily offline: one reward, and one open tomorrow', async () => {
  const id = await sharedTask({ kind: 'daily' });
  done(a, id);
  b.at += HOUR;
  done(b, id);
  await syncAll(both);
  for (const phone of both) {
    expect(dueDates(phone)).toEqual(['2027-01-07']);
    expect(phone.data.totals).toMatchObject({ coins: 5, xp: { blossom: 10 } });
  }
});

test('onboarding a second device never resets the first one’s progress', async () => {
  a.dispatch(finishOnboarding, 'Momo', 8);
  done(a, a.add('Water plants'));
  b.at += HOUR;
  b.dispatch(finishOnboarding, 'Sakura', 3);
  await syncAll(both);
  for (const phone of both) {
    expect(profileOf(phone.data)).toMatchObject({
      settings: { bloomTarget: 8 },
      companions: { blossom: { nickname: 'Momo' } },
    });
    expect(phone.data.totals).toMatchObject({ coins: 5, xp: { blossom: 10 } });
  }
});

test('each device finishes a different task offline: both rewards count', async () => {
  const ids = [await sharedTask(), await sharedTask()];
  both.forEach((phone, index) => done(phone, ids[index]));
  await syncAll(both);
  for (const phone of both) expect(phone.data.totals).toMatchObject({ coins: 10, xp: { blossom: 20 } });
});

test('one finishes a task, the other renames it later: finished and renamed', async () => {
  const id = await sharedTask();
  done(a, id);
  b.at += HOUR;
  b.dispatch(changeTask, id, { title: 'Stretch gently' });
  await syncAll(both);
  for (const phone of both) {
    expect(taskView(phone.data.groups, id)).toMatchObject({ task: { title: 'Stretch gently' }, finish: { xp: 10 } });
  }
});

test('both spend the same coins: both purchases stay, 0 coins, and the next task pays 5', async () => {
  for (let count = 0; count < 6; count++) done(a, a.add('Small thing'));
  await syncAll(both);
  a.dispatch(spend, 'rug', 30);
  b.dispatch(spend, 'lamp', 30);
  await syncAll(both);
  for (const phone of both) expect([phone.owned(), phone.coins()]).toEqual([['lamp', 'rug'], 0]);
  done(b, b.add('One more'));
  await syncAll(both);
  expect([a.coins(), b.coins()]).toEqual([5, 5]);
});

test('an edit on a clock that is a day behind still wins over the version that it edits', async () => {
  const id = await sharedTask();
  b.at -= 24 * HOUR;
  b.dispatch(changeTask, id, { title: 'Edited second' });
  await syncAll(both);
  expect(a.titles()).toEqual(['Edited second']);
});

test('a tie is broken the same way on both, and a deletion travels', async () => {
  const id = await sharedTask();
  a.dispatch(changeTask, id, { title: 'Mine' });
  b.dispatch(changeTask, id, { title: 'Yours' });
  await syncAll(both);
  expect([a.titles(), b.titles()]).toEqual([['Yours'], ['Yours']]);
  a.dispatch(discardTask, id);
  await syncAll(both);
  expect(b.titles()).toEqual([]);
});

test('the entitlement is never synced', async () => {
  a.recordStore.commit([], { entitlement: { plusActive: true, expiresAt: null, productId: 'yearly' } });
  await sharedTask();
  expect([...a.folder.files.values()].join()).not.toContain('yearly');
  expect(b.recordStore.store.getState().device.entitlement.plusActive).toBe(false);
});

describe.each([
  ['the first device first', () => syncAll([a, b])],
  ['the second device first', () => syncAll([b, a])],
])('syncing %s', (_, sync) => {
  let id;
  beforeEach(async () => {
    id = await sharedTask();
    a.at += HOUR;
    b.at += 2 * HOUR;
  });

  const viewOn = (phone) => taskView(phone.data.groups, id);
  async function expectOnBoth(read, expected) {
    await sync();
    expect(both.map(read)).toEqual([expected, expected]);
    expect(await a.stored()).toEqual(await b.stored());
  }
  const notes = (phone) => viewOn(phone).task.notes;

  test.each([
    ['snoozes', (context) => snooze(context, id, context.now.at + HOUR), 'snoozedUntil'],
    ['taps a priority', (context) => changeTask(context, id, { priority: 'high' }), 'priority'],
  ])('one types notes and the other %s: both hold', async (_, rule, field) => {
    a.dispatch(changeTask, id, { notes: 'Ask about the dose' });
    const [changed] = b.dispatch(rule);
    await expectOnBoth((phone) => [notes(phone), viewOn(phone).task[field]], ['Ask about the dose', changed[field]]);
  });

  test('both change the notes: both texts are there once, until the next edit replaces them', async () => {
    a.dispatch(changeTask, id, { notes: 'From the phone' });
    b.dispatch(changeTask, id, { notes: 'From the tablet' });
    await expectOnBoth(notes, 'From the phone\n\nFrom the tablet');
    await expectOnBoth(notes, 'From the phone\n\nFrom the tablet');
    a.dispatch(changeTask, id, { notes: 'Tidied' });
    await expectOnBoth(notes, 'Tidied');
  });

  test('Move all and Undo on a stale device erase nothing, and bring no deleted task back', async () => {
    const gone = await sharedTask();
    a.dispatch(changeTask, id, { title: 'Renamed', notes: 'Typed' });
    a.dispatch(setReminder, id, 10);
    a.dispatch(discardTask, gone);
    const { data } = b;
    b.dispatch(revert, reversalsOf(data, b.dispatch(moveMany, [id, gone], '2027-01-07')));
    await expectOnBoth(
      (phone) => [phone.titles(), notes(phone), viewOn(phone).task.reminderOffsetMin],
      [['Renamed'], 'Typed', 10],
    );
  });

  test('one deletes, the other moves it: deleted', async () => {
    a.dispatch(discardTask, id);
    b.dispatch(reschedule, [id], null);
    await expectOnBoth((phone) => phone.titles(), []);
  });

  test('one moves a step, the other renames another: both hold', async () => {
    const steps = a.dispatch(addSteps, id, ['One', 'Two', 'Three']);
    await sync();
    b.dispatch(changeStep, id, steps[1].id, { title: 'Second' });
    a.at += 3 * HOUR;
    a.dispatch(moveStep, id, steps[2].id, 0);
    await expectOnBoth((phone) => viewOn(phone).steps.map(({ step }) => step.title), ['Three', 'One', 'Second']);
  });

  test('dressing the companion on a new install keeps its name', async () => {
    a.dispatch(finishOnboarding, 'Momo', 5);
    b.dispatch(finishOnboarding, 'Sakura', 5);
    b.dispatch(changeCompanion, 'blossom', { outfitId: 'bow' });
    await expectOnBoth(
      ({ data }) => profileOf(data).companions.blossom,
      expect.objectContaining({ nickname: 'Momo', outfitId: 'bow' }),
    );
  });

  test('a category made on both is one, with all its tasks, and deleting it deletes both', async () => {
    for (const [phone, name] of [
      [a, 'Work'],
      [b, 'work'],
    ]) {
      const [category] = phone.dispatch((context) => [categoryNamed(context, name)]);
      phone.dispatch(addTasks, ['Report'], phone.now.day, category.id);
    }
    const sizes = ({ data, now }) =>
      profileOf(data).categories.map((category) => openList(data.groups, 'today', now, category.id).due.length);
    await expectOnBoth(sizes, [2]);
    a.dispatch(changeCategory, profileOf(a.data).categories[0].id, { deleted: true });
    await expectOnBoth(sizes, []);
  });

  test('after an edit with the clock a year ahead, later edits still win, over that and over an older backup', async () => {
    a.at += 365 * 24 * HOUR;
    a.dispatch(changeTask, id, { title: 'From the future', notes: 'Old' });
    const backup = await a.recordStore.everything();
    a.at -= 365 * 24 * HOUR;
    await sync();
    b.dispatch(changeTask, id, { title: 'Older edit' });
    a.at += 5 * HOUR;
    a.dispatch(changeTask, id, { title: 'Newest', notes: 'New' });
    await b.recordStore.merge(backup);
    await expectOnBoth((phone) => [phone.titles(), notes(phone)], [['Newest'], 'New']);
  });

  test('six tasks pay for the rug on one, the other reopens them, and they are finished again: 0', async () => {
    const ids = Array.from({ length: 6 }, () => a.add('Small thing'));
    for (const each of ids) done(a, each);
    await sync();
    a.dispatch(spend, 'rug', 30);
    for (const each of ids) b.dispatch(reopen, wholeTask(each));
    await sync();
    for (const each of ids) done(b, each);
    await expectOnBoth((phone) => [phone.owned(), phone.coins()], [['rug'], 0]);
    done(a, id);
    await expectOnBoth((phone) => phone.coins(), 5);
  });

  test('a field, a setting and a kind of record from a newer release are kept and passed on', async () => {
    const version = { updatedAt: a.at, deleted: false };
    const news = [
      { ...viewOn(a).task, colour: 'teal', stamps: { colour: a.at } },
      { type: 'attachment', id: 'attachment:1', ownerId: id, ...version, size: 3 },
      { type: 'setting', id: 'setting:font', name: 'font', value: 'large', ...version },
    ];
    await a.recordStore.merge(await readBackup(backupText(news, a.at)));
    await sync();
    b.dispatch(changeTask, id, { title: 'Edited by the older one' });
    const kept = ({ data }) =>
      [...data.groups.values()]
        .flat()
        .flatMap((record) => record.colour ?? record.size ?? record.value ?? [])
        .sort();
    await expectOnBoth(kept, [3, 'large', 'teal']);
  });
});

test('two browser tabs on one storage keep each other’s fields', async () => {
  const id = a.add('Stretch');
  await a.recordStore.flush();
  const tab = await startDevice({ storage: a.storage });
  a.dispatch(changeTask, id, { notes: 'Typed' });
  await a.recordStore.flush();
  tab.dispatch(changeTask, id, { priority: 'high' });
  await tab.recordStore.flush();
  expect(taskView(tab.data.groups, id).task).toMatchObject({ notes: 'Typed', priority: 'high' });
});
