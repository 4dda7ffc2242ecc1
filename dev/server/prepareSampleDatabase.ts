import { join } from 'node:path';
import { createPool } from '@coilside/server/src/database/connection';
import { applyMigrations } from '@coilside/server/src/database/migrator';
import { importFile } from '@coilside/server/src/importers/importFile';
import { describeLocalFile } from '@coilside/server/src/importers/localFile';
import { createSampleActivity } from '../sampleData/createSampleActivity';
import { writeImportFiles } from '../sampleData/writeImportFiles';
import { buildDatabaseUrl, createDatabaseIfMissing } from './postgres';
import { startBackend } from './startBackend';

type DataSettings = { DATABASE_URL: string; FILES_DIRECTORY: string };

/** Creates the sample users and orders through the API of a server whose clock can be set to the past. */
async function createActivityIfEmpty(environment: DataSettings, now: Date): Promise<void> {
  let serverTime = now;
  const backend = await startBackend({ environment, clock: { getTime: () => serverTime } });
  try {
    const { database } = backend.context;
    if (await database.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
    const apiUrl = `http://127.0.0.1:${backend.port}/api`;
    await createSampleActivity({ apiUrl, database, setTime: (time) => (serverTime = time) }, now);
  } finally {
    await backend.stop();
  }
}

/**
 * Creates and migrates `databaseName` as needed, imports the sample data dated for `now`, and returns the
 * settings that serve it. Existing users and orders are kept.
 */
export async function prepareSampleDatabase(
  databaseName: string,
  dataDirectory: string,
  now: Date,
): Promise<DataSettings> {
  const filesDirectory = join(dataDirectory, 'files');
  const settings = { DATABASE_URL: buildDatabaseUrl(databaseName), FILES_DIRECTORY: filesDirectory };
  await createDatabaseIfMissing(databaseName);
  const pool = createPool(settings.DATABASE_URL, console.error);
  try {
    // In sequence: drawing the files blocks the event loop, which can time out a connection attempt.
    const imports = await writeImportFiles(join(dataDirectory, 'imports'), now);
    await applyMigrations(pool);
    // One sample store has an old count on purpose. The importer refuses it once a developer has imported a newer one.
    await pool.query('DELETE FROM stock_snapshots');
    for (const options of imports) {
      await importFile({ pool, filesDirectory, ...describeLocalFile(options.filePath), ...options });
    }
  } finally {
    await pool.end();
  }
  await createActivityIfEmpty(settings, now);
  return settings;
}
