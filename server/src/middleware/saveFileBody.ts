import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { describeOversizedFile } from '@coilside/domain/admin';
import type { Request } from 'express';
import { ApiError } from '../ApiError';

/** Streams the body of `request` to `filePath`. After a rejection, the caller deletes the partial file. */
export async function saveFileBody(request: Request, filePath: string, maxBytes: number): Promise<void> {
  function assertSize(byteCount: number): void {
    if (byteCount > maxBytes) throw new ApiError(413, 'payload_too_large', describeOversizedFile(maxBytes));
  }
  async function* readChunks(): AsyncGenerator<Buffer> {
    let byteCount = 0;
    // Destroying the request would close the connection before the 413 is sent.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      assertSize(byteCount);
      yield chunk;
    }
    if (byteCount === 0) throw new ApiError(422, 'file_empty', 'The file is empty.');
  }
  assertSize(Number(request.get('Content-Length')));
  try {
    await pipeline(readChunks, createWriteStream(filePath, { flush: true }));
  } catch (error) {
    request.resume();
    throw request.readableAborted
      ? new ApiError(400, 'upload_aborted', 'The upload was interrupted.')
      : error;
  }
}
