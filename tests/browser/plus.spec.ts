import { expect, test } from './app';
import { becomeSubscriber, finishTasks, minutesIn, reopenAt, subscribe } from './plusSteps';

const DAY = 24 * 60;

test('acceptance check 11: when Plus expires the blossom is active, and the cat keeps its XP', async ({
  app,
  page,
}) => {
  await becomeSubscriber(app);
  await app.tap('choose-cat');
  await finishTasks(app, 1);
  await reopenAt(app, minutesIn(31 * DAY - 30));
  await expect(app.id('companion')).toHaveAccessibleName(/Cat/);
  await app.expectTotals({ xp: 10 });
  await page.clock.fastForward('02:00:00');
  await expect(app.id('companion')).toHaveAccessibleName(/blossom/);
  await app.expectTotals({ xp: 0 });
  await app.tap('tab-companion');
  await expect(app.id('choose-cat')).toContainText('10 XP');
  await expect(app.id('plus-lock', app.id('choose-cat'))).toBeVisible();
});

test('subscribing again brings back the companion, every outfit and every placement', async ({ app }) => {
  await becomeSubscriber(app, 'yearly');
  await app.tap('choose-blossom');
  await app.tap('open-outfits');
  await app.tap('outfit-crown');
  await app.tap('outfits-done');
  await app.tap('choose-bunny');
  for (const id of ['tab-world', 'world-garden', 'world-edit', 'tray-garden-sunflower', 'slot-2']) await app.tap(id);
  await reopenAt(app, minutesIn(364 * DAY));
  await expect(app.id('companion')).toHaveAccessibleName(/Bunny/);

  await reopenAt(app, minutesIn(366 * DAY));
  for (const id of ['tab-companion', 'choose-blossom', 'open-outfits', 'outfit-none']) await app.tap(id);
  await expect(app.id('outfit-none')).toBeChecked();
  for (const id of ['outfits-done', 'tab-world', 'world-garden']) await app.tap(id);
  await expect(app.id('placed-garden-sunflower')).toBeVisible();
  await expect(app.id('world-edit')).toBeHidden();

  await app.tap('world-unlock');
  await subscribe(app);
  await expect(app.id('world-edit')).toBeVisible();
  await expect(app.id('placed-garden-sunflower')).toBeVisible();
  await app.tap('tab-companion');
  await expect(app.id('choose-bunny')).toBeChecked();
  await app.tap('choose-blossom');
  await app.tap('open-outfits');
  await expect(app.id('outfit-crown')).toBeChecked();
});

test('every lock opens the paywall, which works on a small phone and charges nothing', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const path of [
    ['tab-companion', 'choose-capybara'],
    ['open-outfits', 'outfit-wizard-hat'],
    ['tab-world', 'world-onsen'],
    ['tab-today', 'open-settings', 'settings-insights'],
  ]) {
    for (const id of path) await app.tap(id);
    await expect(app.id('paywall')).toContainText('This build charges nothing');
    await app.tap('back');
  }
  await app.tap('manage-plus');
  await app.tap('plus-restore');
  await expect(app.id('toast')).toContainText('no running plan');
  await subscribe(app);
  await expect(app.id('manage-plus')).toContainText('Feb 6');
  for (const id of ['manage-plus', 'plus-end', 'confirm']) await app.tap(id);
  await expect(app.id('plus-subscribe')).toBeVisible();
});

test('Insights shows the week, days after it happened', async ({ app, page }) => {
  await finishTasks(app, 2);
  await app.tap('tab-focus');
  await app.tap('focus-start');
  await reopenAt(app, minutesIn(2 * DAY));
  await app.expectTotals({ coins: 20 });
  await page.goto('/insights');
  await subscribe(app);
  await expect(app.id('insights-day').first()).toHaveAccessibleName('Sunday, January 3: 0 things finished');
  await expect(app.id('insights-day').nth(3)).toHaveAccessibleName('Wednesday, January 6: 2 things finished');
  await expect(app.id('insights-focus')).toContainText('25 minutes');
  await app.tap('week-earlier');
  await expect(app.id('insights-finished')).toContainText('A quiet week');
});

test('acceptance check 6: "Every weekday" is locked and opens the paywall; its rule outlives a lapse', async ({
  app,
}) => {
  await app.add('Pack lunch');
  await app.open('Pack lunch');
  await app.tap('repeat');
  await expect(app.id('repeat-weekdays')).toContainText('Every weekday');
  await expect(app.id('plus-lock', app.id('repeat-weekdays'))).toBeVisible();
  await app.tap('repeat-weekdays');
  await subscribe(app);
  await expect(app.id('repeat')).toContainText('Every weekday');

  await reopenAt(app, minutesIn(32 * DAY));
  await app.open('Pack lunch');
  await expect(app.id('repeat-lapsed')).toBeVisible();
  await expect(app.id('repeat')).toContainText('Every weekday');
  for (const id of ['repeat', 'repeat-custom']) await app.tap(id);
  await subscribe(app);
  await expect(app.id('repeat-lapsed')).toBeHidden();
  await expect(app.id('repeat')).toContainText('Every week on');
});
