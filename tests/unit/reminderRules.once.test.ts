import * as fc from 'fast-check';

import { planReminders } from '@/domain/reminders/reminders';
import { finish, wholeTask } from '@/domain/tasks/finishing';
import { reschedule, snooze } from '@/domain/tasks/postponing';
import { addTasks, changeTask, discardTask, setReminder } from '@/domain/tasks/tasks';
import { instantOf, momentAt, shiftDay } from '@/domain/time/calendar';

import { startDevice } from '../support/device';

let device;
beforeEach(async () => (device = await startDevice({ at: '2027-01-06T10:00:00+01:00', zone: 'Europe/Berlin' })));

function add(changes) {
  const [{ id }] = device.dispatch(addTasks, ['Task'], '2027-01-06', null);
  device.dispatch(changeTask, id, { dueTime: '19:00', reminderOffsetMin: 0, ...changes });
  return id;
}

const planned = (limit?) =>
  planReminders(device.data.groups, device.now, limit)
    .map(({ fireAt }) => momentAt(fireAt, device.zone))
    .map(({ day, time }) => `${day.slice(5)} ${time}`);

test.each([
  [0, '19:00'],
  [10, '18:50'],
  [30, '18:30'],
  [60, '18:00'],
])('an offset of %i minutes rings at %s', (reminderOffsetMin, time) => {
  add({ reminderOffsetMin });
  expect(planned()).toEqual([`01-06 ${time}`]);
});

test('a task with no time gets 09:00, and a time already past schedules nothing', () => {
  for (const dueDate of ['2027-01-06', '2027-01-07']) {
    const [task] = device.dispatch(setReminder, add({ dueDate, dueTime: null, reminderOffsetMin: null }), 0);
    expect(task.dueTime).toBe('09:00');
  }
  add({ dueTime: '10:00' });
  expect(planned()).toEqual(['01-07 09:00']);
});

test('finished and deleted tasks never ring', () => {
  device.dispatch(finish, wholeTask(add({})));
  device.dispatch(discardTask, add({ repeat: { kind: 'daily' } }));
  expect(planned()).toEqual([]);
});

test('a reminder moves with its task, and rests in Someday', () => {
  const id = add({});
  device.dispatch(reschedule, [id], '2027-01-08');
  expect(planned()).toEqual(['01-08 19:00']);
  device.dispatch(reschedule, [id], null);
  expect(planned()).toEqual([]);
  device.dispatch(reschedule, [id], '2027-01-07');
  expect(planned()).toEqual(['01-07 19:00']);
});

test('a reminder inside a snooze waits for its end, and one after it does not move', () => {
  const until = instantOf('2027-01-06', '18:00', device.zone);
  device.dispatch(snooze, add({ dueTime: '12:00' }), until);
  device.dispatch(snooze, add({}), until);
  expect(planned()).toEqual(['01-06 18:00', '01-06 19:00']);
});

test('a routine left unfinished reminds on its next days, and a snooze holds back only its own occurrence', () => {
  const id = add({ dueDate: '2026-12-01', dueTime: '08:00', repeat: { kind: 'weekdays' } });
  expect(planned(3)).toEqual(['01-07 08:00', '01-08 08:00', '01-11 08:00']);
  device.dispatch(snooze, `${id}_2027-01-06`, instantOf('2027-01-07', '09:00', device.zone));
  expect(planned(2)).toEqual(['01-07 08:00', '01-08 08:00']);
});

describe('nudge me again', () => {
  test('also rings at the time and 10 and 20 minutes after, until the task is put off or finished', () => {
    const id = add({ reminderOffsetMin: 30, nudge: true });
    expect(planned()).toEqual(['01-06 18:30', '01-06 19:00', '01-06 19:10', '01-06 19:20']);
    device.at = instantOf('2027-01-06', '19:05', device.zone);
    expect(planned()).toEqual(['01-06 19:10', '01-06 19:20']);
    device.dispatch(snooze, id, instantOf('2027-01-06', '20:05', device.zone));
    expect(planned()).toEqual(['01-06 20:05']);
    device.dispatch(finish, wholeTask(id));
    expect(planned()).toEqual([]);
  });

  test('takes the place of no other task’s reminder within a week, only of later ones', () => {
    add({ nudge: true });
    add({ dueDate: '2027-01-12' });
    add({ dueDate: '2027-01-20' });
    expect(planned(3)).toEqual(['01-06 19:00', '01-06 19:10', '01-12 19:00']);
  });

  test('still rings today when routines fill the week', () => {
    add({ nudge: true, repeat: { kind: 'daily' } });
    for (let count = 0; count < 9; count++) add({ dueTime: '21:00', repeat: { kind: 'daily' } });
    expect(planned().slice(0, 3)).toEqual(['01-06 19:00', '01-06 19:10', '01-06 19:20']);
    expect(planned().filter((ring) => ring.endsWith('21:00'))).toHaveLength(43);
  });
});

test('an offset reaches back over midnight, and a routine keeps its hour when the clocks change', () => {
  add({ dueDate: '2027-01-07', dueTime: '00:15', reminderOffsetMin: 30 });
  add({ dueDate: '2027-03-27', dueTime: '08:00', repeat: { kind: 'daily' } });
  expect(planned(3)).toEqual(['01-06 23:45', '03-27 08:00', '03-28 08:00']);
});

test('the plan is the soonest 48 of what counting day by day finds', async () => {
  const task = fc.record({
    day: fc.integer({ min: -5, max: 20 }),
    hour: fc.integer({ min: 0, max: 23 }),
    offset: fc.constantFrom(0, 10, 30, 60),
    every: fc.constantFrom(0, 0, 1, 3),
  });
  const property = fc.asyncProperty(fc.array(task, { maxLength: 100, size: 'max' }), async (tasks) => {
    device = await startDevice();
    const expected = tasks.flatMap(({ day, hour, offset, every }) => {
      add({
        dueDate: shiftDay('2027-01-06', day),
        dueTime: `${String(hour).padStart(2, '0')}:00`,
        reminderOffsetMin: offset,
        repeat: every ? { kind: 'everyNDays', interval: every } : null,
      });
      return Array.from({ length: every ? 60 : 1 }, (_, n) => Date.UTC(2027, 0, 6 + day + n * every, hour, -offset));
    });
    const soonest = expected.filter((at) => at > device.at).sort((a, b) => a - b);
    expect(planReminders(device.data.groups, device.now).map(({ fireAt }) => fireAt)).toEqual(soonest.slice(0, 48));
  });
  await fc.assert(property, { seed: 6, numRuns: 25 });
});
