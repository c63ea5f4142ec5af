import { endFocus, newFocus } from '@/domain/focus/focus';
import { weekFrom } from '@/domain/insights/week';
import { categoryNamed, changeCategory } from '@/domain/tasks/categories';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { addSteps } from '@/domain/tasks/steps';
import { addTasks } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { MINUTE } from '@/domain/time/calendar';

import { startDevice } from '../support/device';

test('a week counts its own tasks, steps and focus, also once they are in the past', async () => {
  const device = await startDevice();
  const on = (day) => (device.at = Date.parse(`${day}T10:00:00Z`));
  const [home, work] = ['Home', 'Work'].map((name) => device.dispatch((context) => [categoryNamed(context, name)])[0]);
  const add = (category) => device.dispatch(addTasks, ['Task'], null, category?.id ?? null)[0].id;
  const finishOne = (category) => device.dispatch(finish, wholeTask(add(category)))[0];
  function focus(minutes) {
    const session = newFocus(25, null, device.at);
    device.at += minutes * MINUTE;
    device.dispatch(endFocus, session);
  }

  on('2027-01-03');
  finishOne(home);
  focus(25);
  on('2027-01-04');
  finishOne(home);
  finishOne(null);
  device.dispatch(reopen, wholeTask(finishOne(home).ownerId));
  focus(3);
  on('2027-01-10');
  const report = add(work);
  for (const step of device.dispatch(addSteps, report, ['One', 'Two']).filter(({ type }) => type === 'step')) {
    device.dispatch(finish, { itemId: step.id, ownerId: report });
  }
  focus(25);
  on('2027-01-11');
  device.dispatch(finish, wholeTask(report));
  await device.recordStore.archive();
  await device.restart();
  await device.recordStore.loadHistory('2027-01-04');

  const week = weekFrom(device.data, '2027-01-04');
  expect(week.days.map(({ finished }) => finished)).toEqual([2, 0, 0, 0, 0, 0, 2]);
  expect(week).toMatchObject({ finished: 4, focusMinutes: 28 });
  expect(week.topCategories).toEqual([
    { category: work, finished: 2 },
    { category: home, finished: 1 },
  ]);

  device.dispatch(changeCategory, work.id, { deleted: true });
  expect(weekFrom(device.data, '2027-01-04')).toMatchObject({ finished: 4, topCategories: [{ category: home }] });
  expect(taskView(device.data.groups, report)).not.toBeNull();
});
