// Retakes the pictures in docs/images/ from the release build in dist/.
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';

import { chromiumOptions } from './chromium.cjs';
import { serve } from '../bench/server';
import { App, START } from '../tests/browser/app';

const PHONE = { width: 390, height: 844 };
const STRIP_HEIGHT = 550;
const SCALE = 1.5;
const GAP = 16;

async function aMorning(browser: Browser, baseURL: string): Promise<App> {
  const phone = { viewport: PHONE, deviceScaleFactor: SCALE, hasTouch: true, isMobile: true };
  const page = await browser.newPage({ ...phone, baseURL, locale: 'en-US', timezoneId: 'Europe/Berlin' });
  await page.clock.install({ time: new Date(START) });
  const app = new App(page);
  await app.onboard();
  await app.add(['Water the plants', 'Tidy the kitchen', 'Book the dentist', 'Ten minutes outside', 'Make tea']);
  await app.open('Tidy the kitchen');
  await app.addSteps(['Put on a song', 'Clear the table', 'Wash five things']);
  await app.id('step-check').first().tap();
  await app.tap('category-new');
  await app.id('name-field').fill('Home');
  await app.tap('confirm');
  await app.tap('back');
  await app.tick('Make tea');
  await page.clock.runFor(8000);
  await page.reload();
  return app;
}

async function swipeFrames(app: App): Promise<Buffer[]> {
  const { page } = app;
  const { x, y } = (await app.row('Book the dentist').boundingBox())!;
  const frames: Buffer[] = [];
  const frameAfter = async (ms: number): Promise<void> => {
    await page.clock.runFor(ms);
    frames.push(await page.screenshot({ clip: { x: 0, y: 0, width: PHONE.width, height: STRIP_HEIGHT } }));
  };
  await app.pauseClock();
  await page.mouse.move(x + 100, y + 28);
  await page.mouse.down();
  for (const distance of [96, 170]) {
    await page.mouse.move(x + 100 + distance, y + 28, { steps: 8 });
    await frameAfter(200);
  }
  await page.mouse.up();
  for (const ms of [60, 40]) await page.clock.runFor(ms);
  for (const ms of [220, 380, 140, 600]) await frameAfter(ms);
  await page.clock.runFor(7000);
  await page.clock.resume();
  return frames;
}

async function screens(app: App): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  const shoot = async (): Promise<void> => {
    await app.page.waitForTimeout(800);
    shots.push(await app.page.screenshot());
  };
  await shoot();
  await app.open('Tidy the kitchen');
  await shoot();
  await app.tap('back');
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.swipe('Water the plants', 'left');
  await shoot();
  await app.page.keyboard.press('Escape');
  await app.page.emulateMedia({ colorScheme: 'light' });
  await app.tap('tab-world');
  await shoot();
  return shots;
}

async function saveSheet(name: string, pictures: Buffer[], across: number): Promise<void> {
  await sharp(pictures, { join: { across, shim: GAP, background: '#E9DAD2' } })
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const app = await aMorning(browser, await serve('dist'));
  await saveSheet('swipe', await swipeFrames(app), 3);
  await saveSheet('screens', await screens(app), 4);
  await browser.close();
}

void main();
