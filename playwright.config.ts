import { defineConfig } from '@playwright/test';
import which from 'which';

import { PREVIEW_PORT } from './test/e2e/support/addresses';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 390, height: 844 };

const screenshotProjects = [SMALL_PHONE, LARGE_PHONE].flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testDir: 'test/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  globalSetup: './test/e2e/support/start-servers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: LARGE_PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
      args: ['--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'test/benchmarks' },
    ...screenshotProjects,
    {
      name: 'screenshots-360-large-text',
      testDir: 'test/screenshots',
      metadata: { devOptions: { fontScale: '2' } },
      use: { viewport: SMALL_PHONE, deviceScaleFactor: 2 },
    },
  ],
});
