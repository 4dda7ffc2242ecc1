import { Validator } from '@seriousme/openapi-schema-validator';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseSettings, serverSettingsSchema } from '../src/config/settings';
import { ROUTES } from '../src/routes';
import { createTestDatabase } from './support/testDatabase';
import { setUpTestServer, startScopedServer } from './support/testServer';

const server = await setUpTestServer();

describe('the start fails and names', () => {
  test('every missing setting', () => {
    expect(() => parseSettings(serverSettingsSchema, { MAIL_FROM: '' })).toThrow(
      'DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; AUTH_SECRET is required; WARRANTY_API_URL is required',
    );
  });

  test.each([
    ['AUTH_SECRET', 'hunter2'],
    ['PUSH_WEBHOOK_URL', 'http://user:hunter2@127.0.0.1'],
    ['WEBHOOK_SECRET', 'hunter2'],
    ['WEBHOOK_SECRET', server.context.settings.AUTH_SECRET],
    ['MIN_APP_VERSION', 'latest'],
    ['TRUST_PROXY', 'nginx'],
    ['TRUST_PROXY', '0.0.0.0/0'],
  ])('an invalid %s, but not its value %s', async (name, value) => {
    const error = await startScopedServer(server.databaseUrl, { environment: { [name]: value } }).catch(
      String,
    );
    expect(error).toContain(`${name}: must`);
    expect(error).not.toContain(value);
  });

  test.each(['PUSH_WEBHOOK_URL', 'ORDER_WEBHOOK_URL'])('the WEBHOOK_SECRET that %s needs', async (name) => {
    const environment = { [name]: server.origin };
    await expect(startScopedServer(server.databaseUrl, { environment })).rejects.toThrow(
      'WEBHOOK_SECRET is required',
    );
  });

  test('a busy port', async () => {
    const environment = { PORT: String(server.port) };
    await expect(startScopedServer(server.databaseUrl, { environment })).rejects.toThrow(
      `Cannot listen on HOST 127.0.0.1 and PORT ${server.port}: listen EADDRINUSE`,
    );
  });

  test('a pending migration, and a missing database', async () => {
    const database = await createTestDatabase('template0');
    await expect(startScopedServer(database.url).finally(database.drop)).rejects.toThrow(
      /^Pending migrations: 0001_catalog.*npm run admin -- migrate/,
    );
    await expect(startScopedServer(database.url)).rejects.toThrow(/does not exist\. Check DATABASE_URL/);
  });

  test('a migration of a newer release', async () => {
    await sql`INSERT INTO kysely_migration VALUES ('9999_future', '')`.execute(server.database);
    onTestFinished(() =>
      sql`DELETE FROM kysely_migration WHERE name = '9999_future'`.execute(server.database),
    );
    await expect(startScopedServer(server.databaseUrl)).rejects.toThrow(
      /newer than this release.*9999_future/,
    );
  });
});

test.each([
  [undefined, 429],
  ['false', 429],
  ['10.0.0.0/8', 429],
  ['1', 200],
  ['true', 200],
  ['::1, 127.0.0.1', 200],
  ['127.0.0.0/8', 200],
])(
  'with TRUST_PROXY=%s, a client behind the proxy of a limited one gets %i',
  async (value, expectedStatus) => {
    const environment = { TRUST_PROXY: value, RATE_LIMIT_PER_MINUTE: '1' };
    const { guest } = await startScopedServer(server.databaseUrl, { environment });
    const requestFrom = (addresses) => guest.get('/stores').set('X-Forwarded-For', addresses);
    await requestFrom('192.0.2.1').expect(200);
    const { body, headers } = await requestFrom('198.51.100.1, 192.0.2.1')
      .expect(429)
      .expect('Retry-After', /^\d+$/);
    expect(body.retryAfterSeconds).toBe(Number(headers['retry-after']));
    await requestFrom('192.0.2.2').expect(expectedStatus);
  },
);

test('refuses only an app that is older than MIN_APP_VERSION', async () => {
  const { guest } = await startScopedServer(server.databaseUrl, {
    environment: { MIN_APP_VERSION: '1.9.0' },
  });
  const requestWith = (version) => guest.get('/stores').set('X-App-Version', version);
  expect((await requestWith('1.8.12')).body).toMatchObject({ status: 426, code: 'update_required' });
  for (const version of ['1.9.0', '1.10.0', '2.0.0', 'nightly']) await requestWith(version).expect(200);
  await guest.get('/stores').expect(200);
});

test('serves a valid OpenAPI document with every route', async () => {
  const { body: document } = await server.guest.get('/openapi.json').expect(200);
  expect(await new Validator().validate(document)).toEqual({ valid: true });

  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(new Set(operations.map((operation) => operation.operationId)).size).toBe(ROUTES.length);
  expect(document.paths['/orders'].post).toMatchObject({
    parameters: [{ in: 'header', name: 'idempotency-key' }],
    responses: {
      201: { content: { 'application/json': { schema: { $ref: '#/components/schemas/Order' } } } },
    },
  });
  expect(document.paths['/search'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'q', required: true, schema: { type: 'string', maxLength: 100 } }),
  );
});
