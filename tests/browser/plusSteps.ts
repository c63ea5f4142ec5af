import { expect, START, type App } from './app';

export const minutesIn = (minutes: number) => new Date(Date.parse(START) + minutes * 60_000);

/** Closes the app, and opens it on Today at another time. */
export async function reopenAt({ page }: App, time: Date) {
  await page.goto('about:blank');
  await page.clock.setSystemTime(time);
  await page.goto('/');
}

/** On the paywall. */
export async function subscribe(app: App, period = 'monthly') {
  await app.tap(`plus-${period}`);
  await app.tap('plus-subscribe');
  await expect(app.id('paywall')).toBeHidden();
}

export async function becomeSubscriber(app: App, period?: string) {
  await app.tap('tab-companion');
  await app.tap('choose-cat');
  await subscribe(app, period);
}

/** Five coins and ten XP each. */
export async function finishTasks(app: App, count: number) {
  const titles = Array.from({ length: count }, (_, index) => `Chore ${index + 1}`);
  await app.tap('tab-today');
  await app.add(titles);
  for (const title of titles) {
    await app.tick(title);
    await expect(app.row(title)).toBeHidden();
  }
}
