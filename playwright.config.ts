import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/preview/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  globalSetup: './test/support/buildPreview.ts',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on a retry is reported as flaky.
  retries: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
