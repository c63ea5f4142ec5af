import { expect, test } from './app';

test('a tab keeps its scroll position, and quick add its text and chip', async ({ app }) => {
  await app.add(Array.from({ length: 40 }, (_, index) => `Task ${index + 1}`));
  await expect(app.row('Task 25')).toBeAttached();
  await app.id('task-list').evaluate((list) => list.scrollBy(0, 600));
  await app.tap('quick-add-tomorrow');
  await app.id('quick-add').fill('Post the parcel');

  await app.tap('tab-tasks');
  await expect(app.id('coins')).toHaveCount(0);
  await app.tap('tab-today');
  expect(await app.id('task-list').evaluate((list) => list.scrollTop)).toBe(600);
  await app.tap('quick-add-submit');
  await app.segment('tomorrow');
  await expect(app.titles()).toHaveText(['Post the parcel']);
});
