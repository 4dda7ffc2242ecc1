import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseSettings, serverSettingsSchema } from './config/settings';
import { createExternalServices } from './integrations/externalServices';
import { createWebApp } from './middleware/webApp';
import { startServer } from './startServer';

const WEB_BUILD_DIRECTORY = join(import.meta.dirname, '../../app/dist');

try {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const services = createExternalServices(settings);
  const hasWebApp = existsSync(join(WEB_BUILD_DIRECTORY, 'index.html'));
  const webApp = hasWebApp ? createWebApp(WEB_BUILD_DIRECTORY) : undefined;
  const server = await startServer(settings, services, webApp);
  services.logger.info({ host: settings.HOST, port: server.port, hasWebApp }, 'Server listening');
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  services.logger.info('Server draining');
  await server.stop();
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exit(1);
}
