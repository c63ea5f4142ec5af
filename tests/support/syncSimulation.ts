import { changeSetting, finishOnboarding } from '@/domain/profile/profile';
import { reversalsOf, revert } from '@/domain/records/undo';
import { finish, reopen, wholeTask } from '@/domain/tasks/finishing';
import { reschedule, skipOccurrence, snooze } from '@/domain/tasks/postponing';
import { addSteps, changeStep, moveStep } from '@/domain/tasks/steps';
import { addTasks, changeTask, discardTask, setRepeat } from '@/domain/tasks/tasks';
import { viewOfGroup } from '@/domain/tasks/taskView';
import { HOUR } from '@/domain/time/calendar';

import { spend, startPhone, syncAll } from './syncing';

const DAY = 24 * HOUR;
const STEPS = 60;

const chance = (odds) => Math.random() < odds;
const pick = (items) => items[Math.floor(Math.random() * items.length)];

/** One device's link to the shared files, which misbehaves in every way for as long as `rough` is set. */
function roughFolder(files) {
  const sometimes = (odds) => folder.rough && chance(odds);
  const reach = () => {
    if (folder.cut || sometimes(0.04)) throw new Error('unreachable');
  };
  let earlier = [];
  const folder = {
    rough: true,
    cut: false,
    status: async () => 'ok',
    async list() {
      reach();
      const late = [...files.keys()].filter(() => !sometimes(0.12));
      earlier = [...late, ...earlier.filter(() => sometimes(0.3))];
      return earlier.sort(() => Math.random() - 0.5);
    },
    async read(name) {
      reach();
      if (!files.has(name) || sometimes(0.1)) return null;
      return sometimes(0.05) ? files.get(name).slice(0, -9) : files.get(name);
    },
    async write(name, text) {
      reach();
      if (sometimes(0.03)) return;
      const broken = sometimes(0.04);
      files.set(name, broken ? text.slice(0, text.length / 2) : text);
      if (broken || sometimes(0.08)) throw new Error('the answer was lost');
    },
    async remove(name) {
      reach();
      files.delete(name);
    },
  };
  return folder;
}

const tasksOf = ({ data }) => [...data.groups.values()].map(viewOfGroup).filter(Boolean);
const onTask = (rule, among = (view) => !view.finish) => {
  return (context) => {
    const view = pick(tasksOf(context).filter(among));
    return view ? rule(context, view.task.id, view) : [];
  };
};
const onStep = (rule) =>
  onTask((context, id, { steps }) => (steps.length > 0 ? rule(context, id, pick(steps).step.id) : []));

const ACTIONS = {
  add: (context) => addTasks(context, [pick(['Water plants', '水やり', 'Çay 🌸'])], context.now.day, null),
  addRoutine: (context) =>
    addTasks(context, ['Stretch'], context.now.day, null).map((task) => ({ ...task, repeat: { kind: 'daily' } })),
  addSteps: onTask((context, id) => addSteps(context, id, ['One', 'Two'])),
  repeat: onTask((context, id) => setRepeat(context, id, pick([null, { kind: 'weekly', weekday: 2 }]))),
  rename: onTask(
    (context, id) => changeTask(context, id, { title: `Renamed ${context.now.at}` }),
    () => true,
  ),
  finish: onTask((context, id) => finish(context, wholeTask(id))),
  reopen: onTask(
    (context, id) => reopen(context, wholeTask(id)),
    (view) => view.finish,
  ),
  tickStep: onStep((context, ownerId, itemId) => finish(context, { ownerId, itemId })),
  untickStep: onStep((context, ownerId, itemId) => reopen(context, { ownerId, itemId })),
  deleteStep: onStep((context, id, stepId) => changeStep(context, id, stepId, { deleted: true })),
  moveStep: onStep((context, id, stepId) => moveStep(context, id, stepId, 0)),
  skip: onTask(skipOccurrence, (view) => view.task.repeat && !view.finish),
  delete: onTask(discardTask, () => true),
  snooze: onTask((context, id) => snooze(context, id, context.now.at + HOUR)),
  reschedule: onTask((context, id) => reschedule(context, [id], pick([null, context.now.day]))),
  buy: (context) => spend(context, pick(['rug', 'lamp', 'plant', 'cushion']), 5),
  setting: (context) => changeSetting(context, 'bloomTarget', pick([3, 5, 8])),
};
const UNDOABLE = ['skip', 'delete', 'snooze', 'reschedule'];
const MENU = [...Object.keys(ACTIONS), 'finish', 'finish', 'finish', 'reopen', 'skip', 'tickStep'];

/** Three phones, with clocks a day apart, live through a rough patch and then a calm one. It draws on Math.random. */
export async function simulate() {
  const files = new Map();
  const phones = await Promise.all(
    ['05', '06', '07'].map((day) => startPhone({ folder: roughFolder(files), at: `2027-01-${day}T10:00:00Z` })),
  );
  const log = [];
  function watch(phone) {
    const { commit } = phone.recordStore;
    phone.recordStore.commit = (records) => {
      if (records.length > 0) log.push({ phone: phones.indexOf(phone), action: 'sync', records });
      commit(records);
    };
  }
  phones.forEach(watch);

  async function act(phone, action, rule) {
    const { data } = phone;
    const records = phone.dispatch(rule);
    if (records.length > 0) log.at(-1).action = action;
    if (!UNDOABLE.includes(action) || !chance(0.35)) return;
    phone.at += 2000;
    await act(phone, `undo ${action}`, (context) => revert(context, reversalsOf(data, records)));
  }

  for (const phone of phones) await act(phone, 'onboard', (context) => finishOnboarding(context, 'Momo', 5));
  // Some runs begin with one phone close to joining its small pieces, so that the joining meets the rough patch.
  phones[0].folder.rough = false;
  for (let piece = chance(0.3) ? 0 : 15; piece < 15; piece++) {
    await act(phones[0], 'setting', ACTIONS.setting);
    await phones[0].sync.run();
  }
  phones[0].folder.rough = true;

  for (let step = 0; step < STEPS; step++) {
    const passing = pick([0, 1000, 60_000, 60_000, HOUR, 3 * HOUR]);
    for (const phone of phones) phone.at += passing;
    const phone = pick(phones);
    const action = step < 3 ? 'addRoutine' : pick(MENU);
    await act(phone, action, ACTIONS[action]);

    if (chance(0.1)) phone.folder.cut = !phone.folder.cut;
    if (chance(0.5)) await pick([phone, pick(phones)]).sync.run();
    if (chance(0.06)) {
      await phone.restart();
      watch(phone);
      await phone.recordStore.archive();
      await phone.recordStore.loadHistory('2000-01-01');
    }
  }

  for (const phone of phones) Object.assign(phone.folder, { rough: false, cut: false });
  for (let round = 0; round < 6; round++) {
    await syncAll(phones);
    if (round > 0 && phones.every((phone) => phone.state().status === 'ok')) break;
    for (const phone of phones) {
      // A folder that lost every file that a phone knew looks emptied, and its user says yes.
      await phone.sync.acceptCloud();
      phone.at += round < 3 ? HOUR : DAY;
    }
  }
  return { phones, log, files };
}
