import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, type Page } from '@playwright/test';
import PDFDocument from 'pdfkit';
import type { TestBackend } from './backend';
import { getRunState } from './runState';

export const WIRING_TITLE = 'NAC14 air conditioner wiring diagram';

export function createPdf(pageCount: number) {
  const pdf = new PDFDocument({ autoFirstPage: false, compress: false });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf.addPage().fontSize(48).text(`Sheet ${pageNumber}`).rect(72, 200, 200, 200).fill();
  }
  pdf.end();
  return buffer(pdf);
}

/** Gives the sample wiring diagram a new file, as an import would. Returns the URL of its viewer. */
export async function replaceWiringFile(backend: TestBackend, content: Buffer) {
  // Tests share the files directory, so the name also depends on the test's port.
  const fileName = `${hash('sha256', Buffer.concat([content, Buffer.from(String(backend.port))]))}.pdf`;
  await writeFile(join(getRunState().filesDirectory, fileName), content);
  const { id } = await backend.database
    .updateTable('documents')
    .set({ fileName, sizeKb: Math.ceil(content.length / 1024) })
    .where('title', '=', WIRING_TITLE)
    .returning('id')
    .executeTakeFirstOrThrow();
  return `/documents/${id}`;
}

export function getSavedSection(page: Page) {
  return page.getByRole('region', { name: 'On this device' });
}

export async function saveWiringDiagram(page: Page) {
  await page.goto('/documents?q=NAC14030A');
  await page.getByRole('button', { name: `Save ${WIRING_TITLE} offline` }).click();
  await expect(getSavedSection(page)).toContainText(WIRING_TITLE);
}

export async function openWiringDiagram(page: Page) {
  await page.getByRole('button', { name: new RegExp(`^${WIRING_TITLE}`) }).click();
}

/** Waits until the canvas of `pageNumber` has both dark and light pixels. */
export async function expectRenderedPage(page: Page, pageNumber = 1) {
  const canvas = page.locator(`.page[data-page-number="${pageNumber}"] canvas`).first();
  await expect(canvas).toBeInViewport();
  const countMinorityPixels = (element: HTMLCanvasElement) => {
    const { data } = element.getContext('2d')!.getImageData(0, 0, element.width, element.height);
    let darkPixelCount = 0;
    for (let index = 0; index < data.length; index += 4) if (data[index]! < 160) darkPixelCount++;
    return Math.min(darkPixelCount, data.length / 4 - darkPixelCount);
  };
  await expect.poll(() => canvas.evaluate(countMinorityPixels)).toBeGreaterThan(1000);
}

export function countStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('coilside');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('files').objectStore('files').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
          openRequest.result.close();
        };
      }),
  );
}
