import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.capture.ts',
  tsconfig: '../tsconfig.json',
  outputDir: '../.output/screenshots',
  globalSetup: '../support/globalSetup.ts',
  timeout: 5 * 60_000,
});
