import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/hosting/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/host.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each browser draws with Skia in software, which takes about two cores.
  workers: availableParallelism() >= 4 ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.EYOT_URL,
    launchOptions: chromiumLaunchOptions(),
    // Tall enough for the phone at its true size.
    viewport: { width: 1280, height: 920 },
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
