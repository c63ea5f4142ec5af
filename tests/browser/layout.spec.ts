import { expect, test } from './app';
import { startTour, STOPS } from './touring';

/** Text that runs off the screen's side, or out of the button, card or bubble that it is on. */
function spills() {
  const found = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!node.textContent.trim() || !element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const text = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      if (overflowX === 'auto') break;
      if (overflowY !== 'auto' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const upright = overflowY === 'auto' ? 0 : Math.max(top - text.top, text.bottom - bottom);
      if (Math.max(left - text.left, text.right - right, upright) > 1) found.push(node.textContent);
      if (overflowY === 'auto') break;
    }
  }
  return found;
}

for (const locale of ['en-US', 'tr-TR', 'ja-JP', 'ko-KR', 'zh-CN']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('no text spills at 320×568', async ({ fresh: app, page }) => {
      test.setTimeout(900_000);
      const reach = await startTour(app);
      for (const stop of STOPS) {
        await expect.soft(reach(stop), stop.name).resolves.toBeUndefined();
        if (process.env.TOUR_PICTURES)
          await page.screenshot({ path: `${process.env.TOUR_PICTURES}/${stop.name} ${locale}.png` });
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(spills), { message: stop.name, timeout: 3000 })
          .toEqual([]);
      }
    });
  });
}
