import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createHttpTerminator } from 'http-terminator';
import type { ServerSettings } from './config/settings';
import type { ExternalServices, ServerContext } from './context';
import { createApp } from './createApp';
import { createDatabase, createJobQueuePool, createPool } from './database/connection';
import { listPendingMigrations } from './database/migrator';
import { createNotificationListener } from './integrations/notificationListener';
import { createSignInLimiter } from './integrations/signInLimiter';
import { startJobRunner } from './jobs/startJobRunner';

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Stops accepting connections, drains open requests and jobs, and closes the database. */
  stop(): Promise<void>;
}

const DRAIN_TIMEOUT_MS = 15_000;

/** Starts the HTTP server and the job runner. Rejects when a migration is pending. */
export async function startServer(
  settings: ServerSettings,
  services: ExternalServices,
  webApp?: RequestHandler,
): Promise<RunningServer> {
  const logPoolError = (error: Error): void =>
    services.logger.warn({ err: error }, 'A database connection failed');
  const pool = createPool(settings.DATABASE_URL, logPoolError);
  const pendingMigrations = await listPendingMigrations(pool);
  if (pendingMigrations.length > 0) {
    await pool.end();
    throw new Error(`Pending migrations: ${pendingMigrations.join(', ')}. Run "npm run admin -- migrate".`);
  }
  const context: ServerContext = {
    ...services,
    settings,
    database: createDatabase(pool),
    notificationListener: createNotificationListener(settings.DATABASE_URL, services.logger),
    signInLimiter: createSignInLimiter(pool),
  };
  // Longer than the 60 s for which proxies keep an idle upstream connection.
  const server = createServer({ keepAliveTimeout: 65_000 }, createApp(context, webApp));
  const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: DRAIN_TIMEOUT_MS });
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const jobQueuePool = createJobQueuePool(settings.DATABASE_URL, logPoolError);
  const jobRunner = await startJobRunner(context, jobQueuePool);
  return {
    context,
    port: (server.address() as AddressInfo).port,
    async stop() {
      // Closing the listener ends the long polls, which would otherwise hold the drain open.
      await Promise.all([terminator.terminate(), context.notificationListener.close(), jobRunner.stop()]);
      await Promise.all([pool.end(), jobQueuePool.end()]);
    },
  };
}
