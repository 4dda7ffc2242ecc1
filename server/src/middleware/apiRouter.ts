import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { noop, once } from 'es-toolkit';
import { json, Router, type Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError, createNotFoundError } from '../ApiError';
import { BinaryContent } from '../BinaryContent';
import { CompressedJson } from '../CompressedJson';
import type { ServerContext } from '../context';
import type { RequestKind } from '../database/connection';
import { ROUTES } from '../routes';
import type { Route } from '../routes/defineRoute';
import { buildOpenApiDocument } from '../routes/openApiDocument';
import { authorizeRequest } from './authorizeRequest';
import { parseInput } from './parseInput';
import { readBinaryBody } from './readBinaryBody';
import { saveFileBody } from './saveFileBody';
import { sendCompressedJson } from './sendCompressedJson';

const MAX_BODY_SIZE = '100kb';
const NO_BYTES = Buffer.alloc(0);

const readJsonBody = promisify(json({ limit: MAX_BODY_SIZE }));
const getOpenApiDocument = once(() => buildOpenApiDocument(ROUTES));

/**
 * Chooses the route's connection pool. Staff reads and /health use the pool of writes, so that a flood of searches
 * neither hides orders from the counter nor makes a load balancer drop the server.
 */
function classifyRoute({ method, path, access }: Route): RequestKind {
  if (method !== 'get' || access === 'staff' || path === '/health') return 'write';
  return access === 'public' ? 'publicRead' : 'signedInRead';
}

function sendBinaryContent(response: Response, { contentType, bytes, fileName }: BinaryContent): void {
  if (fileName !== undefined) response.attachment(fileName);
  response.type(contentType);
  if (Buffer.isBuffer(bytes)) response.send(bytes);
  // A failure closes both streams, which is all that can be done once the headers are sent.
  else pipeline(bytes, response, noop);
}

export function createApiRouter(serverContext: ServerContext): Router {
  const requestLimit = serverContext.settings.RATE_LIMIT_PER_MINUTE;
  const router = Router();
  router.use(
    rateLimit({
      windowMs: 60_000,
      limit: requestLimit,
      handler(_request, response, next) {
        const retryAfterSeconds = Number(response.get('Retry-After'));
        next(
          new ApiError(429, 'rate_limited', `The limit is ${requestLimit} requests per minute`, {
            retryAfterSeconds,
          }),
        );
      },
    }),
  );
  router.get('/openapi.json', (_request, response) => void response.json(getOpenApiDocument()));

  for (const route of ROUTES) {
    const context = { ...serverContext, database: serverContext.databases[classifyRoute(route)] };
    router[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      // An admin route tells others nothing but that it is not theirs, whatever they send.
      if (route.body && route.access !== 'manager') await readJsonBody(request, response);
      const viewer = await authorizeRequest(context, route.access, request.headers.authorization);
      if (route.body && route.access === 'manager') await readJsonBody(request, response);
      const params = route.params?.safeParse(request.params);
      if (params?.error) throw createNotFoundError('Resource', request.path);
      const result = await route.handle(context, {
        viewer,
        params: params?.data,
        query: route.query && parseInput(route.query, request.query, 'query'),
        headers: route.headers && parseInput(route.headers, request.headers, 'headers'),
        body: route.body && parseInput(route.body, request.body, 'body'),
        bytes: route.binaryBody
          ? await readBinaryBody(request, response, route.binaryBody.maxByteCount)
          : NO_BYTES,
        saveBody: (filePath, maxBytes) => saveFileBody(request, filePath, maxBytes),
        get address() {
          return ipKeyGenerator(request.ip ?? '');
        },
      });
      if (result instanceof CompressedJson) await sendCompressedJson(request, response, result);
      else if (result instanceof BinaryContent) sendBinaryContent(response, result);
      else if (route.response) response.status(route.status ?? 200).json(result);
      else response.status(204).end();
    });
  }
  return router;
}
