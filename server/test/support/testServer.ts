import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { Agent } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { parseSettings, serverSettingsSchema } from '../../src/config/settings';
import { createExternalServices } from '../../src/integrations/externalServices';
import { startServer } from '../../src/startServer';
import { createTestDatabase } from './testDatabase';

/**
 * Starts the real server on a free loopback port. Mail goes to `sentMail`, `warrantyRecords` stands in for the
 * warranty source, and `clock.offsetMs` moves the time. `services` replaces any of them.
 */
export async function startTestServer(
  databaseUrl,
  { environment = {}, services = {}, webApp = undefined } = {},
) {
  const filesDirectory = join(tmpdir(), `coilside-files-${randomUUID()}`);
  const settings = parseSettings(serverSettingsSchema, {
    DATABASE_URL: databaseUrl,
    FILES_DIRECTORY: filesDirectory,
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'counter@example.com',
    AUTH_SECRET: 'test-secret-test-secret-test-secret',
    WARRANTY_API_URL: 'http://unused.invalid',
    PORT: '0',
    DATABASE_TIMEOUT_SECONDS: '60',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const sentMail = [];
  const warrantyRecords = [];
  const clock = { offsetMs: 0, getTime: () => new Date(Date.now() + clock.offsetMs) };
  const server = await startServer(
    settings,
    {
      ...createExternalServices(settings),
      mailer: { send: async (message) => void sentMail.push(message) },
      warrantySource: {
        findRecord: async ({ serial }) => warrantyRecords.find((record) => record.serial === serial) ?? null,
      },
      clock,
      ...services,
    },
    webApp,
  );
  const origin = `http://127.0.0.1:${server.port}`;
  const httpAgent = new Agent({ keepAlive: true });
  /** Returns a supertest agent whose paths are relative to `/api`. */
  const createClient = (token = undefined) =>
    supertest
      .agent(`${origin}/api`)
      .use((request) => request.agent(httpAgent))
      .set(token ? { Authorization: `Bearer ${token}` } : {});
  const { database } = server.context;
  return {
    ...server,
    stop: () => server.stop().finally(() => rm(filesDirectory, { recursive: true, force: true })),
    origin,
    database,
    databaseUrl,
    sentMail,
    warrantyRecords,
    clock,
    createClient,
    guest: createClient(),
  };
}

/** Call with `await` at the top of a test file: starts a server on a new database, and removes both afterwards. */
export async function setUpTestServer(options = {}) {
  const testDatabase = await createTestDatabase();
  const server = await startTestServer(testDatabase.url, options);
  afterAll(async () => {
    await server.stop();
    await testDatabase.drop();
  });
  return server;
}

/** Call inside a test: starts a server that stops when the test ends. */
export async function startScopedServer(databaseUrl, options = {}) {
  const server = await startTestServer(databaseUrl, options);
  onTestFinished(() => server.stop());
  return server;
}
