import { expect, getCdpSession, getOrigin, setOffline, stallDownloads, test } from './support';
import {
  countStoredFiles,
  createPdf,
  expectRenderedPage,
  getSavedSection,
  openWiringDiagram,
  replaceWiringFile,
  saveWiringDiagram,
  WIRING_TITLE,
} from './support/documents';

test('a guest filters the library, then opens, searches and removes a saved document offline', async ({
  page,
  backend,
}) => {
  await page.goto(`/documents?modelId=${await backend.getProductId('NAC14030A')}&modelNo=NAC14030A`);
  await expect(page.getByText('5 documents for this model')).toBeVisible();
  await page.getByRole('radio', { name: 'Wiring' }).click();
  await expect(page.getByText('Spec sheet ·')).toHaveCount(0);
  const pdfWorker = page.waitForEvent('worker');
  await page.getByRole('button', { name: `Save ${WIRING_TITLE} offline` }).click();
  await expect(getSavedSection(page)).toContainText(/Wiring diagram · \d+ KBNAC14030A/);
  await page.getByRole('checkbox', { name: 'NAC14030A only' }).click();
  await expect(page.getByText(/^BSC10 .*wiring diagram/)).toBeVisible();
  await (await pdfWorker).evaluate(() => {});
  await page.waitForFunction(() => 'pdfjsViewer' in globalThis);

  await setOffline(page, true);
  await openWiringDiagram(page);
  await expectRenderedPage(page);
  await page.getByRole('button', { name: 'Back' }).click();
  const searchField = page.getByLabel('Model number or title', { exact: true });
  await searchField.fill('NHP15036A');
  await expect(getSavedSection(page)).toBeHidden();
  await searchField.fill('nac14036a01');
  await page.getByRole('button', { name: `Remove ${WIRING_TITLE}` }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Removed from this device')).toBeVisible();
  await expect(getSavedSection(page)).toBeHidden();
  expect(await countStoredFiles(page)).toBe(0);
});

test('a cancelled or interrupted download leaves no entry and no file', async ({ page, backend }) => {
  await replaceWiringFile(backend, await createPdf(200));
  await page.goto('/documents?q=NAC14030A');
  const saveButton = page.getByRole('button', { name: `Save ${WIRING_TITLE} offline` });
  await expect(saveButton).toBeVisible();

  async function startPartialDownload() {
    stallDownloads(page, 40_000);
    await saveButton.click();
    await expect(page.getByRole('progressbar', { name: 'Saving' })).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]\d?$/,
    );
  }

  await startPartialDownload();
  await page.getByRole('button', { name: 'Cancel saving' }).click();
  await startPartialDownload();
  await setOffline(page, true);
  await expect(page.getByText("Not saved. The download didn't finish.")).toBeVisible();
  await expect(getSavedSection(page)).toBeHidden();
  expect(await countStoredFiles(page)).toBe(0);

  await setOffline(page, false);
  await saveButton.click();
  await expect(getSavedSection(page)).toContainText(WIRING_TITLE);
  expect(await countStoredFiles(page)).toBe(1);
});

test('a full device is reported', async ({ page }) => {
  await getCdpSession(page).send('Storage.overrideQuotaForOrigin', { origin: getOrigin(page), quotaSize: 1 });
  await page.goto('/documents?q=NAC14030A');
  await page.getByRole('button', { name: `Save ${WIRING_TITLE} offline` }).click();
  await expect(page.getByText('Not saved. This device is full.')).toBeVisible();
  await expect(getSavedSection(page)).toBeHidden();
});

test('a 200-page manual draws only nearby pages, and redraws them after a zoom or a pinch', async ({
  page,
  backend,
}) => {
  await page.goto(await replaceWiringFile(backend, await createPdf(200)));
  await page.getByRole('button', { name: 'Page 1 of 200' }).click();
  const pageField = page.getByRole('textbox', { name: 'Page' });
  await pageField.fill('201');
  await pageField.press('Enter');
  await expect(page.getByText('Enter a page from 1 to 200.')).toBeVisible();
  await pageField.fill('150');
  await pageField.press('Enter');
  await expectRenderedPage(page, 150);
  expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(10);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  const canvas = page.locator('[data-page-number="150"] canvas').first();
  await expect.poll(async () => Number(await canvas.getAttribute('width'))).toBeGreaterThan(700);

  const session = getCdpSession(page);
  const createTouchPoints = (radius: number) =>
    [-radius, radius].map((offset) => ({ x: 195 + offset, y: 200 }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: createTouchPoints(40) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: createTouchPoints(80) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('button', { name: 'Zoom 400%' })).toBeVisible();

  await page.getByRole('button', { name: 'Save Offline' }).click();
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Page 150 of 200' })).toBeVisible();
});

test('a saved document can be updated, and still opens after it is withdrawn', async ({ page, backend }) => {
  await saveWiringDiagram(page);
  await replaceWiringFile(backend, await createPdf(3));
  await openWiringDiagram(page);
  await expect(page.getByRole('button', { name: 'Page 1 of 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Update', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Page 1 of 3' })).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(1);

  await backend.database.updateTable('documents').set({ withdrawn: true }).execute();
  await page.clock.fastForward(60_000);
  await page.reload();
  await expect(page.getByText('No longer in the library')).toBeVisible();
  await expectRenderedPage(page);
});

test('the viewer recovers from a failed load of pdf.js, and names a damaged file', async ({
  page,
  backend,
  allowProblem,
}) => {
  allowProblem(/Failed to load resource: net::ERR_FAILED/);
  await page.route('**/pdf.min.mjs', (route) => route.abort(), { times: 1 });
  await page.goto(await replaceWiringFile(backend, (await createPdf(1)).subarray(0, 200)));
  await expect(page.getByText("This document didn't download.")).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'This document is damaged' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save Offline' })).toBeHidden();
});
