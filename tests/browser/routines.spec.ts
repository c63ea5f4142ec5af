import { expect, test } from './app';

test('a missed daily is today’s, and ticking it shows no second dose, says the next time and keeps when it was done', async ({
  app,
}) => {
  await app.add('meds every day');
  await app.passDays(2);
  await expect(app.id('still-around')).toHaveCount(0);
  await app.tick('meds');
  await expect(app.id('toast')).toContainText('Next time: Tomorrow');
  await expect(app.id('task-row')).toHaveCount(0);
  await app.segment('done');
  await expect(app.row('meds')).toContainText(/Done at 10:0\d\sAM/);
  await app.tap('segment-tomorrow');
  await app.open('meds');
  await expect(app.id('last-done')).toContainText(/Today, 10:0\d\sAM/);
});

test('a weekday moves the routine and is named on its row, and the chosen kind keeps it', async ({ app }) => {
  await app.add('Bins');
  await app.open('Bins');
  for (const id of ['repeat', 'repeat-weekly', 'weekday-5', 'repeat', 'repeat-weekly', 'back']) await app.tap(id);
  await app.segment('upcoming');
  await expect(app.row('Bins')).toContainText('Every Friday');
  await app.tap('task-later');
  await app.tap('move-someday');
  await app.tap('segment-someday');
  await expect(app.row('Bins')).toContainText('Paused');
});

test('the detail says that a task is snoozed, and its chosen chip leaves that alone', async ({ app }) => {
  await app.add('Tea');
  for (const id of ['task-later', 'snooze-hour', 'fold-snoozed', 'task-title', 'detail-today']) await app.tap(id);
  await expect(app.id('detail-snoozed')).toContainText(/Until 11:0\d\sAM/);
  await app.tap('detail-wake');
  await expect(app.id('detail-snoozed')).toHaveCount(0);
});

test('with days from 04:00, at 00:40 the bloom is still the day before’s, also after a restart', async ({
  app,
  page,
}) => {
  await app.add(['Tea', 'Dishes']);
  await app.tick('Tea');
  for (const id of ['open-settings', 'setting-dayStart', 'dayStart-4', 'back']) await app.tap(id);
  await page.clock.fastForward('14:40:00');
  await page.reload();
  await app.expectTotals({ bloom: '1/5' });
  await expect(app.id('still-around')).toHaveCount(0);
  await app.tap('task-later');
  await expect(app.id('snooze-morning')).toContainText(/This morning9:00\sAM/);
  await expect(app.id('move-tomorrow')).toContainText('Jan 7');
});
