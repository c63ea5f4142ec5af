import { expect, test } from './app';

test('blank and overlong titles get a hint and stay in the field', async ({ app }) => {
  for (const [text, hint] of [
    ['\u3000\u200B ', 'A word or two'],
    ['x'.repeat(201), 'Up to 200 characters'],
    ['a\n'.repeat(201), 'Up to 200 lines'],
  ]) {
    await app.add(text);
    await expect(app.id('field-hint')).toContainText(hint);
    await expect(app.id('quick-add')).toHaveValue(text);
  }
  await expect(app.id('task-row')).toHaveCount(0);
});

test('quick add keeps the focus, ignores a composing Return and never adds twice', async ({ app, page }) => {
  const field = app.id('quick-add');
  await field.fill('みず');
  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true, bubbles: true });
  await expect(field).toHaveValue('みず');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await page.keyboard.type('<b>{{count}}</b> $t(common.undo)');
  await app.id('quick-add-submit').dblclick();
  await expect(app.titles()).toHaveText(['みず', '<b>{{count}}</b> $t(common.undo)']);
  await expect(field).toBeFocused();
});

test('a pasted list becomes tasks in its order, and unsent text survives a change of tab', async ({ app }) => {
  await app.id('quick-add').fill('1. Milk\r\n\r\n- [ ] Eggs\r\n• Bread\r\n');
  await app.tap('tab-tasks');
  await app.tap('tab-today');
  await app.tap('quick-add-submit');
  await expect(app.titles()).toHaveText(['Milk', 'Eggs', 'Bread']);
});

test('Task detail saves as it is edited, and an emptied title keeps the old one', async ({ app, page }) => {
  await app.add(['Tea', 'Other']);
  await app.open('Tea');
  await app.id('detail-title').press('End');
  for (let letter = 0; letter < 3; letter++) await page.keyboard.press('Backspace');
  await app.id('detail-notes').fill('Green, see https://example.com/tea');
  await expect(app.id('detail-title')).toHaveValue('Tea');
  await app.id('detail-notes').fill('x'.repeat(10_001));
  await expect(app.id('field-hint')).toContainText('10,000');
  await app.id('detail-title').fill('Make tea');
  await app.id('detail-title').blur();
  await app.id('detail-title').fill('x'.repeat(201));
  await app.tap('priority-high');
  await app.tap('category-new');
  await app.id('name-field').fill('Home');
  await app.tap('confirm');
  await app.tap('detail-time');
  await app.id('time-input').fill('19:00');
  await app.tap('picker-confirm');
  await page.reload();
  await expect(app.id('detail-title')).toHaveValue('Make tea');
  await expect(page.getByText('https://example.com/tea', { exact: true })).toBeVisible();
  await app.tap('back');
  await expect(page.getByRole('heading', { name: 'High priority' })).toBeVisible();
  await expect(app.id('task-detail', app.row('Make tea'))).toHaveText(/7:00\sPM · Home/);
  await app.tap('tab-tasks');
  await app.tap('filter-category');
  await expect(app.titles()).toHaveText(['Make tea']);
});

test('steps are renamed, reordered by button and by drag, and removed with Undo', async ({ app, page }) => {
  const expectSteps = (titles: string[]) =>
    expect.poll(() => app.id('step-title').evaluateAll((fields) => fields.map(({ value }) => value))).toEqual(titles);
  await app.add('Taxes');
  await app.open('Taxes');
  await app.addSteps(['- A', '- B']);
  await app.addSteps(['C']);
  await expectSteps(['A', 'B', 'C']);
  await app.id('step-title').nth(1).fill('Bee');
  await app.settle();
  await app.touch(app.id('step-handle').first(), [[0, 100]], { holdMs: 400, restMs: 400, stepMs: 40, inset: 22 });
  await expectSteps(['Bee', 'C', 'A']);
  await app.id('step-options').nth(1).tap();
  await app.tap('step-up');
  await expectSteps(['C', 'Bee', 'A']);
  await app.tap('step-remove');
  await expectSteps(['Bee', 'A']);
  await app.tap('undo');
  await page.reload();
  await expectSteps(['C', 'Bee', 'A']);
});

test('deleting asks first and can be undone, and a dead link has a way back', async ({ app, page }) => {
  await app.add('Taxes');
  await app.open('Taxes');
  await app.tap('delete');
  await app.tap('cancel');
  await app.tap('delete');
  await app.tap('confirm');
  await expect(app.id('empty-state')).toBeVisible();
  await app.tap('undo');
  await expect(app.titles()).toHaveText(['Taxes']);
  for (const link of ['/task/unknown', '/no/such/page']) {
    await page.goto(link);
    await expect(page.getByText('Nothing here')).toBeVisible();
    await app.tap('back');
    await expect(app.titles()).toHaveText(['Taxes']);
  }
});

test('typing moves no row, and each task added after a pause is its own', async ({ app, page }) => {
  await app.add('Tea');
  const place = await app.row('Tea').boundingBox();
  for (const [title, bucket] of [
    ['Later', 'tomorrow'],
    ['Toast', 'today'],
    ['Jam', 'today'],
  ]) {
    await app.tap(`quick-add-${bucket}`);
    await app.id('quick-add').fill(title);
    await app.settle();
    expect(await page.getByTestId('task-row').first().boundingBox()).toEqual(place);
    await app.tap('quick-add-submit');
  }
  await expect(page.getByTestId('task-title')).toHaveText(['Tea', 'Toast', 'Jam']);
  await app.swipe('Jam', 'right');
  await expect(app.titles()).toHaveText(['Tea', 'Toast']);
  await app.segment('tomorrow');
  await expect(app.titles()).toHaveText(['Later']);
});
