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

test("a new release takes over, and an open tab can still load the old release's chunks", async ({
  page,
}) => {
  const oldChunkUrl = '/_expo/static/js/web/old-chunk.js';
  await page.goto('/');
  await expect(page.getByRole('main')).toBeVisible();
  await waitForServiceWorker(page);

  // Another script URL installs like a new release, whose precache list lacks the added chunk.
  const registration = await page.evaluateHandle(async (url) => {
    const precache = await caches.open((await caches.keys()).find((name) => name.includes('precache'))!);
    await precache.put(url, new Response('old chunk'));
    return navigator.serviceWorker.register('/serviceWorker.js?release=2');
  }, oldChunkUrl);
  await expect
    .poll(() => registration.evaluate(({ active }) => `${active?.scriptURL} ${active?.state}`))
    .toContain('release=2 activated');
  expect(await page.evaluate(async (url) => (await fetch(url)).text(), oldChunkUrl)).toBe('old chunk');
});
