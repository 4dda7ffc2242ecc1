import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, runMaintenanceQuery } from '@coilside/dev/server/postgres';
import { inject } from 'vitest';

/** Creates an empty, migrated database. */
export async function createTestDatabase(templateName = inject('templateDatabaseName')) {
  const name = `coilside_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    url: buildDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
