// The entry point of the child process that runs uploaded imports, one per request.
import { on } from 'node:events';
import { noop, throttle } from 'es-toolkit';
import { processUpload } from '../controllers/admin/imports/run';
import { createDatabase, createPool } from '../database/connection';
import type { WorkerMessage, WorkerRequest } from './importWorkerPool';

const PROGRESS_INTERVAL_MS = 200;

// The server has ended. Exiting rolls the import back, and the next server starts it again.
process.on('disconnect', () => process.exit(1));

const sendMessage = (message: WorkerMessage): unknown => process.send?.(message);
const reportProgress = throttle(sendMessage, PROGRESS_INTERVAL_MS);

for await (const [{ settings, job }] of on(process, 'message') as AsyncIterable<[WorkerRequest]>) {
  // A lost connection also rejects the query that uses it, which ends the process.
  const pool = createPool(settings.DATABASE_URL, noop, { max: 1 });
  // Ends a long statement, which holds the import lock, when this process is killed. Not every platform supports it.
  await pool.query("SET client_connection_check_interval = '1s'").catch(noop);
  await processUpload(
    { pool, database: createDatabase(pool), settings, actor: job.actor },
    job,
    reportProgress,
  );
  reportProgress.cancel();
  sendMessage('done');
  await pool.end();
}
