import { expect, test } from './app';
import { stored } from './database';

const many = (count) => Array.from({ length: count }, (_, index) => `Task ${index + 1}`);

test('two taps lead from opening the app to a running timer on one task, which other tabs show', async ({
  app,
  page,
}) => {
  await app.add('Letter\n  Paper\n  Pen');
  await page.reload();
  await app.tap('open-one-thing');
  await app.tap('one-thing-start');
  await expect(app.id('focus-remaining')).toHaveText(/^0[45]:/);

  await app.tap('focus-step-check');
  await expect(app.id('focus-step')).toContainText('Pen');
  await app.tap('focus-more');
  await app.id('focus-park').fill('Buy stamps');
  await app.id('focus-park').press('Enter');
  await app.tap('tab-today');
  await expect(app.id('focus-elsewhere')).toContainText(/Letter(09|10):/);
  await expect(app.titles()).toHaveText(['Letter', 'Buy stamps']);

  await app.tap('focus-elsewhere');
  await app.tap('focus-stop');
  await app.id('focus-left-off').fill('Second paragraph');
  await app.id('focus-left-off').press('Enter');
  await app.tap('tab-today');
  await expect(app.id('row-step')).toHaveText('Second paragraph');
});

test('One thing pays for each step, swipes, offers another, and is still there after a restart', async ({
  app,
  page,
}) => {
  await app.add('Letter\n  Paper\n  Pen\nTea\nWalk');
  await app.tap('open-one-thing');
  await app.tap('step-check');
  await expect(app.id('next-step')).toHaveText('Pen');
  await app.tap('one-thing-other');
  await expect(app.id('one-thing')).toContainText('Tea');
  await expect
    .poll(async () => JSON.parse((await stored(page))['value/dayChoices'].replace(/^.*?:/, '')))
    .toMatchObject({ passedIds: [expect.anything()], shownIds: [expect.anything()] });
  await page.goto('/');
  await expect(app.id('one-thing')).toContainText('Tea');
  await app.touch(app.id('one-thing'), [[190, 0]]);
  await expect(app.id('one-thing')).toContainText('Walk');
  await expect(app.id('strip-coins')).toHaveText('6');
});

test('five taps take 18 tasks to 3, with one Undo', async ({ app }) => {
  await app.add(many(18));
  await app.tap('open-lighten');
  for (const index of [1, 4, 6]) await app.tap('lighten-keep', index);
  await app.tap('lighten-tomorrow');
  await expect(app.titles()).toHaveText(['Task 2', 'Task 5', 'Task 7']);
  await app.tap('undo');
  await expect(app.titles().first()).toHaveText('Task 1');
});

test('four taps lead from a dreaded task’s row to its first step ticked', async ({ app }) => {
  await app.add('Tax return');
  await app.tap('task-title');
  await app.tap('suggest-steps');
  await app.tap('suggested-step', 0);
  await app.tap('step-check');
  await expect(app.id('strip-xp')).toHaveText('3');
});

test('after a week away there is a welcome and no pile, and the card takes each answer', async ({ app }) => {
  await app.add(many(9));
  await app.passDays(7);
  await expect(app.id('welcome')).toBeVisible();
  await expect(app.id('task-row')).toHaveCount(0);
  await app.tap('open-review');
  for (const [index, taps] of [
    ['review-today'],
    ['review-did'],
    ['review-let-go'],
    ['review-later', 'move-someday'],
  ].entries()) {
    await expect(app.id('one-thing')).toContainText(`Task ${index + 1}`);
    for (const id of taps) await app.tap(id);
  }
  await app.tap('back');
  await expect(app.titles()).toHaveText(['Task 1', ...many(9).slice(4)]);
  await app.expectTotals({ coins: 5 });
});

test('an appointment comes up, and its minutes are kept current', async ({ app, page }) => {
  await app.add(['Chore', 'pick up kids 3:15pm']);
  await expect(app.id('coming-up')).toHaveCount(0);
  await page.clock.setSystemTime(new Date('2027-01-06T15:04:00+01:00'));
  await page.clock.runFor(61_000);
  await expect(app.id('due-in')).toHaveText('in 10 min');
  await page.clock.runFor(60_000);
  await expect(app.id('due-in')).toHaveText('in 9 min');
});

test('a hold drags a task within its group, Do next does the same by a tap, and both last', async ({ app, page }) => {
  await app.add(many(5));
  await app.tap('toast');
  await app.touch(app.row('Task 1'), [[0, 140]], { restMs: 900 });
  await expect(app.titles()).toHaveText(['Task 2', 'Task 3', 'Task 1', 'Task 4', 'Task 5']);
  await expect(app.id('scrim')).toHaveCount(0);
  await app.id('task-later', app.row('Task 5')).tap();
  await app.tap('do-next');
  await page.reload();
  await expect(app.titles()).toHaveText(['Task 5', 'Task 2', 'Task 3', 'Task 1', 'Task 4']);
  await app.expectTotals({ coins: 0 });
});

test('a drag in a long list neither scrolls nor swipes, until it reaches the edge', async ({ app }) => {
  await app.add(many(30));
  await app.tap('toast');
  const scrolled = () => app.id('task-list').evaluate((list) => list.scrollTop);
  await app.touch(app.row('Task 4'), [[130, -135]], { restMs: 900 });
  await expect(app.titles().nth(1)).toHaveText('Task 4');
  expect(await scrolled()).toBe(0);
  await app.touch(app.row('Task 5'), [[0, 160]], { restMs: 900, holdMs: 1500 });
  expect(await scrolled()).toBeGreaterThan(50);
  await app.expectTotals({ coins: 0 });
});

test('One thing, Lighten and Help me start work by keyboard', async ({ app, page }) => {
  await app.add(many(8));
  for (const id of ['open-one-thing', 'suggest-steps', 'suggested-all', 'step-check', 'open-lighten'])
    await app.id(id).press('Space');
  await app.id('lighten-keep').first().press('Space');
  await expect(page.getByRole('checkbox', { name: 'Task 1' }).filter({ visible: true })).toBeChecked();
  await app.id('lighten-someday').press('Enter');
  await app.id('back').press('Enter');
  await expect(app.titles()).toHaveText(['Task 1']);
  await app.expectTotals({ coins: 1 });
});

test('when Today is done, one task from Someday is offered, once', async ({ app }) => {
  await app.add(['Piano', 'Attic'], 'someday');
  await app.add('Tea');
  await app.tick('Tea');
  await app.tap('someday-accept');
  await app.tap('task-check');
  await expect(app.id('empty-state')).toBeVisible();
  await expect(app.id('someday-offer')).toHaveCount(0);
});
