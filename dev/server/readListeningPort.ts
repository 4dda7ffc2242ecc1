import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** Reads the log of a server process up to its port, and discards the rest so that the pipe never fills. */
export async function readListeningPort(stdout: Readable): Promise<number> {
  try {
    for await (const line of createInterface(stdout)) {
      if (line.includes('"msg":"Server listening"')) return (JSON.parse(line) as { port: number }).port;
    }
  } finally {
    stdout.resume();
  }
  throw new Error('The server exited before it logged its port');
}
