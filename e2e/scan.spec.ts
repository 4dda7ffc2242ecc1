import type { Page } from '@playwright/test';
import { captureScreens, expect, setOffline, test } from './support';

const CAPACITOR_UPC = '480710121149';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Returns a function that counts the camera tracks that are still running. */
async function monitorCameraTracks(page: Page) {
  const tracks = await page.evaluateHandle(() => {
    const openedTracks: MediaStreamTrack[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      openedTracks.push(...stream.getTracks());
      return stream;
    };
    return openedTracks;
  });
  return () => tracks.evaluate((items) => items.filter((track) => track.readyState === 'live').length);
}

test.use({ hasTouch: true });

test('acceptance check 5: with the camera denied, Scan explains and offers Settings', async ({
  page,
  context,
}) => {
  // Granting one permission denies all others.
  await context.grantPermissions(['notifications']);
  await page.goto('/');
  await expect(getButton(page, 'Flashlight. Camera permission needed for torch')).toBeDisabled();
  await captureScreens(page, 'flashlight-denied');
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('heading', { name: 'Camera permission needed' })).toBeVisible();
  await captureScreens(page, 'scan-denied');
  await getButton(page, 'Settings').click();
  await expect(page.getByText('Set Camera to Allow')).toBeVisible();
  await captureScreens(page, 'scan-settings');

  await context.grantPermissions(['camera']);
  await getButton(page, 'Try again').click();
  await expect(page.locator('video')).toBeVisible();
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('acceptance check 6: the UPC of a stocked part opens Part Detail with stock by store', async ({
    technicianPage: page,
    backend,
    showBarcode,
  }) => {
    const scanUrls: string[] = [];
    page.on('request', (request) => request.url().includes('/api/scan') && scanUrls.push(request.url()));
    await showBarcode('upca', CAPACITOR_UPC);
    await page.goto('/');
    const countLiveTracks = await monitorCameraTracks(page);
    await getButton(page, 'Scan').click();

    await expect(page).toHaveURL(`/parts/${await backend.getProductId('CAP-455R')}`);
    await expect(page.getByRole('listitem').filter({ hasText: 'Garland' })).toContainText('31');
    await expect(page.getByRole('listitem').filter({ hasText: 'Irving' })).toContainText('Out of stock');
    expect(scanUrls).toHaveLength(1);
    expect(await countLiveTracks()).toBe(0);
  });

  test('routes each symbology to the screen for its content', async ({ page, backend, showBarcode }) => {
    const modelId = await backend.getProductId('NAC14030A');
    const capacitorId = await backend.getProductId('CAP-455R');
    await page.goto('/');
    for (const [symbology, text, expectedUrl] of [
      ['ean13', '0459783483904', `/models/${modelId}`],
      ['code128', 'AB1234CD', '/warranty?serial=AB1234CD'],
      ['gs1-128', '(21)AB1234CD', '/warranty?serial=AB1234CD'],
      ['itf14', `10${CAPACITOR_UPC.slice(0, -1)}`, `/parts/${capacitorId}`],
      ['code39', 'ZP137KCE-TFD', '/cross-ref/results?model=ZP137KCE-TFD'],
      ['datamatrix', 'MODEL NAC14030A S/N AB1234CD', `/models/${modelId}?serial=AB1234CD`],
      ['qrcode', 'http://127.0.0.1/unit?serial=NA44-19083T', '/warranty?serial=NA4419083T'],
    ] as const) {
      await showBarcode(symbology, text);
      await getButton(page, 'Scan').click();
      await expect(page).toHaveURL(expectedUrl);
      await getButton(page, 'Back').click();
      await expect(page).toHaveURL('/');
    }
  });

  test('asks about a close number, and offers an unknown barcode as a serial', async ({
    page,
    showBarcode,
  }) => {
    await showBarcode('code128', 'NAC14036A01');
    await page.goto('/scan');
    await expect(page.getByRole('heading', { name: /^Is it/ })).toBeVisible();
    await captureScreens(page, 'scan-question');
    await page.getByRole('button', { name: /^NAC14036A / }).click();
    await expect(page.getByRole('heading', { name: 'NAC14036A' })).toBeVisible();

    for (const [symbology, text, expectedSerial] of [
      ['upce', '04252614', '042100005264'],
      ['ean8', '96385074', '96385074'],
    ] as const) {
      await showBarcode(symbology, text);
      await page.goto('/scan');
      await getButton(page, 'Check it as a serial').click();
      await expect(page).toHaveURL(`/warranty?serial=${expectedSerial}`);
    }
  });

  test('keeps a code while offline, then offers a manual search for an unknown one', async ({
    page,
    showBarcode,
  }) => {
    await showBarcode('upca', '036000291452');
    await page.goto('/scan');
    await expect(page.getByRole('heading', { name: 'Code not recognized' })).toBeVisible();
    await captureScreens(page, 'scan-unrecognized');

    await setOffline(page, true);
    await getButton(page, 'Scan again').click();
    await captureScreens(page, 'scan');
    await page.clock.fastForward(60_000);
    await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toContainText('036000291452');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreens(page, 'scan-offline');

    await setOffline(page, false);
    await getButton(page, 'Search manually').click();
    await expect(page).toHaveURL(/\/parts\?q=036000291452/);
  });

  test('returns to the field that started the scan, without the API', async ({ page, showBarcode }) => {
    await page.route('**/api/scan*', (route) => route.abort());
    for (const [path, text, expectedValue] of [
      ['/warranty', 'S/N: AB-1234CD', 'AB1234CD'],
      ['/cross-ref', 'ZP31K5E-PFV-830', 'ZP31K5E-PFV-830'],
      ['/parts', 'CAP-455R', 'CAP-455R'],
    ] as const) {
      await showBarcode('code128', text);
      await page.goto(path);
      await page.getByRole('button', { name: /^Scan/ }).click();
      await expect(page.locator('input:visible').first()).toHaveValue(expectedValue);
      await expect(page).toHaveURL((url) => url.pathname === path);
    }
  });

  test('lights a torch from Home, and hands the camera over to Scan', async ({ page, showBarcode }) => {
    await showBarcode('qrcode', 'no identifier');
    await page.goto('/');
    const countLiveTracks = await monitorCameraTracks(page);
    // Chromium's fake camera has no torch.
    const torch = await page.evaluateHandle(() => {
      const state = {};
      Object.assign(MediaStreamTrack.prototype, {
        getCapabilities: () => ({ torch: true }),
        applyConstraints: async ({ advanced }: MediaTrackConstraints) => Object.assign(state, ...advanced!),
      });
      return state;
    });
    await getButton(page, 'Flashlight').click();
    await expect.poll(() => torch.jsonValue()).toEqual({ torch: true });
    await captureScreens(page, 'flashlight-on');

    await getButton(page, 'Scan').click();
    await expect.poll(() => torch.jsonValue()).toEqual({ torch: false });
    await getButton(page, 'Turn torch on').click();
    await expect.poll(() => torch.jsonValue()).toEqual({ torch: true });
    await captureScreens(page, 'scan-torch');
    expect(await countLiveTracks()).toBe(1);
  });

  test('explains an insecure origin', async ({ page }) => {
    await page.addInitScript(() => {
      Object.defineProperty(window, 'isSecureContext', { value: false });
      Object.defineProperty(navigator, 'mediaDevices', { value: undefined });
    });
    await page.goto('/scan');
    await expect(page.getByRole('heading', { name: 'Scanning needs a secure address' })).toBeVisible();
  });

  test('hides the flashlight once the camera reports no torch', async ({ page }) => {
    await page.goto('/');
    const countLiveTracks = await monitorCameraTracks(page);
    await getButton(page, 'Flashlight').click();
    await expect(page.getByText('This device has no flashlight.')).toBeVisible();
    await expect(getButton(page, 'Flashlight')).toBeHidden();
    expect(await countLiveTracks()).toBe(0);
  });
});
