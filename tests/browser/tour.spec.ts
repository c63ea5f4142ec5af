import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';
import { startTour, STOPS } from './touring';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the tour has no serious fault by axe and makes no outside request, in ${colorScheme}`, async ({
    fresh,
    page,
    baseURL,
  }) => {
    test.setTimeout(900_000);
    const urls: string[] = [];
    page.context().on('request', (request) => urls.push(request.url()));
    page.on('websocket', (socket) => urls.push(socket.url()));
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

    const reach = await startTour(fresh);
    for (const stop of STOPS) {
      await expect.soft(reach(stop), stop.name).resolves.toBeUndefined();
      if (process.env.TOUR_PICTURES)
        await page.screenshot({ path: `${process.env.TOUR_PICTURES}/${stop.name} ${colorScheme}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(faults, stop.name).toEqual([]);
    }

    const origins = urls.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
    expect([...new Set(origins)]).toEqual([baseURL]);
  });
}
