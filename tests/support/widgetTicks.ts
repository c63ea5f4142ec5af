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
      id = app.add('Water plants', { repeat: { kind: 'daily' } });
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
      return { finished: Boolean(app.view(id)?.finish), coins: app.data.totals.coins };
    }

    test('with the app closed finishes the task, pays, and makes the next copy', async () => {
      expect(await outcome()).toEqual({ finished: true, coins: 5 });
      expect(app.view(id).finish).toMatchObject({ at: Date.parse('2027-01-06T10:05:00+01:00'), xp: 10 });
      expect(app.view(jest.requireActual('@/domain/records/ids').successorId(id)).task.dueDate).toBe('2027-01-07');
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
