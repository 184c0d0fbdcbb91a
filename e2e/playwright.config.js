import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './support/browser.js';

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS, screenshot: 'only-on-failure' },
});
