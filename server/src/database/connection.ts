import { hash } from 'node:crypto';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient, type Transaction } from 'kysely';
import pg from 'pg';
import type { Tables } from '../models/tables';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/** Creates a pool that survives lost connections: it reports them to `onError` and reconnects on demand. */
function createResilientPool(config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 8000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    ...config,
  });
  pool.on('error', onError);
  // The pool listens only on idle clients; an unhandled 'error' on a checked-out one would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** Creates the pool for our own queries, which read dates and timestamps as ISO 8601 strings. */
export function createPool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text: string) => text);
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  const options = '-c jit=off -c timezone=UTC';
  return createResilientPool({ connectionString: databaseUrl, max: 10, options, types }, onError);
}

/** The job queue has a pool of its own: it needs pg's default type parsers, and must not starve requests. */
export function createJobQueuePool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  return createResilientPool({ connectionString: databaseUrl, max: 4 }, onError);
}

/** Names each parameterized statement by its text, so that PostgreSQL plans it once per connection. */
function enablePreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  return {
    query: (text: string, values: unknown[]) =>
      client.query({ text, values, name: values.length > 0 ? hash('sha1', text) : undefined }),
    release: () => client.release(),
  } as unknown as PostgresPoolClient;
}

/** Destroying the returned instance ends `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: async () => enablePreparedStatements(await pool.connect()), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
