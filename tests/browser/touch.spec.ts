import { expect, test } from './app';

const many = (count) => Array.from({ length: count }, (_, index) => `Task ${index + 1}`);

async function fullList(app) {
  await app.add(many(20));
  await app.tap('toast');
  await app.settle();
}

/** Taps one spot several times, on the page's own clock. */
async function tapAgain(app, target, gapMs, times = 2) {
  const { x, y } = await app.centreOf(target);
  await app.pauseClock(2000);
  for (let tap = 0; tap < times; tap++) {
    await app.page.touchscreen.tap(x, y);
    for (let passed = 0; passed < gapMs; passed += 10) await app.page.clock.runFor(10);
  }
  await app.page.clock.resume();
  await app.settle();
}

test.describe('a toast takes the touch, and goes', () => {
  test('a swipe on it finishes nothing beneath', async ({ app }) => {
    await fullList(app);
    await app.tick('Task 1');
    await expect(app.id('toast')).toContainText('Task 1');
    await app.touch(app.id('toast'), [[190, 0]]);
    await expect(app.id('toast')).toHaveCount(0);
    await app.expectTotals({ coins: 5 });
  });

  test('a tap on it buys nothing beneath', async ({ app }) => {
    await app.add(many(9));
    for (const title of many(9)) {
      await app.tick(title);
      await app.settle();
    }
    await app.tap('tab-world');
    await app.tap('open-shop');
    await app.id('shop-buy', app.id('shop-item-plant-monstera')).tap();
    await expect(app.id('toast')).toContainText('Not enough coins');
    await app
      .id('shop-buy', app.id('shop-item-rug-striped'))
      .evaluate((button) => button.scrollIntoView({ block: 'end' }));
    const { x, y } = await app.centreOf(app.id('shop-buy', app.id('shop-item-rug-striped')), { covered: true });
    await app.page.touchscreen.tap(x, y - 10);
    await expect(app.id('toast')).toHaveCount(0);
    await expect(app.id('shop-coins')).toHaveText('45');
  });

  test('at 375×667 it leaves Focus’s question clear', async ({ app, page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await app.add('Write the long letter to the housing association about the roof');
    await app.tap('task-later');
    await app.tap('start-focus');
    await expect(app.id('focus-task')).toBeInViewport({ ratio: 1 });
    await page.clock.fastForward('26:00');
    const [toast, yes] = [await app.id('toast').boundingBox(), await app.id('focus-finish-task').boundingBox()];
    expect(yes.y + yes.height).toBeLessThan(toast.y);
  });
});

for (const gap of [110, 300]) {
  test.describe(`a second tap ${gap} ms later does nothing`, () => {
    test('on a snooze, a move and Undo', async ({ app }) => {
      await fullList(app);
      await app.tap('task-later', 0);
      await tapAgain(app, app.id('snooze-hour'), gap);
      await app.tap('task-later', 0);
      await tapAgain(app, app.id('move-tomorrow'), gap);
      await expect(app.titles().first()).toHaveText('Task 3');
      await app.tick('Task 3');
      await app.tick('Task 4');
      await tapAgain(app, app.id('undo'), gap);
      await app.expectTotals({ coins: 5 });
      await expect(app.id('scrim')).toHaveCount(0);
    });

    test('on a low row’s options, and on the date picker’s Done', async ({ app }) => {
      await fullList(app);
      await tapAgain(app, app.id('task-later', app.row('Task 6')), gap);
      await app.tap('reschedule');
      await app.id('date-input').fill('2027-02-02');
      await tapAgain(app, app.id('picker-confirm'), gap);
      await expect(app.id('toast')).toContainText('Moved to Tue, Feb 2.');
      await expect(app.id('detail-title')).toHaveCount(0);
    });

    test('on onboarding’s Next', async ({ fresh: app, page }) => {
      await page.goto('/');
      await app.tap('onboarding-next');
      await tapAgain(app, app.id('onboarding-next'), gap);
      await expect(app.id('bloom-target-5')).toBeVisible();
    });
  });
}

test('five different rows ticked 150 ms apart all count', async ({ app, page }) => {
  await fullList(app);
  const spots = [];
  for (const title of many(5)) spots.push(await app.centreOf(app.id('task-check', app.row(title))));
  await app.pauseClock();
  for (const { x, y } of spots) {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(150);
  }
  await app.expectTotals({ coins: 25, xp: 50 });
});

test('a row’s next step, tapped four times half a second apart, is never unticked and finishes no task', async ({
  app,
}) => {
  await app.add('Letter\n  Paper');
  await app.add('Other\n  One\n  Two\n  Three');
  await tapAgain(app, app.id('row-step-check', app.row('Other')), 500, 4);
  await expect(app.row('Other')).toContainText('2/3');
  await tapAgain(app, app.id('row-step-check', app.row('Letter')), 500, 4);
  await app.expectTotals({ coins: 3 });
});

test('a step moves several places from one spot', async ({ app }) => {
  await app.add('Letter\n  a\n  b\n  c\n  d');
  await app.open('Letter');
  await app.tap('step-options', 3);
  await tapAgain(app, app.id('step-up'), 150, 3);
  await app.tap('step-options-done');
  await expect(app.id('step-row').first().getByRole('checkbox')).toHaveAccessibleName('d');
  await expect(app.id('strip-coins')).toHaveText('0');
});

test('a scroll, a short flick and a swipe after a hold finish nothing', async ({ app }) => {
  await fullList(app);
  const toTop = () => app.id('task-list').evaluate((list) => (list.scrollTop = 0));
  await app.touch(
    app.row('Task 5'),
    [
      [18, 0],
      [70, -250],
    ],
    { holdMs: 0, stepMs: 4 },
  );
  await toTop();
  await app.touch(app.row('Task 5'), [
    [20, 0],
    [120, -220],
  ]);
  await toTop();
  await app.flick(app.row('Task 5'), 55);
  await app.touch(app.row('Task 5'), [[190, 0]], { restMs: 700 });
  await app.settle();
  await app.expectTotals({ coins: 0 });
  await expect(app.id('scrim')).toHaveCount(0);
  await expect(app.titles().nth(4)).toHaveText('Task 5');
});

test('finishing from the last step’s offer has the whole reward, and reopening has Undo', async ({ app }) => {
  await app.add('Letter\n  Paper');
  await app.open('Letter');
  await app.tap('step-check');
  await app.page.clock.runFor(2000);
  await app.pauseClock(2000);
  await app.tap('offer-finish');
  await expect(async () => {
    await app.page.clock.runFor(50);
    await expect(app.page.getByTestId('reward-sky').getByText('+10')).toBeAttached({ timeout: 200 });
  }).toPass();
  await app.page.clock.resume();
  await app.settle();
  await app.tap('detail-check');
  await expect(app.id('strip-coins')).toHaveText('1');
  await app.tap('undo');
  await expect(app.id('strip-coins')).toHaveText('6');
});

test('a Later sheet left open from 16:50 to 19:10 offers only what is still ahead, and can delete', async ({
  app,
  page,
}) => {
  await app.add('Tea');
  await page.clock.fastForward('06:50:00');
  await app.tap('task-later');
  await expect(app.id('snooze-evening')).toBeVisible();
  await expect(app.id('move-today')).toHaveCount(0);
  await page.clock.fastForward('02:20:00');
  await expect(app.id('snooze-evening')).toHaveCount(0);
  await expect(app.id('snooze-hour')).toContainText(/8:1\d\sPM/);
  await app.tap('delete');
  await app.tap('confirm');
  await expect(app.id('task-row')).toHaveCount(0);
});

test('a step renamed past its limit keeps its old name, and one dragged to the edge scrolls the page', async ({
  app,
  page,
}) => {
  await app.add(['Letter', ...many(24).map((title) => `  ${title}`)]);
  await app.open('Letter');
  await app.id('step-title').first().fill('long '.repeat(23));
  await page.clock.runFor(600);
  await app.id('step-title').first().fill('long '.repeat(30));
  await page.clock.runFor(600);
  await page.reload();
  await expect(app.id('step-title').first()).toHaveValue('Task 1');

  // Steps can be dragged once they have been measured, and a held one grows a little.
  await app.settle();
  const widthOfStep = async () => (await app.id('step-row').first().boundingBox()).width;
  const atRest = await widthOfStep();
  const { x, y } = await app.centreOf(app.id('step-handle').first());
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect.poll(widthOfStep).toBeGreaterThan(atRest);
  for (const to of [800, 835]) await page.mouse.move(x, to, { steps: 10 });
  await expect(app.id('detail-title')).not.toBeInViewport();
  await page.mouse.up();
});

test('at 320×568 with a notch, onboarding’s field and hint show, and Today’s header gives way to the list', async ({
  fresh: app,
  page,
}) => {
  // What the notch and the home bar leave.
  await page.setViewportSize({ width: 320, height: 568 - 44 - 34 });
  await page.goto('/');
  await app.tap('onboarding-next');
  await app.id('companion-name').fill('');
  await app.tap('onboarding-next');
  for (const id of ['companion-name', 'field-hint']) await expect(app.id(id)).toBeInViewport({ ratio: 1 });
  await app.onboard();
  await fullList(app);
  await app.id('task-list').evaluate((list) => (list.scrollTop = 200));
  await expect(app.id('strip-companion')).toBeInViewport();
  await expect(app.id('bloom')).not.toBeInViewport();
  expect((await app.id('task-list').boundingBox()).height).toBeGreaterThan(260);
});
