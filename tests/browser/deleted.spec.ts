import { readFileSync } from 'node:fs';

import { expect, test } from './app';
import { leaveApp, stored } from './database';

test('a deleted task can be brought back, or erased with every word of it', async ({ app, page }) => {
  await app.add(['Clinic', 'Tea']);
  for (const title of ['Clinic', 'Tea']) {
    await app.id('task-later', app.row(title)).tap();
    await app.tap('delete');
    await app.tap('confirm');
  }
  await app.tap('open-settings');
  await app.tap('open-deleted');
  await app.id('deleted-restore', app.id('deleted-row').filter({ hasText: 'Tea' })).tap();
  await app.tap('deleted-erase');
  await app.tap('confirm');
  await expect.poll(async () => Object.values(await stored(page)).join()).not.toContain('Clinic');
  await page.goto('/');
  await expect(app.titles()).toHaveText(['Tea']);
});

test('onboarding can restore a backup from the first release', async ({ fresh: app, page }) => {
  await page.goto('/');
  await app.chooseFile('backup-import', 'backup.json', readFileSync('tests/fixtures/format-1/backup.json'));
  await app.expectTotals({ coins: 19, xp: 257 });
  await expect(app.row('Buy milk')).toBeVisible();
});

test('a database from the first release opens upgraded, with no titles left in its copy of Today', async ({
  fresh: app,
  page,
}) => {
  await page.goto('/');
  await app.id('onboarding-next').waitFor();
  await leaveApp(page);
  await stored(page, JSON.parse(readFileSync('tests/fixtures/format-1/stored.json', 'utf8')), { replace: true });
  await page.goto('/');
  await app.expectTotals({ coins: 19, xp: 257, bloom: '4/3' });
  expect(await stored(page)).toMatchObject({ format: '2', 'value/glimpse': expect.stringMatching(/:null$/) });
});
