import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { execa } from 'execa';
import { clickButton, test as appTest } from '../support';
import { getAdminDirectory, type TestBackend, type TestUser } from '../support/backend';

interface Fixtures {
  /** A new manager named Erin Walsh, who is neither staff nor a customer. */
  manager: TestUser;
  /** `page`, signed in to the admin as `manager`. */
  managerPage: Page;
}

/** Tests of the web admin, in a desktop window. Only a worker that runs one of them builds the admin. */
export const test = appTest.extend<Fixtures, { adminBuild: undefined }>({
  viewport: { width: 1280, height: 800 },
  adminBuild: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      if (!existsSync(getAdminDirectory())) {
        await execa('npm', ['run', 'build', '--', '--outDir', getAdminDirectory()], {
          cwd: join(import.meta.dirname, '../../admin'),
        });
      }
      await use(undefined);
    },
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],
  async manager({ backend }, use) {
    const user = await backend.createUser('erin@example.com');
    await backend.database.insertInto('managers').values({ email: user.email }).execute();
    await use({ ...user, ...(await user.api.patch('/me', { name: 'Erin Walsh' })) });
  },
  async managerPage({ page, baseURL, manager: { token, email, name } }, use) {
    const value = JSON.stringify({ state: { token, manager: { email, name } }, version: 0 });
    const localStorage = [{ name: 'coilside-admin.session', value }];
    await page.context().setStorageState({ cookies: [], origins: [{ origin: baseURL!, localStorage }] });
    await use(page);
  },
});

/** Completes the sign-in form that is open. */
export async function signInToAdmin(page: Page, backend: TestBackend, email: string) {
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(backend.readLatestCode(email));
  await clickButton(page, 'Sign in');
}
