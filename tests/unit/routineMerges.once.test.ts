import { reschedule, snooze } from '@/domain/tasks/postponing';
import { changeTask, discardTask, setRepeat } from '@/domain/tasks/tasks';

import { DAILY, exchange, startUser, weekly } from '../support/routines';

let a, b;
beforeEach(async () => {
  [a, b] = [await startUser(), await startUser({ at: '2027-01-06T11:00:00Z' })];
});

/** `a` does something to a task that `b` finishes meanwhile. */
async function whileTicked(change, repeat = DAILY) {
  a.add({ title: 'Pills 10mg', repeat });
  await exchange(a, b);
  change(a.openId());
  b.finish();
  await exchange(a, b);
}

async function expectOnBoth(date, rows) {
  for (const user of [a, b]) {
    await user.goTo(date);
    await user.recordStore.loadHistory('2027-01-01');
    expect([user.rows(), user.done().length, user.data.totals.coins]).toEqual([rows, 1, 5]);
  }
}

test('one renames, the other ticks: tomorrow’s has the new name', async () => {
  await whileTicked((id) => a.dispatch(changeTask, id, { title: 'Pills 20mg' }));
  await expectOnBoth('01-06', ['tomorrow 01-07']);
  expect([a, b].map((user) => user.open()[0].task.title)).toEqual(['Pills 20mg', 'Pills 20mg']);
});

test.each([
  ['stops it', (id) => a.dispatch(setRepeat, id, null)],
  ['deletes it', (id) => a.dispatch(discardTask, id)],
])('one %s, the other ticks: nothing is left to do', async (_, change) => {
  await whileTicked(change);
  await expectOnBoth('01-06', []);
  await expectOnBoth('02-01', []);
});

test('both tick: one reward', async () => {
  await whileTicked(a.finish);
  await expectOnBoth('01-06', ['tomorrow 01-07']);
});

test('one moves it to Friday later on, the other ticks: tomorrow’s is not lost', async () => {
  await whileTicked((id) => ((a.at += 7_200_000), a.dispatch(reschedule, [id], '2027-01-08')));
  await expectOnBoth('01-07', ['today 01-07']);
});

test('one snoozes and undoes that later on, the other ticks: it is in Done', async () => {
  await whileTicked((id) => ((a.at += 7_200_000), a.undoably(snooze, id, a.at + 1000)()));
  await expectOnBoth('01-06', ['tomorrow 01-07']);
});

test('one makes it weekly, the other ticks: it stays finished all week', async () => {
  await whileTicked((id) => a.dispatch(setRepeat, id, weekly(3)));
  await expectOnBoth('01-10', ['upcoming 01-13']);
});

test('one makes a task daily, the other ticks it: today’s is done, and the routine runs', async () => {
  await whileTicked((id) => a.dispatch(setRepeat, id, DAILY), null);
  await expectOnBoth('01-06', ['tomorrow 01-07']);
  await expectOnBoth('01-20', ['today 01-20']);
});
