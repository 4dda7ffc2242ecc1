import { noop } from 'es-toolkit';
import type pg from 'pg';
import { createDatabase, type Database } from '../../database/connection';

/** Lets the models run inside the import's transaction, which is on a plain client because COPY needs one. */
export function createClientDatabase(client: pg.PoolClient): Database {
  const connection = { query: client.query.bind(client), release: noop };
  return createDatabase({ connect: async () => connection, end: noop } as unknown as pg.Pool);
}
