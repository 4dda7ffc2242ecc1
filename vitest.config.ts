import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker's servers open up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], isolate: false } },
      { test: { name: 'admin', include: ['admin/src/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['{server,dev,bench}/**/*.test.ts'],
          globalSetup: ['server/test/support/globalSetup.ts'],
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
