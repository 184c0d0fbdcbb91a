import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';

export default defineConfig(baseConfig, {
  testMatch: 'capture.js',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.js',
  snapshotPathTemplate: '../../screenshots/{arg}{ext}',
  updateSnapshots: 'all',
  fullyParallel: true,
  timeout: 180_000,
});
