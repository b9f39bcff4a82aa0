import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './test/support/browser.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
  },
});
