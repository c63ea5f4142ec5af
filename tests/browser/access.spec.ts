import type { Page } from '@playwright/test';

import { expect, test } from './app';

/** Presses a key until the element with this test id has the focus. */
const reacher =
  (page: Page) =>
  async (id: string, key = 'Tab') => {
    for (let presses = 0; presses < 40; presses++) {
      if (await page.evaluate((wanted) => document.activeElement?.getAttribute('data-testid') === wanted, id)) return;
      await page.keyboard.press(key);
    }
    throw new Error(`The keyboard never reached ${id}`);
  };

test('the core job can be done by keyboard alone', async ({ app, page }) => {
  const reach = reacher(page);
  await reach('quick-add');
  for (const title of ['Rest', 'Taxes']) {
    await page.keyboard.type(title);
    await page.keyboard.press('Enter');
  }
  await reach('task-later', 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(app.id('snooze-hour')).toBeInViewport();
  await reach('snooze-hour');
  await page.keyboard.press('Enter');
  await expect(app.titles()).toHaveCount(1);
  await reach('task-open');
  await page.keyboard.press('Enter');
  await reach('step-add');
  await page.keyboard.type('Find the form');
  await page.keyboard.press('Enter');
  await expect(app.id('step-check')).toBeVisible();
  await reach('step-check', 'Shift+Tab');
  await page.keyboard.press('Space');
  await reach('offer-finish');
  await page.keyboard.press('Enter');
  await expect(app.id('strip-xp')).toHaveText('13');
  await reach('undo');
  await page.keyboard.press('Enter');
  await expect(app.id('strip-xp')).toHaveText('3');
});

test('a finished row hands its focus to the next, and Undo waits for the keyboard', async ({ app, page }) => {
  await app.add(['Tea', 'Rest']);
  await reacher(page)('task-check');
  await expect(app.id('task-check', app.row('Tea'))).toBeFocused();
  await page.keyboard.press('Space');
  await expect(app.id('task-check', app.row('Rest'))).toBeFocused();
  await app.pauseClock();
  await page.clock.runFor(5000);
  await expect(app.id('undo')).toBeVisible();
  await page.clock.runFor(25_000);
  await expect(app.id('undo')).toHaveCount(0);
});

test('adding, a step’s reward with what follows, and Undo are each spoken', async ({ app, page }) => {
  async function expectSpoken(words: RegExp) {
    await page.clock.runFor(1300);
    await expect(page.locator('body > [aria-live=polite]')).toHaveText(words);
  }
  await app.add('Desk');
  await app.open('Desk');
  await app.addSteps(['Clear it', 'Wipe it']);
  await app.tap('back');
  await app.pauseClock();
  await app.add('Tea');
  await expectSpoken(/Added to Today/);
  await app.tap('row-step-check');
  await expectSpoken(/step done\.\s+\+3 XP, \+1 coin\s+Clear it\s+Next step: Wipe it/);
  await app.tap('undo');
  await expectSpoken(/Undone/);
});

test('a chip, a tick and Undo leave the keyboard with the quick add field', async ({ app }) => {
  await app.add('Tea');
  for (const id of ['quick-add-tomorrow', 'task-check', 'undo']) {
    await app.tap(id);
    await expect(app.id('quick-add')).toBeFocused();
  }
});

test('for someone who only touches, Undo is gone after its six seconds', async ({ app, page }) => {
  await app.settle();
  await app.add(['Tea', 'Rest']);
  await app.swipe('Tea', 'left');
  await app.tap('snooze-hour');
  await expect(app.id('undo')).toBeVisible();
  await app.pauseClock();
  await page.clock.runFor(200);
  await expect(app.id('undo')).toHaveCount(0);
});

test('Task detail takes the focus, and Back returns it to the task', async ({ app, page }) => {
  const reach = reacher(page);
  await app.settle();
  await app.add(['Tea', 'Rest']);
  await reach('task-open', 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Task', exact: true })).toBeFocused();
  await reach('back', 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(app.id('task-open', app.row('Rest'))).toBeFocused();
});
