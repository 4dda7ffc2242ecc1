import { promisify } from 'node:util';
import { raw, type Request, type Response } from 'express';
import { ApiError } from '../ApiError';

/** Reads the body whatever its Content-Type, since clients derive that header from a file name at best. */
export async function readBinaryBody(
  request: Request,
  response: Response,
  maxByteCount: number,
): Promise<Buffer> {
  // The parser also enforces the limit, but reports it only after the whole upload has arrived.
  const byteCount = Number(request.get('Content-Length'));
  if (byteCount > maxByteCount) {
    const detail = `The body must have at most ${maxByteCount} bytes, received ${byteCount}`;
    throw new ApiError(413, 'payload_too_large', detail);
  }
  await promisify(raw({ type: () => true, limit: maxByteCount }))(request, response);
  return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
}
