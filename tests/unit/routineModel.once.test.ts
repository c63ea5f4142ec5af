import * as fc from 'fast-check';

import { moveMany, setDueDate, skipOccurrence, snooze } from '@/domain/tasks/postponing';
import { changeTask, setRepeat } from '@/domain/tasks/tasks';

import { changeRule, dateOf, hasActsAfter, newModel, openOf, paidDays, todayOf, wallOf } from '../support/routineModel';
import { exchange, startUser } from '../support/routines';

const HOUR = 3_600_000;
const RUNS = { seed: 20270106, numRuns: 150, includeErrorInReport: true };
const ZONES = ['UTC', 'Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'];

const rules = fc.oneof(
  { arbitrary: fc.constant({ kind: 'daily' }), weight: 3 },
  fc.constant({ kind: 'weekdays' }),
  fc.nat(6).map((weekday) => ({ kind: 'weekly', weekday })),
  fc.integer({ min: 2, max: 9 }).map((interval) => ({ kind: 'everyNDays', interval })),
  fc.constantFrom(1, 8, 31).map((monthDay) => ({ kind: 'monthlyDay', monthDay })),
);
const KINDS =
  'finish finish finish skip sweep move snooze rename rule reopen hours hours days wrongClock zone dayStart';
const stories = (kinds) =>
  fc.record({
    rule: rules,
    hour: fc.constantFrom(null, 1, 5, 23),
    steps: fc.array(
      fc.record({
        kind: fc.constantFrom(...kinds.split(' ')),
        n: fc.nat(19),
        rule: rules,
        who: fc.nat(1),
        undo: fc.nat(3),
      }),
      { minLength: 20, maxLength: 40 },
    ),
  });

async function begin({ rule, hour }) {
  const users = [await startUser(), await startUser()];
  const id = users[0].add({ repeat: rule, dueTime: hour === null ? null : `${String(hour).padStart(2, '0')}:00` });
  await exchange(...users);
  return { users, id };
}

const TIME = {
  hours: (user, n) => ({ at: user.at + (1 + n) * HOUR }),
  days: (user, n) => ({ at: user.at + (1 + n) * 24 * HOUR }),
  wrongClock: (user, n) => ({ at: user.at + [365, -365, -1, -9][n % 4] * 24 * HOUR }),
  zone: (_, n) => ({ zone: ZONES[n % ZONES.length] }),
  dayStart: (_, n) => ({ dayStart: 2 * (n % 4) }),
};

/** Does a step in the app and in the model, and returns the app's Undo. */
function act(user, model, id, { kind, n, rule }) {
  const wall = wallOf(user.at, user.zone);
  const [open, today] = [openOf(model, wall, user.dayStart), todayOf(model, wall, user.dayStart)];
  const mark = (changes) => (model.acts[open.day] = { on: open.on, ...changes });
  const shown = user.openId();
  const isLatest = !hasActsAfter(model, open.day);
  const paid = paidDays(model).filter(({ day, on }) => day >= model.start && day === on);
  if (kind === 'finish') return (mark({ closed: true, paid: true }), user.finish(), () => user.reopen(shown));
  if (kind === 'skip') return (mark({ closed: true }), user.undoably(skipOccurrence, shown));
  if (kind === 'sweep') return (mark({ closed: true }), user.undoably(moveMany, [shown], null));
  if (kind === 'snooze') return user.undoably(snooze, shown, user.at + n * HOUR);
  if (kind === 'rename') return user.undoably(changeTask, shown, { title: (model.title = `Meds ${n}`) });
  if (kind === 'move' && isLatest) {
    const { on } = mark({ on: Math.max(open.day, today) + (n % 10) });
    if (model.rule.kind === 'everyNDays') model.start = on;
    return user.undoably(setDueDate, shown, dateOf(on));
  }
  const isNew = JSON.stringify(rule) !== JSON.stringify(model.rule);
  if (kind === 'rule' && isNew && isLatest && open.on === open.day && model.start <= today) {
    changeRule(model, rule, open, today);
    return user.undoably(setRepeat, shown, rule);
  }
  if (kind === 'reopen' && paid.length > 0) {
    const { day } = paid[n % paid.length];
    model.acts[day] = { on: day };
    user.reopen(`${id}_${dateOf(day)}`);
  }
}

test('on two devices in sync, the open occurrence and the rewards are the model’s', async () => {
  const property = fc.asyncProperty(stories(KINDS), async (story) => {
    const { users, id } = await begin(story);
    let model = newModel(story.rule, wallOf(users[0].at, 'UTC').day, story.hour);
    for (const step of story.steps) {
      const user = users[step.who];
      if (step.kind === 'reopen') await user.recordStore.loadHistory('2000-01-01');
      const before = JSON.stringify(model);
      const undo = step.kind in TIME ? undefined : act(user, model, id, step);
      if (undo && step.undo === 0) model = (undo(), JSON.parse(before));
      await exchange(...users);
      for (const each of users) {
        await Object.assign(each, TIME[step.kind]?.(each, step.n)).relaunch();
        const open = openOf(model, wallOf(each.at, each.zone), each.dayStart);
        const task = { id: `${id}_${dateOf(open.day)}`, dueDate: dateOf(open.on), title: model.title };
        expect(each.open()).toMatchObject([{ task }]);
        expect([each.rows().length, each.data.totals.coins]).toEqual([1, 5 * paidDays(model).length]);
      }
    }
  });
  await fc.assert(property, RUNS);
}, 300_000);

test('whatever two devices do unaware of each other, one occurrence is open and no date pays twice', async () => {
  const property = fc.asyncProperty(stories(`${KINDS} pause lateTick merge merge`), async (story) => {
    const { users } = await begin(story);
    const [seen, ticked] = [[], new Set()];
    for (const { kind, n, rule, who, undo } of [...story.steps, { kind: 'merge', who: 0 }]) {
      const user = users[who];
      const id = user.openId();
      seen.push(id);
      const undoable = {
        skip: () => user.undoably(skipOccurrence, id),
        sweep: () => user.undoably(moveMany, [id], n % 2 ? null : user.now.day),
        move: () => user.undoably(setDueDate, id, dateOf(wallOf(user.at, user.zone).day + n - 8)),
        pause: () => user.undoably(setDueDate, id, null),
        snooze: () => user.undoably(snooze, id, user.at + n * HOUR),
        rename: () => user.undoably(changeTask, id, { title: `Meds ${n}` }),
        rule: () => user.undoably(setRepeat, id, rule),
      }[kind]?.();
      if (undo === 0) undoable?.();
      if (kind === 'finish') ticked.add(user.finish());
      if (kind === 'lateTick') ticked.add(user.finish(seen[n % seen.length]));
      if (kind === 'reopen') user.reopen(seen[n % seen.length]);
      if (kind === 'merge') await exchange(...users);
      Object.assign(user, TIME[kind]?.(user, n));
      for (const each of users) {
        await each.relaunch();
        const paid = (await each.recordStore.everything()).filter(({ type, deleted }) => type === 'reward' && !deleted);
        const dates = new Set(paid.map(({ ownerId }) => ownerId).filter((owner) => ticked.has(owner)));
        expect([each.rows().length, each.data.totals.xp.blossom ?? 0]).toEqual([1, 10 * dates.size]);
        expect(dates).not.toContain(each.openId());
      }
    }
    const { at, zone, dayStart } = users[0];
    await Object.assign(users[1], { at, zone, dayStart }).relaunch();
    expect(users[1].rows()).toEqual(users[0].rows());
  });
  await fc.assert(property, RUNS);
}, 300_000);
