import { growthOf } from '@/domain/companion/growth';
import { put } from '@/domain/records/writing';
import { milestonesOf } from '@/domain/rewards/milestones';
import { paidBy } from '@/domain/rewards/rewards';
import { balanceOf } from '@/domain/rewards/totals';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { addSteps } from '@/domain/tasks/steps';
import { addTasks, discardTask } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';

import { startDevice } from '../support/device';

let device;
beforeEach(async () => void (device = await startDevice()));

const add = (count) =>
  device.dispatch(addTasks, Array(count).fill('Task'), device.now.day).map(({ id }) => wholeTask(id));
const addStepsTo = ({ ownerId }, count) =>
  device.dispatch(addSteps, ownerId, Array(count).fill('Step')).map(({ id }) => ({ itemId: id, ownerId }));
const all = (rule, items) => items.map((item) => device.dispatch(rule, item)[0]);
const totals = () => ({
  coins: balanceOf(device.data.totals),
  xp: device.data.totals.xp.blossom ?? 0,
  bloom: device.data.bloom[device.now.day] ?? 0,
});
const buyRug = () =>
  device.dispatch((context) => [
    put(context, { type: 'purchase', id: 'purchase:rug-round', decorationId: 'rug-round', coins: 30, at: device.at }),
  ]);

test('three steps and their task pay 8 coins, and reopening the task leaves the steps paid', () => {
  const [task] = add(1);
  all(finish, [...addStepsTo(task, 3), task]);
  expect(totals()).toEqual({ coins: 8, xp: 19, bloom: 4 });
  all(reopen, [task]);
  expect(totals()).toEqual({ coins: 3, xp: 9, bloom: 3 });
  expect(taskView(device.data.groups, task.ownerId).steps.map(({ done }) => done)).toEqual([true, true, true]);
});

test('finishing and reopening 20 times changes nothing, and doing either twice counts once', () => {
  const [task] = add(1);
  for (let round = 0; round < 20; round++) {
    all(finish, [task, task]);
    expect(totals()).toEqual({ coins: 5, xp: 10, bloom: 1 });
    all(reopen, [task, task]);
  }
  expect(totals()).toEqual({ coins: 0, xp: 0, bloom: 0 });
});

test('reopening goes against the day and the companion that were credited', () => {
  const [yesterdays, todays] = add(2);
  device.companionId = 'cat';
  all(finish, [yesterdays]);
  device.at += 86_400_000;
  device.companionId = 'blossom';
  all(finish, [todays]);
  all(reopen, [yesterdays]);
  expect(totals()).toEqual({ coins: 5, xp: 10, bloom: 1 });
  expect(device.data.totals).toMatchObject({ xp: { cat: 0 }, fed: { cat: 0, blossom: 1 } });
});

test('spent coins leave no debt and are never minted again', () => {
  const six = add(6);
  all(finish, six);
  buyRug();
  all(reopen, six);
  expect(totals().coins).toBe(0);
  expect(all(finish, six).map(paidBy)).toEqual(Array(6).fill({ xp: 10, coins: 0 }));
  expect(totals().coins).toBe(0);
  all(finish, add(1));
  expect(totals().coins).toBe(5);
  all(reopen, [six[0]]);
  expect(totals().coins).toBe(5);
});

test('a partly spent reward pays back only what was taken', () => {
  const six = add(6);
  all(finish, [...six, ...addStepsTo(six[0], 2)]);
  buyRug();
  all(reopen, [six[1]]);
  expect(totals().coins).toBe(0);
  expect(all(finish, [six[1]]).map(paidBy)).toEqual([{ xp: 10, coins: 2 }]);
});

test('open steps stay unpaid, the last step never finishes its task, and deleting keeps rewards', () => {
  const [first, second] = add(2);
  addStepsTo(first, 2);
  all(finish, [first, ...addStepsTo(second, 1)]);
  expect(taskView(device.data.groups, second.ownerId).finish).toBeNull();
  device.dispatch(discardTask, first.ownerId);
  device.dispatch(discardTask, second.ownerId);
  expect(device.dispatch(finish, second)).toEqual([]);
  expect(totals()).toEqual({ coins: 6, xp: 13, bloom: 2 });
});

test('the bloom and a new stage are each marked once, when they are reached', () => {
  const milestones = add(21).map((task) => {
    const [reward] = device.dispatch(finish, task);
    return milestonesOf(device.data, reward)[0] ?? null;
  });
  expect(milestones.flatMap((milestone, index) => (milestone ? [[index + 1, milestone]] : []))).toEqual([
    [5, { kind: 'bloom' }],
    [20, { kind: 'stage', stage: 'young' }],
  ]);
});

test.each([
  [199, 'baby'],
  [200, 'young'],
  [599, 'young'],
  [600, 'grown'],
  [1499, 'grown'],
  [1500, 'special'],
])('%i XP is %s', (xp, stage) => expect(growthOf(xp).stage).toBe(stage));
