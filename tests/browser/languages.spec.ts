import { expect, test } from './app';

for (const [locale, today] of Object.entries({
  'tr-TR': 'Bugün',
  'ja-JP': '今日',
  'ko-KR': '오늘',
  'zh-CN': '今天',
  'de-DE': 'Today',
})) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`a system in ${locale} gets “${today}”`, ({ app }) => expect(app.id('tab-today')).toContainText(today));
  });
}

test('Settings switches mounted screens and their formats at once, offline too, and it is kept', async ({
  app,
  page,
  context,
}) => {
  await app.add('Tea');
  for (const id of ['task-later', 'snooze-evening']) await app.tap(id);
  await app.settle();
  await app.tap('fold-snoozed');
  await expect(app.row('Tea')).toContainText(/Until \d:00\sPM/);
  for (const id of ['tab-focus', 'tab-today', 'open-settings', 'setting-language']) await app.tap(id);
  await context.setOffline(true);
  await app.tap('language-tr');
  await expect(app.id('setting-language')).toContainText('Dil');
  await context.setOffline(false);
  await app.tap('back');
  await expect(app.row('Tea')).toContainText(/Dönüş: \d\d:00/);
  await app.tap('tab-focus');
  await expect(app.id('focus-start')).toContainText('Odaklanmaya başla');
  await page.reload();
  await expect(app.id('tab-today')).toContainText('Bugün');
});

for (const [locale, date, firstDay] of [
  ['en-US', 'Mon, Jan 11', 'weekday-0'],
  ['en-GB', 'Mon 11 Jan', 'weekday-1'],
  ['tr-TR', '11 Oca Pzt', 'weekday-1'],
  ['ja-JP', '1月11日(月)', 'weekday-0'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('dates and the first day of the week follow the locale', async ({ app, page }) => {
      await app.add('Tea');
      await app.tap('task-later');
      await expect(app.id('move-nextWeek')).toContainText(date);
      await page.keyboard.press('Escape');
      await app.open('Tea');
      await app.tap('repeat');
      await app.tap('repeat-weekly');
      await expect(page.getByTestId(/^weekday-/).first()).toHaveAttribute('data-testid', firstDay);
    });
  });
}
