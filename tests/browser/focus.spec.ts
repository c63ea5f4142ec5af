import { expect, test, type App } from './app';
import { minutesIn, reopenAt } from './plusSteps';

/** With the wall clock held, every reading of the timer is exact. */
async function startAtZero(app: App) {
  await app.page.clock.setFixedTime(minutesIn(0));
  await app.tap('focus-start');
  await expect(app.id('focus-pause')).toBeVisible();
}

async function linkTask(app: App, title: string) {
  await app.add(title);
  await app.open(title);
  await app.tap('start-focus');
  await expect(app.id('focus-task')).toContainText(title);
}

test('acceptance check 5: a 25-minute session pays 5 XP and 10 coins, and asks about its task', async ({
  app,
  page,
}) => {
  await linkTask(app, 'Write the letter');
  await app.tap('focus-start');
  await expect(app.id('focus-remaining')).toHaveText(/^24:5\d$/);
  await page.clock.fastForward('25:00');
  await expect(app.id('toast')).toContainText(/\+5 XP\s+\+10 coins/);
  await app.tap('tab-today');
  await app.expectTotals({ xp: 5, coins: 10, bloom: '0/5' });
  await app.tap('tab-focus');
  await app.tap('focus-finish-task');
  await expect(app.id('focus-finish-task')).toBeHidden();
  await app.tap('tab-today');
  await app.expectTotals({ xp: 15, coins: 15, bloom: '1/5' });
});

test('a pause does not count, and stopping after 12 minutes pays 2 XP and 2 coins', async ({ app, page }) => {
  await app.tap('tab-focus');
  await app.tap('focus-minutes-15');
  await startAtZero(app);
  await page.clock.setFixedTime(minutesIn(4));
  await app.tap('focus-pause');
  await expect(app.id('focus-pause')).toContainText('Carry on');
  await page.clock.setFixedTime(minutesIn(100));
  await app.tap('focus-pause');
  await expect(app.id('focus-pause')).toContainText('Pause');
  await expect(app.id('focus-remaining')).toHaveText('11:00');
  await page.clock.setFixedTime(minutesIn(108));
  await app.tap('focus-stop');
  await expect(app.id('toast')).toContainText('12 minutes');
  await app.tap('tab-today');
  await app.expectTotals({ xp: 2, coins: 2 });
});

test('a session survives a kill, pays once, greets no launch, and keeps its question', async ({ app, page }) => {
  await linkTask(app, 'Tidy the desk');
  await startAtZero(app);
  await page.clock.setFixedTime(minutesIn(15));
  await page.reload();
  await expect(app.id('focus-remaining')).toHaveText('10:00');
  for (const minute of [40, 41]) {
    await reopenAt(app, minutesIn(minute));
    await app.expectTotals({ xp: 5, coins: 10 });
    expect(await app.id('toast').count()).toBe(0);
    await app.tap('tab-focus');
    await expect(app.id('focus-finish-task')).toBeVisible();
    await expect(app.id('focus-task')).toContainText('Tidy the desk');
  }
});

test('the chosen length is kept for the next start of the app', async ({ app }) => {
  for (const id of ['tab-focus', 'focus-minutes-10']) await app.tap(id);
  await app.settle();
  await reopenAt(app, minutesIn(60));
  await app.tap('tab-focus');
  await expect(app.id('focus-remaining')).toHaveText('10:00');
});

test('a session ends on another tab too, and does not ask about a finished task', async ({ app, page }) => {
  await linkTask(app, 'Stretch');
  await app.tap('focus-start');
  await app.tap('tab-today');
  await app.tick('Stretch');
  await app.expectTotals({ coins: 5 });
  await page.clock.fastForward('25:01');
  await app.expectTotals({ xp: 15, coins: 15 });
  await app.tap('tab-focus');
  await expect(app.id('focus-result')).toBeVisible();
  await expect(app.id('focus-finish-task')).toBeHidden();
});

test('after the clock is set back the timer runs on, within its plan', async ({ app, page }) => {
  await app.tap('tab-focus');
  await app.tap('focus-start');
  await expect(app.id('focus-remaining')).toHaveText(/^24:/);
  await reopenAt(app, minutesIn(-120));
  await app.tap('tab-focus');
  await expect(app.id('focus-remaining')).toHaveText(/^24:/);
  await page.clock.fastForward('25:00');
  await expect(app.id('focus-result')).toContainText('25 minutes');
});

test('a task is found among many, linked and unlinked', async ({ app }) => {
  await app.add(
    Array.from({ length: 200 }, (_, index) => `Errand ${index}`),
    'someday',
  );
  await app.tap('tab-focus');
  await app.tap('focus-task');
  await expect(app.id('focus-option')).toHaveCount(6);
  await app.id('focus-search').fill('errand 187');
  await expect(app.id('focus-option')).toHaveCount(1);
  await app.tap('focus-option');
  await expect(app.id('focus-task')).toContainText('Errand 187');
  await app.tap('focus-unlink');
  await expect(app.id('focus-task')).toContainText('Link a task');
});

test('starting focus on a second task leaves the running session alone, and lines that task up', async ({ app }) => {
  await linkTask(app, 'First');
  for (const id of ['focus-start', 'tab-today']) await app.tap(id);
  await app.add('Second');
  await app.open('Second');
  await app.tap('start-focus');
  await expect(app.id('toast')).toContainText('One session at a time');
  await expect(app.id('focus-task')).toContainText('First');
  await app.tap('focus-stop');
  await expect(app.id('focus-task')).toContainText('Second');
  for (const id of ['focus-unlink', 'tab-world', 'tab-focus']) await app.tap(id);
  await expect(app.id('focus-task')).toContainText('Link a task');
});
