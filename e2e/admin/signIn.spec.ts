import { captureScreens, clickButton, expect } from '../support';
import { test } from './fixtures';

const EXPIRY_DELAY_MS = 60 * 60_000;

test('a sign-in that waits for its code survives a reload, until it is left, expires or is done', async ({
  page,
  manager,
  backend,
}) => {
  const emailField = page.getByLabel('Email');
  async function requestCode(email: string) {
    await emailField.fill(email);
    await clickButton(page, 'Send code');
    await expect(page.getByText(`Sent to ${email}`)).toBeVisible();
  }
  async function expectEmptyFormAfterReload() {
    await page.reload();
    await expect(emailField).toHaveValue('');
  }

  await page.goto('/admin/stores');
  await requestCode('mistyped@example.com');
  await clickButton(page, 'Use another email');
  await expectEmptyFormAfterReload();

  await requestCode('late@example.com');
  await page.clock.fastForward(EXPIRY_DELAY_MS);
  await expectEmptyFormAfterReload();

  backend.clock.offsetMs += EXPIRY_DELAY_MS;
  await requestCode(manager.email);
  await page.reload();
  await expect(page.getByText(`Sent to ${manager.email}`)).toBeVisible();
  await captureScreens(page, 'admin-sign-in-code');
  await page.getByLabel('Code').fill(backend.readLatestCode(manager.email));
  await clickButton(page, 'Sign in');
  await expect(page).toHaveURL('/admin/stores');
  await clickButton(page, 'Sign out');
  await expect(emailField).toHaveValue('');
});
