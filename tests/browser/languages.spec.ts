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
  for (const id of ['task-later', 'snooze-evening', 'fold-snoozed']) await app.tap(id);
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
