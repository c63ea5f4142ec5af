import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious or critical fault on the tour, in ${colorScheme}`, async ({ fresh, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(fresh, async (stop) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(faults, stop).toEqual([]);
    });
  });
}

test('the tour makes no request beyond the app’s own origin', async ({ fresh, page, context, baseURL }) => {
  const urls: string[] = [];
  context.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await tour(fresh, async () => {});
  const origins = urls.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([baseURL]);
});
