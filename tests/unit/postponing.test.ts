import { nextRollover, openList } from '@/domain/lists/lists';
import { reversalsOf, revert } from '@/domain/records/undo';
import { reschedule, snooze, snoozeChoices, snoozeEnd, wake } from '@/domain/tasks/postponing';
import { addTasks, changeTask, setDueTime } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { HOUR, instantOf, momentAt, nextDayStart } from '@/domain/time/calendar';

import { startDevice } from '../support/device';

const zone = 'Europe/Berlin';
const berlin = (wall) => momentAt(instantOf(...wall.split(' '), zone), zone);

let device;
beforeEach(async () => void (device = await startDevice({ at: '2027-01-06T09:00:00Z', zone })));

const add = (title, day) => device.dispatch(addTasks, [title], day)[0].id;
const task = (id) => taskView(device.data.groups, id).task;
const list = (segment) =>
  Object.fromEntries(
    Object.entries(openList(device.data.groups, segment, device.now))
      .filter(([, tasks]) => tasks.length > 0)
      .map(([name, tasks]) => [name, tasks.map(({ title }) => title)]),
  );

test('lists follow from the due date, and Someday is never overdue', () => {
  Object.entries({ old: '2027-01-05', now: '2027-01-06', next: '2027-01-07', far: '2027-01-08', idea: null }).forEach(
    ([title, day]) => add(title, day),
  );
  expect(['today', 'tomorrow', 'upcoming', 'someday'].map(list)).toEqual([
    { due: ['now'], stillAround: ['old'] },
    { due: ['next'] },
    { due: ['far'] },
    { due: ['idea'] },
  ]);
  device.at += 400 * 24 * HOUR;
  expect(list('today').stillAround).toHaveLength(4);
  expect(list('someday')).toEqual({ due: ['idea'] });
});

test('this evening is offered until 17:00, and the default snooze comes first', () => {
  const offered = (wall, preferred) =>
    snoozeChoices(berlin(wall), preferred)
      .map(({ until }) => momentAt(until, zone))
      .map(({ date, time }) => `${date} ${time}`);
  expect(offered('2027-01-06 16:59', 'evening')).toEqual(['2027-01-06 18:00', '2027-01-06 17:59', '2027-01-07 09:00']);
  expect(offered('2027-01-06 17:00', 'evening')).toEqual(['2027-01-06 18:00', '2027-01-07 09:00']);
  expect(offered('2027-03-27 23:30', 'tomorrow')).toEqual(['2027-03-28 09:00', '2027-03-28 00:30']);
  expect(offered('2027-01-07 00:40', 'tomorrow')[0]).toBe('2027-01-07 09:00');
  expect(offered('2027-01-07 04:00', 'tomorrow')[0]).toBe('2027-01-08 09:00');
});

test('a snoozed task stands among the tasks of the day on which it wakes', () => {
  const id = add('Call', '2027-01-06');
  device.dispatch(snooze, id, snoozeEnd('tomorrow', device.now));
  expect([list('today'), task(id).dueDate]).toEqual([{ snoozed: ['Call'] }, '2027-01-06']);
  expect(nextRollover(device.data.groups, device.now)).toBe(berlin('2027-01-07 00:00').at);
  device.at = berlin('2027-01-07 08:59').at;
  expect(list('today')).toEqual({ snoozed: ['Call'] });
  device.at = nextRollover(device.data.groups, device.now);
  expect([device.now.time, list('today')]).toEqual(['09:00', { due: ['Call'] }]);
  device.at += 24 * HOUR;
  expect(list('today')).toEqual({ stillAround: ['Call'] });
});

test('a task woken early stands among today’s too', () => {
  const id = add('Call', '2027-01-05');
  device.dispatch(snooze, id, device.at + HOUR);
  device.dispatch(wake, id);
  expect(list('today')).toEqual({ due: ['Call'] });
});

test('rescheduling keeps the time and clears the snooze, and its undo keeps a later edit', () => {
  const id = add('Call', '2027-01-06');
  device.dispatch(setDueTime, id, '19:00');
  device.dispatch(snooze, id, device.at + HOUR);
  const before = { data: device.data, task: task(id) };
  const reversals = reversalsOf(before.data, device.dispatch(reschedule, [id], '2027-01-08'));
  expect(task(id)).toMatchObject({ dueDate: '2027-01-08', dueTime: '19:00', snoozedUntil: null });
  device.dispatch(changeTask, id, { title: 'Call back' });
  device.dispatch(revert, reversals);
  expect(task(id)).toEqual({ ...before.task, title: 'Call back', stamps: expect.anything() });
});

test('travel moves today, and leaves a task’s date and time as they were', () => {
  const id = add('Call', '2027-01-06');
  device.dispatch(setDueTime, id, '08:00');
  device.zone = 'Pacific/Honolulu';
  expect([device.now.day, list('tomorrow'), task(id).dueTime]).toEqual(['2027-01-05', { due: ['Call'] }, '08:00']);
});

test.each([
  ['a skipped time', '2027-03-28', '02:30', zone, '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '02:30', zone, '2027-10-31T00:30:00.000Z'],
  ['the morning after a change', '2027-03-14', '09:00', 'America/New_York', '2027-03-14T13:00:00.000Z'],
  ['a quarter-hour zone', '2027-01-06', '00:00', 'Asia/Kathmandu', '2027-01-05T18:15:00.000Z'],
])('%s has one instant', (_, day, time, place, instant) => {
  expect(new Date(instantOf(day, time, place)).toISOString()).toBe(instant);
});

test('a day with no midnight still begins', () => {
  const eve = momentAt(Date.parse('2027-09-04T20:00:00Z'), 'America/Santiago');
  expect(momentAt(nextDayStart(eve), eve.zone)).toMatchObject({ day: '2027-09-05', time: '01:00' });
});
