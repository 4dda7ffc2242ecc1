import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { createNotFoundError } from './ApiError';
import type { ServerContext } from './context';
import { waitForSpareCapacity } from './integrations/waitForSpareCapacity';
import { createApiRouter } from './middleware/apiRouter';
import { createAppVersionCheck } from './middleware/appVersion';
import { createErrorHandler } from './middleware/errorHandler';
import { createFileRouter } from './middleware/fileRouter';
import { createRequestLogger } from './middleware/requestLogger';
import { createSecurityHeaders } from './middleware/securityHeaders';
import { FILES_PATH } from './models/files';

const rejectUnknownPath: RequestHandler = (request) => {
  throw createNotFoundError('Route', `${request.method} ${request.baseUrl}${request.path}`);
};

/** Serves the API under `/api`, and every other path through `webApp` when one is given. */
export function createApp(context: ServerContext, webApp?: RequestHandler): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(
    createRequestLogger(context.logger),
    createSecurityHeaders(context.settings.EXPO_PUBLIC_SENTRY_DSN),
  );
  app.use(FILES_PATH, createFileRouter(context.settings.FILES_DIRECTORY));
  app.use('/api/notifications/poll', (_request, _response, next) => waitForSpareCapacity().then(next));
  app.use(
    '/api',
    compression({ threshold: '4kb' }),
    createAppVersionCheck(context.settings.MIN_APP_VERSION),
    createApiRouter(context),
    rejectUnknownPath,
  );
  if (webApp) app.use(webApp);
  app.use(rejectUnknownPath, createErrorHandler(context.logger));
  return app;
}
