import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromiumPath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Playwright reports a test that passes on retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    launchOptions: { executablePath: chromiumPath },
  },
});
