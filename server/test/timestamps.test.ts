import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from './support/testServer';

const { database } = await setUpTestServer();

test.each([
  ['UTC', '2026-01-07 20:41:05Z'],
  ['UTC', '2026-01-07 20:41:05.5Z'],
  ['UTC', '2026-01-07 20:41:05.999999Z'],
  ['America/Chicago', '2026-01-07 20:41:05.25Z'],
])('a connection in %s reads %s as ISO 8601 in UTC', async (timeZone, text) => {
  const { rows } = await database.transaction().execute(async (transaction) => {
    await sql`SELECT set_config('timezone', ${timeZone}, true)`.execute(transaction);
    return sql`SELECT ${text}::timestamptz AS time`.execute(transaction);
  });
  expect(rows).toEqual([{ time: new Date(text).toISOString() }]);
});
