import { finishOnboarding, profileOf } from '@/domain/profile/profile';
import { successorId } from '@/domain/records/ids';
import { reversalsOf, revert } from '@/domain/records/undo';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { skipOccurrence } from '@/domain/tasks/postponing';
import { addSteps } from '@/domain/tasks/steps';
import { changeTask, discardTask, setRepeat } from '@/domain/tasks/tasks';
import { openTasks, taskView } from '@/domain/tasks/taskView';
import { HOUR } from '@/domain/time/calendar';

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

test('both devices finish the same daily offline: one successor, one reward', async () => {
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

describe('a next copy that the other device takes back', () => {
  let id;
  beforeEach(async () => {
    id = await sharedTask({ kind: 'daily' });
    b.at += HOUR;
  });

  function skipAndUndo(phone) {
    const { data } = phone;
    phone.dispatch(revert, reversalsOf(data, phone.dispatch(skipOccurrence, id)));
  }
  async function expectDue(dates) {
    await syncAll([b, a]);
    expect([dueDates(a).sort(), dueDates(b).sort()]).toEqual([dates, dates]);
  }

  test('goes when the task was simply reopened', async () => {
    done(a, id);
    await syncAll(both);
    b.dispatch(reopen, wholeTask(id));
    await expectDue(['2027-01-06']);
  });

  test('goes when the routine was reopened and stopped', async () => {
    done(a, id);
    await syncAll(both);
    b.dispatch(reopen, wholeTask(id));
    b.dispatch(discardTask, id);
    await expectDue([]);
  });

  test('stays when this one finished the task', async () => {
    done(a, id);
    skipAndUndo(b);
    await expectDue(['2027-01-07']);
  });

  test('stays when this one skipped the task', async () => {
    a.dispatch(skipOccurrence, id);
    done(b, id);
    b.dispatch(reopen, wholeTask(id));
    await expectDue(['2027-01-07']);
  });

  test('stays when this one gave it steps', async () => {
    done(a, id);
    await syncAll(both);
    a.dispatch(addSteps, successorId(id), ['Find the mat']);
    b.dispatch(reopen, wholeTask(id));
    await expectDue(['2027-01-06', '2027-01-07']);
  });
});

describe.each([
  ['the first device first', () => syncAll([a, b])],
  ['the second device first', () => syncAll([b, a])],
])('a routine that two devices left differently, syncing %s', (_, sync) => {
  /** Days later, when what was finished or skipped is no longer in memory. */
  async function expectDue(dates) {
    for (const phone of both) {
      phone.at += 72 * HOUR;
      await phone.recordStore.archive();
      await phone.restart();
    }
    await sync();
    expect([dueDates(a).sort(), dueDates(b).sort()]).toEqual([dates, dates]);
    expect(await a.stored()).toEqual(await b.stored());
  }

  async function skippedThenRenamed() {
    const id = await sharedTask({ kind: 'daily' });
    a.at += HOUR;
    a.dispatch(skipOccurrence, id);
    b.at += 2 * HOUR;
    b.dispatch(changeTask, id, { title: 'Stretch gently' });
    return id;
  }

  test('skipped on one and edited later on the other, it stands once, and goes on when finished', async () => {
    const id = await skippedThenRenamed();
    await expectDue(['2027-01-06']);
    done(a, id);
    await expectDue(['2027-01-09']);
    expect(b.titles()).toEqual(['Stretch gently']);
  });

  test('the copy of such a skip stays if it was worked on', async () => {
    a.dispatch(addSteps, successorId(await skippedThenRenamed()), ['Find the mat']);
    await expectDue(['2027-01-06', '2027-01-07']);
  });

  test('edited on one and skipped later on the other, it stays skipped', async () => {
    const id = await sharedTask({ kind: 'daily' });
    a.dispatch(changeTask, id, { title: 'Stretch gently' });
    b.at += HOUR;
    b.dispatch(skipOccurrence, id);
    await expectDue(['2027-01-07']);
  });

  test('finished on one and given a repeat on the other, it gets the copy that the finish would have made', async () => {
    const id = await sharedTask();
    done(a, id);
    b.dispatch(setRepeat, id, { kind: 'daily' });
    b.dispatch(addSteps, id, ['Neck']);
    await expectDue(['2027-01-07']);
    expect(openTasks(a.data.groups, a.now)[0].steps).toMatchObject([{ step: { title: 'Neck' }, done: false }]);
    expect([a.coins(), b.coins()]).toEqual([5, 5]);
  });

  test('a next copy that the user stopped is not made again by an edit of the finished one', async () => {
    const id = await sharedTask({ kind: 'daily' });
    done(a, id);
    a.dispatch(discardTask, successorId(id));
    b.at += HOUR;
    b.dispatch(changeTask, id, { title: 'Stretch gently' });
    await expectDue([]);
  });
});
