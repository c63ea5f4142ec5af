import { expect, test } from './app';

test('onboarding asks for a name that fits, and is not shown again', async ({ fresh: app, page }) => {
  await page.goto('/');
  await app.tap('onboarding-next');
  for (const [name, hint] of [
    ['\u3000 ', 'A word or two'],
    ['x'.repeat(21), 'Up to 20 characters'],
  ]) {
    await app.id('companion-name').fill(name);
    await app.tap('onboarding-next');
    await expect(app.id('field-hint')).toContainText(hint);
    await expect(app.id('companion-name')).toHaveValue(name);
  }
  await app.id('companion-name').fill('🌸'.repeat(20));
  await expect(app.id('field-hint')).toBeHidden();
  await app.tap('onboarding-next');
  await app.tap('bloom-target-3');
  await app.tap('onboarding-done');
  await app.expectTotals({ coins: 0 });
  await page.reload();
  await app.expectTotals({ coins: 0 });
});
