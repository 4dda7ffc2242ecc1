import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { mapValues } from 'es-toolkit';
import type { RequestHandler } from 'express';
import { createHttpTerminator } from 'http-terminator';
import type { ServerSettings } from './config/settings';
import type { ExternalServices, ServerContext } from './context';
import { createApp } from './createApp';
import {
  assertReachable,
  createDatabase,
  createJobQueuePool,
  createRequestPools,
} from './database/connection';
import { assertMigrated } from './database/migrator';
import { createLookupLimiter } from './integrations/lookupLimiter';
import { createNotificationListener } from './integrations/notificationListener';
import { createRequestLimiter } from './integrations/requestLimiter';
import { startJobRunner } from './jobs/startJobRunner';
import { advanceNotificationIds } from './models/notifications';

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Stops accepting connections, drains open requests and jobs, and closes the database. */
  stop(): Promise<void>;
}

const DRAIN_TIMEOUT_MS = 15_000;
/** Every open app reconnects within a second of a restart. Past the default of 511, a client waits seconds to retry. */
const MAX_PENDING_CONNECTION_COUNT = 8192;

async function bindServer(server: Server, { HOST, PORT }: ServerSettings): Promise<void> {
  await once(server.listen(PORT, HOST, MAX_PENDING_CONNECTION_COUNT), 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`, { cause: error });
  });
}

/** Starts the HTTP server and the job runner. Rejects with a message that names what stops the start. */
export async function startServer(
  settings: ServerSettings,
  services: ExternalServices,
  webApp?: RequestHandler,
): Promise<RunningServer> {
  const logPoolError = (error: Error): void =>
    services.logger.warn({ err: error }, 'A database connection failed');
  const pools = createRequestPools(
    settings.DATABASE_URL,
    logPoolError,
    settings.DATABASE_TIMEOUT_SECONDS * 1000,
  );
  const databases = mapValues(pools, createDatabase);
  const [pool, database] = [pools.write, databases.write];
  // Longer than the 60 s for which proxies keep an idle upstream connection.
  const server = createServer({ keepAliveTimeout: 65_000 });
  const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: DRAIN_TIMEOUT_MS });
  try {
    await assertReachable(pool);
    await assertMigrated(pool);
    await advanceNotificationIds(database);
    await bindServer(server, settings);
  } catch (error) {
    await pool.end();
    throw error;
  }

  const context: ServerContext = {
    ...services,
    settings,
    database,
    databases,
    notificationListener: createNotificationListener(settings.DATABASE_URL, services.logger),
    requestLimiter: createRequestLimiter(pool),
    lookupLimiter: createLookupLimiter(pools.publicRead, settings.AUTH_SECRET),
  };
  server.on('request', createApp(context, webApp));
  const jobQueuePool = createJobQueuePool(settings.DATABASE_URL, logPoolError);
  const jobRunner = await startJobRunner(context, jobQueuePool);
  return {
    context,
    port: (server.address() as AddressInfo).port,
    async stop() {
      // Closing the listener ends the long polls, which would otherwise hold the drain open.
      await Promise.all([terminator.terminate(), context.notificationListener.close(), jobRunner.stop()]);
      context.textRecognizer.close();
      // The results of the last jobs may still wait for a connection, and pool.end() drops its queue.
      await jobQueuePool.query('SELECT').catch(logPoolError);
      await Promise.all([...Object.values(pools), jobQueuePool].map((openPool) => openPool.end()));
    },
  };
}
