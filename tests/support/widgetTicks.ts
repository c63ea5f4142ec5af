import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { discardTask } from '@/domain/tasks/tasks';

import { openApp, setTime } from './launch';

/**
 * What a widget's tick has to do on both platforms. `tap` presses the tick box now, and returns a function that hands
 * the tap to a newly started app, as often as it is called.
 */
export function testTicks(tap: (title: string) => () => Promise<void>) {
  describe('a tick', () => {
    let app;
    let id;
    let deliver;
    beforeEach(async () => {
      app = await openApp();
      id = `${app.add('Water plants', { repeat: { kind: 'daily' } })}_2027-01-06`;
      await app.refresh();
      setTime('2027-01-06T10:05:00+01:00');
      deliver = tap('Water plants');
    });

    async function meanwhile(rule, argument) {
      jest.setSystemTime(Date.now() + 60_000);
      app = await openApp();
      app.dispatch(rule, argument);
      await app.recordStore.flush();
    }
    async function outcome() {
      await deliver();
      app = await openApp();
      await app.recordStore.loadTasks([id]);
      return { finished: Boolean(app.view(id)?.finish), coins: app.data.totals.coins };
    }

    test('with the app closed finishes the task, pays, and opens the next occurrence', async () => {
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
      expect(app.view(id).finish).toMatchObject({ at: Date.parse('2027-01-06T10:05:00+01:00'), xp: 10 });
      expect(app.open().map(({ task }) => task.dueDate)).toEqual(['2027-01-07']);
    });

    test('delivered days later closes the day that it was shown for, and leaves today’s open', async () => {
      setTime('2027-01-09T10:00:00+01:00');
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
      await deliver();
      await app.recordStore.archive();
      await deliver();
      app = await openApp();
      expect([app.open().map(({ task }) => task.dueDate), app.data.totals.coins]).toEqual([['2027-01-09'], 5]);
    });

    test('delivered twice pays once', async () => {
      await deliver();
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
    });

    test('on a task finished meanwhile pays nothing more', async () => {
      await meanwhile(finish, wholeTask(id));
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
    });

    test('on a task deleted meanwhile does nothing', async () => {
      await meanwhile(discardTask, id);
      expect(await outcome()).toEqual({ finished: false, coins: 0 });
    });

    test('delivered again after a reopening leaves the task open, and a new tap finishes it', async () => {
      await deliver();
      await meanwhile(reopen, wholeTask(id));
      expect(await outcome()).toEqual({ finished: false, coins: 0 });
      deliver = tap('Water plants');
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
    });

    test('counts after a reopening by a device whose clock is ahead', async () => {
      setTime('2027-01-06T15:00:00+01:00');
      await meanwhile(finish, wholeTask(id));
      await meanwhile(reopen, wholeTask(id));
      setTime('2027-01-06T10:10:00+01:00');
      await app.refresh();
      deliver = tap('Water plants');
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
    });
  });
}
