import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testDir: 'e2e/screenshots', testMatch: '*.ts' },
  ],
});
