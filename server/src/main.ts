import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { withTimeout } from 'es-toolkit';
import { Router } from 'express';
import { parseSettings, serverSettingsSchema } from './config/settings';
import { createExternalServices } from './integrations/externalServices';
import { createWebApp } from './middleware/webApp';
import { startServer } from './startServer';

const WEB_BUILD_DIRECTORY = join(import.meta.dirname, '../../app/dist');
const ADMIN_BUILD_DIRECTORY = join(import.meta.dirname, '../../admin/dist');
/** Shorter than the 30 s after which process managers commonly send SIGKILL. */
const STOP_TIMEOUT_MS = 25_000;

try {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const services = createExternalServices(settings);
  const hasWebApp = existsSync(join(WEB_BUILD_DIRECTORY, 'index.html'));
  const webApp = Router().use('/admin', createWebApp(ADMIN_BUILD_DIRECTORY));
  if (hasWebApp) webApp.use(createWebApp(WEB_BUILD_DIRECTORY));
  const server = await startServer(settings, services, webApp);
  // graphile-worker does not await the query that records a job's result. If it fails, Node would end the process.
  process.on('unhandledRejection', (error) => services.logger.error({ err: error }, 'Unhandled rejection'));
  // The handlers stay installed: npm forwards a signal that this process may also have received directly.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  services.logger.info({ host: settings.HOST, port: server.port, hasWebApp }, 'Server listening');

  services.logger.info({ signal: await stopSignal }, 'Server draining');
  await withTimeout(() => server.stop(), STOP_TIMEOUT_MS);
  // An SMTP connection that outlived its timeout would keep the process running.
  process.exit(0);
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exit(1);
}
