import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { momentAt } from '@/domain/time/calendar';

import { expect, START, type App } from './app';
import { leaveApp, stored } from './database';
import { sampleBackup } from '../../scripts/sampleData';

/** A screen, sheet or dialog. Each file in `tour/` exports its subject's `stops`. */
export interface Stop {
  name: string;
  /** Not yet onboarded, just onboarded, or by default with a full list, categories, history and coins. */
  user?: 'new' | 'empty' | 'full';
  /** Where the app is opened. Today by default. */
  path?: string;
  /** A string is a test id, whose first match is tapped. */
  steps?: (string | ((app: App) => Promise<unknown>))[];
}

const FOLDER = join(__dirname, 'tour');

export const STOPS: Stop[] = readdirSync(FOLDER)
  .flatMap((file) => createRequire(__filename)(join(FOLDER, file)).stops)
  .filter(({ name }) => new RegExp(process.env.TOUR_STOPS ?? '').test(name));

/** Sets up the three users, and gives a function that reaches any stop from a fresh start. */
export async function startTour(app: App) {
  const { page } = app;
  await app.onboard();
  await expect.poll(async () => Object.values(await stored(page)).join()).toContain('Momo');
  const empty = await stored(page);
  await app.restore(sampleBackup({ open: 24, done: 30, seed: 1, now: momentAt(Date.parse(START), 'Europe/Berlin') }));
  const users = { new: {}, empty, full: await stored(page) };

  return async function reach({ user = 'full', path = '/', steps = [] }: Stop) {
    await leaveApp(page);
    await stored(page, users[user], { replace: true });
    await page.clock.setSystemTime(new Date(START));
    await page.goto(path);
    await expect(page.getByRole('main')).toBeVisible();
    for (const step of steps) await (typeof step === 'string' ? app.id(step).first().tap() : step(app));
    // Sheets slide in, and colours are judged at rest.
    await page.clock.runFor(350);
  };
}
