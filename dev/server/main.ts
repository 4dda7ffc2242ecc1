import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { ServerContext } from '@coilside/server/src/context';
import { Router } from 'express';
import getPort, { portNumbers } from 'get-port';
import { createSampleHistory } from '../sampleData/createSampleHistory';
import { SIGN_IN_CODE_PATH, type SignInCode } from '../signInCode';
import { startAdminServer } from './adminServer';
import { createExpoProxy, runExpoServer } from './expoServer';
import { isLocalRequest } from './isLocalRequest';
import { dropDatabase } from './postgres';
import { prepareSampleDatabase } from './prepareSampleDatabase';
import { printInstructions } from './printInstructions';
import { startBackend } from './startBackend';

const DATABASE_NAME = 'coilside_dev';
const DATA_DIRECTORY = join(import.meta.dirname, '../.data');

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 50) });
}

async function hasValidCode({ database, clock }: ServerContext, email: string): Promise<boolean> {
  const row = await database
    .selectFrom('signInCodes')
    .select('email')
    .where('email', '=', email)
    .where('expiresAt', '>', clock.getTime().toISOString())
    .executeTakeFirst();
  return row !== undefined;
}

async function runDevServer(): Promise<void> {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (options.reset) await dropDatabase(DATABASE_NAME);
  const dataSettings = await prepareSampleDatabase(DATABASE_NAME, DATA_DIRECTORY, new Date());

  let latestCode: SignInCode | undefined;
  const devRouter = Router();
  const port = await findFreePort(Number(process.env.PORT || 3000));
  const expoPort = await findFreePort(8081);
  const backend = await startBackend({
    environment: { ...dataSettings, HOST: process.env.HOST || '0.0.0.0', PORT: String(port) },
    webApp: devRouter,
    onMail({ to, subject, code }) {
      if (code) latestCode = { email: to, code };
      console.log(code ? `Sign-in code for ${to}: ${code}` : `Email to ${to}: ${subject}`);
    },
  });
  await createSampleHistory(backend.context);
  devRouter.get(SIGN_IN_CODE_PATH, async (request, response) => {
    const isShown =
      isLocalRequest(request) && latestCode && (await hasValidCode(backend.context, latestCode.email));
    response.set('Cache-Control', 'no-store').json(isShown ? latestCode : null);
  });
  const adminServer = await startAdminServer();
  devRouter.use('/admin', adminServer.handleRequest);
  devRouter.use(createExpoProxy(expoPort));

  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => shutdown.abort());
  console.log('Bundling the app, which takes about a minute the first time...');
  await runExpoServer({
    port: expoPort,
    apiPort: port,
    signal: shutdown.signal,
    onReady: () => printInstructions(port),
  });
  await Promise.all([adminServer.stop(), backend.stop()]);
}

try {
  await runDevServer();
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exit(1);
}
