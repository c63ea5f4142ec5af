import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium.cjs';

const port = Number(process.env.BROWSER_TEST_PORT ?? 4810);

/** The release build runs every test but those in `*.debug.spec.ts`, which need the stand-ins' switches. */
const builds = [
  { name: 'release', folder: 'dist', port, testIgnore: '*.debug.spec.ts' },
  { name: 'debug', folder: 'build/test', port: port + 1, testMatch: '*.debug.spec.ts' },
];

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  projects: builds.map(({ folder, port, ...project }) => ({
    ...project,
    use: { baseURL: `http://127.0.0.1:${port}` },
  })),
  webServer: builds.map(({ folder, port }) => ({
    command: `npx sirv ${folder} --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    port,
  })),
});
