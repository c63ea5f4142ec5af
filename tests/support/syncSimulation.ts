import { finishedList } from '@/domain/lists/lists';
import { eraseNow } from '@/domain/records/erasure';
import { reversalsOf, revert } from '@/domain/records/undo';
import { isRoutine } from '@/domain/routines/ids';
import { finish, reopen } from '@/domain/tasks/finishing';
import { setDueDate, skipOccurrence, snooze } from '@/domain/tasks/postponing';
import { addSteps, moveStep } from '@/domain/tasks/steps';
import { changeTask, createTasks, discardTask } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';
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
    removed: 0,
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
      folder.removed++;
    },
  };
  return folder;
}

const plain = (phone) => openTasks(phone.data.groups, phone.now).filter(({ task }) => !isRoutine(task));
const anyOpen = (phone) => openTasks(phone.data.groups, phone.now);
const finished = (phone) => finishedList(phone.data.groups, '');
const on = (among, rule) => (phone, word) => {
  const view = pick(among(phone));
  return view ? rule(phone, view.task.id, word, view) : null;
};
const onStep = (rule) =>
  on(anyOpen, (phone, id, word, { steps }) => (steps.length > 0 ? rule(phone, id, pick(steps).step.id, word) : null));

/** Each acts as a user would, with a `word` that nobody else types, and says what the user meant by it. */
const edit = (field, valueOf) =>
  on(plain, (phone, id, word, { task }) => {
    const value = valueOf(phone, word, task);
    if (value === task[field]) return null;
    phone.dispatch(field === 'dueDate' ? setDueDate : changeTask, id, field === 'dueDate' ? value : { [field]: value });
    return { id, field, value };
  });
const run = (phone, rule, ...args) => (phone.dispatch(rule, ...args).length > 0 ? {} : null);
const toggle = (rule, paid) => (phone, ownerId, itemId) =>
  phone.dispatch(rule, { ownerId, itemId }).length > 0
    ? { item: itemId, paid, coins: itemId === ownerId ? 5 : 1 }
    : null;

const ACTIONS = {
  add: (phone, word) => ({ id: phone.add(word), field: 'title', value: word, made: true }),
  addRoutine: (phone, word) =>
    run(phone, createTasks, [{ title: word, dueDate: phone.now.day, repeat: { kind: 'daily' } }]),
  addSteps: on(anyOpen, (phone, id, word) => run(phone, addSteps, id, [`${word} 水`, `${word} ç`])),
  rename: edit('title', (_, word) => word),
  priority: edit('priority', () => pick(['high', 'medium', 'low'])),
  move: edit('dueDate', (phone) => pick([null, phone.now.day])),
  notes: edit('notes', (_, word, { notes }) => `${notes}\n${word}`.trim()),
  finish: on(anyOpen, (phone, id) => toggle(finish, true)(phone, id, id)),
  reopen: on(finished, (phone, id) => toggle(reopen, false)(phone, id, id)),
  tickStep: onStep(toggle(finish, true)),
  untickStep: onStep(toggle(reopen, false)),
  moveStep: onStep((phone, id, stepId) => run(phone, moveStep, id, stepId, 0)),
  skip: on(anyOpen, (phone, id) => run(phone, skipOccurrence, id)),
  snoozeAndUndo: on(anyOpen, (phone, id) => {
    const { data } = phone;
    return run(phone, revert, reversalsOf(data, phone.dispatch(snooze, id, phone.at + HOUR)));
  }),
  delete: on(plain, (phone, id) => run(phone, discardTask, id) && { id, deleted: true }),
  erase: on(
    plain,
    (phone, id) => run(phone, discardTask, id) && run(phone, eraseNow, [id]) && { id, deleted: true, erased: true },
  ),
  buy: (phone, word) => run(phone, spend, word, 5) && { spent: 5, knownSpent: phone.data.totals.spent },
};
const MENU = [...Object.keys(ACTIONS), 'add', 'finish', 'finish', 'finish', 'notes', 'notes', 'rename', 'buy'];

/**
 * Three phones, with clocks a day apart, live through a rough patch and then a calm one. In some runs the third is left
 * in a drawer for a year. It draws on Math.random.
 */
export async function simulate() {
  const files = new Map();
  const phones = await Promise.all(
    ['05', '06', '07'].map((day) => startPhone({ folder: roughFolder(files), at: `2027-01-${day}T10:00:00Z` })),
  );
  const log = [];
  function act(phone, action) {
    const word = `w${log.length}x`;
    const meant = ACTIONS[action](phone, word);
    if (meant) log.push({ phone: phones.indexOf(phone), action, word, ...meant });
  }
  async function restart(phone) {
    await phone.restart();
    await phone.recordStore.eraseExpired(phone.at);
    await phone.recordStore.archive();
    await phone.recordStore.loadHistory('2000-01-01');
  }

  // Some runs begin close to joining small chunks, so that compaction meets the rough patch.
  phones[0].folder.rough = false;
  for (let chunk = chance(0.4) ? 0 : 12; chunk < 15; chunk++) {
    act(phones[0], chunk === 13 ? 'addRoutine' : 'add');
    await phones[0].sync.run();
  }
  phones[0].folder.rough = true;

  const drawerFrom = chance(0.3) ? STEPS / 2 : Infinity;
  for (let step = 0; step < STEPS; step++) {
    const inUse = step < drawerFrom ? phones : phones.slice(0, 2);
    const passing = step < drawerFrom ? pick([0, 1000, 60_000, 60_000, HOUR, 3 * HOUR]) : 13 * DAY;
    for (const phone of phones) phone.at += passing;
    const phone = pick(inUse);
    act(phone, pick(MENU));

    if (chance(0.1)) phone.folder.cut = !phone.folder.cut;
    if (chance(0.5)) await pick([phone, pick(inUse)]).sync.run();
    if (chance(0.06)) await restart(phone);
  }

  for (const phone of phones) Object.assign(phone.folder, { rough: false, cut: false });
  for (let round = 0; round < 7; round++) {
    await syncAll(phones);
    if (round > 0 && phones.every((phone) => phone.state().status === 'ok')) break;
    for (const phone of phones) {
      // A folder that lost every file that a phone knew looks emptied, and its user says yes.
      await phone.sync.acceptCloud();
      phone.at += round < 3 ? HOUR : DAY;
    }
  }
  return { phones, log, files, hadDrawer: drawerFrom < STEPS };
}
