import { expect, test } from './app';

test('a finished routine offers no repeat, which belongs to its next copy, until it is reopened', async ({ app }) => {
  await app.add('Feed the fish');
  await app.open('Feed the fish');
  for (const id of ['repeat', 'repeat-daily', 'detail-check']) await app.tap(id);
  await expect(app.id('detail-check')).toBeChecked();
  await expect(app.id('repeat')).toBeHidden();
  await app.settle();
  await app.tap('detail-check');
  await expect(app.id('repeat')).toContainText('Every day');
});

test('a rising sheet takes the option that was touched, and focus does not shift it', async ({ app, page }) => {
  await app.add('Stretch');
  await app.open('Stretch');
  await app.id('repeat').scrollIntoViewIfNeeded();
  await app.pauseClock();
  await app.tap('repeat');
  const daily = page.getByTestId('repeat-daily');
  const top = async () => (await daily.boundingBox())!.y;
  while ((await top()) > 780) await page.clock.runFor(16);
  const y = await top();
  await page.getByTestId('repeat-custom').focus();
  expect(await top()).toBe(y);

  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: y + 26 }] });
  await page.clock.runFor(100);
  expect(await top()).toBeLessThan(y - 60);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.clock.resume();
  await expect(app.id('repeat')).toContainText('Every day');
});
