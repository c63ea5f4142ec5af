import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { App, expect, test } from './app';

/** Everything in the app's database, after writing `changes` to it. */
const stored = (page: Page, changes: Record<string, string> = {}) =>
  page.evaluate(async (changes) => {
    const done = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('gentle-do-list'));
    const table = db.transaction(db.objectStoreNames[0], 'readwrite').objectStore(db.objectStoreNames[0]);
    for (const [key, text] of Object.entries(changes)) table.put(text, key);
    const [keys, texts] = await Promise.all([done(table.getAllKeys()), done(table.getAll())]);
    await new Promise((resolve) => (table.transaction.oncomplete = resolve));
    db.close();
    return Object.fromEntries<string>(keys.map((key, index) => [key, texts[index]]));
  }, changes);

const untilStored = (page: Page, text: string) =>
  expect.poll(async () => Object.values(await stored(page)).join()).toContain(text);

/** A page of the same site that does not run the app. */
const leaveApp = (page: Page) => page.goto('/metadata.json');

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
  const before = await stored(page, { format: '2' });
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

test('a start from the stored glimpse goes on to show every task', async ({ app, page }) => {
  await app.add(Array.from({ length: 30 }, (_, index) => `Task ${index + 1}`));
  await app.add('Far off', 'someday');
  await app.tick('Task 1');
  await expect.poll(async () => (await stored(page))['value/glimpse']).toContain('"coins":5,');
  expect((await stored(page))['value/glimpse']).not.toMatch(/Task 30|Far off/);

  await page.reload();
  await app.expectTotals({ coins: 5, xp: 10, bloom: '1/5' });
  await expect(app.titles().first()).toHaveText('Task 2');
  await app.segment('someday');
  await expect(app.titles()).toHaveText(['Far off']);
});
