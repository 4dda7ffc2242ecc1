// Writes the database of the current version, and the API's responses for it. Needs pg_dump on PATH.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@coilside/dev/server/apiClient';
import { importExampleFiles } from '@coilside/dev/server/importExampleFiles';
import { createTemporaryDatabase } from '@coilside/dev/server/postgres';
import { startBackend } from '@coilside/dev/server/startBackend';
import { execa } from 'execa';
import packageJson from '../../package.json' with { type: 'json' };
import { createSession } from '../../src/controllers/sessions';
import { createPool } from '../../src/database/connection';
import { applyMigrations } from '../../src/database/migrator';
import { importFile } from '../../src/importers/importFile';
import { describeLocalFile } from '../../src/importers/localFile';
import { createActivity, CSV_BY_KIND, READ_PATHS_BY_EMAIL } from './fixtureActivity';

const filesDirectory = await mkdtemp(join(tmpdir(), 'coilside-fixture-'));

async function importCatalog(pool) {
  await importExampleFiles(pool);
  for (const [kind, text] of Object.entries(CSV_BY_KIND)) {
    const filePath = join(filesDirectory, `${kind}.csv`);
    await writeFile(filePath, text);
    await importFile({ pool, kind, filesDirectory, ...describeLocalFile(filePath) });
  }
}

async function recordResponses(databaseUrl) {
  const backend = await startBackend({
    environment: { DATABASE_URL: databaseUrl, FILES_DIRECTORY: filesDirectory },
  });
  try {
    const apisByEmail = {};
    for (const email of Object.keys(READ_PATHS_BY_EMAIL)) {
      const token = await createSession(backend.context.database, email, new Date());
      apisByEmail[email] = createApiClient(`http://127.0.0.1:${backend.port}/api`, token);
    }
    await createActivity(Object.values(apisByEmail));
    const time = new Date();
    const responses = Object.entries(READ_PATHS_BY_EMAIL).flatMap(([email, paths]) =>
      paths.map(async (path) => ({ time, email, path, body: await apisByEmail[email].get(path) })),
    );
    return await Promise.all(responses);
  } finally {
    await backend.stop();
  }
}

/** Returns plain SQL without psql commands. The job queue migrates its own schema. */
async function dumpDatabase(databaseUrl) {
  const options = [
    '--rows-per-insert=1000',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=graphile_worker',
  ];
  const { stdout } = await execa('pg_dump', [...options, databaseUrl]);
  return stdout.replace(/^(--|\\(un)?restrict).*\n/gm, '').replace(/\n+/g, '\n');
}

const outputDirectory = join(import.meta.dirname, packageJson.version);
const { url: databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
const pool = createPool(databaseUrl, console.error);
try {
  await applyMigrations(pool);
  await importCatalog(pool);
  const responses = await recordResponses(databaseUrl);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'database.sql'), await dumpDatabase(databaseUrl));
  await writeFile(
    join(outputDirectory, 'responses.jsonl'),
    responses.map((response) => `${JSON.stringify(response)}\n`),
  );
} finally {
  await pool.end();
  await dropDatabase();
  await rm(filesDirectory, { recursive: true });
}
