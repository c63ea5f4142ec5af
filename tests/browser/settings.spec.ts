import { expect, START, test } from './app';
import { localMoment, sampleBackup } from '../../scripts/sampleData';

test('settings apply at once and are kept', async ({ app, page }) => {
  for (const id of ['open-settings', 'bloom-target-8', 'setting-defaultSnooze', 'defaultSnooze-tomorrow'])
    await app.tap(id);
  for (const id of ['setting-theme', 'theme-dark', 'setting-language', 'language-ja']) await app.tap(id);
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await page.reload();
  await expect(app.id('settings')).toHaveCSS('background-color', 'rgb(34, 26, 38)');
  await expect(app.id('setting-language')).toContainText('日本語');
  await app.tap('setting-defaultSnooze');
  await expect(app.id('defaultSnooze-tomorrow')).toBeChecked();
  for (const id of ['defaultSnooze-hour', 'back']) await app.tap(id);
  await app.expectTotals({ bloom: '0/8' });
});

test('a category can be renamed, and deleting one keeps its tasks', async ({ app, page }) => {
  const file = sampleBackup({ open: 5, done: 0, seed: 1, now: localMoment(Date.parse(START)) });
  await app.tap('open-settings');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('backup-import')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(file) });
  await app.id('category-rename').first().tap();
  const taken = await app.id('category-row').nth(1).locator('[dir=auto]').first().textContent();
  await app.id('name-field').fill(taken.toUpperCase());
  await app.tap('confirm');
  await expect(app.id('field-hint')).toBeVisible();
  await app.id('name-field').fill('Nest');
  await expect(app.id('field-hint')).toBeHidden();
  await app.tap('confirm');
  await expect(app.id('category-row').first()).toContainText('Nest');
  for (let left = await app.id('category-row').count(); left > 0; left--) {
    await app.id('category-delete').first().tap();
    await app.tap('confirm');
    await expect(app.id('category-row')).toHaveCount(left - 1);
  }
  await app.tap('back');
  await expect(app.id('task-row')).toHaveCount(5);
});
