import type { Page } from '@playwright/test';
import { clickButton, setLocalStorage, test as appTest } from '../support';
import type { TestBackend, TestUser } from '../support/backend';

interface Fixtures {
  /** A new manager named Erin Walsh, who is neither staff nor a customer. */
  manager: TestUser;
  /** `page`, signed in to the admin as `manager`. */
  managerPage: Page;
}

/** Tests of the web admin, in a desktop window. */
export const test = appTest.extend<Fixtures>({
  viewport: { width: 1280, height: 800 },
  async manager({ backend }, use) {
    const user = await backend.createUser('erin@example.com');
    await backend.database.insertInto('managers').values({ email: user.email }).execute();
    await use({ ...user, ...(await user.api.patch('/me', { name: 'Erin Walsh' })) });
  },
  async managerPage({ page, manager: { token, email, name } }, use) {
    const value = JSON.stringify({ state: { token, manager: { email, name } }, version: 0 });
    await setLocalStorage(page, { 'coilside-admin.session': value });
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
