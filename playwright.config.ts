import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
