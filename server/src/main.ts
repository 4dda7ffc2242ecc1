import { once } from 'node:events';
import { parseSettings, serverSettingsSchema } from './config/settings';
import { createExternalServices } from './integrations/externalServices';
import { startServer } from './startServer';

try {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const services = createExternalServices(settings);
  const server = await startServer(settings, services);
  services.logger.info({ host: settings.HOST, port: server.port }, 'Server listening');
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  services.logger.info('Server draining');
  await server.stop();
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exit(1);
}
