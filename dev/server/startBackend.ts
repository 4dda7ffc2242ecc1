import { randomBytes } from 'node:crypto';
import { parseSettings, serverSettingsSchema } from '@coilside/server/src/config/settings';
import type { Clock } from '@coilside/server/src/integrations/clock';
import { createExternalServices } from '@coilside/server/src/integrations/externalServices';
import { type RunningServer, startServer } from '@coilside/server/src/startServer';
import { noop } from 'es-toolkit';
import type { RequestHandler } from 'express';
import { type ReceivedMail, startSmtpServer } from './smtpServer';
import { startWarrantyServer } from './warrantyServer';

interface BackendOptions {
  /** Server settings. The process environment is not read, so no real mail or warranty service is reached. */
  environment: { DATABASE_URL: string; FILES_DIRECTORY: string } & Record<string, string>;
  clock?: Clock;
  webApp?: RequestHandler;
  onMail?: (mail: ReceivedMail) => void;
}

/** Starts the production server, with its mailer and warranty client pointed at the local stand-ins. */
export async function startBackend({
  environment,
  clock,
  webApp,
  onMail = noop,
}: BackendOptions): Promise<RunningServer> {
  const warrantyApiKey = randomBytes(16).toString('hex');
  const smtpServer = await startSmtpServer(onMail);
  const warrantyServer = await startWarrantyServer(warrantyApiKey, clock?.getTime() ?? new Date());
  const settings = parseSettings(serverSettingsSchema, {
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'counter@example.com',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    WARRANTY_API_URL: warrantyServer.url,
    WARRANTY_API_KEY: warrantyApiKey,
    PORT: '0',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  const server = await startServer(settings, createExternalServices(settings, clock), webApp);
  return {
    ...server,
    async stop() {
      await server.stop();
      await Promise.all([smtpServer.stop(), warrantyServer.stop()]);
    },
  };
}
