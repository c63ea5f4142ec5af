import { expect, test } from './app';

async function addDaily(app) {
  await app.add('Stretch');
  await app.open('Stretch');
  await app.tap('repeat');
  await app.tap('repeat-daily');
}

test('acceptance check 7: a finished daily comes back tomorrow with its steps undone', async ({ app }) => {
  await addDaily(app);
  await app.addSteps(['Neck']);
  await app.tap('step-check');
  await app.tap('back');
  await app.tick('Stretch');
  await app.segment('tomorrow');
  await expect(app.titles()).toHaveText(['Stretch']);
  await expect(app.id('row-step-check')).not.toBeChecked();
});

test('deleting a routine offers to skip it, or to stop it', async ({ app }) => {
  await addDaily(app);
  await app.tap('delete');
  await app.tap('skip');
  await expect(app.id('toast')).toContainText('Next time: Tomorrow.');
  await app.expectTotals({ coins: 0 });
  await app.segment('tomorrow');
  await app.open('Stretch');
  await app.tap('delete');
  await app.tap('confirm');
  await app.tap('segment-upcoming');
  await expect(app.id('empty-state')).toContainText('Clear skies');
});

test('with Plus a custom rule is set by its days and weeks', async ({ app }) => {
  await app.add('Swim');
  await app.open('Swim');
  await app.tap('repeat');
  await app.tap('repeat-custom');
  await app.tap('plus-subscribe');
  await app.tap('repeat');
  await app.tap('repeat-custom');
  await app.tap('weekday-1');
  await app.id('stepper').fill('0');
  await app.id('stepper').fill('２');
  await expect(app.id('repeat')).toContainText('Every 2 weeks on Mon, Wed');
  await app.tap('detail-check');
  await app.tap('back');
  await app.segment('upcoming');
  await expect(app.id('task-list')).toContainText('Mon, Jan 18');
});

test('an open app rolls over when a snooze ends and at midnight', async ({ app, page }) => {
  await app.add(['Done', 'Left', 'Snoozed']);
  await app.add('Next', 'tomorrow');
  await app.id('task-later', app.row('Snoozed')).tap();
  await app.tap('snooze-hour');
  await app.tick('Done');
  await expect(app.titles()).toHaveText(['Left']);
  await page.clock.fastForward('01:01:00');
  await expect(app.titles()).toHaveText(['Left', 'Snoozed']);
  await page.clock.fastForward('13:00:00');
  await expect(app.id('still-around')).toBeVisible();
  await expect(app.titles()).toHaveText(['Next', 'Left', 'Snoozed']);
  await app.expectTotals({ coins: 5, bloom: '0/5' });

  await app.settle();
  await app.tap('move-all');
  await app.tap('move-someday');
  await expect(app.titles()).toHaveText(['Next']);
  await app.tap('undo');
  await expect(app.titles()).toHaveText(['Next', 'Left', 'Snoozed']);
});

test('a changed clock is followed on return to the foreground, forwards and back', async ({ app, page }) => {
  const returnOn = async (day: string) => {
    await page.clock.setSystemTime(new Date(`${day}T09:00:00+01:00`));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
  await app.add(['Done', 'Left']);
  await app.tick('Done');
  await returnOn('2027-01-13');
  await expect(app.id('still-around')).toBeVisible();
  await app.expectTotals({ bloom: '0/5' });
  await page.clock.runFor(5000);
  await page.reload();
  await app.expectTotals({ coins: 5, bloom: '0/5' });
  await returnOn('2027-01-06');
  await app.expectTotals({ bloom: '1/5' });
  await expect(app.id('still-around')).toHaveCount(0);
});
