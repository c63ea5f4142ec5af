import { expect, test } from './app';

const SENTENCE = 'Sync off — data stays on this device';

test.beforeEach(async ({ app }) => {
  await app.tap('open-settings');
  await app.tap('debug-sync-ok');
  await expect(app.id('sync-status')).toContainText('Synced');
});

test('acceptance check 12: in airplane mode adding, editing and deleting work, and sync is pending', async ({
  app,
}) => {
  await app.tap('back');
  await app.page.context().setOffline(true);
  await app.add(['Water plants', 'Call Mum']);
  await app.open('Water plants');
  await app.id('detail-title').fill('Water the fern');
  await app.tap('back');
  await app.open('Call Mum');
  await app.tap('delete');
  await app.tap('confirm');
  await expect(app.titles()).toHaveText(['Water the fern']);

  await app.tap('open-settings');
  await expect(app.id('sync-status')).toContainText(`Pending${SENTENCE}`);

  await app.page.context().setOffline(false);
  await app.page.clock.fastForward('01:00');
  await expect(app.id('sync-status')).toContainText('Synced');
  await app.page.goto('/');
  await expect(app.titles()).toHaveText(['Water the fern']);
});

test('a cloud that is slow, failing or off is shown so, with the last sync', async ({ app }) => {
  for (const [mode, shown] of Object.entries({ failing: 'Pending', off: 'Off', slow: 'Pending' })) {
    await app.tap(`debug-sync-${mode}`);
    await expect(app.id('sync-status')).toContainText(shown + SENTENCE);
    await expect(app.page.getByText(/^Last synced: 10:0\d/)).toBeVisible();
  }
});

test('another account is joined only after a yes', async ({ app }) => {
  await app.tap('debug-sync-account');
  await app.tap('sync-use-account');
  await app.tap('cancel');
  await expect(app.id('sync-status')).toContainText('Pending');
  await app.tap('sync-use-account');
  await app.tap('confirm');
  await expect(app.id('sync-status')).toContainText('Synced');
  await expect(app.id('sync-use-account')).toHaveCount(0);
});
