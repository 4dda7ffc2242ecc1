import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { extname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { ImportProgress } from '@coilside/domain/admin';
import type { ServerSettings } from '../config/settings';
import type { StoredImport } from '../models/imports';

export interface WorkerRequest {
  settings: Pick<ServerSettings, 'DATABASE_URL' | 'FILES_DIRECTORY'>;
  job: StoredImport;
}

export type WorkerMessage = ImportProgress | 'done';

interface ImportWorker {
  subprocess: ChildProcess;
  exit: Promise<{ exitCode: number | null; exitSignal: string | null; stderr: string }>;
  idleTimer?: NodeJS.Timeout;
}

/** The worker is beside this module both in the source and in the bundle. */
const WORKER_PATH = join(import.meta.dirname, `importWorker${extname(import.meta.filename)}`);
/** Each change to a mapping repeats the dry run, which for a small file takes less time than starting a process. */
const IDLE_TIMEOUT_MS = 60_000;

const idleWorkers = new Set<ImportWorker>();

function startWorker(): ImportWorker {
  const subprocess = fork(WORKER_PATH, {
    execArgv: WORKER_PATH.endsWith('.ts') ? ['--import', 'tsx'] : [],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const stderrPipe = subprocess.stderr as Socket;
  // An idle worker must not keep the server's process alive.
  for (const handle of [subprocess, subprocess.channel, stderrPipe]) handle?.unref();
  const exit = Promise.all([once(subprocess, 'exit'), text(stderrPipe)]).then(
    ([[exitCode, exitSignal], stderr]) => ({ exitCode, exitSignal, stderr }),
  );
  return { subprocess, exit };
}

/** Returns an idle worker or a new one. Pass it to `releaseWorker` afterwards, or kill it. */
export function acquireWorker(): ImportWorker {
  const worker = [...idleWorkers].find(({ subprocess }) => subprocess.connected) ?? startWorker();
  clearTimeout(worker.idleTimer);
  idleWorkers.delete(worker);
  return worker;
}

export function releaseWorker(worker: ImportWorker): void {
  idleWorkers.add(worker);
  worker.subprocess.removeAllListeners('message');
  worker.idleTimer = setTimeout(() => {
    idleWorkers.delete(worker);
    worker.subprocess.kill();
  }, IDLE_TIMEOUT_MS).unref();
}
