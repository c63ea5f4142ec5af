import { expect, test, type App } from './app';

/** A headless browser neither asks nor shows, so its notifications are replaced by ones that the test can read. */
async function start(app: App, answer: NotificationPermission | 'absent' | 'refusing') {
  await app.page.addInitScript((answer) => {
    class Recorded {
      static shown: Recorded[] = [];
      static get permission() {
        return localStorage.permission ?? 'default';
      }
      static async requestPermission() {
        return (localStorage.permission = answer === 'refusing' ? 'granted' : answer);
      }
      constructor(
        readonly title: string,
        readonly options: NotificationOptions,
      ) {
        if (answer === 'refusing') throw new TypeError('Illegal constructor');
        Recorded.shown.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: answer === 'absent' ? undefined : Recorded });
  }, answer);
  await app.onboard();
}

const shown = ({ page }: App) => page.evaluate('Notification.shown.map(({ title, options }) => [title, options.body])');

/** Due tomorrow, at the 09:00 that the toggle sets. */
async function remind(app: App, title: string) {
  await app.add(title, 'tomorrow');
  await app.segment('tomorrow');
  await app.open(title);
  await app.tap('reminder-toggle');
  await expect(app.id('reminder-toggle')).toBeChecked();
}

test('acceptance check 8: with reminders denied, the toggle shows a note and the task saves', async ({ app }) => {
  // The browser's own permission: granting none denies them all.
  await app.page.context().grantPermissions([]);
  await remind(app, 'Call the dentist');
  await expect(app.id('reminder-note')).toContainText('Notifications are off');
  await app.tap('reminder-offset-30');
  await app.tap('back');
  await expect(app.id('reminder-mark')).toHaveAccessibleName('Has a reminder, but notifications are off');

  await app.page.goto('/');
  await app.tap('open-settings');
  await expect(app.id('reminder-permission')).toContainText('Off.');
  await app.tap('back');
  await app.segment('tomorrow');
  await app.open('Call the dentist');
  await expect(app.id('reminder-offset-30')).toBeChecked();
  await expect(app.id('detail-time')).toContainText('9:00');
  await expect(app.id('reminder-note')).toBeVisible();
  await app.tap('reminder-toggle');
  await expect(app.id('reminder-note')).toBeHidden();
});

for (const [answer, words] of [
  ['default', 'Allow notifications'],
  ['absent', 'can’t show notifications'],
] as const) {
  test(`a permission that stays ${answer} gives the note too`, async ({ fresh: app }) => {
    await start(app, answer);
    await remind(app, 'Call the dentist');
    await expect(app.id('reminder-note')).toContainText(words);
  });
}

test('a reminder rings once after a reload, a click opens its task, and a finished one stays quiet', async ({
  fresh: app,
}) => {
  await start(app, 'granted');
  await remind(app, 'Done early');
  await app.tap('back');
  await app.tap('tab-today');
  await remind(app, 'Tea & <b>toast</b>');
  await app.tap('reminder-offset-10');
  await expect(app.id('reminder-toggle')).toContainText(/Next: Tomorrow, 8:50/);
  await expect(app.id('reminder-note')).toBeHidden();

  await app.page.goto('/');
  await app.segment('tomorrow');
  await app.page.clock.runFor(2000);
  await app.tick('Done early');
  await app.page.clock.runFor(2000);
  await app.page.clock.fastForward('22:45:00');
  expect(await shown(app)).toEqual([]);
  await app.page.clock.fastForward('20:00');
  await expect.poll(() => shown(app)).toEqual([['Tea & <b>toast</b>', expect.stringMatching(/^Coming up at 9:00/)]]);

  await app.page.evaluate('Notification.shown[0].onclick()');
  await expect(app.id('detail-title')).toHaveValue('Tea & <b>toast</b>');
});

test('a browser that grants but will not show a notification gets a toast', async ({ fresh: app }) => {
  await start(app, 'refusing');
  await remind(app, 'Stretch');
  await app.page.clock.runFor(2000);
  await app.page.clock.fastForward('23:00:00');
  await expect(app.id('toast')).toContainText('Stretch: Here for you, whenever you’re ready.');
});
