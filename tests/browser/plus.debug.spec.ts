import { expect, test } from './app';

test('a cancelled purchase changes nothing, and a failed one says so gently', async ({ app }) => {
  for (const id of ['open-settings', 'debug-billing-cancel', 'manage-plus', 'plus-subscribe', 'back'])
    await app.tap(id);
  await expect(app.id('manage-plus')).toContainText('free plan');
  expect(await app.id('toast').count()).toBe(0);
  for (const id of ['debug-billing-fail', 'manage-plus', 'plus-subscribe']) await app.tap(id);
  await expect(app.id('toast')).toContainText('nothing has changed');
  await app.tap('back');
  await expect(app.id('manage-plus')).toContainText('free plan');
});
