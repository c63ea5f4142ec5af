import { readFileSync } from 'node:fs';

import { expect, test } from './app';
import { stored } from './database';

const sample = (name) => readFileSync(`tests/fixtures/imports/${name}`, 'utf8');

test('an appointment and daily pills are each typing and Return', async ({ app }) => {
  await app.id('quick-add').fill('dentist tue 3pm');
  await expect(app.id('quick-add-parsed')).toContainText(/Tue, Jan 12, 3:00\sPM/);
  await app.id('quick-add').press('Enter');
  await app.tap('toast-action');
  await expect(app.id('detail-title')).toHaveValue('dentist');
  await expect(app.id('reminder-toggle')).toBeChecked();
  await app.tap('back');
  await app.add('meds every day 8pm', 'someday');
  await expect(app.row('meds')).toContainText(/8:00\sPM · Every day/);
});

test('a tap on what was understood keeps the words, for that task alone', async ({ app }) => {
  await app.id('quick-add').fill('read Gone Tomorrow');
  await app.tap('quick-add-parsed');
  await app.id('quick-add').press('Enter');
  await app.add('call mum tomorrow');
  await expect(app.titles()).toHaveText(['read Gone Tomorrow']);
});

test('a draft outlives a restart with its chip, and a sent one does not come back', async ({ app, page }) => {
  await app.tap('quick-add-someday');
  await app.id('quick-add').fill('half a thou');
  await page.clock.runFor(500);
  await expect.poll(async () => (await stored(page))['value/drafts']).toContain('half a thou');
  await page.reload();
  await expect(app.id('quick-add')).toHaveValue('half a thou');
  await expect(app.id('quick-add-someday')).toBeChecked();
  await app.id('quick-add').press('Enter');
  await expect.poll(async () => (await stored(page))['value/drafts']).not.toContain('half');
});

test('the bar on Tasks adds to the segment and the category in view', async ({ app }) => {
  await app.add('First');
  await app.open('First');
  await app.tap('category-new');
  await app.id('name-field').fill('Home');
  await app.tap('confirm');
  await app.tap('back');
  for (const segment of ['someday', 'upcoming']) {
    await app.segment(segment);
    await app.tap('filter-category');
    await app.id('quick-add').fill(`For ${segment}`);
    await app.id('quick-add').press('Enter');
    await expect(app.row(`For ${segment}`)).toContainText('Home');
  }
});

test('the widgets’ link opens quick add, and an empty Return puts the keyboard away', async ({ app, page }) => {
  await page.goto('/?add=1');
  await expect(app.id('quick-add')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.id('quick-add')).not.toBeFocused();
});

test('a pasted list keeps its shape and its dates, with one Undo', async ({ app }) => {
  await app.add(`${sample('checklist.md')}\n- Post the keys tomorrow`);
  await expect(app.titles()).toHaveText(['Box up the kitchen', 'Read the meters', 'Hand back the keys']);
  await expect(app.row('Box up the kitchen')).toContainText('0/2');
  await expect(app.id('toast')).toContainText('4 tasks added, each on its own day. 1 ticked line was left out.');
  await app.tap('undo');
  await expect(app.id('task-row')).toHaveCount(0);
  await app.segment('tomorrow');
  await expect(app.id('task-row')).toHaveCount(0);
});

test('an import shows what it read, has one Undo, and adds nothing twice', async ({ app }) => {
  const choose = (text = sample('todoist.csv')) => app.chooseFile('import-tasks', 'todoist.csv', text);
  await choose();
  await expect(app.id('import-preview')).toContainText('3 tasks are ready');
  await app.tap('import-confirm');
  await expect(app.row('Mist the fern')).toBeVisible();
  await app.tap('undo');
  await expect(app.id('task-row')).toHaveCount(0);

  await app.tap('open-settings');
  await choose();
  await app.tap('import-confirm');
  await expect(app.id('toast')).toContainText('3 tasks added. 1 is in Someday.');
  await choose();
  await expect(app.id('import-preview')).toContainText('Nothing new to add');
  await choose(Buffer.from('\uFEFFTitle\nTea', 'utf16le'));
  await expect(app.id('import-result')).toContainText('isn’t UTF-8');
});

test('search finds a note in old history, and its rows tick', async ({ app, page }) => {
  await app.add('İlaç al');
  await app.open('İlaç al');
  await app.id('detail-notes').fill('Ask for Zeynep\nCode 4471');
  await app.tap('detail-check');
  await app.tap('back');
  await app.passDays(10);
  await app.add('Enter the code');
  await page.clock.runFor(4000);
  await page.reload();
  await app.tap('tab-tasks');
  await app.tap('open-search');
  await app.id('search').fill('code');
  await expect(app.titles()).toHaveText(['Enter the code', 'İlaç al']);
  await expect(app.id('task-match')).toHaveText('Code 4471');
  await app.swipe('Enter the code', 'right');
  await expect(app.id('strip-coins')).toHaveText('10');
  await app.id('search').fill('ilac');
  await expect(app.titles()).toHaveText(['İlaç al']);
});
