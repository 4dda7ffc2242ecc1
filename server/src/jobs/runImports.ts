import type { ImportProgress } from '@coilside/domain/admin';
import { delay, pick } from 'es-toolkit';
import type { ServerContext } from '../context';
import { buildUploadPaths, removePath } from '../controllers/admin/imports/uploadPaths';
import {
  claimImport,
  enqueueImportJob,
  findImport,
  type StoredImport,
  updateActiveImport,
} from '../models/imports';
import { acquireWorker, releaseWorker, type WorkerMessage, type WorkerRequest } from './importWorkerPool';

const HEARTBEAT_INTERVAL_MS = 500;
const HEARTBEAT_TIMEOUT_SECONDS = 30;
const MAX_ATTEMPT_COUNT = 3;
/** Lets a manager see a file's headers during a long import, and leaves job workers free for other tasks. */
const MAX_WORKER_COUNT = 2;

const INTERRUPTED_REFUSAL = {
  code: 'import_interrupted',
  reason: `The import stopped unexpectedly ${MAX_ATTEMPT_COUNT} times. The server's log has the cause.`,
  problems: [],
};

/** Runs `job` in a child process, which is killed when the job is discarded or replaced, or `signal` aborts. */
async function runWorker(
  { database, settings, logger }: ServerContext,
  job: StoredImport,
  signal: AbortSignal,
): Promise<void> {
  const worker = acquireWorker();
  const { subprocess, exit } = worker;
  let progress: ImportProgress | null = null;
  const completion = new Promise<'done'>((resolve) =>
    subprocess.on('message', (message: WorkerMessage) =>
      message === 'done' ? resolve(message) : (progress = message),
    ),
  );
  subprocess.send({
    settings: pick(settings, ['DATABASE_URL', 'FILES_DIRECTORY']),
    job,
  } satisfies WorkerRequest);
  let outcome;
  try {
    while (!(outcome = await Promise.race([completion, exit, delay(HEARTBEAT_INTERVAL_MS)]))) {
      if (signal.aborted || !(await updateActiveImport(database, job, { progress }))) return;
    }
    if (outcome !== 'done') logger.error({ importId: job.id, ...outcome }, 'The import worker failed');
  } finally {
    if (outcome === 'done') releaseWorker(worker);
    else {
      subprocess.kill('SIGKILL');
      await exit;
    }
  }
}

async function runQueuedImports(context: ServerContext, signal: AbortSignal): Promise<void> {
  const { database } = context;
  while (!signal.aborted) {
    const job = await claimImport(database, HEARTBEAT_TIMEOUT_SECONDS);
    if (!job) return;
    if (job.attemptCount > MAX_ATTEMPT_COUNT) {
      await updateActiveImport(database, job, {
        state: 'checked',
        summary: null,
        refusal: INTERRUPTED_REFUSAL,
      });
      continue;
    }
    await runWorker(context, job, signal);
    // Releases a job that is still active, so that the next server need not wait for the heartbeat's timeout.
    if (await updateActiveImport(database, job, { heartbeatAt: null, progress: null }))
      await enqueueImportJob(database);
    else if ((await findImport(database, job.id))?.state === 'imported') {
      await removePath(buildUploadPaths(context, job.uploadKey).inputDirectory);
    }
  }
}

/** Creates the task that runs queued imports until none is left. */
export function createImportTask(context: ServerContext): (signal: AbortSignal) => Promise<void> {
  let workerCount = 0;
  return async (signal) => {
    if (workerCount >= MAX_WORKER_COUNT) return;
    workerCount += 1;
    await runQueuedImports(context, signal).finally(() => (workerCount -= 1));
  };
}
