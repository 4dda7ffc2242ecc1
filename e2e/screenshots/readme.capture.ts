import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { openScreen, prepareSampleState } from '../screens';
import { test, signIn } from '../support';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../docs/images');
const PHONE_VIEWPORT = { width: 390, height: 844 };

const IMAGES = [
  {
    fileName: 'technician.png',
    viewer: 'technician',
    colorScheme: 'light',
    viewport: PHONE_VIEWPORT,
    screenNames: ['Home', 'Warranty', 'CrossRefResults', 'ChangeOutKit', 'OrderStatus'],
  },
  {
    fileName: 'tools.png',
    viewer: 'technician',
    colorScheme: 'dark',
    viewport: PHONE_VIEWPORT,
    screenNames: ['CrossRef', 'PartDetail.comparison', 'Calculator', 'Stores', 'DocumentViewer'],
  },
  {
    fileName: 'counter.png',
    viewer: 'staff',
    colorScheme: 'light',
    viewport: { width: 1180, height: 820 },
    screenNames: ['Orders.queue'],
  },
] as const;

const FRAME_STYLE = `
  body { display: inline-flex; gap: 20px; margin: 0 }
  img { border: 6px solid #475569; border-radius: 24px }`;

/** Writes `screenshots` side by side, each in a frame, on a transparent background. */
async function writeComposite(page: Page, screenshots: Buffer[], path: string) {
  const images = screenshots.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setContent(`<!doctype html><style>${FRAME_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path, omitBackground: true });
}

// Home offers the flashlight only on a touch device with a camera.
test.use({
  hasTouch: true,
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 32.9126, longitude: -96.6389 },
});

for (const { fileName, viewer, colorScheme, viewport, screenNames } of IMAGES) {
  test(`writes ${fileName}`, async ({ page, browser, backend }) => {
    const { users, ids } = await prepareSampleState(backend);
    await signIn(page, users[viewer]);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const screenshots = [];
    for (const name of screenNames) {
      await openScreen(page, name, ids);
      screenshots.push(await page.screenshot({ animations: 'disabled' }));
    }
    const compositePage = await browser.newPage();
    await writeComposite(compositePage, screenshots, join(OUTPUT_DIRECTORY, fileName));
    await compositePage.close();
  });
}
