import { createTemporaryDatabase } from '@coilside/dev/server/postgres';
import { createPool } from '../../src/database/connection';
import { applyMigrations } from '../../src/database/migrator';

/** Migrates one template database per run; each test file copies it. */
export default async function createTemplateDatabase({ provide }) {
  const template = await createTemporaryDatabase();
  const pool = createPool(template.url, console.error);
  await applyMigrations(pool).finally(() => pool.end());
  provide('templateDatabaseName', template.name);
  return template.drop;
}
