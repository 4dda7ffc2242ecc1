import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, runMaintenanceQuery } from '@coilside/dev/server/postgres';
import { prepareSampleDatabase } from '@coilside/dev/server/prepareSampleDatabase';
import { execa } from 'execa';
import { setRunState } from './runState';
import { START_TIME } from './startTime';

const APP_DIRECTORY = join(import.meta.dirname, '../../app');
const ADMIN_DIRECTORY = join(import.meta.dirname, '../../admin');
const LAST_BUILD_DIRECTORY = join(import.meta.dirname, '../.output/web');

export async function buildWebApp(outputDirectory: string) {
  if (process.env.REUSE_BUILD === '1' && existsSync(LAST_BUILD_DIRECTORY)) {
    return cp(LAST_BUILD_DIRECTORY, outputDirectory, { recursive: true });
  }
  await execa('npm', ['run', 'export:web'], {
    cwd: APP_DIRECTORY,
    // A developer's .env file may name a real API or Sentry project.
    env: { WEB_BUILD_DIRECTORY: outputDirectory, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' },
  });
  await rm(LAST_BUILD_DIRECTORY, { recursive: true, force: true });
  await cp(outputDirectory, LAST_BUILD_DIRECTORY, { recursive: true });
}

/** Builds the web app and the admin, and loads the sample data into the template that each test's database copies. */
export default async function setUpRun() {
  // Reports an unreachable PostgreSQL before the build starts.
  await runMaintenanceQuery('SELECT');
  const templateName = `coilside_test_${randomBytes(6).toString('hex')}`;
  const runDirectory = await mkdtemp(join(tmpdir(), 'coilside-e2e-'));
  const webDirectory = join(runDirectory, 'web');
  const adminDirectory = join(runDirectory, 'admin');

  async function tearDownRun() {
    await rm(runDirectory, { recursive: true, force: true });
    const { rows } = await runMaintenanceQuery(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [templateName],
    );
    for (const { datname } of rows) await dropDatabase(datname);
  }

  const steps = [
    prepareSampleDatabase(templateName, runDirectory, START_TIME),
    buildWebApp(webDirectory),
    // It takes only seconds, so REUSE_BUILD does not apply to it.
    execa('npm', ['run', 'build', '--', '--outDir', adminDirectory], { cwd: ADMIN_DIRECTORY }),
  ] as const;
  try {
    const [{ FILES_DIRECTORY: filesDirectory }] = await Promise.all(steps);
    setRunState({ templateName, runDirectory, filesDirectory, webDirectory, adminDirectory });
  } catch (error) {
    await Promise.allSettled(steps);
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
