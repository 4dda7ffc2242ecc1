import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { CompressedJson } from '../CompressedJson';

export async function sendCompressedJson(
  request: Request,
  response: Response,
  { etag, gzipBody }: CompressedJson,
): Promise<void> {
  response.set('ETag', etag).vary('Accept-Encoding').type('json');
  // `request.fresh` is false under "Cache-Control: no-cache", which fetch adds to every request with If-None-Match.
  if (request.get('If-None-Match')?.includes(etag)) response.status(304).end();
  else if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody);
  else response.send(await promisify(gunzip)(gzipBody));
}
