import * as fc from 'fast-check';

import { deviceStorage } from '@/db/database';
import { wholeTask } from '@/domain/tasks/finishing';
import { addSteps } from '@/domain/tasks/steps';
import { addTasks } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { dispatch, recordStore } from '@/store/records/recordStore';
import { finishItem, reopenItem } from '@/store/tasks/finishing';
import { removeTask } from '@/store/tasks/taskActions';
import { readNow } from '@/store/time/clock';
import { clearToast, useToast } from '@/store/ui/toast';

import { startDevice } from '../support/device';

jest.mock('@/db/database', () => {
  const storage = jest.requireActual('../support/memoryStorage').memoryStorage();
  return { ...jest.requireActual('@/db/database'), deviceStorage: () => storage };
});

const ACTIONS = ['add', 'addStep', 'tick', 'untick', 'finish', 'finish', 'reopen', 'delete', 'undo', 'undo', 'wait'];
const sequences = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(), fc.nat()), { minLength: 10, maxLength: 60 });

/** The independent model: a list of things, each with the day on which it is ticked, or none. */
function expected(things, today) {
  const ticked = things.filter(({ day }) => day);
  const tasks = ticked.filter(({ steps }) => steps).length;
  const steps = ticked.length - tasks;
  return {
    coins: 5 * tasks + steps,
    xp: 10 * tasks + 3 * steps,
    bloom: ticked.filter(({ day }) => day === today).length,
  };
}

const shown = ({ totals, bloom }, today) => ({
  coins: totals.coins,
  xp: totals.xp.blossom ?? 0,
  bloom: bloom[today] ?? 0,
});

test('after any sequence of actions the totals equal a simple model’s, before and after a restart', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T10:00:00Z') });
  await recordStore.open();
  const things = [];

  const property = fc.asyncProperty(sequences, async (sequence) => {
    const tasks = [];
    // What Undo would take back, the latest last. Only finishes in a row pile up.
    let undos = [];
    const setDay = (thing, day) => () => (thing.day = day);
    clearToast();

    for (const [action, pick, pickStep] of sequence) {
      const present = tasks.filter(({ deleted }) => !deleted);
      const task = present[pick % present.length];
      const thing = action === 'tick' || action === 'untick' ? task?.steps[pickStep % task.steps.length] : task;
      if (action === 'add') {
        const [{ id }] = dispatch((context) => addTasks(context, ['Task'], context.now.day));
        tasks.push({ item: wholeTask(id), steps: [] });
        things.push(tasks.at(-1));
      } else if (action === 'wait') {
        jest.advanceTimersByTime(7 * 3_600_000);
        await recordStore.archive();
        undos = [];
      } else if (action === 'undo') {
        const { toast } = useToast.getState();
        expect(Boolean(toast?.undo)).toBe(undos.length > 0);
        clearToast();
        toast?.undo?.();
        undos.pop()?.run();
      } else if (!thing) {
        continue;
      } else if (action === 'addStep') {
        const [{ id }] = dispatch((context) => addSteps(context, task.item.itemId, ['Step']));
        task.steps.push({ item: { itemId: id, ownerId: task.item.itemId } });
        things.push(task.steps.at(-1));
      } else if (action === 'delete') {
        removeTask(task.item.itemId);
        task.deleted = true;
        undos = [{ run: () => (task.deleted = false) }];
      } else if (action === 'tick' || action === 'finish') {
        finishItem(thing.item);
        if (thing.day) continue;
        thing.day = readNow().day;
        undos = [...undos.filter(({ piles }) => piles), { run: setDay(thing, null), piles: true }];
      } else {
        reopenItem(thing.item);
        if (thing.day) undos = [{ run: setDay(thing, thing.day) }];
        thing.day = null;
      }
      expect(shown(recordStore.store.getState().data, readNow().day)).toEqual(expected(things, readNow().day));
    }

    await recordStore.flush();
    const { at, zone, day } = readNow();
    const storage = deviceStorage();
    const restarted = await startDevice({ storage, at: new Date(at).toISOString(), zone });
    expect(shown(restarted.data, day)).toEqual(expected(things, day));
    await restarted.recordStore.loadTasks(tasks.map(({ item }) => item.itemId));
    for (const task of tasks) {
      const view = taskView(restarted.data.groups, task.item.itemId);
      expect(view && Boolean(view.finish)).toBe(task.deleted ? null : Boolean(task.day));
    }
  });
  // Each sequence goes on from the history that the ones before it left, so a failing one is not shrunk.
  await fc.assert(property, { seed: 20270106, numRuns: 200, endOnFailure: true });
  expect(things.length).toBeGreaterThan(300);
});
