import { seededRandom } from '@/debug/sampleData';
import { changeSetting } from '@/domain/profile/profile';
import { mergeGroup } from '@/domain/records/groups';
import { put } from '@/domain/records/writing';
import { categoryNamed } from '@/domain/tasks/categories';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { reschedule, skipOccurrence, snooze } from '@/domain/tasks/postponing';
import { addSteps } from '@/domain/tasks/steps';
import { addTasks, changeTask, discardTask, setRepeat } from '@/domain/tasks/tasks';
import { viewOfGroup } from '@/domain/tasks/taskView';

import { memoryStorage, startDevice } from './device';

export const DAY = 86_400_000;

/** A storage whose calls first pass through `onRead` and `onWrite`, which may wait, throw or look. */
export function faultyStorage(values?: Map<string, string>) {
  const sound = memoryStorage(values);
  const storage = {
    values: sound.values,
    onRead: async (_keys) => {},
    onWrite: (_entries, write) => write(),
    getMany: (keys) => storage.onRead(keys).then(() => sound.getMany(keys)),
    removeMany: sound.removeMany,
    getAllKeys: () => storage.onRead([]).then(sound.getAllKeys),
    setMany: async (entries) => storage.onWrite(entries, () => sound.setMany(entries)),
  };
  return storage;
}

export const refuse = async () => {
  throw new Error('refused');
};

/** The same text for the same records, in any order. */
export const fingerprint = (records) =>
  records
    .map((record) => JSON.stringify(record, ['id', 'updatedAt', 'deleted', 'title', 'coins', 'keptCoins', 'dueDate']))
    .sort()
    .join('\n');

/** The totals counted afresh from the records, with none of the app's code. */
function recount(records) {
  const sum = (list, field) => list.reduce((total, record) => total + record[field], 0);
  const of = (type, deleted = false) => records.filter((record) => record.type === type && record.deleted === deleted);
  const rewards = of('reward');
  const tasks = rewards.filter(({ source }) => source === 'task').length;
  const steps = rewards.filter(({ source }) => source === 'step').length;
  const adjustment = sum(of('reward', true), 'keptCoins') + sum(of('writeOff'), 'coins') - sum(of('purchase'), 'coins');
  return { coins: 5 * tasks + steps + adjustment, xp: 10 * tasks + 3 * steps, fed: tasks };
}

/** What a start finds on a copy of the storage, and all that is wrong with it. */
export async function restartOn(values: Map<string, string>, at: number) {
  const storage = memoryStorage(new Map(values));
  const device = await startDevice({ storage, at: new Date(at).toISOString() });
  const records = await device.recordStore.everything();
  await device.recordStore.flush();
  return { device, storage, records, wrong: inconsistencies(device, records) };
}

export function inconsistencies(device, records) {
  const { coins, xp, fed } = device.data.totals;
  const [shown, counted] = [{ coins, xp: xp.blossom ?? 0, fed: fed.blossom ?? 0 }, recount(records)];
  const ids = new Set(records.map(({ id }) => id));
  return [
    device.recordStore.store.getState().status !== 'ready' && 'did not open',
    JSON.stringify(shown) !== JSON.stringify(counted) && `shows ${JSON.stringify([shown, counted])}`,
    ids.size !== records.length && 'stores a record twice',
    records.some(({ type, id }) => type === 'reward' && !ids.has(id.slice(7))) && 'pays for something missing',
  ].filter(Boolean);
}

/** Someone who does random things through the real rules. `reached` holds every state that they were shown. */
export function randomUser(device, seed: number) {
  const random = seededRandom(seed);
  const pick = (choices) => choices[random(choices.length)];
  const user = { random, records: [], reached: [''], act };

  const buy = (context) =>
    context.data.totals.coins < 5
      ? []
      : [put(context, { type: 'purchase', id: 'purchase:rug', decorationId: 'rug', coins: 5, at: context.now.at })];

  function rule() {
    const views = [...device.data.groups.values()].map(viewOfGroup).filter(Boolean);
    if (views.length < 2) return [addTasks, ['One', 'Two 🌸', 'Three'], device.now.day, null];
    const { task, steps, finish: finished } = pick(views);
    const step = pick(steps);
    const toggle = [finished ? reopen : finish, wholeTask(task.id)];
    return pick([
      toggle,
      toggle,
      toggle,
      step ? [step.done ? reopen : finish, { itemId: step.step.id, ownerId: task.id }] : toggle,
      [addTasks, [`Task ${random(1000)}`], device.now.day, null],
      [addSteps, task.id, ['First', 'Second']],
      [setRepeat, task.id, { kind: 'daily' }],
      pick([
        [changeTask, task.id, { title: `Renamed ${random(1000)}` }],
        [snooze, task.id, device.at + 1000],
        [reschedule, [task.id], null],
        [skipOccurrence, task.id],
        [discardTask, task.id],
      ]),
      pick([[buy], [changeSetting, 'bloomTarget', pick([3, 5, 8])], [(context) => [categoryNamed(context, 'Home')]]]),
    ]);
  }

  function act() {
    device.at += 1 + random(60_000);
    if (!random(5)) {
      device.at += DAY;
      device.recordStore.archive().catch(() => {});
    }
    if (!random(6)) device.recordStore.loadHistory(1 + random(5)).catch(() => {});
    user.records = mergeGroup(user.records, device.dispatch(...rule()));
    user.reached.push(fingerprint(user.records));
  }
  return user;
}

/** Lets queued promises run for a few turns, so that an action can fall in the middle of a write. */
export async function turns(count: number) {
  for (let turn = 0; turn < count; turn++) await null;
}
