import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildBundle.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 1280, height: 892 },
    screenshot: 'only-on-failure',
  },
});
