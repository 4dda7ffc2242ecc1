import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

const GAP_WIDTH = 16;
const TRANSITION_DURATION_MS = 300;

async function captureColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  return PNG.sync.read(await page.screenshot({ animations: 'disabled' }));
}

/** Saves `page` in light and dark, side by side, as `$SCREENSHOT_DIRECTORY/<name>.png`, if that variable is set. */
export async function captureScreens(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  const dark = await captureColorScheme(page, 'dark');
  const light = await captureColorScheme(page, 'light');
  const { width, height } = light;
  const image = new PNG({ width: width * 2 + GAP_WIDTH, height });
  PNG.bitblt(light, image, 0, 0, width, height, 0, 0);
  PNG.bitblt(dark, image, 0, 0, width, height, width + GAP_WIDTH, 0);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, `${name}.png`), PNG.sync.write(image));
}
