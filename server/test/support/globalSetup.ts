import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, runMaintenanceQuery } from '@coilside/dev/server/postgres';
import { createPool } from '../../src/database/connection';
import { applyMigrations } from '../../src/database/migrator';

/** Migrates one template database per run; each test file copies it. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = `coilside_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${templateName} ENCODING 'UTF8' TEMPLATE template0`);
  const pool = createPool(buildDatabaseUrl(templateName), console.error);
  await applyMigrations(pool).finally(() => pool.end());
  provide('templateDatabaseName', templateName);
  return () => runMaintenanceQuery(`DROP DATABASE ${templateName} WITH (FORCE)`);
}
