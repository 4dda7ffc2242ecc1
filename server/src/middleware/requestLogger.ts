import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line per request. Headers, query and body are left out: they hold tokens, codes and serials. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
