import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { dirname, extname, join } from 'node:path';
import type { RecognizedText } from '@coilside/domain/nameplate';
import { Mutex, withTimeout } from 'es-toolkit';

export class RecognizerBusyError extends Error {}

export interface TextRecognizer {
  /** Rejects with RecognizerBusyError when the queue, or the share of it that `userId` may take, is full. */
  recognizeText(file: Buffer, userId: string): Promise<RecognizedText>;
  close(): void;
}

interface Worker {
  subprocess: ChildProcess;
  /** Aborted when the process ends. */
  exitSignal: AbortSignal;
}

/** It yields a contended core to the server and the database, but still finishes on a host that is always busy. */
const WORKER_NICENESS = 5;
const MAX_PENDING_COUNT = 6;
const MAX_PENDING_COUNT_PER_USER = 4;

const DEFAULT_OPTIONS = {
  /** The worker is beside this module both in the source and in the bundle. */
  workerPath: join(import.meta.dirname, `ocrWorker${extname(import.meta.filename)}`),
  /** From the arrival of a photo, so it includes the time in the queue. */
  timeoutMs: 55_000,
  idleTimeoutMs: 120_000,
};

function startWorker(workerPath: string): Worker {
  const subprocess = fork(workerPath, {
    cwd: dirname(workerPath),
    execArgv: workerPath.endsWith('.ts') ? ['--import', 'tsx'] : [],
    // The process decodes users' files, so it gets none of the server's secrets.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // Only root may raise a priority, and the server's own may already be lower.
  const priority = Math.max(getPriority(), WORKER_NICENESS);
  if (subprocess.pid) setPriority(subprocess.pid, priority);
  const exitController = new AbortController();
  subprocess.on('error', (error) => exitController.abort(error));
  subprocess.on('exit', (code, signal) =>
    exitController.abort(new Error(`The OCR worker exited with ${signal ?? code}`)),
  );
  return { subprocess, exitSignal: exitController.signal };
}

/** Reads one photo at a time in a child process, which starts on demand and exits when idle. */
export function createTextRecognizer(options: Partial<typeof DEFAULT_OPTIONS> = {}): TextRecognizer {
  const { workerPath, timeoutMs, idleTimeoutMs } = { ...DEFAULT_OPTIONS, ...options };
  const mutex = new Mutex();
  const pendingUserIds: string[] = [];
  let worker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function stopWorker(): void {
    clearTimeout(idleTimer);
    worker?.subprocess.kill('SIGKILL');
    worker = undefined;
  }

  async function sendToWorker(file: Buffer, remainingMs: number): Promise<RecognizedText> {
    if (isClosed) throw new RecognizerBusyError('The server is stopping');
    // A read that is likely to time out would also cost the next one a restart of the worker.
    if (remainingMs < timeoutMs / 3) throw new RecognizerBusyError('The photo waited too long in the queue');
    clearTimeout(idleTimer);
    if (!worker || worker.exitSignal.aborted) worker = startWorker(workerPath);
    const reply = once(worker.subprocess, 'message', { signal: worker.exitSignal });
    worker.subprocess.send(file);
    try {
      const [text] = await withTimeout(() => reply, remainingMs);
      idleTimer = setTimeout(stopWorker, idleTimeoutMs);
      return text as RecognizedText;
    } catch (error) {
      stopWorker();
      throw error;
    }
  }

  return {
    async recognizeText(file, userId) {
      const userCount = pendingUserIds.filter((id) => id === userId).length;
      if (pendingUserIds.length >= MAX_PENDING_COUNT || userCount >= MAX_PENDING_COUNT_PER_USER) {
        throw new RecognizerBusyError(`${pendingUserIds.length} photos are in the queue`);
      }
      const deadline = performance.now() + timeoutMs;
      pendingUserIds.push(userId);
      await mutex.acquire();
      try {
        return await sendToWorker(file, deadline - performance.now());
      } finally {
        pendingUserIds.shift();
        mutex.release();
      }
    },
    close() {
      isClosed = true;
      stopWorker();
    },
  };
}
