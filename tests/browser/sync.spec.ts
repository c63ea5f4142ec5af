import { expect, test } from './app';

test('a browser has no cloud, and Settings says so', async ({ app }) => {
  await app.tap('open-settings');
  await expect(app.id('sync-status')).toContainText('OffSync off — data stays on this device');
  await expect(app.page.getByText('Last synced')).toHaveCount(0);
});
