import { readFileSync } from 'node:fs';

import { App, expect, START, test } from './app';
import { localMoment, sampleBackup } from '../../scripts/sampleData';

const FIXTURE = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

async function restore(app: App, content: string | Buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('backup-import')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

async function backUp(app: App) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('backup-export')]);
  expect(download.suggestedFilename()).toBe('gentle-do-list-2027-01-06.json');
  return readFileSync(await download.path(), 'utf8');
}

test('a backup, saved again by an editor, gives a fresh install the same tasks and rewards', async ({
  app,
  browser,
}) => {
  await app.add(['Water the plants', 'Write to <b>Ayşe</b> 💌']);
  await app.tick('Water the plants');
  await app.tap('open-settings');
  const file = await backUp(app);

  const other = new App(await browser.newPage());
  await other.page.clock.install({ time: new Date(START) });
  await other.onboard();
  await other.tap('open-settings');
  await restore(other, `\uFEFF${JSON.stringify(JSON.parse(file), null, 4).replaceAll('\n', '\r\n')}`);
  await expect(other.id('backup-result')).toHaveText('Restored. The backup held 2 tasks.');
  await other.tap('back');
  await other.expectTotals({ coins: 5, xp: 10, bloom: '1/5' });
  await expect(other.row('Write to <b>Ayşe</b> 💌')).toBeVisible();
  await other.page.close();
});

test('a bad file is refused by its cause, and changes nothing', async ({ app }) => {
  await app.tap('open-settings');
  const before = JSON.parse(await backUp(app)).records;
  for (const [content, cause] of [
    ['', 'is empty'],
    ['{"tasks":[]}', 'isn’t a Gentle Do List backup'],
    [FIXTURE.slice(0, -50), 'cut short'],
    [FIXTURE.replace('"format":1', '"format":3'), 'newer version'],
    [FIXTURE.replace('"dueTime":"19:00"', '"dueTime":"25:00"'), /“dueTime” in entry \d+/],
    [Buffer.from(FIXTURE.replace('Momo', 'Zoë'), 'latin1'), 'UTF-8'],
  ] as const) {
    await restore(app, content);
    await expect(app.id('backup-result')).toContainText(cause);
  }
  expect(JSON.parse(await backUp(app)).records).toEqual(before);
});

test('a restore offers to bring back a task that was deleted since', async ({ app }) => {
  await app.add('Water the plants');
  await app.tap('open-settings');
  const file = await backUp(app);
  await app.tap('back');
  await app.open('Water the plants');
  await app.tap('delete');
  await app.tap('confirm');
  await app.tap('open-settings');
  await restore(app, file);
  await expect(app.id('backup-result')).toContainText('1 task that was deleted since');
  await app.tap('confirm');
  await expect(app.id('backup-result')).toHaveText('1 task is back.');
  await app.tap('back');
  await expect(app.titles()).toHaveText(['Water the plants']);
});

test('years of history are restored with progress shown, and are there after a reload', async ({ app, page }) => {
  await app.tap('open-settings');
  await page.evaluate(() =>
    new MutationObserver(() => {
      const percent = document.querySelector('[data-testid=backup-progress]')?.ariaValueNow;
      if (percent) document.body.dataset.percent = percent;
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-valuenow'] }),
  );
  await restore(app, sampleBackup({ open: 50, done: 10_000, seed: 1, now: localMoment(Date.parse(START)) }));
  await expect(app.id('backup-result')).toContainText('10,050 tasks', { timeout: 60_000 });
  await expect(page.locator('body')).toHaveAttribute('data-percent', /\d+/);
  await page.goto('/');
  await expect(app.id('coins')).toHaveText(/^50,?000/);
});
