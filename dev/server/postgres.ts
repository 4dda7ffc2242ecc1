import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns the URL of `databaseName` on the server that DATABASE_URL or the PG* variables name. */
export function buildDatabaseUrl(databaseName: string, environment = process.env): string {
  const url = new URL(environment.DATABASE_URL || 'postgres:///');
  url.pathname = `/${databaseName}`;
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', environment.PGUSER || userInfo().username);
  }
  return url.href;
}

/** Runs `statement` in the `postgres` maintenance database. */
export async function runMaintenanceQuery(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} failed for role "${client.user}": ${message || code}. ` +
        'Start PostgreSQL 14 or later, and set DATABASE_URL=postgres://user:password@host:5432 ' +
        '(or PGHOST, PGPORT, PGUSER and PGPASSWORD) to a role that may create databases.',
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string, templateName = 'template0'): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount) return;
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

/** Creates a copy of `templateName`, by default an empty database, under a random name. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `coilside_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(name, templateName);
  return { name, url: buildDatabaseUrl(name), drop: () => dropDatabase(name) };
}
