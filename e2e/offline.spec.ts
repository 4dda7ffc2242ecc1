import type { Page } from '@playwright/test';
import { addToCart, expect, fetchOrders, getCdpSession, setOffline, test } from './support';
import { expectRenderedPage, openWiringDiagram, saveWiringDiagram, WIRING_TITLE } from './support/documents';

test.use({ serviceWorkers: 'allow' });

function getControllerUrl(page: Page) {
  return page.evaluate(() => navigator.serviceWorker.controller?.scriptURL);
}

/** Skips the app's registration delay, then waits until the build is precached. */
async function waitForServiceWorker(page: Page) {
  await page.clock.fastForward(5_000);
  await expect.poll(() => getControllerUrl(page), { timeout: 45_000 }).toBeDefined();
}

test('acceptance check 11: a saved wiring diagram renders in airplane mode, and an order is refused', async ({
  technicianPage: page,
  technician,
  backend,
}) => {
  await addToCart(page, backend, 'CAP-455R', 2);
  await saveWiringDiagram(page);
  await waitForServiceWorker(page);

  await setOffline(page, true);
  await getCdpSession(page).send('Network.clearBrowserCache');
  await page.reload();
  await openWiringDiagram(page);
  await expectRenderedPage(page);
  await expect(page.getByRole('document', { name: WIRING_TITLE })).toContainText(/compressor/i);
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).not.toContain('error');

  await page.goto('/cart');
  await page.getByRole('button', { name: 'Submit order' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Not sent' })).toContainText("You're offline");
  const reconnection = page.waitForResponse('**/api/availability*');
  await setOffline(page, false);
  await reconnection;
  expect(await fetchOrders(technician)).toEqual([]);

  const cachedUrls = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => url);
  });
  expect(cachedUrls).toContainEqual(expect.stringContaining('/index.html'));
  expect(cachedUrls).not.toContainEqual(expect.stringContaining('/api/'));
});

test('a reload switches to a new release only when no other tab is open', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('main')).toBeVisible();
  await waitForServiceWorker(page);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByRole('main')).toBeVisible();

  // Another script URL installs like a new release. The app's own registration would replace it.
  const disableRegistration = () =>
    void (navigator.serviceWorker.register = () => navigator.serviceWorker.ready);
  await page.addInitScript(disableRegistration);
  await otherTab.evaluate(disableRegistration);
  const registration = await page.evaluateHandle(() =>
    navigator.serviceWorker.register('/serviceWorker.js?release=2'),
  );
  await expect.poll(() => registration.evaluate(({ waiting }) => waiting?.state)).toBe('installed');

  await page.reload();
  await expect(page.getByRole('main')).toBeVisible();
  expect(await getControllerUrl(otherTab)).not.toContain('release=2');

  await otherTab.close();
  await page.reload({ waitUntil: 'commit' });
  await expect(async () => expect(await getControllerUrl(page)).toContain('release=2')).toPass({
    timeout: 15_000,
  });
  await expect(page.getByRole('main')).toBeVisible();
});
