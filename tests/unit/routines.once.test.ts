import { weekFrom } from '@/domain/insights/week';
import { nextRollover } from '@/domain/lists/lists';
import { checkRecord } from '@/domain/records/schema';
import { lastDoneAt } from '@/domain/routines/occurrences';
import { categoryNamed } from '@/domain/tasks/categories';
import { finish, reopen } from '@/domain/tasks/finishing';
import { moveMany, reschedule, skipOccurrence, snooze, snoozeEnd } from '@/domain/tasks/postponing';
import { addSteps, changeStep } from '@/domain/tasks/steps';
import { changeTask, discardTask, setDueTime, setRepeat } from '@/domain/tasks/tasks';
import { laterOccurrences, taskView } from '@/domain/tasks/taskView';
import { momentOf } from '@/domain/time/calendar';
import { loadLastDone } from '@/store/routines/lastDone';

import { DAILY, startUser, weekly } from '../support/routines';

let user;
beforeEach(async () => void (user = await startUser()));
afterEach(async () => {
  for (const record of await user.recordStore.everything()) expect(checkRecord(record)).toHaveProperty('record');
});

const move = (date) => user.undoably(reschedule, [user.openId()], date && `2027-${date}`);
const tickStep = ({ step }, rule = finish) => user.dispatch(rule, { itemId: step.id, ownerId: step.taskId });
const ticks = () => user.open()[0].steps.map(({ done }) => done);
const coins = () => user.data.totals.coins;

describe('exactly one occurrence is open', () => {
  test('a daily that was missed for days is among today’s, and finishing it leaves none on Today', async () => {
    await user.goTo('01-01');
    user.add({ repeat: DAILY });
    user.finish();
    await user.goTo('01-06');
    expect(user.rows()).toEqual(['today 01-06']);
    user.finish();
    expect([user.rows(), coins()]).toEqual([['tomorrow 01-07'], 10]);
  });

  test('Monday’s weekly is still around on Wednesday, and stays finished for the rest of the week', async () => {
    user.add({ repeat: weekly(1), dueDate: '2027-01-04' });
    expect(user.rows()).toEqual(['today stillAround 01-04']);
    user.finish();
    await user.goTo('01-09');
    expect(user.rows()).toEqual(['upcoming 01-11']);
    await user.goTo('01-18');
    expect(user.rows()).toEqual(['today 01-18']);
  });

  test('a weekly on Sunday that is moved to Tuesday and finished comes back on Sunday', async () => {
    user.add({ repeat: weekly(0), dueDate: '2027-01-10' });
    move('01-12');
    await user.goTo('01-12');
    user.finish();
    expect(user.rows()).toEqual(['upcoming 01-17']);
  });

  test('a daily due tomorrow and finished today comes back the day after tomorrow', async () => {
    user.add({ repeat: DAILY, dueDate: '2027-01-07' });
    user.finish();
    await user.goTo('01-07');
    expect(user.rows()).toEqual(['tomorrow 01-08']);
  });

  test.each([
    ['snoozed', () => user.dispatch(snooze, user.openId(), snoozeEnd('tomorrow', user.now))],
    ['moved', () => move('01-07')],
  ])('a daily %s to tomorrow is one row there, and finishing it leaves none', async (_, putOff) => {
    user.add({ repeat: DAILY });
    putOff();
    await user.goTo('01-07');
    expect(user.rows()).toEqual(['today 01-07']);
    user.finish();
    expect(user.rows()).toEqual(['tomorrow 01-08']);
  });

  test('a daily moved some days on waits for that day, and so do its reminders', async () => {
    user.add({ repeat: DAILY });
    move('01-10');
    await user.goTo('01-08');
    expect(user.rows()).toEqual(['upcoming 01-10']);
    expect(laterOccurrences(user.data.groups, user.openId()).next().value.dueDate).toBe('2027-01-11');
  });

  test('bringing a routine that starts tomorrow to today does not use up tomorrow’s', () => {
    user.add({ repeat: DAILY, dueDate: '2027-01-07' });
    move('01-06');
    user.finish();
    expect(user.rows()).toEqual(['tomorrow 01-07']);
  });

  test.each([[DAILY], [null]])(
    'a past date holds for the day on which it is picked, given repeat %j',
    async (repeat) => {
      user.add({ repeat });
      move('01-05');
      user.dispatch(setRepeat, user.openId(), DAILY);
      expect(user.rows()).toEqual(['today stillAround 01-05']);
      const id = user.finish();
      expect(user.rows()).toEqual(['today 01-06']);
      user.reopen(id);
      await user.goTo('01-07');
      expect(user.rows()).toEqual(['today 01-07']);
    },
  );

  test('a task that has been around for days becomes today’s when it is made daily', async () => {
    user.add();
    await user.goTo('01-09');
    user.dispatch(setRepeat, user.openId(), DAILY);
    expect(user.rows()).toEqual(['today 01-09']);
  });

  test('a tick with the clock a year ahead does not silence the routine for a year', async () => {
    user.add({ repeat: weekly(3) });
    user.finish();
    await user.goTo('2028-01-05');
    user.finish();
    await user.goTo('01-08');
    expect(user.rows()).toEqual(['upcoming 01-13']);
  });

  test('a late tick closes the occurrence that it was shown for, and pays once', async () => {
    user.add({ repeat: DAILY });
    const shown = user.openId();
    await user.goTo('01-08');
    user.finish(shown);
    user.finish(shown);
    expect([user.rows(), coins()]).toEqual([['today 01-08'], 5]);
  });
});

describe('the small hours', () => {
  test.each([0, 2, 4])('with days from %i:00, a 23:00 daily ticked at 00:40 shows no second row', async (hour) => {
    user.dayStart = hour;
    user.add({ repeat: DAILY, dueTime: '23:00' });
    await user.goTo('01-07', '00:40');
    expect(taskView(user.data.groups, user.finish()).task.dueDate).toBe('2027-01-06');
    await user.goTo('01-07', '03:59');
    expect(user.rows()).toEqual(['tomorrow 01-07']);
    user.at = nextRollover(user.data.groups, user.now);
    expect([user.now.time, user.rows()]).toEqual(['04:00', ['today 01-07']]);
  });

  test('today’s is there from midnight if yesterday’s was finished in time', async () => {
    user.add({ repeat: DAILY });
    user.finish();
    await user.goTo('01-07', '00:40');
    expect(user.rows()).toEqual(['today 01-07']);
  });

  test('a 01:00 dose ticked at 01:05 is tonight’s, even if last night’s was missed', async () => {
    user.add({ repeat: DAILY, dueTime: '01:00' });
    await user.goTo('01-07', '01:05');
    user.finish();
    await user.goTo('01-07');
    expect(user.rows()).toEqual(['tomorrow 01-08']);
  });

  test('Move all to Today at 00:40 does not cost that evening’s dose', async () => {
    user.add({ repeat: DAILY, dueTime: '23:00' });
    await user.goTo('01-07', '00:40');
    user.dispatch(moveMany, [user.openId()], '2027-01-07');
    expect(user.rows()).toEqual(['today 01-06']);
    user.finish();
    await user.goTo('01-07');
    expect(user.rows()).toEqual(['today 01-07']);
  });
});

describe('what belongs to the routine, and what to the occurrence', () => {
  test('edits carry forward, and Done keeps the title and the time of the finish', () => {
    user.add({ repeat: DAILY, title: 'Pills 10mg' });
    user.finish();
    user.dispatch(changeTask, user.openId(), { title: 'Pills 20mg', notes: 'With food', priority: 'high' });
    user.dispatch(setDueTime, user.openId(), '08:00');
    user.dispatch(skipOccurrence, user.openId());
    expect(user.open()[0].task).toMatchObject({ title: 'Pills 20mg', notes: 'With food', dueTime: '08:00' });
    expect(user.done()).toMatchObject([{ task: { title: 'Pills 10mg' }, finish: { at: user.at } }]);
  });

  test('renaming a finished one renames the routine only if they had the same title', () => {
    user.add({ repeat: DAILY, title: 'Pils 10mg' });
    const id = user.finish();
    const titles = () => [...user.done(), ...user.open()].map(({ task }) => task.title);
    user.dispatch(changeTask, id, { title: 'Pills 10mg' });
    expect(titles()).toEqual(['Pills 10mg', 'Pills 10mg']);
    user.dispatch(changeTask, user.openId(), { title: 'Pills 20mg' });
    user.dispatch(changeTask, id, { title: 'Pills, 10mg' });
    expect(titles()).toEqual(['Pills, 10mg', 'Pills 20mg']);
  });

  test('steps start undone each time, and those ticked on a missed day keep their rewards', async () => {
    user.add({ repeat: DAILY, steps: ['Neck', 'Back'] });
    const [neck, back] = user.open()[0].steps;
    tickStep(neck);
    user.dispatch(changeStep, back.step.taskId, back.step.id, { deleted: true });
    user.dispatch(addSteps, user.openId(), ['Arms']);
    expect(ticks()).toEqual([true, false]);
    await user.goTo('01-09');
    expect(user.open()[0].steps.map(({ step }) => step.title)).toEqual(['Neck', 'Arms']);
    expect([ticks(), coins()]).toEqual([[false, false], 1]);
  });

  test('a ticked step stays ticked, and pays once, when its task starts or stops repeating', () => {
    user.add({ steps: ['Neck', 'Back'] });
    tickStep(user.open()[0].steps[0]);
    user.dispatch(setRepeat, user.openId(), weekly(5));
    user.open()[0].steps.forEach((step) => tickStep(step));
    user.dispatch(setRepeat, user.openId(), null);
    expect([ticks(), coins()]).toEqual([[true, true], 2]);
    user.open()[0].steps.forEach((step) => tickStep(step, reopen));
    expect([ticks(), coins()]).toEqual([[false, false], 0]);
  });

  test('Insights counts an occurrence and its steps under the routine’s category', () => {
    const [category] = user.dispatch((context) => [categoryNamed(context, 'Health')]);
    user.add({ repeat: DAILY, categoryId: category.id, steps: ['Water'] });
    user.finish();
    tickStep(user.open()[0].steps[0]);
    expect(weekFrom(user.data, '2027-01-04').topCategories).toMatchObject([
      { category: { name: 'Health' }, finished: 2 },
    ]);
  });

  test('when it was last done is found after weeks of skipping', async () => {
    const id = user.add({ repeat: DAILY });
    user.finish();
    for (let day = 10; day < 30; day++) {
      await user.goTo(`01-${day}`);
      user.dispatch(skipOccurrence, user.openId());
    }
    await loadLastDone(user.recordStore, id);
    expect(momentOf(lastDoneAt(user.data.groups, id), user.now)).toMatchObject({ date: '2027-01-06', time: '10:00' });
  });

  test('a start reads, and a tick writes, no more for an old routine than for a young one', async () => {
    user.add({ repeat: DAILY });
    const costs = [];
    for (let day = 0; day < 60; day++) {
      user.at += 86_400_000;
      await user.relaunch();
      const read = JSON.stringify([...user.data.groups]).length;
      const id = user.openId();
      costs.push([read, JSON.stringify(user.dispatch(finish, { itemId: id, ownerId: id })).length]);
    }
    expect(costs[59]).toEqual(costs[1]);
  });
});

describe('reopening never leaves two open', () => {
  test('finish, reopen and finish leave one tomorrow and one reward', () => {
    user.add({ repeat: DAILY });
    user.reopen(user.finish());
    expect([user.rows(), coins()]).toEqual([['today 01-06'], 0]);
    user.finish();
    expect([user.rows(), coins()]).toEqual([['tomorrow 01-07'], 5]);
  });

  test('nor after tomorrow’s was moved and that was undone', () => {
    user.add({ repeat: DAILY });
    const id = user.finish();
    move('01-09')();
    user.reopen(id);
    expect(user.rows()).toEqual(['today 01-06']);
  });

  test('nor when two earlier days are reopened', async () => {
    user.add({ repeat: DAILY });
    const ids = [user.finish()];
    await user.goTo('01-07');
    ids.push(user.finish());
    await user.goTo('01-08');
    await user.recordStore.loadTasks(ids);
    ids.forEach(user.reopen);
    expect([user.rows(), coins()]).toEqual([['today 01-08'], 0]);
  });

  test('with tomorrow’s skipped, finishing today’s again leads to the day after', () => {
    user.add({ repeat: DAILY });
    const id = user.finish();
    user.dispatch(skipOccurrence, user.openId());
    user.reopen(id);
    user.finish();
    expect(user.rows()).toEqual(['upcoming 01-08']);
  });

  test('with the routine deleted, today’s comes back as a plain task that promises no next time', () => {
    user.add({ repeat: DAILY });
    const id = user.finish();
    user.dispatch(discardTask, user.openId());
    user.reopen(id);
    expect(user.open()).toMatchObject([{ task: { id, title: 'Meds', dueDate: '2027-01-06', repeat: null } }]);
    expect(user.dispatch(skipOccurrence, id)).toEqual([]);
    user.finish();
    expect([user.rows(), user.done().length, coins()]).toEqual([[], 1, 5]);
    user.dispatch(discardTask, id);
    expect(user.done()).toEqual([]);
  });
});

describe('a routine ends only when it is stopped', () => {
  test('skipping pays nothing and can be undone', () => {
    user.add({ repeat: DAILY });
    const undo = user.undoably(skipOccurrence, user.openId());
    expect([user.rows(), user.done(), coins()]).toEqual([['tomorrow 01-07'], [], 0]);
    undo();
    expect(user.rows()).toEqual(['today 01-06']);
  });

  test('deleting a finished one keeps its reward, its date closed and the routine running', () => {
    user.add({ repeat: DAILY });
    user.dispatch(discardTask, user.finish());
    expect([user.rows(), user.done(), coins()]).toEqual([['tomorrow 01-07'], [], 5]);
  });

  test('in Someday it is paused, and finishing it there starts it again', async () => {
    user.add({ repeat: weekly(3) });
    move(null);
    await user.goTo('03-01');
    expect([user.rows(), [...laterOccurrences(user.data.groups, user.openId())]]).toEqual([['someday'], []]);
    user.reopen(user.finish());
    expect(user.rows()).toEqual(['someday']);
    user.finish();
    expect([user.rows(), coins()]).toEqual([['upcoming 03-03'], 5]);
  });

  test('Move all to Someday skips a routine and moves the rest', () => {
    user.add({ repeat: weekly(1), dueDate: '2027-01-04' });
    user.add({ dueDate: '2027-01-04' });
    user.dispatch(
      moveMany,
      user.open().map(({ task }) => task.id),
      null,
    );
    expect(user.rows()).toEqual(['upcoming 01-11', 'someday']);
  });

  test('once stopped, the open one is the last, and it can be moved like any task', async () => {
    user.add({ repeat: DAILY });
    user.dispatch(setRepeat, user.openId(), null);
    await user.goTo('01-20');
    expect(user.rows()).toEqual(['today stillAround 01-06']);
    move('01-21');
    const id = user.finish();
    await user.goTo('06-01');
    expect(user.rows()).toEqual([]);
    user.reopen(id);
    expect(user.rows()).toEqual(['today stillAround 01-21']);
  });
});

describe('rules', () => {
  test('a new rule moves the open occurrence to its first date', () => {
    user.add();
    const choose = (repeat) => (user.dispatch(setRepeat, user.openId(), repeat), user.rows());
    expect(choose(weekly(5))).toEqual(['upcoming 01-08']);
    expect(choose(weekly(2))).toEqual(['upcoming 01-12']);
    expect(choose(weekly(3))).toEqual(['today 01-06']);
    expect(user.dispatch(setRepeat, user.openId(), weekly(3))).toEqual([]);
  });

  test('a new rule does not offer a finished date again', async () => {
    user.add({ repeat: DAILY });
    user.finish();
    user.dispatch(setRepeat, user.openId(), weekly(3));
    await user.goTo('01-09');
    expect(user.rows()).toEqual(['upcoming 01-13']);
  });

  test('a repeat dates a Someday task today', () => {
    user.dispatch(setRepeat, user.add({ dueDate: null }), DAILY);
    expect(user.rows()).toEqual(['today 01-06']);
  });

  test('a monthly day that a month lacks falls on its last and does not drift', () => {
    user.add({ repeat: { kind: 'monthlyDay', monthDay: 31 }, dueDate: '2027-01-31' });
    expect([1, 2].map(() => (user.finish(), user.rows()[0]))).toEqual(['upcoming 02-28', 'upcoming 03-31']);
  });

  test('every few days keeps its rhythm when it is finished late, and shifts it when it is moved', async () => {
    user.add({ repeat: { kind: 'everyNDays', interval: 3 } });
    await user.goTo('01-10');
    user.finish();
    expect(user.rows()).toEqual(['upcoming 01-12']);
    move('01-13');
    user.finish();
    expect(user.rows()).toEqual(['upcoming 01-16']);
  });
});
