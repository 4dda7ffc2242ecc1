import { TEST_LOGINS } from '@coilside/dev/sampleData/testLogins';
import { captureScreens, expect, setOffline, test } from './support';

test('signs in with an emailed code', async ({ page, backend }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(TEST_LOGINS.technician.email);
  await captureScreens(page, 'sign-in');
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();

  const verification = page.waitForResponse('/api/auth/verify');
  await codeField.fill(backend.readLatestCode(TEST_LOGINS.technician.email));
  expect(await (await verification).json()).toMatchObject({ user: { accountName: 'Lakeside Air' } });
  await expect(codeField).toBeHidden();
});

test('restores a separate session in each browser', async ({ technicianPage, staffPage }) => {
  for (const [page, role] of [
    [technicianPage, 'tech'],
    [staffPage, 'staff'],
  ] as const) {
    const profile = page.waitForResponse('/api/me');
    await page.goto('/');
    expect(await (await profile).json()).toMatchObject({ role });
  }
});

test('setOffline disconnects and reconnects the browser', async ({ page }) => {
  const getNetworkState = () =>
    page.evaluate(async () => ({
      onLine: navigator.onLine,
      reachesServer: await fetch('/api/health').then(
        (response) => response.ok,
        () => false,
      ),
    }));
  await page.goto('/');
  await expect(page.getByRole('main')).toBeVisible();

  await setOffline(page, true);
  await expect.poll(getNetworkState).toEqual({ onLine: false, reachesServer: false });
  await setOffline(page, false);
  await expect.poll(getNetworkState).toEqual({ onLine: true, reachesServer: true });
});
