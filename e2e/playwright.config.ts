import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  testMatch: '**/*.spec.ts',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  // Only to end a test that hangs: none is judged on its speed.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 393, height: 852 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
  },
});
