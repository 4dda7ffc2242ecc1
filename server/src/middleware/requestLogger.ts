import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { getAppVersion } from './appVersion';

/** Logs one line per request. It leaves out Authorization, the query and the body: they hold tokens, codes and serials. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const fields = { method: request.method, path: request.path, appVersion: getAppVersion(request) };
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ ...fields, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
