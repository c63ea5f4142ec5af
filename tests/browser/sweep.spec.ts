import { expect, test } from './app';
import { stored } from './database';
import { startTour, STOPS } from './touring';

const MEANT_TO_REPEAT = [
  'companion',
  'pet',
  'play',
  'step-up',
  'step-down',
  'focus-more',
  'stepper-less',
  'stepper-more',
];
const CONTROLS = '[role=button], button, [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** What the user has stored, once the app's writes have ended. */
async function storedData(page) {
  await page.evaluate(async () => {
    for (let turn = 0; turn < 3; turn++) await navigator.locks.request('gentle-do-list', () => {});
  });
  return Object.entries(await stored(page)).filter(([key]) => /^(open|past)\/|^device$/.test(key));
}

async function controlsOn(page) {
  const modal = page.locator('[aria-modal]').last();
  return ((await modal.count()) > 0 ? modal : page)
    .locator(CONTROLS)
    .filter({ visible: true })
    .and(page.locator(':not([aria-disabled=true], [aria-hidden=true] *)'));
}

const TOUCHES = {
  tap: (app, { x, y }) => app.page.touchscreen.tap(x - 60, y),
  swipe: (app) => app.touch(app.id('toast'), [[190, 0]], { holdMs: 0, stepMs: 0 }),
};

/** Double-taps a control and, if that raises a toast, touches the toast. Says whether there was one. */
async function tryControl(app, control, touchToast, label) {
  const { page } = app;
  await app.pauseClock();
  await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.clock.runFor(400);
  const box = await control.boundingBox();
  const tap = () => page.touchscreen.tap(box.x + box.width / 2, box.y + Math.min(box.height / 2, 30));
  await tap();
  await page.clock.runFor(200);
  const once = await storedData(page);
  await tap();
  expect.soft(await storedData(page), `${label}, twice`).toEqual(once);

  await page.clock.runFor(700);
  const toast = (await app.id('toast').count()) > 0 && (await page.locator('[aria-modal]').count()) === 0;
  if (toast) {
    const before = await storedData(page);
    await touchToast(app, await app.centreOf(app.id('toast')));
    await expect.soft(app.id('toast'), `${label}, its toast`).toHaveCount(0);
    expect.soft(await storedData(page), `${label}, its toast`).toEqual(before);
  }
  await page.clock.resume();
  return toast;
}

const SHARES = 3;

for (const viewport of [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
]) {
  for (let share = 0; share < SHARES; share++) {
    test(`at ${viewport.width}, a double tap stores what one does, and touching a toast stores nothing (${share + 1} of ${SHARES})`, async ({
      fresh: app,
      page,
    }) => {
      test.setTimeout(1_800_000);
      page.on('filechooser', () => {});
      await page.setViewportSize(viewport);
      const reach = await startTour(app);
      const tried = new Set(MEANT_TO_REPEAT);

      for (const stop of STOPS.slice((share * STOPS.length) / SHARES, ((share + 1) * STOPS.length) / SHARES)) {
        await reach(stop);
        const ids = await (
          await controlsOn(page)
        ).evaluateAll((all) => all.flatMap((each) => each.dataset.testid ?? []));
        for (const id of new Set(ids)) {
          // Choices of one kind, such as weekdays, are tried once. Each dialog's `confirm` is a control of its own.
          const kind =
            id === 'confirm'
              ? stop.name
              : id.replace(/^(weekday|slot|outfit|focus-minutes|reminder-offset|language)-.*/, '$1');
          if (tried.has(kind) || /^(undo|toast-action)$/.test(id)) continue;
          tried.add(kind);
          for (const touchToast of Object.values(TOUCHES)) {
            await reach(stop);
            const control = (await controlsOn(page)).and(page.getByTestId(id)).first();
            if (!(await tryControl(app, control, touchToast, `${stop.name}: ${id}`))) break;
          }
        }
      }
      expect(tried.size).toBeGreaterThan(MEANT_TO_REPEAT.length);
    });
  }
}
