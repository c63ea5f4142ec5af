import { expect, test } from './app';

test('the debug panel adds sample data, and replays onboarding without losing it', async ({ app }) => {
  await app.tap('open-settings');
  await app.tap('debug-sample-S');
  await expect(app.id('toast')).toHaveText('Sample data added');
  await app.tap('debug-onboarding');
  await app.tap('onboarding-next');
  await app.id('companion-name').fill('Hana');
  await app.tap('onboarding-next');
  await app.tap('onboarding-done');
  await app.expectTotals({ coins: 150 });
});
