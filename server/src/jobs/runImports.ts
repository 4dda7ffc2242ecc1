import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { ImportProgress } from '@coilside/domain/admin';
import { delay, pick } from 'es-toolkit';
import type { ServerSettings } from '../config/settings';
import type { ServerContext } from '../context';
import { buildUploadPaths, removePath } from '../controllers/admin/imports/uploadPaths';
import {
  claimImport,
  enqueueImportJob,
  findImport,
  type StoredImport,
  updateActiveImport,
} from '../models/imports';

export interface WorkerRequest {
  settings: Pick<ServerSettings, 'DATABASE_URL' | 'FILES_DIRECTORY'>;
  job: StoredImport;
}

/** The worker is beside this module both in the source and in the bundle. */
const WORKER_PATH = join(import.meta.dirname, `importWorker${extname(import.meta.filename)}`);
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
  const worker = fork(WORKER_PATH, {
    execArgv: WORKER_PATH.endsWith('.ts') ? ['--import', 'tsx'] : [],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const exit = Promise.all([once(worker, 'exit'), worker.stderr && text(worker.stderr)]);
  let progress: ImportProgress | null = null;
  worker.on('message', (message: ImportProgress) => (progress = message));
  worker.send({ settings: pick(settings, ['DATABASE_URL', 'FILES_DIRECTORY']), job } satisfies WorkerRequest);
  try {
    while (!(await Promise.race([exit, delay(HEARTBEAT_INTERVAL_MS)]))) {
      if (signal.aborted || !(await updateActiveImport(database, job, { progress }))) return;
    }
    const [[exitCode, exitSignal], stderr] = await exit;
    if (exitCode !== 0)
      logger.error({ importId: job.id, exitCode, exitSignal, stderr }, 'The import worker failed');
  } finally {
    worker.kill('SIGKILL');
    await exit;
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
