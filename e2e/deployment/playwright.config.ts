import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.check.ts',
  tsconfig: '../tsconfig.json',
  outputDir: '../.output/deployment',
  globalSetup: undefined,
  // The first test changes the release directory, so it cannot run twice.
  retries: 0,
  timeout: 15 * 60_000,
});
