import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { App, expect, test } from './app';
import { leaveApp, stored } from './database';

const untilStored = (page: Page, text: string) =>
  expect.poll(async () => Object.values(await stored(page)).join()).toContain(text);

/** While `sessionStorage.full` is set, the browser refuses every write as a full disk does. */
function mockFullDisk() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...args) {
    if (sessionStorage.full) throw new DOMException('Full', 'QuotaExceededError');
    return put.apply(this, args);
  };
}

test('two tabs show each other’s changes, overwrite nothing, and pay for a task once', async ({ app, context }) => {
  await app.add('Shared');
  const other = new App(await context.newPage());
  await other.page.goto('/');
  await expect(other.titles()).toHaveText(['Shared']);

  const addThree = async (tab: App, name: string) => {
    for (const count of [1, 2, 3]) await tab.add(`${name} ${count}`);
  };
  await Promise.all([addThree(app, 'First'), addThree(other, 'Second')]);
  for (const tab of [app, other]) await expect(tab.titles()).toHaveCount(7);
  await app.tick('First 3');
  await other.tick('Second 3');
  for (const tab of [app, other]) await tab.expectTotals({ coins: 10 });

  await other.page.close();
  await app.page.reload();
  await app.expectTotals({ coins: 10, xp: 20, bloom: '2/5' });
  await expect(app.titles()).toHaveCount(5);
});

test('a tab that has not heard of another’s changes still overwrites none of them', async ({ app, context }) => {
  await app.add(['Shared', 'Mine']);
  await untilStored(app.page, 'Mine');
  const deaf = new App(await context.newPage());
  await deaf.page.addInitScript(() => (BroadcastChannel.prototype.addEventListener = () => {}));
  await deaf.page.goto('/');
  await expect(deaf.titles()).toHaveCount(2);

  await app.tick('Shared');
  await app.tick('Mine');
  await app.expectTotals({ coins: 10 });
  await deaf.tick('Shared');
  await deaf.add('Theirs');
  await expect(app.titles()).toHaveText(['Theirs']);
  await deaf.page.reload();
  await deaf.expectTotals({ coins: 10, xp: 20 });
});

test('a reload straight after a tap keeps it, even when its write has not begun', async ({ app, page }) => {
  await app.add(['One', 'Two']);
  await app.tick('One');
  await page.reload();
  await app.expectTotals({ coins: 5 });

  await page.evaluate(() => new Promise((held) => navigator.locks.request('gentle-do-list', () => new Promise(held))));
  await app.tick('Two');
  await app.expectTotals({ coins: 10 });
  await page.reload();
  await app.expectTotals({ coins: 10, xp: 20 });
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('unsaved');
});

test('on a full disk the user is told, and the change outlives a reload until it is saved', async ({
  fresh: app,
  page,
}) => {
  await page.addInitScript(mockFullDisk);
  await app.onboard();
  await page.evaluate(() => (sessionStorage.full = 'yes'));
  await app.add('Hold on to me');
  await expect(app.id('storage-trouble')).toContainText('aren’t saved yet');
  await page.reload();
  await expect(app.titles()).toHaveText(['Hold on to me']);
  await expect(app.id('storage-trouble')).toBeVisible();

  await page.evaluate(() => delete sessionStorage.full);
  await page.clock.fastForward(30_000);
  await expect(app.id('storage-trouble')).toBeHidden();
  await untilStored(page, 'Hold on to me');
});

test('a damaged value is set aside, and the user is told', async ({ fresh: app, page }) => {
  const fixture = JSON.parse(readFileSync('tests/fixtures/stored-v1.json', 'utf8'));
  const [key, text] = Object.entries<string>(fixture).find(([, text]) => text.includes('ピアノ'))!;
  await page.goto('/');
  await expect(app.id('onboarding-next')).toBeVisible();
  await leaveApp(page);
  await stored(page, { ...fixture, [key]: text.slice(0, -9) });
  await page.goto('/');
  await expect(app.id('storage-trouble')).toContainText('set aside');
  await expect(app.row('Write to Ayşe 💌')).toBeVisible();
  expect(Object.values(await stored(page))).toContain(text.slice(0, -9));
});

test('data from a newer version is refused untouched', async ({ app, page }) => {
  await leaveApp(page);
  const before = await stored(page, { format: '3' });
  await page.goto('/');
  await expect(page.getByText('Your list is from a newer version')).toBeVisible();
  await page.clock.fastForward(60_000);
  expect(await stored(page)).toEqual(before);
});

test('the release build neither shows nor holds the debug panel', async ({ app }) => {
  await app.tap('open-settings');
  await expect(app.id('backup-export')).toBeVisible();
  await expect(app.page.getByTestId(/^debug-/)).toHaveCount(0);

  const code = (build: string) =>
    readdirSync(build, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.js'))
      .map((name) => readFileSync(join(build, name), 'utf8'))
      .join();
  for (const words of ['debug-panel', 'Replay onboarding', 'Refill the prescription']) {
    expect([words, code('build/test').includes(words), code('dist').includes(words)]).toEqual([words, true, false]);
  }
});

test('typing is written once it pauses, and on leaving the app', async ({ app, page }) => {
  await app.add('Letter');
  await app.open('Letter');
  await app.pauseClock();
  await app.id('detail-notes').pressSequentially('Dear neighbour');
  expect(Object.values(await stored(page)).join()).not.toContain('Dear');
  await page.clock.runFor(500);
  await untilStored(page, 'Dear neighbour');

  await app.id('detail-notes').pressSequentially(', thank you');
  await leaveApp(page);
  await page.clock.resume();
  await page.goto('/');
  await app.open('Letter');
  await expect(app.id('detail-notes')).toHaveValue('Dear neighbour, thank you');
});
