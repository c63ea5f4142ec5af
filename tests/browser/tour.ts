import { expect, type App } from './app';
import { subscribe } from './plusSteps';

const TASK = 'Write to the landlord about the heating';

/** Walks a new user through the screens, sheets and dialogs, and calls `look` at each. */
export async function tour(app: App, look: (stop: string) => Promise<void>) {
  const { page } = app;
  async function tap(...ids: string[]) {
    for (const id of ids) await app.id(id).first().tap();
  }
  async function visit(stop: string, ...ids: string[]) {
    await tap(...ids);
    // Sheets slide in, and colours are judged at rest.
    await page.waitForTimeout(350);
    await look(stop);
  }
  const dismiss = () =>
    app
      .id('scrim')
      .last()
      .tap({ position: { x: 5, y: 5 } });
  async function peek(stop: string, ...ids: string[]) {
    await visit(stop, ...ids);
    await dismiss();
  }

  await page.goto('/');
  await expect(app.id('onboarding-next')).toBeVisible();
  await visit('welcome');
  await visit('naming', 'onboarding-next');
  await visit('bloom target', 'onboarding-next');
  await visit('empty today', 'onboarding-done');
  await app.add([TASK, 'Water the plants', 'Drink some water']);
  await app.tick('Drink some water');
  await visit('today');
  await visit('later', 'task-later');
  await peek('date picker', 'reschedule');
  await expect(app.id('reschedule')).toBeInViewport({ ratio: 1 });
  await app.settle();
  await visit('snoozed', 'snooze-hour');
  await app.settle();
  await visit('snoozed group', 'fold-snoozed');
  await tap('wake');
  await app.settle();

  await app.open(TASK);
  await app.addSteps(['Find the address', 'Write one line']);
  await visit('step options', 'step-options');
  await visit('reminder', 'reminder-toggle');
  await peek('new category', 'category-new');
  await tap('category-new');
  await app.id('name-field').fill('Home');
  await visit('detail', 'confirm');
  await peek('time picker', 'detail-time');
  await peek('repeat', 'repeat');
  await peek('delete', 'delete');

  await visit('tasks', 'back', 'tab-tasks');
  await visit('done', 'segment-done');
  await visit('focus', 'tab-focus');
  await visit('task picker', 'focus-task');
  await visit('focus running', 'focus-option', 'focus-start');
  await page.clock.fastForward('26:00');
  await visit('focus result');
  await visit('companion', 'tab-companion');
  await peek('rename companion', 'rename-companion');
  await peek('outfits', 'open-outfits');
  await visit('paywall', 'choose-cat');
  await subscribe(app);
  await visit('world', 'tab-world');
  await visit('decorating', 'world-edit');
  await visit('shop', 'world-done', 'open-shop');

  await tap('back', 'tab-today');
  await page.clock.fastForward('24:00:00');
  await expect(app.id('still-around')).toBeVisible();
  await app.settle();
  await peek('move all', 'move-all');
  await app.open(TASK);
  await visit('custom repeat', 'repeat', 'repeat-custom', 'weekday-1');

  await visit('settings', 'back', 'open-settings');
  await visit('backup', 'backup-export');
  for (const setting of ['defaultSnooze', 'theme', 'language']) await peek(setting, `setting-${setting}`);
  await peek('delete category', 'category-delete');
  await visit('insights', 'settings-insights');
  await visit('membership', 'back', 'manage-plus');
  await peek('end plus', 'plus-end');
  await page.goto('/no/such/page');
  await visit('lost');
}
