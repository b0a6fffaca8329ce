import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/flows',
  outputDir: '.output/playwright',
  globalSetup: './test/support/flows/globalSetup.js',
  workers: Number(process.env.PW_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
