import { expect, test } from './app';

const STEPS = ['Find the form', 'Fill it in', 'Send it'];

async function tickThreeSteps(app) {
  await app.add('Taxes');
  await app.open('Taxes');
  await app.addSteps(STEPS);
  await expect(app.id('step-check')).toHaveCount(3);
  for (const check of await app.id('step-check').all()) await check.tap();
  await expect(app.id('strip-xp')).toHaveText('9');
  await expect(app.id('offer-finish')).toBeVisible();
  await app.tap('back');
}

test('acceptance check 1: a fresh install ends on an empty Today with a baby companion', async ({ app, page }) => {
  await expect(page.getByText('Nothing planned — add one tiny thing?')).toBeVisible();
  await app.expectTotals({ coins: 0, xp: 0, bloom: '0/5' });
  await expect(app.id('companion')).toHaveAccessibleName('Momo, Cherry blossom, Baby');
});

test('acceptance check 2: a task added with Tomorrow is under Tomorrow, not Today', async ({ app }) => {
  await app.add('Water plants', 'tomorrow');
  await expect(app.id('toast')).toContainText('Added to Tomorrow.');
  await expect(app.id('task-row')).toHaveCount(0);
  await app.segment('tomorrow');
  await expect(app.titles()).toHaveText(['Water plants']);
});

test('acceptance check 3: three steps and a swipe pay 8 coins, 19 XP and 4 bloom', async ({ app, page }) => {
  await tickThreeSteps(app);
  await app.swipe('Taxes', 'right');
  await app.expectTotals({ coins: 8, xp: 19, bloom: '4/5' });
  await page.reload();
  await app.expectTotals({ coins: 8, xp: 19, bloom: '4/5' });
  await expect(page.getByText('That’s everything for today')).toBeVisible();
  await expect(app.id('toast')).toHaveCount(0);
});

test('acceptance check 4: reopening a task reverses its coins and XP', async ({ app }) => {
  await tickThreeSteps(app);
  await app.tap('offer-finish');
  await app.segment('done');
  await app.tick('Taxes');
  await app.tap('tab-today');
  await app.expectTotals({ coins: 3, xp: 9, bloom: '3/5' });
  await expect(app.id('row-steps', app.row('Taxes'))).toContainText('3/3');
});

test('a double tap finishes one task, and five quick ticks add up while the list holds still', async ({
  app,
  page,
}) => {
  const titles = ['A', 'B', 'C', 'D', 'E', 'F'];
  await app.add(titles);
  await expect(app.titles()).toHaveText(titles);
  const boxes = await Promise.all((await app.id('task-check').all()).map((check) => check.boundingBox()));
  await app.pauseClock();
  for (const index of [0, 0, 1, 2, 3, 4]) {
    await page.touchscreen.tap(boxes[index].x + 22, boxes[index].y + 22);
    await page.clock.runFor(200);
  }
  await app.expectTotals({ coins: 25, xp: 50, bloom: '5/5' });
  await expect(app.id('toast')).toHaveText(/Your bloom is full!\+50 XP\s+\+25 coins/);
  await expect(app.titles()).toHaveText(titles);
  await page.clock.runFor(700);
  await expect(app.titles()).toHaveText(['F']);

  await app.id('undo').dispatchEvent('click');
  await expect(app.titles()).toHaveText(['E', 'F']);
  await page.clock.runFor(200);
  await expect(app.id('toast')).toContainText('4 things done!');
  await page.clock.runFor(6100);
  await page.clock.resume();
  await expect(app.id('undo')).toHaveCount(0);
});

test('a new stage is celebrated, the bloom passes its target, and Undo takes the stage back quietly', async ({
  app,
}) => {
  const titles = Array.from({ length: 18 }, (_, index) => `Task ${index}`);
  await app.add([...titles, 'Last']);
  for (const title of titles) await app.id('task-check', app.row(title)).dispatchEvent('click');
  await expect(app.titles()).toHaveText(['Last']);
  await app.open('Last');
  await app.addSteps(['1', '2', '3', '4', '5']);
  await expect(app.id('step-check')).toHaveCount(5);
  for (const check of await app.id('step-check').all()) await check.tap();
  await app.tap('back');
  await app.page.clock.runFor(6000);
  await app.expectTotals({ xp: 195, bloom: '23/5' });
  await app.tick('Last');
  await expect(app.id('toast')).toContainText('Your companion grew: Young!');
  await expect(app.id('companion')).toHaveAccessibleName(/Young/);
  await app.tap('undo');
  await app.expectTotals({ xp: 195 });
  await expect(app.id('companion')).toHaveAccessibleName(/Baby/);
  await expect(app.id('toast')).toHaveCount(0);
});

for (const motion of ['no-preference', 'reduce'] as const) {
  test(`the reward is shown and announced with motion set to ${motion}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: motion });
    await page.reload();
    await app.add('Water plants');
    const resting = await app.id('bubble').textContent();
    await app.pauseClock();
    await app.id('task-check').dispatchEvent('click');
    await app.expectTotals({ coins: 5, xp: 10, bloom: '1/5' });
    await expect(app.id('task-check')).toBeChecked();
    await page.clock.runFor(100);
    await expect(app.id('companion-glad')).toBeVisible();
    await page.clock.runFor(100);
    await expect(app.id('bubble')).not.toHaveText(resting!);
    await expect(app.id('reward-sky')).toHaveText(motion === 'reduce' ? '' : '+10+5');
    await page.clock.runFor(1200);
    await expect(page.locator('body > [aria-live=polite]')).toContainText('+10 XP');
  });
}

test('a row ticks its next step, and unfolds to the rest', async ({ app }) => {
  await app.add('Taxes');
  await app.open('Taxes');
  await app.addSteps(STEPS);
  await app.tap('back');
  await app.tap('row-step-check');
  await app.expectTotals({ coins: 1, xp: 3, bloom: '1/5' });
  await expect(app.id('row-step')).toHaveText(['Fill it in']);
  await app.tap('row-steps');
  await expect(app.id('row-step')).toContainText(STEPS);
});
