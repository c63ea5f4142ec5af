import { expect, test } from './app';

test('the in-memory reminders hold a routine’s next days, and none while denied', async ({ app }) => {
  await app.add('Stretch');
  await app.open('Stretch');
  await app.tap('repeat');
  await app.tap('repeat-daily');
  await app.tap('reminder-toggle');
  await app.tap('back');
  await app.tap('open-settings');

  for (const [answer, count] of [
    ['granted', 48],
    ['denied', 0],
  ]) {
    await app.tap(`debug-reminders-${answer}`);
    await app.tap('debug-reminders-count');
    await expect(app.id('debug-reminders-result')).toHaveText(`${count} scheduled`);
  }
});
