import { putFirst, reorder } from '@/domain/lists/reorder';
import { keyOfRow, openRows } from '@/domain/lists/rows';
import { planReminders } from '@/domain/reminders/reminders';
import { matchedLine } from '@/domain/search/matcher';
import { searchResults } from '@/domain/search/results';
import { findLikeTask } from '@/domain/starters/likeTask';
import { recipeFor } from '@/domain/starters/recipes';
import { suggestSteps } from '@/domain/starters/suggestions';
import { finish } from '@/domain/tasks/finishing';
import { moveChoices, snooze, snoozeEnd } from '@/domain/tasks/postponing';
import { dayOfBucket } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { lighten, lightenCandidates } from '@/domain/today/lighten';
import { oneThingOrder } from '@/domain/today/oneThing';
import { todayList } from '@/domain/today/todayList';
import { LANGUAGES } from '@/locales/languages';
import { RECIPE_BOOKS } from '@/locales/starters';

import { DAILY, startUser } from '../support/routines';

let user;
beforeEach(async () => (user = await startUser()));

const titleOf = (id) => taskView(user.data.groups, id).task.title;
const list = () => todayList(user.data.groups, user.now);
const rows = (layout = {}) =>
  openRows(list(), {
    segment: 'today',
    filtered: false,
    finishedToday: [],
    justAdded: [],
    openSections: {},
    ...layout,
  }).map((row) => (typeof row === 'string' ? titleOf(row) : keyOfRow(row)));
const addAll = (count, details = {}) =>
  Array.from({ length: count }, (_, index) => user.add({ title: `T${index}`, ...details }));

test('tasks keep the order in which they were typed, and a move changes one record', () => {
  const ids = addAll(4);
  expect(rows()).toEqual(['T0', 'T1', 'T2', 'T3']);
  expect(user.dispatch(reorder, ids, ids[0], 2)).toHaveLength(1);
  user.dispatch(putFirst, ids[3]);
  expect(rows()).toEqual(['T3', 'T1', 'T2', 'T0']);
});

test('a new task joins the end of a short list, and stands first in a long one', () => {
  addAll(6);
  expect(rows({ justAdded: [user.add({ title: 'New' })] }).at(-1)).toBe('New');
  expect(rows({ justAdded: [user.add({ title: 'Newer' })] }).slice(0, 2)).toEqual(['justAdded:', 'Newer']);
});

test('a task due within two hours stands above the priority groups, and is never called late', async () => {
  user.add({ title: 'Chore', priority: 'low' });
  user.add({ title: 'Kids', dueTime: '15:15' });
  expect(rows()).toEqual(['priority:low', 'Chore', 'priority:none', 'Kids']);
  await user.goTo('01-06', '15:05');
  expect([rows(), list().comingUp[0].minutes]).toEqual([['comingUp:', 'Kids', 'priority:low', 'Chore'], 10]);
  await user.goTo('01-06', '15:30');
  expect(list().comingUp[0].minutes).toBe(0);
});

test('a long Still around starts folded behind the welcome, and a short one does not', async () => {
  const ids = addAll(7);
  await user.goTo('01-13');
  expect(rows()).toEqual(['stillAround:', 'welcome:']);
  expect(rows({ openSections: { stillAround: true } })).toHaveLength(9);
  user.finish(ids[0]);
  expect(rows().slice(0, 2)).toEqual(['stillAround:', 'T1']);
});

test('One thing picks what is due soon, then what is begun, then by priority, and what was passed over comes last', () => {
  user.add({ title: 'Plain' });
  user.add({ title: 'Evening', dueTime: '20:00', priority: 'high' });
  user.add({ title: 'Important', priority: 'high' });
  const begun = user.add({ title: 'Begun', steps: ['a', 'b'] });
  const soon = user.add({ title: 'Soon', dueTime: '11:00' });
  user.dispatch(finish, { ownerId: begun, itemId: `${begun}-0` });
  const order = (passedIds) =>
    oneThingOrder(user.data.groups, list(), user.now, { nextId: null, passedIds }).map(titleOf);
  expect(order([])).toEqual(['Soon', 'Begun', 'Important', 'Plain', 'Evening']);
  expect(order([soon]).at(-1)).toBe('Soon');
});

test('lightening keeps timed tasks and routines unless they are unchosen, and never pauses a routine', () => {
  addAll(3);
  user.add({ title: 'Dentist', dueTime: '16:00' });
  user.add({ repeat: DAILY });
  const undo = user.undoably(lighten, lightenCandidates(list()), null);
  expect(rows().sort()).toEqual(['Dentist', 'Meds']);
  undo();
  user.dispatch(
    lighten,
    lightenCandidates(list()).map((each) => ({ ...each, kept: false })),
    null,
  );
  expect(user.rows()).toEqual(['tomorrow 01-07', 'someday', 'someday', 'someday', 'someday']);
});

test('the Later sheet offers no move that changes nothing, and on a Sunday no second tomorrow', async () => {
  user.add({});
  const kinds = () => moveChoices(user.open()[0].task, user.now).map(({ kind }) => kind);
  expect(kinds()).toEqual(['tomorrow', 'nextWeek', 'someday']);
  await user.goTo('01-10');
  expect(kinds()).toEqual(['today', 'tomorrow', 'someday']);
});

test.each([null, '2027-01-20'])(
  'a task dated %s stands among today’s on the day that its snooze ends',
  async (dueDate) => {
    user.dispatch(snooze, user.add({ dueDate }), snoozeEnd('tomorrow', user.now));
    await user.goTo('01-07');
    expect(rows()).toEqual(['Meds']);
  },
);

test('with days from 04:00, 00:40 on the 11th is still the 10th, and 01:00 on the 11th stands in its list and rings then', async () => {
  user.dayStart = 4;
  await user.goTo('01-11', '00:40');
  user.finish(user.add({ title: 'Dishes' }));
  user.add({ dueDate: '2027-01-11', dueTime: '01:00', reminderOffsetMin: 0 });
  expect([user.data.bloom, dayOfBucket('tomorrow', user.now.day), user.rows()]).toEqual([
    { '2027-01-10': 1 },
    '2027-01-11',
    ['today 01-11'],
  ]);
  expect(planReminders(user.data.groups, user.now)).toMatchObject([{ fireAt: Date.parse('2027-01-11T01:00:00Z') }]);
});

test('search covers titles, steps and notes, open and finished, whatever the case, accents and width', () => {
  user.finish(user.add({ title: 'İlaç al' }));
  user.add({ title: '歯医者', notes: 'First line\nBring the ＣＡＲＤ' });
  user.add({ title: 'Trip', steps: ['Café tickets'] });
  const found = (query) => {
    const { open, finished } = searchResults(user.data.groups, query, user.now, '');
    return [...open.map((id) => taskView(user.data.groups, id)), ...finished].map(
      (view) => matchedLine(view, query)?.text ?? view.task.title,
    );
  };
  expect(['ilac', '医者', 'card', 'cafe trip', '('].map(found)).toEqual([
    ['İlaç al'],
    ['歯医者'],
    ['Bring the ＣＡＲＤ'],
    ['Café tickets'],
    [],
  ]);
});

describe('help with starting', () => {
  const viewOf = (details) => {
    const id = user.add(details);
    return taskView(user.data.groups, id);
  };

  test.each(LANGUAGES)('%s has about 50 recipes of three to six steps that fit', (language) => {
    const { recipes, general } = RECIPE_BOOKS[language]();
    expect(Object.keys(recipes).length).toBeGreaterThanOrEqual(48);
    for (const steps of [general, ...Object.values(recipes).map((recipe) => recipe.steps)]) {
      expect(steps.length >= 3 && steps.length <= 6 && steps.every((step) => step.length <= 120)).toBe(true);
    }
  });

  test.each([
    ['en', 'Do my TAX return', 'tax'],
    ['tr', 'Çamaşırları yıka', 'laundry'],
    ['ja', '確定申告をする', 'tax'],
    ['ko', '빨래하기', 'laundry'],
    ['zh', '洗衣服', 'laundry'],
    ['en', 'Taxi to the airport', null],
  ])('in %s, %s gets the recipe %s', (language, title, recipe) => expect(recipeFor(title, language)).toBe(recipe));

  test('the user’s own steps come first, then a recipe’s, then general ones', () => {
    const earlier = viewOf({ title: 'Tax return 2025', steps: ['Find the blue folder', 'Ring Dad'] });
    const view = viewOf({ title: 'tax return 2026' });
    const { recipes, general } = RECIPE_BOOKS.en();
    expect(suggestSteps(view, findLikeTask(view.task, [earlier], 'en'), 'en').steps.slice(0, 3)).toEqual([
      'Find the blue folder',
      'Ring Dad',
      recipes.tax.steps[0],
    ]);
    const odd = viewOf({ title: 'Zorble' });
    expect(suggestSteps(odd, findLikeTask(odd.task, [earlier], 'en'), 'en')).toEqual({ steps: general, from: null });
  });
});
