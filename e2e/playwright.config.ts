import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  tsconfig: './tsconfig.json',
  outputDir: '.output/results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  // Four workers' servers hold about 65 connections at their peak, and PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its second run as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: buildLaunchOptions([
      // A test's pages share the renderer process that their profile keeps alive.
      '--process-per-site',
      // A page lives for seconds, so V8's optimizing compilers cost more CPU time than they save.
      '--js-flags=--no-maglev --no-turbofan',
    ]),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    // Precaching downloads the whole build. A test that reloads offline sets this to 'allow'.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
