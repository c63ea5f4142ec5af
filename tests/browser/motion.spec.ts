import { expect, test } from './app';

test('with reduced motion, the companion holds still on Companion and Focus', async ({ fresh, page }) => {
  const endless = () =>
    page.evaluate(
      () => document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations === Infinity).length,
    );
  await fresh.onboard();
  await fresh.tap('tab-companion');
  await expect.poll(endless).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await fresh.tap('pet');
  expect(await endless()).toBe(0);
  for (const id of ['tab-focus', 'focus-start']) await fresh.tap(id);
  await expect(fresh.id('focus-pause')).toBeVisible();
  expect(await endless()).toBe(0);
});
