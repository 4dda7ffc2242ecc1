import { sql } from 'kysely';
import type { Database } from '../database/connection';

const MIN_SKIPPED_COUNT = 1000;
/** Covers up to 8,640 orders a day since the dump. A later restore of the same dump skips further. */
const SECONDS_PER_SKIPPED_NUMBER = 10;

/** If the database was restored from a dump since the last call, skips the numbers of the orders that it lost. */
export async function skipLostOrderNumbers(database: Database): Promise<void> {
  await sql`
    SELECT setval('orders_id_seq', nextval('orders_id_seq') + ${MIN_SKIPPED_COUNT} + greatest(0,
      extract(epoch FROM now() - greatest(written_at, (SELECT max(created_at) FROM orders)))::bigint
        / ${SECONDS_PER_SKIPPED_NUMBER}))
    FROM restore_marker WHERE origin <> concat(tableoid, ':', xmin)
  `.execute(database);
  await sql`
    UPDATE restore_marker SET origin = concat(tableoid, ':', pg_current_xact_id()::xid), written_at = now()
  `.execute(database);
}
