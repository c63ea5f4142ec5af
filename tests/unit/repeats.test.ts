import { reversalsOf, revert } from '@/domain/records/undo';
import { nextDate } from '@/domain/routines/repeats';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { reschedule, skipOccurrence } from '@/domain/tasks/postponing';
import { addSteps, changeStep } from '@/domain/tasks/steps';
import { addTasks, changeTask, setRepeat } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';

import { startDevice } from '../support/device';

const daily = { kind: 'daily' };

let device;
beforeEach(async () => void (device = await startDevice()));

function routine(repeat, day) {
  const [{ id }] = device.dispatch(addTasks, ['Stretch'], day);
  device.dispatch(setRepeat, id, repeat);
  return id;
}
const open = () => openTasks(device.data.groups, device.now);
const dates = () =>
  open()
    .map(({ task }) => task.dueDate)
    .sort();

test.each([
  ['2027-01-05', '2027-01-06'],
  ['2027-01-01', '2027-01-06'],
  ['2027-01-06', '2027-01-07'],
  ['2027-01-07', '2027-01-08'],
])('a daily due %s and finished on 6 January comes back on %s', (due, next) => {
  device.dispatch(finish, wholeTask(routine(daily, due)));
  expect(dates()).toEqual([next]);
});

test('a weekly on Sunday that was moved to Tuesday comes back on Sunday', () => {
  const id = routine({ kind: 'weekly', weekday: 0 }, '2027-01-03');
  device.dispatch(reschedule, [id], '2027-01-05');
  device.dispatch(finish, wholeTask(id));
  expect(dates()).toEqual(['2027-01-10']);
});

test('a monthly day does not drift', () => {
  const monthly = { kind: 'monthlyDay', monthDay: 31 };
  const february = nextDate(monthly, '2027-01-31', '2027-01-31');
  expect([february, nextDate(monthly, february, february)]).toEqual(['2027-02-28', '2027-03-31']);
});

test('a custom rule keeps its weeks when its task is moved to before the week that it began in', () => {
  const custom = { kind: 'custom', weekdays: [0, 3], interval: 3, anchor: '2027-02-03' };
  const after = (due) => nextDate(custom, due, '2027-01-01');
  expect(['2027-01-06', '2027-01-13', '2027-01-17'].map(after)).toEqual(['2027-01-13', '2027-01-17', '2027-02-03']);
});

test('finish, reopen and finish again leave one copy, with the steps as they now are, undone', () => {
  const id = routine(daily, '2027-01-06');
  const [neck, back] = device.dispatch(addSteps, id, ['Neck', 'Back']);
  device.dispatch(finish, { itemId: neck.id, ownerId: id });
  device.dispatch(finish, wholeTask(id));
  device.dispatch(reopen, wholeTask(id));
  expect(dates()).toEqual(['2027-01-06']);
  device.dispatch(changeStep, id, back.id, { deleted: true });
  device.dispatch(finish, wholeTask(id));
  expect(open()).toMatchObject([
    { task: { dueDate: '2027-01-07' }, steps: [{ step: { title: 'Neck' }, done: false }] },
  ]);
  expect(device.data.totals.coins).toBe(6);
});

test('a touched copy survives reopening and is not made twice', () => {
  const id = routine(daily, '2027-01-06');
  device.dispatch(finish, wholeTask(id));
  device.dispatch(changeTask, open()[0].task.id, { title: 'Stretch longer' });
  device.dispatch(reopen, wholeTask(id));
  expect(dates()).toEqual(['2027-01-06', '2027-01-07']);
  device.dispatch(finish, wholeTask(id));
  expect(open().map(({ task }) => task.title)).toEqual(['Stretch longer']);
});

test('two finishes in a row, both taken back, leave the routine as it was', () => {
  const id = routine(daily, '2027-01-05');
  device.dispatch(finish, wholeTask(id));
  const copy = wholeTask(open()[0].task.id);
  device.dispatch(finish, copy);
  device.dispatch(reopen, copy);
  device.dispatch(reopen, wholeTask(id));
  expect(dates()).toEqual(['2027-01-05']);
});

test('a copy that was finished long ago is not brought back by finishing its forerunner again', async () => {
  const id = routine(daily, '2027-01-06');
  device.dispatch(finish, wholeTask(id));
  device.dispatch(finish, wholeTask(open()[0].task.id));
  device.dispatch(reopen, wholeTask(id));
  device.at += 2 * 86_400_000;
  await device.recordStore.archive();
  await device.restart();
  device.dispatch(finish, wholeTask(id));
  await device.recordStore.flush();
  expect([dates(), device.data.totals.coins]).toEqual([['2027-01-08'], 10]);
});

test('skipping pays nothing and can be undone', () => {
  const id = routine(daily, '2027-01-06');
  const reversals = reversalsOf(device.data, device.dispatch(skipOccurrence, id));
  expect([dates(), device.data.totals.coins]).toEqual([['2027-01-07'], 0]);
  device.dispatch(revert, reversals);
  expect(open().map(({ task }) => task.id)).toEqual([id]);
});

test('a repeat dates a Someday task today, and rests while it has no date', () => {
  const id = routine(daily, null);
  expect(dates()).toEqual(['2027-01-06']);
  device.dispatch(reschedule, [id], null);
  device.dispatch(finish, wholeTask(id));
  expect(dates()).toEqual([]);
});
