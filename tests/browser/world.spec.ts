import { expect, test, type App } from './app';
import { becomeSubscriber, finishTasks, minutesIn, reopenAt } from './plusSteps';

const inShop = (app: App, id: string, button: string) => app.id(`shop-${button}`, app.id(`shop-item-${id}`));
const inSlot = (app: App, slot: number, id: string) => app.id(`placed-${id}`, app.id(`slot-${slot}`));

async function openShop(app: App) {
  await app.tap('tab-world');
  await app.tap('open-shop');
}

async function centreOf(app: App, testId: string) {
  const { x, y, width, height } = (await app.id(testId).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(app: App, from: string, to: string) {
  await app.id(from).hover({ trial: true });
  const [start, end] = [await centreOf(app, from), await centreOf(app, to)];
  const cdp = await app.page.context().newCDPSession(app.page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: (typeof start)[]) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [start]);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', [
      { x: start.x + ((end.x - start.x) * step) / 10, y: start.y + ((end.y - start.y) * step) / 10 },
    ]);
  }
  await app.page.waitForTimeout(150);
  await touch('touchEnd', []);
  await app.page.waitForTimeout(150);
}

test('acceptance check 9: with 0 coins the 30-coin rug says "Not enough coins", and nothing changes', async ({
  app,
}) => {
  await openShop(app);
  await inShop(app, 'rug-round', 'buy').tap();
  await expect(app.id('toast')).toContainText('Not enough coins');
  await expect(inShop(app, 'rug-round', 'buy')).toBeVisible();
  await expect(app.id('shop-coins')).toHaveText('0');
});

test('acceptance check 10: Place puts the cushion in the bedroom at once', async ({ app, page }) => {
  await app.tap('tab-world');
  await expect(app.id('placed-light-bedside')).toBeVisible();
  await expect(app.id('placed-cushion-plain')).toBeHidden();
  await app.tap('open-shop');
  await inShop(app, 'cushion-plain', 'place').tap();
  await app.tap('back');
  await expect(app.id('placed-cushion-plain')).toBeVisible();
  await page.reload();
  await expect(app.id('placed-cushion-plain')).toBeVisible();
});

test('a double tap on Buy pays once and places nothing', async ({ app, page }) => {
  await finishTasks(app, 4);
  await openShop(app);
  await inShop(app, 'plant-cactus', 'buy').hover({ trial: true });
  const { x, y } = (await inShop(app, 'plant-cactus', 'buy').boundingBox())!;
  await app.pauseClock();
  for (let tap = 0; tap < 2; tap++) {
    await page.touchscreen.tap(x + 20, y + 20);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
  await expect(inShop(app, 'plant-cactus', 'buy')).toBeHidden();
  await expect(app.id('shop-coins')).toHaveText('10');
  await inShop(app, 'plant-cactus', 'place').tap();
  await expect(inShop(app, 'plant-cactus', 'placed')).toBeVisible();
  await expect(app.id('shop-item-keepsake-fishbowl')).toBeVisible();
});

test('a start opens the world that was left, or the bedroom once Plus has ended', async ({ app }) => {
  await becomeSubscriber(app);
  for (const id of ['tab-world', 'world-forest']) await app.tap(id);
  await expect(app.id('scene-forest')).toBeVisible();
  await app.settle();
  await reopenAt(app, minutesIn(60));
  await app.tap('tab-world');
  await expect(app.id('scene-forest')).toBeVisible();
  await reopenAt(app, minutesIn(40 * 24 * 60));
  await app.tap('tab-world');
  await app.page.waitForTimeout(1500);
  await expect(app.id('scene-bedroom')).toBeVisible();
});

test('dragging places, swaps and puts away', async ({ app }) => {
  await app.tap('tab-world');
  await app.tap('world-edit');
  await drag(app, 'tray-cushion-plain', 'slot-1');
  await expect(inSlot(app, 1, 'cushion-plain')).toBeVisible();
  await drag(app, 'slot-1', 'slot-6');
  await expect(inSlot(app, 6, 'cushion-plain')).toBeVisible();
  await expect(inSlot(app, 1, 'plant-succulent')).toBeVisible();
  await drag(app, 'slot-5', 'tray');
  await expect(app.id('tray-light-bedside')).toBeVisible();
  await app.id('slot-6').dragTo(app.id('slot-0'), { steps: 8 });
  await expect(inSlot(app, 0, 'cushion-plain')).toBeVisible();
  await expect(app.id('put-away')).toBeHidden();
});

test('taps do the same', async ({ app }) => {
  await app.tap('tab-world');
  await app.tap('world-edit');
  for (const id of ['tray-cushion-plain', 'slot-1', 'slot-1', 'slot-6', 'slot-5', 'put-away']) await app.tap(id);
  await expect(inSlot(app, 6, 'cushion-plain')).toBeVisible();
  await expect(inSlot(app, 1, 'plant-succulent')).toBeVisible();
  await app.tap('world-done');
  await expect(app.id('placed-light-bedside')).toBeHidden();
});
