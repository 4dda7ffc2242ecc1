import { hash } from 'node:crypto';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient, type Transaction } from 'kysely';
import pg from 'pg';
import type { Tables } from '../models/tables';
import { DatabaseUnavailableError, isAvailabilityError } from './errors';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/** Without an initial delay, the system's default applies, which notices a vanished host after two hours. */
export const KEEP_ALIVE_CONFIG: pg.ClientConfig = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

/** Lets PostgreSQL's own cancellation arrive before the client gives up. */
const READ_TIMEOUT_MARGIN_MS = 1000;

/** Creates a pool that survives lost connections: it reports them to `onError` and reconnects on demand. */
function createResilientPool(config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 8000,
    idleTimeoutMillis: 300_000,
    ...KEEP_ALIVE_CONFIG,
    ...config,
  });
  pool.on('error', onError);
  // The pool listens only on idle clients; an unhandled 'error' on a checked-out one would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** Bounds every wait: for a connection, for a statement, for a silent host, and for a stalled client's locks. */
function buildTimeoutConfig(timeoutMs: number): pg.PoolConfig {
  return {
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    query_timeout: timeoutMs + READ_TIMEOUT_MARGIN_MS,
    idle_in_transaction_session_timeout: timeoutMs,
  };
}

/** Creates the pool for our own queries, which read dates and timestamps as ISO 8601 strings. */
export function createPool(
  databaseUrl: string,
  onError: (error: Error) => void,
  config?: pg.PoolConfig,
): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text: string) => text);
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  const options = '-c jit=off -c timezone=UTC';
  return createResilientPool({ connectionString: databaseUrl, max: 10, options, types, ...config }, onError);
}

const READ_POOL_SIZE = 4;

/** Each kind of request has connections of its own, so a flood of one kind cannot hold up another. */
export type RequestKind = 'write' | 'publicRead' | 'signedInRead';

export function createRequestPools(
  databaseUrl: string,
  onError: (error: Error) => void,
  timeoutMs: number,
): Record<RequestKind, pg.Pool> {
  const config = buildTimeoutConfig(timeoutMs);
  return {
    write: createPool(databaseUrl, onError, config),
    publicRead: createPool(databaseUrl, onError, { ...config, max: READ_POOL_SIZE }),
    signedInRead: createPool(databaseUrl, onError, { ...config, max: READ_POOL_SIZE }),
  };
}

/** The job queue has a pool of its own: it needs pg's default type parsers, and must not starve requests. */
export function createJobQueuePool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  return createResilientPool({ connectionString: databaseUrl, max: 6 }, onError);
}

/** Rejects with a message for the operator when `pool` cannot open a connection. */
export async function assertReachable(pool: pg.Pool): Promise<void> {
  const client = await acquireClient(pool).catch((error: Error) => {
    throw new Error(`Cannot connect to PostgreSQL: ${error.message}. Check DATABASE_URL.`, { cause: error });
  });
  client.release();
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let connectionError: DatabaseUnavailableError | undefined;
  return {
    async query(text: string, values: unknown[]) {
      // Also answers the ROLLBACK that follows, whose own error would hide the cause.
      if (connectionError) throw connectionError;
      try {
        // A statement that is named by its text is planned once per connection.
        return await client.query({ text, values, name: values.length > 0 ? hash('sha1', text) : undefined });
      } catch (error) {
        if (isAvailabilityError(error)) connectionError = new DatabaseUnavailableError(error);
        throw connectionError ?? error;
      }
    },
    // An error closes the connection. pg keeps it after a read timeout, with its transaction still open.
    release: () => client.release(connectionError),
  } as unknown as PostgresPoolClient;
}

/** Destroying the returned instance ends `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
