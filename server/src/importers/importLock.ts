import type pg from 'pg';
import { isLockTimeout } from '../database/errors';
import { IMPORT_LOCK_KEY_SQL } from '../database/importLock';
import { ImportError } from './errors';

const STALL_TIMEOUT_MS = 2 * 60_000;
/** Ends the wait after 10 minutes, before the next run of a 15-minute schedule joins it. */
const MAX_ATTEMPT_COUNT = 5;

/** The session that holds the lock. Its `progress` changes with each statement, and with each chunk of a COPY. */
const LOCK_HOLDER_SQL = `
  SELECT pid, wait_event_type, concat_ws(' ', pid, state_change, bytes_processed) AS progress
  FROM pg_locks JOIN pg_stat_activity activity USING (pid) LEFT JOIN pg_stat_progress_copy USING (pid)
  WHERE locktype = 'advisory' AND granted AND activity.datname = current_database()
    AND (classid::bigint << 32 | objid::bigint) = ${IMPORT_LOCK_KEY_SQL}`;

/**
 * Opens a transaction that holds the import lock, and in which no wait for a lock exceeds `stallTimeoutMs`.
 * It disconnects a holder whose process has sent nothing for that long, which rolls that import back.
 */
export async function beginLockedTransaction(
  client: pg.PoolClient,
  onWait: () => void,
  stallTimeoutMs = STALL_TIMEOUT_MS,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const [holder] = (await client.query<{ progress: string }>(LOCK_HOLDER_SQL)).rows;
    if (holder) onWait();
    try {
      await client.query(`
        BEGIN; SET LOCAL lock_timeout = ${stallTimeoutMs}; SELECT pg_advisory_xact_lock(${IMPORT_LOCK_KEY_SQL})`);
      return;
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
    }
    await client.query('ROLLBACK');
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM (${LOCK_HOLDER_SQL}) holder
      WHERE progress = $1 AND wait_event_type = 'Client'`,
      [holder?.progress],
    );
  }
  throw new ImportError('import_busy', 'Another import is still running. Try again when it has finished.');
}
