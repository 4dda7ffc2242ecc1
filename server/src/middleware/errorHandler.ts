import { STATUS_CODES } from 'node:http';
import type { Problem } from '@coilside/domain';
import { snakeCase } from 'es-toolkit';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../ApiError';
import { DatabaseUnavailableError } from '../database/errors';

/** Express and its middleware mark a client's error, such as malformed JSON, with a 4xx `status`. */
function isHttpClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500
  );
}

function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isHttpClientError(error)) {
    const detail = 'limit' in error ? `The body must have at most ${error.limit} bytes` : error.message;
    return new ApiError(error.status, snakeCase(STATUS_CODES[error.status] ?? 'Bad Request'), detail);
  }
  logger.error({ err: error }, 'The request failed');
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, 'database_unavailable', 'The database did not answer; retry later');
  }
  return new ApiError(500, 'internal_error', 'The server could not complete the request');
}

/** Sends every error as RFC 9457 problem JSON. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, extensions } = convertToApiError(error, logger);
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { ...extensions, type: 'about:blank', title, status, code, detail: message };
    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    if (extensions.retryAfterSeconds) response.setHeader('Retry-After', String(extensions.retryAfterSeconds));
    response.status(status).type('application/problem+json').json(problem);
  };
}
