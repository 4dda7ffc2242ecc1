import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.check.ts',
  tsconfig: '../tsconfig.json',
  outputDir: '../.output/deployment',
  globalSetup: undefined,
  timeout: 15 * 60_000,
});
