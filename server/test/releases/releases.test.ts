import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import packageJson from '../../package.json' with { type: 'json' };
import { createSession } from '../../src/controllers/sessions';
import { createPool } from '../../src/database/connection';
import { applyMigrations } from '../../src/database/migrator';
import { createTestDatabase } from '../support/testDatabase';
import { startScopedServer } from '../support/testServer';

const VERSIONS = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

test('has a fixture of the current version, which "npm run fixture -w server" writes', () => {
  expect(VERSIONS).toContain(packageJson.version);
});

test.each(VERSIONS)('migrates and serves the database of release %s', async (version) => {
  const readFixture = (fileName) => readFileSync(join(import.meta.dirname, version, fileName), 'utf8');
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const pool = createPool(database.url, noop);
  onTestFinished(() => pool.end());
  await pool.query(`${readFixture('database.sql')}; RESET ALL`);
  await applyMigrations(pool);

  const responses = readFixture('responses.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  // Lists of recent orders and searches depend on the time of the recording. Those of 1.0.0 do not.
  const clock = { getTime: () => new Date(responses[0].time ?? Date.now()) };
  const server = await startScopedServer(database.url, { services: { clock } });
  const signIn = async (email) =>
    server.createClient(await createSession(server.database, email, clock.getTime()));
  for (const { email, path, body } of responses) {
    expect((await (await signIn(email)).get(path)).body, path).toMatchObject(body);
  }
  const technician = await signIn('marcus@example.com');
  await technician.post('/orders/1003/transition').send({ to: 'submitted' }).expect(200);
});
