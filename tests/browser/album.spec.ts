import { momentAt } from '@/domain/time/calendar';

import { sampleBackup } from '../../scripts/sampleData';
import { expect, START, test } from './app';

async function finishSome(app, count) {
  const titles = Array.from({ length: count }, (_, index) => `Task ${index + 1}`);
  await app.add(titles);
  for (const title of titles) {
    await app.tick(title);
    await app.settle();
  }
}

test('a full bloom brings a find, which waits through a restart and then stands in the album', async ({
  app,
  page,
}) => {
  await finishSome(app, 5);
  await app.tap('undo');
  await page.reload();
  await app.tap('find');
  await expect(app.id('find-story')).toContainText('oak');
  await app.tap('find-album');
  await expect(app.id('album-find')).toHaveCount(1);
  await expect(page.getByTestId('album-shape')).toHaveCount(11);
});

test('a hard task is celebrated by name, and becomes a blossom until it is unmarked', async ({ app }) => {
  await app.add('Tax return\n  Open the folder');
  await app.passDays(8);
  await app.tick('Tax return');
  await expect(app.id('toast')).toContainText(/A proud moment.*Tax return/);
  for (const id of ['tab-companion', 'open-album', 'album-proud']) await app.tap(id);
  await expect(app.id('proud-moment')).toContainText('It began with “Open the folder”.');
  for (const id of ['proud-task', 'proud-toggle', 'back']) await app.tap(id);
  await expect(app.id('album-proud')).toHaveCount(0);
});

test('a treat and a wallpaper are paid for, each with Undo', async ({ app }) => {
  await app.restore(sampleBackup({ open: 0, done: 16, seed: 1, now: momentAt(Date.parse(START), 'Europe/Berlin') }));
  for (const id of ['back', 'tab-world', 'open-shop', 'treat-new']) await app.tap(id);
  await app.id('treat-name').fill('An episode');
  await app.id('treat-price').fill('0');
  await app.tap('confirm');
  await expect(app.id('field-hint')).toContainText('from 1 to 9');
  await app.id('treat-price').fill('20');
  for (const id of ['confirm', 'treat-claim', 'treat-claim', 'undo']) await app.tap(id);
  await expect(app.id('shop-coins')).toHaveText('60');
  const stripes = app.id('shop-item-wallpaper-stripes');
  await app.id('shop-buy', stripes).tap();
  await app.tap('undo');
  await expect(app.id('shop-coins')).toHaveText('60');
  await app.id('shop-buy', stripes).tap();
  await app.id('shop-place', stripes).tap();
  await app.tap('back');
  await expect(app.id('scene-bedroom').locator('img[src*="wallpaper-stripes"]')).toBeVisible();
  await expect(app.id('scene-bedroom').locator('img[src*="winter-morning"]')).toBeVisible();
});

test('the companion blinks, answers each tap with another line, and dozes at night', async ({ app, page }) => {
  const face = (mood) => app.id(`companion-${mood}`, app.id('companion'));
  await app.pauseClock();
  await expect(async () => {
    await page.clock.runFor(100);
    await expect(face('resting')).toBeVisible({ timeout: 30 });
  }).toPass({ intervals: [0] });
  const said = new Set();
  for (let tap = 0; tap < 4; tap++) {
    await app.tap('companion');
    said.add(await app.id('bubble').textContent());
  }
  expect(said.size).toBe(4);
  await page.clock.fastForward('13:00:00');
  await page.clock.runFor(1000);
  await expect(face('resting')).toBeVisible();
});

test('an outfit is tried on in full view above the drawer', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const id of ['tab-companion', 'open-outfits']) await app.tap(id);
  await app.settle();
  await expect(app.id('outfit-none')).toBeInViewport({ ratio: 1 });
  const [pet, drawer] = [
    await app.id('pet').boundingBox(),
    await page.getByRole('heading', { name: 'Outfits' }).boundingBox(),
  ];
  expect(pet.y).toBeGreaterThan(0);
  expect(pet.y + pet.height).toBeLessThan(drawer.y);
  await app.tap('outfit-bow');
  await expect(page.getByTestId('reaction-dressed')).toBeAttached();
});

test('nothing animates on a tab that is out of sight', async ({ app, page }) => {
  const animated = page.locator('[style*="infinite"]');
  for (const id of ['tab-companion', 'tab-world', 'tab-focus']) await app.tap(id);
  await expect(animated).toHaveCount(1);
  await app.tap('tab-tasks');
  await expect(animated).toHaveCount(0);
});

test('Plus bought from a lock names that lock, and then does what was tapped', async ({ app }) => {
  for (const id of ['tab-companion', 'choose-cat']) await app.tap(id);
  await expect(app.id('plus-headline')).toContainText('companions');
  await app.tap('plus-subscribe');
  await expect(app.id('choose-cat')).toBeChecked();
});
