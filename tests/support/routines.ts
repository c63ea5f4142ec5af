import { finishedList, openList } from '@/domain/lists/lists';
import { reversalsOf, revert } from '@/domain/records/undo';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { createTasks } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';
import { instantOf, momentAt } from '@/domain/time/calendar';

import { startDevice } from './device';

export const DAILY = { kind: 'daily' };
export const weekly = (weekday) => ({ kind: 'weekly', weekday });

/** A device driven as a user would drive it. It starts on Wednesday 6 January 2027 at 10:00. */
export async function startUser(options) {
  const device = await startDevice(options);
  Object.defineProperty(device, 'now', { get: () => momentAt(device.at, device.zone, device.dayStart) });
  return Object.assign(device, {
    dayStart: 0,
    add: (task) => device.dispatch(createTasks, [{ title: 'Meds', dueDate: device.now.day, ...task }])[0].id,
    open: () => openTasks(device.data.groups, device.now),
    openId: () => device.open()[0].task.id,
    done: () => finishedList(device.data.groups, ''),
    /** Every open row, as its list, its part of that list and its date. */
    rows: () =>
      ['today', 'tomorrow', 'upcoming', 'someday'].flatMap((segment) =>
        Object.entries(openList(device.data.groups, segment, device.now)).flatMap(([part, tasks]) =>
          tasks.map(({ dueDate }) => [segment, part !== 'due' && part, dueDate?.slice(5)].filter(Boolean).join(' ')),
        ),
      ),
    finish(id = device.openId()) {
      device.dispatch(finish, wholeTask(id));
      return id;
    },
    reopen: (id) => device.dispatch(reopen, wholeTask(id)),
    /** Runs a rule and returns its Undo. */
    undoably(rule, ...args) {
      const reversals = reversalsOf(device.data, device.dispatch(rule, ...args));
      return () => device.dispatch(revert, reversals);
    },
    /** Archives what is due and starts afresh, so that memory holds only what a real start would read. */
    async relaunch() {
      await device.recordStore.flush();
      await device.recordStore.archive();
      await device.restart();
    },
    /** Opens the app on another date of 2027, such as '01-07'. */
    async goTo(date, time = '10:00') {
      device.at = instantOf(date.length > 5 ? date : `2027-${date}`, time, device.zone);
      await device.relaunch();
    },
  });
}

export async function exchange(one, other) {
  const [ones, others] = await Promise.all([one, other].map((device) => device.recordStore.everything()));
  await one.recordStore.merge(others);
  await other.recordStore.merge(ones);
}
