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

test('a reused profile keeps nothing of its previous test', async ({ profilePool, backend }) => {
  const readState = () =>
    Promise.all([
      Object.keys(localStorage),
      document.cookie,
      indexedDB.databases().then((databases) => databases.map(({ name }) => name)),
      caches.keys(),
      navigator.permissions.query({ name: 'geolocation' }).then(({ state }) => state),
    ]);
  async function openProfilePage() {
    const { profile, releaseProfile } = await profilePool.acquireProfile('block');
    profile.proxy.setTargetPort(backend.port);
    profile.proxy.setOffline(false);
    const page = await profile.context.newPage();
    await page.goto('/api/health');
    return { profile, releaseProfile, page };
  }

  const first = await openProfilePage();
  await first.profile.context.grantPermissions(['geolocation']);
  await first.page.evaluate(async () => {
    localStorage.setItem('key', 'value');
    document.cookie = 'name=value';
    await new Promise((resolve) => (indexedDB.open('database').onsuccess = resolve));
    await caches.open('cache');
  });
  expect(await first.page.evaluate(readState)).toEqual([
    ['key'],
    'name=value',
    ['database'],
    ['cache'],
    'granted',
  ]);
  await first.releaseProfile();

  const second = await openProfilePage();
  expect(second.profile).toBe(first.profile);
  expect(first.page.isClosed()).toBe(true);
  expect(await second.page.evaluate(readState)).toEqual([[], '', [], [], 'prompt']);
  await second.releaseProfile();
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
