import { expect, test } from './app';
import { finishTasks } from './plusSteps';

test('the companion is fed by tasks, enjoys petting and play for no pay, and keeps a new name and outfit', async ({
  app,
  page,
}) => {
  await finishTasks(app, 1);
  await app.tap('tab-companion');
  await expect(app.id('companion-fed')).toContainText('Fed 1 time');
  await app.tap('pet');
  await expect(page.getByTestId('reaction-petted')).toBeAttached();
  await expect(app.id('reaction')).not.toContainText('Tap to pet');
  await app.id('play').click({ delay: 700 });
  await expect(page.getByTestId('reaction-played')).toBeAttached();
  await app.tap('rename-companion');
  await app.id('name-field').fill('<b>{{name}}</b>');
  for (const id of ['confirm', 'open-outfits', 'outfit-scarf']) await app.tap(id);
  await page.reload();
  await expect(app.id('companion-nickname')).toHaveText('<b>{{name}}</b>');
  await expect(app.id('companion-xp')).toHaveText('10 XP');
  await app.tap('open-outfits');
  await expect(app.id('outfit-scarf')).toBeChecked();
});
