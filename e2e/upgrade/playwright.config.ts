import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Apart from the other browser tests, since its first run installs and builds release 1.0.
export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.scenario.ts',
  globalSetup: ['../support/build.ts', './releases.ts'],
  outputDir: '../../test-results',
  timeout: 300_000,
});
