import { expect, test } from './app';

const many = (count: number) => Array.from({ length: count }, (_, index) => `Task ${index + 1}`);

async function expectNothingHappened(app) {
  await app.page.waitForTimeout(400);
  await app.expectTotals({ coins: 0 });
  await expect(app.id('snooze-hour')).toHaveCount(0);
  await expect(app.id('detail-title')).toHaveCount(0);
}

test('a short drag, and a drag that returns, do nothing', async ({ app }) => {
  await app.add('Tea');
  for (const path of ['60', '-60', '170 10', '-170 -10', '-170 50']) {
    await app.touch(
      app.row('Tea'),
      path.split(' ').map((x) => [Number(x), 0]),
      { holdMs: 300 },
    );
    await expectNothingHappened(app);
  }
});

test('the row follows the finger, and says what a release will do', async ({ app, page }) => {
  await app.add('Tea');
  const { x, y } = (await app.row('Tea').boundingBox())!;
  await page.mouse.move(x + 100, y + 25);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 25, { steps: 6 });
  await expect.poll(async () => (await app.row('Tea').boundingBox())!.x - x).toBeGreaterThan(30);
  await expect(app.id('swipe-finish')).toHaveCount(0);
  await page.mouse.move(x + 260, y + 25, { steps: 6 });
  await expect(app.id('swipe-finish')).toContainText('Finish');
  await page.mouse.up();
  await app.expectTotals({ coins: 5 });
  await expect(app.id('task-row')).toHaveCount(0);
  await expect(app.id('detail-title')).toHaveCount(0);
});

test('a mouse drag that starts on the tick box finishes the task once', async ({ app, page }) => {
  await app.add('Tea');
  const { x, y } = (await app.id('task-check').boundingBox())!;
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 22, { steps: 8 });
  await page.mouse.up();
  await expect(app.id('task-row')).toHaveCount(0);
  await app.expectTotals({ coins: 5 });
});

test('a quick flick counts', async ({ app }) => {
  await app.add('Tea');
  await app.flick(app.row('Tea'), 80);
  await app.expectTotals({ coins: 5 });
});

test('a diagonal drag scrolls and swipes nothing', async ({ app }) => {
  await app.add(many(30));
  await app.touch(app.row('Task 5'), [[150, -170]]);
  await expectNothingHappened(app);
  expect(await app.id('task-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(50);
});

test('five swipes in a row finish five tasks, and the hint goes after the first', async ({ app, page }) => {
  await app.add(many(5));
  await expect(app.id('swipe-hint')).toBeVisible();
  for (const title of many(5).reverse()) {
    await app.touch(app.row(title), [[190, 0]], { holdMs: 0, stepMs: 4 });
    await expect(app.id('swipe-hint')).toHaveCount(0);
  }
  await app.expectTotals({ coins: 25, xp: 50 });
  await page.reload();
  await app.add('More');
  await expect(app.titles()).toHaveText(['More']);
  await expect(app.id('swipe-hint')).toHaveCount(0);
});

test('a swipe deep in a long list finishes that task alone, in sight of the totals', async ({ app }) => {
  await app.add(many(200));
  await expect(async () => {
    await app.id('task-list').evaluate((list) => list.scrollBy(0, 300));
    await expect(app.row('Task 120')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await app.row('Task 120').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await app.swipe('Task 120', 'right');
  await expect(app.id('coins')).toBeInViewport();
  await expect(app.row('Task 120')).toHaveCount(0);
  await expect(app.row('Task 121')).toBeInViewport();
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await app.segment('done');
  await expect(app.titles()).toHaveText(['Task 120']);
  await app.swipe('Task 120', 'right');
  await expect(app.id('strip-coins')).toHaveText('0');
});

test('left snoozes into the Snoozed group, with Undo and Wake', async ({ app }) => {
  await app.add('Tea');
  await app.swipe('Tea', 'left');
  await expect(app.id('snooze-evening')).toContainText(/6:00\sPM/);
  await app.tap('snooze-evening');
  await expect(app.id('task-row')).toHaveCount(0);
  await app.tap('undo');
  await app.touch(app.row('Tea'), [[1, 0]], { holdMs: 900 });
  await app.tap('snooze-tomorrow');
  await app.settle();
  await app.tap('fold-snoozed');
  await expect(app.row('Tea')).toContainText(/Until Tomorrow, 9:00\sAM/);
  await app.tap('wake');
  await expect(app.id('fold-snoozed')).toHaveCount(0);
  await expect(app.titles()).toHaveText(['Tea']);
});

test('left reschedules at one tap or by the date picker', async ({ app }) => {
  await app.add(['Tea', 'Taxes']);
  await app.swipe('Tea', 'left');
  await app.tap('move-nextWeek');
  await expect(app.id('toast')).toContainText('Moved to Mon, Jan 11.');
  await app.settle();
  await app.swipe('Taxes', 'left');
  await app.tap('reschedule');
  await app.id('date-input').fill('2027-01-08');
  await app.tap('picker-confirm');
  await app.segment('upcoming');
  await expect(app.titles()).toHaveText(['Taxes', 'Tea']);
});

test('a scroll that starts on a tick box finishes nothing', async ({ app }) => {
  await app.add(Array.from({ length: 20 }, (_, index) => `Task ${index + 1}`));
  const top = (await app.row('Task 4').boundingBox())!.y;
  await app.touch(app.id('task-check', app.row('Task 4')), [[0, -90]], { inset: 22, holdMs: 0 });
  await expect.poll(async () => (await app.row('Task 4').boundingBox())?.y ?? 0).toBeLessThan(top);
  await app.expectTotals({ coins: 0 });
});

test('a tap that closes the sheet does not land on the row under it', async ({ app }) => {
  await app.add(Array.from({ length: 20 }, (_, index) => `Task ${index + 1}`));
  await app.swipe('Task 1', 'left');
  await app.tap('snooze-tomorrow');
  await app.tap('undo');
  await app.settle();
  await expect(app.titles().first()).toHaveText('Task 1');
  await expect(app.id('detail-title')).toHaveCount(0);
  await expect(app.id('scrim')).toHaveCount(0);
  await app.expectTotals({ coins: 0 });
});

test('a drag that outlasts its ticked row takes nothing back, and the row swipes again after Undo', async ({
  app,
  page,
}) => {
  await app.add(['Tea', 'Toast']);
  const { x, y } = (await app.row('Tea').boundingBox())!;
  await app.pauseClock();
  await app.tick('Tea');
  await page.mouse.move(x + 100, y + 25);
  await page.mouse.down();
  await page.mouse.move(x + 280, y + 25, { steps: 6 });
  await app.settle();
  await expect(page.getByTestId('task-title')).toHaveText(['Toast']);
  await page.mouse.up();
  await app.settle();
  await app.expectTotals({ coins: 5 });

  await page.clock.resume();
  await app.tap('undo');
  await app.expectTotals({ coins: 0 });
  expect(await app.row('Tea').boundingBox()).toMatchObject({ x, y });
  await app.tick('Toast');
  await app.expectTotals({ coins: 5 });
  await app.swipe('Tea', 'right');
  await app.expectTotals({ coins: 10 });
});
