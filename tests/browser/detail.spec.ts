import { expect, test } from './app';

test('a finished routine offers no repeat, which belongs to its next copy, until it is reopened', async ({ app }) => {
  await app.add('Feed the fish');
  await app.open('Feed the fish');
  for (const id of ['repeat', 'repeat-daily', 'detail-check']) await app.tap(id);
  await expect(app.id('detail-check')).toBeChecked();
  await expect(app.id('repeat')).toBeHidden();
  await app.settle();
  await app.tap('detail-check');
  await expect(app.id('repeat')).toContainText('Every day');
});
